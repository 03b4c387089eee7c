import { removeItem } from '../utils/arrays';
import type { ColorFamily } from '../utils/colorFamilies';
import { normalizeText } from '../utils/textNormalization';
import type { DateRange, GalleryQuery, PourFilters } from './galleryQuery';

/** One selected value of one filter category. */
export type ActiveFilter =
  | { category: 'rating'; value: number }
  | { category: 'technique' | 'tag'; value: string }
  | { category: 'color'; value: ColorFamily }
  | { category: 'status'; value: PourFilters['status'] }
  | { category: 'dateRange'; value: DateRange };

export function listActiveFilters(filters: PourFilters): ActiveFilter[] {
  const activeFilters: ActiveFilter[] = [];
  for (const value of filters.ratings) activeFilters.push({ category: 'rating', value });
  for (const value of filters.techniqueIds) activeFilters.push({ category: 'technique', value });
  for (const value of filters.tagIds) activeFilters.push({ category: 'tag', value });
  for (const value of filters.colorFamilies) activeFilters.push({ category: 'color', value });
  if (filters.status !== 'all') activeFilters.push({ category: 'status', value: filters.status });
  if (filters.dateRange) activeFilters.push({ category: 'dateRange', value: filters.dateRange });
  return activeFilters;
}

export function hasSearchOrFilters({ searchText, filters }: GalleryQuery): boolean {
  return normalizeText(searchText) !== '' || listActiveFilters(filters).length > 0;
}

export function removeActiveFilter(filters: PourFilters, { category, value }: ActiveFilter): PourFilters {
  switch (category) {
    case 'rating':
      return { ...filters, ratings: removeItem(filters.ratings, value) };
    case 'technique':
      return { ...filters, techniqueIds: removeItem(filters.techniqueIds, value) };
    case 'tag':
      return { ...filters, tagIds: removeItem(filters.tagIds, value) };
    case 'color':
      return { ...filters, colorFamilies: removeItem(filters.colorFamilies, value) };
    case 'status':
      return { ...filters, status: 'all' };
    case 'dateRange':
      return { ...filters, dateRange: null };
  }
}
