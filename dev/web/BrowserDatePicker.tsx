import type { DatePickerProps } from '../../src/services/nativeComponents';
import { radii, spacing } from '../../src/theme/layout';
import { fontFamilies } from '../../src/theme/typography';

export function BrowserDatePicker({
  label,
  date,
  minDate,
  maxDate,
  accentColor,
  isDark,
  onSelect,
}: DatePickerProps) {
  return (
    <input
      required
      type="date"
      aria-label={label}
      defaultValue={date}
      min={minDate}
      max={maxDate}
      onChange={({ target }) => target.validity.valid && onSelect(target.value)}
      style={{
        padding: spacing.large,
        border: `2px solid ${accentColor}`,
        borderRadius: radii.field,
        font: `16px ${fontFamilies.regular}`,
        colorScheme: isDark ? 'dark' : 'light',
      }}
    />
  );
}
