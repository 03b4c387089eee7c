import { listExclusivePhotoFileNames } from '../database/photoRepository';
import { deletePourRows } from '../database/pourRepository';
import type { Services } from '../services/services';

/** Deletes the photo files after the commit, so no row references a missing file. */
export async function deletePour(services: Services, pourId: string): Promise<void> {
  const { database, photoStorage, crashReporter } = services;
  const fileNames = await listExclusivePhotoFileNames(database, pourId);

  await deletePourRows(database, pourId);
  // Startup deletes unreferenced files, so a deletePhotos failure must not reject the committed deletion.
  await photoStorage.deletePhotos(fileNames).catch(crashReporter.reportError);
}
