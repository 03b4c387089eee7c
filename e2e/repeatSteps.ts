import type { Page } from '@playwright/test';
import { enterText, pressButton } from './preview';

/** From the Gallery, opens the sample pour titled `title`. Searching brings its card into view. */
export async function openSamplePour(page: Page, title: string): Promise<void> {
  await enterText(page, 'Search pours', title);
  await pressButton(page, new RegExp(`^${title},`));
}

export async function openPourAgain(page: Page, title = 'Blue Bloom', size = '16 × 20'): Promise<void> {
  await openSamplePour(page, title);
  await pressButton(page, 'Pour again');
  await pressButton(page, size);
}

export async function openMixingGuide(page: Page, title?: string, size?: string): Promise<void> {
  await openPourAgain(page, title, size);
  await pressButton(page, 'Start mixing');
}
