import { getPaintKey, type Paint } from './paint';
import {
  getPaintLines,
  MAX_LINE_COUNT,
  MIN_MIX_LINE_COUNT,
  type NonPaintKind,
  type NonPaintLine,
  type Recipe,
  type RecipeLine,
} from './recipe';
import type { Quantity } from './recipeGroups';
import { getRecipeBlocks, joinRecipeBlocks } from './recipeOrder';

const FIRST_PAINT_QUANTITY: Quantity = { amount: 1, amountUnit: 'parts' };

const DEFAULT_AMOUNTS: Record<NonPaintKind, Pick<NonPaintLine, 'amount' | 'amountUnit'>> = {
  medium: { amount: 1, amountUnit: 'parts' },
  additive: { amount: 2, amountUnit: 'drops' },
  water: { amount: null, amountUnit: 'ml' },
};

const EMPTY_LINE_VALUES = { ratioParts: null, notes: '', mixId: null };

/** Gathers each mix at its first line, and dissolves mixes with fewer than MIN_MIX_LINE_COUNT lines. */
export function normalizeRecipe(recipe: Recipe): Recipe {
  const blocks = getRecipeBlocks(recipe).map(block =>
    block.mix && block.lines.length < MIN_MIX_LINE_COUNT
      ? { mix: null, lines: block.lines.map(line => ({ ...line, mixId: null })) }
      : block,
  );
  return joinRecipeBlocks(blocks);
}

export function createNonPaintLine(kind: NonPaintKind, lineId: string): NonPaintLine {
  return { id: lineId, kind, label: '', isPerCup: true, ...DEFAULT_AMOUNTS[kind], ...EMPTY_LINE_VALUES };
}

export function getRecipePaintKeys(recipe: Recipe): Set<string> {
  return new Set(getPaintLines(recipe.lines).map(line => getPaintKey(line.paint)));
}

export function containsPaint(recipe: Recipe, paint: Paint): boolean {
  return getRecipePaintKeys(recipe).has(getPaintKey(paint));
}

export function canAppendLines(recipe: Recipe, lineCount: number): boolean {
  return recipe.lines.length + lineCount <= MAX_LINE_COUNT;
}

/** Returns null if `recipe` already has MAX_LINE_COUNT lines. */
export function appendLine(recipe: Recipe, line: RecipeLine): Recipe | null {
  // Two presses can arrive before the render that closes a sheet.
  if (recipe.lines.some(({ id }) => id === line.id)) return recipe;
  return canAppendLines(recipe, 1) ? normalizeRecipe({ ...recipe, lines: [...recipe.lines, line] }) : null;
}

/** Like appendLine, with the amount of the previous paint line. Ignores a paint that `recipe` contains. */
export function appendPaint(recipe: Recipe, paint: Paint, lineId: string): Recipe | null {
  if (containsPaint(recipe, paint)) return recipe;
  const { amount, amountUnit } = getPaintLines(recipe.lines).at(-1) ?? FIRST_PAINT_QUANTITY;
  return appendLine(recipe, { id: lineId, kind: 'paint', paint, amount, amountUnit, ...EMPTY_LINE_VALUES });
}

/** `editedLine` must have the id and mixId of the line that it replaces. */
export function replaceLine(recipe: Recipe, editedLine: RecipeLine): Recipe {
  return { ...recipe, lines: recipe.lines.map(line => (line.id === editedLine.id ? editedLine : line)) };
}

export function removeLine(recipe: Recipe, lineId: string): Recipe {
  return normalizeRecipe({ ...recipe, lines: recipe.lines.filter(line => line.id !== lineId) });
}

export function setAllPaintAmounts(recipe: Recipe, { amount, amountUnit }: Quantity): Recipe {
  const lines = recipe.lines.map(line => (line.kind === 'paint' ? { ...line, amount, amountUnit } : line));
  return { ...recipe, lines };
}
