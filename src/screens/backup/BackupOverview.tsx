import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../components/ActionBar';
import { useBackupFormatters } from '../../components/backup/useBackupFormatters';
import { Button } from '../../components/Button';
import { Notice } from '../../components/feedback/Notice';
import { Icon } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { ScrollContent } from '../../components/ScrollContent';
import type { BackupProblem } from '../../models/backup/backupError';
import { useAppNavigation } from '../../navigation/routes';
import { selectHasAccess } from '../../store/entitlementSlice';
import { useAppSelector } from '../../store/hooks';
import { BackupStatusCard } from './BackupStatusCard';
import { SpreadsheetSection } from './SpreadsheetSection';

/** The problems that creating a backup can have. The others concern reading one. */
const CREATION_PROBLEM_CODES = ['tooLarge', 'invalidRecord', 'insufficientSpace', 'storageFull'] as const;

export function BackupOverview({
  problem,
  onCreate,
}: {
  problem: BackupProblem | null;
  onCreate: () => void;
}) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasAccess = useAppSelector(selectHasAccess);
  return (
    <>
      <ScrollContent>
        <BackupStatusCard />
        {hasAccess && (
          <ListGroup>
            <ListRow
              hasChevron
              title={t('restore.link')}
              leading={<Icon name="backup-restore" />}
              onPress={() => navigation.navigate('Restore')}
            />
          </ListGroup>
        )}
        <SpreadsheetSection />
      </ScrollContent>
      <ActionBar header={problem && <ProblemNotice problem={problem} />}>
        <Button isExpanded icon="archive-arrow-up-outline" label={t('backup.create')} onPress={onCreate} />
      </ActionBar>
    </>
  );
}

function ProblemNotice({ problem }: { problem: BackupProblem }) {
  const { t } = useTranslation();
  const { getProblemValues } = useBackupFormatters();
  const code = CREATION_PROBLEM_CODES.find(candidate => candidate === problem.code) ?? 'unexpected';
  return <Notice tone="error" message={t(`backup.failures.${code}`, getProblemValues(problem))} />;
}
