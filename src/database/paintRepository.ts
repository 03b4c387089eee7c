import {
  getPaintKey,
  type Paint,
  type PaintQuery,
  type PaintSortOrder,
  type PaintSummary,
} from '../models/paint';
import { normalizeText } from '../utils/textNormalization';
import { buildPaintUpdate, PAINT_COLUMNS } from './paintStatements';
import { buildPourTimestampUpdate } from './pourRowStatements';
import { selectOptionalRow, selectRows, sql } from './sql';
import type { SqlDriver, SqlStatement } from './sqlDriver';

/** `meanRating` is null for an unused paint. */
export type PaintDetail = PaintSummary & { meanRating: number | null };

export type UpdatePaintResult = { status: 'saved' } | { status: 'duplicate'; existingPaint: Paint };
/** `editedSource` holds unsaved changes to the source, which are applied in the same transaction. */
export type PaintMerge = { sourceId: string; targetId: string; editedSource?: Paint };

const ORDER_TERMS: Record<PaintSortOrder, SqlStatement> = {
  usage: sql`usageCount DESC, paint.search_key`,
  name: sql`paint.search_key`,
};

function buildPaintRowIdQuery(paintId: string): SqlStatement {
  return sql`(SELECT row_id FROM paint WHERE id = ${paintId})`;
}

/** Builds the subquery for the row ids of the pours that use `paintId`. */
export function buildPaintPoursQuery(paintId: string): SqlStatement {
  return sql`(SELECT pour_row_id FROM recipe_line WHERE paint_row_id = ${buildPaintRowIdQuery(paintId)})`;
}

/** Returns the paints in whose color name or brand every word of `searchText` occurs. */
export function listPaints(
  database: SqlDriver,
  { searchText, sortOrder }: PaintQuery,
): Promise<PaintSummary[]> {
  const words = normalizeText(searchText).split(' ');
  return selectRows<PaintSummary>(
    database,
    sql`SELECT ${PAINT_COLUMNS},
               (SELECT COUNT(DISTINCT pour_row_id) FROM recipe_line WHERE paint_row_id = paint.row_id)
                 AS usageCount
          FROM paint
         WHERE NOT EXISTS (SELECT 1 FROM json_each(${JSON.stringify(words)}) AS word
                            WHERE instr(paint.search_key, word.value) = 0)
         ORDER BY ${ORDER_TERMS[sortOrder]}`,
  );
}

export function getPaint(database: SqlDriver, paintId: string): Promise<PaintDetail | null> {
  return selectOptionalRow<PaintDetail>(
    database,
    sql`SELECT ${PAINT_COLUMNS}, usageCount, meanRating
          FROM paint,
               (SELECT COUNT(*) AS usageCount, AVG(rating) AS meanRating
                  FROM pour WHERE row_id IN ${buildPaintPoursQuery(paintId)})
         WHERE paint.id = ${paintId}`,
  );
}

/**
 * A brand has one spelling: a paint moved to another known brand takes that brand's spelling, and a new
 * spelling of the paint's own brand applies to every paint of the brand.
 */
export async function updatePaint(database: SqlDriver, paint: Paint): Promise<UpdatePaintResult> {
  const existingPaint = await selectOptionalRow<Paint>(
    database,
    sql`SELECT ${PAINT_COLUMNS} FROM paint WHERE search_key = ${getPaintKey(paint)} AND id <> ${paint.id}`,
  );
  if (existingPaint) return { status: 'duplicate', existingPaint };

  await database.executeTransaction([
    sql`UPDATE paint SET brand = ${paint.brand}
         WHERE brand_key = ${normalizeText(paint.brand)}
           AND brand_key = (SELECT brand_key FROM paint WHERE id = ${paint.id})`,
    buildPaintUpdate(paint),
  ]);
  return { status: 'saved' };
}

/** Moves every line of the source to the target, fills the target's empty values, and deletes the source. */
export async function mergePaints(
  database: SqlDriver,
  { sourceId, targetId, editedSource }: PaintMerge,
  timestamp: number,
): Promise<void> {
  if (sourceId === targetId) throw new Error('mergePaints requires sourceId to differ from targetId');
  await database.executeTransaction([
    ...(editedSource ? [buildPaintUpdate(editedSource)] : []),
    buildPourTimestampUpdate(buildPaintPoursQuery(sourceId), timestamp),
    sql`UPDATE paint AS target
           SET swatch_hex = COALESCE(target.swatch_hex, source.swatch_hex),
               color_family = COALESCE(target.color_family, source.color_family),
               purchase_url = COALESCE(target.purchase_url, source.purchase_url)
          FROM paint AS source
         WHERE target.id = ${targetId} AND source.id = ${sourceId}`,
    sql`UPDATE recipe_line SET paint_row_id = ${buildPaintRowIdQuery(targetId)}
         WHERE paint_row_id = ${buildPaintRowIdQuery(sourceId)}`,
    sql`DELETE FROM paint WHERE id = ${sourceId}`,
  ]);
}

/** Rejects with a foreign key error if a pour uses the paint. */
export function deletePaint(database: SqlDriver, paintId: string): Promise<void> {
  return database.executeTransaction([sql`DELETE FROM paint WHERE id = ${paintId}`]);
}
