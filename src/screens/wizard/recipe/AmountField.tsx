import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { ChipGroup } from '../../../components/ChipGroup';
import { FormField } from '../../../components/fields/FormField';
import { QuantityField } from '../../../components/fields/QuantityField';
import { IconButton } from '../../../components/IconButton';
import { useFormatters } from '../../../i18n/I18nProvider';
import { stepAmount } from '../../../models/lineInput';
import { MAX_AMOUNT, type AmountUnit } from '../../../models/recipe';
import { useServices } from '../../../services/platformContext';
import { CONTROL_HEIGHT, spacing } from '../../../theme/layout';
import { MAX_COMPACT_FONT_SCALE, typography } from '../../../theme/typography';
import { formatNumberInput, parseQuantity } from '../../../utils/numberParsing';

// A decimal keypad has no slash, so fractions are offered as chips.
const FRACTIONS = ['¼', '⅓', '½', '⅔', '¾'];
const FRACTION_UNITS: AmountUnit[] = ['oz', 'parts', 'tsp', 'tbsp', 'cup'];
const MAX_CENTERED_TEXT_LENGTH = 4;

type AmountFieldProps = { text: string; unit: AmountUnit; onChangeText: (text: string) => void };

export function AmountField({ text, unit, onChangeText }: AmountFieldProps) {
  const { t } = useTranslation();
  const { formatQuantityError } = useFormatters();
  const { decimalSeparator } = useServices().locale;
  // After typing 2, the chips offer 2¼ to 2¾.
  const [wholeNumberText, setWholeNumberText] = useState('');
  const amountResult = parseQuantity(text, decimalSeparator, MAX_AMOUNT);

  function handleChangeText(typedText: string) {
    setWholeNumberText(/^[1-9]\d?$/.test(typedText) ? typedText : '');
    onChangeText(typedText);
  }

  function renderStepper(direction: -1 | 1) {
    const steppedAmount = stepAmount(amountResult.isValid ? amountResult.value : 0, unit, direction);
    return (
      <IconButton
        icon={direction === 1 ? 'plus' : 'minus'}
        label={t(direction === 1 ? 'recipe.line.increase' : 'recipe.line.decrease')}
        disabled={steppedAmount === null}
        onPress={() => onChangeText(formatNumberInput(steppedAmount, decimalSeparator))}
        style={styles.stepper}
      />
    );
  }

  return (
    <FormField label={t('recipe.line.amount')} errorMessage={formatQuantityError(amountResult, MAX_AMOUNT)}>
      <View style={styles.row}>
        {renderStepper(-1)}
        <QuantityField
          isRequired
          isLabelHidden
          isErrorMessageHidden
          label={t('recipe.line.amount')}
          value={text}
          maxValue={MAX_AMOUNT}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          onChangeText={handleChangeText}
          trailing={
            <AppText
              color="onSurfaceVariant"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              style={[styles.unit, text.length <= MAX_CENTERED_TEXT_LENGTH && styles.centeringUnit]}
            >
              {t(`terms.amountUnits.${unit}`)}
            </AppText>
          }
          style={styles.field}
          inputStyle={styles.input}
        />
        {renderStepper(1)}
      </View>
      {FRACTION_UNITS.includes(unit) && (
        <View style={styles.fractions}>
          <ChipGroup>
            {FRACTIONS.map(fraction => wholeNumberText + fraction).map(label => (
              <Chip
                key={label}
                label={label}
                isSelected={text === label}
                onPress={() => onChangeText(label)}
              />
            ))}
          </ChipGroup>
        </View>
      )}
    </FormField>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  stepper: { width: CONTROL_HEIGHT, height: CONTROL_HEIGHT },
  field: { flex: 1 },
  input: {
    minHeight: 60,
    paddingHorizontal: 6,
    fontFamily: typography.display.fontFamily,
    fontSize: 28,
    textAlign: 'right',
  },
  unit: { paddingRight: spacing.medium },
  centeringUnit: { minWidth: '42%' },
  fractions: { alignItems: 'center' },
});
