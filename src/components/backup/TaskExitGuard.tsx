import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { Dialog } from '../modals/Dialog';
import { useModalController } from '../modals/useModalController';
import type { BackupTask } from './useBackupTask';

/** Asks before leaving a running task, and leaves only after the canceled task has rolled back. */
export function TaskExitGuard({ task }: { task: BackupTask }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const [confirmedAction, setConfirmedAction] = useState<NavigationAction | null>(null);
  const isRunning = task.step !== null;

  usePreventRemove(isRunning, ({ data }) => {
    if (task.isCancelable) setBlockedAction(data.action);
  });

  useEffect(() => {
    if (confirmedAction && !isRunning) navigation.dispatch(confirmedAction);
  }, [confirmedAction, isRunning, navigation]);

  if (!blockedAction) return null;
  return (
    <StopDialog
      task={task}
      onStopped={() => setConfirmedAction(blockedAction)}
      onClosed={() => setBlockedAction(null)}
    />
  );
}

type StopDialogProps = { task: BackupTask; onStopped: () => void; onClosed: () => void };

function StopDialog({ task, onStopped, onClosed }: StopDialogProps) {
  const { t } = useTranslation();
  const controller = useModalController(onClosed);
  const closeDialog = () => controller.closeModal();
  const handleTaskEnd = useEffectEvent(closeDialog);

  useEffect(() => {
    if (!task.isCancelable) handleTaskEnd();
  }, [task.isCancelable]);

  function stopTask() {
    task.cancelTask();
    controller.closeModal(onStopped);
  }

  return (
    <Dialog
      controller={controller}
      title={t('backup.progress.stopTitle')}
      message={t('backup.progress.stopMessage')}
      onRequestClose={closeDialog}
    >
      <Button label={t('backup.progress.continue')} onPress={closeDialog} />
      <Button
        label={t('backup.progress.stop')}
        variant="danger"
        isDisabled={!task.isCancelable}
        onPress={stopTask}
      />
    </Dialog>
  );
}
