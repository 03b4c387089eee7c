import { readLogbook } from '../../src/database/logbookRepository';
import type { Pour } from '../../src/models/pour';
import type { Services } from '../../src/services/services';

export async function listStoredPours({ database }: Services): Promise<Pour[]> {
  return (await readLogbook(database)).pours;
}

/** Returns each photo's file name once, although a photo has several variants. */
export async function listStoredFileNames({ photoStorage }: Services): Promise<string[]> {
  const photoFiles = await photoStorage.listPhotoFiles();
  return [...new Set(photoFiles.map(file => file.fileName))];
}
