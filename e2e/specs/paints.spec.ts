import { expect, type Page } from '@playwright/test';
import { getPourCards, searchPours } from '../gallerySteps';
import { openTab } from '../navigationSteps';
import { editPaint } from '../paintSteps';
import { expectText, openPreview, pressButton, pressControl, test } from '../preview';
import { submitSheet } from '../recipeSteps';

const UNUSED_PAINT_FIELDS = { 'Color name': 'naples yellow', Brand: 'winsor & newton' };

async function renamePaint(page: Page, colorName: string, newColorName: string) {
  await editPaint(page, colorName, { 'Color name': newColorName });
  await submitSheet(page, 'Save');
  await pressButton(page, 'Back');
}

test('gallery search finds the pours of a renamed paint by its new name', async ({ page }) => {
  await openPreview(page);
  await renamePaint(page, 'Cobalt Teal', 'Lagoon');

  await openTab(page, 'Gallery');
  await searchPours(page, 'Lagoon');

  await expectText(page, /\d of 16/);
  await expect(getPourCards(page, /^Blue Bloom/)).toBeVisible();
});

test('gallery search finds no pour by the previous name of a renamed paint', async ({ page }) => {
  await openPreview(page);
  await renamePaint(page, 'Cobalt Teal', 'Lagoon');

  await openTab(page, 'Gallery');
  await searchPours(page, 'Cobalt Teal');

  await expectText(page, 'No pours match');
});

test('a merge moves the pours of one paint to the other', async ({ page }) => {
  await openPreview(page);
  await editPaint(page, 'Cobalt Teal', UNUSED_PAINT_FIELDS);
  const usageText = await page.getByText(/^Used in/).innerText();

  await pressButton(page, 'Save');
  await pressButton(page, 'Merge paints');

  await expect(page.getByRole('heading', { name: 'Naples Yellow' })).toBeVisible();
  await expectText(page, usageText);
});

test('a merge removes one of the 21 paints', async ({ page }) => {
  await openPreview(page);
  await editPaint(page, 'Cobalt Teal', UNUSED_PAINT_FIELDS);

  await pressButton(page, 'Save');
  await submitSheet(page, 'Merge paints');
  await page.getByRole('heading', { name: 'Naples Yellow' }).waitFor();
  await pressButton(page, 'Back');

  await expectText(page, '20 colors');
});

test('a press on the color picker sets the hex field', async ({ page }) => {
  await openPreview(page);
  await editPaint(page, 'Cobalt Teal', { Swatch: '' });
  await pressButton(page, 'Pick color');

  await pressControl(page, 'slider', 'Saturation and brightness');

  await expect(page.getByRole('textbox', { name: 'Swatch' })).toHaveValue(/^#[0-9A-F]{6}$/);
});

test('scrolling Paint Detail loads every page of its pours', async ({ page }) => {
  await openPreview(page, { pourCount: 200 });
  await openTab(page, 'Paints');
  await page
    .getByRole('button', { name: / · \d+\spours/ })
    .first()
    .click();
  await page.getByRole('heading', { name: /^Used in/ }).hover();

  // The hint is rendered only after the last page.
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByText('A paint can be deleted')).toBeInViewport({ timeout: 500 });
  }).toPass();
});
