import { isEquivalentText } from '../utils/textNormalization';
import {
  getHouseMediums,
  getProductKey,
  usesHouseMedium,
  type Mix,
  type PaintLine,
  type Recipe,
  type RecipeLine,
  type SavedMix,
} from './recipe';
import { copyRecipe } from './recipeCopy';
import { canAppendLines, normalizeRecipe } from './recipeEditing';

function assignMixId(line: RecipeLine, mixId: string | null): RecipeLine {
  if (line.mixId === mixId) return line;
  return line.kind === 'paint' ? { ...line, mixId } : { ...line, mixId, isPerCup: false };
}

/** If `renamedMix` is a house medium of `recipe`, relabels the medium lines that refer to it. */
function relabelMediumLines(recipe: Recipe, renamedMix: Mix): RecipeLine[] {
  const houseMedium = getHouseMediums(recipe).find(mix => mix.id === renamedMix.id);
  if (!houseMedium) return recipe.lines;
  return recipe.lines.map(line =>
    usesHouseMedium(line, houseMedium) ? { ...line, label: renamedMix.name } : line,
  );
}

export function findMixByName(recipe: Recipe, name: string): Mix | undefined {
  return recipe.mixes.find(mix => isEquivalentText(mix.name, name));
}

/** Returns true if a mix other than `mixId` has `name`. */
export function isMixNameTaken(recipe: Recipe, name: string, mixId: string): boolean {
  return recipe.mixes.some(mix => mix.id !== mixId && isEquivalentText(mix.name, name));
}

/** Returns the lines outside any mix and those of `mixId`, because a line belongs to at most one mix. */
export function getLinkableLines(recipe: Recipe, mixId?: string): RecipeLine[] {
  return recipe.lines.filter(line => line.mixId === null || line.mixId === mixId);
}

/** Returns `copiedLine`, followed by the linkable lines that do not use its paint. */
export function getMixCandidateLines(recipe: Recipe, copiedLine: PaintLine): RecipeLine[] {
  const productKey = getProductKey(copiedLine);
  return [copiedLine, ...getLinkableLines(recipe).filter(line => getProductKey(line) !== productKey)];
}

/** Creates or renames `mix`, and makes `lineIds` its only lines. */
export function linkMix(recipe: Recipe, mix: Mix, lineIds: string[]): Recipe {
  const lines = relabelMediumLines(recipe, mix).map(line => {
    if (lineIds.includes(line.id)) return assignMixId(line, mix.id);
    return line.mixId === mix.id ? assignMixId(line, null) : line;
  });
  return normalizeRecipe({ lines, mixes: [...recipe.mixes.filter(({ id }) => id !== mix.id), mix] });
}

export function unlinkMix(recipe: Recipe, mix: Mix): Recipe {
  return linkMix(recipe, mix, []);
}

/** Appends `line` to the mix, which retains its position. */
export function addLineToMix(recipe: Recipe, line: RecipeLine, mixId: string): Recipe {
  const otherLines = recipe.lines.filter(({ id }) => id !== line.id);
  return normalizeRecipe({ ...recipe, lines: [...otherLines, assignMixId(line, mixId)] });
}

export function removeLineFromMix(recipe: Recipe, lineId: string): Recipe {
  const lines = recipe.lines.map(line => (line.id === lineId ? assignMixId(line, null) : line));
  return normalizeRecipe({ ...recipe, lines });
}

/** Returns a further line with the paint and amount of `line`, for use in a mix. */
export function copyPaintLine(line: PaintLine, lineId: string): PaintLine {
  return { ...line, id: lineId, mixId: null, ratioParts: null, notes: '' };
}

export function getMixesAvailableForPaint(recipe: Recipe, paintId: string): Mix[] {
  const paintLines = recipe.lines.filter(line => line.kind === 'paint' && line.paint.id === paintId);
  return recipe.mixes.filter(mix => paintLines.every(line => line.mixId !== mix.id));
}

/**
 * Appends a mix of another pour under new ids, unless `recipe` has a mix with its name.
 * Returns null if the result would exceed MAX_LINE_COUNT.
 */
export function appendSavedMix(
  recipe: Recipe,
  { mix, lines }: SavedMix,
  createId: () => string,
): Recipe | null {
  if (findMixByName(recipe, mix.name)) return recipe;
  if (!canAppendLines(recipe, lines.length)) return null;
  const copy = copyRecipe({ lines, mixes: [mix] }, createId);
  return { lines: [...recipe.lines, ...copy.lines], mixes: [...recipe.mixes, ...copy.mixes] };
}

/** Calls appendSavedMix for each of `houseMediums` that one of `lines` uses. */
export function appendUsedHouseMediums(
  recipe: Recipe,
  lines: RecipeLine[],
  houseMediums: SavedMix[],
  createId: () => string,
): Recipe | null {
  return houseMediums
    .filter(({ mix }) => lines.some(line => usesHouseMedium(line, mix)))
    .reduce<Recipe | null>(
      (result, savedMix) => result && appendSavedMix(result, savedMix, createId),
      recipe,
    );
}
