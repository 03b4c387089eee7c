import fc from 'fast-check';
import { generateLogbook } from '../../dev/sampleData/generateLogbook';
import { TEST_DATE } from '../../dev/testing/builders';
import { createTestDatabase } from '../../dev/testing/createTestDatabase';
import { EMPTY_FILTERS, POUR_SORT_ORDERS, STATUS_FILTERS } from '../models/galleryQuery';
import { RATINGS } from '../models/pour';
import { getPaintLines, getSwatchHexes } from '../models/recipe';
import { COLOR_FAMILIES, getColorFamily } from '../utils/colorFamilies';
import { addCalendarDays } from '../utils/dates';
import { normalizeText } from '../utils/textNormalization';
import { countPours, listPours } from './galleryRepository';

const logbook = generateLogbook({ pourCount: 120, seed: 7, currentDate: TEST_DATE });

// Few distinct dates and timestamps, so that page boundaries fall between pours with equal sort values.
const pours = logbook.pours.map((pour, index) => ({
  ...pour,
  pourDate: addCalendarDays(TEST_DATE, -(index % 7)),
  createdAt: index % 2,
}));

const compareAge = (first, second) =>
  first.pourDate.localeCompare(second.pourDate) ||
  first.createdAt - second.createdAt ||
  pours.indexOf(first) - pours.indexOf(second);

const COMPARATORS = {
  oldest: compareAge,
  newest: (first, second) => compareAge(second, first),
  rating: (first, second) => second.rating - first.rating || compareAge(second, first),
  title: (first, second) => first.title.localeCompare(second.title) || compareAge(first, second),
};

function matchesSearch(pour, searchText) {
  const paintTexts = getPaintLines(pour.recipe.lines).flatMap(({ paint }) => [paint.colorName, paint.brand]);
  return [pour.title, pour.notes, ...paintTexts].some(text =>
    normalizeText(text).includes(normalizeText(searchText)),
  );
}

function matchesFilters(pour, { ratings, techniqueIds, tagIds, colorFamilies, status, dateRange }) {
  const matchesAny = (selection, values) =>
    selection.length === 0 || values.some(value => selection.includes(value));
  return (
    matchesAny(ratings, [pour.rating]) &&
    matchesAny(techniqueIds, [pour.techniqueId]) &&
    matchesAny(
      tagIds,
      pour.tags.map(tag => tag.id),
    ) &&
    matchesAny(colorFamilies, getSwatchHexes(pour.recipe.lines).map(getColorFamily)) &&
    ['all', pour.sale ? 'sold' : 'available'].includes(status) &&
    (!dateRange || (pour.pourDate >= dateRange.from && pour.pourDate <= dateRange.to))
  );
}

const filterArbitrary = fc.oneof(
  fc.record({ ratings: fc.subarray([...RATINGS]) }),
  fc.record({ techniqueIds: fc.subarray(logbook.techniques.map(technique => technique.id)) }),
  fc.record({ tagIds: fc.subarray(logbook.tags.map(tag => tag.id)) }),
  fc.record({ colorFamilies: fc.subarray([...COLOR_FAMILIES]) }),
  fc.record({ status: fc.constantFrom(...STATUS_FILTERS) }),
  fc.record({
    dateRange: fc.record({
      from: fc.constantFrom('2026-01-09', '2027-01-05'),
      to: fc.constantFrom('2027-01-05', '2027-01-08'),
    }),
  }),
);

const queryArbitrary = fc.record({
  searchText: fc.oneof(
    fc.constant(''),
    fc.constantFrom('e', 'BLUE', 'lacing', 'pebeo', 'Payne’s', 'warm honey', '%'),
  ),
  sortOrder: fc.constantFrom(...POUR_SORT_ORDERS),
  filters: fc
    .array(filterArbitrary, { maxLength: 4 })
    .map(filters => Object.assign({}, EMPTY_FILTERS, ...filters)),
});

async function listAllPourIds(database, query, cursor = null) {
  const page = await listPours(database, query, cursor);
  const remainingIds = page.nextCursor ? await listAllPourIds(database, query, page.nextCursor) : [];
  return [...page.pours.map(pour => pour.id), ...remainingIds];
}

it('pages and counts any query like filtering and sorting in JavaScript', async () => {
  const database = await createTestDatabase({ ...logbook, pours });
  const property = fc.asyncProperty(queryArbitrary, async query => {
    const expectedIds = pours
      .filter(pour => matchesFilters(pour, query.filters) && matchesSearch(pour, query.searchText))
      .sort(COMPARATORS[query.sortOrder])
      .map(pour => pour.id);

    expect(await listAllPourIds(database, query)).toEqual(expectedIds);
    expect(await countPours(database, query)).toBe(expectedIds.length);
  });
  await fc.assert(property, { seed: 1, numRuns: 150 });
});
