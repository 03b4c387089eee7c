import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ErrorState } from '../../components/ErrorState';
import { IconButton } from '../../components/IconButton';
import { MissingPourState } from '../../components/MissingPourState';
import type { PourDetail } from '../../models/pour';
import { useAppNavigation } from '../../navigation/routes';
import { useLogbookNavigation } from '../../navigation/useLogbookNavigation';
import { useAppDispatch } from '../../store/hooks';
import { useGetPourQuery } from '../../store/pourApi';
import { setSelectedPourId } from '../../store/selectionSlice';
import { spacing } from '../../theme/layout';
import { DetailContent } from './DetailContent';
import { DetailSkeleton } from './DetailSkeleton';
import { PourModal, type PourModalName } from './PourModal';
import { useDetailLayout } from './useDetailLayout';

/** `pour` is a snapshot, so that the modal's own write does not change or unmount it while it closes. */
type OpenModal = { name: PourModalName; pour: PourDetail };

/** Loads and displays a pour, as a route or, with `isPane`, beside the gallery. */
export function PourDetailView({ pourId, isPane }: { pourId: string; isPane: boolean }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const navigation = useAppNavigation();
  const { openFilteredGallery } = useLogbookNavigation();
  const dispatch = useAppDispatch();
  const { layout, handleLayout } = useDetailLayout();
  const { data: storedPour, isError, refetch } = useGetPourQuery(pourId);
  const [modal, setModal] = useState<OpenModal | null>(null);
  const pour = storedPour ?? modal?.pour;

  function openModal(name: PourModalName) {
    if (!pour) return;
    // The gallery replaces an unselected pour as soon as it is deleted, which would unmount the open modal.
    dispatch(setSelectedPourId(pourId));
    setModal({ name, pour });
  }

  function closeDetail() {
    if (!isPane) navigation.goBack();
  }

  function openGallery() {
    dispatch(setSelectedPourId(null));
    openFilteredGallery({});
  }

  function renderFallback(): ReactNode {
    if (isError) return <ErrorState title={t('detail.loadError')} onRetry={refetch} />;
    if (storedPour === null) return <MissingPourState onOpenGallery={openGallery} />;
    return <DetailSkeleton photoHeight={layout.photoHeight} />;
  }

  return (
    <View onLayout={handleLayout} style={styles.container}>
      {pour && !isError ? (
        <DetailContent pour={pour} layout={layout} isPane={isPane} onOpenModal={openModal} />
      ) : (
        <>
          {renderFallback()}
          {!isPane && (
            <IconButton
              icon="arrow-left"
              label={t('common.back')}
              onPress={() => navigation.goBack()}
              style={[styles.backButton, { top: insets.top + spacing.small }]}
            />
          )}
        </>
      )}
      {modal && (
        <PourModal
          {...modal}
          onOpenModal={openModal}
          onDeleted={closeDetail}
          onClosed={() => setModal(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  backButton: { position: 'absolute', left: spacing.screen },
});
