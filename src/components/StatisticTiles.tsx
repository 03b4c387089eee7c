import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../theme/layout';
import { Card } from './Card';
import { Statistic } from './Statistic';

const MAX_SINGLE_ROW_FONT_SCALE = 1.15;

export function StatisticTiles({ statistics }: { statistics: { label: string; value: string }[] }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[styles.row, fontScale > MAX_SINGLE_ROW_FONT_SCALE && styles.wrappingRow]}>
      {statistics.map(({ label, value }) => (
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
