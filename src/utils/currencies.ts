import { data as currencyRecords } from 'currency-codes';

type Currency = { code: string; name: string; decimalCount: number };

/** Every ISO 4217 currency, ordered by code. */
export const CURRENCIES: Currency[] = currencyRecords.map(record => ({
  code: record.code,
  name: record.currency,
  decimalCount: record.digits,
}));

const currenciesByCode = new Map(CURRENCIES.map(currency => [currency.code, currency]));

export function isCurrencyCode(code: string): boolean {
  return currenciesByCode.has(code);
}

export function getCurrencyDecimalCount(code: string): number {
  const currency = currenciesByCode.get(code);
  if (!currency) throw new Error(`Unknown ISO 4217 currency: code=${code}`);
  return currency.decimalCount;
}

/** Converts minor units (cents) to major units (dollars). */
export function toMajorUnits(priceMinor: number, currencyCode: string): number {
  return priceMinor / 10 ** getCurrencyDecimalCount(currencyCode);
}
