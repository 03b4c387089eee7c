import { sumValues } from '../utils/arrays';
import { getPaintLines, type AmountUnit, type Mix, type Recipe, type RecipeLine } from './recipe';

/** The lines of one mix, or adjacent lines that are outside any mix. */
export type RecipeGroup = { mix: Mix | null; lines: RecipeLine[] };

export type Quantity = { amount: number; amountUnit: AmountUnit };

export function getRecipeGroups(recipe: Recipe): RecipeGroup[] {
  const groups: RecipeGroup[] = [];
  for (const line of recipe.lines) {
    const mix = recipe.mixes.find(candidate => candidate.id === line.mixId) ?? null;
    const lastGroup = groups.at(-1);
    if (lastGroup?.mix === mix) lastGroup.lines.push(line);
    else groups.push({ mix, lines: [line] });
  }
  return groups;
}

/** Ignores "As needed" lines. Returns null unless the others share one unit, because units are never converted. */
export function getTotalQuantity(lines: RecipeLine[]): Quantity | null {
  const quantities = lines.flatMap(({ amount, amountUnit }) =>
    amount === null ? [] : { amount, amountUnit },
  );
  const amountUnit = quantities[0]?.amountUnit;
  if (!amountUnit || quantities.some(quantity => quantity.amountUnit !== amountUnit)) return null;
  return { amount: sumValues(quantities.map(quantity => quantity.amount)), amountUnit };
}

/** Returns false for a recipe without paint. */
export function hasAllPaintsInParts(recipe: Recipe): boolean {
  return getTotalQuantity(getPaintLines(recipe.lines))?.amountUnit === 'parts';
}
