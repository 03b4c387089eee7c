import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../../components/Screen';
import { SplitView } from '../../components/SplitView';
import { DEFAULT_GALLERY_QUERY } from '../../models/galleryQuery';
import { useDetailRouteOnCollapse } from '../../navigation/useDetailRouteOnCollapse';
import { useLogbookNavigation } from '../../navigation/useLogbookNavigation';
import { selectGalleryQuery } from '../../store/gallerySlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { useCountPoursQuery } from '../../store/pourApi';
import { selectSelectedPourId, setSelectedPourId } from '../../store/selectionSlice';
import { PourActionModal, type PourAction } from '../pourDetail/PourActionModal';
import { PourDetailView } from '../pourDetail/PourDetailView';
import { GalleryHeader } from './GalleryHeader';
import { LogPourButton } from './LogPourButton';
import { PourGrid } from './PourGrid';
import { usePanePourId } from './usePanePourId';

// Prevents each keystroke in the search field from rendering the pane.
const MemoizedDetailView = memo(PourDetailView);

export function GalleryScreen() {
  const dispatch = useAppDispatch();
  const { openPour } = useLogbookNavigation();
  const [action, setAction] = useState<PourAction | null>(null);
  const query = useAppSelector(selectGalleryQuery);
  const selectedPourId = useAppSelector(selectSelectedPourId);
  const panePourId = usePanePourId(query, selectedPourId);
  const { data: totalCount } = useCountPoursQuery(DEFAULT_GALLERY_QUERY);
  // An open modal belongs to this screen, so no route is pushed behind it.
  useDetailRouteOnCollapse(action ? null : selectedPourId, openPour);

  function renderPane() {
    if (totalCount === 0) return null;
    // The blank pane keeps the width of the grid constant while the first page loads.
    if (panePourId === null) return <View />;
    return (
      <MemoizedDetailView key={panePourId} isPane pourId={panePourId} action={action} onAction={setAction} />
    );
  }

  return (
    <>
      <SplitView
        list={
          <Screen>
            <GalleryHeader query={query} totalCount={totalCount} />
            <View style={styles.content}>
              <PourGrid query={query} selectedPourId={panePourId} />
              <LogPourButton />
            </View>
          </Screen>
        }
        detail={renderPane()}
      />
      {action && (
        <PourActionModal
          action={action}
          onChange={setAction}
          onDeleted={() => dispatch(setSelectedPourId(null))}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
