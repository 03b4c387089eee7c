import type { Page } from '@playwright/test';
import { waitForAnimations } from '../animations';
import { executeSql } from '../database';
import { openTab } from '../navigationSteps';
import { editPaint, openPaint } from '../paintSteps';
import { enterText, expectText, getButton, pressButton, pressRow } from '../preview';
import { createReadStates } from '../readStates';
import type { ScreenState } from '../screenState';

const LONGEST_COLOR_NAME = 'Iridescent Quinacridone Nickel Azo Gold, Coarse, Studio Size';
const LONGEST_BRAND = 'The Very Small Batch Handmade Fluid Acrylic Color Company Co';

function openPaints(page: Page): Promise<void> {
  return openTab(page, 'Paints');
}

async function openLoadedPaints(page: Page): Promise<void> {
  await openPaints(page);
  await expectText(page, '21 colors');
}

const PAINT_LIST_STATES: ScreenState[] = [
  { name: 'paints', isMainState: true, runSteps: openPaints, expectedText: '21 colors' },
  ...createReadStates({
    name: 'paints',
    errorText: 'We couldn’t load your paints',
    openScreen: openPaints,
  }),
  {
    name: 'paints-empty',
    parameters: { pourCount: 0 },
    runSteps: openPaints,
    expectedText: 'Your paints gather here',
  },
  {
    name: 'paints-no-matches',
    async runSteps(page) {
      await openPaints(page);
      await enterText(page, 'Search paints', 'vermilion');
    },
    expectedText: 'No paints match',
  },
  {
    name: 'paints-link-failed',
    async runSteps(page) {
      await page.evaluate(() => {
        previewServices.linking.openUrl = () => Promise.reject(new Error('Injected link failure'));
      });
      await openPaints(page);
      await pressButton(page, 'Buy Titanium White again');
    },
    expectedText: 'That link wouldn’t open',
  },
];

const PAINT_DETAIL_STATES: ScreenState[] = [
  {
    name: 'paint-detail',
    isMainState: true,
    runSteps: page => openPaint(page, 'Cobalt Teal'),
    expectedText: 'Golden · #22B2AC',
  },
  ...createReadStates({
    name: 'paint',
    errorText: 'We couldn’t load this paint',
    openParentScreen: openLoadedPaints,
    openScreen: page => pressRow(page, 'Titanium White'),
  }),
  {
    name: 'paint-missing',
    async runSteps(page) {
      await openLoadedPaints(page);
      await enterText(page, 'Search paints', 'Naples Yellow');
      await getButton(page, /^Titanium White/).waitFor({ state: 'hidden' });
      await expectText(page, 'Naples Yellow');
      await executeSql(page, ["DELETE FROM paint WHERE color_name = 'Naples Yellow'"]);
      await pressRow(page, 'Naples Yellow');
    },
    expectedText: 'This paint is gone',
  },
  {
    name: 'paint-unused',
    runSteps: page => openPaint(page, 'Naples Yellow'),
    expectedText: 'Not in any pour',
  },
  {
    name: 'paint-delete',
    async runSteps(page) {
      await openPaint(page, 'Naples Yellow');
      await pressButton(page, 'Delete paint');
    },
    expectedText: 'Delete this paint?',
  },
  {
    name: 'paint-long-text-no-swatch',
    async runSteps(page) {
      await editPaint(page, 'Mars Black', {
        'Color name': LONGEST_COLOR_NAME,
        Brand: LONGEST_BRAND,
        Swatch: '',
      });
      await pressButton(page, 'Save');
    },
    expectedText: 'Add a swatch',
  },
  {
    name: 'paint-edit',
    isMainState: true,
    async runSteps(page) {
      await editPaint(page, 'Cobalt Teal', { 'Color name': 'Co' });
      await pressButton(page, 'Pick color');
    },
    expectedText: 'Hide picker',
  },
  {
    name: 'paint-edit-invalid',
    async runSteps(page) {
      await editPaint(page, 'Cobalt Teal', {
        'Color name': '',
        Brand: '',
        Swatch: 'teal',
        'Purchase link': 'ftp://example.com',
      });
      await pressButton(page, 'Save');
    },
    expectedText: 'Only web links work here',
  },
  {
    name: 'paint-edit-discard',
    async runSteps(page) {
      await editPaint(page, 'Cobalt Teal', { 'Color name': 'Lagoon' });
      await waitForAnimations(page);
      // Escape calls the onRequestClose of a modal, as Android Back does.
      await page.keyboard.press('Escape');
    },
    expectedText: 'Discard your changes?',
  },
  {
    name: 'paint-merge',
    async runSteps(page) {
      await editPaint(page, 'Cobalt Teal', { 'Color name': 'phthalo blue' });
      await pressButton(page, 'Save');
    },
    expectedText: 'Merge these paints?',
  },
];

export const PAINT_STATES = [...PAINT_LIST_STATES, ...PAINT_DETAIL_STATES];
