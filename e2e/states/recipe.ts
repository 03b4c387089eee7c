import type { Page } from '@playwright/test';
import { openPour } from '../gallerySteps';
import { enterText, pressButton, pressRow } from '../preview';
import { createReadStates } from '../readStates';
import { addPaints, fillMix, submitSheet } from '../recipeSteps';
import type { ScreenState } from '../screenState';
import { openWizardAtStep } from '../wizardSteps';

async function openSampleRecipe(page: Page) {
  await openPour(page);
  await pressButton(page, 'Edit recipe');
  await page.getByRole('button', { name: 'Add paint' }).waitFor();
}

async function openPaintPicker(page: Page) {
  await openSampleRecipe(page);
  await pressButton(page, 'Add paint');
}

async function openPaintLine(page: Page) {
  await openSampleRecipe(page);
  await pressRow(page, 'Cobalt Teal');
}

async function openNewPaint(page: Page) {
  await openPaintPicker(page);
  await enterText(page, 'Search paints', 'Prussian Blue');
  await pressButton(page, 'New paint');
}

export const RECIPE_STATES: ScreenState[] = [
  { name: 'recipe-lines', isMainState: true, runSteps: openSampleRecipe, expectedText: 'Link mix' },
  {
    name: 'recipe-empty',
    runSteps: page => openWizardAtStep(page, 'recipe'),
    expectedText: 'What went in the cups?',
  },
  {
    name: 'recipe-long-text',
    async runSteps(page) {
      await openPaintLine(page);
      await enterText(page, 'Amount', '99999.75');
      await pressButton(page, 'tbsp');
      await enterText(
        page,
        'Note',
        'Thinned until it ran off the stick like warm honey, then left overnight',
      );
      await submitSheet(page);
      await pressRow(page, 'Deep sea');
      await enterText(page, 'Mix name', 'Deep sea at midnight with a little slate');
      await submitSheet(page);
    },
    expectedText: 'Deep sea at midnight',
  },
  { name: 'recipe-picker', isMainState: true, runSteps: openPaintPicker, expectedText: 'most used first' },
  {
    name: 'recipe-picker-empty',
    parameters: { pourCount: 0 },
    async runSteps(page) {
      await openWizardAtStep(page, 'recipe');
      await pressButton(page, 'Add paint');
    },
    expectedText: 'No paints yet',
  },
  {
    name: 'recipe-picker-no-matches',
    async runSteps(page) {
      await openPaintPicker(page);
      await enterText(page, 'Search paints', 'Prussian Blue');
    },
    expectedText: 'No paints match',
  },
  ...createReadStates({
    name: 'recipe-picker',
    errorText: 'We couldn’t load your paints',
    openParentScreen: openSampleRecipe,
    openScreen: page => pressButton(page, 'Add paint'),
  }),
  { name: 'recipe-new-paint', runSteps: openNewPaint, expectedText: 'Add to recipe' },
  {
    name: 'recipe-paint-line',
    isMainState: true,
    runSteps: openPaintLine,
    expectedText: 'Use for all paints',
  },
  {
    name: 'recipe-invalid-amount',
    async runSteps(page) {
      await openPaintLine(page);
      await pressButton(page, 'oz');
      await enterText(page, 'Amount', '3-4');
    },
    expectedText: 'Enter one number, not a range.',
  },
  {
    name: 'recipe-medium-line',
    isMainState: true,
    async runSteps(page) {
      await openSampleRecipe(page);
      await pressButton(page, 'Medium');
      await pressRow(page, 'Floetrol ·');
    },
    expectedText: 'Floetrol to 1 part paint',
  },
  {
    name: 'recipe-water-line',
    async runSteps(page) {
      await openSampleRecipe(page);
      await pressButton(page, 'Water');
    },
    expectedText: 'As needed',
  },
  {
    name: 'recipe-link-mix',
    isMainState: true,
    async runSteps(page) {
      await openSampleRecipe(page);
      await pressButton(page, 'Link mix');
      await fillMix(page, 'Sea foam', ['Cobalt Teal', 'Titanium White']);
    },
    expectedText: 'Mix name',
  },
  {
    name: 'recipe-edit-mix',
    async runSteps(page) {
      await openSampleRecipe(page);
      await pressRow(page, 'Deep sea');
    },
    expectedText: 'Unlink',
  },
  {
    name: 'recipe-invalid-mix',
    async runSteps(page) {
      await openWizardAtStep(page, 'recipe');
      await addPaints(page, ['Titanium White', 'Gold']);
      await pressButton(page, 'Link mix');
      await pressButton(page, 'Link');
    },
    expectedText: 'Choose at least two lines.',
  },
  {
    name: 'recipe-move-menu',
    async runSteps(page) {
      await openSampleRecipe(page);
      await pressButton(page, 'Move Gold');
    },
    expectedText: 'Add to Deep sea',
  },
  {
    name: 'recipe-earlier-mixes',
    async runSteps(page) {
      await openSampleRecipe(page);
      await pressButton(page, 'Earlier mix');
    },
    expectedText: 'Bloom base',
  },
];
