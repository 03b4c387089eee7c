import type { GalleryQuery, PourFilters } from '../models/galleryQuery';
import { normalizeText } from '../utils/textNormalization';
import { joinSql, sql } from './sql';
import type { SqlStatement } from './sqlDriver';

/** The status of a pour is derived from its sale row, so the two cannot disagree. */
export const IS_SOLD = sql`EXISTS (SELECT 1 FROM sale WHERE sale.pour_row_id = pour.row_id)`;

// SQLite evaluates each subquery once, from an index. The unary plus prevents it from looking up and sorting
// every listed pour, so a page query scans its sort index and stops after one page.

/** Matches the pours that use a paint that satisfies `paintCondition`. */
function buildRecipeCondition(paintCondition: SqlStatement): SqlStatement {
  return sql`+pour.row_id IN (
    SELECT pour_row_id FROM recipe_line
     WHERE paint_row_id IN (SELECT row_id FROM paint WHERE ${paintCondition}))`;
}

function buildTagCondition(tagIds: string[]): SqlStatement {
  return sql`+pour.row_id IN (
    SELECT pour_row_id FROM pour_tag
     WHERE tag_row_id IN (SELECT row_id FROM tag WHERE id IN (${joinSql(tagIds)})))`;
}

function buildSearchCondition(searchKey: string): SqlStatement {
  // Unlike LIKE, instr has no wildcards.
  const hasMatchingPaint = buildRecipeCondition(sql`instr(paint.search_key, ${searchKey}) > 0`);
  return sql`(instr(pour.search_key, ${searchKey}) > 0 OR ${hasMatchingPaint})`;
}

function buildFilterConditions(filters: PourFilters): SqlStatement[] {
  const { ratings, techniqueIds, tagIds, colorFamilies, status, dateRange } = filters;
  const conditions: SqlStatement[] = [];
  if (ratings.length > 0) conditions.push(sql`pour.rating IN (${joinSql(ratings)})`);
  if (techniqueIds.length > 0) conditions.push(sql`pour.technique_id IN (${joinSql(techniqueIds)})`);
  if (dateRange) conditions.push(sql`pour.pour_date BETWEEN ${dateRange.from} AND ${dateRange.to}`);
  if (status !== 'all') conditions.push(status === 'sold' ? IS_SOLD : sql`NOT ${IS_SOLD}`);
  if (tagIds.length > 0) conditions.push(buildTagCondition(tagIds));
  if (colorFamilies.length > 0) {
    conditions.push(buildRecipeCondition(sql`paint.color_family IN (${joinSql(colorFamilies)})`));
  }
  return conditions;
}

/** Builds the condition on the `pour` table for the search text and filters of a gallery query. */
export function buildGalleryCondition({ searchText, filters }: GalleryQuery): SqlStatement {
  const conditions = buildFilterConditions(filters);
  const searchKey = normalizeText(searchText);
  if (searchKey !== '') conditions.push(buildSearchCondition(searchKey));
  return conditions.length > 0 ? joinSql(conditions, ' AND ') : sql`TRUE`;
}
