import { useEffect, useState } from 'react';
import { Screen } from '../../components/Screen';
import type { RootScreenProps } from '../../navigation/routes';
import { useAppDispatch } from '../../store/hooks';
import { setSelectedPaintId } from '../../store/selectionSlice';
import { useIsSplitView } from '../../theme/layout';
import { PaintActionModal, type PaintAction } from './PaintActionModal';
import { PaintDetailPane } from './PaintDetailPane';

export function PaintDetailScreen({ route, navigation }: RootScreenProps<'PaintDetail'>) {
  const { paintId } = route.params;
  const dispatch = useAppDispatch();
  const isSplitView = useIsSplitView();
  const [action, setAction] = useState<PaintAction | null>(null);

  useEffect(() => {
    // After the window has widened, the detail pane of the Paints tab takes over the selection.
    if (isSplitView) return;
    return navigation.addListener('beforeRemove', () => dispatch(setSelectedPaintId(null)));
  }, [navigation, dispatch, isSplitView]);

  function showPaint(savedPaintId: string) {
    dispatch(setSelectedPaintId(savedPaintId));
    navigation.setParams({ paintId: savedPaintId });
  }

  return (
    <Screen hasTopInset={false}>
      <PaintDetailPane key={paintId} paintId={paintId} onAction={setAction} onBack={navigation.goBack} />
      {action && (
        <PaintActionModal
          action={action}
          onSaved={showPaint}
          onDeleted={navigation.goBack}
          onClosed={() => setAction(null)}
        />
      )}
    </Screen>
  );
}
