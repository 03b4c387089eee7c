import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../components/ActionBar';
import { CountTiles } from '../../components/backup/CountTiles';
import { StatusHeading } from '../../components/backup/StatusHeading';
import { useBackupFormatters } from '../../components/backup/useBackupFormatters';
import { Button } from '../../components/Button';
import { Notice } from '../../components/feedback/Notice';
import { Icon } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { ExitGuard } from '../../components/modals/ExitGuard';
import { ScrollContent } from '../../components/ScrollContent';
import { getBaseName } from '../../utils/fileUris';
import type { CreatedBackup } from '../../workflows/backup/createBackup';
import { useBackupDelivery } from './useBackupDelivery';

const STATUS_ICONS = {
  ready: 'cloud-upload-outline',
  unconfirmed: 'help',
  saved: 'check',
  shared: 'check',
} as const;

export function BackupResult({ backup, onDone }: { backup: CreatedBackup; onDone: () => void }) {
  const { t } = useTranslation();
  const { formatByteCount } = useBackupFormatters();
  const { status, activeMethod, hasError, saveBackup, shareBackup, confirmShare } = useBackupDelivery(backup);
  const isDelivered = status === 'saved' || status === 'shared';
  return (
    <>
      <ScrollContent>
        <StatusHeading
          icon={STATUS_ICONS[status]}
          tone={isDelivered ? 'success' : 'info'}
          title={t(`backup.result.${status}.title`)}
          message={t(`backup.result.${status}.message`)}
        />
        {status === 'unconfirmed' && (
          <Button
            variant="tonal"
            icon="check"
            label={t('backup.result.confirmShare')}
            onPress={confirmShare}
          />
        )}
        {backup.missingPhotoCount > 0 && (
          <Notice
            tone="info"
            message={t('backup.result.missingPhotos', { count: backup.missingPhotoCount })}
          />
        )}
        <CountTiles counts={backup} />
        <ListGroup>
          <ListRow
            title={getBaseName(backup.path)}
            subtitle={t('backup.result.fileDetails', { size: formatByteCount(backup.byteCount) })}
            leading={<Icon name="folder-zip-outline" />}
          />
        </ListGroup>
      </ScrollContent>
      {isDelivered ? (
        <ActionBar>
          <Button isExpanded label={t('common.done')} onPress={onDone} />
        </ActionBar>
      ) : (
        <ActionBar header={hasError && <Notice tone="error" message={t('backup.deliveryFailed')} />}>
          <Button
            variant="neutral"
            icon="export-variant"
            label={t('common.share')}
            isBusy={activeMethod === 'share'}
            onPress={shareBackup}
          />
          <Button
            isExpanded
            label={t('backup.result.save')}
            isBusy={activeMethod === 'save'}
            onPress={saveBackup}
          />
        </ActionBar>
      )}
      <ExitGuard
        isEnabled={!isDelivered}
        title={t('backup.result.leaveTitle')}
        message={t('backup.result.leaveMessage')}
        cancelLabel={t('backup.result.stay')}
        confirmLabel={t('backup.result.leave')}
      />
    </>
  );
}
