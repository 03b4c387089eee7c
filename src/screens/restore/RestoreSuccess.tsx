import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../components/ActionBar';
import { StatusHeading } from '../../components/backup/StatusHeading';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { ScrollContent } from '../../components/ScrollContent';
import { useLogbookNavigation } from '../../navigation/useLogbookNavigation';
import type { RestoreResult } from '../../store/backupThunks';
import { RestoreCountList } from './RestoreCountList';

export function RestoreSuccess({ result }: { result: RestoreResult }) {
  const { t } = useTranslation();
  const { openFilteredGallery } = useLogbookNavigation();
  return (
    <>
      <ScrollContent>
        <StatusHeading
          icon="check"
          tone="success"
          title={t('backup.restore.doneTitle')}
          message={t('backup.restore.doneMessage')}
        />
        {result.hasSettingsError && <Notice tone="error" message={t('backup.restore.settingsFailed')} />}
        <RestoreCountList counts={result.counts} />
      </ScrollContent>
      <ActionBar>
        <Button isExpanded label={t('backup.restore.openGallery')} onPress={() => openFilteredGallery({})} />
      </ActionBar>
    </>
  );
}
