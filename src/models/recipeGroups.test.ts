import { buildNonPaintLine, buildPaintLine } from '../../dev/testing/builders';
import { buildRecipe } from '../../dev/testing/recipeLayout';
import { getRecipeGroups, getTotalQuantity } from './recipeGroups';

describe('getRecipeGroups', () => {
  it('starts a group at each mix boundary', () => {
    const groups = getRecipeGroups(buildRecipe(['red', 'gold', { sea: ['blue', 'gray'] }, 'white']));
    expect(groups.map(({ mix, lines }) => [mix?.id, lines.length])).toEqual([
      [undefined, 2],
      ['sea', 2],
      [undefined, 1],
    ]);
  });
});

describe('getTotalQuantity', () => {
  const paintLine = buildPaintLine({ amount: 20, amountUnit: 'g' });

  it('adds amounts that share a unit', () => {
    const lines = [paintLine, buildPaintLine({ amount: 5, amountUnit: 'g' })];
    expect(getTotalQuantity(lines)).toEqual({ amount: 25, amountUnit: 'g' });
  });

  it('returns null for different units', () => {
    expect(getTotalQuantity([paintLine, buildPaintLine({ amountUnit: 'oz' })])).toBeNull();
  });

  it('ignores a line without an amount', () => {
    const lines = [paintLine, buildNonPaintLine({ amount: null, amountUnit: 'ml' })];
    expect(getTotalQuantity(lines)).toEqual({ amount: 20, amountUnit: 'g' });
  });
});
