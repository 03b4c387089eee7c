import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';

type EmptySectionRowProps = { icon: IconName; title: string; subtitle: string; onPress: () => void };

export function EmptySectionRow({ icon, ...rowProps }: EmptySectionRowProps) {
  return (
    <Card>
      <ListRow titleColor="primary" leading={<IconCircle icon={icon} tone="info" />} {...rowProps} />
    </Card>
  );
}
