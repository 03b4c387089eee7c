import type { NonPaintKind, NonPaintLine, SavedMix } from '../models/recipe';
import { normalizeText } from '../utils/textNormalization';
import {
  NON_PAINT_LINE_COLUMNS,
  RECIPE_LINE_COLUMNS,
  toNonPaintLine,
  toRecipeLine,
  type NonPaintLineRow,
  type RecipeLineRow,
} from './recipeLineRows';
import { selectRows, sql } from './sql';
import type { SqlDriver, SqlStatement } from './sqlDriver';

export const MAX_SAVED_MIX_COUNT = 30;

/**
 * Returns the most recently logged line for each combination of normalized label, `isPerCup` and whether the
 * line is in a mix, latest first. The empty label is included.
 */
export async function listRecentLines(database: SqlDriver, kind: NonPaintKind): Promise<NonPaintLine[]> {
  // With a single MAX aggregate, SQLite takes the other result columns from the row that has the maximum.
  const rows = await selectRows<NonPaintLineRow>(
    database,
    sql`WITH latest AS (
          SELECT pour_row_id, position, MAX(pour.created_at) AS created_at
            FROM recipe_line
            JOIN pour ON pour.row_id = pour_row_id
           WHERE kind = ${kind} AND label_key IS NOT NULL
           GROUP BY label_key, is_per_cup, mix_id IS NULL)
        SELECT ${NON_PAINT_LINE_COLUMNS}
          FROM latest
          JOIN recipe_line AS line USING (pour_row_id, position)
         ORDER BY latest.created_at DESC, line.pour_row_id DESC, line.position`,
  );
  return rows.map(toNonPaintLine);
}

/** Returns the most recently logged mix of each distinct name, if it satisfies `condition`, latest first. */
async function selectLatestMixes(database: SqlDriver, condition: SqlStatement): Promise<SavedMix[]> {
  const rows = await selectRows<RecipeLineRow & { mixId: string; mixName: string }>(
    database,
    sql`WITH latest AS (
          SELECT mix.pour_row_id, mix.id, mix.name, mix.name_key, MAX(pour.created_at) AS created_at
            FROM mix
            JOIN pour ON pour.row_id = mix.pour_row_id
           GROUP BY mix.name_key
          HAVING ${condition}
           ORDER BY created_at DESC, mix.name_key
           LIMIT ${MAX_SAVED_MIX_COUNT})
        SELECT ${RECIPE_LINE_COLUMNS}, latest.name AS mixName
          FROM latest
          JOIN recipe_line AS line ON line.pour_row_id = latest.pour_row_id AND line.mix_id = latest.id
          LEFT JOIN paint ON paint.row_id = line.paint_row_id
         ORDER BY latest.created_at DESC, latest.name_key, line.position`,
  );
  const mixesByName = new Map<string, SavedMix>();
  for (const row of rows) {
    const savedMix = mixesByName.get(row.mixName) ?? { mix: { id: row.mixId, name: row.mixName }, lines: [] };
    savedMix.lines.push(toRecipeLine(row));
    mixesByName.set(row.mixName, savedMix);
  }
  return [...mixesByName.values()];
}

/** Returns at most MAX_SAVED_MIX_COUNT mixes whose names contain `searchText`, latest first. */
export function listSavedMixes(database: SqlDriver, searchText = ''): Promise<SavedMix[]> {
  return selectLatestMixes(database, sql`instr(mix.name_key, ${normalizeText(searchText)}) > 0`);
}

/** Returns at most MAX_SAVED_MIX_COUNT mixes without paint, latest first. */
export function listSavedHouseMediums(database: SqlDriver): Promise<SavedMix[]> {
  return selectLatestMixes(
    database,
    sql`NOT EXISTS (
          SELECT 1 FROM recipe_line WHERE pour_row_id = mix.pour_row_id AND mix_id = mix.id AND kind = 'paint')`,
  );
}
