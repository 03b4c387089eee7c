import {
  combineSlices,
  configureStore,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { Services } from '../services/services';
import { draftSlice, selectDraftRecoveryCopy } from './draftSlice';
import { entitlementSlice } from './entitlementSlice';
import { gallerySlice } from './gallerySlice';
import { logbookApi } from './logbookApi';
import { mixingSlice, selectMixingRecoveryCopy } from './mixingSlice';
import { createPersistenceMiddleware } from './persistenceMiddleware';
import { selectionSlice } from './selectionSlice';
import { settingsSlice } from './settingsSlice';

const rootReducer = combineSlices(
  logbookApi,
  draftSlice,
  entitlementSlice,
  gallerySlice,
  mixingSlice,
  selectionSlice,
  settingsSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppThunk<Value = void> = ThunkAction<Value, RootState, Services, UnknownAction>;

export function createStore(services: Services) {
  return configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both development checks traverse the whole query cache on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(
        logbookApi.middleware,
        createPersistenceMiddleware(services, 'draft', selectDraftRecoveryCopy),
        createPersistenceMiddleware(services, 'mixingSession', selectMixingRecoveryCopy),
      ),
  });
}
