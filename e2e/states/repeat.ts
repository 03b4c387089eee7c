import type { Page } from '@playwright/test';
import { executeSql } from '../database';
import { injectQueryFault } from '../faults';
import { openPour } from '../gallerySteps';
import { enterText, pressButton, pressControl } from '../preview';
import { openMixingGuide, openPourAgain } from '../repeatSteps';
import type { ScreenState } from '../screenState';
import { advanceToStep, openWizardAtStep, openWizardWithPhotos } from '../wizardSteps';

async function checkFirstPaints(page: Page) {
  await openMixingGuide(page);
  await pressControl(page, 'checkbox', /^Phthalo Blue/);
  await pressControl(page, 'checkbox', /^Payne/);
}

async function openMultiplier(page: Page, title: string) {
  await openPourAgain(page, title, 'Other size');
  await pressButton(page, 'Other');
}

/** Affects only the query for attempts, because Detail must load the pour first. */
async function openWithAttemptsFault(page: Page, mode: 'suspend' | 'reject') {
  await page.evaluate(injectQueryFault, { sqlPattern: 'attempt_group_id = ', mode });
  await openPour(page);
  await pressButton(page, 'Pour again');
}

export const REPEAT_STATES: ScreenState[] = [
  {
    name: 'repeat-surface-step',
    isMainState: true,
    async runSteps(page) {
      await openWizardWithPhotos(page, 1);
      await advanceToStep(page, 'surface');
      await pressButton(page, '12 × 12');
    },
    expectedText: 'Takes about 5.76 fl oz',
  },
  {
    name: 'repeat-surface-invalid',
    async runSteps(page) {
      await openWizardAtStep(page, 'surface');
      await pressButton(page, 'Oval');
      await enterText(page, 'Width', '501');
      await enterText(page, 'Height', '3-4');
    },
    expectedText: 'Width: Enter 500 or less.',
  },
  { name: 'repeat-size', isMainState: true, runSteps: page => openPourAgain(page), expectedText: '308 g' },
  {
    name: 'repeat-other-size',
    async runSteps(page) {
      await openPourAgain(page, 'Reef', 'Other size');
      await pressButton(page, 'Circle');
      await enterText(page, 'Diameter', '18');
    },
    expectedText: '18 in round',
  },
  {
    name: 'repeat-multiplier',
    async runSteps(page) {
      await openMultiplier(page, 'Blue Bloom');
      await pressButton(page, '× 2');
    },
    expectedText: 'Multiply the recipe by',
  },
  {
    name: 'repeat-amount-too-large',
    async runSteps(page) {
      await openMultiplier(page, 'Tidal Drift');
      await enterText(page, 'Multiply the recipe by', '900');
    },
    expectedText: 'would be 108,000 g',
  },
  {
    name: 'repeat-estimate',
    runSteps: page => openPourAgain(page, 'Ember Rings', 'Same'),
    expectedText: 'These amounts are an estimate',
  },
  {
    name: 'repeat-house-medium',
    async runSteps(page) {
      await openPourAgain(page, 'Peony', '16 in');
      await page.getByText('Water', { exact: true }).last().scrollIntoViewIfNeeded();
    },
    expectedText: /To make \d+ g of Bloom base/,
  },
  {
    name: 'repeat-no-recipe',
    async runSteps(page) {
      await executeSql(page, ['DELETE FROM recipe_line']);
      await openPourAgain(page, 'Wildflower');
    },
    expectedText: 'This pour has no recipe to scale',
  },
  {
    name: 'repeat-loading',
    runSteps: page => openWithAttemptsFault(page, 'suspend'),
    hasSkeleton: true,
  },
  {
    name: 'repeat-load-failed',
    runSteps: page => openWithAttemptsFault(page, 'reject'),
    expectedText: 'We couldn’t load this pour',
  },
  { name: 'repeat-guide', isMainState: true, runSteps: checkFirstPaints, expectedText: 'Scale reads 165 g' },
  {
    name: 'repeat-guide-house-medium',
    runSteps: page => openMixingGuide(page, 'Peony', '16 in'),
    expectedText: 'Mix this first',
  },
  {
    name: 'repeat-guide-estimate',
    async runSteps(page) {
      await openMixingGuide(page, 'Ember Rings', 'Same');
      await pressControl(page, 'checkbox', /^Mars Black/);
      await pressControl(page, 'checkbox', /^Floetrol/);
      await pressControl(page, 'tab', /^Cup 5 of 5/);
    },
    expectedText: 'Log this pour',
  },
  {
    name: 'repeat-guide-leave',
    async runSteps(page) {
      await checkFirstPaints(page);
      await pressButton(page, 'Close');
    },
    expectedText: 'Stop mixing?',
  },
  {
    name: 'repeat-guide-recovery',
    async runSteps(page) {
      await checkFirstPaints(page);
      await page.reload();
    },
    expectedText: 'Continue mixing?',
  },
];
