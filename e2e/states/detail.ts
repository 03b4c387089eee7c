import type { Page } from '@playwright/test';
import { executeSql } from '../database';
import { openPour, openSharePreview } from '../gallerySteps';
import { enterText, pressButton, scrollToHeading } from '../preview';
import { createReadStates } from '../readStates';
import type { ScreenState } from '../screenState';

const BLUE_BLOOM_ROW_ID = "(SELECT row_id FROM pour WHERE id = 'blue-bloom')";
const DELETE_PHOTOS = `DELETE FROM photo WHERE pour_row_id = ${BLUE_BLOOM_ROW_ID}`;
const ADD_ATTEMPT = "UPDATE pour SET attempt_group_id = 'glacier' WHERE id = 'tidal-drift'";

const CLEAR_OPTIONAL_VALUES = [
  DELETE_PHOTOS,
  `DELETE FROM recipe_line WHERE pour_row_id = ${BLUE_BLOOM_ROW_ID}`,
  `UPDATE pour SET notes = '', width = NULL, height = NULL, attempt_group_id = id
    WHERE id = 'blue-bloom'`,
];

const SET_LONG_TEXT = [
  `UPDATE pour SET title = 'Blue Bloom over the harbor at first light, for the long wall of the reading room'
    WHERE id = 'blue-bloom'`,
  `UPDATE paint SET color_name = 'Interference Phthalo Blue (Green Shade), Fine, Heavy Body 60'
    WHERE color_name = 'Phthalo Blue'`,
];

async function openEditedPour(page: Page, statements: string[]) {
  await executeSql(page, statements);
  await openPour(page);
}

async function openPourAndPress(page: Page, ...buttonNames: string[]) {
  await openPour(page);
  for (const name of buttonNames) await pressButton(page, name);
}

const POUR_STATES: ScreenState[] = [
  { name: 'detail', isMainState: true, runSteps: openPour, expectedText: '1/3' },
  {
    name: 'detail-attempts',
    async runSteps(page) {
      await openEditedPour(page, [ADD_ATTEMPT]);
      await scrollToHeading(page, 'Attempts');
    },
    expectedText: 'This pour',
  },
  {
    name: 'detail-sold',
    async runSteps(page) {
      await openPour(page, 'Wildflower');
      await scrollToHeading(page, 'Sale');
    },
    expectedText: 'Sold to J. Doe',
  },
  {
    name: 'detail-empty',
    runSteps: page => openEditedPour(page, CLEAR_OPTIONAL_VALUES),
    expectedText: 'Add size',
  },
  {
    name: 'detail-long-text-no-photo',
    runSteps: page => openEditedPour(page, [DELETE_PHOTOS, ...SET_LONG_TEXT]),
    expectedText: 'Add photos',
  },
  { name: 'detail-zoom', runSteps: page => openPourAndPress(page, 'Photo 1 of 3'), expectedText: '1/3' },
  { name: 'detail-menu', runSteps: page => openPourAndPress(page, 'More'), expectedText: 'Change technique' },
  {
    name: 'detail-delete',
    runSteps: page => openPourAndPress(page, 'More', 'Delete'),
    expectedText: 'Delete this pour?',
  },
  {
    name: 'detail-widened-window',
    async runSteps(page) {
      await openPour(page, 'Reef');
      await page.setViewportSize({ width: 900, height: 844 });
    },
    expectedText: '0.75 in deep',
  },
  ...createReadStates({
    name: 'detail',
    errorText: 'We couldn’t load this pour',
    openScreen: openPour,
  }),
  {
    name: 'detail-missing',
    runSteps: page => openEditedPour(page, ["DELETE FROM pour WHERE id = 'blue-bloom'"]),
    expectedText: 'This pour is gone',
  },
];

const SALE_STATES: ScreenState[] = [
  {
    name: 'detail-sale',
    isMainState: true,
    runSteps: page => openPourAndPress(page, 'Mark sold'),
    expectedText: 'Save sale',
  },
  {
    name: 'detail-sale-invalid',
    async runSteps(page) {
      await openPourAndPress(page, 'Mark sold');
      await enterText(page, 'Price', '€120');
      await pressButton(page, 'Save sale');
    },
    expectedText: 'Enter the buyer’s name.',
  },
  {
    name: 'detail-sale-storage-full',
    parameters: { writeFailureMode: 'full' },
    async runSteps(page) {
      await openPourAndPress(page, 'Mark sold');
      await enterText(page, 'Buyer’s name', 'J. Doe');
      await enterText(page, 'Price', '120');
      await pressButton(page, 'Save sale');
    },
    expectedText: /storage is full/,
  },
  {
    name: 'detail-mark-available',
    async runSteps(page) {
      await openPour(page, 'Wildflower');
      await pressButton(page, 'More');
      await pressButton(page, 'Mark available');
    },
    expectedText: 'Mark as available?',
  },
];

const COMPARE_STATES: ScreenState[] = [
  {
    name: 'detail-compare',
    isMainState: true,
    runSteps: page => openPourAndPress(page, 'Compare with Glacier'),
    expectedText: 'What changed',
  },
  {
    name: 'detail-compare-scaled',
    async runSteps(page) {
      await openEditedPour(page, [ADD_ATTEMPT]);
      await pressButton(page, 'Compare with Tidal Drift');
      await scrollToHeading(page, 'What changed');
    },
    expectedText: 'Pouring order',
  },
  {
    name: 'detail-compare-choose',
    async runSteps(page) {
      await openEditedPour(page, [ADD_ATTEMPT]);
      await pressButton(page, 'Compare with Glacier');
      await pressButton(page, 'Swap Glacier for another attempt');
    },
    expectedText: 'Choose an attempt',
  },
];

const SHARE_STATES: ScreenState[] = [
  {
    name: 'detail-share',
    isMainState: true,
    runSteps: page => openSharePreview(page),
    expectedText: 'Share image',
  },
  {
    name: 'detail-share-without-recipe',
    async runSteps(page) {
      await openSharePreview(page);
      await page.getByText('Include the recipe').click();
    },
    expectedText: 'Share image',
  },
  {
    name: 'detail-share-long-text-no-photo',
    async runSteps(page) {
      await openEditedPour(page, [DELETE_PHOTOS, ...SET_LONG_TEXT]);
      await pressButton(page, 'Share');
    },
    expectedText: 'Share image',
  },
  {
    name: 'detail-share-failed',
    async runSteps(page) {
      await page.evaluate(() => {
        previewServices.sharing.captureView = () => Promise.reject(new Error('Injected capture failure'));
      });
      await openSharePreview(page);
      await pressButton(page, 'Share image');
    },
    expectedText: /We couldn’t share the image/,
  },
];

export const DETAIL_STATES = [...POUR_STATES, ...SALE_STATES, ...COMPARE_STATES, ...SHARE_STATES];
