import { expect } from '@playwright/test';
import { enterText, expectText, openPreview, pressButton, pressControl, test } from './preview';
import { editPaint } from './states/library';

const LONG_PRESS_MS = 800;

test('gallery search finds the pours of a renamed paint by its new name only', async ({ page }) => {
  await openPreview(page);
  await editPaint(page, 'Cobalt Teal', { 'Color name': 'Lagoon' });
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');
  await pressControl(page, 'tab', 'Gallery');

  await enterText(page, 'Search pours', 'Cobalt Teal');
  await expectText(page, 'No pours match');
  await enterText(page, 'Search pours', 'Lagoon');
  await expect(page.getByRole('button', { name: /^Blue Bloom/ })).toBeVisible();
});

test('a merge moves the pours of one paint to the other', async ({ page }) => {
  await openPreview(page);
  await editPaint(page, 'Cobalt Teal', { 'Color name': 'naples yellow', Brand: 'winsor & newton' });
  const usageText = await page.getByText(/^Used in/).innerText();

  await pressButton(page, 'Save');
  await pressButton(page, 'Merge paints');

  await expect(page.getByRole('heading', { name: 'Naples Yellow' })).toBeVisible();
  await expectText(page, usageText);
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
  await pressControl(page, 'tab', 'Paints');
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

test('dragging a Go-To technique changes the order', async ({ page }) => {
  await openPreview(page);
  await pressControl(page, 'tab', 'Settings');
  await pressButton(page, /^Techniques/);
  const row = page.getByRole('button', { name: /^Bloom/ });
  await row.hover();
  const { x, y, width, height } = await row.boundingBox();

  await page.mouse.down();
  await page.waitForTimeout(LONG_PRESS_MS);
  await page.mouse.move(x + width / 2, y + 2.5 * height, { steps: 20 });
  await page.mouse.up();

  await expect(page.getByRole('checkbox').first()).toHaveAccessibleName('Go-To: Dutch pour');
});
