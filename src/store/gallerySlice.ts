import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  DEFAULT_GALLERY_QUERY,
  EMPTY_FILTERS,
  type PourFilters,
  type PourSortOrder,
} from '../models/galleryQuery';
import { removeItem } from '../utils/arrays';

export const gallerySlice = createSlice({
  name: 'gallery',
  initialState: DEFAULT_GALLERY_QUERY,
  reducers: {
    setSearchText(state, action: PayloadAction<string>) {
      state.searchText = action.payload;
    },
    setSortOrder(state, action: PayloadAction<PourSortOrder>) {
      state.sortOrder = action.payload;
    },
    setFilters(state, action: PayloadAction<PourFilters>) {
      state.filters = action.payload;
    },
    /** Clears the search text, and every filter category that the payload does not set. */
    resetSearchAndFilters(state, action: PayloadAction<Partial<PourFilters>>) {
      state.searchText = '';
      state.filters = { ...EMPTY_FILTERS, ...action.payload };
    },
    removeTagFilter({ filters }, action: PayloadAction<string>) {
      filters.tagIds = removeItem(filters.tagIds, action.payload);
    },
    removeTechniqueFilter({ filters }, action: PayloadAction<string>) {
      filters.techniqueIds = removeItem(filters.techniqueIds, action.payload);
    },
  },
  selectors: {
    selectGalleryQuery: state => state,
  },
});

export const {
  setSearchText,
  setSortOrder,
  setFilters,
  resetSearchAndFilters,
  removeTagFilter,
  removeTechniqueFilter,
} = gallerySlice.actions;
export const { selectGalleryQuery } = gallerySlice.selectors;
