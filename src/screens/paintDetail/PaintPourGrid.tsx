import { FlashList } from '@shopify/flash-list';
import { memo, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { SCROLL_ANCHORING } from '../../components/CardList';
import { RetryNotice } from '../../components/feedback/RetryNotice';
import { Skeleton, SkeletonBlock } from '../../components/feedback/Skeleton';
import { PourCover } from '../../components/PourCover';
import { Touchable } from '../../components/Touchable';
import type { PaintSummary } from '../../models/paint';
import type { PourSummary } from '../../models/pour';
import { useLogbookNavigation } from '../../navigation/useLogbookNavigation';
import { useListPaintPoursInfiniteQuery } from '../../store/paintApi';
import { radii, spacing } from '../../theme/layout';
import { createRange } from '../../utils/arrays';

const MIN_COLUMN_COUNT = 2;
const MAX_COLUMN_WIDTH = 175;
const TILE_PADDING = spacing.extraSmall;
const GRID_PADDING = spacing.screen - TILE_PADDING;

type PourTileProps = { pour: PourSummary; onOpen: (pourId: string) => void };

const PourTile = memo(function PourTile({ pour, onOpen }: PourTileProps) {
  return (
    <Touchable onPress={() => onOpen(pour.id)} style={styles.tile}>
      <PourCover cover={pour} style={styles.cover} />
      <AppText variant="cardTitle" numberOfLines={2}>
        {pour.title}
      </AppText>
    </Touchable>
  );
});

/** The pours that use `paint`, loaded a page at a time, below a full-width `header`. */
export function PaintPourGrid({ paint, header }: { paint: PaintSummary; header: ReactNode }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { openPour } = useLogbookNavigation();
  const { data, isError, hasNextPage, fetchNextPage, refetch } = useListPaintPoursInfiniteQuery(paint.id);
  const pours = useMemo(() => data?.pages.flatMap(page => page.pours), [data]);
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [gridWidth, setGridWidth] = useState(windowWidth);
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.ceil(gridWidth / (MAX_COLUMN_WIDTH * fontScale)));

  function renderFooter() {
    if (isError) {
      return (
        <RetryNotice
          message={t('paints.detail.poursFailed')}
          onRetry={hasNextPage ? fetchNextPage : refetch}
        />
      );
    }
    if (!data || hasNextPage) {
      return (
        <Skeleton style={styles.skeletonRow}>
          {createRange(columnCount).map(index => (
            <SkeletonBlock key={index} flex={1} aspectRatio={1} borderRadius={radii.photo} />
          ))}
        </Skeleton>
      );
    }
    return (
      <AppText variant="secondary" color="onSurfaceVariant" align="center" style={styles.hint}>
        {t('paints.detail.deleteHint')}
      </AppText>
    );
  }

  return (
    <View onLayout={event => setGridWidth(event.nativeEvent.layout.width)} style={styles.grid}>
      <FlashList
        data={pours}
        numColumns={columnCount}
        keyExtractor={pour => pour.id}
        renderItem={({ item }) => <PourTile pour={item} onOpen={openPour} />}
        onEndReached={() => hasNextPage && fetchNextPage()}
        onEndReachedThreshold={1}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        ListHeaderComponent={<View style={styles.header}>{header}</View>}
        ListFooterComponent={<View style={styles.footer}>{paint.usageCount > 0 && renderFooter()}</View>}
        contentContainerStyle={{
          paddingHorizontal: GRID_PADDING,
          paddingBottom: insets.bottom + spacing.large,
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1 },
  header: { marginHorizontal: -GRID_PADDING },
  tile: { gap: spacing.extraSmall, paddingHorizontal: TILE_PADDING, paddingBottom: spacing.medium },
  cover: { width: '100%', aspectRatio: 1 },
  footer: { paddingHorizontal: TILE_PADDING },
  skeletonRow: { flexDirection: 'row', gap: 2 * TILE_PADDING },
  hint: { marginTop: spacing.medium },
});
