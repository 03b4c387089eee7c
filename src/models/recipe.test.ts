import { buildNonPaintLine, buildPaint, buildPaintLine } from '../../dev/testing/builders';
import { createRange } from '../utils/arrays';
import { getHouseMediums, getSwatchHexes, recipeSchema } from './recipe';

describe('recipeSchema', () => {
  it.each([
    ['a line without paint or amount', [buildNonPaintLine({ amount: null })]],
    ['an amount of 100,000', [buildPaintLine({ amount: 100_000 })]],
    ['100 lines', createRange(100).map(() => buildPaintLine())],
  ])('accepts %s', (_description, lines) => {
    expect(recipeSchema.safeParse({ lines, mixes: [] }).success).toBe(true);
  });

  it.each([
    ['a paint line without an amount', [buildPaintLine({ amount: null })]],
    ['an amount of 0', [buildPaintLine({ amount: 0 })]],
    ['an amount above 100,000', [buildPaintLine({ amount: 100_001 })]],
    ['ratio parts of 0', [buildPaintLine({ ratioParts: 0 })]],
    ['101 lines', createRange(101).map(() => buildPaintLine())],
  ])('rejects %s', (_description, lines) => {
    expect(recipeSchema.safeParse({ lines, mixes: [] }).success).toBe(false);
  });
});

describe('getHouseMediums', () => {
  it('returns only the mixes without paint', () => {
    const mixes = [
      { id: 'tint', name: 'Tint' },
      { id: 'base', name: 'Base' },
    ];
    const lines = [
      buildPaintLine({ mixId: 'tint' }),
      ...['tint', 'base', 'base'].map(mixId => buildNonPaintLine({ mixId })),
    ];
    expect(getHouseMediums({ lines, mixes })).toEqual([{ id: 'base', name: 'Base' }]);
  });
});

describe('getSwatchHexes', () => {
  it('omits repeated and missing swatches', () => {
    const lines = ['#FFFFFF', null, '#000000', '#FFFFFF'].map(swatchHex =>
      buildPaintLine({ paint: buildPaint({ swatchHex }) }),
    );
    expect(getSwatchHexes(lines)).toEqual(['#FFFFFF', '#000000']);
  });
});
