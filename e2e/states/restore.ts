import type { Page } from '@playwright/test';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import type { Manifest } from '../../src/models/backup/manifest';
import { openBackupScreen } from '../navigationSteps';
import { expectText, pressButton, selectFiles } from '../preview';
import type { ScreenState } from '../screenState';

const EMPTY_LOGBOOK_PARAMETERS = { pourCount: 0 };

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

function createRestoreState(name: string, expectedText: string, injectFault = () => {}): ScreenState {
  async function runSteps(page: Page) {
    await selectArchive(page, createArchiveWithRepeats());
    await expectText(page, 'What will be added');
    await page.evaluate(injectFault);
    await pressButton(page, 'Restore');
  }
  return { name, parameters: EMPTY_LOGBOOK_PARAMETERS, runSteps, expectedText };
}

function createInvalidArchiveState(
  name: string,
  expectedText: string,
  getArchive: () => Buffer,
): ScreenState {
  return {
    name,
    parameters: EMPTY_LOGBOOK_PARAMETERS,
    runSteps: page => selectArchive(page, getArchive()),
    expectedText,
  };
}

export const RESTORE_STATES: ScreenState[] = [
  {
    name: 'restore-intro',
    parameters: EMPTY_LOGBOOK_PARAMETERS,
    runSteps: page => pressButton(page, 'Restore from a backup'),
    expectedText: 'Bring your pours back',
  },
  {
    name: 'restore-preview',
    parameters: EMPTY_LOGBOOK_PARAMETERS,
    runSteps: page => selectArchive(page, createArchiveWithRepeats()),
    expectedText: 'What will be added',
  },
  {
    name: 'restore-conflicts',
    isMainState: true,
    async runSteps(page) {
      await openBackupScreen(page);
      await selectArchive(page, createConflictingArchive());
    },
    expectedText: '2 pours are different',
  },
  {
    name: 'restore-replace-all',
    async runSteps(page) {
      await openBackupScreen(page);
      await selectArchive(page, createConflictingArchive());
      await pressButton(page, 'Use all the backup’s');
      await page.getByText('This deletes').first().scrollIntoViewIfNeeded();
    },
    expectedText: 'Restore and replace 2',
  },
  {
    name: 'restore-nothing-new',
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
    'restore-progress',
    'Finishing up',
    () => void previewServices.faults.suspendWrites('database'),
  ),
  createRestoreState('restore-complete', 'Restore complete'),
  createRestoreState('restore-failed', 'didn’t finish', () => previewServices.faults.rejectWrites('fail')),
  createRestoreState('restore-storage-full', 'Not enough space', () =>
    previewServices.faults.rejectWrites('full'),
  ),
  createInvalidArchiveState('restore-not-backup', 'That isn’t a backup', () => Buffer.from(zipSync({}))),
  createInvalidArchiveState('restore-truncated', 'is damaged', () => createArchive().subarray(0, 500)),
  createInvalidArchiveState('restore-newer-version', 'Update to restore', () =>
    createArchive(manifest => Object.assign(manifest, { version: 2 })),
  ),
  createInvalidArchiveState('restore-invalid-record', 'pours[0].rating', () =>
    createArchive(({ pours }) => Object.assign(pours[0], { rating: 9 })),
  ),
  createInvalidArchiveState('restore-unsafe-path', 'was altered', () =>
    createArchive(({ pours }) => Object.assign(pours[0].photos[0], { fileName: '../photo.jpg' })),
  ),
  createInvalidArchiveState('restore-too-large', 'too large', () =>
    createArchive(manifest => Object.assign(manifest, { pours: new Array(20_001).fill({}) })),
  ),
];
