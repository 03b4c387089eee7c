import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { DraftSession, PourDraft, WizardStep } from '../models/draft';

type DraftState = {
  /** A closed draft retains its session, because the wizard still renders during its exit transition. */
  session: DraftSession | null;
  /** `recovered` means that the session was read at startup and the user has not yet continued it. */
  status: 'closed' | 'recovered' | 'open';
};

const initialState: DraftState = { session: null, status: 'closed' };

export const draftSlice = createSlice({
  name: 'draft',
  initialState,
  reducers: {
    openDraft(state, action: PayloadAction<DraftSession>) {
      state.session = action.payload;
      state.status = 'open';
    },
    recoverDraft(state, action: PayloadAction<DraftSession>) {
      state.session = action.payload;
      state.status = 'recovered';
    },
    updateDraft({ session }, action: PayloadAction<Partial<PourDraft>>) {
      if (session) Object.assign(session.draft, action.payload);
    },
    setDraftStep({ session }, action: PayloadAction<WizardStep>) {
      if (session) session.step = action.payload;
    },
    closeDraft(state) {
      state.status = 'closed';
    },
  },
  selectors: {
    selectDraftStatus: state => state.status,
    selectDraftSession: state => state.session,
    selectOpenDraftSession: state => (state.status === 'open' ? state.session : null),
    selectDraftRecoveryCopy: state => (state.status === 'closed' ? null : state.session),
  },
});

export const { openDraft, recoverDraft, updateDraft, setDraftStep, closeDraft } = draftSlice.actions;
export const { selectDraftStatus, selectDraftSession, selectOpenDraftSession, selectDraftRecoveryCopy } =
  draftSlice.selectors;
