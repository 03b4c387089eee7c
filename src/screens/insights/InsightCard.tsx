import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconCircle } from '../../components/IconCircle';
import { spacing } from '../../theme/layout';

type InsightCardProps = {
  title: string;
  subtitle?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

export function InsightCard({ title, subtitle, style, children }: InsightCardProps) {
  return (
    <Card isPadded style={[styles.card, style]}>
      <View>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="secondary" color="onSurfaceVariant">
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </Card>
  );
}

/** Tells the user what a card needs in order to display more. */
export function InsightHint({ icon, message }: { icon: IconName; message: string }) {
  return (
    <View style={styles.hint}>
      <IconCircle icon={icon} />
      <AppText variant="secondary" color="onSurfaceVariant" style={styles.hintMessage}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.medium },
  hint: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  hintMessage: { flex: 1 },
});
