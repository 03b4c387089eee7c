import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { getErrorCode } from '../models/errors';
import { DEFAULT_COVERAGE_RATE, settingsSchema, type Settings } from '../models/settings';
import { readStoredJson } from '../services/keyValueStorage';
import type { AppThunk } from './store';

/** `current` includes changes whose write is in progress. `stored` is the last value read or written. */
type SettingsState = { current: Settings; stored: Settings };

const INITIAL_SETTINGS: Settings = {
  defaultUnit: 'in',
  defaultCurrency: 'USD',
  appearance: 'system',
  coverageRate: DEFAULT_COVERAGE_RATE,
};

const initialState: SettingsState = { current: INITIAL_SETTINGS, stored: INITIAL_SETTINGS };

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    setCurrentSettings(state, action: PayloadAction<Settings>) {
      state.current = action.payload;
    },
    setStoredSettings(state, action: PayloadAction<Settings>) {
      state.stored = action.payload;
    },
  },
  selectors: {
    selectSettings: state => state.current,
  },
});

const { setCurrentSettings, setStoredSettings } = settingsSlice.actions;
export const { selectSettings } = settingsSlice.selectors;

/** Without readable stored settings, the unit and currency come from the device locale. */
export function loadSettings(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { keyValueStorage, locale, crashReporter }) => {
    const storedSettings = await readStoredJson(keyValueStorage, 'settings', settingsSchema).catch(
      crashReporter.reportError,
    );
    const settings = storedSettings ?? {
      ...INITIAL_SETTINGS,
      defaultUnit: locale.lengthUnit,
      defaultCurrency: locale.currencyCode,
    };
    dispatch(setCurrentSettings(settings));
    dispatch(setStoredSettings(settings));
  };
}

/**
 * Applies `changes` immediately.
 * If the write fails, reverts to the stored settings and rejects with an ErrorCode.
 */
export function updateSettings(changes: Partial<Settings>): AppThunk<Promise<void>> {
  return async (dispatch, getState, { keyValueStorage, crashReporter }) => {
    const settings = { ...selectSettings(getState()), ...changes };
    dispatch(setCurrentSettings(settings));
    try {
      await keyValueStorage.setItem('settings', JSON.stringify(settings));
      dispatch(setStoredSettings(settings));
    } catch (error) {
      // A later update includes these changes, so its write determines the final state.
      const isLatestUpdate = selectSettings(getState()) === settings;
      if (isLatestUpdate) dispatch(setCurrentSettings(getState().settings.stored));
      crashReporter.reportError(error);
      throw getErrorCode(error);
    }
  };
}
