import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TaskStep } from '../../models/backup/backupTask';
import { spacing } from '../../theme/layout';
import { ActionBar } from '../ActionBar';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { EmptyState } from '../feedback/EmptyState';
import { ProgressBar } from '../feedback/ProgressBar';
import type { BackupTask } from './useBackupTask';

const OPERATION_ICONS = {
  backup: 'archive-arrow-up-outline',
  preview: 'archive-search-outline',
  restore: 'backup-restore',
} as const;

type TaskProgressViewProps = { operation: keyof typeof OPERATION_ICONS; step: TaskStep; task: BackupTask };

export function TaskProgressView({ operation, step, task }: TaskProgressViewProps) {
  const { t } = useTranslation();
  const title = t(`backup.progress.titles.${operation}`);
  return (
    <>
      <EmptyState
        isAnnounced
        icon={OPERATION_ICONS[operation]}
        tone="info"
        title={title}
        message={t('backup.progress.hint')}
      >
        <Card isPadded style={styles.card}>
          <View style={styles.labels}>
            <AppText variant="bodyMedium" style={styles.step}>
              {t(`backup.progress.steps.${step}`)}
            </AppText>
            <AppText variant="heading">{t('backup.progress.percent', { percent: task.percent })}</AppText>
          </View>
          <ProgressBar label={title} fraction={task.percent / 100} />
        </Card>
      </EmptyState>
      <ActionBar>
        <Button
          isExpanded
          variant="neutral"
          label={t('common.cancel')}
          isDisabled={!task.isCancelable}
          isBusy={task.isCanceling}
          onPress={task.cancelTask}
        />
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  card: { width: '100%', maxWidth: 400, gap: spacing.medium, marginTop: spacing.small },
  labels: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  step: { flex: 1 },
});
