import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { centeredColumn, spacing } from '../theme/layout';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

type StepHeaderProps = { title: string; subtitle: string; onClose: () => void; trailing?: ReactNode };

/** The header of a screen with several steps. `subtitle` names the current step. */
export function StepHeader({ title, subtitle, onClose, trailing }: StepHeaderProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <IconButton icon="close" label={t('common.close')} onPress={() => onClose()} />
      </View>
      <View style={styles.labels}>
        <AppText variant="bodyStrong" align="center" numberOfLines={1}>
          {title}
        </AppText>
        <AppText variant="secondary" color="onSurfaceVariant" align="center">
          {subtitle}
        </AppText>
      </View>
      <View style={[styles.side, styles.trailing]}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    ...centeredColumn,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.small,
  },
  side: { minWidth: 56 },
  labels: { flex: 1 },
  trailing: { alignItems: 'flex-end' },
});
