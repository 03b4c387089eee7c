import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import type { WizardStep } from '../../models/draft';

type WizardFooterProps = {
  step: WizardStep;
  isStepValid: boolean;
  isSaving: boolean;
  onBack: () => void;
  /** Null on the last step, where the main button saves. */
  onNext: (() => void) | null;
  onSave: () => void;
  /** The messages above the buttons. */
  children: ReactNode;
};

export function WizardFooter({
  step,
  isStepValid,
  isSaving,
  onBack,
  onNext,
  onSave,
  children,
}: WizardFooterProps) {
  const { t } = useTranslation();
  return (
    <ActionBar stepKey={step} header={children}>
      <Button variant="neutral" label={t('common.back')} isDisabled={isSaving} onPress={onBack} />
      {onNext ? (
        <Button isExpanded label={t('common.next')} isDisabled={!isStepValid || isSaving} onPress={onNext} />
      ) : (
        <Button
          isExpanded
          label={t('wizard.savePour')}
          isDisabled={!isStepValid}
          isBusy={isSaving}
          onPress={onSave}
        />
      )}
    </ActionBar>
  );
}
