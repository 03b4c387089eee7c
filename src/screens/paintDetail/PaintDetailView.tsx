import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ErrorState } from '../../components/feedback/ErrorState';
import { Skeleton, SkeletonBlock } from '../../components/feedback/Skeleton';
import { IconButton } from '../../components/IconButton';
import type { PaintDetail } from '../../database/paintRepository';
import { useAppNavigation } from '../../navigation/routes';
import { useGetPaintQuery } from '../../store/paintApi';
import { CONTROL_HEIGHT, radii, spacing } from '../../theme/layout';
import type { PaintAction } from './PaintActionModal';
import { PaintOverview } from './PaintOverview';
import { PaintPourGrid } from './PaintPourGrid';
import { SWATCH_BANNER_HEIGHT, SwatchBanner, SwatchBar } from './SwatchBanner';
import { SwatchCard } from './SwatchCard';

type PaintDetailViewProps = {
  /** Must also be the `key` of the view. */
  paintId: string;
  isPane: boolean;
  onAction: (action: PaintAction) => void;
};

export function PaintDetailView({ paintId, isPane, onAction }: PaintDetailViewProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data, isError, refetch } = useGetPaintQuery(paintId);
  // Keeps a deleted paint visible while its dialog and screen close.
  const [paintToDelete, setPaintToDelete] = useState<PaintDetail>();
  const paint = data ?? paintToDelete;
  const Swatch = isPane ? SwatchCard : SwatchBanner;

  function startAction(kind: PaintAction['kind']) {
    if (kind === 'delete') setPaintToDelete(paint);
    if (paint) onAction({ kind, paint });
  }

  function renderContent() {
    if (isError) return <ErrorState title={t('paints.detail.loadError')} onRetry={refetch} />;
    if (data === undefined) return <PaintDetailSkeleton />;
    if (!paint) {
      return (
        <EmptyState
          icon="palette-outline"
          title={t('paints.detail.missingTitle')}
          message={t('paints.detail.missingMessage')}
        />
      );
    }
    const header = (
      <>
        <Swatch hex={paint.swatchHex} onEdit={() => startAction('edit')} />
        <PaintOverview
          paint={paint}
          onAddLink={() => startAction('addLink')}
          onDelete={() => startAction('delete')}
        />
      </>
    );
    return <PaintPourGrid paint={paint} header={header} />;
  }

  return (
    <>
      {!isPane && (
        <SwatchBar hex={paint?.swatchHex ?? null}>
          <IconButton
            icon="arrow-left"
            variant="overlay"
            label={t('common.back')}
            onPress={() => navigation.goBack()}
          />
          {paint && (
            <IconButton
              icon="pencil-outline"
              variant="overlay"
              label={t('common.edit')}
              onPress={() => startAction('edit')}
            />
          )}
        </SwatchBar>
      )}
      {renderContent()}
    </>
  );
}

function PaintDetailSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={SWATCH_BANNER_HEIGHT} borderRadius={0} />
      <View style={styles.skeletonBody}>
        <SkeletonBlock width="60%" height={32} />
        <SkeletonBlock width="40%" height={18} />
        <SkeletonBlock height={CONTROL_HEIGHT} borderRadius={radii.full} />
      </View>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeletonBody: { gap: spacing.large, paddingHorizontal: spacing.screen, paddingTop: spacing.small },
});
