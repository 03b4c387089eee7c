import { getYearlySavingPercent, isEntitlementValid } from './subscription';

const DAY_MS = 86_400_000;
const CHECKED_AT = 100 * DAY_MS;

describe('isEntitlementValid', () => {
  it.each([
    ['exactly 7 days after', 7 * DAY_MS, true],
    ['more than 7 days after', 7 * DAY_MS + 1, false],
    ['one day before', -DAY_MS, true],
    ['more than one day before', -DAY_MS - 1, false],
  ])('evaluates an active entitlement %s checkedAt', (_description, offsetMs, expectedResult) => {
    expect(isEntitlementValid({ active: true, checkedAt: CHECKED_AT }, CHECKED_AT + offsetMs)).toBe(
      expectedResult,
    );
  });

  it('returns false for an inactive entitlement', () => {
    expect(isEntitlementValid({ active: false, checkedAt: CHECKED_AT }, CHECKED_AT)).toBe(false);
  });
});

describe('getYearlySavingPercent', () => {
  it.each([
    [29.99, 3.99, 37],
    [48, 5, 20],
    [60, 5, null],
  ])('compares %d a year with %d a month as %j', (yearlyPrice, monthlyPrice, expectedPercent) => {
    const plans = [
      { id: 'yearly', price: yearlyPrice },
      { id: 'monthly', price: monthlyPrice },
    ];
    expect(getYearlySavingPercent(plans)).toBe(expectedPercent);
  });

  it('returns null without a monthly plan', () => {
    expect(getYearlySavingPercent([{ id: 'yearly', price: 30 }])).toBeNull();
  });
});
