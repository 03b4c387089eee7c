import { expect, type Page } from '@playwright/test';
import { waitForAnimations } from '../animations';
import { executeSqlAndReload } from '../database';
import { getPourCards, openPour, scrollGridToEnd, searchPours } from '../gallerySteps';
import { openTab } from '../navigationSteps';
import { enterText, expectText, openPreview, pressButton, pressControl, test } from '../preview';
import { openWizardAtStep } from '../wizardSteps';

const PHONE_SIZE = { width: 390, height: 844 };
const TABLET_SIZE = { width: 1180, height: 820 };
const MAX_MOUNTED_CARD_COUNT = 40;

function getScrollOffset(page: Page): Promise<number> {
  return page.getByTestId('pour-grid').evaluate(grid => grid.scrollTop);
}

async function openScrolledGallery(page: Page): Promise<void> {
  await openPreview(page, { pourCount: 300 });
  await getPourCards(page).first().waitFor();
  await waitForAnimations(page);
  await scrollGridToEnd(page);
  expect(await getScrollOffset(page)).toBeGreaterThan(0);
}

async function logPourAndReturn(page: Page, title: string): Promise<void> {
  await openWizardAtStep(page, 'basics');
  await enterText(page, 'Title', title);
  await pressButton(page, '4 stars');
  await pressButton(page, 'Next');
  await pressControl(page, 'radio', /^Dutch pour/);
  await pressButton(page, 'Save');
  await page.getByRole('heading', { name: title }).waitFor();
  await pressButton(page, 'Back');
}

test('gallery search retains focus through results, no results and a scroll reset', async ({ page }) => {
  await openScrolledGallery(page);
  const searchField = page.getByRole('searchbox', { name: 'Search pours' });
  await searchField.click();

  await page.keyboard.type('bloomx');
  await expectText(page, 'No pours match');
  await page.keyboard.press('Backspace');
  await getPourCards(page).first().waitFor();

  await expect(searchField).toBeFocused();
  await expect(searchField).toHaveValue('bloom');
});

test('gallery filters of different categories narrow the grid together', async ({ page }) => {
  await openPreview(page);
  await pressButton(page, 'Filter');
  await pressButton(page, '5 stars');
  await pressControl(page, 'checkbox', 'Blue');
  await pressControl(page, 'radio', 'Sold');

  await pressButton(page, 'Apply');

  await expect(getPourCards(page)).toHaveCount(2);
  await expect(getPourCards(page, /^(Reef|Tidal Drift), 5 stars, Sold$/)).toHaveCount(2);
});

test('gallery mounts a bounded number of cards while scrolling through 1,000 pours', async ({ page }) => {
  test.slow();
  await openPreview(page, { pourCount: 1000 });
  await executeSqlAndReload(page, [
    `UPDATE pour SET title = 'Oldest pour', pour_date = '2001-01-01' WHERE row_id = 1`,
  ]);
  const cardCounts: number[] = [];

  await expect(async () => {
    await scrollGridToEnd(page);
    cardCounts.push(await getPourCards(page).count());
    expect(await getPourCards(page, /^Oldest pour/).count()).toBe(1);
  }).toPass({ intervals: [50] });

  expect(Math.max(...cardCounts)).toBeLessThanOrEqual(MAX_MOUNTED_CARD_COUNT);
});

test('gallery displays a new pour that the search would hide', async ({ page }) => {
  await openPreview(page, { pourCount: 300 });
  await searchPours(page, 'blue');
  await expectText(page, /\d of 300/);

  await logPourAndReturn(page, 'Fresh Lava');

  await expect(getPourCards(page, /^Fresh Lava/)).toBeInViewport({ ratio: 1 });
});

test('gallery displays a new pour that the scroll offset would hide', async ({ page }) => {
  await openScrolledGallery(page);

  await logPourAndReturn(page, 'Fresh Lava');

  await expect(getPourCards(page, /^Fresh Lava/)).toBeInViewport({ ratio: 1 });
});

test('gallery retains the selected pour when the window is resized', async ({ page }) => {
  await page.setViewportSize(TABLET_SIZE);
  await openPreview(page);
  await openPour(page, 'Wildflower');

  await page.setViewportSize(PHONE_SIZE);
  await expect(page.getByRole('button', { name: 'Back' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Wildflower' })).toBeVisible();

  await page.setViewportSize(TABLET_SIZE);
  await expect(page.getByRole('heading', { name: 'Wildflower' })).toBeVisible();
});

test('gallery lists the pours of a pressed Insights bar', async ({ page }) => {
  await openPreview(page);
  await openTab(page, 'Insights');

  await pressButton(page, /^Swipe, .* from 2 pours$/);

  await expect(page.getByRole('button', { name: 'Remove Swipe' })).toBeVisible();
  await expect(getPourCards(page)).toHaveCount(2);
});

test('gallery starts at the top for a query that another tab sets', async ({ page }) => {
  await openScrolledGallery(page);
  await openTab(page, 'Insights');

  await page
    .getByRole('button', { name: /from \d\d+ pours$/ })
    .first()
    .click();
  await expectText(page, /\d of 300/);

  await expect.poll(() => getScrollOffset(page)).toBe(0);
});
