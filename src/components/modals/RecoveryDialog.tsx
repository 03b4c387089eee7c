import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { Dialog } from './Dialog';
import { useModalController } from './useModalController';

type RecoveryDialogProps = {
  title: string;
  message: string;
  continueLabel: string;
  onContinue: () => void;
  onDiscard: () => void;
};

/** The dialog requires a choice, because the next session would overwrite the recovery copy. */
function ignoreCloseRequest() {}

/** Offers to continue a session that startup recovered. The handlers run after the dialog has closed. */
export function RecoveryDialog({
  title,
  message,
  continueLabel,
  onContinue,
  onDiscard,
}: RecoveryDialogProps) {
  const { t } = useTranslation();
  const [isDismissed, setIsDismissed] = useState(false);
  const controller = useModalController(() => setIsDismissed(true));

  if (isDismissed) return null;
  return (
    <Dialog controller={controller} title={title} message={message} onRequestClose={ignoreCloseRequest}>
      <Button label={continueLabel} onPress={() => controller.closeModal(onContinue)} />
      <Button variant="danger" label={t('common.discard')} onPress={() => controller.closeModal(onDiscard)} />
    </Dialog>
  );
}
