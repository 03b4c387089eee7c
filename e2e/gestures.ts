import type { Locator, Page } from '@playwright/test';
import { waitForAnimations } from './animations';

// Exceeds DRAG_DELAY_MS.
const LONG_PRESS_MS = 600;

/** Long-presses the center of `handle`, and drags it by `x` and `y` pixels. */
export async function dragElement(handle: Locator, { x = 0, y = 0 }): Promise<void> {
  const page = handle.page();
  await waitForAnimations(page);
  await handle.hover();
  const bounds = await handle.boundingBox();
  await page.mouse.down();
  // Timers of one page fire in order, so the long press precedes this timer at any machine speed.
  await page.evaluate(delayMs => new Promise(resolve => setTimeout(resolve, delayMs)), LONG_PRESS_MS);
  await waitForAnimations(page);
  await page.mouse.move(bounds.x + bounds.width / 2 + x, bounds.y + bounds.height / 2 + y, { steps: 20 });
  await waitForAnimations(page);
  await page.mouse.up();
}

/** Returns the number of taps that the page receives during `runSteps`. */
export async function countTaps(page: Page, runSteps: () => Promise<void>): Promise<number> {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    addEventListener('pointerdown', () => (state.tapCount += 1), { capture: true });
    return state;
  });
  await runSteps();
  return (await counter.jsonValue()).tapCount;
}
