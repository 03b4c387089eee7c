import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ToastHost } from '../../components/feedback/ToastHost';
import { useToast } from '../../components/feedback/ToastProvider';
import { WriteErrorNotice } from '../../components/feedback/WriteErrorNotice';
import { ConfirmDialog } from '../../components/modals/ConfirmDialog';
import { Screen } from '../../components/Screen';
import { useAndroidBack } from '../../components/useAndroidBack';
import { useAsyncAction } from '../../components/useAsyncAction';
import { getAdjacentStep, type DraftSession, type WizardStep } from '../../models/draft';
import { getInvalidSteps, validateDraft } from '../../models/draftValidation';
import { IS_WIZARD_PAGE_SHEET } from '../../navigation/routes';
import { useCurrentDate, useServices } from '../../services/platformContext';
import { selectDraftSession, setDraftStep } from '../../store/draftSlice';
import { saveDraft } from '../../store/draftThunks';
import { selectHasAccess } from '../../store/entitlementSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { PhotoFailureNotice } from './photos/PhotoFailureNotice';
import { usePhotoImport } from './photos/usePhotoImport';
import { StepContent } from './StepContent';
import { StepHint } from './StepHint';
import { useWizardExit } from './useWizardExit';
import { WizardFooter } from './WizardFooter';
import { WizardHeader } from './WizardHeader';

// Exceeds the height of WizardFooter with a StepHint.
const TOAST_BOTTOM_OFFSET = 116;

export function PourWizardScreen() {
  const session = useAppSelector(selectDraftSession);
  return session && <PourWizard session={session} />;
}

function PourWizard({ session }: { session: DraftSession }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showSuccess } = useToast();
  const { locale, haptics } = useServices();
  const hasAccess = useAppSelector(selectHasAccess);
  const photoImport = usePhotoImport();
  const { isRunning: isSaving, error: saveError, runAction } = useAsyncAction();
  const wizardExit = useWizardExit(session, { isImporting: photoImport.isImporting, isSaving });

  const errors = validateDraft(session, useCurrentDate(), locale.decimalSeparator);
  const invalidSteps = getInvalidSteps(errors);
  const isStepValid = !invalidSteps.includes(session.step);
  const hasRequiredValues = !invalidSteps.includes('basics') && !invalidSteps.includes('technique');
  const previousStep = getAdjacentStep(session.step, -1);
  const nextStep = getAdjacentStep(session.step, 1);

  function openStep(step: WizardStep) {
    if (isSaving) return;
    Keyboard.dismiss();
    photoImport.clearFailure();
    dispatch(setDraftStep(step));
  }

  async function savePour() {
    if (invalidSteps[0]) return openStep(invalidSteps[0]);
    Keyboard.dismiss();
    // Stopping here keeps the notice about the failed photo on the screen.
    const importFailure = await photoImport.waitForImport();
    if (importFailure) return;

    await dispatch(saveDraft());
    haptics.playSuccess();
    // Without access, the paywall replaces every route as soon as the draft closes.
    if (!hasAccess) showSuccess(t('wizard.saved'));
    wizardExit.exitWizard('saved');
  }

  const openPreviousStep = previousStep && (() => openStep(previousStep));
  useAndroidBack(openPreviousStep);

  const saveProps = { isStepValid, isSaving, onSave: () => runAction(savePour) };
  return (
    <Screen hasTopInset={!IS_WIZARD_PAGE_SHEET}>
      <WizardHeader
        mode={session.mode}
        step={session.step}
        hasSaveButton={hasRequiredValues && nextStep !== null}
        onClose={wizardExit.requestExit}
        {...saveProps}
      />
      <StepContent
        session={session}
        errors={errors}
        photoImport={photoImport}
        isDisabled={isSaving}
        onOpenStep={openStep}
      />
      <WizardFooter
        step={session.step}
        onBack={openPreviousStep ?? wizardExit.requestExit}
        onNext={nextStep && (() => openStep(nextStep))}
        {...saveProps}
      >
        {photoImport.failure && <PhotoFailureNotice failure={photoImport.failure} />}
        <WriteErrorNotice error={saveError} />
        <StepHint step={session.step} errors={errors} />
      </WizardFooter>
      <ToastHost bottomOffset={TOAST_BOTTOM_OFFSET} />
      {wizardExit.isDiscardDialogOpen && (
        <ConfirmDialog
          isDestructive
          title={t('wizard.discard.title')}
          message={t(`wizard.discard.messages.${session.mode}`)}
          cancelLabel={t('common.keepEditing')}
          confirmLabel={t('common.discard')}
          onConfirmed={() => wizardExit.exitWizard('discarded')}
          onClosed={wizardExit.closeDiscardDialog}
        />
      )}
    </Screen>
  );
}
