import { fireEvent, screen } from '@testing-library/react-native';
import { buildNonPaintLine, buildPaint, buildPaintLine, buildPour } from '../../../../dev/testing/builders';
import { buildDraftSession } from '../../../../dev/testing/draftBuilders';
import {
  enterText,
  performAccessibilityAction,
  pressButton,
  pressButtons,
  pressControl,
} from '../../../../dev/testing/renderApp';
import { setFontScale } from '../../../../dev/testing/setFontScale';
import { resumeWizard } from '../../../../dev/testing/wizardSteps';
import * as recipeLineRowModule from '../../../components/recipe/RecipeLineRow';
import { listPaints } from '../../../database/paintRepository';
import { getPaintLines } from '../../../models/recipe';
import { createRange } from '../../../utils/arrays';

function buildColorLine(colorName, mixId = null) {
  return buildPaintLine({ id: colorName.toLowerCase(), paint: buildPaint({ colorName }), mixId });
}

const RECIPE = {
  lines: [
    buildColorLine('Blue', 'sea'),
    buildColorLine('Gray', 'sea'),
    buildColorLine('White'),
    buildNonPaintLine({ label: 'Floetrol', isPerCup: true }),
  ],
  mixes: [{ id: 'sea', name: 'Deep sea' }],
};

function openRecipe(recipe = RECIPE, pours = []) {
  const paints = getPaintLines(recipe.lines).map(line => line.paint);
  return resumeWizard(buildDraftSession({ recipe }, { step: 'recipe' }), { paints, pours });
}

async function openNewPaint(searchText, brand) {
  await pressButton('Add paint');
  await enterText('Search paints', searchText);
  await pressButton('New paint');
  await enterText('Brand', brand);
}

function getRowNames() {
  const moveButtons = screen.getAllByLabelText(/^Move /);
  return moveButtons.map(button => button.props.accessibilityLabel.replace('Move ', ''));
}

afterEach(() => jest.restoreAllMocks());

describe('paint picker', () => {
  it('stores a new paint only when the pour is saved', async () => {
    const { database } = await openRecipe();
    const query = { searchText: 'Lagoon', sortOrder: 'name' };
    await openNewPaint('Lagoon', 'Arteza');
    await pressButton('Add to recipe');
    expect(screen.getAllByRole('button', { name: /^Lagoon/ }).at(-1)).toHaveTextContent(/Added/);
    expect(await listPaints(database, query)).toEqual([]);

    await pressButton('Done');
    await pressButton('Save');
    expect(await listPaints(database, query)).toMatchObject([{ brand: 'Arteza', usageCount: 1 }]);
  });

  it('rejects a new paint that the recipe contains', async () => {
    await openRecipe();
    await openNewPaint('white', 'GOLDEN');
    await pressButton('Add to recipe');
    expect(screen.getByText(/already in this recipe/)).toBeOnTheScreen();
  });

  it('asks before discarding a typed paint', async () => {
    await openRecipe();
    await openNewPaint('Lagoon', 'Arteza');
    await pressButton('Close');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('line editor', () => {
  it('re-renders only the edited row', async () => {
    const renderSpy = jest.spyOn(recipeLineRowModule, 'RecipeLineRow');
    await openRecipe();
    renderSpy.mockClear();
    await pressButton(/^Blue/);
    await enterText('Amount', '30');
    await pressButton('Done');
    expect(renderSpy.mock.calls.map(([{ line }]) => [line.id, line.amount])).toEqual([['blue', 30]]);
  });

  it('copies the typed amount to every paint', async () => {
    await openRecipe();
    await pressButton(/^White/);
    await enterText('Amount', '2');
    await pressButton('oz');
    await pressButton('2½');
    await pressButton('Use for all paints');
    expect(screen.getAllByText('2.5 oz')).toHaveLength(3);
  });

  it('removes a mix when one of its two lines is removed', async () => {
    await openRecipe();
    await pressButton(/^Gray/);
    await pressButton('Remove from recipe');
    expect(getRowNames()).toEqual(['Blue', 'White', 'Floetrol']);
  });

  it('copies a paint into an existing mix', async () => {
    await openRecipe();
    await pressButton(/^White/);
    await pressButton('Also use in a mix');
    await pressButton('Add to Deep sea');
    expect(getRowNames()).toEqual(['Deep sea', 'Blue', 'Gray', 'White', 'White', 'Floetrol']);
  });

  it('widens the ratio field with the font scale', async () => {
    await openRecipe();
    await setFontScale(2);
    await pressButton(/^White/);
    expect(screen.UNSAFE_getByProps({ label: 'Ratio parts' }).props.style.flexBasis).toBe(200);
  });

  it('names the limit instead of opening for line 101', async () => {
    await openRecipe({ lines: createRange(100).map(() => buildNonPaintLine()), mixes: [] });
    fireEvent.press(screen.getByLabelText('Water'));
    expect(screen.getByText(/up to 100 lines/)).toBeOnTheScreen();
  });
});

describe('house medium of an earlier pour', () => {
  const earlierPour = buildPour({
    recipe: {
      lines: [
        buildNonPaintLine({ label: 'House paint', mixId: 'base' }),
        buildNonPaintLine({ label: 'Varnish', mixId: 'base' }),
        buildColorLine('Rose', 'petal'),
        buildNonPaintLine({ label: 'Bloom base', mixId: 'petal' }),
      ],
      mixes: [
        { id: 'base', name: 'Bloom base' },
        { id: 'petal', name: 'Petal' },
      ],
    },
  });

  it.each([
    ['a medium', ['Medium', 'Bloom base', 'Done']],
    ['an earlier mix', ['Earlier mix', /^Petal/]],
  ])('is added with %s that names it', async (_description, buttonNames) => {
    await openRecipe({ lines: [buildColorLine('White')], mixes: [] }, [earlierPour]);
    await pressButtons(buttonNames);
    expect(getRowNames().slice(1, 4)).toEqual(['Bloom base', 'House paint', 'Varnish']);
  });

  it('is not added by an edit that retains the label', async () => {
    await openRecipe({ lines: [buildNonPaintLine({ label: 'Bloom base' })], mixes: [] }, [earlierPour]);
    await pressButton(/^Bloom base/);
    await pressButton('Done');
    expect(getRowNames()).toEqual(['Bloom base']);
  });
});

describe('mix editor', () => {
  it('rejects the name of another mix', async () => {
    await openRecipe();
    await pressButton('Link mix');
    await pressControl('checkbox', /^White/);
    await pressControl('checkbox', /^Floetrol/);
    await enterText('Mix name', 'DEEP SEA');
    await pressButton('Link');
    expect(screen.getByText('This recipe already has a mix with that name.')).toBeOnTheScreen();
  });

  it('retains the lines of an unlinked mix', async () => {
    await openRecipe();
    await pressButton(/^Deep sea/);
    await pressButton('Unlink');
    expect(getRowNames()).toEqual(['Blue', 'Gray', 'White', 'Floetrol']);
  });
});

describe('reordering', () => {
  it('moves a whole mix from its menu', async () => {
    await openRecipe();
    await pressButton('Move Deep sea');
    await pressButton('Move down');
    expect(getRowNames()).toEqual(['White', 'Deep sea', 'Blue', 'Gray', 'Floetrol']);
  });

  it('moves a line with a screen reader action', async () => {
    await openRecipe();
    const row = screen.getByRole('button', { name: /^Floetrol/ });
    await performAccessibilityAction(row, 'moveUp');
    expect(getRowNames()).toEqual(['Deep sea', 'Blue', 'Gray', 'Floetrol', 'White']);
  });
});
