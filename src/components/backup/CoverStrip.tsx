import { StyleSheet, View } from 'react-native';
import type { Cover } from '../../models/pour';
import { radii, spacing } from '../../theme/layout';
import { createRange } from '../../utils/arrays';
import { SkeletonBlock } from '../feedback/Skeleton';
import { PourCover } from '../PourCover';

export const STRIP_COVER_COUNT = 5;

/** A decorative row of the first STRIP_COVER_COUNT `covers`, padded with blank tiles. */
export function CoverStrip({ covers }: { covers: Cover[] }) {
  return (
    <View aria-hidden style={styles.row}>
      {createRange(STRIP_COVER_COUNT).map(index => {
        const cover = covers[index];
        return cover ? (
          <PourCover key={index} cover={cover} style={styles.cover} />
        ) : (
          <SkeletonBlock key={index} {...styles.cover} />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.small },
  cover: { flex: 1, aspectRatio: 1, borderRadius: radii.small },
});
