import type { Recipe } from '../../src/models/recipe';
import { getRecipeGroups } from '../../src/models/recipeGroups';
import { buildPaintLine } from './builders';

/** A string is the id of a line outside any mix. An object maps the id of a mix to its line ids. */
type RecipeLayout = (string | Record<string, string[]>)[];

/** Builds a recipe of paint lines. Each mix has its id as its name. */
export function buildRecipe(layout: RecipeLayout): Recipe {
  const recipe: Recipe = { lines: [], mixes: [] };
  for (const item of layout) {
    if (typeof item === 'string') {
      recipe.lines.push(buildPaintLine({ id: item }));
      continue;
    }
    for (const [mixId, lineIds] of Object.entries(item)) {
      recipe.mixes.push({ id: mixId, name: mixId });
      recipe.lines.push(...lineIds.map(id => buildPaintLine({ id, mixId })));
    }
  }
  return recipe;
}

export function getRecipeLayout(recipe: Recipe): RecipeLayout {
  return getRecipeGroups(recipe).flatMap(({ mix, lines }): RecipeLayout => {
    const lineIds = lines.map(line => line.id);
    return mix ? [{ [mix.id]: lineIds }] : lineIds;
  });
}
