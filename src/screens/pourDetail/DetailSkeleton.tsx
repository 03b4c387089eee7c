import { StyleSheet, View } from 'react-native';
import { Skeleton, SkeletonBlock } from '../../components/feedback/Skeleton';
import { radii, spacing } from '../../theme/layout';
import { createRange } from '../../utils/arrays';

export function DetailSkeleton({ photoHeight }: { photoHeight: number }) {
  return (
    <Skeleton>
      <SkeletonBlock height={photoHeight} borderRadius={0} />
      <View style={styles.content}>
        <SkeletonBlock width="55%" height={34} />
        <SkeletonBlock width="80%" height={22} />
        <View style={styles.tiles}>
          {createRange(3).map(index => (
            <SkeletonBlock key={index} flex={1} height={64} borderRadius={radii.card} />
          ))}
        </View>
        <SkeletonBlock width="25%" height={22} />
        <SkeletonBlock height={32} />
      </View>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.large, paddingHorizontal: spacing.screen, paddingTop: spacing.small },
  tiles: { flexDirection: 'row', gap: spacing.small },
});
