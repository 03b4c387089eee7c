import { expect } from '@playwright/test';
import { openPreview, pressButton, pressControl, test } from './preview';

test('a purchase still unlocks the app after a reload with the store unreachable', async ({ page }) => {
  await openPreview(page, { entitlementStatus: null });
  await pressButton(page, 'Subscribe');
  await page.getByRole('tab', { name: 'Gallery' }).waitFor();

  await openPreview(page, { entitlementStatus: null, billingMode: 'unreachable' });

  await expect(page.getByRole('heading', { name: 'Gallery' })).toBeVisible();
});

test('a changed currency is retained after a reload', async ({ page }) => {
  await openPreview(page);
  await pressControl(page, 'tab', 'Settings');
  await page.getByRole('combobox', { name: 'Currency' }).selectOption('EUR');

  await page.reload();
  await pressControl(page, 'tab', 'Settings');

  await expect(page.getByRole('combobox', { name: 'Currency' })).toHaveValue('EUR');
});
