import { expect, type Locator, type Page } from '@playwright/test';
import { enterText, getButton, pressButton } from './preview';

export function getPourCards(page: Page, name = /\d stars?/): Locator {
  return page.getByTestId('pour-grid').getByRole('button', { name });
}

export function searchPours(page: Page, text: string): Promise<void> {
  return enterText(page, 'Search pours', text);
}

/** Presses the card titled `title`. The grid is virtualized, so a distant card needs a search first. */
export function openPour(page: Page, title = 'Blue Bloom'): Promise<void> {
  return getPourCards(page, new RegExp(`^${title},`)).click();
}

export async function scrollGridToEnd(page: Page): Promise<void> {
  await page.getByTestId('pour-grid').evaluate(grid => {
    grid.scrollTop = grid.scrollHeight;
  });
}

/** Opens the share preview of a pour, and waits until its photo has loaded. */
export async function openSharePreview(page: Page): Promise<void> {
  await openPour(page);
  await pressButton(page, 'Share');
  await expect(getButton(page, 'Share image')).toBeEnabled();
  await expect(getButton(page, 'Share image')).not.toHaveAttribute('aria-busy', 'true');
}
