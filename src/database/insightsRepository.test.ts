import { buildPaint, buildPour, buildPourWithPaints, buildSale, TEST_DATE } from '../../dev/testing/builders';
import { createTestDatabase } from '../../dev/testing/createTestDatabase';
import { CURATED_TECHNIQUES } from '../models/curatedTechniques';
import { getInsights } from './insightsRepository';

async function readInsights(pours, currentDate = TEST_DATE) {
  return getInsights(await createTestDatabase({ pours }), currentDate);
}

function buildRatedPours(ratingsByTechniqueId) {
  return Object.entries(ratingsByTechniqueId).flatMap(([techniqueId, ratings]) =>
    ratings.map(rating => buildPour({ techniqueId, rating })),
  );
}

async function rankTechniques(ratingsByTechniqueId) {
  const { topTechniques } = await readInsights(buildRatedPours(ratingsByTechniqueId));
  return topTechniques.map(technique => technique.id);
}

describe('totals', () => {
  it('returns empty results without pours', async () => {
    expect(await readInsights([])).toMatchObject({
      pourCount: 0,
      meanRating: null,
      techniqueCount: 0,
      topTechniques: [],
      bestPaints: [],
      salesTotals: [],
    });
  });

  it('aggregates all pours', async () => {
    expect(await readInsights(buildRatedPours({ bloom: [5, 4], swipe: [3] }))).toMatchObject({
      pourCount: 3,
      meanRating: 4,
      techniqueCount: 2,
    });
  });
});

describe('topTechniques', () => {
  it('returns the unrounded mean', async () => {
    const { topTechniques } = await readInsights(buildRatedPours({ bloom: [5, 4, 4] }));
    expect(topTechniques).toEqual([{ id: 'bloom', name: 'Bloom', pourCount: 3, meanRating: 13 / 3 }]);
  });

  it('ranks 4.33 above 4.25, although both round to 4.3', async () => {
    expect(await rankTechniques({ bloom: [5, 4, 4, 4], swipe: [5, 4, 4] })).toEqual(['swipe', 'bloom']);
  });

  it('orders equal means by pour count', async () => {
    expect(await rankTechniques({ bloom: [4], swipe: [3, 5] })).toEqual(['swipe', 'bloom']);
  });

  it('orders equal means and counts by name', async () => {
    expect(await rankTechniques({ 'flip-cup': [4], bloom: [4] })).toEqual(['bloom', 'flip-cup']);
  });

  it('returns at most six techniques', async () => {
    const { topTechniques } = await readInsights(
      CURATED_TECHNIQUES.map(({ id }) => buildPour({ techniqueId: id })),
    );
    expect(topTechniques).toHaveLength(6);
  });
});

describe('bestPaints', () => {
  const [white, teal] = [buildPaint(), buildPaint()];
  const buildPours = (paints, ratings) => ratings.map(rating => buildPourWithPaints(paints, { rating }));

  it('omits a paint with four lines in only two pours', async () => {
    expect((await readInsights(buildPours([white, white], [5, 5]))).bestPaints).toEqual([]);
  });

  it('counts each pour once in the mean', async () => {
    const { bestPaints } = await readInsights([
      ...buildPours([white, white], [5]),
      ...buildPours([white], [2, 2]),
    ]);
    expect(bestPaints).toEqual([{ ...white, usageCount: 3, meanRating: 3 }]);
  });

  it('orders by mean rating', async () => {
    const { bestPaints } = await readInsights([
      ...buildPours([white, teal], [5, 5, 5]),
      ...buildPours([white], [1]),
    ]);
    expect(bestPaints).toMatchObject([teal, white]);
  });
});

describe('monthlyPourCounts', () => {
  it('counts the last 12 months, with zeros for months without pours', async () => {
    const dates = ['2026-01-31', '2026-02-01', '2026-12-01', '2026-12-31', '2027-01-09'];
    const { monthlyPourCounts } = await readInsights(dates.map(pourDate => buildPour({ pourDate })));
    expect(monthlyPourCounts.map(({ pourCount }) => pourCount)).toEqual([1, 0, 0, 0, 0, 0, 0, 0, 0, 0, 2, 1]);
  });

  it('includes February when the current day is the 31st', async () => {
    const { monthlyPourCounts } = await readInsights([], '2027-03-31');
    expect(monthlyPourCounts.slice(-4).map(({ month }) => month)).toEqual([
      '2026-12',
      '2027-01',
      '2027-02',
      '2027-03',
    ]);
  });
});

describe('salesTotals', () => {
  it('aggregates each currency separately', async () => {
    const sales = [
      buildSale({ priceMinor: 5000, currency: 'JPY' }),
      buildSale({ priceMinor: 1999 }),
      buildSale({ priceMinor: 12000 }),
    ];
    const { salesTotals } = await readInsights(sales.map(sale => buildPour({ sale })));
    expect(salesTotals).toEqual([
      { currency: 'USD', saleCount: 2, totalMinor: 13999, meanMinor: 6999.5 },
      { currency: 'JPY', saleCount: 1, totalMinor: 5000, meanMinor: 5000 },
    ]);
  });
});
