import { buildRecipe, getRecipeLayout } from '../../dev/testing/recipeLayout';
import { canMoveLineOrMix, moveLineOrMix } from './recipeOrder';

describe('moveLineOrMix', () => {
  const mix = { sea: ['blue', 'gray'] };

  it.each([
    ['moves a line past a whole mix', 'white', 1, [mix, 'white', 'gold']],
    ['moves a mix with its lines', 'sea', 1, ['white', 'gold', mix]],
    ['moves a line within its mix', 'gray', -1, ['white', { sea: ['gray', 'blue'] }, 'gold']],
    ['does not move a line out of its mix', 'gray', 1, ['white', mix, 'gold']],
    ['does not move the first line up', 'white', -1, ['white', mix, 'gold']],
  ])('%s', (_description, id, offset, expectedLayout) => {
    const recipe = moveLineOrMix(buildRecipe(['white', mix, 'gold']), id, offset);
    expect(getRecipeLayout(recipe)).toEqual(expectedLayout);
  });
});

describe('canMoveLineOrMix', () => {
  it.each([
    [-1, true],
    [1, false],
  ])('for the last line of a mix and offset %d, returns %p', (offset, expectedResult) => {
    expect(canMoveLineOrMix(buildRecipe([{ sea: ['blue', 'gray'] }, 'gold']), 'gray', offset)).toBe(
      expectedResult,
    );
  });
});
