import type { Page } from '@playwright/test';

const IDLE_FRAME_COUNT = 12;

/**
 * Waits for IDLE_FRAME_COUNT consecutive frames with no DOM mutation, finite CSS animation or pending image.
 * A frame count, unlike a duration, scales with the speed of the machine.
 */
export async function waitForAnimations(page: Page): Promise<void> {
  await page.evaluate(async requiredFrameCount => {
    let idleFrameCount = 0;
    const observer = new MutationObserver(mutations => {
      // Skeletons and spinners animate indefinitely.
      if (mutations.some(({ target }) => !target.parentElement?.closest('[role=progressbar]')))
        idleFrameCount = 0;
    });
    observer.observe(document.body, { subtree: true, attributes: true, childList: true });

    while (idleFrameCount < requiredFrameCount) {
      await new Promise(requestAnimationFrame);
      const hasAnimation = document
        .getAnimations()
        .some(
          ({ playState, effect }) => playState === 'running' && effect?.getTiming().iterations !== Infinity,
        );
      const hasPendingImage = [...document.images].some(image => !image.complete && image.loading !== 'lazy');
      idleFrameCount = hasAnimation || hasPendingImage ? 0 : idleFrameCount + 1;
    }
    observer.disconnect();
  }, IDLE_FRAME_COUNT);
}
