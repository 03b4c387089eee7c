import type { Photo } from '../models/photo';
import type { Pour } from '../models/pour';
import type { Mix } from '../models/recipe';
import type { Sale } from '../models/sale';
import type { Surface } from '../models/surface';
import type { Tag } from '../models/tag';
import { groupItems } from '../utils/arrays';
import { RECIPE_LINE_COLUMNS, toRecipeLine } from './recipeLineRows';
import { selectRows, sql } from './sql';
import type { SqlDriver, SqlStatement } from './sqlDriver';

type PourRow = Omit<Pour, 'photos' | 'recipe' | 'surface' | 'tags' | 'sale'> & Surface & { rowId: number };

/** Describes how to read a table that has a `pour_row_id` column. */
type ChildQuery<Row, Child> = {
  columns: SqlStatement;
  source: SqlStatement;
  orderTerms: SqlStatement;
  mapRow: (row: Row) => Child;
};

/** Selects the properties of `Surface`. */
export const SURFACE_COLUMNS = sql`surface_type AS type, surface_shape AS shape, unit, width, height, diameter, depth`;

const POUR_COLUMNS = sql`
  row_id AS rowId, id, attempt_group_id AS attemptGroupId, title, pour_date AS pourDate, rating,
  technique_id AS techniqueId, notes, created_at AS createdAt, updated_at AS updatedAt, ${SURFACE_COLUMNS}`;

const POSITION_ORDER = sql`pour_row_id, position`;

const PHOTO_QUERY = {
  columns: sql`id, file_name AS fileName, width, height`,
  source: sql`photo`,
  orderTerms: POSITION_ORDER,
  mapRow: ({ id, fileName, width, height }: Photo): Photo => ({ id, fileName, width, height }),
};

const LINE_QUERY = {
  columns: RECIPE_LINE_COLUMNS,
  source: sql`recipe_line AS line LEFT JOIN paint ON paint.row_id = line.paint_row_id`,
  orderTerms: POSITION_ORDER,
  mapRow: toRecipeLine,
};

const MIX_QUERY = {
  columns: sql`id, name`,
  source: sql`mix`,
  orderTerms: POSITION_ORDER,
  mapRow: ({ id, name }: Mix): Mix => ({ id, name }),
};

const TAG_QUERY = {
  columns: sql`id, name`,
  source: sql`pour_tag JOIN tag ON tag.row_id = pour_tag.tag_row_id`,
  orderTerms: POSITION_ORDER,
  mapRow: ({ id, name }: Tag): Tag => ({ id, name }),
};

const SALE_QUERY = {
  columns: sql`buyer_name AS buyerName, buyer_contact AS buyerContact, price_minor AS priceMinor, currency,
               sold_on AS soldOn`,
  source: sql`sale`,
  orderTerms: sql`pour_row_id`,
  mapRow: ({ buyerName, buyerContact, priceMinor, currency, soldOn }: Sale): Sale => ({
    buyerName,
    buyerContact,
    priceMinor,
    currency,
    soldOn,
  }),
};

/** Returns a function that looks up the children of a pour by its row id. */
async function readChildren<Row, Child>(
  database: SqlDriver,
  { columns, source, orderTerms, mapRow }: ChildQuery<Row, Child>,
  pourCondition: SqlStatement,
): Promise<(pourRowId: number) => Child[]> {
  const rows = await selectRows<Row & { pourRowId: number }>(
    database,
    sql`SELECT pour_row_id AS pourRowId, ${columns}
          FROM ${source}
         WHERE pour_row_id IN (SELECT row_id FROM pour WHERE ${pourCondition})
         ORDER BY ${orderTerms}`,
  );
  const rowsByPour = groupItems(rows, row => row.pourRowId);
  return pourRowId => rowsByPour.get(pourRowId)?.map(mapRow) ?? [];
}

/** Returns the complete pours that satisfy `condition`, in insertion order. */
export async function readPours(database: SqlDriver, condition: SqlStatement): Promise<Pour[]> {
  // All queries enter the driver's queue before the first await, so no write can run between them.
  const [rows, getPhotos, getLines, getMixes, getTags, getSales] = await Promise.all([
    selectRows<PourRow>(database, sql`SELECT ${POUR_COLUMNS} FROM pour WHERE ${condition} ORDER BY row_id`),
    readChildren(database, PHOTO_QUERY, condition),
    readChildren(database, LINE_QUERY, condition),
    readChildren(database, MIX_QUERY, condition),
    readChildren(database, TAG_QUERY, condition),
    readChildren(database, SALE_QUERY, condition),
  ]);
  return rows.map(({ rowId, type, shape, unit, width, height, diameter, depth, ...values }) => ({
    ...values,
    photos: getPhotos(rowId),
    recipe: { lines: getLines(rowId), mixes: getMixes(rowId) },
    surface: { type, shape, unit, width, height, diameter, depth },
    tags: getTags(rowId),
    sale: getSales(rowId)[0] ?? null,
  }));
}
