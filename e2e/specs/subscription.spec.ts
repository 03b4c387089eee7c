import { expect } from '@playwright/test';
import { openPreview, pressButton, test } from '../preview';

test('a purchase still unlocks the app after a reload with the store unreachable', async ({ page }) => {
  await openPreview(page, { entitlementStatus: null });
  await pressButton(page, 'Subscribe');
  await page.getByRole('tab', { name: 'Gallery' }).waitFor();

  await openPreview(page, { entitlementStatus: null, billingMode: 'unreachable' });

  await expect(page.getByRole('heading', { name: 'Gallery' })).toBeVisible();
});
