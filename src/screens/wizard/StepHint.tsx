import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import type { WizardStep } from '../../models/draft';
import type { DraftErrors } from '../../models/draftValidation';

function getHintKey(step: WizardStep, errors: DraftErrors) {
  if (step === 'basics' && errors.title === 'required') return errors.rating ? 'titleAndRating' : 'title';
  if (step === 'basics' && errors.rating) return 'rating';
  if (step === 'technique' && errors.techniqueId) return 'technique';
  if (step === 'surface' && errors.surface) return 'surface';
  return null;
}

/** Explains why Next is disabled, without marking an untouched field as an error. */
export function StepHint({ step, errors }: { step: WizardStep; errors: DraftErrors }) {
  const { t } = useTranslation();
  const hintKey = getHintKey(step, errors);
  if (!hintKey) return null;
  return (
    <AppText variant="secondary" color="onSurfaceVariant" align="center">
      {t(`wizard.hints.${hintKey}`)}
    </AppText>
  );
}
