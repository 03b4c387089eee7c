import { useFormatters } from '../../i18n/I18nProvider';
import { useServices } from '../../services/platformContext';
import { formatNumberInput, parseOptionalQuantity, parseQuantity } from '../../utils/numberParsing';
import { TextField, type TextFieldProps } from './TextField';

type QuantityFieldProps = Omit<TextFieldProps, 'errorMessage' | 'onBlur'> & {
  value: string;
  onChangeText: (text: string) => void;
  maxValue: number;
  isRequired?: boolean;
};

/** A field for a positive number. It displays its own parse error, and the parsed value on blur. */
export function QuantityField({ maxValue, isRequired = false, ...fieldProps }: QuantityFieldProps) {
  const { formatQuantityError } = useFormatters();
  const { decimalSeparator } = useServices().locale;
  const parseText = isRequired ? parseQuantity : parseOptionalQuantity;
  const result = parseText(fieldProps.value, decimalSeparator, maxValue);

  function showParsedValue() {
    const parsedText = result.isValid ? formatNumberInput(result.value, decimalSeparator) : fieldProps.value;
    if (parsedText !== fieldProps.value) fieldProps.onChangeText(parsedText);
  }

  return (
    <TextField
      selectTextOnFocus
      inputMode="decimal"
      errorMessage={formatQuantityError(result, maxValue)}
      onBlur={showParsedValue}
      {...fieldProps}
    />
  );
}
