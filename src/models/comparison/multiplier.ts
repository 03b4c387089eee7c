import { roundDecimal } from '../../utils/rounding';
import type { AmountUnit } from '../recipe';
import { roundAmount } from '../scaling';
import type { LinePair } from './linePairs';

const BISECTION_COUNT = 40;

type AmountPair = { earlier: number; later: number; unit: AmountUnit; isPaint: boolean };

function listMeasuredAmounts(linePairs: LinePair[]): AmountPair[] {
  return linePairs.flatMap(({ earlier, later }) => {
    const unit = later.amountUnit;
    if (earlier.amount === null || later.amount === null) return [];
    if (unit === 'parts' || unit !== earlier.amountUnit) return [];
    return { earlier: earlier.amount, later: later.amount, unit, isPaint: later.kind === 'paint' };
  });
}

/** Returns the smallest multiplier with which `earlier` rounds to `later`. */
function findMinMultiplier({ earlier, later, unit }: AmountPair): number {
  let lowerBound = 0;
  let upperBound = later / earlier;
  for (let index = 0; index < BISECTION_COUNT; index += 1) {
    const midpoint = (lowerBound + upperBound) / 2;
    if (roundAmount(earlier * midpoint, unit) < later) lowerBound = midpoint;
    else upperBound = midpoint;
  }
  return upperBound;
}

/** Round numbers come first, because they are the likeliest to have been typed. */
function listCandidates(amounts: AmountPair[]): number[] {
  const ratios = amounts.map(({ earlier, later }) => later / earlier);
  return [
    ...ratios.map(ratio => roundDecimal(ratio, 1)),
    ...ratios.map(ratio => roundDecimal(ratio, 2)),
    // Each amount permits an interval of multipliers, and overlapping intervals share a lower bound.
    ...amounts.map(findMinMultiplier),
  ];
}

/**
 * Returns the multiplier that accounts for most measured amounts, because a repeat does not store its own.
 * Returns 1 unless most measured paints changed: more silicone alone is an experiment, not a larger batch.
 */
export function inferMultiplier(linePairs: LinePair[]): number {
  const amounts = listMeasuredAmounts(linePairs);
  const paintAmounts = amounts.filter(amount => amount.isPaint);
  const changedPaintCount = paintAmounts.filter(({ earlier, later }) => earlier !== later).length;
  if (changedPaintCount <= paintAmounts.length / 2) return 1;

  let best = { multiplier: 1, matchCount: amounts.length / 2 };
  for (const multiplier of listCandidates(amounts)) {
    const matches = amounts.filter(
      ({ earlier, later, unit }) => roundAmount(earlier * multiplier, unit) === later,
    );
    if (matches.length > best.matchCount) best = { multiplier, matchCount: matches.length };
  }
  return best.multiplier;
}
