import { expect, type Page } from '@playwright/test';
import { strFromU8, unzipSync } from 'fflate';
import { openBackupScreen } from '../navigationSteps';
import { downloadFile, expectText, openPreview, pressButton, selectFiles, test } from '../preview';

async function downloadBackup(page: Page): Promise<Buffer> {
  await openBackupScreen(page);
  await pressButton(page, 'Create backup');
  return downloadFile(page, 'Save backup');
}

function readArchive(archive: Buffer) {
  const { 'logbook.json': manifestFile, ...photoFiles } = unzipSync(archive);
  const photos = Object.entries(photoFiles).map(([path, contents]) => [
    path,
    Buffer.from(contents).toString('base64'),
  ]);
  return {
    manifest: { ...JSON.parse(strFromU8(manifestFile)), createdAt: null },
    photos: Object.fromEntries(photos),
  };
}

test('backup ZIP restores identical records and photos on a fresh install', async ({ page }) => {
  await openPreview(page);
  const archive = await downloadBackup(page);

  // Each pourCount has its own storage.
  await openPreview(page, { pourCount: 0 });
  await pressButton(page, 'Restore from a backup');
  await selectFiles(page, 'Choose a backup', {
    name: 'backup.zip',
    mimeType: 'application/zip',
    buffer: archive,
  });
  await pressButton(page, 'Restore');
  await expectText(page, 'Restore complete');
  await page.reload();

  const restoredBackup = readArchive(await downloadBackup(page));
  expect(restoredBackup.manifest.pours).toHaveLength(16);
  expect(Object.keys(restoredBackup.photos)).toContain('r/reef.jpg');
  expect(restoredBackup).toEqual(readArchive(archive));
});

test('spreadsheet export is UTF-8 with a byte order mark', async ({ page }) => {
  await openPreview(page);
  await openBackupScreen(page);
  await pressButton(page, /^Recipes/);

  const csv = await downloadFile(page, 'Save file');

  expect(csv.toString('utf8')).toMatch(/^\ufeff"Title",.*"Pébéo"/s);
});
