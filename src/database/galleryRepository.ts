import type { GalleryQuery, PourSortOrder } from '../models/galleryQuery';
import type { PourSummary } from '../models/pour';
import { buildGalleryCondition, IS_SOLD } from './galleryConditions';
import { buildPaintPoursQuery } from './paintRepository';
import { createRawSql, joinSql, selectRequiredRow, selectRows, sql } from './sql';
import type { SqlDriver, SqlStatement, SqlValue } from './sqlDriver';

export const POUR_PAGE_SIZE = 30;

/** The sort column values of the last pour on the previous page. */
export type PourCursor = SqlValue[];

/** `nextCursor` is null on the last page. */
export type PourPage = { pours: PourSummary[]; nextCursor: PourCursor | null };

type SortKey = { columnNames: string[]; direction: 'ASC' | 'DESC' };
type SummaryRow = Omit<PourSummary, 'swatchHexes' | 'isSold'> & { swatchList: string | null; isSold: number };

// Each key matches an index, and ends with row_id so that no two pours compare equal.
const SORT_KEYS: Record<PourSortOrder, SortKey> = {
  newest: { columnNames: ['pour_date', 'created_at', 'row_id'], direction: 'DESC' },
  oldest: { columnNames: ['pour_date', 'created_at', 'row_id'], direction: 'ASC' },
  rating: { columnNames: ['rating', 'pour_date', 'created_at', 'row_id'], direction: 'DESC' },
  title: { columnNames: ['title_sort_key', 'pour_date', 'created_at', 'row_id'], direction: 'ASC' },
};

const SUMMARY_COLUMNS = sql`
  pour.id, pour.title, pour.rating, pour.pour_date AS pourDate, ${IS_SOLD} AS isSold,
  (SELECT file_name FROM photo WHERE pour_row_id = pour.row_id AND position = 0) AS coverFileName,
  (SELECT group_concat(paint.swatch_hex, ',' ORDER BY line.position)
     FROM recipe_line AS line
     JOIN paint ON paint.row_id = line.paint_row_id
    WHERE line.pour_row_id = pour.row_id) AS swatchList`;

function toPourSummary(row: SummaryRow): PourSummary {
  const { id, title, rating, pourDate, coverFileName } = row;
  const swatchHexes = [...new Set(row.swatchList?.split(','))];
  return { id, title, rating, pourDate, coverFileName, swatchHexes, isSold: row.isSold === 1 };
}

function buildOrderTerms({ columnNames, direction }: SortKey): SqlStatement {
  return createRawSql(columnNames.map(name => `${name} ${direction}`).join(', '));
}

async function readPage(
  database: SqlDriver,
  condition: SqlStatement,
  sortKey: SortKey,
  cursor: PourCursor | null,
): Promise<PourPage> {
  const sortColumns = createRawSql(sortKey.columnNames.join(', '));
  const operator = sortKey.direction === 'ASC' ? sql`>` : sql`<`;
  const isAfterCursor = cursor ? sql`(${sortColumns}) ${operator} (${joinSql(cursor)})` : sql`TRUE`;
  // The row after the page indicates that another page exists.
  const pageRowIds = sql`
    SELECT row_id FROM pour
     WHERE ${isAfterCursor} AND ${condition}
     ORDER BY ${buildOrderTerms(sortKey)}
     LIMIT ${POUR_PAGE_SIZE + 1}`;
  const rows = await selectRows<SummaryRow & { cursorJson: string }>(
    database,
    sql`SELECT ${SUMMARY_COLUMNS}, json_array(${sortColumns}) AS cursorJson
          FROM pour
         WHERE row_id IN (${pageRowIds})
         ORDER BY ${buildOrderTerms(sortKey)}`,
  );
  const cursorRow = rows.length > POUR_PAGE_SIZE ? rows[POUR_PAGE_SIZE - 1] : undefined;
  return {
    pours: rows.slice(0, POUR_PAGE_SIZE).map(toPourSummary),
    nextCursor: cursorRow ? JSON.parse(cursorRow.cursorJson) : null,
  };
}

/** Returns the first page if `cursor` is null. */
export function listPours(
  database: SqlDriver,
  query: GalleryQuery,
  cursor: PourCursor | null = null,
): Promise<PourPage> {
  return readPage(database, buildGalleryCondition(query), SORT_KEYS[query.sortOrder], cursor);
}

export async function countPours(database: SqlDriver, query: GalleryQuery): Promise<number> {
  const { pourCount } = await selectRequiredRow<{ pourCount: number }>(
    database,
    sql`SELECT COUNT(*) AS pourCount FROM pour WHERE ${buildGalleryCondition(query)}`,
  );
  return pourCount;
}

/** Returns a page of the pours that use `paintId`, newest first. */
export function listPaintPours(
  database: SqlDriver,
  paintId: string,
  cursor: PourCursor | null = null,
): Promise<PourPage> {
  return readPage(database, sql`pour.row_id IN ${buildPaintPoursQuery(paintId)}`, SORT_KEYS.newest, cursor);
}

/** Returns the pours of an attempt group, oldest first. */
export async function listAttempts(database: SqlDriver, attemptGroupId: string): Promise<PourSummary[]> {
  const rows = await selectRows<SummaryRow>(
    database,
    sql`SELECT ${SUMMARY_COLUMNS}
          FROM pour
         WHERE attempt_group_id = ${attemptGroupId}
         ORDER BY ${buildOrderTerms(SORT_KEYS.oldest)}`,
  );
  return rows.map(toPourSummary);
}
