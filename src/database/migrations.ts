import { CURATED_TECHNIQUES } from '../models/curatedTechniques';
import { AppError } from '../models/errors';
import { normalizeText } from '../utils/textNormalization';
import { INITIAL_SCHEMA } from './initialSchema';
import { createRawSql, selectRequiredRow, sql } from './sql';
import type { SqlDriver, SqlStatement } from './sqlDriver';

function buildInitialMigration(): SqlStatement[] {
  const techniqueInserts = CURATED_TECHNIQUES.map(
    ({ id, name }) =>
      sql`INSERT INTO technique (id, name, name_key, is_curated)
          VALUES (${id}, ${name}, ${normalizeText(name)}, 1)`,
  );
  return [...INITIAL_SCHEMA.map(createRawSql), ...techniqueInserts];
}

/** The builder at index N returns the statements that upgrade version N to N + 1. */
const MIGRATION_BUILDERS = [buildInitialMigration];

/**
 * Commits the pending migrations together with the new `user_version`. Call it after `openConnection`.
 * Rejects with AppError `newerDataVersion`, without writing, if a later app version wrote the database.
 */
export async function migrateDatabase(database: SqlDriver): Promise<{ isNewDatabase: boolean }> {
  const latestVersion = MIGRATION_BUILDERS.length;
  const { user_version: storedVersion } = await selectRequiredRow<{ user_version: number }>(
    database,
    sql`PRAGMA user_version`,
  );
  if (storedVersion > latestVersion) {
    throw new AppError(
      'newerDataVersion',
      `Unsupported schema version: storedVersion=${storedVersion}, latestVersion=${latestVersion}`,
    );
  }
  if (storedVersion < latestVersion) {
    await database.executeTransaction([
      ...MIGRATION_BUILDERS.slice(storedVersion).flatMap(buildMigration => buildMigration()),
      createRawSql(`PRAGMA user_version = ${latestVersion}`),
    ]);
  }
  return { isNewDatabase: storedVersion === 0 };
}
