import type { Paint } from '../models/paint';
import type { NonPaintLine, PaintLine, RecipeLine } from '../models/recipe';
import { sql } from './sql';

type PaintLineRow = Omit<PaintLine, 'paint'> & Omit<Paint, 'id'> & { paintId: string };
export type NonPaintLineRow = Omit<NonPaintLine, 'isPerCup'> & { isPerCup: number };
export type RecipeLineRow = PaintLineRow | NonPaintLineRow;

/** Selects a NonPaintLineRow from `recipe_line AS line`. */
export const NON_PAINT_LINE_COLUMNS = sql`
  line.id, line.kind, line.label, line.amount, line.amount_unit AS amountUnit,
  line.ratio_parts AS ratioParts, line.is_per_cup AS isPerCup, line.notes, line.mix_id AS mixId`;

/** Selects a RecipeLineRow from `recipe_line AS line LEFT JOIN paint`. */
export const RECIPE_LINE_COLUMNS = sql`
  ${NON_PAINT_LINE_COLUMNS}, paint.id AS paintId, paint.brand, paint.color_name AS colorName,
  paint.swatch_hex AS swatchHex, paint.purchase_url AS purchaseUrl`;

function getCommonValues({ id, amountUnit, ratioParts, notes, mixId }: RecipeLineRow) {
  return { id, amountUnit, ratioParts, notes, mixId };
}

function toPaintLine(row: PaintLineRow): PaintLine {
  const { kind, amount, paintId, brand, colorName, swatchHex, purchaseUrl } = row;
  return {
    ...getCommonValues(row),
    kind,
    amount,
    paint: { id: paintId, brand, colorName, swatchHex, purchaseUrl },
  };
}

export function toNonPaintLine(row: NonPaintLineRow): NonPaintLine {
  const { kind, amount, label, isPerCup } = row;
  return { ...getCommonValues(row), kind, amount, label, isPerCup: isPerCup === 1 };
}

export function toRecipeLine(row: RecipeLineRow): RecipeLine {
  return row.kind === 'paint' ? toPaintLine(row) : toNonPaintLine(row);
}
