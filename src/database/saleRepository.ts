import type { Sale } from '../models/sale';
import { buildPourRowIdQuery, buildPourTimestampUpdate } from './pourRowStatements';
import { sql } from './sql';
import type { SqlDriver, SqlStatement } from './sqlDriver';

export type PourSale = { pourId: string; sale: Sale };

/** Replaces the sale of `pourId`. A null `sale` makes the pour available. */
export function buildSaleStatements(pourId: string, sale: Sale | null): SqlStatement[] {
  const pourRowId = buildPourRowIdQuery(pourId);
  const deletion = sql`DELETE FROM sale WHERE pour_row_id = ${pourRowId}`;
  if (!sale) return [deletion];

  const { buyerName, buyerContact, priceMinor, currency, soldOn } = sale;
  return [
    deletion,
    sql`INSERT INTO sale (pour_row_id, buyer_name, buyer_contact, price_minor, currency, sold_on)
        VALUES (${pourRowId}, ${buyerName}, ${buyerContact}, ${priceMinor}, ${currency}, ${soldOn})`,
  ];
}

export function saveSale(database: SqlDriver, { pourId, sale }: PourSale, timestamp: number): Promise<void> {
  return database.executeTransaction([
    ...buildSaleStatements(pourId, sale),
    buildPourTimestampUpdate(buildPourRowIdQuery(pourId), timestamp),
  ]);
}

export function deleteSale(database: SqlDriver, pourId: string, timestamp: number): Promise<void> {
  return database.executeTransaction([
    ...buildSaleStatements(pourId, null),
    buildPourTimestampUpdate(buildPourRowIdQuery(pourId), timestamp),
  ]);
}
