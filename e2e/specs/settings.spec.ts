import { expect } from '@playwright/test';
import { dragElement } from '../gestures';
import { openSettingsRow, openTab } from '../navigationSteps';
import { getButton, openPreview, test } from '../preview';

test('a changed currency is retained after a reload', async ({ page }) => {
  await openPreview(page);
  await openTab(page, 'Settings');
  await page.getByRole('combobox', { name: 'Currency' }).selectOption('EUR');

  await page.reload();
  await openTab(page, 'Settings');

  await expect(page.getByRole('combobox', { name: 'Currency' })).toHaveValue('EUR');
});

test('dragging a Go-To technique changes the order', async ({ page }) => {
  await openPreview(page);
  await openSettingsRow(page, 'Techniques');
  const row = getButton(page, /^Bloom/);
  const { height } = await row.boundingBox();

  await dragElement(row, { y: 2 * height });

  await expect(page.getByRole('checkbox').first()).toHaveAccessibleName('Go-To: Dutch pour');
});
