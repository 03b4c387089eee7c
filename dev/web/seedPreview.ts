/// <reference types="expo/types/metro-require" />
import { listAllPhotoFileNames } from '../../src/database/photoRepository';
import type { Logbook } from '../../src/models/logbook';
import { groupItems } from '../../src/utils/arrays';
import { toDateString } from '../../src/utils/dates';
import type { MemoryServices } from '../createMemoryServices';
import { generateLogbook } from '../sampleData/generateLogbook';
import { createSampleLogbook } from '../sampleData/sampleLogbook';
import { getSamplePhotoName } from '../sampleData/samplePhotos';
import { seedDatabase, seedPhotoFiles } from '../seedServices';
import { fetchBytes } from './browserFiles';
import { previewParameters } from './previewParameters';

const GENERATOR_SEED = 41;

const samplePhotos = require.context('../sampleData/photos', false, /\.jpg$/);

function createLogbook(currentDate: string): Logbook {
  const { pourCount } = previewParameters;
  if (pourCount === undefined) return createSampleLogbook(currentDate);
  return generateLogbook({ pourCount, seed: GENERATOR_SEED, currentDate });
}

/** Sample photos are not saved to IndexedDB. Each launch maps their file names to shared buffers. */
async function loadSamplePhotos(services: MemoryServices): Promise<void> {
  const fileNames = await listAllPhotoFileNames(services.database);
  const fileNamesByKey = groupItems(fileNames, fileName => `./${getSamplePhotoName(fileName)}`);
  await Promise.all(
    samplePhotos.keys().map(async key => {
      const contents = await fetchBytes(samplePhotos<{ uri: string }>(key).uri);
      fileNamesByKey.get(key)?.forEach(fileName => seedPhotoFiles(services, fileName, contents));
    }),
  );
}

export async function seedPreview(services: MemoryServices, isNewDatabase: boolean): Promise<void> {
  if (previewParameters.pourCount === 0) return;
  await services.database.openConnection();
  if (isNewDatabase) {
    await seedDatabase(services.database, createLogbook(toDateString(services.clock.getTimestamp())));
  }
  await loadSamplePhotos(services);
}
