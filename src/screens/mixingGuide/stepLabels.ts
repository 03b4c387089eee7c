import type { TFunction } from 'i18next';
import type { MixingStep } from '../../models/mixingPlan';

export function formatStepName(t: TFunction, step: MixingStep): string {
  return step.kind === 'extras' ? t('repeat.guide.extrasTitle') : step.name;
}

export function formatStepPosition(t: TFunction, step: MixingStep, steps: MixingStep[]): string {
  if (step.kind !== 'cup') return t(`repeat.guide.${step.kind}Position`);
  const cups = steps.filter(({ kind }) => kind === 'cup');
  return t('repeat.guide.cupPosition', { cupNumber: cups.indexOf(step) + 1, cupCount: cups.length });
}

export function formatStepLabel(t: TFunction, step: MixingStep, steps: MixingStep[]): string {
  return t('repeat.guide.stepLabel', {
    position: formatStepPosition(t, step, steps),
    name: formatStepName(t, step),
  });
}
