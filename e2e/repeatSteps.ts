import type { Page } from '@playwright/test';
import { openPour, searchPours } from './gallerySteps';
import { pressButton } from './preview';

export async function openPourAgain(page: Page, title = 'Blue Bloom', size = '16 × 20'): Promise<void> {
  await searchPours(page, title);
  await openPour(page, title);
  await pressButton(page, 'Pour again');
  await pressButton(page, size);
}

export async function openMixingGuide(page: Page, title?: string, size?: string): Promise<void> {
  await openPourAgain(page, title, size);
  await pressButton(page, 'Start mixing');
}
