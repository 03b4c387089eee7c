import { lightFormat } from 'date-fns/lightFormat';
import { subMonths } from 'date-fns/subMonths';
import {
  BEST_PAINT_COUNT,
  INSIGHTS_MONTH_COUNT,
  MIN_BEST_PAINT_USAGE_COUNT,
  TOP_TECHNIQUE_COUNT,
  type Insights,
  type MonthlyPourCount,
  type PaintRating,
  type SalesTotal,
  type TechniqueRating,
} from '../models/insights';
import { createRange } from '../utils/arrays';
import { parseDateString } from '../utils/dates';
import { PAINT_COLUMNS } from './paintStatements';
import { selectRequiredRow, selectRows, sql } from './sql';
import type { SqlDriver, SqlStatement } from './sqlDriver';

type Totals = Pick<Insights, 'pourCount' | 'meanRating' | 'techniqueCount'>;

const TOTALS_QUERY = sql`
  SELECT COUNT(*) AS pourCount, AVG(rating) AS meanRating, COUNT(DISTINCT technique_id) AS techniqueCount
    FROM pour`;

const TOP_TECHNIQUES_QUERY = sql`
  SELECT technique.id, technique.name, pourCount, meanRating
    FROM (SELECT technique_id, COUNT(*) AS pourCount, AVG(rating) AS meanRating
            FROM pour
           GROUP BY technique_id)
    JOIN technique ON technique.id = technique_id
   ORDER BY meanRating DESC, pourCount DESC, technique.name_key
   LIMIT ${TOP_TECHNIQUE_COUNT}`;

// Without INDEXED BY, SQLite reads each rating from the pour table, which exceeds the page cache.
const BEST_PAINTS_QUERY = sql`
  WITH paint_rating AS (
    SELECT paint_row_id, COUNT(*) AS usageCount, AVG(pour.rating) AS meanRating
      FROM (SELECT DISTINCT paint_row_id, pour_row_id FROM recipe_line WHERE paint_row_id IS NOT NULL)
      JOIN pour INDEXED BY pour_rating_by_row_id ON pour.row_id = pour_row_id
     GROUP BY paint_row_id)
  SELECT ${PAINT_COLUMNS}, usageCount, meanRating
    FROM paint_rating
    JOIN paint ON paint.row_id = paint_row_id
   WHERE usageCount >= ${MIN_BEST_PAINT_USAGE_COUNT}
   ORDER BY meanRating DESC, usageCount DESC, paint.search_key
   LIMIT ${BEST_PAINT_COUNT}`;

const SALES_TOTALS_QUERY = sql`
  SELECT currency, COUNT(*) AS saleCount, TOTAL(price_minor) AS totalMinor, AVG(price_minor) AS meanMinor
    FROM sale
   GROUP BY currency
   ORDER BY saleCount DESC, currency`;

function buildMonthlyCountsQuery(currentDate: string): SqlStatement {
  const months = createRange(INSIGHTS_MONTH_COUNT).map(offset =>
    lightFormat(subMonths(parseDateString(currentDate), offset), 'yyyy-MM'),
  );
  return sql`
    SELECT value AS month,
           (SELECT COUNT(*) FROM pour WHERE pour_date BETWEEN value || '-01' AND value || '-31') AS pourCount
      FROM json_each(${JSON.stringify(months)})
     ORDER BY month`;
}

export async function getInsights(database: SqlDriver, currentDate: string): Promise<Insights> {
  const [totals, topTechniques, bestPaints, monthlyPourCounts, salesTotals] = await Promise.all([
    selectRequiredRow<Totals>(database, TOTALS_QUERY),
    selectRows<TechniqueRating>(database, TOP_TECHNIQUES_QUERY),
    selectRows<PaintRating>(database, BEST_PAINTS_QUERY),
    selectRows<MonthlyPourCount>(database, buildMonthlyCountsQuery(currentDate)),
    selectRows<SalesTotal>(database, SALES_TOTALS_QUERY),
  ]);
  return { ...totals, topTechniques, bestPaints, monthlyPourCounts, salesTotals };
}
