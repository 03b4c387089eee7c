import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';
import { Icon } from '../../../components/Icon';

export function AddStatus({ isAdded }: { isAdded: boolean }) {
  const { t } = useTranslation();
  if (isAdded) return <Badge label={t('recipe.added')} tone="success" icon="check" />;
  return <Icon name="plus-circle-outline" size={26} color="primary" />;
}
