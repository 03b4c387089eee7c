import { expect, type Page } from '@playwright/test';
import { enterText, pressButton, pressControl, pressRow } from './preview';

/** Presses the button that closes the open sheet, and waits until the sheet is unmounted. */
export async function submitSheet(page: Page, buttonName: string | RegExp = 'Done'): Promise<void> {
  await pressButton(page, buttonName);
  await expect(page.locator('[aria-modal]')).toHaveCount(0);
}

export async function addPaints(page: Page, colorNames: string[]): Promise<void> {
  await pressButton(page, 'Add paint');
  for (const colorName of colorNames) await pressRow(page, colorName);
  await submitSheet(page);
}

/** In the open mix editor, checks the lines that start with `titles`, and enters `mixName`. */
export async function fillMix(page: Page, mixName: string, titles: string[]): Promise<void> {
  for (const title of titles) await pressControl(page, 'checkbox', new RegExp(`^${title}`));
  await enterText(page, 'Mix name', mixName);
}
