import { useTranslation } from 'react-i18next';
import { RecoveryDialog } from '../../components/modals/RecoveryDialog';
import type { DraftSession } from '../../models/draft';
import { useAppNavigation } from '../../navigation/routes';
import { selectDraftSession, selectDraftStatus } from '../../store/draftSlice';
import { discardDraft, resumeDraft } from '../../store/draftThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

/** Offers to continue the draft that startup recovered. */
export function DraftRecoveryDialog() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const session = useAppSelector(state =>
    selectDraftStatus(state) === 'recovered' ? selectDraftSession(state) : null,
  );

  async function openWizard(recoveredSession: DraftSession) {
    await dispatch(resumeDraft(recoveredSession));
    navigation.navigate('PourWizard');
  }

  if (!session) return null;
  const title = session.draft.title.trim();
  const messageKey = session.mode === 'edit' ? 'wizard.recovery.editMessage' : 'wizard.recovery.message';
  return (
    <RecoveryDialog
      title={t('wizard.recovery.title')}
      message={title ? t(messageKey, { title }) : t('wizard.recovery.untitledMessage')}
      continueLabel={t('wizard.recovery.continue')}
      onContinue={() => openWizard(session)}
      onDiscard={() => dispatch(discardDraft())}
    />
  );
}
