import type { ActionCreatorWithPayload } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import { useAppDispatch } from '../store/hooks';
import { useIsSplitView } from '../theme/layout';
import { useAppNavigation } from './routes';

/** Clears a selection when its detail route closes. In a wide window it remains, for the detail pane. */
export function useClearSelectionOnExit(setSelectedId: ActionCreatorWithPayload<string | null>): void {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const isSplitView = useIsSplitView();

  useEffect(() => {
    if (isSplitView) return;
    return navigation.addListener('beforeRemove', () => dispatch(setSelectedId(null)));
  }, [navigation, dispatch, isSplitView, setSelectedId]);
}
