import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../components/ActionBar';
import { useBackupFormatters } from '../../components/backup/useBackupFormatters';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import type { BackupProblem } from '../../models/backup/backupError';

/** The problems that the device causes. Retrying cannot fix the others, which are in the file. */
const RETRYABLE_CODES = ['insufficientSpace', 'storageFull', 'unexpected'];

type RestoreProblemProps = { problem: BackupProblem; onRetry: () => void; onSelectFile: () => void };

export function RestoreProblem({ problem, onRetry, onSelectFile }: RestoreProblemProps) {
  const { t } = useTranslation();
  const { getProblemValues } = useBackupFormatters();
  const title = t(`restore.problems.${problem.code}.title`);
  return (
    <>
      <EmptyState
        isAnnounced
        icon="alert-circle-outline"
        tone="error"
        title={title}
        message={t(`restore.problems.${problem.code}.message`, getProblemValues(problem))}
      >
        <Badge tone="success" icon="shield-check-outline" label={t('restore.unchanged')} />
      </EmptyState>
      <ActionBar>
        {RETRYABLE_CODES.includes(problem.code) ? (
          <Button isExpanded icon="refresh" label={t('common.retry')} onPress={onRetry} />
        ) : (
          <Button isExpanded label={t('restore.selectAnother')} onPress={onSelectFile} />
        )}
      </ActionBar>
    </>
  );
}
