import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { DateField } from '../../../components/fields/DateField';
import { TextField } from '../../../components/fields/TextField';
import { useFormatters } from '../../../i18n/I18nProvider';
import { TEXT_RULES } from '../../../models/fields';
import {
  getMaxSaleDate,
  validateSaleDate,
  type SaleContext,
  type SaleInput,
} from '../../../models/saleInput';
import { PriceField } from './PriceField';

type SaleFieldsProps = {
  input: SaleInput;
  saleContext: SaleContext;
  /** An empty required field is an error only after the first submission. */
  isSubmitted: boolean;
  onChange: (changes: Partial<SaleInput>) => void;
};

export function SaleFields({ input, saleContext, isSubmitted, onChange }: SaleFieldsProps) {
  const { t } = useTranslation();
  const { formatDate, formatTextError } = useFormatters();
  const contactRef = useRef<TextInput>(null);
  const priceRef = useRef<TextInput>(null);
  const { pourDate } = saleContext.pour;
  const buyerNameRule = { ...TEXT_RULES.buyerName, isRequired: isSubmitted };
  const dateErrorCode = validateSaleDate(input.soldOn, saleContext);

  return (
    <>
      <TextField
        label={t('sale.buyerName')}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        value={input.buyerName}
        errorMessage={formatTextError(input.buyerName, buyerNameRule, t('sale.buyerNameRequired'))}
        onChangeText={buyerName => onChange({ buyerName })}
        onSubmitEditing={() => contactRef.current?.focus()}
      />
      <TextField
        ref={contactRef}
        label={t('sale.buyerContact')}
        placeholder={t('sale.buyerContactPlaceholder')}
        autoCapitalize="none"
        autoCorrect={false}
        inputMode="email"
        returnKeyType="next"
        submitBehavior="submit"
        value={input.buyerContact}
        errorMessage={formatTextError(input.buyerContact, TEXT_RULES.buyerContact)}
        onChangeText={buyerContact => onChange({ buyerContact })}
        onSubmitEditing={() => priceRef.current?.focus()}
      />
      <PriceField
        ref={priceRef}
        priceText={input.priceText}
        currency={input.currency}
        isRequired={isSubmitted}
        onChange={onChange}
      />
      <DateField
        label={t('sale.date')}
        date={input.soldOn}
        minDate={pourDate}
        maxDate={getMaxSaleDate(saleContext)}
        errorMessage={
          dateErrorCode
            ? t(`sale.dateErrors.${dateErrorCode}`, { pourDate: formatDate(pourDate) })
            : undefined
        }
        onChange={soldOn => onChange({ soldOn })}
      />
    </>
  );
}
