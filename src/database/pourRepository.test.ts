import {
  buildNonPaintLine,
  buildPaint,
  buildPaintLine,
  buildPhoto,
  buildPour,
  buildPourWithPaints,
  buildSale,
  buildSurface,
  buildTag,
} from '../../dev/testing/builders';
import { createTestDatabase } from '../../dev/testing/createTestDatabase';
import { createRange } from '../utils/arrays';
import { readLogbook } from './logbookRepository';
import {
  countPoursChangedSince,
  deletePourRows,
  getLatestSurface,
  getPour,
  listAttemptPours,
  ratePour,
  writePour,
} from './pourRepository';

function buildCompletePour() {
  return buildPour({
    photos: [buildPhoto(), buildPhoto()],
    recipe: {
      mixes: [{ id: 'mix', name: 'Deep sea' }],
      lines: [buildPaintLine({ mixId: 'mix' }), buildNonPaintLine({ mixId: 'mix', amount: null })],
    },
    tags: [buildTag(), buildTag()],
    sale: buildSale(),
  });
}

describe('writePour', () => {
  it('stores a new pour as available, with both timestamps set', async () => {
    const database = await createTestDatabase();
    const pour = buildCompletePour();
    await writePour(database, pour, 100);
    expect(await getPour(database, pour.id)).toEqual({
      ...pour,
      techniqueName: 'Dutch pour',
      sale: null,
      createdAt: 100,
      updatedAt: 100,
    });
  });

  it('stores one pour when called twice concurrently', async () => {
    const database = await createTestDatabase();
    const pour = buildCompletePour();
    await Promise.all([writePour(database, pour, 1), writePour(database, pour, 2)]);
    expect((await readLogbook(database)).pours).toHaveLength(1);
  });

  it('retains the sale and createdAt of an edited pour', async () => {
    const pour = buildCompletePour();
    const database = await createTestDatabase({ pours: [pour] });
    await writePour(database, buildPour({ id: pour.id, title: 'Edited' }), 200);
    expect(await getPour(database, pour.id)).toMatchObject({
      title: 'Edited',
      sale: pour.sale,
      createdAt: pour.createdAt,
      updatedAt: 200,
    });
  });

  it('stores a new order of photos, lines and tags', async () => {
    const pour = buildCompletePour();
    const database = await createTestDatabase({ pours: [pour] });
    [pour.photos, pour.recipe.lines, pour.tags].forEach(items => items.reverse());
    await writePour(database, pour, pour.updatedAt);
    expect(await getPour(database, pour.id)).toMatchObject(pour);
  });

  it.each([
    ['a sixth photo', { photos: createRange(6).map(() => buildPhoto()) }],
    ['rating 6', { rating: 6 }],
    ['an unknown technique', { techniqueId: 'unknown' }],
    ['a width of 0', { surface: buildSurface({ width: 0 }) }],
    ['a width over 500 in', { surface: buildSurface({ width: 501 }) }],
    ['a width over 1270 cm', { surface: buildSurface({ width: 1271, unit: 'cm' }) }],
    ['a paint line without an amount', { recipe: { lines: [buildPaintLine({ amount: null })], mixes: [] } }],
    ["a line in another pour's mix", { recipe: { lines: [buildPaintLine({ mixId: 'mix' })], mixes: [] } }],
  ])('rejects %s and stores nothing', async (_description, overrides) => {
    const database = await createTestDatabase({ pours: [buildCompletePour()] });
    const initialLogbook = await readLogbook(database);
    const pour = buildPourWithPaints([buildPaint()], { tags: [buildTag()], ...overrides });

    await expect(writePour(database, pour, 1)).rejects.toThrow('constraint failed');
    expect(await readLogbook(database)).toEqual(initialLogbook);
  });
});

describe('getPour', () => {
  it('returns null for an unknown id', async () => {
    expect(await getPour(await createTestDatabase({ pours: [buildPour()] }), 'unknown')).toBeNull();
  });

  it('returns the complete pour when a deletion is requested during the read', async () => {
    const pour = buildCompletePour();
    const database = await createTestDatabase({ pours: [pour] });
    const [detail] = await Promise.all([getPour(database, pour.id), deletePourRows(database, pour.id)]);
    expect(detail).toMatchObject(pour);
  });
});

describe('listAttemptPours', () => {
  it('returns the complete pours of one attempt group', async () => {
    const original = buildCompletePour();
    const repeat = buildPour({ attemptGroupId: original.id });
    const database = await createTestDatabase({ pours: [original, buildPour(), repeat] });
    expect(await listAttemptPours(database, original.id)).toEqual([original, repeat]);
  });
});

describe('deletePourRows', () => {
  it.each(['pour', 'photo', 'recipe_line', 'mix', 'pour_tag', 'sale'])('deletes the %s rows', async table => {
    const pour = buildCompletePour();
    const database = await createTestDatabase({ pours: [pour] });
    await deletePourRows(database, pour.id);
    expect(await database.selectRows(`SELECT * FROM ${table}`)).toEqual([]);
  });

  it('retains other pours and all library records', async () => {
    const pours = [buildCompletePour(), buildCompletePour()];
    const database = await createTestDatabase({ pours });
    const initialLogbook = await readLogbook(database);
    await deletePourRows(database, pours[0].id);
    expect(await readLogbook(database)).toEqual({ ...initialLogbook, pours: [pours[1]] });
  });
});

describe('ratePour', () => {
  it('changes only the rating and updatedAt of one pour', async () => {
    const pours = [buildPour({ rating: 2 }), buildPour({ rating: 2 })];
    const database = await createTestDatabase({ pours });
    await ratePour(database, { pourId: pours[0].id, rating: 5 }, 300);
    expect((await readLogbook(database)).pours).toEqual([
      { ...pours[0], rating: 5, updatedAt: 300 },
      pours[1],
    ]);
  });
});

describe('getLatestSurface', () => {
  it('returns null without pours', async () => {
    expect(await getLatestSurface(await createTestDatabase())).toBeNull();
  });

  it('returns the surface of the most recently created pour', async () => {
    const surface = buildSurface({ type: 'tile' });
    const database = await createTestDatabase({
      pours: [buildPour({ surface, createdAt: 2 }), buildPour({ createdAt: 1, updatedAt: 3 })],
    });
    expect(await getLatestSurface(database)).toEqual(surface);
  });
});

describe('countPoursChangedSince', () => {
  it('counts the pours updated after the timestamp', async () => {
    const database = await createTestDatabase({
      pours: [9, 10, 11].map(updatedAt => buildPour({ createdAt: 1, updatedAt })),
    });
    expect(await countPoursChangedSince(database, 10)).toBe(1);
  });
});
