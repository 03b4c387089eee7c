import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../components/ActionBar';
import { StatusHeading } from '../../components/backup/StatusHeading';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { ScrollContent } from '../../components/ScrollContent';

export function RestoreIntro({ onSelectFile }: { onSelectFile: () => void }) {
  const { t } = useTranslation();
  return (
    <>
      <ScrollContent>
        <StatusHeading
          icon="backup-restore"
          tone="info"
          title={t('restore.introTitle')}
          message={t('restore.introMessage')}
        />
        <ListGroup>
          <ListRow title={t('restore.guarantees.preview')} leading={<Icon name="eye-outline" />} />
          <ListRow title={t('restore.guarantees.add')} leading={<Icon name="image-plus-outline" />} />
          <ListRow title={t('restore.guarantees.retain')} leading={<Icon name="shield-check-outline" />} />
        </ListGroup>
      </ScrollContent>
      <ActionBar>
        <Button isExpanded icon="folder-open-outline" label={t('restore.select')} onPress={onSelectFile} />
      </ActionBar>
    </>
  );
}
