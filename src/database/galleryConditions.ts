import type { GalleryQuery, PourFilters } from '../models/galleryQuery';
import { normalizeText } from '../utils/textNormalization';
import { joinSql, sql } from './sql';
import type { SqlStatement } from './sqlDriver';

/** The status of a pour is derived from its sale row, so the two cannot disagree. */
export const IS_SOLD = sql`EXISTS (SELECT 1 FROM sale WHERE sale.pour_row_id = pour.row_id)`;

// Correlated subqueries let a page query scan its sort index and stop after one page. The unary plus makes
// SQLite read the few child rows of each pour, instead of performing one index lookup per listed value.

/** Matches the pours that use a paint that satisfies `paintCondition`. */
function buildRecipeCondition(paintCondition: SqlStatement): SqlStatement {
  return sql`EXISTS (
    SELECT 1 FROM recipe_line
     WHERE pour_row_id = pour.row_id
       AND +paint_row_id IN (SELECT row_id FROM paint WHERE ${paintCondition}))`;
}

function buildTagCondition(tagIds: string[]): SqlStatement {
  return sql`EXISTS (
    SELECT 1 FROM pour_tag
     WHERE pour_row_id = pour.row_id
       AND +tag_row_id IN (SELECT row_id FROM tag WHERE id IN (${joinSql(tagIds)})))`;
}

function buildSearchCondition(searchKey: string): SqlStatement {
  // Unlike LIKE, instr has no wildcards.
  const paintCondition = sql`instr(paint.search_key, ${searchKey}) > 0`;
  // Evaluated once. When it is false, no recipe line is read.
  const hasMatchingPaint = sql`EXISTS (SELECT 1 FROM paint WHERE ${paintCondition})`;
  return sql`(instr(pour.search_key, ${searchKey}) > 0
              OR (${hasMatchingPaint} AND ${buildRecipeCondition(paintCondition)}))`;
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
