import { expect } from '@playwright/test';
import { openSharePreview } from '../gallerySteps';
import { downloadFile, openPreview, test } from '../preview';

const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];
// The photo accounts for most of the file, so a capture that lacks it is below this size.
const MIN_IMAGE_BYTE_COUNT = 180_000;

test.beforeEach(async ({ page }) => {
  await openPreview(page);
  await openSharePreview(page);
});

test('the shared image is a JPEG', async ({ page }) => {
  const image = await downloadFile(page, 'Share image');

  expect([...image.subarray(0, JPEG_SIGNATURE.length)]).toEqual(JPEG_SIGNATURE);
});

test('the shared image includes the photo', async ({ page }) => {
  const image = await downloadFile(page, 'Share image');

  expect(image.length).toBeGreaterThan(MIN_IMAGE_BYTE_COUNT);
});
