import type { Recipe } from './recipe';

/** Returns `recipe` with new line and mix ids, for use in another pour. */
export function copyRecipe(recipe: Recipe, createId: () => string): Recipe {
  const copiedMixes = new Map(recipe.mixes.map(mix => [mix.id, { ...mix, id: createId() }]));
  const lines = recipe.lines.map(line => {
    const copiedMix = line.mixId === null ? null : copiedMixes.get(line.mixId);
    return { ...line, id: createId(), mixId: copiedMix?.id ?? null };
  });
  return { lines, mixes: [...copiedMixes.values()] };
}
