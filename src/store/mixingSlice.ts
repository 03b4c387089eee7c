import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { mixingSessionSchema, type MixingSession } from '../models/mixingSession';
import { readStoredJson } from '../services/keyValueStorage';
import { toggleItem } from '../utils/arrays';
import type { AppThunk } from './store';

type MixingState = {
  /** A closed session is retained, because the guide still renders during its exit transition. */
  session: MixingSession | null;
  /** `recovered` means that the session was read at startup and the user has not yet continued it. */
  status: 'closed' | 'recovered' | 'open';
};

const initialState: MixingState = { session: null, status: 'closed' };

export const mixingSlice = createSlice({
  name: 'mixing',
  initialState,
  reducers: {
    startMixing(state, action: PayloadAction<Pick<MixingSession, 'values' | 'estimate'>>) {
      state.session = { ...action.payload, stepIndex: 0, checkedKeys: [] };
      state.status = 'open';
    },
    recoverMixing(state, action: PayloadAction<MixingSession>) {
      state.session = action.payload;
      state.status = 'recovered';
    },
    resumeMixing(state) {
      state.status = 'open';
    },
    setMixingStep({ session }, action: PayloadAction<number>) {
      if (session) session.stepIndex = action.payload;
    },
    toggleIngredient({ session }, action: PayloadAction<string>) {
      if (session) session.checkedKeys = toggleItem(session.checkedKeys, action.payload);
    },
    closeMixing(state) {
      state.status = 'closed';
    },
  },
  selectors: {
    selectMixingRecoveryCopy: state => (state.status === 'closed' ? null : state.session),
    selectMixingSession: state => state.session,
    selectRecoveredMixingSession: state => (state.status === 'recovered' ? state.session : null),
    selectIsMixingGuideOpen: state => state.status === 'open',
  },
});

const { recoverMixing } = mixingSlice.actions;
export const { startMixing, resumeMixing, setMixingStep, toggleIngredient, closeMixing } =
  mixingSlice.actions;
export const {
  selectMixingRecoveryCopy,
  selectMixingSession,
  selectRecoveredMixingSession,
  selectIsMixingGuideOpen,
} = mixingSlice.selectors;

/** Never rejects: an unreadable session must not prevent startup. */
export function loadMixingSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { keyValueStorage, crashReporter }) => {
    const session = await readStoredJson(keyValueStorage, 'mixingSession', mixingSessionSchema).catch(
      crashReporter.reportError,
    );
    if (session) dispatch(recoverMixing(session));
  };
}
