import type { ActionCreatorWithPayload } from '@reduxjs/toolkit';
import { useAppDispatch } from '../store/hooks';
import { useIsSplitView } from '../theme/layout';
import { useBeforeRemove } from './useBeforeRemove';

/** Clears a selection when its detail route closes. In a wide window it remains, for the detail pane. */
export function useClearSelectionOnExit(setSelectedId: ActionCreatorWithPayload<string | null>): void {
  const dispatch = useAppDispatch();
  const isSplitView = useIsSplitView();

  useBeforeRemove(!isSplitView, () => dispatch(setSelectedId(null)));
}
