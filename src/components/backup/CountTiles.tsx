import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/I18nProvider';
import { spacing } from '../../theme/layout';
import { AppText } from '../AppText';
import { Card } from '../Card';

type Counts = { pourCount: number; photoCount: number; paintCount: number };

export function CountTiles({ counts }: { counts: Counts }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const tiles = [
    { name: 'pours', count: counts.pourCount },
    { name: 'photos', count: counts.photoCount },
    { name: 'paints', count: counts.paintCount },
  ] as const;
  return (
    <View style={styles.row}>
      {tiles.map(({ name, count }) => (
        <Card key={name} accessible style={styles.tile}>
          <AppText variant="display">{formatNumber(count)}</AppText>
          <AppText variant="secondary" color="onSurfaceVariant">
            {t(`backup.counts.${name}`, { count })}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  tile: { flexGrow: 1, minWidth: 84, padding: spacing.medium },
});
