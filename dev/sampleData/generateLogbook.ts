import type { Logbook } from '../../src/models/logbook';
import { getPaintKey, type Paint } from '../../src/models/paint';
import type { Pour } from '../../src/models/pour';
import type { Recipe } from '../../src/models/recipe';
import type { Sale } from '../../src/models/sale';
import {
  STARTER_ADDITIVES,
  STARTER_BRANDS,
  STARTER_COLORS,
  STARTER_MEDIUMS,
} from '../../src/models/starterLists';
import { createRange } from '../../src/utils/arrays';
import { addCalendarDays, countCalendarDays, parseDateString } from '../../src/utils/dates';
import { createRandom, type Random } from './createRandom';
import { createRecipe, defineMix, definePaint, definePerCupLine, type RecipeTemplate } from './createRecipe';
import { createSamplePhoto } from './samplePhotos';
import { SAMPLE_POURS } from './samplePours';
import { createSampleTechniques } from './sampleTechniques';
import { BUYER_NAMES, NOTE_SENTENCES, TAG_NAMES, TITLE_ADJECTIVES, TITLE_NOUNS } from './vocabulary';

type GeneratorOptions = { pourCount: number; seed: number; currentDate: string };
type Library = Omit<Logbook, 'pours'>;

const MIN_PAINT_COUNT = 20;
const MAX_PAINT_COUNT = 300;
const MAX_AGE_IN_DAYS = 3650;

function generatePaints(random: Random, pourCount: number): Paint[] {
  const paintCount = Math.min(MIN_PAINT_COUNT + Math.floor(pourCount * 0.28), MAX_PAINT_COUNT);
  const paintsByKey = new Map<string, Paint>();
  while (paintsByKey.size < paintCount) {
    const id = random.generateId();
    const color = random.selectItem(STARTER_COLORS);
    const paint = {
      id,
      brand: random.selectItem(STARTER_BRANDS),
      colorName: color.name,
      swatchHex: random.generateBoolean(0.95) ? color.hex : null,
      purchaseUrl: random.generateBoolean(0.3) ? `https://example.com/paints/${id}` : null,
    };
    paintsByKey.set(getPaintKey(paint), paint);
  }
  return [...paintsByKey.values()];
}

function generateName(random: Random): string {
  return `${random.selectItem(TITLE_ADJECTIVES)} ${random.selectItem(TITLE_NOUNS)}`;
}

function generateRecipe(random: Random, paints: Paint[]): Recipe {
  const unit = random.selectSkewedItem(['g', 'ml', 'oz', 'parts'] as const);
  const amountStep = unit === 'g' || unit === 'ml' ? 5 : 0.5;
  const paintLines = random
    .selectSkewedItems(paints, random.generateInteger(3, 7))
    .map(paint => definePaint(paint, random.generateInteger(1, 8) * amountStep, unit));
  const hasMix = paintLines.length > 2 && random.generateBoolean(0.3);
  const template: RecipeTemplate = hasMix
    ? [defineMix(generateName(random), paintLines.slice(0, 2)), ...paintLines.slice(2)]
    : paintLines;

  const mediumLabel = random.selectSkewedItem(STARTER_MEDIUMS);
  template.push(definePerCupLine('medium', mediumLabel, random.generateInteger(1, 3), 'parts'));
  if (random.generateBoolean(0.6)) {
    const additiveLabel = random.selectSkewedItem(STARTER_ADDITIVES);
    template.push(definePerCupLine('additive', additiveLabel, random.generateInteger(1, 4), 'drops'));
  }
  if (random.generateBoolean(0.3)) template.push(definePerCupLine('water', '', null, 'ml'));
  return createRecipe(template, random.generateId);
}

function generateSale(random: Random, pourDate: string, currentDate: string): Sale {
  const maxDelayInDays = Math.min(countCalendarDays(pourDate, currentDate), 90);
  return {
    buyerName: random.selectSkewedItem(BUYER_NAMES),
    buyerContact: random.generateBoolean(0.5) ? 'buyer@example.com' : '',
    priceMinor: random.generateInteger(4, 60) * 500,
    currency: random.selectSkewedItem(['USD', 'CAD', 'EUR']),
    soldOn: addCalendarDays(pourDate, random.generateInteger(0, maxDelayInDays)),
  };
}

function generatePour(random: Random, library: Library, pourDate: string, currentDate: string): Pour {
  const id = random.generateId();
  const photoCount = random.selectSkewedItem([1, 2, 3, 4, 5, 0]);
  const createdAt = parseDateString(pourDate).getTime() + random.generateInteger(0, 60_000);
  return {
    id,
    attemptGroupId: id,
    title: generateName(random),
    pourDate,
    rating: random.selectItem([1, 2, 2, 3, 3, 3, 4, 4, 4, 4, 5, 5]),
    techniqueId: random.selectSkewedItem(library.techniques).id,
    photos: createRange(photoCount).map(() =>
      createSamplePhoto(`${random.generateId()}-${random.selectItem(SAMPLE_POURS).id}`),
    ),
    recipe: generateRecipe(random, library.paints),
    surface: random.selectItem(SAMPLE_POURS).surface,
    notes: random.selectSkewedItems(NOTE_SENTENCES, random.generateInteger(0, 16)).join(' '),
    tags: random.selectSkewedItems(library.tags, random.generateInteger(0, 4)),
    sale: random.generateBoolean(0.2) ? generateSale(random, pourDate, currentDate) : null,
    createdAt,
    updatedAt: createdAt,
  };
}

/** Returns pours in date order, spread over one to ten years that end on `currentDate`. */
export function generateLogbook({ pourCount, seed, currentDate }: GeneratorOptions): Logbook {
  const random = createRandom(seed);
  const library = {
    techniques: createSampleTechniques(),
    paints: generatePaints(random, pourCount),
    tags: TAG_NAMES.map(name => ({ id: random.generateId(), name })),
  };
  const dayCount = Math.min(Math.max(pourCount, 365), MAX_AGE_IN_DAYS);
  const pours: Pour[] = [];
  for (const index of createRange(pourCount)) {
    const ageInDays = Math.floor(((pourCount - 1 - index) / pourCount) * dayCount);
    const pour = generatePour(random, library, addCalendarDays(currentDate, -ageInDays), currentDate);
    const original = random.generateBoolean(0.1) ? pours.at(-1) : undefined;
    pours.push(original ? { ...pour, attemptGroupId: original.attemptGroupId } : pour);
  }
  return { ...library, pours };
}
