import { getPaintKey, type Paint } from '../models/paint';
import { getColorFamily } from '../utils/colorFamilies';
import { normalizeText } from '../utils/textNormalization';
import { joinSql, sql } from './sql';
import type { SqlStatement } from './sqlDriver';

/** Selects the properties of `Paint`. */
export const PAINT_COLUMNS = sql`
  paint.id, paint.brand, paint.color_name AS colorName, paint.swatch_hex AS swatchHex,
  paint.purchase_url AS purchaseUrl`;

const VALUE_COLUMNS = sql`brand_key, color_name, search_key, swatch_hex, color_family, purchase_url`;

const FILL_EMPTY_COLUMNS = sql`
  swatch_hex = COALESCE(swatch_hex, excluded.swatch_hex),
  color_family = COALESCE(color_family, excluded.color_family),
  purchase_url = COALESCE(purchase_url, excluded.purchase_url)`;

/** Builds the values of VALUE_COLUMNS. */
function buildValues(paint: Paint): SqlStatement {
  return joinSql([
    normalizeText(paint.brand),
    paint.colorName,
    getPaintKey(paint),
    paint.swatchHex,
    paint.swatchHex === null ? null : getColorFamily(paint.swatchHex),
    paint.purchaseUrl,
  ]);
}

/** Builds an expression for the library's spelling of `brand`, or `brand` itself if it is new. */
function buildBrandSpelling(brand: string): SqlStatement {
  return sql`COALESCE(
    (SELECT brand FROM paint WHERE brand_key = ${normalizeText(brand)} ORDER BY row_id LIMIT 1), ${brand})`;
}

/** Builds an expression for the row id of the library paint with the id of `paint`, else with its key. */
export function buildPaintReference(paint: Paint): SqlStatement {
  return sql`COALESCE(
    (SELECT row_id FROM paint WHERE id = ${paint.id}),
    (SELECT row_id FROM paint WHERE search_key = ${getPaintKey(paint)}))`;
}

/** Inserts `paint`. If its id or key exists, only fills that paint's empty swatch and link. */
export function buildPaintInsert(paint: Paint): SqlStatement {
  return sql`
    INSERT INTO paint (id, brand, ${VALUE_COLUMNS})
    VALUES (${paint.id}, ${buildBrandSpelling(paint.brand)}, ${buildValues(paint)})
    ON CONFLICT (id) DO UPDATE SET ${FILL_EMPTY_COLUMNS}
    ON CONFLICT (search_key) DO UPDATE SET ${FILL_EMPTY_COLUMNS}`;
}

/** Stores exactly the values of `paint` under its id. */
export function buildPaintUpsert(paint: Paint): SqlStatement {
  const values = sql`${paint.brand}, ${buildValues(paint)}`;
  return sql`
    INSERT INTO paint (id, brand, ${VALUE_COLUMNS}) VALUES (${paint.id}, ${values})
    ON CONFLICT (id) DO UPDATE SET (brand, ${VALUE_COLUMNS}) = (${values})`;
}

/** Updates `paint`, with the library's spelling of its brand. */
export function buildPaintUpdate(paint: Paint): SqlStatement {
  return sql`
    UPDATE paint SET (brand, ${VALUE_COLUMNS}) = (${buildBrandSpelling(paint.brand)}, ${buildValues(paint)})
     WHERE id = ${paint.id}`;
}
