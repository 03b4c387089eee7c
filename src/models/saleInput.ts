import { formatPriceInput, parsePrice } from '../utils/money';
import type { NumberLocale } from '../utils/numberParsing';
import { collapseWhitespace } from '../utils/textNormalization';
import { TEXT_RULES, validateText } from './fields';
import type { Pour } from './pour';
import type { Sale } from './sale';

/** A sale while it is being edited: text is as typed. */
export type SaleInput = Omit<Sale, 'priceMinor'> & { priceText: string };

export type SaleContext = {
  pour: Pick<Pour, 'pourDate' | 'sale'>;
  currentDate: string;
  locale: NumberLocale;
};

/** After a time zone change, a stored date can be later than `currentDate`. It remains valid. */
export function getMaxSaleDate({ pour, currentDate }: SaleContext): string {
  const storedDate = pour.sale?.soldOn ?? pour.pourDate;
  return storedDate > currentDate ? storedDate : currentDate;
}

export function createSaleInput(context: SaleContext, defaultCurrency: string): SaleInput {
  if (!context.pour.sale) {
    const soldOn = getMaxSaleDate(context);
    return { buyerName: '', buyerContact: '', priceText: '', currency: defaultCurrency, soldOn };
  }
  const { priceMinor, ...values } = context.pour.sale;
  return { ...values, priceText: formatPriceInput(priceMinor, values.currency, context.locale) };
}

/** Returns null if `soldOn` is between the pour date and the current date. */
export function validateSaleDate(soldOn: string, context: SaleContext): 'beforePour' | 'inFuture' | null {
  if (soldOn < context.pour.pourDate) return 'beforePour';
  return soldOn > getMaxSaleDate(context) ? 'inFuture' : null;
}

/** Returns null if any field of `input` is invalid. */
export function parseSaleInput(input: SaleInput, context: SaleContext): Sale | null {
  const price = parsePrice(input.priceText, input.currency, context.locale);
  const errorCode =
    validateText(input.buyerName, TEXT_RULES.buyerName) ??
    validateText(input.buyerContact, TEXT_RULES.buyerContact) ??
    validateSaleDate(input.soldOn, context);
  if (errorCode || !price.isValid) return null;
  return {
    buyerName: collapseWhitespace(input.buyerName),
    buyerContact: collapseWhitespace(input.buyerContact),
    priceMinor: price.value,
    currency: input.currency,
    soldOn: input.soldOn,
  };
}
