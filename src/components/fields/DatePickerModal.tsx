import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import type { DatePickerProps } from '../../services/nativeComponents';
import { useNativeComponents } from '../../services/platformContext';
import { useAppTheme } from '../../theme/theme';
import { Button } from '../Button';
import { BottomSheet } from '../modals/BottomSheet';
import { useModalController } from '../modals/useModalController';

type DatePickerModalProps = Pick<DatePickerProps, 'label' | 'date' | 'minDate' | 'maxDate' | 'onSelect'> & {
  onClosed: () => void;
};

/** Opens the system dialog on Android, and otherwise a sheet around the inline calendar. */
export function DatePickerModal({ date, onSelect, onClosed, ...fieldProps }: DatePickerModalProps) {
  const { t } = useTranslation();
  const { colors, dark } = useAppTheme();
  const { DatePicker } = useNativeComponents();
  const controller = useModalController(onClosed);
  const [pendingDate, setPendingDate] = useState(date);
  const pickerProps = {
    ...fieldProps,
    date: pendingDate,
    accentColor: colors.primary,
    isDark: dark,
    onDismiss: onClosed,
  };

  function confirmDialogDate(selectedDate: string) {
    onSelect(selectedDate);
    onClosed();
  }

  function confirmPendingDate() {
    onSelect(pendingDate);
    controller.closeModal();
  }

  if (Platform.OS === 'android') return <DatePicker {...pickerProps} onSelect={confirmDialogDate} />;
  return (
    <BottomSheet
      controller={controller}
      title={fieldProps.label}
      footer={<Button label={t('common.useDate')} onPress={confirmPendingDate} />}
    >
      <DatePicker {...pickerProps} onSelect={setPendingDate} />
    </BottomSheet>
  );
}
