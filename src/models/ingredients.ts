import { groupItems, sumValues } from '../utils/arrays';
import { MAX_QUANTITY_DECIMAL_COUNT } from '../utils/numberParsing';
import { roundDecimal } from '../utils/rounding';
import { getProductKey, type RecipeLine } from './recipe';
import type { MeasureUnit } from './scaling';

/** A recipe line with the amount to measure, which may be derived from the amount that `line` stores. */
export type Ingredient = {
  line: RecipeLine;
  /** Null means "As needed". */
  amount: number | null;
  unit: MeasureUnit;
  /** True for parts that are relative to a single cup, so they cannot be added to other parts. */
  isRatio: boolean;
};

/** `key` identifies the product and unit, and is the same at every scale. */
export type IngredientTotal = Ingredient & { key: string };

export function createIngredient(line: RecipeLine): Ingredient {
  return { line, amount: line.amount, unit: line.amountUnit, isRatio: false };
}

export function sumAmounts(ingredients: Ingredient[]): number {
  const total = sumValues(ingredients.map(ingredient => ingredient.amount ?? 0));
  return roundDecimal(total, MAX_QUANTITY_DECIMAL_COUNT);
}

export function hasAddableParts({ amount, unit, isRatio }: Ingredient): boolean {
  return amount !== null && unit === 'parts' && !isRatio;
}

function getTotalKey({ line, amount, unit, isRatio }: Ingredient): string {
  return JSON.stringify([getProductKey(line), amount === null ? null : unit, isRatio ? amount : null]);
}

/** Returns one total for each product and unit, in order of first use. */
export function getIngredientTotals(ingredients: Ingredient[]): IngredientTotal[] {
  return [...groupItems(ingredients, getTotalKey)].flatMap(([key, group]) => {
    const [first] = group;
    if (!first) return [];
    const isAddable = first.amount !== null && !first.isRatio;
    return { ...first, key, amount: isAddable ? sumAmounts(group) : first.amount };
  });
}

/**
 * Returns the contents of a cup after adding the ingredient at `index`, in the unit of that ingredient.
 * Drops and "As needed" are ignored and have no total. Returns null once the cup has mixed units.
 */
export function getRunningTotal(ingredients: Ingredient[], index: number): number | null {
  const countedIngredients = ingredients
    .slice(0, index + 1)
    .filter(({ amount, unit }) => amount !== null && unit !== 'drops');
  const ingredient = ingredients[index];
  if (!ingredient || !countedIngredients.includes(ingredient)) return null;
  const hasOneUnit = countedIngredients.every(({ unit, isRatio }) => unit === ingredient.unit && !isRatio);
  return hasOneUnit ? sumAmounts(countedIngredients) : null;
}
