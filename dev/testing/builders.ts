import type { Logbook } from '../../src/models/logbook';
import type { Paint } from '../../src/models/paint';
import type { Photo } from '../../src/models/photo';
import type { Pour } from '../../src/models/pour';
import { getPaintLines, type NonPaintLine, type PaintLine } from '../../src/models/recipe';
import type { Sale } from '../../src/models/sale';
import type { Surface } from '../../src/models/surface';
import type { Tag } from '../../src/models/tag';
import type { Technique } from '../../src/models/technique';
import { parseDateString } from '../../src/utils/dates';
import { createCuratedTechniques } from '../sampleData/sampleTechniques';

export const TEST_DATE = '2027-01-09';

let lastSequenceNumber = 0;

function allocateSequenceNumber(): number {
  lastSequenceNumber += 1;
  return lastSequenceNumber;
}

/** Where ids repeat, retains the position of the first record and the values of the last. */
function deduplicateById<Item extends { id: string }>(items: Item[]): Item[] {
  return [...new Map(items.map(item => [item.id, item])).values()];
}

export function buildPaint(overrides: Partial<Paint> = {}): Paint {
  const number = allocateSequenceNumber();
  return {
    id: `paint-${number}`,
    brand: 'Golden',
    colorName: `Color ${number}`,
    swatchHex: '#0E2F7A',
    purchaseUrl: null,
    ...overrides,
  };
}

export function buildPaintLine(overrides: Partial<PaintLine> = {}): PaintLine {
  return {
    id: `line-${allocateSequenceNumber()}`,
    kind: 'paint',
    paint: buildPaint(),
    amount: 20,
    amountUnit: 'g',
    ratioParts: null,
    notes: '',
    mixId: null,
    ...overrides,
  };
}

export function buildNonPaintLine(overrides: Partial<NonPaintLine> = {}): NonPaintLine {
  return {
    id: `line-${allocateSequenceNumber()}`,
    kind: 'medium',
    label: 'Floetrol',
    amount: 2,
    amountUnit: 'parts',
    ratioParts: null,
    isPerCup: false,
    notes: '',
    mixId: null,
    ...overrides,
  };
}

export function buildSurface(overrides: Partial<Surface> = {}): Surface {
  return {
    type: 'canvas',
    shape: 'rectangle',
    unit: 'in',
    width: 8,
    height: 10,
    diameter: null,
    depth: null,
    ...overrides,
  };
}

export function buildSale(overrides: Partial<Sale> = {}): Sale {
  return {
    buyerName: 'J. Doe',
    buyerContact: '',
    priceMinor: 12000,
    currency: 'USD',
    soldOn: TEST_DATE,
    ...overrides,
  };
}

export function buildPhoto(overrides: Partial<Photo> = {}): Photo {
  const { id = `photo-${allocateSequenceNumber()}` } = overrides;
  return { id, fileName: `${id}.jpg`, width: 880, height: 1100, ...overrides };
}

export function buildTag(overrides: Partial<Tag> = {}): Tag {
  const number = allocateSequenceNumber();
  return { id: `tag-${number}`, name: `tag ${number}`, ...overrides };
}

/** Builds a custom technique. */
export function buildTechnique(overrides: Partial<Technique> = {}): Technique {
  const number = allocateSequenceNumber();
  return {
    id: `technique-${number}`,
    name: `Technique ${number}`,
    isCurated: false,
    goToOrder: null,
    ...overrides,
  };
}

/** By default, a pour is created on its `pourDate`, later than every pour already built for that date. */
export function buildPour(overrides: Partial<Pour> = {}): Pour {
  const number = allocateSequenceNumber();
  const { id = `pour-${number}`, pourDate = TEST_DATE } = overrides;
  const { createdAt = parseDateString(pourDate).getTime() + number } = overrides;
  return {
    id,
    attemptGroupId: id,
    title: `Pour ${number}`,
    pourDate,
    rating: 4,
    techniqueId: 'dutch-pour',
    photos: [],
    recipe: { lines: [], mixes: [] },
    surface: buildSurface(),
    notes: '',
    tags: [],
    sale: null,
    createdAt,
    updatedAt: createdAt,
    ...overrides,
  };
}

/** Builds a pour with one recipe line for each item of `paints`. */
export function buildPourWithPaints(paints: Paint[], overrides: Partial<Pour> = {}): Pour {
  return buildPour({
    recipe: { lines: paints.map(paint => buildPaintLine({ paint })), mixes: [] },
    ...overrides,
  });
}

/** Adds the curated techniques, and the paints and tags of `pours`, to the given records. */
export function buildLogbook({
  pours = [],
  techniques = [],
  paints = [],
  tags = [],
}: Partial<Logbook> = {}): Logbook {
  const usedPaints = pours.flatMap(pour => getPaintLines(pour.recipe.lines).map(line => line.paint));
  return {
    techniques: deduplicateById([...createCuratedTechniques([]), ...techniques]),
    paints: deduplicateById([...paints, ...usedPaints]),
    tags: deduplicateById([...tags, ...pours.flatMap(pour => pour.tags)]),
    pours,
  };
}
