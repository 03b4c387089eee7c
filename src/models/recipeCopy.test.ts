import { randomUUID } from 'node:crypto';
import { buildRecipe } from '../../dev/testing/recipeLayout';
import { copyRecipe } from './recipeCopy';

describe('copyRecipe', () => {
  const recipe = buildRecipe([{ sea: ['blue', 'gray'] }, 'white']);
  const copy = copyRecipe(recipe, randomUUID);

  it('reuses no line or mix id', () => {
    const ids = [recipe, copy].flatMap(({ lines, mixes }) => [...lines, ...mixes]).map(({ id }) => id);
    expect(new Set(ids).size).toBe(8);
  });

  it('links the copied lines to the copied mix', () => {
    expect(copy.lines.map(line => line.mixId)).toEqual([copy.mixes[0].id, copy.mixes[0].id, null]);
  });

  it('retains every other value of a line', () => {
    expect({ ...copy.lines[2], id: 'white' }).toEqual(recipe.lines[2]);
  });
});
