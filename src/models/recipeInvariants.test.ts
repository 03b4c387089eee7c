import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { buildPaint } from '../../dev/testing/builders';
import { buildRecipe } from '../../dev/testing/recipeLayout';
import { createLineInput, parseLineInput } from './lineInput';
import {
  addLineToMix,
  appendSavedMix,
  copyPaintLine,
  linkMix,
  removeLineFromMix,
  unlinkMix,
} from './mixEditing';
import { recipeSchema } from './recipe';
import {
  appendLine,
  appendPaint,
  createNonPaintLine,
  removeLine,
  replaceLine,
  setAllPaintAmounts,
} from './recipeEditing';
import { getRecipeGroups } from './recipeGroups';
import { moveLineOrMix } from './recipeOrder';

const [SAVED_MIX] = getRecipeGroups(buildRecipe([{ sun: ['red', 'gold'] }]));

/** An edit returns a falsy value if the recipe lacks the line or mix that it requires. */
const EDITS = {
  appendPaint: recipe => appendPaint(recipe, buildPaint(), randomUUID()),
  appendMedium: recipe => appendLine(recipe, createNonPaintLine('medium', randomUUID())),
  appendSavedMix: recipe => appendSavedMix(recipe, SAVED_MIX, randomUUID),
  setAllPaintAmounts: recipe => setAllPaintAmounts(recipe, { amount: 2, amountUnit: 'oz' }),
  setPerCup: (recipe, { line }) =>
    line && replaceLine(recipe, parseLineInput(line, { ...createLineInput(line, '.'), isPerCup: true }, '.')),
  removeLine: (recipe, { line }) => line && removeLine(recipe, line.id),
  moveLine: (recipe, { line, offset }) => line && moveLineOrMix(recipe, line.id, offset),
  moveMix: (recipe, { mix, offset }) => mix && moveLineOrMix(recipe, mix.id, offset),
  createMix: (recipe, { lineIds }) => linkMix(recipe, { id: randomUUID(), name: 'Mix' }, lineIds),
  editMix: (recipe, { mix, lineIds }) => mix && linkMix(recipe, { ...mix, name: 'Renamed' }, lineIds),
  unlinkMix: (recipe, { mix }) => mix && unlinkMix(recipe, mix),
  addLineToMix: (recipe, { line, mix }) => mix && addLineToMix(recipe, line, mix.id),
  removeLineFromMix: (recipe, { line }) => line && removeLineFromMix(recipe, line.id),
  copyLineToMix: (recipe, { line, mix }) =>
    mix &&
    line.kind === 'paint' &&
    appendLine(recipe, { ...copyPaintLine(line, randomUUID()), mixId: mix.id }),
};

const commandArbitrary = fc.record({
  editName: fc.constantFrom(...Object.keys(EDITS)),
  lineIndex: fc.nat(),
  mixIndex: fc.nat(),
  selectedIndexes: fc.array(fc.nat(8), { minLength: 2, maxLength: 5 }),
  offset: fc.constantFrom(-1, 1),
});

function applyCommand(recipe, { editName, lineIndex, mixIndex, selectedIndexes, offset }) {
  const line = recipe.lines[lineIndex % recipe.lines.length];
  const mix = recipe.mixes[mixIndex % recipe.mixes.length];
  const lineIds = selectedIndexes.flatMap(index => recipe.lines[index]?.id ?? []);
  return EDITS[editName](recipe, { line, mix, lineIds, offset }) || recipe;
}

function expectInvariants(recipe) {
  const mixGroups = getRecipeGroups(recipe).filter(group => group.mix);
  const mixLines = recipe.lines.filter(line => line.mixId !== null);
  expect(recipeSchema.safeParse(recipe).error).toBeUndefined();
  // A mix with non-adjacent lines would appear in two groups.
  expect(mixGroups.map(group => group.mix)).toEqual(recipe.mixes);
  expect(mixGroups.filter(group => group.lines.length < 2)).toEqual([]);
  expect(mixGroups.flatMap(group => group.lines)).toHaveLength(mixLines.length);
  expect(mixLines.filter(line => line.isPerCup)).toEqual([]);
  expect(new Set(recipe.lines.map(line => line.id)).size).toBe(recipe.lines.length);
}

it('retains the recipe invariants through any sequence of edits', () => {
  const property = fc.property(fc.array(commandArbitrary, { minLength: 15, maxLength: 30 }), commands => {
    let recipe = buildRecipe(['white', { sea: ['blue', 'gray'] }]);
    for (const command of commands) {
      recipe = applyCommand(recipe, command);
      expectInvariants(recipe);
    }
  });
  fc.assert(property, { seed: 1, numRuns: 60 });
});
