import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import initSqlJs from 'sql.js';
import { createSqlJsDriver } from '../../dev/sqlJsDriver';
import { buildPour } from '../../dev/testing/builders';
import { createTestDatabase } from '../../dev/testing/createTestDatabase';
import fixtureRecords from '../../dev/testing/fixtures/database-v1.json';
import { CURATED_TECHNIQUES } from '../models/curatedTechniques';
import { DEFAULT_GALLERY_QUERY } from '../models/galleryQuery';
import { listPours } from './galleryRepository';
import { readLogbook } from './logbookRepository';
import { migrateDatabase } from './migrations';

const FIXTURE_PATH = join(__dirname, '../../dev/testing/fixtures/database-v1.sqlite');

async function openDatabase(fileContents?) {
  const database = createSqlJsDriver(await initSqlJs(), fileContents);
  await database.openConnection();
  return database;
}

async function readSchema(database) {
  const rows = await database.selectRows('SELECT sql FROM sqlite_schema WHERE sql IS NOT NULL ORDER BY name');
  return rows.map(row => row.sql.replace(/\s+/g, ' '));
}

describe('migrateDatabase', () => {
  it('reports an empty file as a new database', async () => {
    expect(await migrateDatabase(await openDatabase())).toEqual({ isNewDatabase: true });
  });

  it('reports a migrated file as an existing database', async () => {
    expect(await migrateDatabase(await createTestDatabase())).toEqual({ isNewDatabase: false });
  });

  it('inserts the curated techniques and no other record', async () => {
    expect(await readLogbook(await createTestDatabase())).toEqual({
      techniques: CURATED_TECHNIQUES.map(technique => ({ ...technique, isCurated: true, goToOrder: null })),
      paints: [],
      tags: [],
      pours: [],
    });
  });

  it('rejects a newer version without changing the file', async () => {
    const database = await createTestDatabase({ pours: [buildPour()] });
    await database.selectRows('PRAGMA user_version = 99');
    const fileContents = database.exportDatabase();

    await expect(migrateDatabase(database)).rejects.toMatchObject({ code: 'newerDataVersion' });
    expect(Buffer.compare(database.exportDatabase(), fileContents)).toBe(0);
  });

  it('rejects a file that is not a database', async () => {
    const database = await openDatabase(new Uint8Array(4096).fill(7));
    await expect(migrateDatabase(database)).rejects.toThrow('not a database');
  });

  it('can be retried after the storage fills during a migration', async () => {
    const database = await openDatabase();
    await database.selectRows('PRAGMA max_page_count = 8');
    await expect(migrateDatabase(database)).rejects.toMatchObject({ code: 'storageFull' });
    await database.selectRows('PRAGMA max_page_count = 1000');

    expect(await migrateDatabase(database)).toEqual({ isNewDatabase: true });
  });
});

describe('a version 1 database file', () => {
  let database;

  beforeAll(async () => {
    database = await openDatabase(readFileSync(FIXTURE_PATH));
    await migrateDatabase(database);
  });

  it('retains every record', async () => {
    expect(await readLogbook(database)).toEqual(fixtureRecords);
  });

  it('has the schema of a new database', async () => {
    expect(await readSchema(database)).toEqual(await readSchema(await createTestDatabase()));
  });

  it('is searchable by its stored keys', async () => {
    const { pours } = await listPours(database, { ...DEFAULT_GALLERY_QUERY, searchText: 'PEBEO' });
    expect(pours).toMatchObject([{ title: 'Wildflower' }]);
  });
});
