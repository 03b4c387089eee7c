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
          title={t('backup.restore.introTitle')}
          message={t('backup.restore.introMessage')}
        />
        <ListGroup>
          <ListRow title={t('backup.restore.promises.preview')} leading={<Icon name="eye-outline" />} />
          <ListRow title={t('backup.restore.promises.add')} leading={<Icon name="image-plus-outline" />} />
          <ListRow
            title={t('backup.restore.promises.retain')}
            leading={<Icon name="shield-check-outline" />}
          />
        </ListGroup>
      </ScrollContent>
      <ActionBar>
        <Button
          isExpanded
          icon="folder-open-outline"
          label={t('backup.restore.select')}
          onPress={onSelectFile}
        />
      </ActionBar>
    </>
  );
}
