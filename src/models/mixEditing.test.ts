import { randomUUID } from 'node:crypto';
import { buildNonPaintLine } from '../../dev/testing/builders';
import { buildRecipe, getRecipeLayout } from '../../dev/testing/recipeLayout';
import { createRange } from '../utils/arrays';
import {
  addLineToMix,
  appendSavedMix,
  getLinkableLines,
  getMixCandidateLines,
  getMixesAvailableForPaint,
  isMixNameTaken,
  linkMix,
  removeLineFromMix,
  unlinkMix,
} from './mixEditing';

const SEA_MIX = { id: 'sea', name: 'sea' };

describe('linkMix', () => {
  it('gathers the lines at the first of them, in pouring order', () => {
    const recipe = linkMix(buildRecipe(['white', 'blue', 'gold', 'gray']), SEA_MIX, ['gray', 'blue']);
    expect(getRecipeLayout(recipe)).toEqual(['white', { sea: ['blue', 'gray'] }, 'gold']);
  });

  it('clears isPerCup on a linked line', () => {
    const recipe = buildRecipe(['blue']);
    recipe.lines.push(buildNonPaintLine({ id: 'glue', isPerCup: true }));
    expect(linkMix(recipe, SEA_MIX, ['blue', 'glue']).lines[1].isPerCup).toBe(false);
  });

  it('creates no mix from one line', () => {
    const recipe = buildRecipe(['blue']);
    expect(linkMix(recipe, SEA_MIX, ['blue'])).toEqual(recipe);
  });

  it('replaces the lines of an existing mix', () => {
    const recipe = linkMix(buildRecipe([{ sea: ['blue', 'gray'] }, 'gold']), SEA_MIX, ['blue', 'gold']);
    expect(getRecipeLayout(recipe)).toEqual([{ sea: ['blue', 'gold'] }, 'gray']);
  });

  it('renames an existing mix', () => {
    const renamedMix = { id: 'sea', name: 'Ocean' };
    const recipe = linkMix(buildRecipe([{ sea: ['blue', 'gray'] }]), renamedMix, ['blue', 'gray']);
    expect(recipe.mixes).toEqual([renamedMix]);
  });

  it('relabels only the medium lines that refer to a renamed house medium', () => {
    const lines = [
      buildNonPaintLine({ id: 'glue', label: 'Glue', mixId: 'base' }),
      buildNonPaintLine({ id: 'varnish', label: 'Varnish', mixId: 'base' }),
      buildNonPaintLine({ label: 'GLUE' }),
      buildNonPaintLine({ label: 'Glue', kind: 'additive' }),
    ];
    const recipe = { lines, mixes: [{ id: 'base', name: 'Glue' }] };
    const renamedRecipe = linkMix(recipe, { id: 'base', name: 'Base' }, ['glue', 'varnish']);
    expect(renamedRecipe.lines.map(line => line.label)).toEqual(['Glue', 'Varnish', 'Base', 'Glue']);
  });

  it('relabels no line when the renamed mix has paint', () => {
    const recipe = buildRecipe([{ sea: ['blue', 'gray'] }]);
    recipe.lines.push(buildNonPaintLine({ label: 'sea' }));
    expect(linkMix(recipe, { id: 'sea', name: 'Ocean' }, ['blue', 'gray']).lines[2].label).toBe('sea');
  });
});

describe('unlinkMix', () => {
  it('retains the lines in position', () => {
    const recipe = unlinkMix(buildRecipe([{ sea: ['blue', 'gray'] }, 'gold']), SEA_MIX);
    expect(getRecipeLayout(recipe)).toEqual(['blue', 'gray', 'gold']);
  });
});

describe('getLinkableLines', () => {
  it('omits the lines of other mixes', () => {
    const recipe = buildRecipe([{ sea: ['blue', 'gray'] }, { sun: ['red', 'gold'] }, 'white']);
    expect(getLinkableLines(recipe, 'sea').map(line => line.id)).toEqual(['blue', 'gray', 'white']);
  });
});

describe('addLineToMix', () => {
  it('retains the position of the mix', () => {
    const recipe = buildRecipe(['white', 'gold', { sea: ['blue', 'gray'] }]);
    const layout = getRecipeLayout(addLineToMix(recipe, recipe.lines[0], 'sea'));
    expect(layout).toEqual(['gold', { sea: ['blue', 'gray', 'white'] }]);
  });

  it('removes the line from its previous mix', () => {
    const recipe = buildRecipe([{ sun: ['red', 'gold'] }, { sea: ['blue', 'gray'] }]);
    const layout = getRecipeLayout(addLineToMix(recipe, recipe.lines[0], 'sea'));
    expect(layout).toEqual(['gold', { sea: ['blue', 'gray', 'red'] }]);
  });
});

describe('removeLineFromMix', () => {
  it('moves a middle line below the mix', () => {
    const recipe = removeLineFromMix(buildRecipe([{ sea: ['blue', 'gold', 'gray'] }]), 'gold');
    expect(getRecipeLayout(recipe)).toEqual([{ sea: ['blue', 'gray'] }, 'gold']);
  });

  it('dissolves a mix when one line remains', () => {
    expect(removeLineFromMix(buildRecipe([{ sea: ['blue', 'gray'] }]), 'gray').mixes).toEqual([]);
  });
});

describe('getMixesAvailableForPaint', () => {
  it('omits a mix that contains the paint', () => {
    const recipe = buildRecipe([{ sun: ['red', 'gold'] }, { sea: ['blue', 'gray'] }]);
    expect(getMixesAvailableForPaint(recipe, recipe.lines[0].paint.id)).toEqual([SEA_MIX]);
  });
});

describe('appendSavedMix', () => {
  const savedMix = { mix: SEA_MIX, lines: buildRecipe([{ sea: ['blue', 'gray'] }]).lines };

  it('appends the mix and its lines under new ids', () => {
    const ids = ['mix', 'first', 'second'];
    const recipe = appendSavedMix(buildRecipe(['white']), savedMix, () => ids.shift());
    expect(getRecipeLayout(recipe)).toEqual(['white', { mix: ['first', 'second'] }]);
  });

  it('ignores a mix whose name the recipe contains', () => {
    const recipe = buildRecipe([{ SEA: ['red', 'gold'] }]);
    expect(appendSavedMix(recipe, savedMix, randomUUID)).toBe(recipe);
  });

  it('returns null if the result would exceed 100 lines', () => {
    expect(appendSavedMix(buildRecipe(createRange(99).map(String)), savedMix, randomUUID)).toBeNull();
  });
});

describe('isMixNameTaken', () => {
  const recipe = buildRecipe([{ sea: ['blue', 'gray'] }]);

  it('matches the normalized name of another mix', () => {
    expect(isMixNameTaken(recipe, ' SEA ', 'new')).toBe(true);
  });

  it('ignores the mix with mixId', () => {
    expect(isMixNameTaken(recipe, 'sea', 'sea')).toBe(false);
  });
});

describe('getMixCandidateLines', () => {
  it('omits the line whose paint was copied', () => {
    const recipe = buildRecipe(['blue', 'gold']);
    const copiedLine = { ...recipe.lines[0], id: 'copy' };
    expect(getMixCandidateLines(recipe, copiedLine)).toMatchObject([{ id: 'copy' }, { id: 'gold' }]);
  });
});
