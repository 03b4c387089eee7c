import type { Logbook } from '../models/logbook';
import type { Paint } from '../models/paint';
import type { Pour } from '../models/pour';
import type { Tag } from '../models/tag';
import { buildPaintUpsert, PAINT_COLUMNS } from './paintStatements';
import { buildPourStatements } from './pourStatements';
import { readPours } from './readPours';
import { buildSaleStatements } from './saleRepository';
import { selectRows, sql } from './sql';
import type { SqlDriver, SqlStatement } from './sqlDriver';
import { buildTagUpsert } from './tagRepository';
import { buildTechniqueUpsert, readTechniques } from './techniqueRepository';

/** Returns a consistent snapshot of every record. Each list is in insertion order. */
export async function readLogbook(database: SqlDriver): Promise<Logbook> {
  const [techniques, paints, tags, pours] = await Promise.all([
    readTechniques(database),
    selectRows<Paint>(database, sql`SELECT ${PAINT_COLUMNS} FROM paint ORDER BY row_id`),
    selectRows<Tag>(database, sql`SELECT id, name FROM tag ORDER BY row_id`),
    readPours(database, sql`TRUE`),
  ]);
  return { techniques, paints, tags, pours };
}

function buildCompletePourStatements(pour: Pour): SqlStatement[] {
  return [
    ...buildPourStatements(pour, pour.updatedAt),
    // buildPourStatements does not store `pour.createdAt`.
    sql`UPDATE pour SET created_at = ${pour.createdAt}
         WHERE id = ${pour.id} AND created_at <> ${pour.createdAt}`,
    ...buildSaleStatements(pour.id, pour.sale),
  ];
}

/** Statements with equal text share one string, so only their parameters add memory for each pour. */
function buildInternedStatements(pours: Pour[]): SqlStatement[] {
  const internedTexts = new Map<string, string>();
  function internStatement({ sql: text, parameters }: SqlStatement): SqlStatement {
    const internedText = internedTexts.get(text) ?? text;
    internedTexts.set(internedText, internedText);
    return { sql: internedText, parameters };
  }
  return pours.flatMap(pour => buildCompletePourStatements(pour).map(internStatement));
}

/**
 * Upserts the records of `logbook` by id, with their sales and timestamps, and changes no other record.
 * Each technique, paint and tag that a pour references must be in `logbook` or already stored.
 */
export function writeLogbook(database: SqlDriver, logbook: Logbook): Promise<void> {
  return database.executeTransaction([
    ...logbook.techniques.map(buildTechniqueUpsert),
    ...logbook.paints.map(buildPaintUpsert),
    ...logbook.tags.map(buildTagUpsert),
    ...buildInternedStatements(logbook.pours),
  ]);
}
