import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { CurrencyPicker } from '../../../components/fields/CurrencyPicker';
import { FormField } from '../../../components/fields/FormField';
import { PickerValue } from '../../../components/fields/PickerValue';
import { TextField } from '../../../components/fields/TextField';
import type { SaleInput } from '../../../models/saleInput';
import { useServices } from '../../../services/platformContext';
import { spacing } from '../../../theme/layout';
import { getCurrencyDecimalCount } from '../../../utils/currencies';
import { formatPriceInput, MAX_PRICE, parsePrice, type PriceErrorCode } from '../../../utils/money';

type PriceInput = Pick<SaleInput, 'priceText' | 'currency'>;

type PriceFieldProps = PriceInput & {
  isRequired: boolean;
  onChange: (changes: Partial<PriceInput>) => void;
  ref: Ref<TextInput>;
};

/** A price and its currency. It displays its own parse error, and the parsed value on blur. */
export function PriceField({ priceText, currency, isRequired, onChange, ref }: PriceFieldProps) {
  const { t } = useTranslation();
  const { locale } = useServices();
  const price = parsePrice(priceText, currency, locale);

  function formatPriceError(errorCode: PriceErrorCode): string | undefined {
    switch (errorCode) {
      case 'required':
        return isRequired ? t('sale.priceErrors.required') : undefined;
      case 'currencyMismatch':
        return t('sale.priceErrors.currencyMismatch', { currency });
      case 'tooManyDecimals':
        return t('sale.priceErrors.tooManyDecimals', { currency, count: getCurrencyDecimalCount(currency) });
      default:
        return t(`validation.number.${errorCode}`, { maxValue: MAX_PRICE });
    }
  }

  function showParsedPrice() {
    if (price.isValid) onChange({ priceText: formatPriceInput(price.value, currency, locale) });
  }

  const errorMessage = price.isValid ? undefined : formatPriceError(price.errorCode);
  return (
    <FormField label={t('sale.price')} errorMessage={errorMessage}>
      <View style={styles.row}>
        <TextField
          isLabelHidden
          isErrorMessageHidden
          selectTextOnFocus
          ref={ref}
          label={t('sale.price')}
          placeholder={formatPriceInput(0, currency, locale)}
          inputMode="decimal"
          value={priceText}
          errorMessage={errorMessage}
          onChangeText={text => onChange({ priceText: text })}
          onBlur={showParsedPrice}
          style={styles.amount}
        />
        <View style={styles.currency}>
          <CurrencyPicker currencyCode={currency} onChange={code => onChange({ currency: code })}>
            <PickerValue text={currency} icon="chevron-down" />
          </CurrencyPicker>
        </View>
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.medium },
  amount: { flex: 1 },
  currency: { minWidth: 108 },
});
