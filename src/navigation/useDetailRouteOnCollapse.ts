import { useEffect, useEffectEvent, useRef } from 'react';
import { useIsSplitView } from '../theme/layout';
import { useAppNavigation } from './routes';

/** Calls `openDetail` with `selectedId` when the window of a focused split view becomes too narrow for its pane. */
export function useDetailRouteOnCollapse(selectedId: string | null, openDetail: (id: string) => void): void {
  const navigation = useAppNavigation();
  const isSplitView = useIsSplitView();
  const wasSplitViewRef = useRef(isSplitView);

  const handleCollapse = useEffectEvent(() => {
    if (selectedId !== null && navigation.isFocused()) openDetail(selectedId);
  });

  useEffect(() => {
    if (wasSplitViewRef.current && !isSplitView) handleCollapse();
    wasSplitViewRef.current = isSplitView;
  }, [isSplitView]);
}
