import type { Page } from '@playwright/test';
import type { ScreenState } from '../screenState';

export const rejectReads = (page: Page) => page.evaluate(() => previewServices.faults.rejectReads());
export const suspendReads = (page: Page) => page.evaluate(() => void previewServices.faults.suspendReads());

/** Returns the loading and error states of the screen that `openScreen` opens. */
export function createReadStates(title: string, openScreen: (page: Page) => Promise<void>): ScreenState[] {
  const screenName = title.toLowerCase();
  return [
    {
      name: `library-${screenName}-loading`,
      runSteps: page => suspendReads(page).then(() => openScreen(page)),
      expectedText: title,
    },
    {
      name: `library-${screenName}-load-failed`,
      runSteps: page => rejectReads(page).then(() => openScreen(page)),
      expectedText: `We couldn’t load your ${screenName}`,
    },
  ];
}
