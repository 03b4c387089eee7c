import { expect } from '@playwright/test';
import { expectText, openPreview, pressButton, pressControl, test } from './preview';
import { openMixingGuide, openSamplePour } from './repeatSteps';

test('saves a repeat at a new size within 6 taps of Detail', async ({ page }) => {
  await openPreview(page);
  await openSamplePour(page, 'Wildflower');
  await expectText(page, 'Pour again');
  let tapCount = 0;
  await page.exposeFunction('countTap', () => (tapCount += 1));
  await page.evaluate(() => addEventListener('pointerdown', () => window.countTap(), { capture: true }));

  await pressButton(page, 'Pour again');
  await pressButton(page, '16 × 20');
  await pressButton(page, 'Log it now');
  await pressButton(page, 'Next');
  await pressButton(page, '4 stars');
  await pressButton(page, 'Save');

  await expect(page.getByRole('heading', { name: 'Wildflower 2' }).last()).toBeVisible();
  await expectText(page, '16 × 20 in');
  await expectText(page, '9.6 oz');
  expect(tapCount).toBe(6);
});

test('restores the cup and its checkmarks after a reload', async ({ page }) => {
  await openPreview(page);
  await openMixingGuide(page);
  await pressButton(page, 'Next cup');
  await pressControl(page, 'checkbox', /^Cobalt Teal/);
  await expect(page.getByRole('checkbox', { name: /^Cobalt Teal/ })).toBeChecked();

  await page.reload();
  await pressButton(page, 'Continue mixing');

  await expectText(page, 'Cup 2 of 4');
  await expect(page.getByRole('checkbox', { name: /^Cobalt Teal.*44 g/ })).toBeChecked();
  await expect(page.getByRole('checkbox', { name: /^Floetrol.*88 g/ })).not.toBeChecked();
});
