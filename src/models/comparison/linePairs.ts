import { pairItems } from '../../utils/pairItems';
import { normalizeText } from '../../utils/textNormalization';
import { getMixLines, type Mix, type Recipe, type RecipeLine } from '../recipe';

export type Pair<Value> = { earlier: Value; later: Value };

/** One ingredient in two recipes. `isMoved` is true if its mix or its `isPerCup` value differs. */
export type LinePair = Pair<RecipeLine> & { isMoved: boolean };

function getIngredientKey(line: RecipeLine): string {
  return `${line.kind}\n${line.kind === 'paint' ? line.paint.id : normalizeText(line.label)}`;
}

function createMixEntries(recipe: Recipe) {
  return recipe.mixes.map(mix => ({
    mix,
    nameKey: normalizeText(mix.name),
    contentKey: getMixLines(recipe, mix.id).map(getIngredientKey).sort().join('\n'),
  }));
}

/** Pairs mixes that have the same name or the same ingredients. */
export function pairMixes(earlier: Recipe, later: Recipe): Pair<Mix>[] {
  const entries = pairItems(createMixEntries(earlier), createMixEntries(later), [
    entry => `${entry.nameKey}\n${entry.contentKey}`,
    entry => entry.nameKey,
    entry => entry.contentKey,
  ]);
  return [...entries].map(([laterEntry, earlierEntry]) => ({
    earlier: earlierEntry.mix,
    later: laterEntry.mix,
  }));
}

function createLineEntry(line: RecipeLine, mixId: string | null) {
  const isPerCup = line.kind !== 'paint' && line.isPerCup;
  return { line, groupKey: mixId ?? `isPerCup=${isPerCup}` };
}

/** Returns the lines that both recipes have, in the order of `later`. */
export function pairLines(earlier: Recipe, later: Recipe): LinePair[] {
  const laterMixIds = new Map(pairMixes(earlier, later).map(pair => [pair.earlier.id, pair.later.id]));
  const earlierEntries = earlier.lines.map(line =>
    createLineEntry(line, line.mixId && (laterMixIds.get(line.mixId) ?? line.mixId)),
  );
  const laterEntries = later.lines.map(line => createLineEntry(line, line.mixId));
  const pairedEntries = pairItems(earlierEntries, laterEntries, [
    entry => `${getIngredientKey(entry.line)}\n${entry.groupKey}`,
    entry => getIngredientKey(entry.line),
  ]);
  return laterEntries.flatMap(entry => {
    const earlierEntry = pairedEntries.get(entry);
    if (!earlierEntry) return [];
    return {
      earlier: earlierEntry.line,
      later: entry.line,
      isMoved: earlierEntry.groupKey !== entry.groupKey,
    };
  });
}
