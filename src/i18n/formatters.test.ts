import { createFormatters } from './formatters';
import { createI18n } from './i18n';

const { formatAmount, formatMeanRating, formatPrice, formatSize } = createFormatters(createI18n().t, 'en-US');

it.each([
  [1, 'parts', '1 part'],
  [0.5, 'parts', '½ part'],
  [1.3333, 'cup', '1⅓ cups'],
  [9.6, 'oz', '9.6 oz'],
  [2.5, 'g', '2.5 g'],
  [null, 'ml', 'As needed'],
])('formats the amount %j %s as %j', (amount, unit, expectedText) => {
  expect(formatAmount(amount, unit)).toBe(expectedText);
});

it('formats a mean rating of 4.35 as 4.4', () => {
  expect(formatMeanRating(87 / 20)).toBe('4.4');
});

it.each([
  [12000, 'USD', '$120.00'],
  [5000, 'JPY', '¥5,000'],
  [1500, 'KWD', 'KWD\u00a01.500'],
])('formats %d minor units of %s as %j', (priceMinor, currency, expectedText) => {
  expect(formatPrice(priceMinor, currency)).toBe(expectedText);
});

it.each([
  [{ width: 8, height: 10 }, '8 × 10 in'],
  [{ diameter: 12 }, '12 in round'],
  [{ width: 8 }, '8 in wide'],
  [{}, null],
])('formats the size %j as %j', (lengths, expectedText) => {
  expect(formatSize({ unit: 'in', width: null, height: null, diameter: null, ...lengths })).toBe(
    expectedText,
  );
});
