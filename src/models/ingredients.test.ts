import { buildNonPaintLine } from '../../dev/testing/builders';
import { createIngredient, getRunningTotal } from './ingredients';

function getRunningTotals(...quantities) {
  const ingredients = quantities.map(([amount, amountUnit]) =>
    createIngredient(buildNonPaintLine({ amount, amountUnit })),
  );
  return ingredients.map((_, index) => getRunningTotal(ingredients, index));
}

describe('getRunningTotal', () => {
  it('adds amounts in one unit', () => {
    expect(getRunningTotals([44, 'g'], [11, 'g'], [110, 'g'])).toEqual([44, 55, 165]);
  });

  it('skips drops and lines without an amount', () => {
    expect(getRunningTotals([0.1, 'oz'], [2, 'drops'], [0.2, 'oz'], [null, 'oz'])).toEqual([
      0.1,
      null,
      0.3,
      null,
    ]);
  });

  it('stops at a second unit', () => {
    expect(getRunningTotals([20, 'g'], [10, 'ml'], [5, 'g'])).toEqual([20, null, null]);
  });
});
