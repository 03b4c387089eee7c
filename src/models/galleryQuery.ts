import type { ColorFamily } from '../utils/colorFamilies';

export const POUR_SORT_ORDERS = ['newest', 'oldest', 'rating', 'title'] as const;
export const STATUS_FILTERS = ['all', 'available', 'sold'] as const;

export type PourSortOrder = (typeof POUR_SORT_ORDERS)[number];

/** Both dates are inclusive. */
export type DateRange = { from: string; to: string };

/** Categories combine with AND, and values within a category with OR. An empty list matches every pour. */
export type PourFilters = {
  ratings: number[];
  techniqueIds: string[];
  tagIds: string[];
  colorFamilies: ColorFamily[];
  status: (typeof STATUS_FILTERS)[number];
  dateRange: DateRange | null;
};

export type GalleryQuery = { searchText: string; filters: PourFilters; sortOrder: PourSortOrder };

export const EMPTY_FILTERS: PourFilters = {
  ratings: [],
  techniqueIds: [],
  tagIds: [],
  colorFamilies: [],
  status: 'all',
  dateRange: null,
};

export const DEFAULT_GALLERY_QUERY: GalleryQuery = {
  searchText: '',
  filters: EMPTY_FILTERS,
  sortOrder: 'newest',
};
