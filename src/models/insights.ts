import type { PaintSummary } from './paint';

export const MIN_INSIGHTS_POUR_COUNT = 3;
export const TOP_TECHNIQUE_COUNT = 6;
export const BEST_PAINT_COUNT = 4;
export const MIN_BEST_PAINT_USAGE_COUNT = 3;
export const INSIGHTS_MONTH_COUNT = 12;

export type TechniqueRating = { id: string; name: string; pourCount: number; meanRating: number };

/** Each pour counts once in `meanRating`, however many of its lines use the paint. */
export type PaintRating = PaintSummary & { meanRating: number };

/** `month` has the form YYYY-MM. */
export type MonthlyPourCount = { month: string; pourCount: number };

/** Amounts are in minor units of `currency`. */
export type SalesTotal = { currency: string; saleCount: number; totalMinor: number; meanMinor: number };

/** Every mean is unrounded. */
export type Insights = {
  pourCount: number;
  /** Null when `pourCount` is 0. */
  meanRating: number | null;
  techniqueCount: number;
  /** Ordered by mean rating descending, pour count descending, then name. */
  topTechniques: TechniqueRating[];
  /** Ordered like `topTechniques`. */
  bestPaints: PaintRating[];
  /** Oldest first, ending with the current month. Includes months without pours. */
  monthlyPourCounts: MonthlyPourCount[];
  /** One entry per currency, ordered by sale count descending. */
  salesTotals: SalesTotal[];
};
