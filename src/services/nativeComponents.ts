import type { ComponentType, ReactNode } from 'react';

/** Dates are local YYYY-MM-DD strings. */
export type DatePickerProps = {
  label: string;
  date: string;
  minDate?: string;
  maxDate?: string;
  accentColor: string;
  isDark: boolean;
  onSelect: (date: string) => void;
  /** Called when the Android dialog closes without a selection. */
  onDismiss: () => void;
};

export type NativeComponents = {
  /** On Android, mounting opens the system dialog and renders nothing. Elsewhere it renders inline. */
  DatePicker: ComponentType<DatePickerProps>;
  SafeAreaProvider: ComponentType<{ children: ReactNode }>;
};
