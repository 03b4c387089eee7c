import { hasSearchOrFilters, listActiveFilters, removeActiveFilter } from './activeFilters';
import { DEFAULT_GALLERY_QUERY, EMPTY_FILTERS } from './galleryQuery';

const FILTERS = {
  ratings: [4, 5],
  techniqueIds: ['bloom'],
  tagIds: ['ocean'],
  colorFamilies: ['teal'],
  status: 'sold',
  dateRange: { from: '2026-03-01', to: '2026-04-01' },
};

describe('listActiveFilters', () => {
  it('returns no item for empty filters', () => {
    expect(listActiveFilters(EMPTY_FILTERS)).toEqual([]);
  });

  it('returns one item for each selected value', () => {
    const values = listActiveFilters(FILTERS).map(filter => filter.value);
    expect(values).toEqual([4, 5, 'bloom', 'ocean', 'teal', 'sold', FILTERS.dateRange]);
  });
});

describe('removeActiveFilter', () => {
  const activeFilters = listActiveFilters(FILTERS);

  it.each(activeFilters)('removes only the $category $value', removedFilter => {
    expect(listActiveFilters(removeActiveFilter(FILTERS, removedFilter))).toEqual(
      activeFilters.filter(filter => filter !== removedFilter),
    );
  });
});

describe('hasSearchOrFilters', () => {
  it.each([
    [true, 'search text', { searchText: 'reef' }],
    [true, 'filters', { filters: FILTERS }],
    [false, 'search text of only spaces', { searchText: '  ' }],
    [false, 'a sort order', { sortOrder: 'title' }],
  ])('returns %s for %s', (expected, _description, overrides) => {
    expect(hasSearchOrFilters({ ...DEFAULT_GALLERY_QUERY, ...overrides })).toBe(expected);
  });
});
