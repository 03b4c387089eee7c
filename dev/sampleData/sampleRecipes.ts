import type { AmountUnit } from '../../src/models/recipe';
import { defineLine, defineMix, definePaint, definePerCupLine, type RecipeTemplate } from './createRecipe';
import { SAMPLE_PAINTS } from './samplePaints';

function defineColor(name: keyof typeof SAMPLE_PAINTS, amount: number, amountUnit: AmountUnit) {
  return definePaint(SAMPLE_PAINTS[name], amount, amountUnit);
}

const FLOETROL = definePerCupLine('medium', 'Floetrol', 2, 'parts');
const POURING_MEDIUM = definePerCupLine('medium', 'Liquitex Pouring Medium', 1, 'parts');
const SILICONE = definePerCupLine('additive', 'Silicone oil', 2, 'drops');
const WATER = definePerCupLine('water', '', null, 'ml');
const DEEP_SEA = defineMix('Deep sea', [
  defineColor('phthaloBlue', 20, 'g'),
  defineColor('paynesGray', 5, 'g'),
]);

/** Each key is the base name of the photo that shows the result. */
export const SAMPLE_RECIPES = {
  'blue-bloom': [
    DEEP_SEA,
    defineColor('cobaltTeal', 20, 'g'),
    defineColor('gold', 10, 'g'),
    defineColor('titaniumWhite', 15, 'g'),
    FLOETROL,
    SILICONE,
  ],
  glacier: [
    DEEP_SEA,
    defineColor('cobaltTeal', 20, 'g'),
    defineColor('titaniumWhite', 15, 'g'),
    { ...FLOETROL, amount: 3 },
    SILICONE,
  ],
  wildflower: [
    defineColor('quinacridoneMagenta', 1, 'oz'),
    defineColor('cadmiumOrange', 1, 'oz'),
    defineColor('cadmiumYellow', 0.5, 'oz'),
    defineColor('dioxazinePurple', 0.25, 'oz'),
    { ...defineColor('titaniumWhite', 6, 'oz'), notes: 'Flood around the colors' },
    { ...FLOETROL, amount: 0.5 },
    WATER,
  ],
  'ember-rings': [
    defineColor('marsBlack', 1, 'parts'),
    defineColor('redOxide', 1, 'parts'),
    defineColor('cadmiumOrange', 1, 'parts'),
    defineColor('copper', 1, 'parts'),
    defineColor('titaniumWhite', 1, 'parts'),
    { ...FLOETROL, amount: 0.5 },
  ],
  reef: [
    defineColor('cobaltTeal', 45, 'ml'),
    defineColor('phthaloBlue', 25, 'ml'),
    defineColor('coral', 15, 'ml'),
    defineColor('titaniumWhite', 20, 'ml'),
    FLOETROL,
    { ...SILICONE, amount: 3 },
  ],
  'jade-marble': [
    defineColor('phthaloGreen', 25, 'g'),
    defineMix('Pale jade', [defineColor('titaniumWhite', 20, 'g'), defineColor('phthaloGreen', 4, 'g')]),
    defineColor('gold', 20, 'g'),
    defineColor('titaniumWhite', 15, 'g'),
    POURING_MEDIUM,
  ],
  peony: [
    defineMix('Bloom base', [
      defineLine('medium', 'Untinted house paint', 60, 'parts'),
      defineLine('medium', 'Varnish', 20, 'parts'),
      defineLine('water', '', 20, 'parts'),
    ]),
    defineColor('permanentRose', 20, 'g'),
    defineColor('quinacridoneMagenta', 15, 'g'),
    defineColor('cadmiumYellow', 10, 'g'),
    defineMix('Cell activator', [
      defineColor('titaniumWhite', 5, 'g'),
      defineLine('medium', 'Australian Floetrol', 15, 'g'),
    ]),
    definePerCupLine('medium', 'Bloom base', 2, 'parts'),
  ],
  'tidal-drift': [
    defineColor('titaniumWhite', 120, 'g'),
    defineColor('phthaloBlue', 20, 'g'),
    defineColor('cobaltTeal', 20, 'g'),
    defineColor('gold', 15, 'g'),
    FLOETROL,
    WATER,
  ],
  agate: [
    defineColor('cobaltTeal', 15, 'ml'),
    defineColor('titaniumWhite', 25, 'ml'),
    defineColor('paynesGray', 15, 'ml'),
    defineColor('gold', 10, 'ml'),
    POURING_MEDIUM,
  ],
  'copper-night': [
    defineColor('marsBlack', 90, 'g'),
    defineColor('copper', 30, 'g'),
    defineColor('cobaltTeal', 8, 'g'),
    defineColor('unbleachedTitanium', 5, 'g'),
    FLOETROL,
    WATER,
  ],
  'sunset-lace': [
    defineColor('dioxazinePurple', 15, 'g'),
    defineColor('quinacridoneMagenta', 15, 'g'),
    defineColor('cadmiumOrange', 20, 'g'),
    defineColor('cadmiumYellow', 20, 'g'),
    { ...defineColor('marsBlack', 15, 'g'), notes: 'Swipe color' },
    FLOETROL,
    SILICONE,
  ],
  nebula: [
    defineColor('dioxazinePurple', 2, 'tbsp'),
    defineColor('primaryCyan', 1, 'tbsp'),
    defineColor('quinacridoneMagenta', 1, 'tbsp'),
    defineColor('marsBlack', 0.5, 'tbsp'),
    FLOETROL,
    definePerCupLine('additive', 'Dimethicone', 1, 'drops'),
  ],
  'moss-and-gold': [
    defineColor('sapGreen', 20, 'g'),
    defineColor('phthaloGreen', 20, 'g'),
    defineColor('gold', 10, 'g'),
    FLOETROL,
    SILICONE,
  ],
  'orchid-cells': [
    defineMix('Orchid', [defineColor('quinacridoneMagenta', 6, 'g'), defineColor('titaniumWhite', 10, 'g')]),
    defineColor('dioxazinePurple', 10, 'g'),
    defineColor('permanentRose', 8, 'g'),
    FLOETROL,
    { ...SILICONE, amount: 4 },
  ],
  'desert-strata': [
    defineColor('burntSienna', 1, 'oz'),
    defineColor('copper', 1, 'oz'),
    defineColor('unbleachedTitanium', 1.5, 'oz'),
    defineColor('paynesGray', 0.5, 'oz'),
    definePerCupLine('medium', 'PVA glue', 1, 'parts'),
    WATER,
  ],
  carrara: [
    defineColor('titaniumWhite', 3, 'tsp'),
    defineColor('silver', 1, 'tsp'),
    defineColor('marsBlack', 0.5, 'tsp'),
    defineColor('gold', 0.5, 'tsp'),
    POURING_MEDIUM,
  ],
} satisfies Record<string, RecipeTemplate>;
