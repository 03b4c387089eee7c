import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Touchable } from '../../components/Touchable';
import type { ColorName } from '../../theme/colors';
import { spacing } from '../../theme/layout';

type PropertyTileProps = {
  label: string;
  value: string;
  valueColor?: ColorName;
  caption?: string | null;
  onPress: () => void;
};

export function PropertyTile({ label, value, valueColor, caption, onPress }: PropertyTileProps) {
  return (
    <Touchable
      aria-label={[label, value, caption].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.tile}
    >
      <Card style={styles.card}>
        <AppText variant="secondary" color="onSurfaceVariant">
          {label}
        </AppText>
        <AppText variant="bodyStrong" color={valueColor}>
          {value}
        </AppText>
        {Boolean(caption) && (
          <AppText variant="caption" color="onSurfaceVariant">
            {caption}
          </AppText>
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, maxWidth: '100%' },
  card: { flexGrow: 1, paddingHorizontal: spacing.medium, paddingVertical: 10 },
});
