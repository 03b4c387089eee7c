import { expect } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { enterText, expectText, openPreview, pressButton, test } from './preview';
import { openPour } from './states/detail';

const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];
// The photo accounts for most of the file, so a capture that lacks it is below this size.
const MIN_IMAGE_BYTE_COUNT = 180_000;

/** Sets event timestamps, so that the swipe velocity does not depend on the load of the machine. */
async function swipePhoto(page) {
  await page.getByRole('button', { name: 'Photo 1 of 3' }).hover();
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
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('the pager follows the photo that was viewed at full screen', async ({ page }) => {
  await pressButton(page, 'Photo 1 of 3');
  await page.getByRole('dialog').click({ position: { x: 380, y: 420 } });
  await expectText(page, '2/3');

  await pressButton(page, 'Close');

  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expectText(page, '2/3');
});

test('sharing produces a JPEG', async ({ page }, testInfo) => {
  await pressButton(page, 'Share');

  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Share image')]);

  const imagePath = testInfo.outputPath('shared.jpg');
  await download.saveAs(imagePath);
  const contents = await readFile(imagePath);
  expect([...contents.subarray(0, JPEG_SIGNATURE.length)]).toEqual(JPEG_SIGNATURE);
  expect(contents.length).toBeGreaterThan(MIN_IMAGE_BYTE_COUNT);
});
