import type { ArchiveEntry } from '../../services/archiver';
import { getPhotoRelativePath, PHOTO_VARIANTS } from '../../services/photoStorage';
import type { Services } from '../../services/services';
import { getEntryName, type BackupArchive } from './backupArchive';

export type PhotoTransfer = { entry: ArchiveEntry; destinationPath: string };

export type PhotoTransferPlan = {
  transfers: PhotoTransfer[];
  /** The number of photos with at least one transferred variant. */
  photoCount: number;
  /** The number of photos that neither the device nor the archive has. */
  missingPhotoCount: number;
};

/** Finds the variants of `fileNames` that the device lacks and `archive` contains. */
export async function planPhotoTransfers(
  { photoStorage }: Services,
  archive: BackupArchive,
  fileNames: Set<string>,
): Promise<PhotoTransferPlan> {
  const storedPaths = new Set((await photoStorage.listPhotoFiles()).map(file => file.relativePath));
  const entriesByName = new Map(archive.entries.map(entry => [getEntryName(entry.path), entry]));
  const transfers: PhotoTransfer[] = [];
  const transferredFileNames = new Set<string>();
  let missingPhotoCount = 0;

  for (const fileName of fileNames) {
    for (const variant of PHOTO_VARIANTS) {
      const relativePath = getPhotoRelativePath(fileName, variant);
      if (storedPaths.has(relativePath)) continue;
      const entry = entriesByName.get(getEntryName(relativePath));
      if (entry) {
        transfers.push({ entry, destinationPath: `${photoStorage.photoDirectory}/${relativePath}` });
        transferredFileNames.add(fileName);
      } else if (variant === 'full') {
        missingPhotoCount += 1;
      }
    }
  }
  return { transfers, photoCount: transferredFileNames.size, missingPhotoCount };
}
