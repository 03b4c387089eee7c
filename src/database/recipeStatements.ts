import type { Recipe, RecipeLine } from '../models/recipe';
import { normalizeText } from '../utils/textNormalization';
import { buildPaintReference } from './paintStatements';
import { buildPourRowIdQuery } from './pourRowStatements';
import { joinSql, sql } from './sql';
import type { SqlStatement } from './sqlDriver';

const COMMON_LINE_COLUMNS = sql`pour_row_id, position, id, kind, amount, amount_unit, ratio_parts, notes, mix_id`;

function buildLineInsert(pourRowId: SqlStatement, line: RecipeLine, position: number): SqlStatement {
  const { id, kind, amount, amountUnit, ratioParts, notes, mixId } = line;
  const commonValues = joinSql([pourRowId, position, id, kind, amount, amountUnit, ratioParts, notes, mixId]);
  if (line.kind === 'paint') {
    return sql`INSERT INTO recipe_line (${COMMON_LINE_COLUMNS}, paint_row_id)
               VALUES (${commonValues}, ${buildPaintReference(line.paint)})`;
  }
  return sql`INSERT INTO recipe_line (${COMMON_LINE_COLUMNS}, label, label_key, is_per_cup)
             VALUES (${commonValues}, ${line.label}, ${normalizeText(line.label)}, ${Number(line.isPerCup)})`;
}

/** Replaces the mixes and lines of `pourId`. The paints of `recipe` must be stored first. */
export function buildRecipeStatements(pourId: string, recipe: Recipe): SqlStatement[] {
  const pourRowId = buildPourRowIdQuery(pourId);
  const mixInserts = recipe.mixes.map(
    ({ id, name }, position) =>
      sql`INSERT INTO mix (pour_row_id, position, id, name, name_key)
          VALUES (${pourRowId}, ${position}, ${id}, ${name}, ${normalizeText(name)})`,
  );
  return [
    sql`DELETE FROM recipe_line WHERE pour_row_id = ${pourRowId}`,
    sql`DELETE FROM mix WHERE pour_row_id = ${pourRowId}`,
    ...mixInserts,
    ...recipe.lines.map((line, position) => buildLineInsert(pourRowId, line, position)),
  ];
}
