import type { Pour, PourContent, PourDetail } from '../models/pour';
import { getPaintLines } from '../models/recipe';
import type { Surface } from '../models/surface';
import { buildPaintInsert } from './paintStatements';
import { buildPourStatements } from './pourStatements';
import { readPours, SURFACE_COLUMNS } from './readPours';
import { selectOptionalRow, selectRequiredRow, sql } from './sql';
import type { SqlDriver } from './sqlDriver';
import { buildTagInsert } from './tagRepository';

export type PourRating = { pourId: string; rating: number };

export async function getPour(database: SqlDriver, pourId: string): Promise<PourDetail | null> {
  const [[pour], technique] = await Promise.all([
    readPours(database, sql`pour.id = ${pourId}`),
    selectOptionalRow<{ name: string }>(
      database,
      sql`SELECT name FROM technique WHERE id = (SELECT technique_id FROM pour WHERE id = ${pourId})`,
    ),
  ]);
  return pour && technique ? { ...pour, techniqueName: technique.name } : null;
}

/** Returns the surface of the most recently logged pour. */
export function getLatestSurface(database: SqlDriver): Promise<Surface | null> {
  return selectOptionalRow<Surface>(
    database,
    sql`SELECT ${SURFACE_COLUMNS} FROM pour ORDER BY created_at DESC, row_id DESC LIMIT 1`,
  );
}

/** Counts the pours that were created or updated after `timestamp`. */
export async function countPoursChangedSince(database: SqlDriver, timestamp: number): Promise<number> {
  const { pourCount } = await selectRequiredRow<{ pourCount: number }>(
    database,
    sql`SELECT COUNT(*) AS pourCount FROM pour WHERE updated_at > ${timestamp}`,
  );
  return pourCount;
}

/**
 * Inserts or updates a pour, retaining its sale and `createdAt`. Its paints and tags resolve to library
 * records by id, then by normalized name, and are inserted otherwise.
 */
export function writePour(database: SqlDriver, content: PourContent, timestamp: number): Promise<void> {
  return database.executeTransaction([
    ...getPaintLines(content.recipe.lines).map(line => buildPaintInsert(line.paint)),
    ...content.tags.map(buildTagInsert),
    ...buildPourStatements(content, timestamp),
  ]);
}

export function ratePour(
  database: SqlDriver,
  { pourId, rating }: PourRating,
  timestamp: number,
): Promise<void> {
  return database.executeTransaction([
    sql`UPDATE pour SET rating = ${rating}, updated_at = ${timestamp} WHERE id = ${pourId}`,
  ]);
}

/** Deletes the pour and, by cascade, its photo rows, lines, mixes, tag links and sale. */
export function deletePourRows(database: SqlDriver, pourId: string): Promise<void> {
  return database.executeTransaction([sql`DELETE FROM pour WHERE id = ${pourId}`]);
}

export function listAttemptPours(database: SqlDriver, attemptGroupId: string): Promise<Pour[]> {
  return readPours(database, sql`pour.attempt_group_id = ${attemptGroupId}`);
}
