import { randomUUID } from 'node:crypto';
import {
  createRecipe,
  defineLine,
  defineMix,
  definePaint,
  definePerCupLine,
} from '../../dev/sampleData/createRecipe';
import { buildPaint } from '../../dev/testing/builders';
import { createMixingPlan } from './mixingPlan';
import { scaleRecipe } from './scaling';

const ESTIMATE = { amount: 5.76, unit: 'flOz' };
const FLOETROL = definePerCupLine('medium', 'Floetrol', 2, 'parts');
const HALF_PART_FLOETROL = { ...FLOETROL, amount: 0.5 };
const SILICONE = definePerCupLine('additive', 'Silicone', 3, 'drops');
const WATER = definePerCupLine('water', 'Water', null, 'ml');
const HOUSE_MEDIUM_LINE = definePerCupLine('medium', 'House', 2, 'parts');

function defineColor(colorName, amount, unit) {
  return definePaint(buildPaint({ id: colorName.toLowerCase(), colorName }), amount, unit);
}

function defineHouseMedium(unit = 'parts') {
  return defineMix('House', [
    defineLine('medium', 'Glue', 60, unit),
    defineLine('medium', 'Varnish', 20, unit),
    defineLine('water', 'Water', 20, unit),
  ]);
}

function formatIngredient({ line, amount, unit, isRatio }) {
  const quantity = amount === null ? 'as needed' : `${amount} ${unit}`;
  return `${line.label ?? line.paint.colorName} ${quantity}${isRatio ? ' (ratio)' : ''}`;
}

/** Returns the plan with each ingredient as text. */
function buildPlan(template, { scaleFactor = 1, estimate = null } = {}) {
  const plan = createMixingPlan(scaleRecipe(createRecipe(template, randomUUID), scaleFactor), estimate);
  return {
    estimate: plan.estimate,
    steps: plan.steps.map(step => step.ingredients.map(formatIngredient)),
    totals: plan.totals.map(formatIngredient),
  };
}

describe('cups', () => {
  it('has a cup for each mix and each paint outside a mix, in order', () => {
    const mix = defineMix('Sea', [defineColor('Blue', 20, 'g'), defineColor('Gray', 5, 'g')]);
    const { steps } = buildPlan([defineColor('Gold', 10, 'g'), defineColor('Teal', 20, 'g'), mix]);
    expect(steps).toEqual([['Gold 10 g'], ['Teal 20 g'], ['Blue 20 g', 'Gray 5 g']]);
  });

  it('resolves per-cup parts from the rounded paint amounts', () => {
    const mix = defineMix('Sea', [defineColor('Blue', 20, 'g'), defineColor('Gray', 5, 'g')]);
    const { steps } = buildPlan([mix, FLOETROL], { scaleFactor: 320 / 144 });
    expect(steps).toEqual([['Blue 44 g', 'Gray 11 g', 'Floetrol 110 g']]);
  });

  it('omits a per-cup line from a cup with its own line of that kind', () => {
    const mix = defineMix('Cells', [defineColor('White', 5, 'g'), defineLine('medium', 'Glue', 15, 'g')]);
    expect(buildPlan([mix, FLOETROL, SILICONE]).steps[0]).toEqual([
      'White 5 g',
      'Glue 15 g',
      'Silicone 3 drops',
    ]);
  });

  it('retains per-cup parts as a ratio in a cup with mixed units', () => {
    const mix = defineMix('Tint', [defineColor('White', 2, 'oz'), defineColor('Blue', 5, 'drops')]);
    expect(buildPlan([mix, FLOETROL]).steps[0]).toContain('Floetrol 2 parts (ratio)');
  });

  it('retains the parts of a mix line as a ratio when the paint is measured', () => {
    const mix = defineMix('Cells', [defineColor('White', 5, 'g'), defineLine('medium', 'Glue', 3, 'parts')]);
    expect(buildPlan([mix]).steps).toEqual([['White 5 g', 'Glue 3 parts (ratio)']]);
  });

  it('lists lines that are in no cup in a last step', () => {
    const { steps } = buildPlan([defineLine('medium', 'Gesso', 30, 'ml'), defineColor('Blue', 20, 'g')]);
    expect(steps).toEqual([['Blue 20 g'], ['Gesso 30 ml']]);
  });

  it('retains a per-cup line that applies to no cup', () => {
    expect(buildPlan([FLOETROL]).steps).toEqual([['Floetrol 2 parts (ratio)']]);
  });
});

describe('totals', () => {
  const ownMediumMix = defineMix('Cells', [
    defineColor('White', 5, 'g'),
    defineLine('medium', 'Glue', 15, 'g'),
  ]);

  it('adds a per-cup line across only the cups that it applies to', () => {
    const paints = [defineColor('Blue', 20, 'g'), defineColor('Gold', 10, 'g')];
    const { totals } = buildPlan([...paints, ownMediumMix, FLOETROL, SILICONE]);
    expect(totals).toEqual(expect.arrayContaining(['Floetrol 60 g', 'Silicone 9 drops']));
  });

  it('omits a per-cup line that applies to no cup', () => {
    expect(buildPlan([ownMediumMix, FLOETROL]).totals).toEqual(['White 5 g', 'Glue 15 g']);
  });

  it('never adds different units', () => {
    const { totals } = buildPlan([defineColor('Blue', 20, 'g'), defineColor('Gold', 1, 'oz'), FLOETROL]);
    expect(totals).toEqual(['Blue 20 g', 'Gold 1 oz', 'Floetrol 40 g', 'Floetrol 2 oz']);
  });

  it('never adds ratios', () => {
    const lines = [defineColor('White', 2, 'oz'), defineColor('Blue', 5, 'drops')];
    const { totals } = buildPlan([defineMix('First', lines), defineMix('Second', lines), FLOETROL]);
    expect(totals).toEqual(['White 4 oz', 'Blue 10 drops', 'Floetrol 2 parts (ratio)']);
  });
});

describe('a house medium', () => {
  const template = [defineColor('Blue', 150, 'g'), HOUSE_MEDIUM_LINE];

  it('is mixed first, with its total split by its parts', () => {
    expect(buildPlan([...template, defineHouseMedium()]).steps[0]).toEqual([
      'Glue 180 g',
      'Varnish 60 g',
      'Water 60 g',
    ]);
  });

  it('adds nothing to the totals', () => {
    expect(buildPlan([defineHouseMedium(), ...template]).totals).toEqual(['Blue 150 g', 'House 300 g']);
  });

  it('matches a label that differs in case', () => {
    const { steps } = buildPlan([defineHouseMedium(), defineLine('medium', 'HOUSE', 100, 'ml')]);
    expect(steps[0][0]).toBe('Glue 60 ml');
  });

  it('is split by its amounts when they are in the unit of its total', () => {
    expect(buildPlan([defineHouseMedium('g'), ...template]).steps[0][0]).toBe('Glue 180 g');
  });

  it('retains amounts that are in another unit than its total', () => {
    expect(buildPlan([defineHouseMedium('ml'), ...template]).steps[0][0]).toBe('Glue 60 ml');
  });

  it('stays in parts when no line uses it', () => {
    expect(buildPlan([defineHouseMedium(), defineColor('Blue', 1, 'oz')]).steps[0][0]).toBe('Glue 60 parts');
  });

  it('includes the amount that a later house medium uses', () => {
    const thinned = defineMix('Thin', [
      defineLine('medium', 'House', 1, 'parts'),
      defineLine('water', '', 1, 'parts'),
    ]);
    const { steps } = buildPlan([
      defineHouseMedium(),
      thinned,
      ...template,
      defineLine('medium', 'Thin', 200, 'g'),
    ]);
    expect(steps[0][0]).toBe('Glue 240 g');
  });
});

describe('the estimate', () => {
  const paints = ['Black', 'Red', 'Orange', 'Copper', 'White'].map(name => defineColor(name, 1, 'parts'));

  it('is divided among the paints and their mediums', () => {
    const plan = buildPlan([...paints, HALF_PART_FLOETROL], { estimate: ESTIMATE });
    expect(plan.steps[0]).toEqual(['Black 0.77 flOz', 'Floetrol 0.38 flOz']);
  });

  it('is returned rounded', () => {
    const plan = buildPlan(paints, { estimate: { amount: 170.34, unit: 'ml' } });
    expect(plan.estimate).toEqual({ amount: 170, unit: 'ml' });
  });

  it('does not count the parts of a house medium', () => {
    const { steps } = buildPlan([defineHouseMedium(), paints[0], HOUSE_MEDIUM_LINE], {
      estimate: { amount: 300, unit: 'ml' },
    });
    expect(steps).toEqual([
      ['Glue 120 ml', 'Varnish 40 ml', 'Water 40 ml'],
      ['Black 100 ml', 'House 200 ml'],
    ]);
  });

  it('is unused when a paint is measured', () => {
    const plan = buildPlan([paints[0], defineColor('Gold', 1, 'oz')], { estimate: ESTIMATE });
    expect(plan).toMatchObject({ estimate: null, totals: ['Black 1 parts', 'Gold 1 oz'] });
  });
});

describe('scaling by 1.6', () => {
  const options = { scaleFactor: 1.6 };

  it('scales only the drops of a recipe in parts with water as needed', () => {
    const { steps } = buildPlan(
      [defineColor('Blue', 1, 'parts'), HALF_PART_FLOETROL, WATER, SILICONE],
      options,
    );
    expect(steps).toEqual([['Blue 1 parts', 'Floetrol 0.5 parts', 'Silicone 5 drops', 'Water as needed']]);
  });

  it('totals a white that is the base and is in two tints', () => {
    const tints = ['Blue', 'Rose'].map(name =>
      defineMix(name, [defineColor('White', 0.5, 'oz'), defineColor(name, 0.25, 'oz')]),
    );
    const { totals } = buildPlan([defineColor('White', 2, 'oz'), ...tints], options);
    expect(totals).toEqual(['White 4.8 oz', 'Blue 0.4 oz', 'Rose 0.4 oz']);
  });

  it('scales a house medium used at 2 parts per 1 part paint', () => {
    const { steps } = buildPlan(
      [defineHouseMedium(), defineColor('Blue', 125, 'g'), HOUSE_MEDIUM_LINE],
      options,
    );
    expect(steps).toEqual([
      ['Glue 240 g', 'Varnish 80 g', 'Water 80 g'],
      ['Blue 200 g', 'House 400 g'],
    ]);
  });

  it('scales 1 tbsp of paint and 1 cup of medium in their own units', () => {
    const { steps } = buildPlan(
      [defineColor('Blue', 1, 'tbsp'), definePerCupLine('medium', 'Medium', 1, 'cup')],
      options,
    );
    expect(steps).toEqual([['Blue 1.6 tbsp', 'Medium 1.6 cup']]);
  });
});
