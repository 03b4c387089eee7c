import fc from 'fast-check';
import { formatNumberInput, parseOptionalQuantity, parseQuantity } from './numberParsing';

const MAX_VALUE = 100_000;

describe.each(['.', ','])('parseQuantity with decimalSeparator %j', decimalSeparator => {
  it.each([
    ['2,5', 2.5],
    ['2.5', 2.5],
    [' 2.5 ', 2.5],
    ['2 1/2', 2.5],
    ['2-1/2', 2.5],
    ['2½', 2.5],
    ['٢٫٥', 2.5],
    ['2.', 2],
    ['.5', 0.5],
    ['1/2', 0.5],
    ['¾', 0.75],
    ['1/16', 0.0625],
    ['0.125', 0.125],
    ['0,125', 0.125],
    ['1,200.5', 1200.5],
    ['1.200,5', 1200.5],
    ['1 200', 1200],
  ])('parses %j as %d', (input, expectedValue) => {
    expect(parseQuantity(input, decimalSeparator, MAX_VALUE)).toEqual({
      isValid: true,
      value: expectedValue,
    });
  });

  it.each([
    [' ', 'required'],
    ['0', 'zero'],
    ['-1', 'negative'],
    ['1/0', 'zeroDenominator'],
    ['3-4', 'range'],
    ['2 oz', 'notNumber'],
    ['1e9', 'notNumber'],
    ['1.2.3', 'notNumber'],
    ['2 5', 'notNumber'],
    ['.', 'notNumber'],
    ['100001', 'tooLarge'],
    ['0.00001', 'tooManyDecimals'],
  ])('rejects %j with %s', (input, errorCode) => {
    expect(parseQuantity(input, decimalSeparator, MAX_VALUE)).toEqual({ isValid: false, errorCode });
  });

  it('parses the result of formatNumberInput to the same value', () => {
    const quantity = fc.integer({ min: 1, max: MAX_VALUE * 1000 }).map(thousandths => thousandths / 1000);
    const property = fc.property(quantity, value => {
      expect(
        parseQuantity(formatNumberInput(value, decimalSeparator), decimalSeparator, MAX_VALUE).value,
      ).toBe(value);
    });
    fc.assert(property, { seed: 1 });
  });
});

it.each([
  ['1,000', '.', 1000],
  ['1,000', ',', 1],
  ['1.000', ',', 1000],
  ['1.000', '.', 1],
])('parses %j with decimalSeparator %j as %d', (input, decimalSeparator, expectedValue) => {
  expect(parseQuantity(input, decimalSeparator, MAX_VALUE).value).toBe(expectedValue);
});

it('parses a blank optional quantity as null', () => {
  expect(parseOptionalQuantity(' ', '.', MAX_VALUE)).toEqual({ isValid: true, value: null });
});
