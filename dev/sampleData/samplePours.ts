import type { Pour } from '../../src/models/pour';
import type { Sale } from '../../src/models/sale';
import type { Surface } from '../../src/models/surface';
import type { SAMPLE_RECIPES } from './sampleRecipes';

export type SamplePour = Pick<Pour, 'title' | 'rating' | 'techniqueId' | 'surface' | 'notes'> & {
  /** Selects the recipe and the cover photo. */
  id: keyof typeof SAMPLE_RECIPES;
  ageInDays: number;
  tagNames?: string[];
  attemptGroupId?: string;
  detailPhotoIds?: string[];
  sale?: Pick<Sale, 'buyerName' | 'buyerContact' | 'priceMinor'>;
};

function createCanvas(width: number, height: number, overrides: Partial<Surface> = {}): Surface {
  const shape = width === height ? 'square' : 'rectangle';
  return { type: 'canvas', shape, unit: 'in', width, height, diameter: null, depth: null, ...overrides };
}

function createCircle(type: Surface['type'], diameter: number): Surface {
  return { type, shape: 'circle', unit: 'in', width: null, height: null, diameter, depth: null };
}

/** Newest first. */
export const SAMPLE_POURS: SamplePour[] = [
  {
    id: 'blue-bloom',
    title: 'Blue Bloom',
    ageInDays: 0,
    rating: 5,
    techniqueId: 'bloom',
    surface: createCanvas(12, 12),
    notes: 'Thin pillow, two slow spins. The lacing opened up after a minute. No torch.',
    tagNames: ['ocean', 'metallic'],
    attemptGroupId: 'glacier',
    detailPhotoIds: ['blue-bloom-center', 'blue-bloom-edge'],
  },
  {
    id: 'wildflower',
    title: 'Wildflower',
    ageInDays: 6,
    rating: 4,
    techniqueId: 'dutch-pour',
    surface: createCanvas(10, 20),
    notes: 'Dryer on low and cool, then a straw for the petal tips. Go easy on the purple.',
    tagNames: ['floral', 'commission'],
    sale: { buyerName: 'J. Doe', buyerContact: 'j.doe@example.com', priceMinor: 12000 },
  },
  {
    id: 'ember-rings',
    title: 'Ember Rings',
    ageInDays: 11,
    rating: 4,
    techniqueId: 'ring-pour',
    surface: createCanvas(12, 12),
    notes: 'Mixed thick, like warm honey. Tilted slowly so the rings stayed crisp.',
    tagNames: ['warm'],
  },
  {
    id: 'reef',
    title: 'Reef',
    ageInDays: 17,
    rating: 5,
    techniqueId: 'flip-cup',
    surface: createCanvas(11, 14, { depth: 0.75 }),
    notes: 'Let the cup sit for two minutes before lifting. One quick pass with the torch.',
    tagNames: ['ocean', 'cells'],
    sale: { buyerName: 'Craft fair visitor', buyerContact: '', priceMinor: 8500 },
  },
  {
    id: 'jade-marble',
    title: 'Jade Marble',
    ageInDays: 21,
    rating: 3,
    techniqueId: 'dirty-pour',
    surface: createCanvas(24, 30, { type: 'panel', unit: 'cm' }),
    notes: 'The gold took over the lower half. Try half as much.',
    tagNames: ['stone', 'metallic'],
  },
  {
    id: 'peony',
    title: 'Peony',
    ageInDays: 25,
    rating: 5,
    techniqueId: 'bloom',
    surface: createCircle('panel', 10),
    notes: 'Rested the base overnight and had no bubbles at all.',
    tagNames: ['floral', 'gift'],
  },
  {
    id: 'glacier',
    title: 'Glacier',
    ageInDays: 28,
    rating: 3,
    techniqueId: 'bloom',
    surface: createCanvas(12, 12),
    notes: 'Too runny, so the center slid off. Less Floetrol next time, and something warm.',
    tagNames: ['ocean', 'cells'],
  },
  {
    id: 'tidal-drift',
    title: 'Tidal Drift',
    ageInDays: 52,
    rating: 5,
    techniqueId: 'dutch-pour',
    surface: createCanvas(16, 20, { depth: 0.75 }),
    notes: 'Blew the white over the colors first, then back out along the diagonal.',
    tagNames: ['ocean', 'commission'],
    sale: { buyerName: 'Corner café', buyerContact: 'cafe@example.com', priceMinor: 22000 },
  },
  {
    id: 'agate',
    title: 'Agate',
    ageInDays: 66,
    rating: 4,
    techniqueId: 'wandering-ring',
    surface: createCanvas(8, 10, { shape: 'oval' }),
    notes: 'Many thin layers down the side of the cup.',
    tagNames: ['stone'],
  },
  {
    id: 'copper-night',
    title: 'Copper Night',
    ageInDays: 88,
    rating: 4,
    techniqueId: 'dutch-pour',
    surface: createCanvas(30, 40, { unit: 'cm' }),
    notes: 'The black dried matte. Two coats of gloss varnish brought the copper back.',
    tagNames: ['metallic'],
  },
  {
    id: 'sunset-lace',
    title: 'Sunset Lace',
    ageInDays: 112,
    rating: 4,
    techniqueId: 'swipe',
    surface: createCanvas(11, 14),
    notes: 'Swiped with a damp paper towel and almost no pressure.',
    tagNames: ['warm', 'cells'],
    sale: { buyerName: 'Open studio guest', buyerContact: '', priceMinor: 9500 },
  },
  {
    id: 'nebula',
    title: 'Nebula',
    ageInDays: 124,
    rating: 3,
    techniqueId: 'flip-cup',
    surface: createCircle('vinylRecord', 12),
    notes: 'Taped the center hole from behind. Dried much darker than it looked wet.',
    tagNames: ['gift'],
  },
  {
    id: 'moss-and-gold',
    title: 'Moss and Gold',
    ageInDays: 171,
    rating: 4,
    techniqueId: 'swipe',
    surface: createCanvas(8, 10, { type: 'panel' }),
    notes: 'Gold as the swipe color, on a palette knife.',
    tagNames: ['metallic', 'cells'],
  },
  {
    id: 'orchid-cells',
    title: 'Orchid Cells',
    ageInDays: 214,
    rating: 2,
    techniqueId: 'flip-cup',
    surface: createCanvas(8, 10),
    notes: 'Too much silicone. The cells broke up when I tilted.',
    tagNames: ['cells'],
  },
  {
    id: 'desert-strata',
    title: 'Desert Strata',
    ageInDays: 268,
    rating: 3,
    techniqueId: 'dirty-pour',
    surface: createCanvas(12, 16),
    notes: '',
  },
  {
    id: 'carrara',
    title: 'Carrara',
    ageInDays: 325,
    rating: 3,
    techniqueId: 'dirty-pour',
    surface: createCanvas(6, 6, { type: 'tile' }),
    notes: 'Test tile for a set of coasters.',
    tagNames: ['stone', 'gift'],
  },
];
