import { createSlice } from '@reduxjs/toolkit';
import type { AppThunk } from './store';

export const mixingSlice = createSlice({
  name: 'mixing',
  initialState: { session: null },
  reducers: {},
  selectors: { selectMixingSession: state => state.session, selectIsMixingGuideOpen: () => false },
});
export const { selectMixingSession, selectIsMixingGuideOpen } = mixingSlice.selectors;
export function loadMixingSession(): AppThunk<Promise<void>> {
  return async () => {};
}
