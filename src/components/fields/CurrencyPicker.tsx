import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import PickerSelect from 'react-native-picker-select';
import { useAppTheme } from '../../theme/theme';
import { typography } from '../../theme/typography';
import { CURRENCIES } from '../../utils/currencies';

const CURRENCY_ITEMS = CURRENCIES.map(({ code, name }) => ({ value: code, label: `${code} · ${name}` }));
const NO_PLACEHOLDER = {};

type CurrencyPickerProps = {
  currencyCode: string;
  onChange: (currencyCode: string) => void;
  /** The visible control, such as a PickerValue or a ListRow without `onPress`. */
  children: ReactNode;
};

/** Covers `children` with a transparent control that opens the system picker. */
export function CurrencyPicker({ currencyCode, onChange, children }: CurrencyPickerProps) {
  const { t } = useTranslation();
  const { colors, dark } = useAppTheme();
  const label = t('common.currency');
  const isIos = Platform.OS === 'ios';
  const doneStyle = { ...typography.bodyStrong, color: colors.primary };

  function handleValueChange(selectedCode: string) {
    // PickerSelect also reports changes of its value prop.
    if (selectedCode !== currencyCode) onChange(selectedCode);
  }

  return (
    <View>
      <View aria-hidden>{children}</View>
      <PickerSelect
        fixAndroidTouchableBug
        items={CURRENCY_ITEMS}
        placeholder={NO_PLACEHOLDER}
        value={currencyCode}
        onValueChange={handleValueChange}
        darkTheme={dark}
        doneText={t('common.done')}
        // On iOS the wrapper receives the press and opens a wheel. Elsewhere the picker itself receives it.
        touchableWrapperProps={{
          style: StyleSheet.absoluteFill,
          ...(isIos && { accessibilityRole: 'button', accessibilityLabel: `${label}, ${currencyCode}` }),
        }}
        pickerProps={{
          accessibilityLabel: label,
          itemStyle: { ...typography.body, color: colors.onSurface },
          ...(!isIos && { style: styles.transparentOverlay }),
        }}
        style={{
          viewContainer: styles.overlay,
          headlessAndroidContainer: styles.overlay,
          chevronContainer: styles.hidden,
          done: doneStyle,
          doneDark: doneStyle,
        }}
      >
        <View />
      </PickerSelect>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', width: '100%', height: '100%' },
  transparentOverlay: { position: 'absolute', width: '100%', height: '100%', opacity: 0 },
  hidden: { opacity: 0 },
});
