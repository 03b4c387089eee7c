import { useState } from 'react';
import { Screen } from '../../components/Screen';
import type { RootScreenProps } from '../../navigation/routes';
import { useClearSelectionOnExit } from '../../navigation/useClearSelectionOnExit';
import { useAppDispatch } from '../../store/hooks';
import { setSelectedPaintId } from '../../store/selectionSlice';
import { PaintActionModal, type PaintAction } from './PaintActionModal';
import { PaintDetailView } from './PaintDetailView';

export function PaintDetailScreen({ route, navigation }: RootScreenProps<'PaintDetail'>) {
  const { paintId } = route.params;
  const dispatch = useAppDispatch();
  const [action, setAction] = useState<PaintAction | null>(null);
  useClearSelectionOnExit(setSelectedPaintId);

  function showPaint(savedPaintId: string) {
    dispatch(setSelectedPaintId(savedPaintId));
    navigation.setParams({ paintId: savedPaintId });
  }

  return (
    <Screen hasTopInset={false}>
      <PaintDetailView key={paintId} isPane={false} paintId={paintId} onAction={setAction} />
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
