import { readLogbook } from '../../database/logbookRepository';
import { assertNotAborted, type TaskOptions } from '../../models/backup/backupTask';
import { parseManifest } from '../../models/backup/manifestJson';
import { getRestoreChanges } from '../../models/backup/restoreChanges';
import { createRestorePlan, type RestorePlan } from '../../models/backup/restorePlan';
import type { Logbook } from '../../models/logbook';
import type { Settings } from '../../models/settings';
import type { Services } from '../../services/services';
import { extractEntries, openArchive, type BackupArchive } from './backupArchive';
import { planPhotoTransfers, type PhotoTransferPlan } from './photoTransfers';
import { createWorkDirectory, deleteWorkDirectory } from './temporaryStorage';

export type RestoreCounts = ReturnType<typeof getRestoreCounts>;

export type RestorePreview = {
  createdAt: number;
  backupPourCount: number;
  settings: Settings;
  archive: BackupArchive;
  plan: RestorePlan;
  /** What a restore writes if it replaces no pour. */
  counts: RestoreCounts;
};

export function getRestoreCounts(records: Logbook, { photoCount, missingPhotoCount }: PhotoTransferPlan) {
  return {
    pourCount: records.pours.length,
    paintCount: records.paints.length,
    tagCount: records.tags.length,
    techniqueCount: records.techniques.length,
    photoCount,
    missingPhotoCount,
  };
}

export function hasAdditions({
  pourCount,
  paintCount,
  tagCount,
  techniqueCount,
  photoCount,
}: RestoreCounts): boolean {
  return pourCount + paintCount + tagCount + techniqueCount + photoCount > 0;
}

async function readPreview(
  services: Services,
  archivePath: string,
  displayName: string,
  { signal, onProgress }: TaskOptions,
): Promise<RestorePreview> {
  onProgress?.({ step: 'validating', fraction: 0.3 });
  const archive = await openArchive(services, archivePath, displayName);
  const getExtractedPath = await extractEntries(services, archive, [archive.manifestEntry], { signal });
  const manifest = parseManifest(
    await services.fileSystem.readTextFile(getExtractedPath(archive.manifestEntry)),
  );

  onProgress?.({ step: 'reading', fraction: 0.7 });
  const plan = createRestorePlan(await readLogbook(services.database), manifest);
  const { records, referencedFileNames } = getRestoreChanges(plan, new Set());
  const counts = getRestoreCounts(records, await planPhotoTransfers(services, archive, referencedFileNames));
  assertNotAborted(signal);

  const { createdAt, settings, pours } = manifest;
  return { createdAt, backupPourCount: pours.length, settings, archive, plan, counts };
}

/**
 * Has the user select a backup, validates it, and compares it with the logbook. Writes only to the cache.
 * Returns null if the user cancels the selection.
 */
export async function previewRestore(
  services: Services,
  options: TaskOptions = {},
): Promise<RestorePreview | null> {
  options.onProgress?.({ step: 'opening', fraction: 0 });
  try {
    const archivePath = `${await createWorkDirectory(services, 'restore')}/backup.zip`;
    const selection = await services.documentPicker.selectArchive();
    if (selection.status === 'canceled') return null;
    await services.fileSystem.moveFile(selection.path, archivePath);
    return await readPreview(services, archivePath, selection.name, options);
  } catch (error) {
    await deleteWorkDirectory(services, 'restore');
    throw error;
  }
}
