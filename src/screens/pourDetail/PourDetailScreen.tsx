import { useEffect } from 'react';
import { Screen } from '../../components/Screen';
import type { RootScreenProps } from '../../navigation/routes';
import { useAppDispatch } from '../../store/hooks';
import { setSelectedPourId } from '../../store/selectionSlice';
import { useIsSplitView } from '../../theme/layout';
import { PourDetailView } from './PourDetailView';

export function PourDetailScreen({ navigation, route }: RootScreenProps<'PourDetail'>) {
  const { pourId } = route.params;
  const dispatch = useAppDispatch();
  const isSplitView = useIsSplitView();

  useEffect(() => {
    // In a wide window the selection remains, so the gallery continues to display the pour in its pane.
    if (isSplitView) return;
    return navigation.addListener('beforeRemove', () => dispatch(setSelectedPourId(null)));
  }, [navigation, dispatch, isSplitView]);

  return (
    <Screen hasTopInset={false}>
      <PourDetailView key={pourId} isPane={false} pourId={pourId} />
    </Screen>
  );
}
