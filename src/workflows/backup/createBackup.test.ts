import { strFromU8, strToU8, unzipSync } from 'fflate';
import { seedPhotoFiles } from '../../../dev/seedServices';
import {
  BACKUP_SETTINGS,
  createArchive,
  listTemporaryFiles,
  readDeviceState,
} from '../../../dev/testing/backupHelpers';
import {
  buildPaint,
  buildPhoto,
  buildPour,
  buildPourWithPaints,
  buildTag,
} from '../../../dev/testing/builders';
import { createTestServices } from '../../../dev/testing/createTestServices';
import { buildDraftSession } from '../../../dev/testing/draftBuilders';
import { listStoredFileNames } from '../../../dev/testing/storedData';
import { MAX_MANIFEST_BYTE_COUNT } from '../../models/backup/manifest';
import { createBackup } from './createBackup';

function createServicesWithPhotos(photoIds = ['alpha']) {
  return createTestServices({ pours: [buildPour({ photos: photoIds.map(id => buildPhoto({ id })) })] });
}

async function readManifest(services) {
  return JSON.parse(strFromU8(unzipSync(await createArchive(services))['logbook.json']));
}

describe('archive contents', () => {
  it('stores the manifest and both variants of each photo', async () => {
    const archive = await createArchive(await createServicesWithPhotos(['alpha']));

    expect(Object.keys(unzipSync(archive))).toEqual(['logbook.json', 'a/alpha.jpg', 'a/alpha.thumb.jpg']);
  });

  it('stores the records and settings, and no entitlement', async () => {
    expect(await readManifest(await createTestServices())).toEqual({
      format: 'art-pour-logbook-backup',
      version: 1,
      createdAt: expect.any(Number),
      settings: BACKUP_SETTINGS,
      techniques: expect.any(Array),
      paints: [],
      tags: [],
      pours: [],
    });
  });

  it('references paints and tags by id', async () => {
    const pour = buildPourWithPaints([buildPaint({ id: 'teal' })], { tags: [buildTag({ id: 'ocean' })] });

    const { pours } = await readManifest(await createTestServices({ pours: [pour] }));

    expect(pours).toMatchObject([{ tagIds: ['ocean'], recipe: { lines: [{ paintId: 'teal' }] } }]);
  });

  it('counts a missing photo file without failing', async () => {
    const services = await createServicesWithPhotos(['alpha', 'beta', 'gamma']);
    await services.photoStorage.deletePhotos(['beta.jpg']);

    expect(await createBackup(services, BACKUP_SETTINGS)).toMatchObject({
      photoCount: 2,
      missingPhotoCount: 1,
    });
  });

  it('retains only the latest backup in the cache', async () => {
    const services = await createServicesWithPhotos();
    const firstBackup = await createBackup(services, BACKUP_SETTINGS);
    services.clock.getTimestamp = () => Date.parse('2027-02-01T12:00:00');

    await createBackup(services, BACKUP_SETTINGS);

    expect(listTemporaryFiles(services)).not.toContain(firstBackup.path);
  });
});

describe('photos that no pour references', () => {
  it('omits a discarded photo', async () => {
    const services = await createServicesWithPhotos();
    seedPhotoFiles(services, 'discarded.jpg', strToU8('photo'));

    expect(Object.keys(unzipSync(await createArchive(services)))).not.toContain('d/discarded.jpg');
  });

  it('does not delete the photo of an unfinished draft', async () => {
    const services = await createServicesWithPhotos();
    const session = buildDraftSession({ photos: [buildPhoto({ id: 'draft' })] });
    await services.keyValueStorage.setItem('draft', JSON.stringify(session));
    seedPhotoFiles(services, 'draft.jpg', strToU8('photo'));

    await createBackup(services, BACKUP_SETTINGS);

    expect(await listStoredFileNames(services)).toContain('draft.jpg');
  });

  it('deletes nothing when the draft recovery copy is unreadable', async () => {
    const services = await createServicesWithPhotos();
    await services.keyValueStorage.setItem('draft', '{');
    seedPhotoFiles(services, 'draft.jpg', strToU8('photo'));

    await createBackup(services, BACKUP_SETTINGS);

    expect(await listStoredFileNames(services)).toContain('draft.jpg');
  });
});

describe('failures', () => {
  it('rejects an archive that lacks a photo', async () => {
    const services = await createServicesWithPhotos();
    const { createArchive: writeArchive } = services.archiver;
    services.archiver.createArchive = ([manifestPath], path, options) =>
      writeArchive([manifestPath], path, options);

    await expect(createBackup(services, BACKUP_SETTINGS)).rejects.toThrow('Archive verification failed');
  });

  it('rejects when free space is insufficient', async () => {
    const services = await createServicesWithPhotos();
    services.fileSystem.getFreeByteCount = async () => 0;

    await expect(createBackup(services, BACKUP_SETTINGS)).rejects.toHaveProperty(
      'problem.code',
      'insufficientSpace',
    );
  });

  it('names a stored record that a restore would reject', async () => {
    const services = await createTestServices({
      pours: [buildPour({ title: 'Reef', notes: 'x'.repeat(5001) })],
    });

    await expect(createBackup(services, BACKUP_SETTINGS)).rejects.toHaveProperty(
      'problem.recordName',
      'Reef',
    );
  });

  it('rejects a manifest that is too large to restore', async () => {
    const services = await createTestServices();
    const manifestFile = { name: 'logbook.json', isDirectory: false, byteCount: MAX_MANIFEST_BYTE_COUNT + 1 };
    services.fileSystem.listDirectory = async () => [manifestFile];

    await expect(createBackup(services, BACKUP_SETTINGS)).rejects.toHaveProperty('problem.code', 'tooLarge');
  });

  it.each(['reading', 'archiving', 'validating'])('leaves no file when aborted while %s', async abortStep => {
    const services = await createServicesWithPhotos();
    const controller = new AbortController();
    const onProgress = ({ step }) => step === abortStep && controller.abort();

    await expect(
      createBackup(services, BACKUP_SETTINGS, { signal: controller.signal, onProgress }),
    ).rejects.toThrow('aborted');

    expect(listTemporaryFiles(services)).toEqual([]);
  });

  it('does not change the logbook when every write fails', async () => {
    const services = await createServicesWithPhotos();
    const initialState = await readDeviceState(services);
    services.faults.rejectWrites('full');

    await expect(createBackup(services, BACKUP_SETTINGS)).rejects.toHaveProperty('code', 'storageFull');

    expect(await readDeviceState(services)).toEqual(initialState);
  });
});
