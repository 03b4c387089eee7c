import fc from 'fast-check';
import { buildNonPaintLine, buildPaintLine, buildSurface } from '../../dev/testing/builders';
import { AMOUNT_UNITS } from './recipe';
import { findOversizedLine, getScaleFactor, scaleRecipe } from './scaling';

const buildRecipe = (amount, amountUnit) => ({ lines: [buildPaintLine({ amount, amountUnit })], mixes: [] });
const scaleAmount = (amount, unit, scaleFactor) =>
  scaleRecipe(buildRecipe(amount, unit), scaleFactor).lines[0].amount;

const amountArbitrary = fc.integer({ min: 1, max: 10_000_000 }).map(value => value / 10_000);
const lengthArbitrary = fc.integer({ min: 1, max: 2000 }).map(value => value / 4);
const surfaceArbitrary = fc
  .record({
    shape: fc.constantFrom('rectangle', 'circle', 'oval'),
    width: lengthArbitrary,
    height: lengthArbitrary,
    diameter: lengthArbitrary,
    depth: fc.option(lengthArbitrary),
  })
  .map(values => buildSurface(values));

function convertToCentimeters(surface) {
  const lengths = ['width', 'height', 'diameter', 'depth'].map(key => [
    key,
    surface[key] && surface[key] * 2.54,
  ]);
  return { ...surface, ...Object.fromEntries(lengths), unit: 'cm' };
}

describe('getScaleFactor', () => {
  const source = buildSurface({ width: 10, height: 20 });
  const target = buildSurface({ width: 16, height: 20 });

  it('divides the target area by the source area', () => {
    expect(getScaleFactor(source, target)).toBe(1.6);
  });

  it('counts the sides when both surfaces have a depth', () => {
    expect(getScaleFactor({ ...source, depth: 1 }, { ...target, depth: 0.75 })).toBeCloseTo(374 / 260, 8);
  });

  it('ignores the sides when only one surface has a depth', () => {
    expect(getScaleFactor(source, { ...target, depth: 2 })).toBe(1.6);
    expect(getScaleFactor({ ...source, depth: 2 }, target)).toBe(1.6);
  });

  it('treats an oval as an ellipse', () => {
    expect(getScaleFactor(source, { ...source, shape: 'oval' })).toBeCloseTo(Math.PI / 4, 8);
  });

  it.each([{ width: null }, { shape: 'other' }])('returns null if either surface has %j', overrides => {
    expect(getScaleFactor({ ...source, ...overrides }, target)).toBeNull();
    expect(getScaleFactor(source, { ...target, ...overrides })).toBeNull();
  });

  it('is exactly 1 for the same surface in inches and centimeters', () => {
    const property = fc.property(surfaceArbitrary, surface => {
      expect(getScaleFactor(surface, convertToCentimeters(surface))).toBe(1);
    });
    fc.assert(property, { seed: 1 });
  });

  it('agrees in inches and centimeters', () => {
    const property = fc.property(surfaceArbitrary, surfaceArbitrary, (first, second) => {
      const metricFactor = getScaleFactor(convertToCentimeters(first), convertToCentimeters(second));
      expect(metricFactor / getScaleFactor(first, second)).toBeCloseTo(1, 9);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('scaleRecipe', () => {
  it.each([
    [6, 'oz', 1.6, 9.6],
    [20, 'g', 2.22, 44],
    [25, 'ml', 1.5, 38],
    [3, 'drops', 1.6, 5],
    [1, 'tsp', 2.222, 2.22],
  ])('scales %d %s by %d to %d', (amount, unit, scaleFactor, expectedAmount) => {
    expect(scaleAmount(amount, unit, scaleFactor)).toBe(expectedAmount);
  });

  it.each([
    ['g', 0.1],
    ['drops', 1],
    ['cup', 0.01],
  ])('never rounds %s below %d', (unit, expectedAmount) => {
    expect(scaleAmount(1, unit, 0.0001)).toBe(expectedAmount);
  });

  it.each(['g', 'ml'])('rounds %s to 0.1 below 10', unit => {
    expect(scaleAmount(4, unit, 2.36)).toBe(9.4);
  });

  it.each(['g', 'ml'])('rounds %s to 1 from 10', unit => {
    expect(scaleAmount(4, unit, 2.6)).toBe(10);
  });

  it('does not scale parts', () => {
    expect(scaleAmount(0.5, 'parts', 1.6)).toBe(0.5);
  });

  it('retains a line without an amount', () => {
    const recipe = { lines: [buildNonPaintLine({ amount: null, amountUnit: 'ml' })], mixes: [] };
    expect(scaleRecipe(recipe, 2)).toEqual(recipe);
  });

  it('changes nothing at a factor of 1', () => {
    const property = fc.property(amountArbitrary, fc.constantFrom(...AMOUNT_UNITS), (amount, unit) => {
      expect(scaleAmount(amount, unit, 1)).toBe(amount);
    });
    fc.assert(property, { seed: 1 });
  });

  it('retains proportions within one rounding step', () => {
    const roundingSteps = { g: 1, ml: 1, drops: 1, oz: 0.01, tsp: 0.01, tbsp: 0.01, cup: 0.01 };
    const unitArbitrary = fc.constantFrom(...Object.keys(roundingSteps));
    const factorArbitrary = fc.double({ min: 0.01, max: 50, noNaN: true });
    const property = fc.property(
      amountArbitrary,
      unitArbitrary,
      factorArbitrary,
      (amount, unit, scaleFactor) => {
        const error = Math.abs(scaleAmount(amount, unit, scaleFactor) - amount * scaleFactor);
        expect(error).toBeLessThanOrEqual(roundingSteps[unit]);
      },
    );
    fc.assert(property, { seed: 1 });
  });
});

describe('findOversizedLine', () => {
  it('accepts the maximum amount', () => {
    expect(findOversizedLine(buildRecipe(100_000, 'g'))).toBeUndefined();
  });

  it('returns a line above the maximum amount', () => {
    expect(findOversizedLine(buildRecipe(100_001, 'g'))).toMatchObject({ amount: 100_001 });
  });
});
