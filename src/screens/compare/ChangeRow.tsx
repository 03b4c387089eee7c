import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import type { Pair } from '../../models/comparison/linePairs';
import { spacing } from '../../theme/layout';

type ChangeRowProps = Pair<string> & { title: string; subtitle?: string; leading: ReactNode };

/** One difference. The two values wrap below the title when they do not fit beside it. */
export function ChangeRow({ title, subtitle, leading, earlier, later }: ChangeRowProps) {
  const { t } = useTranslation();
  const label = [title, subtitle, t('compare.changeLabel', { earlier, later })].filter(Boolean).join(', ');
  return (
    <View accessible role="group" aria-label={label} style={styles.row}>
      {leading}
      <View style={styles.content}>
        <View style={styles.labels}>
          <AppText variant="bodyMedium">{title}</AppText>
          {subtitle !== undefined && (
            <AppText variant="secondary" color="onSurfaceVariant">
              {subtitle}
            </AppText>
          )}
        </View>
        <View style={styles.values}>
          <AppText variant="secondary" color="onSurfaceVariant">
            {earlier}
          </AppText>
          <Icon name="arrow-right" size={14} />
          <AppText variant="bodyStrong">{later}</AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    paddingHorizontal: spacing.row,
    paddingVertical: 9,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.medium,
  },
  labels: { flexGrow: 1, flexShrink: 1 },
  values: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
});
