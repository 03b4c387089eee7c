import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { parseDateString, toDateString } from '../../utils/dates';
import type { DatePickerProps } from '../nativeComponents';

function getDateOptions({ date, minDate, maxDate }: DatePickerProps) {
  // The library throws on inverted bounds, as when a time zone change puts a pour date after today.
  const isRangeInverted = minDate !== undefined && maxDate !== undefined && minDate > maxDate;
  const effectiveMaxDate = isRangeInverted ? minDate : maxDate;
  return {
    value: parseDateString(date),
    minimumDate: minDate ? parseDateString(minDate) : undefined,
    maximumDate: effectiveMaxDate ? parseDateString(effectiveMaxDate) : undefined,
  };
}

function InlineCalendar(props: DatePickerProps) {
  const { label, accentColor, isDark, onSelect } = props;
  return (
    <DateTimePicker
      {...getDateOptions(props)}
      mode="date"
      display="inline"
      accessibilityLabel={label}
      accentColor={accentColor}
      themeVariant={isDark ? 'dark' : 'light'}
      onValueChange={(_event, selectedDate) => onSelect(toDateString(selectedDate))}
      style={{ alignSelf: 'center' }}
    />
  );
}

/** The library's own Android component reopens the dialog whenever its value or a callback changes. */
function CalendarDialog(props: DatePickerProps) {
  const getInitialOptions = useEffectEvent(() => getDateOptions(props));
  const emitResult = useEffectEvent((selectedDate: Date | null) => {
    if (selectedDate) props.onSelect(toDateString(selectedDate));
    else props.onDismiss();
  });

  useEffect(() => {
    let isOpen = true;

    function handleClose(selectedDate: Date | null) {
      if (!isOpen) return;
      isOpen = false;
      emitResult(selectedDate);
    }

    DateTimePickerAndroid.open({
      ...getInitialOptions(),
      mode: 'date',
      onValueChange: (_event, selectedDate) => handleClose(selectedDate),
      onDismiss: () => handleClose(null),
      onError: () => handleClose(null),
    });

    return () => {
      if (!isOpen) return;
      isOpen = false;
      // dismiss rejects if the activity, and therefore the dialog, was already destroyed.
      DateTimePickerAndroid.dismiss('date').catch(() => undefined);
    };
  }, []);

  return null;
}

export function NativeDatePicker(props: DatePickerProps) {
  return Platform.OS === 'android' ? <CalendarDialog {...props} /> : <InlineCalendar {...props} />;
}
