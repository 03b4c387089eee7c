import { CURRENCIES } from './currencies';
import { formatPriceInput, parsePrice } from './money';

const US_LOCALE = { languageTag: 'en-US', decimalSeparator: '.' };
const GERMAN_LOCALE = { languageTag: 'de-DE', decimalSeparator: ',' };

describe('parsePrice', () => {
  it.each([
    ['19.99', 'USD', 1999],
    ['45,50', 'EUR', 4550],
    ['5000', 'JPY', 5000],
    ['5000.-', 'JPY', 5000],
    ['1,200', 'USD', 120000],
    ['1.234', 'KWD', 1234],
    [' 0 ', 'USD', 0],
    ['1,000,000,000', 'USD', 100_000_000_000],
  ])('parses %j in %s to %i minor units', (text, currency, expected) => {
    expect(parsePrice(text, currency, US_LOCALE)).toEqual({ isValid: true, value: expected });
  });

  it.each([
    ['$120', 'USD', 12000],
    ['US$ 120', 'USD', 12000],
    ['$120 usd', 'USD', 12000],
    ['$120', 'CAD', 12000],
    ['45,50 €', 'EUR', 4550],
    ['¥5,000', 'JPY', 5000],
    ['120 zł', 'PLN', 12000],
    ['Rs.50', 'PKR', 5000],
  ])('accepts the symbol or code in %j for %s', (text, currency, expected) => {
    expect(parsePrice(text, currency, US_LOCALE)).toEqual({ isValid: true, value: expected });
  });

  it.each([
    ['120,-', 12000],
    ['120.–', 12000],
    ['120,-- €', 12000],
    ['1.200,-', 120000],
  ])('parses the dash in %j as zero decimals in every locale', (text, expected) => {
    const prices = [US_LOCALE, GERMAN_LOCALE].map(locale => parsePrice(text, 'EUR', locale).value);
    expect(prices).toEqual([expected, expected]);
  });

  it('follows the locale for one separator before three digits', () => {
    expect(parsePrice('1.200', 'EUR', GERMAN_LOCALE)).toEqual({ isValid: true, value: 120000 });
  });

  it.each([
    ['€120', 'USD', 'currencyMismatch'],
    ['120 eur', 'USD', 'currencyMismatch'],
    ['CA$120', 'USD', 'currencyMismatch'],
    ['$120', 'EUR', 'currencyMismatch'],
    ['19.999', 'USD', 'tooManyDecimals'],
    ['50.5', 'JPY', 'tooManyDecimals'],
    ['-$5', 'USD', 'negative'],
    ['100 to 120', 'USD', 'range'],
    ['5k', 'USD', 'notNumber'],
    ['1000000000.01', 'USD', 'tooLarge'],
    ['$', 'USD', 'required'],
  ])('rejects %j in %s with %s', (text, currency, errorCode) => {
    expect(parsePrice(text, currency, US_LOCALE)).toEqual({ isValid: false, errorCode });
  });
});

describe('formatPriceInput', () => {
  it('uses the decimal count of the currency', () => {
    const texts = ['JPY', 'USD', 'KWD'].map(currency => formatPriceInput(12000, currency, US_LOCALE));
    expect(texts).toEqual(['12000', '120.00', '12.000']);
  });

  it.each([US_LOCALE, GERMAN_LOCALE])('parses back in every currency in $languageTag', locale => {
    const failedCurrencies = CURRENCIES.filter(
      ({ code }) => parsePrice(formatPriceInput(123456, code, locale), code, locale).value !== 123456,
    );
    expect(failedCurrencies).toEqual([]);
  });
});
