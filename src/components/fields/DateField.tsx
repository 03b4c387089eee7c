import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type StyleProp, type ViewStyle } from 'react-native';
import { useFormatters } from '../../i18n/I18nProvider';
import { useCurrentDate } from '../../services/platformContext';
import { Touchable } from '../Touchable';
import { DatePickerModal } from './DatePickerModal';
import { FormField } from './FormField';
import { PickerValue } from './PickerValue';

type DateFieldProps = {
  label: string;
  date: string | null;
  onChange: (date: string) => void;
  minDate?: string;
  maxDate?: string;
  /** Uses `label` only for screen readers, and as the placeholder. */
  isLabelHidden?: boolean;
  errorMessage?: string;
  isErrorMessageHidden?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function DateField({
  label,
  date,
  onChange,
  minDate,
  maxDate,
  isLabelHidden,
  errorMessage,
  isErrorMessageHidden,
  style,
}: DateFieldProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const currentDate = useCurrentDate();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function formatFieldDate(value: string): string {
    if (value !== currentDate) return formatDate(value);
    return t('common.today', { date: formatDate(value, { month: 'short', day: 'numeric' }) });
  }

  function openPicker() {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  const text = date ? formatFieldDate(date) : label;
  return (
    <FormField
      label={isLabelHidden ? undefined : label}
      errorMessage={isErrorMessageHidden ? undefined : errorMessage}
      style={style}
    >
      <Touchable aria-label={date ? `${label}, ${text}` : label} onPress={openPicker}>
        <PickerValue
          text={text}
          icon="calendar-blank-outline"
          isPlaceholder={!date}
          hasError={errorMessage !== undefined}
        />
      </Touchable>
      {isPickerOpen && (
        <DatePickerModal
          label={label}
          date={date ?? currentDate}
          minDate={minDate}
          maxDate={maxDate}
          onSelect={onChange}
          onClosed={() => setIsPickerOpen(false)}
        />
      )}
    </FormField>
  );
}
