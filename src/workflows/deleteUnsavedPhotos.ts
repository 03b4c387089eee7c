import { listAllPhotoFileNames } from '../database/photoRepository';
import type { Photo } from '../models/photo';
import type { Services } from '../services/services';

/** Deletes the files of the `photos` that no stored pour references. Never rejects, because startup retries. */
export async function deleteUnsavedPhotos(
  { database, photoStorage, crashReporter }: Services,
  photos: Photo[],
): Promise<void> {
  if (photos.length === 0) return;
  try {
    const referencedFileNames = await listAllPhotoFileNames(database);
    const fileNames = photos.map(photo => photo.fileName);
    await photoStorage.deletePhotos(fileNames.filter(fileName => !referencedFileNames.includes(fileName)));
  } catch (error) {
    crashReporter.reportError(error);
  }
}
