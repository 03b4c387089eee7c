import { createIngredient, type Ingredient } from './ingredients';
import { getPaintLines, isPerCupLine, type Recipe, type RecipeLine } from './recipe';
import { getRecipeGroups, getTotalQuantity, type Quantity } from './recipeGroups';
import { roundAmount } from './scaling';

type Cup = { name: string; ingredients: Ingredient[] };

/** `paintTotal` is the paint in the cup of `line`, or null if there is none or it has mixed units. */
function resolveCupLine(line: RecipeLine, paintTotal: Quantity | null): Ingredient {
  const ingredient = createIngredient(line);
  if (line.amount === null || line.amountUnit !== 'parts') return ingredient;
  if (!paintTotal) return { ...ingredient, isRatio: true };

  const unit = paintTotal.amountUnit;
  if (!isPerCupLine(line)) return { ...ingredient, isRatio: unit !== 'parts' };
  // Per-cup parts are parts per 1 part paint.
  const amount = line.amount * paintTotal.amount;
  return { ...ingredient, unit, amount: unit === 'parts' ? amount : roundAmount(amount, unit) };
}

function createCup(name: string, ownLines: RecipeLine[], perCupLines: RecipeLine[]): Cup {
  const addedLines = perCupLines.filter(({ kind }) => !ownLines.some(line => line.kind === kind));
  const paintTotal = getTotalQuantity(getPaintLines(ownLines));
  return { name, ingredients: [...ownLines, ...addedLines].map(line => resolveCupLine(line, paintTotal)) };
}

/** Returns each mix with paint and each paint outside a mix, in pouring order, with its per-cup lines. */
export function getCups(recipe: Recipe): Cup[] {
  const perCupLines = recipe.lines.filter(isPerCupLine);
  return getRecipeGroups(recipe).flatMap(({ mix, lines }) => {
    const paintLines = getPaintLines(lines);
    if (!mix) return paintLines.map(line => createCup(line.paint.colorName, [line], perCupLines));
    return paintLines.length > 0 ? createCup(mix.name, lines, perCupLines) : [];
  });
}

/** Returns the lines that are in no mix and in none of `cups`. */
export function getExtraIngredients(recipe: Recipe, cups: Cup[]): Ingredient[] {
  const cupLineIds = new Set(cups.flatMap(cup => cup.ingredients.map(({ line }) => line.id)));
  return recipe.lines
    .filter(line => line.mixId === null && !cupLineIds.has(line.id))
    .map(line => (isPerCupLine(line) ? resolveCupLine(line, null) : createIngredient(line)));
}
