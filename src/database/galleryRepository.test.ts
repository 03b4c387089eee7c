import {
  buildPaint,
  buildPhoto,
  buildPour,
  buildPourWithPaints,
  buildSale,
  buildTag,
} from '../../dev/testing/builders';
import { createTestDatabase } from '../../dev/testing/createTestDatabase';
import { DEFAULT_GALLERY_QUERY, EMPTY_FILTERS } from '../models/galleryQuery';
import { createRange } from '../utils/arrays';
import { listAttempts, listPaintPours, listPours, POUR_PAGE_SIZE } from './galleryRepository';
import { updatePaint } from './paintRepository';
import { deletePourRows } from './pourRepository';

const getIds = pours => pours.map(pour => pour.id);

async function listPourIds(database, { filters = {}, ...query }) {
  const page = await listPours(database, {
    ...DEFAULT_GALLERY_QUERY,
    ...query,
    filters: { ...EMPTY_FILTERS, ...filters },
  });
  return getIds(page.pours);
}

describe('search', () => {
  let database;

  beforeAll(async () => {
    database = await createTestDatabase({
      pours: [
        buildPour({ id: 'lacing', title: 'Reef', notes: 'Fine lacing\nat 50 ml' }),
        buildPour({ id: 'french', title: 'Été', notes: 'Thinned 50%' }),
        buildPour({ id: 'russian', title: 'Синий', tags: [buildTag({ name: 'gift' })], sale: buildSale() }),
        buildPourWithPaints([buildPaint({ brand: 'Pébéo', colorName: "Payne's Gray" })], { id: 'paint' }),
      ],
    });
  });

  it.each([
    ['LACING', 'lacing'],
    [' lacing  at ', 'lacing'],
    ['ete', 'french'],
    ['50%', 'french'],
    ['синий', 'russian'],
    ['Payne’s', 'paint'],
    ['pebeo', 'paint'],
  ])('finds one pour for %j', async (searchText, expectedId) => {
    expect(await listPourIds(database, { searchText })).toEqual([expectedId]);
  });

  it.each([
    ['a LIKE wildcard', 'r_ef'],
    ['SQL syntax', "' OR 1=1 --"],
    ['words in another order', 'lacing fine'],
    ['text that spans the title and notes', 'reef fine'],
    ['a tag name', 'gift'],
    ['a buyer name', 'doe'],
  ])('finds no pour for %s', async (_description, searchText) => {
    expect(await listPourIds(database, { searchText })).toEqual([]);
  });
});

describe('after a paint is edited', () => {
  let database;

  beforeAll(async () => {
    const paint = buildPaint({ colorName: 'Teal', swatchHex: '#22B2AC' });
    database = await createTestDatabase({ pours: [buildPourWithPaints([paint], { id: 'reef' })] });
    await updatePaint(database, { ...paint, colorName: 'Scarlet', swatchHex: '#CF2A27' });
  });

  it('finds its pours by the new name only', async () => {
    expect(await listPourIds(database, { searchText: 'scarlet' })).toEqual(['reef']);
    expect(await listPourIds(database, { searchText: 'teal' })).toEqual([]);
  });

  it('finds its pours by the new color family only', async () => {
    expect(await listPourIds(database, { filters: { colorFamilies: ['red'] } })).toEqual(['reef']);
    expect(await listPourIds(database, { filters: { colorFamilies: ['teal'] } })).toEqual([]);
  });
});

describe('filters and sort orders', () => {
  const [ocean, gift] = [buildTag({ id: 'ocean' }), buildTag({ id: 'gift' })];
  let database;

  beforeAll(async () => {
    database = await createTestDatabase({
      pours: [
        buildPour({
          id: 'a',
          title: 'reef 10',
          pourDate: '2027-01-03',
          createdAt: 2,
          rating: 3,
          techniqueId: 'bloom',
          tags: [ocean, gift],
        }),
        buildPour({
          id: 'b',
          title: 'Reef 2',
          pourDate: '2027-01-03',
          createdAt: 1,
          rating: 5,
          techniqueId: 'swipe',
          sale: buildSale(),
        }),
        buildPour({ id: 'c', title: 'Été', pourDate: '2027-01-02', rating: 4, tags: [gift] }),
        buildPour({ id: 'd', title: 'Zenith', pourDate: '2027-01-01', rating: 5 }),
      ],
    });
  });

  it.each([
    [{ ratings: [3, 4] }, ['a', 'c']],
    [{ techniqueIds: ['bloom', 'swipe'] }, ['a', 'b']],
    [{ tagIds: ['ocean', 'gift'] }, ['a', 'c']],
    [{ status: 'sold' }, ['b']],
    [{ status: 'available' }, ['a', 'c', 'd']],
    [{ dateRange: { from: '2027-01-01', to: '2027-01-02' } }, ['c', 'd']],
  ])('filters by %j', async (filters, expectedIds) => {
    expect(await listPourIds(database, { filters })).toEqual(expectedIds);
  });

  it('combines filter categories with AND', async () => {
    expect(await listPourIds(database, { filters: { ratings: [4, 5], tagIds: ['gift'] } })).toEqual(['c']);
  });

  it('combines search and filters with AND', async () => {
    expect(await listPourIds(database, { searchText: 'reef', filters: { ratings: [5] } })).toEqual(['b']);
  });

  it.each([
    ['newest', ['a', 'b', 'c', 'd']],
    ['oldest', ['d', 'c', 'b', 'a']],
    ['rating', ['b', 'd', 'c', 'a']],
    ['title', ['c', 'b', 'a', 'd']],
  ])('sorts by %s', async (sortOrder, expectedIds) => {
    expect(await listPourIds(database, { sortOrder })).toEqual(expectedIds);
  });
});

describe('listPours', () => {
  it('summarizes a pour with its first photo and its distinct swatches in recipe order', async () => {
    const paints = ['#111111', null, '#EEEEEE'].map(swatchHex => buildPaint({ swatchHex }));
    const photos = [buildPhoto({ id: 'cover' }), buildPhoto({ id: 'another' })];
    const pour = buildPourWithPaints([paints[2], ...paints], { photos, sale: buildSale() });
    const { pours } = await listPours(
      await createTestDatabase({ paints, pours: [pour] }),
      DEFAULT_GALLERY_QUERY,
    );

    const { id, title, rating, pourDate } = pour;
    expect(pours).toEqual([
      {
        id,
        title,
        rating,
        pourDate,
        coverFileName: 'cover.jpg',
        swatchHexes: ['#EEEEEE', '#111111'],
        isSold: true,
      },
    ]);
  });

  it('returns an empty cover for a pour without photos or paints', async () => {
    const { pours } = await listPours(
      await createTestDatabase({ pours: [buildPour()] }),
      DEFAULT_GALLERY_QUERY,
    );
    expect(pours).toMatchObject([{ coverFileName: null, swatchHexes: [] }]);
  });

  it('returns no cursor when the last page is exactly full', async () => {
    const database = await createTestDatabase({ pours: createRange(POUR_PAGE_SIZE).map(() => buildPour()) });
    expect((await listPours(database, DEFAULT_GALLERY_QUERY)).nextCursor).toBeNull();
  });

  it('continues from the cursor of a deleted pour', async () => {
    const pours = createRange(POUR_PAGE_SIZE + 1).map(() => buildPour({ createdAt: 1 }));
    const database = await createTestDatabase({ pours });
    const firstPage = await listPours(database, DEFAULT_GALLERY_QUERY);
    await deletePourRows(database, firstPage.pours.at(-1).id);

    const secondPage = await listPours(database, DEFAULT_GALLERY_QUERY, firstPage.nextCursor);
    expect(getIds(secondPage.pours)).toEqual([pours[0].id]);
  });

  it('reads a page with one query', async () => {
    const database = await createTestDatabase({ pours: [buildPour(), buildPour()] });
    const selectRows = jest.spyOn(database, 'selectRows');
    await listPours(database, { ...DEFAULT_GALLERY_QUERY, searchText: 'pour' });
    expect(selectRows).toHaveBeenCalledTimes(1);
  });
});

describe('listPaintPours', () => {
  it('returns each pour that uses the paint once, newest first, across pages', async () => {
    const paint = buildPaint();
    const pours = createRange(POUR_PAGE_SIZE + 2).map(() => buildPourWithPaints([paint, paint]));
    const database = await createTestDatabase({ pours: [...pours, buildPourWithPaints([buildPaint()])] });

    const firstPage = await listPaintPours(database, paint.id);
    const secondPage = await listPaintPours(database, paint.id, firstPage.nextCursor);
    expect(getIds([...firstPage.pours, ...secondPage.pours])).toEqual(getIds(pours).reverse());
  });
});

describe('listAttempts', () => {
  const pours = [
    buildPour({ id: 'third', attemptGroupId: 'first', pourDate: '2027-01-03' }),
    buildPour({ id: 'first', pourDate: '2027-01-01' }),
    buildPour({ id: 'second', attemptGroupId: 'first', pourDate: '2027-01-02' }),
    buildPour({ id: 'unrelated' }),
  ];

  it('returns the pours of the group, oldest first', async () => {
    expect(getIds(await listAttempts(await createTestDatabase({ pours }), 'first'))).toEqual([
      'first',
      'second',
      'third',
    ]);
  });

  it('retains the group when its original pour is deleted', async () => {
    const database = await createTestDatabase({ pours });
    await deletePourRows(database, 'first');
    expect(getIds(await listAttempts(database, 'first'))).toEqual(['second', 'third']);
  });
});
