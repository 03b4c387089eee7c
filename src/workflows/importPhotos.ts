import { getErrorCode } from '../models/errors';
import type { Photo } from '../models/photo';
import type { Services } from '../services/services';

export type ImportFailure = { code: 'storageFull' } | { code: 'importFailed'; failedCount: number };

/** `photo` is null if its import failed. */
type ProgressListener = (photo: Photo | null, remainingCount: number) => void;

/** Imports `uris` in order. A full device stops the import; any other failure skips one photo. */
export async function importPhotos(
  { photoStorage, idGenerator, crashReporter }: Services,
  uris: string[],
  onProgress: ProgressListener,
): Promise<ImportFailure | null> {
  let failedCount = 0;
  for (const [index, uri] of uris.entries()) {
    let photo: Photo | null = null;
    try {
      photo = await photoStorage.importPhoto(uri, idGenerator.createId());
    } catch (error) {
      crashReporter.reportError(error);
      if (getErrorCode(error) === 'storageFull') return { code: 'storageFull' };
      failedCount += 1;
    }
    onProgress(photo, uris.length - index - 1);
  }
  return failedCount > 0 ? { code: 'importFailed', failedCount } : null;
}
