import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { EstimateNotice } from '../../components/recipe/EstimateNotice';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { StepHeader } from '../../components/StepHeader';
import { useAndroidBack } from '../../components/useAndroidBack';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useFormatters } from '../../i18n/I18nProvider';
import { createMixingPlan } from '../../models/mixingPlan';
import { hasMixingProgress, type MixingSession } from '../../models/mixingSession';
import { useAppNavigation } from '../../navigation/routes';
import { useRepeatWizard } from '../../navigation/useRepeatWizard';
import { useServices } from '../../services/platformContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectMixingSession, setMixingStep } from '../../store/mixingSlice';
import { CupStrip } from './CupStrip';
import { MixingExitGuard } from './MixingExitGuard';
import { StepChecklist } from './StepChecklist';
import { formatStepLabel, formatStepPosition } from './stepLabels';

export function MixingGuideScreen() {
  const { wakeLock } = useServices();
  const session = useAppSelector(selectMixingSession);
  useEffect(() => wakeLock.acquireLock(), [wakeLock]);
  return <Screen>{session && <MixingGuide session={session} />}</Screen>;
}

function MixingGuide({ session }: { session: MixingSession }) {
  const { t } = useTranslation();
  const { formatSize } = useFormatters();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const openRepeatWizard = useRepeatWizard();

  const { values: repeatValues, stepIndex } = session;
  const { steps, estimate } = useMemo(
    () => createMixingPlan(repeatValues.recipe, session.estimate),
    [repeatValues.recipe, session.estimate],
  );
  const step = steps[stepIndex];
  if (!step) throw new RangeError(`No mixing step: stepIndex=${stepIndex}, stepCount=${steps.length}`);
  const nextStep = steps[stepIndex + 1];

  const selectStep = (index: number) => dispatch(setMixingStep(index));
  const goBack = () => (stepIndex > 0 ? selectStep(stepIndex - 1) : navigation.goBack());
  useAndroidBack(goBack);
  useAnnouncement(formatStepLabel(t, step, steps));

  return (
    <>
      <StepHeader
        title={repeatValues.title}
        subtitle={[formatStepPosition(t, step, steps), formatSize(repeatValues.surface)]
          .filter(Boolean)
          .join(' · ')}
        onClose={navigation.goBack}
      />
      <CupStrip steps={steps} session={session} onSelect={selectStep} />
      <ScrollContent key={stepIndex}>
        <StepChecklist step={step} session={session} />
        {estimate && <EstimateNotice estimate={estimate} />}
      </ScrollContent>
      <ActionBar stepKey={stepIndex}>
        <Button label={t('common.back')} variant="neutral" onPress={goBack} />
        {nextStep ? (
          <Button
            isExpanded
            label={t(nextStep.kind === 'cup' ? 'repeat.guide.nextCup' : 'common.next')}
            onPress={() => selectStep(stepIndex + 1)}
          />
        ) : (
          <Button
            isExpanded
            label={t('repeat.guide.finish')}
            onPress={() => openRepeatWizard(repeatValues)}
          />
        )}
      </ActionBar>
      <MixingExitGuard hasProgress={hasMixingProgress(session)} />
    </>
  );
}
