import { BackupError } from '../../models/backup/backupError';
import type { Services } from '../../services/services';

/** Covers ZIP headers and file system overhead, and leaves the device usable. */
const RESERVED_BYTE_COUNT = 50_000_000;

type WorkDirectoryName = 'backup' | 'restore' | 'restore/extracted';

/** Returns the path of an empty directory in the cache, after deleting the output of an earlier operation. */
export async function createWorkDirectory(
  { fileSystem }: Services,
  name: WorkDirectoryName,
): Promise<string> {
  const directory = `${fileSystem.temporaryDirectory}/${name}`;
  await fileSystem.deletePath(directory);
  await fileSystem.createDirectory(directory);
  return directory;
}

/** Never rejects, because startup deletes whatever remains. */
export function deleteWorkDirectory(
  { fileSystem, crashReporter }: Services,
  name: WorkDirectoryName,
): Promise<void> {
  return fileSystem.deletePath(`${fileSystem.temporaryDirectory}/${name}`).catch(crashReporter.reportError);
}

export async function assertFreeSpace({ fileSystem }: Services, byteCount: number): Promise<void> {
  const missingByteCount = byteCount + RESERVED_BYTE_COUNT - (await fileSystem.getFreeByteCount());
  if (missingByteCount > 0) throw new BackupError({ code: 'insufficientSpace', missingByteCount });
}
