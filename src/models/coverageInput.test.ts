import { toCoverageInput, toCoverageRate } from './coverageInput';
import { DEFAULT_COVERAGE_RATE } from './settings';

describe.each([
  ['in', 25],
  ['cm', 18.34],
])('coverage input for %s', (unit, defaultInput) => {
  it(`displays the default rate as ${defaultInput}`, () => {
    expect(toCoverageInput(DEFAULT_COVERAGE_RATE, unit)).toBe(defaultInput);
  });

  it(`converts ${defaultInput} to 0.1834 ml/cm²`, () => {
    expect(toCoverageRate(defaultInput, unit)).toBeCloseTo(0.1834, 4);
  });
});
