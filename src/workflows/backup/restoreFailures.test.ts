import {
  createArchiveOf,
  previewArchive,
  readDeviceState,
  restoreArchive,
} from '../../../dev/testing/backupHelpers';
import { buildPaint, buildPhoto, buildPour, buildPourWithPaints } from '../../../dev/testing/builders';
import { createTestServices } from '../../../dev/testing/createTestServices';
import { collectFailureOutcomes } from '../../../dev/testing/failureOutcomes';
import { deleteOrphanedPhotos } from '../deleteOrphanedPhotos';
import { restoreBackup } from './restoreBackup';

const LOCAL_POURS = [buildPour({ id: 'reef', photos: [buildPhoto({ id: 'local' })] })];
const BACKUP_POURS = [
  buildPour({ id: 'reef', photos: [buildPhoto({ id: 'replacement' })] }),
  buildPourWithPaints([buildPaint()], { notes: 'x'.repeat(5000), photos: [buildPhoto({ id: 'added' })] }),
];
const REPLACED_POUR_IDS = new Set(['reef']);

let archive;
let oldState;
let newState;

beforeAll(async () => {
  archive = await createArchiveOf({ pours: BACKUP_POURS });
  const services = await createTestServices({ pours: LOCAL_POURS });
  oldState = await readDeviceState(services);
  await restoreArchive(services, archive, ['reef']);
  newState = await readDeviceState(services);
});

async function prepareRestore() {
  const services = await createTestServices({ pours: LOCAL_POURS });
  const preview = await previewArchive(services, archive);
  return { services, runRestore: options => restoreBackup(services, preview, REPLACED_POUR_IDS, options) };
}

describe('with a failure at each write in turn', () => {
  let outcomes;

  beforeAll(async () => {
    outcomes = await collectFailureOutcomes({
      records: { pours: LOCAL_POURS },
      runOperation: services => restoreArchive(services, archive, ['reef']),
      readState: readDeviceState,
    });
  });

  it('leaves the old state whenever it rejects', () => {
    expect(outcomes.rejected).not.toHaveLength(0);
    expect(outcomes.rejected).toEqual(outcomes.rejected.map(() => oldState));
  });

  it('leaves the new state whenever it resolves', () => {
    expect(outcomes.fulfilled).not.toHaveLength(0);
    // After the commit, a failed deletion leaves an extra file for the next startup to delete.
    expect(outcomes.fulfilled).toMatchObject(outcomes.fulfilled.map(() => newState));
  });
});

it('leaves the old state when the database is full', async () => {
  const { services, runRestore } = await prepareRestore();
  await services.database.selectRows('PRAGMA max_page_count = 1');

  await expect(runRestore()).rejects.toHaveProperty('code', 'storageFull');

  expect(await readDeviceState(services)).toEqual(oldState);
});

it('leaves the old state when the photos exceed the free space', async () => {
  const { services, runRestore } = await prepareRestore();
  services.fileSystem.getFreeByteCount = async () => 0;

  await expect(runRestore()).rejects.toHaveProperty('problem.code', 'insufficientSpace');

  expect(await readDeviceState(services)).toEqual(oldState);
});

it('leaves the old state when aborted after moving a photo', async () => {
  const { services, runRestore } = await prepareRestore();
  const moveFile = jest.spyOn(services.fileSystem, 'moveFile');
  const controller = new AbortController();
  const onProgress = () => moveFile.mock.calls.length > 0 && controller.abort();

  await expect(runRestore({ signal: controller.signal, onProgress })).rejects.toThrow('aborted');

  expect(await readDeviceState(services)).toEqual(oldState);
});

it('leaves the old state after startup cleanup when the process ends before the commit', async () => {
  const { services, runRestore } = await prepareRestore();
  services.faults.suspendWrites('database');
  await new Promise(resolve => runRestore({ onProgress: ({ step }) => step === 'committing' && resolve() }));

  await deleteOrphanedPhotos(services, () => []);

  expect(await readDeviceState(services)).toEqual(oldState);
});

it('restores the same preview after a failed attempt', async () => {
  const { services, runRestore } = await prepareRestore();
  jest.spyOn(services.database, 'executeTransaction').mockRejectedValueOnce(new Error('SQLITE_IOERR'));
  await expect(runRestore()).rejects.toThrow('SQLITE_IOERR');

  await runRestore();

  expect(await readDeviceState(services)).toEqual(newState);
});
