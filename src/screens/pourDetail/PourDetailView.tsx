import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ErrorState } from '../../components/feedback/ErrorState';
import { IconButton } from '../../components/IconButton';
import { useAppNavigation } from '../../navigation/routes';
import { useGetPourQuery } from '../../store/pourApi';
import { spacing } from '../../theme/layout';
import { MissingPourState } from '../shared/MissingPourState';
import { DetailContent } from './DetailContent';
import { DetailSkeleton } from './DetailSkeleton';
import type { PourAction } from './PourActionModal';
import { useDetailLayout } from './useDetailLayout';

type PourDetailViewProps = {
  /** Must also be the `key` of the view. */
  pourId: string;
  isPane: boolean;
  /** The action whose modal is open. */
  action: PourAction | null;
  onAction: (action: PourAction) => void;
};

/** Loads and displays a pour, as a route or, with `isPane`, beside the gallery. */
export function PourDetailView({ pourId, isPane, action, onAction }: PourDetailViewProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const navigation = useAppNavigation();
  const { layout, handleLayout } = useDetailLayout();
  const { data: storedPour, isError, refetch } = useGetPourQuery(pourId);
  // Keeps a deleted pour visible while its dialog closes.
  const pour = storedPour === null ? action?.pour : storedPour;

  function renderFallback(): ReactNode {
    if (isError) return <ErrorState title={t('detail.loadError')} onRetry={refetch} />;
    if (storedPour === null) return <MissingPourState />;
    return <DetailSkeleton photoHeight={layout.photoHeight} />;
  }

  return (
    <View onLayout={handleLayout} style={styles.container}>
      {pour && !isError ? (
        <DetailContent
          pour={pour}
          layout={layout}
          isPane={isPane}
          onAction={kind => onAction({ kind, pour })}
        />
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
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  backButton: { position: 'absolute', left: spacing.screen },
});
