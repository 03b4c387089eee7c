import { buildNonPaintLine, buildPaintLine } from '../../dev/testing/builders';
import { createLineInput, parseLineInput, stepAmount } from './lineInput';

const PAINT_LINE = buildPaintLine({ amount: 2.5, ratioParts: 1.5, notes: 'Thin' });
const MEDIUM_LINE = buildNonPaintLine({ amountUnit: 'g', isPerCup: true });

function parseChanges(line, changes, decimalSeparator = '.') {
  return parseLineInput(line, { ...createLineInput(line, decimalSeparator), ...changes }, decimalSeparator);
}

describe('parseLineInput', () => {
  it.each([PAINT_LINE, MEDIUM_LINE, buildNonPaintLine({ kind: 'water', amount: null })])(
    'returns an equal $kind line for unchanged input',
    line => {
      expect(parseChanges(line, {}, ',')).toEqual(line);
    },
  );

  describe.each(['.', ','])('with the decimal separator "%s"', decimalSeparator => {
    it.each([
      ['2,5', 2.5],
      ['2.5', 2.5],
      [' 2.5 ', 2.5],
      ['2 1/2', 2.5],
      ['2½', 2.5],
      ['.5', 0.5],
      ['1/2', 0.5],
      ['¾', 0.75],
    ])('parses the amount "%s"', (amount, expectedAmount) => {
      expect(parseChanges(PAINT_LINE, { amount }, decimalSeparator).amount).toBe(expectedAmount);
    });
  });

  it.each([
    ['.', 1000],
    [',', 1],
  ])('parses "1,000" by the decimal separator "%s"', (decimalSeparator, expectedAmount) => {
    expect(parseChanges(PAINT_LINE, { amount: '1,000' }, decimalSeparator).amount).toBe(expectedAmount);
  });

  it.each(['', '0', '-1', '1/0', '3-4', '2 oz', '1e9', '100001'])('rejects the amount "%s"', amount => {
    expect(parseChanges(PAINT_LINE, { amount })).toBeNull();
  });

  it.each([
    ['ratio parts of 0', { ratioParts: '0' }],
    ['a label of 61 characters', { label: 'a'.repeat(61) }],
    ['a note of 501 characters', { notes: 'a'.repeat(501) }],
  ])('rejects %s', (_description, changes) => {
    expect(parseChanges(MEDIUM_LINE, changes)).toBeNull();
  });

  it('clears the hidden ratio when the unit is parts', () => {
    expect(parseChanges(PAINT_LINE, { amountUnit: 'parts' }).ratioParts).toBeNull();
  });

  it('ignores the hidden amount of an "As needed" line', () => {
    expect(parseChanges(MEDIUM_LINE, { amount: '3-4', isAsNeeded: true }).amount).toBeNull();
  });
});

describe('stepAmount', () => {
  it.each([
    [20, 'g', 1, 25],
    [1, 'ml', 1, 5],
    [22, 'g', -1, 20],
    [1.3333, 'cup', -1, 0.3333],
    [1, 'drops', -1, null],
    [100_000, 'g', 1, null],
  ])('steps %d %s in direction %d to %p', (amount, unit, direction, expectedAmount) => {
    expect(stepAmount(amount, unit, direction)).toBe(expectedAmount);
  });
});
