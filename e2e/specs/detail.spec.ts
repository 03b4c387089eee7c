import { expect, type Page } from '@playwright/test';
import { waitForAnimations } from '../animations';
import { openPour } from '../gallerySteps';
import { enterText, expectText, openPreview, pressButton, test } from '../preview';

/** Sets event timestamps, so that the swipe velocity does not depend on the load of the machine. */
async function swipePhoto(page: Page) {
  await page.getByRole('button', { name: 'Photo 1 of 3' }).hover();
  await waitForAnimations(page);
  const session = await page.context().newCDPSession(page);
  const eventTypes = ['mousePressed', ...Array(8).fill('mouseMoved'), 'mouseReleased'];
  const startSeconds = Date.now() / 1000;
  for (const [index, type] of eventTypes.entries()) {
    const position = { x: 340 - 30 * index, y: 220 };
    const timestamp = startSeconds + index / 60;
    await session.send('Input.dispatchMouseEvent', {
      type,
      timestamp,
      button: 'left',
      clickCount: 1,
      ...position,
    });
  }
}

test.beforeEach(async ({ page }) => {
  await openPreview(page);
  await openPour(page, 'Blue Bloom');
});

test('a sale is retained after a reload', async ({ page }) => {
  await pressButton(page, 'Mark sold');
  await enterText(page, 'Buyer’s name', 'J. Doe');
  await page.getByRole('combobox', { name: 'Currency' }).selectOption('EUR');
  await enterText(page, 'Price', '45,50');
  await pressButton(page, 'Save sale');
  await expectText(page, 'Sold to J. Doe');

  await page.reload();
  await openPour(page, 'Blue Bloom');

  await expectText(page, 'Sold to J. Doe');
  await expectText(page, '€45.50');
});

test('deleting a pour returns to a gallery without it', async ({ page }) => {
  await pressButton(page, 'More');
  await pressButton(page, 'Delete');
  await expectText(page, 'Delete this pour?');
  await pressButton(page, 'Delete');

  await expectText(page, '15 pours');
  await expect(page.getByText('Blue Bloom')).toHaveCount(0);
});

test('a swipe displays the next photo without opening it', async ({ page }) => {
  await swipePhoto(page);

  await expectText(page, '2/3');
  await waitForAnimations(page);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('the pager follows the photo that was viewed at full screen', async ({ page }) => {
  await pressButton(page, 'Photo 1 of 3');
  await waitForAnimations(page);
  await page.getByRole('dialog').click({ position: { x: 380, y: 420 } });
  await expectText(page, '2/3');

  await pressButton(page, 'Close');

  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expectText(page, '2/3');
});
