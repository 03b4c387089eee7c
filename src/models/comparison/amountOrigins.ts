import type { Pour } from '../pour';
import { getScaleFactor, scaleRecipe } from '../scaling';
import { pairLines, type LinePair } from './linePairs';
import { inferMultiplier } from './multiplier';

/** Pairs the lines of two attempts, after scaling the amounts of `earlier` to the size of `later`. */
export function pairScaledLines(earlier: Pour, later: Pour) {
  const areaFactor = getScaleFactor(earlier.surface, later.surface);
  const scaleFactor = areaFactor ?? inferMultiplier(pairLines(earlier.recipe, later.recipe));
  const scaledRecipe = scaleRecipe(earlier.recipe, scaleFactor);
  return {
    scaleFactor,
    hasMultiplier: areaFactor === null && scaleFactor !== 1,
    scaledLines: scaledRecipe.lines,
    linePairs: pairLines(scaledRecipe, later.recipe),
  };
}

export function hasEqualAmounts({ earlier, later }: LinePair): boolean {
  return (
    earlier.amount === later.amount && (later.amount === null || earlier.amountUnit === later.amountUnit)
  );
}

/** Returns the oldest attempt that, when scaled, reproduces the most amounts of `attempt`. */
function findSource(attempt: Pour, attempts: Pour[]) {
  const candidates = attempts
    .filter(pour => pour.createdAt < attempt.createdAt)
    .map(pour => ({ pour, equalPairs: pairScaledLines(pour, attempt).linePairs.filter(hasEqualAmounts) }));
  return candidates.sort(
    (first, second) =>
      second.equalPairs.length - first.equalPairs.length || first.pour.createdAt - second.pour.createdAt,
  )[0];
}

/**
 * Maps each line id of `attempt` to the id of the line where its amount was last typed. Each repeat rounds,
 * so 3 drops can return to the same size as 4, and no tolerance distinguishes that from an added drop.
 */
export function traceAmountOrigins(attempt: Pour, attempts: Pour[]): Map<string, string> {
  const originIds = new Map(attempt.recipe.lines.map(line => [line.id, line.id]));
  const source = findSource(attempt, attempts);
  if (!source) return originIds;

  const sourceOriginIds = traceAmountOrigins(source.pour, attempts);
  for (const { earlier, later } of source.equalPairs) {
    originIds.set(later.id, sourceOriginIds.get(earlier.id) ?? earlier.id);
  }
  return originIds;
}
