import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { WriteErrorNotice } from '../feedback/WriteErrorNotice';
import { useAsyncAction } from '../useAsyncAction';
import { Dialog } from './Dialog';
import { useModalController } from './useModalController';

export type ConfirmDialogProps = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Makes canceling the primary button. */
  isDestructive?: boolean;
  /** Runs while the dialog is open. If it rejects, the dialog displays the error and stays open. */
  runWrite?: () => Promise<unknown>;
  /** Called after the confirmed dialog has been dismissed. */
  onConfirmed?: () => void;
  onClosed: () => void;
};

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  runWrite,
  onConfirmed,
  onClosed,
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  const controller = useModalController(onClosed);
  const { isRunning, error, runAction } = useAsyncAction();

  async function confirmAction() {
    await runWrite?.();
    controller.closeModal(onConfirmed);
  }

  function cancelAction() {
    if (!isRunning) controller.closeModal();
  }

  const cancelButton = (
    <Button
      label={cancelLabel ?? t('common.cancel')}
      variant={isDestructive ? 'primary' : 'neutral'}
      isDisabled={isRunning}
      onPress={cancelAction}
    />
  );
  return (
    <Dialog controller={controller} title={title} message={message} onRequestClose={cancelAction}>
      <WriteErrorNotice error={error} />
      {isDestructive && cancelButton}
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isBusy={isRunning}
        onPress={() => runAction(confirmAction)}
      />
      {!isDestructive && cancelButton}
    </Dialog>
  );
}
