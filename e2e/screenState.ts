import type { Page } from '@playwright/test';
import { expectText, openPreview, type PreviewParameters } from './preview';

const ANIMATION_TIMEOUT_MS = 500;

/** A state of a screen. Each one is captured as a screenshot and checked for accessibility. */
export type ScreenState = {
  name: string;
  /** A main state is also captured in the dark theme and at every window size. */
  isMainState?: boolean;
  parameters?: PreviewParameters;
  /** Reaches the state from the first screen. */
  runSteps?: (page: Page) => Promise<unknown>;
  /** Text that is visible once the state is reached. */
  expectedText: string | RegExp;
};

export async function openScreenState(
  page: Page,
  state: ScreenState,
  parameters?: PreviewParameters,
): Promise<void> {
  await openPreview(page, { ...parameters, ...state.parameters });
  await state.runSteps?.(page);
  await expectText(page, state.expectedText);
  // Moving the pointer away removes hover styles, which a phone does not have.
  await page.mouse.move(0, 0);
  await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
}
