import { groupItems, moveItem, type MoveOffset } from '../utils/arrays';
import type { Recipe } from './recipe';
import type { RecipeGroup } from './recipeGroups';

/** The unit of reordering: a whole mix, or one line outside any mix. `id` is that of the mix or the line. */
export type RecipeBlock = RecipeGroup & { id: string };

export function getRecipeBlocks(recipe: Recipe): RecipeBlock[] {
  const linesByBlockId = groupItems(recipe.lines, line => line.mixId ?? line.id);
  return [...linesByBlockId].map(([id, lines]) => ({
    id,
    mix: recipe.mixes.find(mix => mix.id === id) ?? null,
    lines,
  }));
}

export function joinRecipeBlocks(blocks: RecipeGroup[]): Recipe {
  return { lines: blocks.flatMap(block => block.lines), mixes: blocks.flatMap(block => block.mix ?? []) };
}

function moveItemById<Item extends { id: string }>(items: Item[], id: string, offset: MoveOffset): Item[] {
  const index = items.findIndex(item => item.id === id);
  return index < 0 ? items : moveItem(items, index, index + offset);
}

/** Moves the line or mix with `id` past its neighbor. A line never enters or leaves a mix. */
export function moveLineOrMix(recipe: Recipe, id: string, offset: MoveOffset): Recipe {
  const blocks = moveItemById(getRecipeBlocks(recipe), id, offset);
  return joinRecipeBlocks(blocks.map(block => ({ ...block, lines: moveItemById(block.lines, id, offset) })));
}

export function canMoveLineOrMix(recipe: Recipe, id: string, offset: MoveOffset): boolean {
  return moveLineOrMix(recipe, id, offset).lines.some((line, index) => line !== recipe.lines[index]);
}
