import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../../components/Screen';
import { SplitView } from '../../components/SplitView';
import { DEFAULT_GALLERY_QUERY } from '../../models/galleryQuery';
import { useDetailRouteOnCollapse } from '../../navigation/useDetailRouteOnCollapse';
import { useLogbookNavigation } from '../../navigation/useLogbookNavigation';
import { selectGalleryQuery } from '../../store/gallerySlice';
import { useAppSelector } from '../../store/hooks';
import { useCountPoursQuery } from '../../store/pourApi';
import { selectSelectedPourId } from '../../store/selectionSlice';
import { PourDetailPane } from '../pourDetail/PourDetailPane';
import { GalleryHeader } from './GalleryHeader';
import { LogPourButton } from './LogPourButton';
import { PourGrid } from './PourGrid';
import { usePanePourId } from './usePanePourId';
import { useResetQueryOnNewPour } from './useResetQueryOnNewPour';

// Prevents each keystroke in the search field from rendering the pane.
const MemoizedDetailPane = memo(PourDetailPane);

export function GalleryScreen() {
  const { openPour } = useLogbookNavigation();
  const query = useAppSelector(selectGalleryQuery);
  const selectedPourId = useAppSelector(selectSelectedPourId);
  const panePourId = usePanePourId(query, selectedPourId);
  const { data: totalCount } = useCountPoursQuery(DEFAULT_GALLERY_QUERY);
  useResetQueryOnNewPour(totalCount);
  useDetailRouteOnCollapse(selectedPourId, openPour);

  function renderPane() {
    // The last pour remains selected until its delete dialog, which the pane renders, has closed.
    if (totalCount === 0 && selectedPourId === null) return null;
    // The blank pane keeps the width of the grid constant while the first page loads.
    return panePourId === null ? <View /> : <MemoizedDetailPane key={panePourId} pourId={panePourId} />;
  }

  return (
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
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
