import { pairItems } from '../../utils/pairItems';
import { normalizeText } from '../../utils/textNormalization';
import { getMixLines, getProductKey, isPerCupLine, type Mix, type Recipe, type RecipeLine } from '../recipe';

export type Pair<Value> = { earlier: Value; later: Value };

/** One ingredient in two recipes. `isMoved` is true if its mix or its `isPerCup` value differs. */
export type LinePair = Pair<RecipeLine> & { isMoved: boolean };

function createMixEntries(recipe: Recipe) {
  return recipe.mixes.map(mix => ({
    mix,
    nameKey: normalizeText(mix.name),
    contentKey: getMixLines(recipe, mix.id).map(getProductKey).sort().join('\n'),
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

/** `groupKey` is equal for the lines of one mix, for all per-cup lines, and for all other lines. */
function createLineEntry(line: RecipeLine, mixId: string | null) {
  return { line, groupKey: mixId ?? `isPerCup=${isPerCupLine(line)}` };
}

/** Returns the lines that both recipes have, in the order of `later`. */
export function pairLines(earlier: Recipe, later: Recipe): LinePair[] {
  const laterMixIds = new Map(pairMixes(earlier, later).map(pair => [pair.earlier.id, pair.later.id]));
  // An earlier mix takes the id of its paired mix, so that the lines of both have one groupKey.
  const earlierEntries = earlier.lines.map(line =>
    createLineEntry(line, line.mixId === null ? null : (laterMixIds.get(line.mixId) ?? line.mixId)),
  );
  const laterEntries = later.lines.map(line => createLineEntry(line, line.mixId));
  const pairedEntries = pairItems(earlierEntries, laterEntries, [
    entry => `${getProductKey(entry.line)}\n${entry.groupKey}`,
    entry => getProductKey(entry.line),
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
