import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../components/ActionBar';
import { CoverStrip, STRIP_COVER_COUNT } from '../../components/backup/CoverStrip';
import { StatusHeading } from '../../components/backup/StatusHeading';
import { Button } from '../../components/Button';
import { Notice } from '../../components/feedback/Notice';
import { ScrollContent } from '../../components/ScrollContent';
import { getCover, type Pour } from '../../models/pour';
import { useLogbookNavigation } from '../../navigation/useLogbookNavigation';
import type { RestoreResult } from '../../store/backupThunks';
import { RestoreCountList } from './RestoreCountList';

export function RestoreSuccess({ result, addedPours }: { result: RestoreResult; addedPours: Pour[] }) {
  const { t } = useTranslation();
  const { openGallery } = useLogbookNavigation();
  return (
    <>
      <ScrollContent>
        <StatusHeading
          icon="check"
          tone="success"
          title={t('restore.doneTitle')}
          message={t('restore.doneMessage')}
        />
        {result.hasSettingsError && <Notice tone="error" message={t('restore.settingsFailed')} />}
        {addedPours.length >= STRIP_COVER_COUNT && (
          <CoverStrip covers={addedPours.slice(-STRIP_COVER_COUNT).map(getCover)} />
        )}
        <RestoreCountList counts={result.counts} />
      </ScrollContent>
      <ActionBar>
        <Button isExpanded label={t('restore.openGallery')} onPress={() => openGallery()} />
      </ActionBar>
    </>
  );
}
