import { writeLogbook } from '../src/database/logbookRepository';
import { migrateDatabase } from '../src/database/migrations';
import type { SqlDriver } from '../src/database/sqlDriver';
import type { Logbook } from '../src/models/logbook';
import type { Entitlement } from '../src/models/subscription';
import { getPhotoRelativePath, PHOTO_VARIANTS } from '../src/services/photoStorage';
import type { Services } from '../src/services/services';
import type { MemoryServices } from './createMemoryServices';

export async function seedDatabase(database: SqlDriver, logbook: Logbook): Promise<void> {
  await database.openConnection();
  await migrateDatabase(database);
  await writeLogbook(database, logbook);
}

/** Stores `contents` as every variant of the photo `fileName`. */
export function seedPhotoFiles(
  { fileSystem, photoStorage }: MemoryServices,
  fileName: string,
  contents: Uint8Array,
): void {
  for (const variant of PHOTO_VARIANTS) {
    fileSystem.addFile(`${photoStorage.photoDirectory}/${getPhotoRelativePath(fileName, variant)}`, contents);
  }
}

export function seedActiveEntitlement({
  keyValueStorage,
  clock,
}: Pick<Services, 'keyValueStorage' | 'clock'>): Promise<void> {
  const entitlement: Entitlement = { active: true, checkedAt: clock.getTimestamp(), planId: 'yearly' };
  return keyValueStorage.setItem('entitlement', JSON.stringify(entitlement));
}
