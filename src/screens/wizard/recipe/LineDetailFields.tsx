import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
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

type LineDetailFieldsProps = { input: LineInput; onChange: (changes: Partial<LineInput>) => void };

export function LineDetailFields({ input, onChange }: LineDetailFieldsProps) {
  const { t } = useTranslation();
  const { formatQuantityError, formatTextError } = useFormatters();
  const { decimalSeparator } = useServices().locale;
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
            style={styles.ratio}
          />
        )}
        <TextField
          label={t('recipe.line.note')}
          placeholder={t('common.optional')}
          value={input.notes}
          errorMessage={formatTextError(input.notes, TEXT_RULES.lineNotes)}
          onChangeText={notes => onChange({ notes })}
          style={styles.note}
        />
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.medium },
  ratio: { flexGrow: 1, flexBasis: 100 },
  note: { flexGrow: 4, flexBasis: 160 },
});
