import type { Page } from '@playwright/test';
import { openTab } from './navigationSteps';
import { enterText, pressButton } from './preview';

export async function openPaint(page: Page, colorName: string): Promise<void> {
  await openTab(page, 'Paints');
  await enterText(page, 'Search paints', colorName);
  await pressButton(page, new RegExp(`^${colorName}`));
}

/** Opens the edit sheet of `colorName`, and enters `fieldTexts`, whose keys are field labels. */
export async function editPaint(page: Page, colorName: string, fieldTexts = {}): Promise<void> {
  await openPaint(page, colorName);
  await page.getByRole('heading', { name: colorName }).waitFor();
  await pressButton(page, 'Edit');
  for (const [label, text] of Object.entries(fieldTexts)) await enterText(page, label, text);
}
