import { dequal } from 'dequal';
import type { Pour } from '../pour';
import { getVisibleRatio, type Mix, type RecipeLine } from '../recipe';
import { convertLength, type LengthUnit, type Surface } from '../surface';
import { hasEqualAmounts, pairScaledLines, traceAmountOrigins } from './amountOrigins';
import { pairMixes, type LinePair, type Pair } from './linePairs';

const COMPARED_PROPERTIES = ['technique', 'surfaceType', 'size'] as const;

export type ComparedProperty = (typeof COMPARED_PROPERTIES)[number];

/** `line` is from the later attempt, unless it was removed. Earlier amounts are scaled. */
export type LineChange =
  | { kind: 'added' | 'removed'; line: RecipeLine }
  | { kind: 'edited'; line: RecipeLine; earlierLine: RecipeLine; isAmountChanged: boolean; isMoved: boolean }
  | ({ kind: 'ratio'; line: RecipeLine } & Pair<number | null>);

export type Comparison = {
  scaleFactor: number;
  /** True if `scaleFactor` is not 1 and was inferred from the amounts, because an area is unknown. */
  hasMultiplier: boolean;
  changedProperties: ComparedProperty[];
  unchangedProperties: ComparedProperty[];
  lineChanges: LineChange[];
  unchangedLines: RecipeLine[];
  renamedMixes: Pair<Mix>[];
  /** The paint lines that both attempts have, in the order of each. Null if their cups are in the same order. */
  orderChange: Pair<RecipeLine[]> | null;
};

/** The result has its lengths in `targetUnit`, and equates a square with a rectangle of the same size. */
function getComparableSize({ shape, unit, width, height, diameter, depth }: Surface, targetUnit: LengthUnit) {
  const lengths = [width, height, diameter, depth].map(length =>
    length === null ? null : convertLength(length, unit, targetUnit),
  );
  return { lengths, shape: shape === 'square' && width !== null ? 'rectangle' : shape };
}

/** Conversion rounds, so 40 cm becomes 15.7 in but 15.7 in becomes 39.9 cm. Equality in either unit suffices. */
function hasEquivalentSize(first: Surface, second: Surface): boolean {
  return [first.unit, second.unit].some(unit =>
    dequal(getComparableSize(first, unit), getComparableSize(second, unit)),
  );
}

const EQUALITY_CHECKS: Record<ComparedProperty, (earlier: Pour, later: Pour) => boolean> = {
  technique: (earlier, later) => earlier.techniqueId === later.techniqueId,
  surfaceType: (earlier, later) => earlier.surface.type === later.surface.type,
  size: (earlier, later) => hasEquivalentSize(earlier.surface, later.surface),
};

function getRatioChanges(pair: LinePair): LineChange[] {
  const earlier = getVisibleRatio(pair.earlier);
  const later = getVisibleRatio(pair.later);
  return earlier === later ? [] : [{ kind: 'ratio', line: pair.later, earlier, later }];
}

function getOrderChange(earlierLines: RecipeLine[], linePairs: LinePair[]): Comparison['orderChange'] {
  const laterOrder = linePairs.filter(pair => pair.later.kind === 'paint' && !pair.isMoved);
  const earlierOrder = earlierLines.flatMap(line => laterOrder.filter(pair => pair.earlier === line));
  // A mix is poured as one cup, so the order of its own lines is irrelevant.
  const getCupId = ({ later }: LinePair) => later.mixId ?? later.id;
  if (dequal(earlierOrder.map(getCupId), laterOrder.map(getCupId))) return null;
  return { earlier: earlierOrder.map(pair => pair.earlier), later: laterOrder.map(pair => pair.later) };
}

/** Returns what differs between two of `attempts`. An amount that only scaling and rounding altered is unchanged. */
export function compareAttempts(earlier: Pour, later: Pour, attempts: Pour[]): Comparison {
  const { scaleFactor, hasMultiplier, scaledLines, linePairs } = pairScaledLines(earlier, later);
  const earlierOriginIds = traceAmountOrigins(earlier, attempts);
  const laterOriginIds = traceAmountOrigins(later, attempts);

  function getLineChanges(line: RecipeLine): LineChange[] {
    const pair = linePairs.find(candidate => candidate.later === line);
    if (!pair) return [{ kind: 'added', line }];
    const hasCommonOrigin = earlierOriginIds.get(pair.earlier.id) === laterOriginIds.get(line.id);
    const isAmountChanged = !hasEqualAmounts(pair) && !hasCommonOrigin;
    if (!isAmountChanged && !pair.isMoved) return getRatioChanges(pair);
    return [
      { kind: 'edited', line, earlierLine: pair.earlier, isAmountChanged, isMoved: pair.isMoved },
      ...getRatioChanges(pair),
    ];
  }

  function isUnchanged(property: ComparedProperty): boolean {
    return EQUALITY_CHECKS[property](earlier, later);
  }

  const removals = scaledLines
    .filter(line => !linePairs.some(pair => pair.earlier === line))
    .map((line): LineChange => ({ kind: 'removed', line }));

  return {
    scaleFactor,
    hasMultiplier,
    changedProperties: COMPARED_PROPERTIES.filter(property => !isUnchanged(property)),
    unchangedProperties: COMPARED_PROPERTIES.filter(isUnchanged),
    lineChanges: [...later.recipe.lines.flatMap(getLineChanges), ...removals],
    unchangedLines: later.recipe.lines.filter(line => getLineChanges(line).length === 0),
    renamedMixes: pairMixes(earlier.recipe, later.recipe).filter(
      pair => pair.earlier.name !== pair.later.name,
    ),
    orderChange: getOrderChange(scaledLines, linePairs),
  };
}
