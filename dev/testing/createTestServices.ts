import { strToU8 } from 'fflate';
import initSqlJs from 'sql.js';
import type { Logbook } from '../../src/models/logbook';
import { getPhotoFileNames } from '../../src/models/pour';
import { createMemoryServices, type MemoryServices } from '../createMemoryServices';
import { seedActiveEntitlement, seedDatabase, seedPhotoFiles } from '../seedServices';
import { buildLogbook } from './builders';

/** Returns the services of a subscriber's device that stores `records` and their photo files. */
export async function createTestServices(records: Partial<Logbook> = {}): Promise<MemoryServices> {
  const services = createMemoryServices(await initSqlJs());
  const logbook = buildLogbook(records);
  await seedDatabase(services.database, logbook);
  getPhotoFileNames(logbook.pours).forEach(fileName => seedPhotoFiles(services, fileName, strToU8(fileName)));
  await seedActiveEntitlement(services);
  return services;
}
