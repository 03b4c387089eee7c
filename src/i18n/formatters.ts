import type { TFunction } from 'i18next';
import { getErrorCode } from '../models/errors';
import { validateText, type TextRule } from '../models/fields';
import type { RecipeLine } from '../models/recipe';
import type { MeasureUnit } from '../models/scaling';
import type { Surface, SurfaceShape } from '../models/surface';
import { getCurrencyDecimalCount, toMajorUnits } from '../utils/currencies';
import { parseDateString } from '../utils/dates';
import { MAX_QUANTITY_DECIMAL_COUNT, type NumberErrorCode } from '../utils/numberParsing';
import type { Result } from '../utils/result';
import { roundDecimal } from '../utils/rounding';

const FRACTION_DISPLAY_UNITS = ['parts', 'tsp', 'tbsp', 'cup'];
const FRACTION_GLYPHS = new Map([
  [0.25, '¼'],
  [0.3333, '⅓'],
  [0.5, '½'],
  [0.6667, '⅔'],
  [0.75, '¾'],
]);

export type Formatters = ReturnType<typeof createFormatters>;

export function createFormatters(t: TFunction, languageTag: string) {
  const numberFormat = new Intl.NumberFormat(languageTag, {
    maximumFractionDigits: MAX_QUANTITY_DECIMAL_COUNT,
  });
  const ratingFormat = new Intl.NumberFormat(languageTag, { minimumFractionDigits: 1 });

  function formatNumber(value: number): string {
    return numberFormat.format(value);
  }

  function formatMeanRating(meanRating: number): string {
    return ratingFormat.format(roundDecimal(meanRating, 1));
  }

  function formatDate(
    date: string,
    options: Intl.DateTimeFormatOptions = { year: 'numeric', month: 'short', day: 'numeric' },
  ): string {
    return parseDateString(date).toLocaleDateString(languageTag, options);
  }

  function formatPrice(priceMinor: number, currency: string): string {
    const decimalCount = getCurrencyDecimalCount(currency);
    return toMajorUnits(priceMinor, currency).toLocaleString(languageTag, {
      style: 'currency',
      currency,
      minimumFractionDigits: decimalCount,
      maximumFractionDigits: decimalCount,
    });
  }

  function formatFraction(value: number): string {
    const glyph = FRACTION_GLYPHS.get(roundDecimal(value % 1, MAX_QUANTITY_DECIMAL_COUNT));
    if (!glyph) return formatNumber(value);
    return value < 1 ? glyph : `${formatNumber(Math.floor(value))}${glyph}`;
  }

  function formatAmount(amount: number | null, unit: MeasureUnit): string {
    if (amount === null) return t('terms.asNeeded');
    const amountText = FRACTION_DISPLAY_UNITS.includes(unit) ? formatFraction(amount) : formatNumber(amount);
    // Rounding count up makes amounts below 1 singular, as in "½ part".
    return t(`terms.amounts.${unit}`, { amount: amountText, count: Math.ceil(amount) });
  }

  function formatLineName(line: RecipeLine): string {
    if (line.kind === 'paint') return line.paint.colorName;
    return line.label || t(`terms.lineKinds.${line.kind}`);
  }

  /** Returns the brand of a paint, or how a per-cup line applies. Returns null for any other line. */
  function formatLineCaption(line: RecipeLine): string | null {
    if (line.kind === 'paint') return line.paint.brand;
    if (!line.isPerCup) return null;
    return t(line.amountUnit === 'parts' && line.amount !== null ? 'terms.perPartPaint' : 'terms.inEachCup');
  }

  function formatShape(shape: SurfaceShape): string {
    return t(shape === 'other' ? 'terms.otherShape' : `terms.surfaceShapes.${shape}`);
  }

  function formatDepth({ depth, unit }: Surface): string | null {
    if (depth === null) return null;
    return t('terms.sizes.depth', { length: formatNumber(depth), unit: t(`terms.lengthUnits.${unit}`) });
  }

  /** Returns null if `surface` has no width, height or diameter. */
  function formatSize(surface: Surface): string | null {
    const unit = t(`terms.lengthUnits.${surface.unit}`);
    if (surface.width !== null && surface.height !== null) {
      return t('terms.sizes.widthAndHeight', {
        width: formatNumber(surface.width),
        height: formatNumber(surface.height),
        unit,
      });
    }
    for (const dimension of ['diameter', 'width', 'height'] as const) {
      const length = surface[dimension];
      if (length !== null) return t(`terms.sizes.${dimension}`, { length: formatNumber(length), unit });
    }
    return null;
  }

  /** Returns undefined if `text` satisfies `rule`. */
  function formatTextError(text: string, rule: TextRule, requiredMessage?: string): string | undefined {
    const errorCode = validateText(text, rule);
    if (errorCode === 'required') return requiredMessage ?? t('validation.text.required');
    if (errorCode === 'tooLong') return t('validation.text.tooLong', { maxLength: rule.maxLength });
    return undefined;
  }

  /** Returns undefined if `result` is valid. */
  function formatQuantityError(
    result: Result<unknown, NumberErrorCode>,
    maxValue: number,
  ): string | undefined {
    return result.isValid ? undefined : t(`validation.number.${result.errorCode}`, { maxValue });
  }

  function formatWriteError(error: unknown, fallbackMessage: string = t('errors.writeFailed')): string {
    return getErrorCode(error) === 'storageFull' ? t('errors.storageFull') : fallbackMessage;
  }

  return {
    formatNumber,
    formatMeanRating,
    formatDate,
    formatPrice,
    formatAmount,
    formatLineName,
    formatLineCaption,
    formatShape,
    formatDepth,
    formatSize,
    formatTextError,
    formatQuantityError,
    formatWriteError,
  };
}
