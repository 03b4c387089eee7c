import { BackupError } from '../../models/backup/backupError';
import { MANIFEST_FILE_NAME, MAX_MANIFEST_BYTE_COUNT } from '../../models/backup/manifest';
import { AppError } from '../../models/errors';
import type { ArchiveEntry, ArchiveOptions } from '../../services/archiver';
import type { FileSystem } from '../../services/fileSystem';
import type { Services } from '../../services/services';
import { sumValues } from '../../utils/arrays';
import { getBaseName } from '../../utils/fileUris';
import { assertFreeSpace, createWorkDirectory } from './temporaryStorage';

/** Matches an absolute path, or a path with a parent directory segment. */
const UNSAFE_PATH_PATTERN = /^([a-z]:)?[/\\]|(^|[/\\])\.\.([/\\]|$)/i;

/** The native extractor compares every entry with every selected path, so a long selection is quadratic. */
const MAX_SELECTED_ENTRY_COUNT = 200;

export type BackupArchive = { path: string; entries: ArchiveEntry[]; manifestEntry: ArchiveEntry };

/** Files are identified by base name, so an enclosing directory or Windows separators have no effect. */
export function getEntryName(path: string): string {
  return getBaseName(path.replaceAll('\\', '/'));
}

/** Validates the index of the ZIP at `path`. `displayName` is the name of the file that the user selected. */
export async function openArchive(
  { archiver }: Services,
  path: string,
  displayName: string,
): Promise<BackupArchive> {
  // The index is at the end of a ZIP, so only the name distinguishes a truncated one from another file type.
  const entries = await archiver.listEntries(path).catch(() => {
    throw new BackupError({ code: /\.zip\b/i.test(displayName) ? 'damaged' : 'notBackup' });
  });
  const [manifestEntry, ...otherManifests] = entries.filter(
    entry => getEntryName(entry.path) === MANIFEST_FILE_NAME,
  );
  if (!manifestEntry) throw new BackupError({ code: 'notBackup' });
  if (otherManifests.length > 0) throw new BackupError({ code: 'multipleBackups' });
  if (entries.some(entry => UNSAFE_PATH_PATTERN.test(entry.path))) {
    throw new BackupError({ code: 'unsafePath' });
  }
  if (manifestEntry.byteCount > MAX_MANIFEST_BYTE_COUNT) throw new BackupError({ code: 'tooLarge' });
  return { path, entries, manifestEntry };
}

async function listFilePaths(fileSystem: FileSystem, directory: string): Promise<string[]> {
  const children = await fileSystem.listDirectory(directory);
  const paths = children.map(({ name, isDirectory }) =>
    isDirectory ? listFilePaths(fileSystem, `${directory}/${name}`) : [`${directory}/${name}`],
  );
  return (await Promise.all(paths)).flat();
}

/** Extracts at least the nonempty `requiredEntries`. Returns a function that gives the path of each one. */
export async function extractEntries(
  services: Services,
  archive: BackupArchive,
  requiredEntries: ArchiveEntry[],
  options: ArchiveOptions,
): Promise<(entry: ArchiveEntry) => string> {
  const isSelective = requiredEntries.length <= MAX_SELECTED_ENTRY_COUNT;
  const entries = isSelective ? requiredEntries : archive.entries;
  const entryPaths = isSelective ? entries.map(entry => entry.path) : undefined;
  const outputDirectory = await createWorkDirectory(services, 'restore/extracted');
  await assertFreeSpace(services, sumValues(entries.map(entry => entry.byteCount)));
  await services.archiver
    .extractArchive(archive.path, outputDirectory, { ...options, entryPaths })
    .catch(error => {
      if (error instanceof AppError || options.signal?.aborted) throw error;
      throw new BackupError({ code: 'damaged' });
    });

  // Android extracts a backslash as a separator and iOS as part of the name, so the paths are read back.
  const paths = await listFilePaths(services.fileSystem, outputDirectory);
  const pathsByName = new Map(paths.map(path => [getEntryName(path), path]));
  return entry => {
    const path = pathsByName.get(getEntryName(entry.path));
    if (!path) throw new BackupError({ code: 'damaged' });
    return path;
  };
}
