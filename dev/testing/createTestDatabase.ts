import initSqlJs from 'sql.js';
import { writeLogbook } from '../../src/database/logbookRepository';
import { migrateDatabase } from '../../src/database/migrations';
import type { Logbook } from '../../src/models/logbook';
import { createSqlJsDriver, type SqlJsDriver } from '../sqlJsDriver';
import { buildLogbook } from './builders';

/** Returns a migrated in-memory SQLite database that contains `records`, as completed by buildLogbook. */
export async function createTestDatabase(records?: Partial<Logbook>): Promise<SqlJsDriver> {
  const database = createSqlJsDriver(await initSqlJs());
  await database.openConnection();
  await migrateDatabase(database);
  if (records) await writeLogbook(database, buildLogbook(records));
  return database;
}
