import type { Page } from '@playwright/test';
import { rejectReads, suspendReads } from './faults';
import type { ScreenState } from './screenState';

type ReadStateOptions = {
  /** The prefix of both state names. */
  name: string;
  errorText: string;
  /** Runs before the fault is injected. */
  openParentScreen?: (page: Page) => Promise<void>;
  openScreen: (page: Page) => Promise<void>;
};

/** Returns the loading state and the error state of a screen that reads the database when it opens. */
export function createReadStates({
  name,
  errorText,
  openParentScreen,
  openScreen,
}: ReadStateOptions): ScreenState[] {
  async function openWithFault(page: Page, injectFault: (page: Page) => Promise<void>) {
    await openParentScreen?.(page);
    await injectFault(page);
    await openScreen(page);
  }
  return [
    { name: `${name}-loading`, runSteps: page => openWithFault(page, suspendReads), hasSkeleton: true },
    {
      name: `${name}-load-failed`,
      runSteps: page => openWithFault(page, rejectReads),
      expectedText: errorText,
    },
  ];
}
