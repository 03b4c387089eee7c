import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { DateField } from '../../../components/fields/DateField';
import { setRangeEnd, setRangeStart } from '../../../models/dateRange';
import type { DateRange } from '../../../models/galleryQuery';
import { useCurrentDate } from '../../../services/platformContext';
import { MIN_TOUCH_SIZE, spacing } from '../../../theme/layout';

const MIN_FIELD_WIDTH = 150;

type DateRangeFieldProps = {
  range: DateRange | null;
  /** Marks the end date invalid. The parent renders the text. */
  errorMessage: string | undefined;
  onChange: (range: DateRange | null) => void;
};

export function DateRangeField({ range, errorMessage, onChange }: DateRangeFieldProps) {
  const { t } = useTranslation();
  const currentDate = useCurrentDate();
  const { fontScale } = useWindowDimensions();
  const fieldStyle = { flexGrow: 1, flexShrink: 1, flexBasis: MIN_FIELD_WIDTH * fontScale };
  return (
    <View>
      <View style={styles.header}>
        <AppText variant="label" color="onSurfaceVariant" style={styles.label}>
          {t('gallery.filter.dates')}
        </AppText>
        {range && (
          <Button
            isEdgeAligned
            variant="text"
            size="small"
            label={t('gallery.filter.clearDates')}
            onPress={() => onChange(null)}
          />
        )}
      </View>
      <ButtonRow>
        <DateField
          isLabelHidden
          label={t('gallery.filter.from')}
          date={range?.from ?? null}
          maxDate={currentDate}
          onChange={from => onChange(setRangeStart(range, from, currentDate))}
          style={fieldStyle}
        />
        <DateField
          isLabelHidden
          isErrorMessageHidden
          label={t('gallery.filter.to')}
          date={range?.to ?? null}
          maxDate={currentDate}
          errorMessage={errorMessage}
          onChange={to => onChange(setRangeEnd(range, to))}
          style={fieldStyle}
        />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margins compensate for the padding of the text Button.
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    marginTop: -spacing.medium,
    marginBottom: -spacing.extraSmall,
  },
  label: { flex: 1 },
});
