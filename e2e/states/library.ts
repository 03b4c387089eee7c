import type { Page } from '@playwright/test';
import { enterText, expectText, pressButton, pressControl } from '../preview';
import type { ScreenState } from '../screenState';
import { TAG_STATES, TECHNIQUE_STATES } from './libraryManagers';
import { createReadStates, rejectReads, suspendReads } from './libraryReadStates';

const LONGEST_COLOR_NAME = 'Iridescent Quinacridone Nickel Azo Gold, Coarse, Studio Size';
const LONGEST_BRAND = 'The Very Small Batch Handmade Fluid Acrylic Color Company Co';

function openPaints(page: Page): Promise<void> {
  return pressControl(page, 'tab', 'Paints');
}

async function openPaint(page: Page, colorName: string): Promise<void> {
  await openPaints(page);
  await enterText(page, 'Search paints', colorName);
  await pressButton(page, new RegExp(`^${colorName}`));
}

/** Opens the edit sheet of `colorName`, and enters `fieldTexts`, whose keys are field labels. */
export async function editPaint(page: Page, colorName: string, fieldTexts = {}): Promise<void> {
  await openPaint(page, colorName);
  await page.getByRole('heading', { name: colorName }).waitFor();
  await pressButton(page, 'Edit');
  for (const [label, text] of Object.entries(fieldTexts)) await enterText(page, label, text);
}

const PAINT_LIST_STATES: ScreenState[] = [
  { name: 'library-paints', isMainState: true, runSteps: openPaints, expectedText: '21 colors' },
  ...createReadStates('Paints', openPaints),
  {
    name: 'library-paints-empty',
    parameters: { pourCount: 0 },
    runSteps: openPaints,
    expectedText: 'Your paints gather here',
  },
  {
    name: 'library-paints-no-matches',
    async runSteps(page) {
      await openPaints(page);
      await enterText(page, 'Search paints', 'vermilion');
    },
    expectedText: 'No paints match',
  },
  {
    name: 'library-paints-link-failed',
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
    name: 'library-paint-detail',
    isMainState: true,
    runSteps: page => openPaint(page, 'Cobalt Teal'),
    expectedText: 'Golden · #22B2AC',
  },
  {
    name: 'library-paint-loading',
    async runSteps(page) {
      await openPaints(page);
      await expectText(page, '21 colors');
      await suspendReads(page);
      await pressButton(page, /^Titanium White/);
      await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
    },
    // The only text in this state is the glyph of the Back icon.
    expectedText: /./,
  },
  {
    name: 'library-paint-load-failed',
    async runSteps(page) {
      await openPaints(page);
      await expectText(page, '21 colors');
      await rejectReads(page);
      await pressButton(page, /^Titanium White/);
    },
    expectedText: 'We couldn’t load this paint',
  },
  {
    name: 'library-paint-unused',
    runSteps: page => openPaint(page, 'Naples Yellow'),
    expectedText: 'Not in any pour',
  },
  {
    name: 'library-paint-delete',
    async runSteps(page) {
      await openPaint(page, 'Naples Yellow');
      await pressButton(page, 'Delete paint');
    },
    expectedText: 'Delete this paint?',
  },
  {
    name: 'library-paint-long-text-no-swatch',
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
    name: 'library-paint-edit',
    isMainState: true,
    async runSteps(page) {
      await editPaint(page, 'Cobalt Teal', { 'Color name': 'Co' });
      await pressButton(page, 'Pick color');
    },
    expectedText: 'Hide picker',
  },
  {
    name: 'library-paint-edit-invalid',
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
    name: 'library-paint-merge',
    async runSteps(page) {
      await editPaint(page, 'Cobalt Teal', { 'Color name': 'phthalo blue' });
      await pressButton(page, 'Save');
    },
    expectedText: 'Merge these paints?',
  },
];

export const LIBRARY_STATES = [
  ...PAINT_LIST_STATES,
  ...PAINT_DETAIL_STATES,
  ...TECHNIQUE_STATES,
  ...TAG_STATES,
];
