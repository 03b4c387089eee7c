import { dequal } from 'dequal';
import { useMemo } from 'react';
import type { WizardStep } from '../models/draft';
import type { PourFilters } from '../models/galleryQuery';
import type { Pour } from '../models/pour';
import { startEditDraft, startNewDraft } from '../store/draftThunks';
import { resetSearchAndFilters } from '../store/gallerySlice';
import { useAppDispatch } from '../store/hooks';
import { setSelectedPaintId, setSelectedPourId } from '../store/selectionSlice';
import { useIsSplitView } from '../theme/layout';
import { useAppNavigation, type TabParamList } from './routes';

/** Returns the navigation actions that also update the store or depend on the window width. */
export function useLogbookNavigation() {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const isSplitView = useIsSplitView();

  return useMemo(() => {
    function openTab(screen: keyof TabParamList) {
      navigation.navigate('Tabs', { screen }, { pop: true });
    }

    function pushPourDetail(pourId: string) {
      const stack = navigation.getParent<typeof navigation | undefined>() ?? navigation;
      const topRoute = stack.getState().routes.at(-1);
      // The second press of a double tap arrives before the new route covers the pressed control.
      const isOpen = topRoute?.name === 'PourDetail' && dequal(topRoute.params, { pourId });
      if (!isOpen) navigation.push('PourDetail', { pourId });
    }

    return {
      openPour(pourId: string) {
        dispatch(setSelectedPourId(pourId));
        if (isSplitView) openTab('Gallery');
        else pushPourDetail(pourId);
      },
      openPaint(paintId: string) {
        dispatch(setSelectedPaintId(paintId));
        if (isSplitView) openTab('Paints');
        else navigation.navigate('PaintDetail', { paintId });
      },
      openGallery(filters: Partial<PourFilters> = {}) {
        dispatch(resetSearchAndFilters(filters));
        openTab('Gallery');
      },
      async openNewPourWizard() {
        await dispatch(startNewDraft());
        navigation.navigate('PourWizard');
      },
      openEditWizard(pour: Pour, step: WizardStep) {
        dispatch(startEditDraft(pour, step));
        navigation.navigate('PourWizard');
      },
    };
  }, [navigation, dispatch, isSplitView]);
}
