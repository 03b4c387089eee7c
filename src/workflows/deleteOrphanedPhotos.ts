import { listAllPhotoFileNames } from '../database/photoRepository';
import type { Services } from '../services/services';

/** Deletes the photo files that neither a stored pour nor the draft references. */
export async function deleteOrphanedPhotos(
  { database, photoStorage }: Services,
  getDraftFileNames: () => string[],
): Promise<void> {
  // A photo is written to disk, then to the draft, then to the database. Reading in the same order
  // ensures that a photo saved during this function is found in at least one list of references.
  const storedFiles = await photoStorage.listPhotoFiles();
  const draftFileNames = getDraftFileNames();
  const referencedFileNames = new Set([...draftFileNames, ...(await listAllPhotoFileNames(database))]);

  const storedFileNames = new Set(storedFiles.map(file => file.fileName));
  await photoStorage.deletePhotos(
    [...storedFileNames].filter(fileName => !referencedFileNames.has(fileName)),
  );
}
