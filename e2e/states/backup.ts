import type { Page } from '@playwright/test';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import type { Manifest } from '../../src/models/backup/manifest';
import { expectText, pressButton, pressControl, selectFiles } from '../preview';
import type { ScreenState } from '../screenState';

const EMPTY_LOGBOOK = { pourCount: 0 };

export async function openBackupScreen(page: Page): Promise<void> {
  await pressControl(page, 'tab', 'Settings');
  await pressButton(page, /^Back up and export/);
}

/** Returns the backup fixture, which has two of the sample pours, after `editManifest` has changed it. */
function createArchive(editManifest: (manifest: Manifest) => unknown = () => {}): Buffer {
  const files = unzipSync(readFileSync('dev/testing/fixtures/backup-v1.zip'));
  const manifest = JSON.parse(strFromU8(files['logbook.json']));
  editManifest(manifest);
  return Buffer.from(zipSync({ ...files, 'logbook.json': strToU8(JSON.stringify(manifest)) }));
}

function createArchiveWithRepeats(): Buffer {
  return createArchive(({ pours }) => {
    for (const number of [2, 3, 4])
      pours.push({ ...pours[0], id: `repeat-${number}`, title: `Bloom ${number}` });
  });
}

function createConflictingArchive(): Buffer {
  return createArchive(({ pours }) => {
    pours.push({ ...pours[0], id: 'added-pour' });
    Object.assign(pours[0], { title: 'First try', rating: 2 });
    Object.assign(pours[1], { photos: [], notes: '' });
  });
}

async function selectArchive(page: Page, buffer: Buffer, name = 'backup.zip'): Promise<void> {
  await pressButton(page, 'Restore from a backup');
  await selectFiles(page, 'Choose a backup', { name, buffer, mimeType: 'application/zip' });
}

/** Returns steps that run `injectFault` in the page, create a backup, and press `buttonNames`. */
function createBackupSteps(buttonNames: string[], injectFault = () => {}) {
  return async (page: Page) => {
    await openBackupScreen(page);
    await page.evaluate(injectFault);
    await pressButton(page, 'Create backup');
    for (const name of buttonNames) await pressButton(page, name);
  };
}

function createRestoreState(name: string, expectedText: string, injectFault = () => {}): ScreenState {
  async function runSteps(page: Page) {
    await selectArchive(page, createArchiveWithRepeats());
    await expectText(page, 'What will be added');
    await page.evaluate(injectFault);
    await pressButton(page, 'Restore');
  }
  return { name, parameters: EMPTY_LOGBOOK, runSteps, expectedText };
}

function createBadFileState(name: string, expectedText: string, getArchive: () => Buffer): ScreenState {
  return {
    name,
    parameters: EMPTY_LOGBOOK,
    runSteps: page => selectArchive(page, getArchive()),
    expectedText,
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
    parameters: EMPTY_LOGBOOK,
    expectedText: 'Export a spreadsheet',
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
  {
    name: 'backup-restore-intro',
    parameters: EMPTY_LOGBOOK,
    runSteps: page => pressButton(page, 'Restore from a backup'),
    expectedText: 'Bring your pours back',
  },
  {
    name: 'backup-restore-preview',
    parameters: EMPTY_LOGBOOK,
    runSteps: page => selectArchive(page, createArchiveWithRepeats()),
    expectedText: 'What will be added',
  },
  {
    name: 'backup-restore-conflicts',
    isMainState: true,
    async runSteps(page) {
      await openBackupScreen(page);
      await selectArchive(page, createConflictingArchive());
    },
    expectedText: '2 pours are different',
  },
  {
    name: 'backup-restore-replace-all',
    async runSteps(page) {
      await openBackupScreen(page);
      await selectArchive(page, createConflictingArchive());
      await pressButton(page, 'Use all the backup’s');
      await page.getByText('This deletes').first().scrollIntoViewIfNeeded();
    },
    expectedText: 'Restore and replace 2',
  },
  {
    name: 'backup-restore-nothing-new',
    async runSteps(page) {
      await openBackupScreen(page);
      await selectArchive(
        page,
        createArchive(manifest => Object.assign(manifest, { pours: [] })),
      );
    },
    expectedText: 'Nothing to restore',
  },
  createRestoreState(
    'backup-restore-progress',
    'Finishing up',
    () => void previewServices.faults.suspendWrites('database'),
  ),
  createRestoreState('backup-restore-complete', 'Restore complete'),
  createRestoreState('backup-restore-failed', 'didn’t finish', () =>
    previewServices.faults.rejectWrites('fail'),
  ),
  createRestoreState('backup-restore-storage-full', 'Not enough space', () =>
    previewServices.faults.rejectWrites('full'),
  ),
  createBadFileState('backup-restore-not-backup', 'That isn’t a backup', () => Buffer.from(zipSync({}))),
  createBadFileState('backup-restore-truncated', 'is damaged', () => createArchive().subarray(0, 500)),
  createBadFileState('backup-restore-newer-version', 'Update to restore', () =>
    createArchive(manifest => Object.assign(manifest, { version: 2 })),
  ),
  createBadFileState('backup-restore-invalid-record', 'pours[0].rating', () =>
    createArchive(({ pours }) => Object.assign(pours[0], { rating: 9 })),
  ),
  createBadFileState('backup-restore-unsafe-path', 'was altered', () =>
    createArchive(({ pours }) => Object.assign(pours[0].photos[0], { fileName: '../photo.jpg' })),
  ),
  createBadFileState('backup-restore-too-large', 'too large', () =>
    createArchive(manifest => Object.assign(manifest, { pours: new Array(20_001).fill({}) })),
  ),
];
