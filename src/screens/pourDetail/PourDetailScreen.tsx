import { useState } from 'react';
import { Screen } from '../../components/Screen';
import type { RootScreenProps } from '../../navigation/routes';
import { useClearSelectionOnExit } from '../../navigation/useClearSelectionOnExit';
import { useAppDispatch } from '../../store/hooks';
import { setSelectedPourId } from '../../store/selectionSlice';
import { PourActionModal, type PourAction } from './PourActionModal';
import { PourDetailView } from './PourDetailView';

export function PourDetailScreen({ navigation, route }: RootScreenProps<'PourDetail'>) {
  const { pourId } = route.params;
  const dispatch = useAppDispatch();
  const [action, setAction] = useState<PourAction | null>(null);
  useClearSelectionOnExit(setSelectedPourId);

  function handleDeleted() {
    dispatch(setSelectedPourId(null));
    navigation.goBack();
  }

  return (
    <Screen hasTopInset={false}>
      <PourDetailView key={pourId} isPane={false} pourId={pourId} action={action} onAction={setAction} />
      {action && <PourActionModal action={action} onChange={setAction} onDeleted={handleDeleted} />}
    </Screen>
  );
}
