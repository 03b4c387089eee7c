import fc from 'fast-check';
import { TEXT_RULES, validateText, type TextRule } from '../../src/models/fields';
import { MAX_PHOTO_COUNT } from '../../src/models/photo';
import { pourSchema, RATINGS } from '../../src/models/pour';
import { AMOUNT_UNITS, MAX_AMOUNT, NON_PAINT_KINDS } from '../../src/models/recipe';
import { LENGTH_UNITS, MAX_LENGTH, SURFACE_SHAPES, SURFACE_TYPES } from '../../src/models/surface';
import { normalizeText } from '../../src/utils/textNormalization';

const idArbitrary = fc.noBias(fc.uuid());
const dateArbitrary = fc.constantFrom('0001-01-01', '2024-02-29', '9999-12-31');

function createTextArbitrary(rule: TextRule) {
  const longestText = ` ${'🎨'.repeat(rule.maxLength)}\n`;
  return fc
    .oneof(
      fc.string({ unit: 'grapheme' }),
      fc.constantFrom('007', '1e3', `'"?;--\\`, 'a\r\n\tb', longestText),
    )
    .filter(text => validateText(text, rule) === null);
}

function createNumberArbitrary(max: number) {
  return fc.oneof(fc.double({ min: 0, minExcluded: true, max, noNaN: true }), fc.constantFrom(1 / 3, 2, max));
}

const amountArbitrary = createNumberArbitrary(MAX_AMOUNT);

const commonLineArbitraries = {
  id: idArbitrary,
  amountUnit: fc.constantFrom(...AMOUNT_UNITS),
  ratioParts: fc.option(amountArbitrary),
  notes: createTextArbitrary(TEXT_RULES.lineNotes),
  mixId: fc.constantFrom(null, 'mix-b', 'mix-a'),
};

const lineArbitrary = fc.oneof(
  fc.record({
    ...commonLineArbitraries,
    kind: fc.constant('paint'),
    amount: amountArbitrary,
    paint: fc.record({
      id: idArbitrary,
      brand: createTextArbitrary(TEXT_RULES.brand),
      // A unique color name makes the paint key unique.
      colorName: idArbitrary,
      swatchHex: fc.option(fc.stringMatching(/^#[0-9A-F]{6}$/)),
      purchaseUrl: fc.constantFrom(null, 'HTTP://example.com', 'https://example.com/é?size=50%25'),
    }),
  }),
  fc.record({
    ...commonLineArbitraries,
    kind: fc.constantFrom(...NON_PAINT_KINDS),
    amount: fc.option(amountArbitrary),
    label: createTextArbitrary(TEXT_RULES.lineLabel),
    isPerCup: fc.boolean(),
  }),
);

const surfaceArbitrary = fc.constantFrom(...LENGTH_UNITS).chain(unit => {
  const length = fc.option(createNumberArbitrary(MAX_LENGTH[unit]));
  return fc.record({
    type: fc.constantFrom(...SURFACE_TYPES),
    shape: fc.constantFrom(...SURFACE_SHAPES),
    unit: fc.constant(unit),
    width: length,
    height: length,
    diameter: length,
    depth: length,
  });
});

const photoArbitrary = fc.record({
  id: idArbitrary,
  fileName: idArbitrary.map(id => `${id}.jpg`),
  width: fc.integer({ min: 1 }),
  height: fc.integer({ min: 1 }),
});

const saleArbitrary = fc.record({
  buyerName: createTextArbitrary(TEXT_RULES.buyerName),
  buyerContact: createTextArbitrary(TEXT_RULES.buyerContact),
  priceMinor: fc.maxSafeNat(),
  currency: fc.constantFrom('USD', 'JPY', 'KWD'),
  soldOn: dateArbitrary,
});

const tagArbitrary = fc.record({ id: idArbitrary, name: createTextArbitrary(TEXT_RULES.tagName) });

function createMixArbitrary(id: string) {
  return fc.record({ id: fc.constant(id), name: createTextArbitrary(TEXT_RULES.mixName) });
}

/** Generates pours with the extreme values that pourSchema accepts. */
export const pourArbitrary = fc
  .record({
    id: idArbitrary,
    attemptGroupId: idArbitrary,
    title: createTextArbitrary(TEXT_RULES.title),
    pourDate: dateArbitrary,
    rating: fc.constantFrom(...RATINGS),
    techniqueId: fc.constant('bloom'),
    photos: fc.array(photoArbitrary, { maxLength: MAX_PHOTO_COUNT }),
    recipe: fc.record({
      lines: fc.array(lineArbitrary),
      mixes: fc.tuple(createMixArbitrary('mix-b'), createMixArbitrary('mix-a')),
    }),
    surface: surfaceArbitrary,
    notes: createTextArbitrary(TEXT_RULES.notes),
    tags: fc.uniqueArray(tagArbitrary, { selector: tag => normalizeText(tag.name) }),
    sale: fc.option(saleArbitrary),
    createdAt: fc.maxSafeNat(),
    updatedAt: fc.maxSafeNat(),
  })
  .map(pour => pourSchema.parse(pour));
