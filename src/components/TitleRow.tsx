import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '../theme/layout';
import { AppText } from './AppText';

type TitleRowProps = { title: string; variant?: 'display' | 'heading'; children?: ReactNode };

/** A title with `children` at the end of its row. They wrap below it when both do not fit. */
export function TitleRow({ title, variant = 'display', children }: TitleRowProps) {
  return (
    <View style={[styles.row, variant === 'display' && styles.displayRow]}>
      <AppText role="heading" variant={variant} style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.medium,
  },
  displayRow: { minHeight: MIN_TOUCH_SIZE },
  // With flexShrink, Yoga would use a basis of 0, and the row would never wrap.
  title: { flexGrow: 1, maxWidth: '100%' },
});
