import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from './AppText';

type StatisticProps = {
  label: string;
  value: string;
  variant: 'display' | 'heading';
  style?: StyleProp<ViewStyle>;
};

/** A number above its label. Screen readers read both as one element. */
export function Statistic({ label, value, variant, style }: StatisticProps) {
  const { t } = useTranslation();
  return (
    <View accessible role="group" aria-label={t('common.labeledValue', { label, value })} style={style}>
      <AppText adjustsFontSizeToFit variant={variant} numberOfLines={1}>
        {value}
      </AppText>
      <AppText variant="caption" color="onSurfaceVariant">
        {label}
      </AppText>
    </View>
  );
}
