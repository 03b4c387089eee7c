import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

type SelectionState = { pourId: string | null; paintId: string | null };

const initialState: SelectionState = { pourId: null, paintId: null };

/** The records that the detail panes of the split views display. */
export const selectionSlice = createSlice({
  name: 'selection',
  initialState,
  reducers: {
    setSelectedPourId(state, action: PayloadAction<string | null>) {
      state.pourId = action.payload;
    },
    setSelectedPaintId(state, action: PayloadAction<string | null>) {
      state.paintId = action.payload;
    },
  },
  selectors: {
    selectSelectedPourId: state => state.pourId,
    selectSelectedPaintId: state => state.paintId,
  },
});

export const { setSelectedPourId, setSelectedPaintId } = selectionSlice.actions;
export const { selectSelectedPourId, selectSelectedPaintId } = selectionSlice.selectors;
