import type { Page } from '@playwright/test';
import { openBackupScreen } from '../navigationSteps';
import { pressButton } from '../preview';
import type { ScreenState } from '../screenState';

/** Returns steps that run `injectFault` in the page, create a backup, and press `buttonNames`. */
function createBackupSteps(buttonNames: string[], injectFault = () => {}) {
  return async (page: Page) => {
    await openBackupScreen(page);
    await page.evaluate(injectFault);
    await pressButton(page, 'Create backup');
    for (const name of buttonNames) await pressButton(page, name);
  };
}

function suspendArchiver() {
  previewServices.archiver.createArchive = (_paths, _path, { onProgress }) =>
    new Promise(() => onProgress(0.6));
}

export const BACKUP_STATES: ScreenState[] = [
  { name: 'backup', isMainState: true, runSteps: openBackupScreen, expectedText: 'Export a spreadsheet' },
  {
    name: 'backup-up-to-date',
    runSteps: createBackupSteps(['Save backup', 'Done']),
    expectedText: /^No pours changed since/,
  },
  {
    name: 'backup-status-loading',
    async runSteps(page) {
      await page.evaluate(() => {
        previewServices.keyValueStorage.getItem = () => new Promise(() => {});
      });
      await openBackupScreen(page);
    },
    parameters: { pourCount: 0 },
    hasSkeleton: true,
  },
  {
    name: 'backup-status-failed',
    async runSteps(page) {
      await page.evaluate(() => previewServices.keyValueStorage.setItem('lastBackup', '{'));
      await openBackupScreen(page);
    },
    expectedText: 'when you last backed up',
  },
  {
    name: 'backup-spreadsheet-menu',
    async runSteps(page) {
      await openBackupScreen(page);
      await pressButton(page, /^Sales/);
    },
    expectedText: 'Export sales',
  },
  { name: 'backup-progress', runSteps: createBackupSteps([], suspendArchiver), expectedText: '59%' },
  {
    name: 'backup-stop-dialog',
    runSteps: createBackupSteps(['Back'], suspendArchiver),
    expectedText: 'Stop and leave?',
  },
  {
    name: 'backup-insufficient-space',
    runSteps: createBackupSteps([], () => {
      previewServices.fileSystem.getFreeByteCount = async () => 0;
    }),
    expectedText: 'There isn’t room',
  },
  { name: 'backup-ready', runSteps: createBackupSteps([]), expectedText: 'Ready to save' },
  {
    name: 'backup-share-unconfirmed',
    runSteps: createBackupSteps(['Share']),
    expectedText: 'Did it arrive?',
  },
  {
    name: 'backup-save-failed',
    runSteps: createBackupSteps(['Save backup'], () => {
      previewServices.documentPicker.saveFile = () => Promise.reject(new Error('Injected save failure'));
    }),
    expectedText: 'couldn’t be saved or shared',
  },
  {
    name: 'backup-saved-with-missing-photo',
    runSteps: createBackupSteps(['Save backup'], () =>
      previewServices.photoStorage.deletePhotos(['reef.jpg']),
    ),
    expectedText: 'Backup saved',
  },
];
