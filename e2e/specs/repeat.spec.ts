import { expect, type Page } from '@playwright/test';
import { openPour } from '../gallerySteps';
import { countTaps } from '../gestures';
import { expectText, getButton, openPreview, pressButton, pressControl, test } from '../preview';
import { openMixingGuide } from '../repeatSteps';

/** From the Detail screen of Wildflower, saves a repeat at 16 × 20. */
async function saveRepeat(page: Page) {
  await pressButton(page, 'Pour again');
  await pressButton(page, '16 × 20');
  await pressButton(page, 'Log it now');
  await pressButton(page, 'Next');
  await pressButton(page, '4 stars');
  await pressButton(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Wildflower 2' }).last()).toBeVisible();
}

async function reloadDuringSecondCup(page: Page) {
  await openMixingGuide(page);
  await pressButton(page, 'Next cup');
  await pressControl(page, 'checkbox', /^Cobalt Teal/);
  await expect(page.getByRole('checkbox', { name: /^Cobalt Teal/ })).toBeChecked();
  await page.reload();
}

test.beforeEach(({ page }) => openPreview(page));

test('a repeat at a new size takes 6 taps from Detail', async ({ page }) => {
  await openPour(page, 'Wildflower');

  const tapCount = await countTaps(page, () => saveRepeat(page));

  expect(tapCount).toBe(6);
});

test('a saved repeat is scaled to its new size', async ({ page }) => {
  await openPour(page, 'Wildflower');

  await saveRepeat(page);

  await expectText(page, '16 × 20 in');
  await expectText(page, '9.6 oz');
});

test('the mixing guide resumes at the same cup after a reload', async ({ page }) => {
  await reloadDuringSecondCup(page);

  await pressButton(page, 'Continue mixing');

  await expectText(page, 'Cup 2 of 4');
});

test('the mixing guide retains its checkmarks after a reload', async ({ page }) => {
  await reloadDuringSecondCup(page);

  await pressButton(page, 'Continue mixing');

  await expect(page.getByRole('checkbox', { name: /^Cobalt Teal.*44 g/ })).toBeChecked();
  await expect(page.getByRole('checkbox', { name: /^Floetrol.*88 g/ })).not.toBeChecked();
});

test('a double tap on Next cup advances one cup', async ({ page }) => {
  await openMixingGuide(page);
  await getButton(page, 'Next cup').hover();
  // With timers disabled, both taps fall within the double-tap interval at any machine speed.
  await page.evaluate(() => {
    window.setTimeout = () => 0;
  });

  await getButton(page, 'Next cup').dblclick();

  await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName(/^Cup 2 of 4/);
});
