import { buildPaint, buildPourWithPaints } from '../../dev/testing/builders';
import { createTestDatabase } from '../../dev/testing/createTestDatabase';
import { readLogbook } from './logbookRepository';
import { deletePaint, getPaint, listPaints, mergePaints, updatePaint } from './paintRepository';
import { deletePourRows, getPour } from './pourRepository';

const white = buildPaint({
  brand: 'Amsterdam',
  colorName: 'Titanium White',
  swatchHex: '#F7F7F2',
  purchaseUrl: 'https://example.com/white',
});
const teal = buildPaint({
  brand: 'Pébéo',
  colorName: 'Cobalt Teal',
  swatchHex: '#22B2AC',
  purchaseUrl: 'https://example.com/teal',
});
const unusedGold = buildPaint({ brand: 'Pébéo', colorName: 'Gold', swatchHex: null });
const mixedPour = buildPourWithPaints([white, teal, white], { rating: 5 });
const whitePour = buildPourWithPaints([white], { rating: 2 });

let database;

beforeEach(async () => {
  database = await createTestDatabase({ paints: [white, teal, unusedGold], pours: [mixedPour, whitePour] });
});

describe('listPaints', () => {
  it('orders by the number of distinct pours', async () => {
    expect(await listPaints(database, { searchText: '', sortOrder: 'usage' })).toEqual([
      { ...white, usageCount: 2 },
      { ...teal, usageCount: 1 },
      { ...unusedGold, usageCount: 0 },
    ]);
  });

  it('orders by color name', async () => {
    expect(await listPaints(database, { searchText: '', sortOrder: 'name' })).toMatchObject([
      teal,
      unusedGold,
      white,
    ]);
  });

  it('requires every word to match the color name or brand', async () => {
    expect(await listPaints(database, { searchText: ' PEBEO  tea', sortOrder: 'name' })).toMatchObject([
      teal,
    ]);
  });

  it('decrements the usage count when a pour is deleted', async () => {
    await deletePourRows(database, whitePour.id);
    expect(await listPaints(database, { searchText: 'white', sortOrder: 'usage' })).toMatchObject([
      { usageCount: 1 },
    ]);
  });
});

describe('getPaint', () => {
  it('counts each pour once in the mean rating', async () => {
    expect(await getPaint(database, white.id)).toEqual({ ...white, usageCount: 2, meanRating: 3.5 });
  });

  it('returns a null mean rating for an unused paint', async () => {
    expect(await getPaint(database, unusedGold.id)).toMatchObject({ usageCount: 0, meanRating: null });
  });
});

describe('updatePaint', () => {
  it('stores edited and cleared values', async () => {
    const paint = { id: white.id, brand: 'Blick', colorName: 'Zinc', swatchHex: null, purchaseUrl: null };
    expect(await updatePaint(database, paint)).toEqual({ status: 'saved' });
    expect(await getPaint(database, white.id)).toMatchObject(paint);
  });

  it('returns the existing paint for a duplicate name, without writing', async () => {
    expect(await updatePaint(database, { ...unusedGold, colorName: 'COBALT teal' })).toEqual({
      status: 'duplicate',
      existingPaint: teal,
    });
    expect(await getPaint(database, unusedGold.id)).toMatchObject(unusedGold);
  });

  it('uses the stored spelling when the paint moves to a known brand', async () => {
    await updatePaint(database, { ...white, brand: 'pebeo' });
    expect(await getPaint(database, white.id)).toMatchObject({ brand: 'Pébéo' });
  });

  it("applies a new spelling of the paint's own brand to the whole brand", async () => {
    await updatePaint(database, { ...unusedGold, brand: 'PEBEO' });
    expect((await readLogbook(database)).paints.map(paint => paint.brand)).toEqual([
      'Amsterdam',
      'PEBEO',
      'PEBEO',
    ]);
  });

  it('rejects a link with a scheme other than http or https', async () => {
    await expect(updatePaint(database, { ...white, purchaseUrl: 'ftp://example.com' })).rejects.toThrow(
      'purchase_url',
    );
  });
});

describe('mergePaints', () => {
  it('retains every line of a pour that uses both paints', async () => {
    await mergePaints(database, { sourceId: white.id, targetId: teal.id }, 1);
    expect((await getPour(database, mixedPour.id)).recipe.lines).toEqual(
      mixedPour.recipe.lines.map(line => ({ ...line, paint: teal })),
    );
  });

  it('deletes the source', async () => {
    await mergePaints(database, { sourceId: white.id, targetId: teal.id }, 1);
    expect(await getPaint(database, white.id)).toBeNull();
  });

  it('fills the empty swatch and link of the target', async () => {
    await mergePaints(database, { sourceId: teal.id, targetId: unusedGold.id }, 1);
    expect(await getPaint(database, unusedGold.id)).toMatchObject({
      swatchHex: teal.swatchHex,
      purchaseUrl: teal.purchaseUrl,
    });
  });

  it('fills the target from editedSource', async () => {
    const editedSource = { ...teal, swatchHex: '#008080' };
    await mergePaints(database, { sourceId: teal.id, targetId: unusedGold.id, editedSource }, 1);
    expect(await getPaint(database, unusedGold.id)).toMatchObject({ swatchHex: '#008080' });
  });

  it('does not store editedSource when the merge fails', async () => {
    const merge = { sourceId: teal.id, targetId: 'unknown', editedSource: { ...teal, swatchHex: '#008080' } };
    await expect(mergePaints(database, merge, 1)).rejects.toThrow('constraint failed');
    expect(await getPaint(database, teal.id)).toMatchObject(teal);
  });

  it('sets updatedAt on the pours of the source only', async () => {
    await mergePaints(database, { sourceId: teal.id, targetId: white.id }, 900);
    expect((await readLogbook(database)).pours.map(pour => pour.updatedAt)).toEqual([
      900,
      whitePour.updatedAt,
    ]);
  });

  it.each([
    ['itself', { sourceId: unusedGold.id, targetId: unusedGold.id }, 'sourceId to differ'],
    ['an unknown paint', { sourceId: white.id, targetId: 'unknown' }, 'constraint failed'],
  ])('rejects merging a paint into %s, and changes nothing', async (_description, merge, expectedMessage) => {
    const initialLogbook = await readLogbook(database);
    await expect(mergePaints(database, merge, 1)).rejects.toThrow(expectedMessage);
    expect(await readLogbook(database)).toEqual(initialLogbook);
  });
});

describe('deletePaint', () => {
  it('deletes an unused paint', async () => {
    await deletePaint(database, unusedGold.id);
    expect(await getPaint(database, unusedGold.id)).toBeNull();
  });

  it('rejects a paint that a pour uses', async () => {
    await expect(deletePaint(database, teal.id)).rejects.toThrow('FOREIGN KEY');
  });
});
