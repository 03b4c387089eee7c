import type { Paint } from '../../src/models/paint';
import type { AmountUnit, NonPaintKind, NonPaintLine, PaintLine, Recipe } from '../../src/models/recipe';

type LineTemplate = Omit<PaintLine, 'id' | 'mixId'> | Omit<NonPaintLine, 'id' | 'mixId'>;
type MixTemplate = { kind: 'mix'; name: string; lines: LineTemplate[] };

/** A recipe without ids. */
export type RecipeTemplate = (LineTemplate | MixTemplate)[];

export function definePaint(paint: Paint, amount: number, amountUnit: AmountUnit): LineTemplate {
  return { kind: 'paint', paint, amount, amountUnit, ratioParts: null, notes: '' };
}

export function defineLine(kind: NonPaintKind, label: string, amount: number | null, amountUnit: AmountUnit) {
  return { kind, label, amount, amountUnit, isPerCup: false, ratioParts: null, notes: '' };
}

export function definePerCupLine(...values: Parameters<typeof defineLine>): LineTemplate {
  return { ...defineLine(...values), isPerCup: true };
}

export function defineMix(name: string, lines: LineTemplate[]): MixTemplate {
  return { kind: 'mix', name, lines };
}

export function createRecipe(template: RecipeTemplate, createId: () => string): Recipe {
  const recipe: Recipe = { lines: [], mixes: [] };
  for (const item of template) {
    if (item.kind === 'mix') {
      const mixId = createId();
      recipe.mixes.push({ id: mixId, name: item.name });
      recipe.lines.push(...item.lines.map(line => ({ ...line, id: createId(), mixId })));
    } else {
      recipe.lines.push({ ...item, id: createId(), mixId: null });
    }
  }
  return recipe;
}
