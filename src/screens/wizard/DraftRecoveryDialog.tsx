import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { useModalController } from '../../components/useModalController';
import type { DraftSession } from '../../models/draft';
import { useAppNavigation } from '../../navigation/routes';
import { selectDraftSession, selectDraftStatus } from '../../store/draftSlice';
import { discardDraft, resumeDraft } from '../../store/draftThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

/** Offers to continue the draft that startup recovered. */
export function DraftRecoveryDialog() {
  const session = useAppSelector(state =>
    selectDraftStatus(state) === 'recovered' ? selectDraftSession(state) : null,
  );
  const [isDismissed, setIsDismissed] = useState(false);
  if (!session || isDismissed) return null;
  return <RecoveryPrompt session={session} onClosed={() => setIsDismissed(true)} />;
}

/** The dialog requires a choice, because the next draft would overwrite the recovery copy. */
function ignoreCloseRequest() {}

function RecoveryPrompt({ session, onClosed }: { session: DraftSession; onClosed: () => void }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const controller = useModalController(onClosed);
  const title = session.draft.title.trim();

  async function openWizard() {
    await dispatch(resumeDraft(session));
    navigation.navigate('PourWizard');
  }

  return (
    <Dialog
      controller={controller}
      title={t('wizard.recovery.title')}
      message={title ? t('wizard.recovery.message', { title }) : t('wizard.recovery.untitledMessage')}
      onRequestClose={ignoreCloseRequest}
    >
      <Button label={t('wizard.recovery.continue')} onPress={() => controller.closeModal(openWizard)} />
      <Button
        variant="danger"
        label={t('common.discard')}
        onPress={() => controller.closeModal(() => dispatch(discardDraft()))}
      />
    </Dialog>
  );
}
