import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { PaintSwatch } from '../../components/paint/PaintSwatch';
import { Touchable } from '../../components/Touchable';
import { useFormatters } from '../../i18n/I18nProvider';
import { MIN_BEST_PAINT_USAGE_COUNT, type PaintRating } from '../../models/insights';
import { useLogbookNavigation } from '../../navigation/useLogbookNavigation';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/layout';
import { InsightCard, InsightHint } from './InsightCard';

const MIN_FOUR_COLUMN_WIDTH = 350;

export function BestPaintsCard({ paints }: { paints: PaintRating[] }) {
  const { t } = useTranslation();
  return (
    <InsightCard title={t('insights.paints.title')}>
      {paints.length === 0 ? (
        <InsightHint
          icon="palette-outline"
          message={t('insights.paints.empty', { minCount: MIN_BEST_PAINT_USAGE_COUNT })}
        />
      ) : (
        <View style={styles.grid}>
          {paints.map(paint => (
            <PaintTile key={paint.id} paint={paint} />
          ))}
        </View>
      )}
    </InsightCard>
  );
}

function PaintTile({ paint }: { paint: PaintRating }) {
  const { t } = useTranslation();
  const { formatMeanRating } = useFormatters();
  const { openPaint } = useLogbookNavigation();
  const { width, fontScale } = useWindowDimensions();
  const hasFourColumns = width >= MIN_FOUR_COLUMN_WIDTH * fontScale;
  const rating = formatMeanRating(paint.meanRating);
  return (
    <Touchable
      aria-label={t('insights.ratingSummary', { name: paint.colorName, rating, count: paint.usageCount })}
      onPress={() => openPaint(paint.id)}
      style={[styles.tile, { width: hasFourColumns ? '25%' : '50%' }]}
    >
      <PaintSwatch hex={paint.swatchHex} size={MIN_TOUCH_SIZE} />
      <View style={styles.rating}>
        <AppText variant="secondaryStrong">{rating}</AppText>
        <Icon name="star" size={14} color="rating" />
      </View>
      <AppText
        variant="caption"
        color="onSurfaceVariant"
        align="center"
        numberOfLines={3}
        style={styles.name}
      >
        {paint.colorName}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.medium, marginHorizontal: -spacing.medium },
  tile: { alignItems: 'center', paddingHorizontal: spacing.extraSmall },
  rating: { flexDirection: 'row', alignItems: 'center', gap: 2, marginTop: 6 },
  name: { alignSelf: 'stretch' },
});
