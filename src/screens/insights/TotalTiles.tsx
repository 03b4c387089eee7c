import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '../../components/Card';
import { useFormatters } from '../../i18n/I18nProvider';
import type { Insights } from '../../models/insights';
import { spacing } from '../../theme/layout';
import { Statistic } from './Statistic';

const MAX_SINGLE_ROW_FONT_SCALE = 1.15;

export function TotalTiles({ insights }: { insights: Insights }) {
  const { t } = useTranslation();
  const { formatNumber, formatMeanRating } = useFormatters();
  const { fontScale } = useWindowDimensions();
  const totals = [
    { label: t('insights.totals.pours'), value: formatNumber(insights.pourCount) },
    { label: t('insights.totals.rating'), value: formatMeanRating(insights.meanRating ?? 0) },
    { label: t('insights.totals.techniques'), value: formatNumber(insights.techniqueCount) },
  ];
  return (
    <View style={[styles.row, fontScale > MAX_SINGLE_ROW_FONT_SCALE && styles.wrappingRow]}>
      {totals.map(({ label, value }) => (
        <Card key={label} style={styles.tile}>
          <Statistic label={label} value={value} variant="display" />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.small },
  wrappingRow: { flexWrap: 'wrap' },
  tile: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.medium, paddingVertical: 14 },
});
