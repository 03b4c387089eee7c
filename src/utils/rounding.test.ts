import { roundAboveZero, roundDecimal } from './rounding';

it.each([
  [4.35, 1, 4.4],
  [1.005, 2, 1.01],
  [30.48, 1, 30.5],
])('rounds %d to %d decimals as %d', (value, decimalCount, expectedValue) => {
  expect(roundDecimal(value, decimalCount)).toBe(expectedValue);
});

it('rounds a small positive value to the smallest increment', () => {
  expect(roundAboveZero(0.01, 1)).toBe(0.1);
});
