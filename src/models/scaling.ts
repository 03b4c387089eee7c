import { roundAboveZero } from '../utils/rounding';
import { MAX_AMOUNT, type AmountUnit, type Recipe, type RecipeLine } from './recipe';
import type { Surface } from './surface';
import { getSurfaceArea } from './surfaceArea';

/** Fluid ounces appear only in estimates, and are never stored in a recipe. */
export type MeasureUnit = AmountUnit | 'flOz';

export const MAX_MULTIPLIER = 1000;
const SCALE_FACTOR_PRECISION = 12;

/**
 * Returns the area of `target` over the area of `source`, or null if either is unknown.
 * The sides count only when both surfaces have a depth.
 */
export function getScaleFactor(source: Surface, target: Surface): number | null {
  const includesSides = source.depth !== null && target.depth !== null;
  const getArea = (surface: Surface) => getSurfaceArea(includesSides ? surface : { ...surface, depth: null });
  const sourceArea = getArea(source);
  const targetArea = getArea(target);
  if (sourceArea === null || targetArea === null) return null;
  // Removes floating-point error, so that equal areas have a factor of exactly 1.
  return Number((targetArea / sourceArea).toPrecision(SCALE_FACTOR_PRECISION));
}

/** Rounds `amount` to a step that can be measured in `unit`, and never to 0. */
export function roundAmount(amount: number, unit: MeasureUnit): number {
  if (unit === 'g' || unit === 'ml') return roundAboveZero(amount, amount < 10 ? 1 : 0);
  return roundAboveZero(amount, unit === 'drops' ? 0 : 2);
}

export function isMeasuredLine(line: RecipeLine): line is RecipeLine & { amount: number } {
  return line.amount !== null && line.amountUnit !== 'parts';
}

function scaleLine(line: RecipeLine, scaleFactor: number): RecipeLine {
  if (!isMeasuredLine(line)) return line;
  return { ...line, amount: roundAmount(line.amount * scaleFactor, line.amountUnit) };
}

/** Multiplies measured amounts. Parts and "As needed" are unchanged, and a factor of 1 does not round. */
export function scaleRecipe(recipe: Recipe, scaleFactor: number): Recipe {
  if (scaleFactor === 1) return recipe;
  return { ...recipe, lines: recipe.lines.map(line => scaleLine(line, scaleFactor)) };
}

/** Returns the first line whose amount exceeds MAX_AMOUNT, which would prevent saving `recipe`. */
export function findOversizedLine(recipe: Recipe): RecipeLine | undefined {
  return recipe.lines.find(line => line.amount !== null && line.amount > MAX_AMOUNT);
}
