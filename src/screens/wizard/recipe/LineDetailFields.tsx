import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FormField } from '../../../components/fields/FormField';
import { QuantityField } from '../../../components/fields/QuantityField';
import { TextField } from '../../../components/fields/TextField';
import { useFormatters } from '../../../i18n/I18nProvider';
import { TEXT_RULES } from '../../../models/fields';
import { hasRatioField, type LineInput } from '../../../models/lineInput';
import { MAX_AMOUNT } from '../../../models/recipe';
import { useServices } from '../../../services/platformContext';
import { spacing } from '../../../theme/layout';
import { parseOptionalQuantity } from '../../../utils/numberParsing';

const MIN_RATIO_WIDTH = 100;
const MIN_NOTE_WIDTH = 160;

type LineDetailFieldsProps = { input: LineInput; onChange: (changes: Partial<LineInput>) => void };

export function LineDetailFields({ input, onChange }: LineDetailFieldsProps) {
  const { t } = useTranslation();
  const { formatQuantityError, formatTextError } = useFormatters();
  const { decimalSeparator } = useServices().locale;
  const { fontScale } = useWindowDimensions();
  const ratioResult = parseOptionalQuantity(input.ratioParts, decimalSeparator, MAX_AMOUNT);
  const ratioError = hasRatioField(input) ? formatQuantityError(ratioResult, MAX_AMOUNT) : undefined;

  return (
    <FormField errorMessage={ratioError}>
      <View style={styles.row}>
        {hasRatioField(input) && (
          <QuantityField
            isErrorMessageHidden
            label={t('recipe.line.ratioParts')}
            placeholder={t('common.optional')}
            value={input.ratioParts}
            maxValue={MAX_AMOUNT}
            onChangeText={ratioParts => onChange({ ratioParts })}
            style={{ flexGrow: 1, flexBasis: MIN_RATIO_WIDTH * fontScale, maxWidth: '100%' }}
          />
        )}
        <TextField
          label={t('recipe.line.note')}
          placeholder={t('common.optional')}
          value={input.notes}
          errorMessage={formatTextError(input.notes, TEXT_RULES.lineNotes)}
          onChangeText={notes => onChange({ notes })}
          style={{ flexGrow: 4, flexBasis: MIN_NOTE_WIDTH * fontScale, maxWidth: '100%' }}
        />
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.medium },
});
