import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { readLogbook } from '../../src/database/logbookRepository';
import { MANIFEST_FILE_NAME, type Manifest } from '../../src/models/backup/manifest';
import type { Logbook } from '../../src/models/logbook';
import type { Settings } from '../../src/models/settings';
import { createBackup } from '../../src/workflows/backup/createBackup';
import { previewRestore, type RestorePreview } from '../../src/workflows/backup/previewRestore';
import { restoreBackup } from '../../src/workflows/backup/restoreBackup';
import type { MemoryServices } from '../createMemoryServices';
import { createTestServices } from './createTestServices';

/** Every value differs from the default. */
export const BACKUP_SETTINGS: Settings = {
  defaultUnit: 'cm',
  defaultCurrency: 'EUR',
  appearance: 'light',
  coverageRate: 0.2,
};

export async function createArchive(services: MemoryServices): Promise<Uint8Array> {
  const { path } = await createBackup(services, BACKUP_SETTINGS);
  return services.fileSystem.readFile(path);
}

/** Returns the backup of another device that stores `records`. */
export async function createArchiveOf(records: Partial<Logbook>): Promise<Uint8Array> {
  return createArchive(await createTestServices(records));
}

export function editManifest(archive: Uint8Array, applyEdit: (manifest: Manifest) => unknown): Uint8Array {
  const files = unzipSync(archive);
  const manifest = JSON.parse(strFromU8(files[MANIFEST_FILE_NAME] ?? new Uint8Array()));
  applyEdit(manifest);
  return zipSync({ ...files, [MANIFEST_FILE_NAME]: strToU8(JSON.stringify(manifest)) });
}

/** Makes the document picker return a copy of `contents`. */
export function stubSelectedFile(services: MemoryServices, contents: Uint8Array, name = 'backup.zip'): void {
  const path = `${services.fileSystem.temporaryDirectory}/selection.zip`;
  services.documentPicker.selectArchive = async () => {
    services.fileSystem.addFile(path, contents);
    return { status: 'selected', path, name };
  };
}

export async function previewArchive(
  services: MemoryServices,
  archive: Uint8Array,
  name?: string,
): Promise<RestorePreview> {
  stubSelectedFile(services, archive, name);
  const preview = await previewRestore(services);
  if (!preview) throw new Error('previewRestore returned null for a selected file');
  return preview;
}

export async function restoreArchive(
  services: MemoryServices,
  archive: Uint8Array,
  replacedPourIds: string[] = [],
) {
  return restoreBackup(services, await previewArchive(services, archive), new Set(replacedPourIds));
}

/** Returns every record, and the bytes of every photo file by path. */
export async function readDeviceState({ database, fileSystem, photoStorage }: MemoryServices) {
  const photoFiles = [...fileSystem.files].filter(([path]) => path.startsWith(photoStorage.photoDirectory));
  return { ...(await readLogbook(database)), photoFiles: Object.fromEntries(photoFiles) };
}

export function listTemporaryFiles({ fileSystem }: MemoryServices): string[] {
  return [...fileSystem.files.keys()].filter(path => path.startsWith(fileSystem.temporaryDirectory));
}
