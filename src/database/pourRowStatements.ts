import { sql } from './sql';
import type { SqlStatement } from './sqlDriver';

/** Builds the subquery for the integer key by which child tables reference the pour `pourId`. */
export function buildPourRowIdQuery(pourId: string): SqlStatement {
  return sql`(SELECT row_id FROM pour WHERE id = ${pourId})`;
}

/** Sets `updated_at` on the pours that the parenthesized subquery `rowIdQuery` selects. */
export function buildPourTimestampUpdate(rowIdQuery: SqlStatement, timestamp: number): SqlStatement {
  return sql`UPDATE pour SET updated_at = ${timestamp} WHERE row_id IN ${rowIdQuery}`;
}
