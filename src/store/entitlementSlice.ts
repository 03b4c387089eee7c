import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AppThunk } from './store';

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: { hasAccess: false },
  reducers: {
    setAccess(state, action: PayloadAction<boolean>) {
      state.hasAccess = action.payload;
    },
  },
  selectors: { selectHasAccess: state => state.hasAccess },
});
export const { selectHasAccess } = entitlementSlice.selectors;
export function loadEntitlement(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { keyValueStorage }) => {
    dispatch(entitlementSlice.actions.setAccess((await keyValueStorage.getItem('entitlement')) !== null));
  };
}
