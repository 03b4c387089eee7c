import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/layout';
import { TitleRow } from './TitleRow';

type SectionProps = { title: string; trailing?: ReactNode; children: ReactNode };

export function Section({ title, trailing, children }: SectionProps) {
  return (
    <View style={styles.section}>
      <TitleRow variant="heading" title={title}>
        {trailing}
      </TitleRow>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.medium },
});
