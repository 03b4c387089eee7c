import { expect, type Page } from '@playwright/test';
import { countTaps, dragElement } from '../gestures';
import {
  enterText,
  expectText,
  getButton,
  openPreview,
  pressButton,
  pressControl,
  pressRow,
  test,
} from '../preview';
import { addPaints, fillMix, submitSheet } from '../recipeSteps';
import { openWizardAtStep } from '../wizardSteps';

const WINDOW_SIZES = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 820, height: 1180 },
  { width: 1180, height: 820 },
];

async function startRecipe(page: Page, colorNames: string[]) {
  await openPreview(page);
  await openWizardAtStep(page, 'recipe');
  await addPaints(page, colorNames);
}

async function submitAmount(page: Page, amount: string, unit: string) {
  await enterText(page, 'Amount', amount);
  await pressButton(page, unit);
  await submitSheet(page);
}

async function addLine(page: Page, kind: string, label: string, amount: string, unit: string) {
  await pressButton(page, kind);
  await enterText(page, 'Name', label);
  await page.getByRole('switch', { name: 'As needed' }).uncheck();
  await submitAmount(page, amount, unit);
}

/** Saves the pour, and expects Detail to display `rows` consecutively. */
async function expectSavedRows(page: Page, rows: string[]) {
  await pressButton(page, 'Save');
  await expectText(page, 'Pour again');
  await expect(page.getByRole('button', { name: 'Add paint' })).toHaveCount(0);
  await expect(page.locator('body')).toContainText(new RegExp(rows.join(' ').replaceAll(' ', '\\W+')), {
    useInnerText: true,
  });
}

async function expectRowOrder(page: Page, names: string[]) {
  const handles = page.getByRole('button', { name: /^Move / });
  await expect
    .poll(() => handles.evaluateAll(elements => elements.map(element => element.ariaLabel)))
    .toEqual(names.map(name => `Move ${name}`));
}

test('a five-color pour with a medium and an additive in each cup takes at most 30 taps', async ({
  page,
}) => {
  await openPreview(page);

  const tapCount = await countTaps(page, async () => {
    await openWizardAtStep(page, 'basics');
    await pressControl(page, 'textbox', 'Title');
    await page.keyboard.type('Lagoon');
    await pressButton(page, '4 stars');
    await pressButton(page, 'Next');
    await pressControl(page, 'radio', /^Dutch pour/);
    await pressButton(page, 'Next');
    await addPaints(page, ['Titanium White', 'Cobalt Teal', 'Gold', 'Phthalo Blue', 'Dioxazine Purple']);
    await pressButton(page, 'Medium');
    await pressRow(page, 'Floetrol');
    await submitSheet(page);
    await pressButton(page, 'Additive');
    await pressRow(page, 'Silicone oil');
    await submitSheet(page);
    await expectSavedRows(page, [
      'Dioxazine Purple Liquitex Basics 1 part',
      'Floetrol Per 1 part paint 2 parts',
      'Silicone oil In each cup 2 drops',
    ]);
  });

  expect(tapCount).toBeGreaterThan(0);
  expect(tapCount).toBeLessThanOrEqual(30);
});

test('records 1 part paint to ½ part Floetrol, water as needed and 3 drops of silicone', async ({ page }) => {
  await startRecipe(page, ['Gold']);
  await pressButton(page, 'Medium');
  await pressRow(page, 'Floetrol');
  await pressButton(page, '½');
  await expectText(page, '½ part Floetrol to 1 part paint');
  await submitSheet(page);
  await pressButton(page, 'Water');
  await submitSheet(page);
  await addLine(page, 'Additive', 'Silicone', '3', 'drops');

  await expectSavedRows(page, [
    'Gold DecoArt 1 part',
    'Floetrol Per 1 part paint ½ part',
    'Water In each cup As needed',
    'Silicone In each cup 3 drops',
  ]);
});

test('records a 2 oz white base with the same white in two tinted mixes', async ({ page }) => {
  await startRecipe(page, ['Titanium White', 'Cobalt Teal', 'Gold']);
  for (const [mixName, tint] of [
    ['Sea foam', 'Cobalt Teal'],
    ['Champagne', 'Gold'],
  ]) {
    await getButton(page, /^Titanium White/)
      .first()
      .click();
    await pressButton(page, 'Also use in a mix');
    await fillMix(page, mixName, [tint]);
    await submitSheet(page, 'Link');
  }
  await getButton(page, /^Titanium White/)
    .first()
    .click();
  await submitAmount(page, '2', 'oz');

  await expectSavedRows(page, [
    'Titanium White Amsterdam 2 oz',
    'Sea foam 2 parts',
    'Cobalt Teal Golden 1 part',
    'Titanium White Amsterdam 1 part',
    'Champagne 2 parts',
    'Gold DecoArt 1 part',
    'Titanium White Amsterdam 1 part',
  ]);
});

test('records a house medium of 60, 20 and 20 parts, used at 2 parts per 1 part paint', async ({ page }) => {
  await startRecipe(page, ['Gold']);
  await addLine(page, 'Medium', 'House paint', '60', 'parts');
  await addLine(page, 'Medium', 'Varnish', '20', 'parts');
  await addLine(page, 'Water', '', '20', 'parts');
  await pressButton(page, 'Link mix');
  await fillMix(page, 'Studio base', ['House paint', 'Varnish', 'Water']);
  await submitSheet(page, 'Link');
  await pressButton(page, 'Medium');
  await pressButton(page, 'Studio base');
  await submitAmount(page, '2', 'parts');

  await expectSavedRows(page, [
    'Studio base House medium',
    'House paint 60 parts',
    'Varnish 20 parts',
    'Water 20 parts',
    'Studio base Per 1 part paint 2 parts',
  ]);
});

test('records 1 tbsp of paint to 1 cup of medium', async ({ page }) => {
  await startRecipe(page, ['Gold']);
  await pressRow(page, 'Gold');
  await submitAmount(page, '1', 'tbsp');
  await addLine(page, 'Medium', 'Gloss medium', '1', 'cup');

  await expectSavedRows(page, ['Gold DecoArt 1 tbsp', 'Gloss medium In each cup 1 cup']);
});

test('dragging a line reorders the recipe', async ({ page }) => {
  await startRecipe(page, ['Titanium White', 'Cobalt Teal', 'Gold']);
  await dragElement(getButton(page, 'Move Titanium White'), { y: 150 });
  await expectRowOrder(page, ['Cobalt Teal', 'Gold', 'Titanium White']);
});

test('dragging a mix moves all of its lines', async ({ page }) => {
  await startRecipe(page, ['Gold']);
  await pressButton(page, 'Earlier mix');
  await submitSheet(page, /^Deep sea/);
  await dragElement(getButton(page, 'Move Deep sea'), { y: -90 });
  await expectRowOrder(page, ['Deep sea', 'Phthalo Blue', "Payne's Gray", 'Gold']);
});

test('the recipe is unchanged after returning from the next step', async ({ page }) => {
  await startRecipe(page, ['Gold', 'Cobalt Teal']);
  await pressButton(page, 'Next');
  await expectRowOrder(page, []);
  await pressButton(page, 'Back');
  await expectRowOrder(page, ['Gold', 'Cobalt Teal']);
});

test('removing every line returns to the empty state', async ({ page }) => {
  const colorNames = ['Gold', 'Cobalt Teal'];
  await startRecipe(page, colorNames);
  for (const colorName of colorNames) {
    await pressRow(page, colorName);
    await submitSheet(page, 'Remove from recipe');
  }
  await expectText(page, 'What went in the cups?');
});

for (const size of WINDOW_SIZES) {
  test(`the picker scrolls to the last of 300 paints at ${size.width}×${size.height}`, async ({ page }) => {
    await page.setViewportSize(size);
    await openPreview(page, { pourCount: 1000 });
    const paints = await page.evaluate(() =>
      previewServices.database.selectRows<{ name: string }>(
        `SELECT color_name || ' ' || brand AS name FROM paint
          ORDER BY (SELECT COUNT(DISTINCT pour_row_id) FROM recipe_line WHERE paint_row_id = paint.row_id) DESC,
                   search_key`,
        [],
      ),
    );
    expect(paints).toHaveLength(300);
    await openWizardAtStep(page, 'recipe');
    await pressButton(page, 'Add paint');
    await page.getByText('Your paints, most used first').hover();

    const lastRow = page.getByRole('button', { name: paints.at(-1).name, exact: true });
    await expect(async () => {
      await page.mouse.wheel(0, 30_000);
      await expect(lastRow).toBeInViewport({ ratio: 1, timeout: 1000 });
    }).toPass();
  });
}
