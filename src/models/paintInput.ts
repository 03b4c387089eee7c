import { parseWebUrl, type UrlErrorCode } from '../utils/links';
import type { Result } from '../utils/result';
import { collapseWhitespace } from '../utils/textNormalization';
import { TEXT_RULES, validateText } from './fields';
import type { Paint } from './paint';

/** The paint form, as typed. */
export type PaintInput = {
  colorName: string;
  brand: string;
  swatchText: string;
  /** True while `swatchText` is derived from `colorName`, and therefore changes with it. */
  isSwatchPrefilled: boolean;
  linkText: string;
};

export function createPaintInput(values: Partial<Paint> = {}): PaintInput {
  return {
    colorName: values.colorName ?? '',
    brand: values.brand ?? '',
    swatchText: values.swatchHex ?? '',
    isSwatchPrefilled: false,
    linkText: values.purchaseUrl ?? '',
  };
}

/** Parses three or six hex digits to #RRGGBB, ignoring case, spaces and "#". Empty text is null. */
export function parseSwatchHex(text: string): Result<string | null, 'notHex'> {
  const digits = text.replace(/[\s#]/g, '').toUpperCase();
  if (digits === '') return { isValid: true, value: null };
  if (!/^([0-9A-F]{3}){1,2}$/.test(digits)) return { isValid: false, errorCode: 'notHex' };
  const sixDigits = digits.length === 3 ? digits.replace(/./g, digit => digit.repeat(2)) : digits;
  return { isValid: true, value: `#${sixDigits}` };
}

/** Empty text is null. The length limit includes an added scheme. */
export function parsePurchaseUrl(text: string): Result<string | null, UrlErrorCode | 'tooLong'> {
  if (text.trim() === '') return { isValid: true, value: null };
  const url = parseWebUrl(text);
  const isTooLong = url.isValid && validateText(url.value, TEXT_RULES.purchaseUrl) === 'tooLong';
  return isTooLong ? { isValid: false, errorCode: 'tooLong' } : url;
}

/** Returns null if any field is invalid. */
export function parsePaintInput(input: PaintInput): Omit<Paint, 'id'> | null {
  const swatchHex = parseSwatchHex(input.swatchText);
  const purchaseUrl = parsePurchaseUrl(input.linkText);
  const textErrorCode =
    validateText(input.colorName, TEXT_RULES.colorName) ?? validateText(input.brand, TEXT_RULES.brand);
  if (textErrorCode || !swatchHex.isValid || !purchaseUrl.isValid) return null;
  return {
    colorName: collapseWhitespace(input.colorName),
    brand: collapseWhitespace(input.brand),
    swatchHex: swatchHex.value,
    purchaseUrl: purchaseUrl.value,
  };
}
