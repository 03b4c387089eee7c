import { getCups, getExtraIngredients } from './cups';
import {
  createIngredient,
  getIngredientTotals,
  hasAddableParts,
  sumAmounts,
  type Ingredient,
  type IngredientTotal,
} from './ingredients';
import type { PaintEstimate } from './paintEstimate';
import { getHouseMediums, getMixLines, isPerCupLine, usesHouseMedium, type Mix, type Recipe } from './recipe';
import { getTotalQuantity, hasAllPaintsInParts } from './recipeGroups';
import { roundAmount, type MeasureUnit } from './scaling';

type Measure = { amount: number; unit: MeasureUnit };

export type MixingStep = { ingredients: Ingredient[] } & (
  | { kind: 'houseMedium'; name: string; total: Measure | null }
  | { kind: 'cup'; name: string }
  | { kind: 'extras' }
);

export type MixingPlan = {
  /** House mediums, then cups in pouring order, then the lines that are in no cup. */
  steps: MixingStep[];
  /** Excludes the ingredients of house mediums, which the lines that use them already count. */
  totals: IngredientTotal[];
  /** The rounded estimate, if the amounts were derived from it. */
  estimate: PaintEstimate | null;
};

function getIngredients(steps: MixingStep[]): Ingredient[] {
  return steps.flatMap(step => step.ingredients);
}

/** Returns the share of `total` that `ingredient` has among amounts whose sum is `amountSum`. */
function allocateShare(ingredient: Ingredient, amountSum: number, total: Measure): Ingredient {
  if (ingredient.amount === null) return ingredient;
  const amount = roundAmount((total.amount * ingredient.amount) / amountSum, total.unit);
  return { ...ingredient, amount, unit: total.unit };
}

function divideEstimate(steps: MixingStep[], estimate: PaintEstimate): MixingStep[] {
  const partCount = sumAmounts(getIngredients(steps).filter(hasAddableParts));
  return steps.map(step => ({
    ...step,
    ingredients: step.ingredients.map(ingredient =>
      hasAddableParts(ingredient) ? allocateShare(ingredient, partCount, estimate) : ingredient,
    ),
  }));
}

/** Returns the measured amount of `houseMedium` that `steps` use, for each unit. */
function getHouseMediumTotals(houseMedium: Mix, steps: MixingStep[]): Measure[] {
  const uses = getIngredients(steps).filter(({ line }) => usesHouseMedium(line, houseMedium));
  return getIngredientTotals(uses).flatMap(({ amount, unit }) =>
    amount === null || unit === 'parts' ? [] : { amount, unit },
  );
}

function createHouseMediumSteps(recipe: Recipe, houseMedium: Mix, laterSteps: MixingStep[]): MixingStep[] {
  const lines = getMixLines(recipe, houseMedium.id);
  const ingredients = lines.map(createIngredient);
  const step = { kind: 'houseMedium', name: houseMedium.name, total: null, ingredients } as const;
  const totals = getHouseMediumTotals(houseMedium, laterSteps);
  if (totals.length === 0) return [step];

  return totals.map(total => {
    // Amounts that are all in the unit of the total are proportions too.
    const isProportional = getTotalQuantity(lines)?.amountUnit === total.unit;
    const shares = isProportional ? ingredients : ingredients.filter(hasAddableParts);
    return {
      ...step,
      total: shares.length > 0 ? total : null,
      ingredients: ingredients.map(ingredient =>
        shares.includes(ingredient) ? allocateShare(ingredient, sumAmounts(shares), total) : ingredient,
      ),
    };
  });
}

function prependHouseMediumSteps(recipe: Recipe, cupSteps: MixingStep[]): MixingStep[] {
  const steps = [...cupSteps];
  // In reverse order, because a house medium may be an ingredient of a later one.
  for (const houseMedium of getHouseMediums(recipe).reverse()) {
    steps.unshift(...createHouseMediumSteps(recipe, houseMedium, steps));
  }
  return steps;
}

function createCupSteps(recipe: Recipe): MixingStep[] {
  const cups = getCups(recipe);
  const steps: MixingStep[] = cups.map(cup => ({ kind: 'cup', ...cup }));
  const ingredients = getExtraIngredients(recipe, cups);
  return ingredients.length > 0 ? [...steps, { kind: 'extras', ingredients }] : steps;
}

/** An unmeasured amount would invalidate the running totals after it. */
function moveUnmeasuredLast(step: MixingStep): MixingStep {
  const measured = step.ingredients.filter(({ amount }) => amount !== null);
  const unmeasured = step.ingredients.filter(({ amount }) => amount === null);
  return { ...step, ingredients: [...measured, ...unmeasured] };
}

/** A per-cup line that applies to no cup adds nothing. */
function getCountedIngredients({ kind, ingredients }: MixingStep): Ingredient[] {
  return kind === 'extras' ? ingredients.filter(({ line }) => !isPerCupLine(line)) : ingredients;
}

/** `surfaceEstimate` is divided among the parts of `recipe` only if every paint is in parts. */
export function createMixingPlan(recipe: Recipe, surfaceEstimate: PaintEstimate | null): MixingPlan {
  const estimate = hasAllPaintsInParts(recipe) ? surfaceEstimate : null;
  const cupSteps = estimate ? divideEstimate(createCupSteps(recipe), estimate) : createCupSteps(recipe);
  const steps = prependHouseMediumSteps(recipe, cupSteps);
  const totals = getIngredientTotals(cupSteps.flatMap(getCountedIngredients));
  return {
    steps: steps.map(moveUnmeasuredLast),
    totals: totals.sort(
      (first, second) => recipe.lines.indexOf(first.line) - recipe.lines.indexOf(second.line),
    ),
    estimate: estimate && { ...estimate, amount: roundAmount(estimate.amount, estimate.unit) },
  };
}
