import { readLogbook } from '../../database/logbookRepository';
import { BackupError } from '../../models/backup/backupError';
import { assertNotAborted, type TaskOptions } from '../../models/backup/backupTask';
import { MANIFEST_FILE_NAME, MAX_MANIFEST_BYTE_COUNT } from '../../models/backup/manifest';
import { serializeManifest } from '../../models/backup/manifestJson';
import { draftSessionSchema, getDraftFileNames } from '../../models/draft';
import { AppError } from '../../models/errors';
import { getPhotoFileNames } from '../../models/pour';
import type { Settings } from '../../models/settings';
import type { ArchiveEntry } from '../../services/archiver';
import { readStoredJson } from '../../services/keyValueStorage';
import { getPhotoRelativePath } from '../../services/photoStorage';
import type { Services } from '../../services/services';
import { sumValues } from '../../utils/arrays';
import { toDateString } from '../../utils/dates';
import { deleteOrphanedPhotos } from '../deleteOrphanedPhotos';
import { assertFreeSpace, createWorkDirectory, deleteWorkDirectory } from './temporaryStorage';

export type CreatedBackup = {
  path: string;
  createdAt: number;
  /** The total size of the archived files. */
  byteCount: number;
  pourCount: number;
  paintCount: number;
  photoCount: number;
  missingPhotoCount: number;
};

/** The photo directory is archived whole, so it must not contain a photo that the user has discarded. */
async function deleteDiscardedPhotos(services: Services): Promise<void> {
  const session = await readStoredJson(services.keyValueStorage, 'draft', draftSessionSchema);
  await deleteOrphanedPhotos(services, () => getDraftFileNames(session));
}

/** `directory` must be empty, because its total size is read as the size of the manifest. */
async function writeManifest(
  { fileSystem }: Services,
  directory: string,
  json: string,
): Promise<ArchiveEntry> {
  await fileSystem.writeTextFile(`${directory}/${MANIFEST_FILE_NAME}`, json);
  const byteCount = sumValues((await fileSystem.listDirectory(directory)).map(file => file.byteCount));
  if (byteCount > MAX_MANIFEST_BYTE_COUNT) throw new BackupError({ code: 'tooLarge' });
  return { path: MANIFEST_FILE_NAME, byteCount };
}

async function verifyArchive(
  { archiver }: Services,
  path: string,
  expectedEntries: ArchiveEntry[],
): Promise<void> {
  const byteCounts = new Map((await archiver.listEntries(path)).map(entry => [entry.path, entry.byteCount]));
  const invalidEntries = expectedEntries.filter(entry => byteCounts.get(entry.path) !== entry.byteCount);
  if (invalidEntries.length > 0) {
    throw new AppError(
      'unexpected',
      `Archive verification failed: invalidEntryCount=${invalidEntries.length}`,
    );
  }
}

async function writeBackup(
  services: Services,
  settings: Settings,
  { signal, onProgress }: TaskOptions,
): Promise<CreatedBackup> {
  const { archiver, clock, crashReporter, database, photoStorage } = services;
  onProgress?.({ step: 'reading', fraction: 0 });
  const createdAt = clock.getTimestamp();
  const logbook = await readLogbook(database);
  const directory = await createWorkDirectory(services, 'backup');
  const manifestEntry = await writeManifest(
    services,
    directory,
    serializeManifest(logbook, settings, createdAt),
  );

  const fileNames = getPhotoFileNames(logbook.pours);
  const photoFiles = (await photoStorage.listPhotoFiles()).filter(file => fileNames.has(file.fileName));
  const sourcePaths = [`${directory}/${MANIFEST_FILE_NAME}`];
  // Without photo files, the photo directory may not exist.
  if (photoFiles.length > 0) {
    await deleteDiscardedPhotos(services).catch(crashReporter.reportError);
    sourcePaths.push(photoStorage.photoDirectory);
  }

  const entries = [
    manifestEntry,
    ...photoFiles.map(file => ({ path: file.relativePath, byteCount: file.byteCount })),
  ];
  const byteCount = sumValues(entries.map(entry => entry.byteCount));
  await assertFreeSpace(services, byteCount);
  const path = `${directory}/Art-Pour-Logbook-${toDateString(createdAt)}.zip`;
  await archiver.createArchive(sourcePaths, path, {
    signal,
    onProgress: fraction => onProgress?.({ step: 'archiving', fraction: 0.05 + fraction * 0.9 }),
  });
  onProgress?.({ step: 'validating', fraction: 0.95 });
  await verifyArchive(services, path, entries);
  assertNotAborted(signal);

  const photoCount = photoFiles.filter(
    file => file.relativePath === getPhotoRelativePath(file.fileName, 'full'),
  ).length;
  const missingPhotoCount = fileNames.size - photoCount;
  return {
    path,
    createdAt,
    byteCount,
    pourCount: logbook.pours.length,
    paintCount: logbook.paints.length,
    photoCount,
    missingPhotoCount,
  };
}

/** Writes a verified backup to the cache, where it remains until the next backup or launch. */
export async function createBackup(
  services: Services,
  settings: Settings,
  options: TaskOptions = {},
): Promise<CreatedBackup> {
  try {
    return await writeBackup(services, settings, options);
  } catch (error) {
    await deleteWorkDirectory(services, 'backup');
    throw error;
  }
}
