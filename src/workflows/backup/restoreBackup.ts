import { writeLogbook } from '../../database/logbookRepository';
import { assertNotAborted, type TaskOptions } from '../../models/backup/backupTask';
import { getRestoreChanges } from '../../models/backup/restoreChanges';
import type { Logbook } from '../../models/logbook';
import type { Services } from '../../services/services';
import { getParentDirectory } from '../../utils/fileUris';
import { extractEntries, type BackupArchive } from './backupArchive';
import { planPhotoTransfers, type PhotoTransfer } from './photoTransfers';
import { getRestoreCounts, type RestoreCounts, type RestorePreview } from './previewRestore';
import { deleteWorkDirectory } from './temporaryStorage';

async function transferPhotos(
  services: Services,
  archive: BackupArchive,
  transfers: PhotoTransfer[],
  { signal, onProgress }: TaskOptions,
): Promise<void> {
  const { fileSystem } = services;
  const entries = transfers.map(transfer => transfer.entry);
  const getExtractedPath = await extractEntries(services, archive, entries, {
    signal,
    onProgress: fraction => onProgress?.({ step: 'copying', fraction: fraction * 0.7 }),
  });

  const directories = new Set(transfers.map(transfer => getParentDirectory(transfer.destinationPath)));
  for (const directory of directories) await fileSystem.createDirectory(directory);
  for (const [index, { entry, destinationPath }] of transfers.entries()) {
    assertNotAborted(signal);
    await fileSystem.moveFile(getExtractedPath(entry), destinationPath);
    onProgress?.({ step: 'copying', fraction: 0.7 + ((index + 1) / transfers.length) * 0.2 });
  }
}

async function deleteTransferredPhotos({ fileSystem }: Services, transfers: PhotoTransfer[]): Promise<void> {
  for (const { destinationPath } of transfers) await fileSystem.deletePath(destinationPath);
}

function setUpdateTimestamps(records: Logbook, updatedAt: number): Logbook {
  return { ...records, pours: records.pours.map(pour => ({ ...pour, updatedAt })) };
}

/**
 * Moves photos to the photo directory, commits all records in one transaction, then deletes replaced photos.
 * After a rejection, the logbook is unchanged and `preview` can be restored again.
 */
export async function restoreBackup(
  services: Services,
  { archive, plan }: RestorePreview,
  replacedPourIds: ReadonlySet<string>,
  options: TaskOptions = {},
): Promise<RestoreCounts> {
  const { clock, crashReporter, database, photoStorage } = services;
  options.onProgress?.({ step: 'copying', fraction: 0 });
  const { records, referencedFileNames, removedFileNames } = getRestoreChanges(plan, replacedPourIds);
  const transferPlan = await planPhotoTransfers(services, archive, referencedFileNames);
  const { transfers } = transferPlan;

  try {
    if (transfers.length > 0) await transferPhotos(services, archive, transfers, options);
    assertNotAborted(options.signal);
    options.onProgress?.({ step: 'committing', fraction: 0.9 });
    await deleteWorkDirectory(services, 'restore/extracted');
    // The last backup of an existing logbook may lack these pours, so they count as changed since then.
    const isMerge = !plan.isLogbookEmpty;
    await writeLogbook(database, isMerge ? setUpdateTimestamps(records, clock.getTimestamp()) : records);
  } catch (error) {
    await deleteTransferredPhotos(services, transfers).catch(crashReporter.reportError);
    await deleteWorkDirectory(services, 'restore/extracted');
    throw error;
  }

  // The transaction has committed, so a cleanup failure must not reject the restore.
  await photoStorage.deletePhotos(removedFileNames).catch(crashReporter.reportError);
  await deleteWorkDirectory(services, 'restore');
  return getRestoreCounts(records, transferPlan);
}
