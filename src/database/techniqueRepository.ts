import { MAX_GO_TO_COUNT, type Technique, type TechniqueSummary } from '../models/technique';
import { collapseWhitespace, normalizeText } from '../utils/textNormalization';
import { selectOptionalRow, selectRequiredRow, selectRows, sql } from './sql';
import type { SqlDriver, SqlStatement } from './sqlDriver';

export type TechniqueName = Pick<Technique, 'id' | 'name'>;
export type CreateTechniqueResult = { status: 'created' | 'duplicate'; technique: Technique };
export type RenameTechniqueResult = { status: 'saved' } | { status: 'duplicate' };

/** `replacementId` receives the pours of the deleted technique. It may be null if there are none. */
export type TechniqueDeletion = { id: string; replacementId: string | null };

type TechniqueRow = Omit<Technique, 'isCurated'> & { isCurated: number };
type TechniqueSummaryRow = Omit<TechniqueSummary, 'isCurated'> & { isCurated: number };

const TECHNIQUE_COLUMNS = sql`id, name, is_curated AS isCurated, go_to_order AS goToOrder`;

function toTechnique(row: TechniqueRow): Technique {
  return { ...row, isCurated: row.isCurated === 1 };
}

export function buildTechniqueUpsert({ id, name, isCurated, goToOrder }: Technique): SqlStatement {
  const values = sql`${name}, ${normalizeText(name)}, ${Number(isCurated)}, ${goToOrder}`;
  return sql`INSERT INTO technique (id, name, name_key, is_curated, go_to_order) VALUES (${id}, ${values})
             ON CONFLICT (id) DO UPDATE SET (name, name_key, is_curated, go_to_order) = (${values})`;
}

/** Returns every technique in insertion order. */
export async function readTechniques(database: SqlDriver): Promise<Technique[]> {
  const rows = await selectRows<TechniqueRow>(
    database,
    sql`SELECT ${TECHNIQUE_COLUMNS} FROM technique ORDER BY rowid`,
  );
  return rows.map(toTechnique);
}

/** Returns every technique, ordered by name. */
export async function listTechniques(database: SqlDriver): Promise<TechniqueSummary[]> {
  const rows = await selectRows<TechniqueSummaryRow>(
    database,
    sql`SELECT ${TECHNIQUE_COLUMNS},
               (SELECT COUNT(*) FROM pour WHERE technique_id = technique.id) AS pourCount,
               (SELECT photo.file_name
                  FROM pour
                  JOIN photo ON photo.pour_row_id = pour.row_id AND photo.position = 0
                 WHERE pour.technique_id = technique.id
                 ORDER BY pour.rating DESC, pour.pour_date DESC, pour.created_at DESC
                 LIMIT 1) AS coverFileName
          FROM technique
         ORDER BY name_key`,
  );
  return rows.map(row => ({ ...row, isCurated: row.isCurated === 1 }));
}

/** Returns the new custom technique, or the existing technique with the same normalized name. */
export async function createTechnique(
  database: SqlDriver,
  { id, name }: TechniqueName,
): Promise<CreateTechniqueResult> {
  const nameKey = normalizeText(name);
  await database.executeTransaction([
    sql`INSERT INTO technique (id, name, name_key, is_curated)
        VALUES (${id}, ${collapseWhitespace(name)}, ${nameKey}, 0)
        ON CONFLICT (name_key) DO NOTHING`,
  ]);
  const row = await selectRequiredRow<TechniqueRow>(
    database,
    sql`SELECT ${TECHNIQUE_COLUMNS} FROM technique WHERE name_key = ${nameKey}`,
  );
  return { status: row.id === id ? 'created' : 'duplicate', technique: toTechnique(row) };
}

/** Rejects if the technique is curated. */
export async function renameTechnique(
  database: SqlDriver,
  { id, name }: TechniqueName,
): Promise<RenameTechniqueResult> {
  const nameKey = normalizeText(name);
  const duplicateRow = await selectOptionalRow(
    database,
    sql`SELECT id FROM technique WHERE name_key = ${nameKey} AND id <> ${id}`,
  );
  if (duplicateRow) return { status: 'duplicate' };

  await database.executeTransaction([
    sql`UPDATE technique SET name = ${collapseWhitespace(name)}, name_key = ${nameKey} WHERE id = ${id}`,
  ]);
  return { status: 'saved' };
}

/** Rejects if the technique is curated, or if it is in use and `replacementId` is not another technique. */
export function deleteTechnique(
  database: SqlDriver,
  { id, replacementId }: TechniqueDeletion,
  timestamp: number,
): Promise<void> {
  return database.executeTransaction([
    sql`UPDATE pour SET technique_id = ${replacementId}, updated_at = ${timestamp} WHERE technique_id = ${id}`,
    sql`DELETE FROM technique WHERE id = ${id}`,
  ]);
}

/** Replaces the Go-To techniques with `techniqueIds`, in that order. */
export async function setGoToTechniques(database: SqlDriver, techniqueIds: string[]): Promise<void> {
  if (techniqueIds.length > MAX_GO_TO_COUNT) {
    throw new Error(`techniqueIds exceeds ${MAX_GO_TO_COUNT} items: length=${techniqueIds.length}`);
  }
  await database.executeTransaction([
    sql`UPDATE technique SET go_to_order = NULL WHERE is_go_to`,
    ...techniqueIds.map((id, index) => sql`UPDATE technique SET go_to_order = ${index} WHERE id = ${id}`),
  ]);
}
