import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Skeleton, SkeletonBlock } from '../../components/feedback/Skeleton';
import { COVER_ASPECT_RATIO, radii, spacing } from '../../theme/layout';
import { createRange } from '../../utils/arrays';
import { COLUMN_COUNT, gridStyles } from './gridLayout';

export function GridSkeleton({ rowCount, style }: { rowCount: number; style?: StyleProp<ViewStyle> }) {
  return (
    <Skeleton style={style}>
      {createRange(rowCount).map(rowIndex => (
        <View key={rowIndex} style={styles.row}>
          {createRange(COLUMN_COUNT).map(columnIndex => (
            <View key={columnIndex} style={[gridStyles.cell, styles.card]}>
              <SkeletonBlock aspectRatio={COVER_ASPECT_RATIO} borderRadius={radii.photo} />
              <SkeletonBlock width="70%" height={14} />
              <SkeletonBlock width="45%" height={12} />
            </View>
          ))}
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  card: { gap: spacing.small },
});
