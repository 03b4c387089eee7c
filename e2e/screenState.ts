import { expect, type Locator, type Page } from '@playwright/test';
import { waitForAnimations } from './animations';
import { expectText, openPreview, type PreviewParameters } from './preview';

/** A state of a screen. Each one is captured as a screenshot and checked for accessibility. */
export type ScreenState = {
  name: string;
  /** A main state is also captured in the dark theme and at every window size. */
  isMainState?: boolean;
  parameters?: PreviewParameters;
  /** Reaches the state from the first screen, which has finished loading. */
  runSteps?: (page: Page) => Promise<unknown>;
} & ({ expectedText: string | RegExp } | { hasSkeleton: true });

// Equals the constant in ToastProvider, which Node cannot import.
const TOAST_DURATION_MS = 5000;

function getSkeletons(page: Page): Locator {
  return page.getByRole('progressbar', { name: 'Loading', exact: true });
}

/** Without this, a slow machine would check or capture a state after its toast has expired. */
async function disableToastTimeout(page: Page): Promise<void> {
  await page.addInitScript(toastDurationMs => {
    const startTimer = window.setTimeout;
    window.setTimeout = (callback, delayMs, ...callbackArguments) =>
      delayMs === toastDurationMs ? 0 : startTimer(callback, delayMs, ...callbackArguments);
  }, TOAST_DURATION_MS);
}

export async function expectScreenState(page: Page, state: ScreenState): Promise<void> {
  if ('expectedText' in state) await expectText(page, state.expectedText);
  else await expect(getSkeletons(page).last()).toBeVisible();
}

export async function openScreenState(
  page: Page,
  state: ScreenState,
  parameters?: PreviewParameters,
): Promise<void> {
  await disableToastTimeout(page);
  await openPreview(page, { ...parameters, ...state.parameters });
  await expect(getSkeletons(page)).toHaveCount(0);
  await state.runSteps?.(page);
  await expectScreenState(page, state);
  // Moving the pointer away removes hover styles, which a phone does not have.
  await page.mouse.move(0, 0);
  await waitForAnimations(page);
}
