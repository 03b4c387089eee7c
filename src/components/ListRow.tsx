import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { spacing, useHasLargeText } from '../theme/layout';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export type ListRowProps = Omit<TouchableProps, 'children'> & {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  /** Content below the title and subtitle, such as a rating. */
  details?: ReactNode;
  /** Secondary text at the end of the row. */
  value?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A separate control after the pressable area. Screen readers cannot reach a control nested in another. */
  accessory?: ReactNode;
  hasChevron?: boolean;
};

export function ListRow({
  title,
  titleColor,
  subtitle,
  details,
  value,
  leading,
  trailing,
  accessory,
  hasChevron = false,
  style,
  ...touchableProps
}: ListRowProps) {
  const hasLargeText = useHasLargeText();
  const valueText = value !== undefined && <AppText color="onSurfaceVariant">{value}</AppText>;
  const contentStyle = [styles.content, Boolean(accessory) && styles.contentBeforeAccessory, style];
  const content = (
    <>
      {leading}
      <View style={styles.labels}>
        <AppText variant="bodyMedium" color={titleColor}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="secondary" color="onSurfaceVariant">
            {subtitle}
          </AppText>
        )}
        {hasLargeText && valueText}
        {details}
      </View>
      {!hasLargeText && valueText}
      {trailing}
      {hasChevron && <Icon name="chevron-right" />}
    </>
  );
  return (
    <View style={styles.row}>
      {touchableProps.onPress ? (
        <Touchable style={contentStyle} {...touchableProps}>
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {Boolean(accessory) && <View style={styles.accessory}>{accessory}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    minHeight: 54,
    paddingHorizontal: spacing.row,
    paddingVertical: 9,
  },
  contentBeforeAccessory: { paddingRight: 0 },
  labels: { flex: 1 },
  accessory: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.extraSmall },
});
