import fc from 'fast-check';
import {
  buildNonPaintLine,
  buildPaint,
  buildPaintLine,
  buildPour,
  buildSurface,
} from '../../../dev/testing/builders';
import { AMOUNT_UNITS } from '../recipe';
import { copyRecipe } from '../recipeCopy';
import { getScaleFactor, scaleRecipe } from '../scaling';
import { compareAttempts } from './compareAttempts';

const PROPERTY_OPTIONS = { seed: 7, numRuns: 200 };
const UNSIZED_SURFACE = buildSurface({ width: null, height: null });
const PAINTS = { blue: buildPaint(), gold: buildPaint(), white: buildPaint() };

const buildColor = (name, amount = 20, mixId = null) =>
  buildPaintLine({ paint: PAINTS[name], amount, mixId });
const buildSilicone = amount =>
  buildNonPaintLine({ kind: 'additive', label: 'Silicone', amount, amountUnit: 'drops' });
const createId = () => crypto.randomUUID();

/** Uses each `mixId` of `lines` as the name of a mix. */
function buildAttempt(lines, overrides = {}) {
  const mixes = [...new Set(lines.flatMap(line => line.mixId ?? []))].map(id => ({ id, name: id }));
  return buildPour({ recipe: copyRecipe({ lines, mixes }, createId), ...overrides });
}

function buildRepeat(source, surface, scaleFactor = getScaleFactor(source.surface, surface)) {
  return buildPour({ surface, recipe: copyRecipe(scaleRecipe(source.recipe, scaleFactor), createId) });
}

function compareFirstAndLast(...attempts) {
  return compareAttempts(attempts[0], attempts.at(-1), attempts);
}

function compareLines(earlierLines, laterLines, overrides) {
  return compareFirstAndLast(buildAttempt(earlierLines, overrides), buildAttempt(laterLines, overrides));
}

describe('lines', () => {
  it('reports a replaced paint as added and removed', () => {
    expect(compareLines([buildColor('blue')], [buildColor('gold')]).lineChanges).toMatchObject([
      { kind: 'added', line: { paint: PAINTS.gold } },
      { kind: 'removed', line: { paint: PAINTS.blue } },
    ]);
  });

  it('reports one more drop', () => {
    expect(compareLines([buildSilicone(3)], [buildSilicone(4)]).lineChanges).toMatchObject([
      { isAmountChanged: true, earlierLine: { amount: 3 }, line: { amount: 4 } },
    ]);
  });

  it('reports an equal amount in another unit', () => {
    const { lineChanges } = compareLines([buildColor('blue')], [{ ...buildColor('blue'), amountUnit: 'ml' }]);
    expect(lineChanges).toMatchObject([{ isAmountChanged: true }]);
  });

  it('reports a changed ratio in addition to a changed amount', () => {
    const { lineChanges } = compareLines(
      [buildColor('blue')],
      [{ ...buildColor('blue', 30), ratioParts: 3 }],
    );
    expect(lineChanges).toMatchObject([
      { isAmountChanged: true },
      { kind: 'ratio', earlier: null, later: 3 },
    ]);
  });

  it('ignores the hidden ratio of a line in parts', () => {
    const line = { ...buildColor('blue'), amountUnit: 'parts' };
    expect(compareLines([line], [{ ...line, ratioParts: 3 }]).lineChanges).toEqual([]);
  });

  it('matches labels regardless of case', () => {
    const { unchangedLines } = compareLines([buildSilicone(3)], [{ ...buildSilicone(3), label: 'SILICONE' }]);
    expect(unchangedLines).toHaveLength(1);
  });

  it('reports a line that became per-cup', () => {
    const { lineChanges } = compareLines([buildSilicone(3)], [{ ...buildSilicone(3), isPerCup: true }]);
    expect(lineChanges).toMatchObject([{ isMoved: true, isAmountChanged: false }]);
  });
});

describe('mixes and order', () => {
  const buildTint = name => [buildColor('blue', 5, name), buildColor('white', 10, name)];

  it('distinguishes a base paint from the same paint in a mix', () => {
    const { lineChanges } = compareLines([buildColor('white', 60), ...buildTint('Sky')], buildTint('Sky'));
    expect(lineChanges).toMatchObject([{ kind: 'removed', line: { amount: 60 } }]);
  });

  it('reports a paint that joined a mix', () => {
    const { lineChanges } = compareLines(
      [...buildTint('Sky'), buildColor('gold')],
      [...buildTint('Sky'), buildColor('gold', 20, 'Sky')],
    );
    expect(lineChanges).toMatchObject([{ isMoved: true, line: { paint: PAINTS.gold } }]);
  });

  it('reports a renamed mix without its lines', () => {
    expect(compareLines(buildTint('Sky'), buildTint('Ice'))).toMatchObject({
      renamedMixes: [{ earlier: { name: 'Sky' }, later: { name: 'Ice' } }],
      lineChanges: [],
    });
  });

  it('reports reordered cups', () => {
    const lines = [buildColor('blue'), buildColor('gold')];
    expect(compareLines(lines, lines.toReversed()).orderChange).toMatchObject({
      earlier: [{ paint: PAINTS.blue }, { paint: PAINTS.gold }],
      later: [{ paint: PAINTS.gold }, { paint: PAINTS.blue }],
    });
  });

  it('ignores the order within a mix', () => {
    expect(compareLines(buildTint('Sky'), buildTint('Sky').reverse()).orderChange).toBeNull();
  });

  it('does not report an inserted paint as a new order', () => {
    expect(
      compareLines([buildColor('blue')], [buildColor('gold'), buildColor('blue')]).orderChange,
    ).toBeNull();
  });
});

describe('properties', () => {
  it.each([
    ['technique', { techniqueId: 'bloom' }],
    ['surfaceType', { surface: buildSurface({ type: 'tile' }) }],
    ['size', { surface: buildSurface({ shape: 'oval' }) }],
  ])('reports a changed %s', (property, overrides) => {
    expect(compareFirstAndLast(buildPour(), buildPour(overrides)).changedProperties).toEqual([property]);
  });

  it.each([
    [12, 30.5, []],
    [15.7, 40, []],
    [12, 30, ['size']],
  ])('compares a side of %d in with one of %d cm', (inches, centimeters, expected) => {
    const buildSquare = (side, unit) =>
      buildPour({ surface: buildSurface({ width: side, height: side, unit }) });
    const { changedProperties } = compareFirstAndLast(
      buildSquare(inches, 'in'),
      buildSquare(centimeters, 'cm'),
    );
    expect(changedProperties).toEqual(expected);
  });
});

describe('scaling', () => {
  const DOUBLE_SURFACE = buildSurface({ width: 16, height: 10 });

  it('reports an edited amount against the scaled earlier amount', () => {
    const { lineChanges } = compareFirstAndLast(
      buildAttempt([buildColor('blue', 20)]),
      buildAttempt([buildColor('blue', 41)], { surface: DOUBLE_SURFACE }),
    );
    expect(lineChanges).toMatchObject([{ earlierLine: { amount: 40 }, line: { amount: 41 } }]);
  });

  it('ignores the rounding of an attempt in between', () => {
    const original = buildAttempt([buildSilicone(3)], { surface: DOUBLE_SURFACE });
    const halfRepeat = buildRepeat(original, buildSurface());
    const { unchangedLines } = compareFirstAndLast(
      original,
      halfRepeat,
      buildRepeat(halfRepeat, DOUBLE_SURFACE),
    );
    expect(unchangedLines).toMatchObject([{ amount: 4 }]);
  });

  it('separates an edited amount from a multiplier', () => {
    const comparison = compareLines(
      [buildColor('blue', 20), buildColor('gold', 10), buildColor('white', 15)],
      [buildColor('blue', 30), buildColor('gold', 5), buildColor('white', 23)],
      { surface: UNSIZED_SURFACE },
    );
    expect(comparison).toMatchObject({
      hasMultiplier: true,
      scaleFactor: 1.5,
      lineChanges: [{ line: { paint: PAINTS.gold } }],
    });
  });

  it('does not infer a multiplier from an additive alone', () => {
    const comparison = compareLines([buildSilicone(3)], [buildSilicone(6)], { surface: UNSIZED_SURFACE });
    expect(comparison.hasMultiplier).toBe(false);
  });
});

describe('scaling alone', () => {
  const amountArbitrary = fc.integer({ min: 100, max: 20_000 }).map(hundredths => hundredths / 100);
  const linesArbitrary = fc
    .tuple(
      fc.array(fc.record({ amount: amountArbitrary, amountUnit: fc.constantFrom('g', 'ml', 'oz') }), {
        minLength: 1,
      }),
      fc.array(
        fc.record({ amount: fc.option(amountArbitrary), amountUnit: fc.constantFrom(...AMOUNT_UNITS) }),
      ),
    )
    .map(([paints, mediums]) => [...paints.map(buildPaintLine), ...mediums.map(buildNonPaintLine)]);
  const lengthArbitrary = fc.integer({ min: 2, max: 60 });
  const surfaceArbitrary = fc
    .record({
      shape: fc.constantFrom('rectangle', 'oval'),
      unit: fc.constantFrom('in', 'cm'),
      width: lengthArbitrary,
      height: lengthArbitrary,
      depth: fc.constantFrom(null, 1.5),
    })
    .map(buildSurface);

  it('changes no line between any two repeats of repeats', () => {
    const repeatsArbitrary = fc.array(fc.tuple(fc.nat(), surfaceArbitrary), { minLength: 1, maxLength: 5 });
    fc.assert(
      fc.property(linesArbitrary, repeatsArbitrary, fc.nat(), (lines, repeats, earlierIndex) => {
        const attempts = [buildAttempt(lines)];
        for (const [sourceIndex, surface] of repeats)
          attempts.push(buildRepeat(attempts[sourceIndex % attempts.length], surface));

        const comparison = compareAttempts(
          attempts[earlierIndex % repeats.length],
          attempts.at(-1),
          attempts,
        );

        expect(comparison).toMatchObject({ lineChanges: [], orderChange: null });
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('changes no line after a sequence of multipliers', () => {
    const percentArbitrary = fc.oneof(fc.integer({ min: 40, max: 80 }), fc.integer({ min: 125, max: 800 }));
    fc.assert(
      fc.property(
        linesArbitrary,
        fc.array(percentArbitrary, { minLength: 1, maxLength: 2 }),
        (lines, percents) => {
          const attempts = [buildAttempt(lines, { surface: UNSIZED_SURFACE })];
          for (const percent of percents)
            attempts.push(buildRepeat(attempts.at(-1), UNSIZED_SURFACE, percent / 100));

          expect(compareFirstAndLast(...attempts).lineChanges).toEqual([]);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});
