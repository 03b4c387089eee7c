import { normalizeDigits, numericQuantity } from 'numeric-quantity';
import type { Result } from './result';

export type DecimalSeparator = '.' | ',';
export type NumberLocale = { languageTag: string; decimalSeparator: DecimalSeparator };

export type NumberErrorCode =
  | 'required'
  | 'notNumber'
  | 'negative'
  | 'zero'
  | 'range'
  | 'zeroDenominator'
  | 'tooLarge'
  | 'tooManyDecimals';

type NumberResult = Result<number, NumberErrorCode>;

type NumberRule = { decimalSeparator: DecimalSeparator; maxValue: number; maxDecimalCount: number };

export const MAX_QUANTITY_DECIMAL_COUNT = 4;

/** Matches "1/2", "2 1/2", "2-1/2", "¾" and "2½". */
const FRACTION_PATTERN = /^(\d+[ -])?\d+ ?[/⁄] ?\d+$|^\d* ?[¼-¾⅐-⅞]$/;
/** Matches "3-4" and "3 to 4". */
const RANGE_PATTERN = /\d ?([-–—]|to) ?[.,]?\d/;
/** Matches digits that are ungrouped or grouped by one separator, as in "1 200" and "1,20,000". */
const INTEGER_PATTERN = /^\d*$|^[1-9]\d{0,2}([., '’])(\d{2,3}\1)*\d{3}$/;
const ARABIC_DECIMAL_SEPARATOR = '\u066b';

/** Returns the index of the decimal separator in `text`, or -1 if every separator groups thousands. */
function findDecimalIndex(text: string, localeSeparator: DecimalSeparator): number {
  const lastIndex = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  if (lastIndex === -1) return -1;
  const separator = text.charAt(lastIndex);
  const isRepeated = text.indexOf(separator) !== lastIndex;
  if (isRepeated) return -1;
  // "1,200" is 1200 or 1.2, depending on the locale.
  const isAmbiguous = /^[1-9]\d*[.,]\d{3}$/.test(text);
  return isAmbiguous && separator !== localeSeparator ? -1 : lastIndex;
}

/** Returns NaN if `text` is not a decimal number. */
function parseDecimal(text: string, localeSeparator: DecimalSeparator): number {
  const decimalIndex = findDecimalIndex(text, localeSeparator);
  const integerText = decimalIndex < 0 ? text : text.slice(0, decimalIndex);
  const fractionText = decimalIndex < 0 ? '' : text.slice(decimalIndex + 1);
  if (!INTEGER_PATTERN.test(integerText) || !/^\d*$/.test(fractionText)) return NaN;
  return Number(`${integerText.replace(/\D/g, '')}.${fractionText}`);
}

/** Parses a non-negative decimal or fraction, written with either decimal separator. */
export function parseNumber(input: string, rule: NumberRule): NumberResult {
  const text = normalizeDigits(input)
    .replace(ARABIC_DECIMAL_SEPARATOR, rule.decimalSeparator)
    .replace(/\s+/g, ' ')
    .trim();
  if (text === '') return { isValid: false, errorCode: 'required' };
  if (/^[-−–]/.test(text)) return { isValid: false, errorCode: 'negative' };

  const isFraction = FRACTION_PATTERN.test(text);
  const value = isFraction
    ? numericQuantity(text.replace('-', ' '), { round: MAX_QUANTITY_DECIMAL_COUNT })
    : parseDecimal(text, rule.decimalSeparator);

  if (isFraction && !Number.isFinite(value)) return { isValid: false, errorCode: 'zeroDenominator' };
  if (Number.isNaN(value)) {
    return { isValid: false, errorCode: RANGE_PATTERN.test(text) ? 'range' : 'notNumber' };
  }
  if (value > rule.maxValue) return { isValid: false, errorCode: 'tooLarge' };
  if (Number(value.toFixed(rule.maxDecimalCount)) !== value) {
    return { isValid: false, errorCode: 'tooManyDecimals' };
  }
  return { isValid: true, value };
}

/** Parses an amount or a length, which must be greater than 0. */
export function parseQuantity(
  input: string,
  decimalSeparator: DecimalSeparator,
  maxValue: number,
): NumberResult {
  const result = parseNumber(input, {
    decimalSeparator,
    maxValue,
    maxDecimalCount: MAX_QUANTITY_DECIMAL_COUNT,
  });
  return result.isValid && result.value === 0 ? { isValid: false, errorCode: 'zero' } : result;
}

/** Like parseQuantity, but blank `input` is valid and has the value null. */
export function parseOptionalQuantity(
  input: string,
  decimalSeparator: DecimalSeparator,
  maxValue: number,
): Result<number | null, NumberErrorCode> {
  return input.trim() === ''
    ? { isValid: true, value: null }
    : parseQuantity(input, decimalSeparator, maxValue);
}

/** Returns field text that parses back to `value`. */
export function formatNumberInput(value: number | null, decimalSeparator: DecimalSeparator): string {
  return value === null ? '' : String(value).replace('.', decimalSeparator);
}
