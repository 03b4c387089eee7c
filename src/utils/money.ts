import { normalizeDigits } from 'numeric-quantity';
import { getCurrencyDecimalCount, isCurrencyCode, toMajorUnits } from './currencies';
import { parseNumber, type NumberErrorCode, type NumberLocale } from './numberParsing';
import type { Result } from './result';

/** In major units. */
export const MAX_PRICE = 1_000_000_000;

export type PriceErrorCode = NumberErrorCode | 'currencyMismatch';

// International English distinguishes currencies that share a sign, as in "US$" and "CA$".
const INTERNATIONAL_LANGUAGE_TAG = 'en-001';
const CURRENCY_SIGN_PATTERN = /[$¢-¥֏৳฿៛\u20a0-\u20c0＄￡￥￦]/;
// German and Swiss prices use a dash for zero decimals, as in "120,-".
const DASH_DECIMALS_PATTERN = /(\d[.,])[-–—]+$/;
const ZERO_AND_SPACING_PATTERN = /[0\s\u200e\u200f]/g;

function formatCurrencySymbol(
  currency: string,
  languageTag: string,
  currencyDisplay: 'symbol' | 'narrowSymbol',
): string {
  const zeroPrice = (0).toLocaleString(languageTag, {
    style: 'currency',
    currency,
    currencyDisplay,
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  });
  return normalizeDigits(zeroPrice).replace(ZERO_AND_SPACING_PATTERN, '').toUpperCase();
}

/** Returns the upper-case code and symbols that may stand beside a price in `currency`, longest first. */
function listCurrencyAffixes(currency: string, languageTag: string): string[] {
  const symbols = [
    formatCurrencySymbol(currency, languageTag, 'narrowSymbol'),
    formatCurrencySymbol(currency, INTERNATIONAL_LANGUAGE_TAG, 'symbol'),
  ];
  // "CA$" is also typed as "$". "Rs" is also typed as "Rs.", whose period is not a decimal separator.
  const variants = symbols.map(symbol => symbol.match(CURRENCY_SIGN_PATTERN)?.[0] ?? `${symbol}.`);
  return [currency, ...symbols, ...variants].sort((first, second) => second.length - first.length);
}

function removeAffix(text: string, affix: string): string {
  if (text.startsWith(affix)) return text.slice(affix.length).trim();
  return text.endsWith(affix) ? text.slice(0, -affix.length).trim() : text;
}

function containsCurrency(text: string): boolean {
  return CURRENCY_SIGN_PATTERN.test(text) || text.split(/[^A-Z]+/).some(isCurrencyCode);
}

/** Parses `input` to minor units. It may include the symbol or code of `currency`, but of no other. */
export function parsePrice(
  input: string,
  currency: string,
  { languageTag, decimalSeparator }: NumberLocale,
): Result<number, PriceErrorCode> {
  const text = listCurrencyAffixes(currency, languageTag).reduce(removeAffix, input.trim().toUpperCase());
  const maxDecimalCount = getCurrencyDecimalCount(currency);
  const numberText = text
    .toLowerCase()
    .replace(DASH_DECIMALS_PATTERN, (_match, prefix: string) => `${prefix}00`);
  const result = parseNumber(numberText, { decimalSeparator, maxValue: MAX_PRICE, maxDecimalCount });
  if (result.isValid) return { isValid: true, value: Math.round(result.value * 10 ** maxDecimalCount) };
  const isOtherCurrency = result.errorCode === 'notNumber' && containsCurrency(text);
  return isOtherCurrency ? { isValid: false, errorCode: 'currencyMismatch' } : result;
}

/** Returns field text that parses back to `priceMinor`. */
export function formatPriceInput(priceMinor: number, currency: string, locale: NumberLocale): string {
  return toMajorUnits(priceMinor, currency)
    .toFixed(getCurrencyDecimalCount(currency))
    .replace('.', locale.decimalSeparator);
}
