import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Button } from '../../components/Button';
import { ProgressBar } from '../../components/feedback/ProgressBar';
import { useSwipeDown } from '../../components/modals/useSwipeDown';
import { StepHeader } from '../../components/StepHeader';
import { useAnnouncement } from '../../components/useAnnouncement';
import { WIZARD_STEPS, type DraftSession } from '../../models/draft';
import { IS_WIZARD_PAGE_SHEET } from '../../navigation/routes';
import { centeredColumn, spacing } from '../../theme/layout';

type WizardHeaderProps = Pick<DraftSession, 'mode' | 'step'> & {
  hasSaveButton: boolean;
  isStepValid: boolean;
  isSaving: boolean;
  onSave: () => void;
  onClose: () => void;
};

export function WizardHeader({
  mode,
  step,
  hasSaveButton,
  isStepValid,
  isSaving,
  onSave,
  onClose,
}: WizardHeaderProps) {
  const { t } = useTranslation();
  const { swipeGesture } = useSwipeDown(onClose, 'wizard-swipe');
  const stepNumber = WIZARD_STEPS.indexOf(step) + 1;
  const subtitle = t('wizard.stepCount', { stepNumber, stepCount: WIZARD_STEPS.length });
  useAnnouncement(`${t(`wizard.steps.${step}`)}, ${subtitle}`);

  return (
    <GestureDetector gesture={swipeGesture.enabled(!IS_WIZARD_PAGE_SHEET)}>
      <View collapsable={false}>
        <StepHeader
          title={t(`wizard.titles.${mode}`)}
          subtitle={subtitle}
          onClose={onClose}
          trailing={
            hasSaveButton && (
              <Button
                isEdgeAligned
                variant="text"
                label={t('common.save')}
                isDisabled={!isStepValid}
                isBusy={isSaving}
                onPress={onSave}
              />
            )
          }
        />
        <View style={styles.progress}>
          <ProgressBar label={t('wizard.progress')} fraction={stepNumber / WIZARD_STEPS.length} />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  progress: {
    ...centeredColumn,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.extraSmall,
    paddingBottom: spacing.small,
  },
});
