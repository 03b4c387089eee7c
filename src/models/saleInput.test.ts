import { buildSale } from '../../dev/testing/builders';
import { createSaleInput, parseSaleInput, validateSaleDate } from './saleInput';

const VALID_INPUT = {
  buyerName: 'J. Doe',
  buyerContact: '',
  priceText: '120',
  currency: 'USD',
  soldOn: '2027-01-09',
};

function buildContext(pour = {}) {
  return {
    pour: { pourDate: '2027-01-03', sale: null, ...pour },
    currentDate: '2027-01-09',
    locale: { languageTag: 'en-US', decimalSeparator: '.' },
  };
}

describe('createSaleInput', () => {
  it('defaults to the current date and the default currency', () => {
    expect(createSaleInput(buildContext(), 'EUR')).toMatchObject({ soldOn: '2027-01-09', currency: 'EUR' });
  });

  it('parses back to the stored sale', () => {
    const sale = buildSale({ currency: 'KWD', priceMinor: 1200, soldOn: '2027-01-05' });
    const context = buildContext({ sale });
    expect(parseSaleInput(createSaleInput(context, 'USD'), context)).toEqual(sale);
  });
});

describe('validateSaleDate', () => {
  it.each([
    ['2027-01-02', 'beforePour'],
    ['2027-01-03', null],
    ['2027-01-09', null],
    ['2027-01-10', 'inFuture'],
  ])('validates %s as %s', (soldOn, expected) => {
    expect(validateSaleDate(soldOn, buildContext())).toBe(expected);
  });

  it('accepts an unchanged sale date that is after the current date', () => {
    expect(
      validateSaleDate('2027-01-10', buildContext({ sale: buildSale({ soldOn: '2027-01-10' }) })),
    ).toBeNull();
  });

  it('accepts a pour date that is after the current date', () => {
    expect(validateSaleDate('2027-01-10', buildContext({ pourDate: '2027-01-10' }))).toBeNull();
  });
});

describe('parseSaleInput', () => {
  it('trims the buyer name and contact', () => {
    const sale = parseSaleInput(
      { ...VALID_INPUT, buyerName: ' J.  Doe ', buyerContact: ' @jd\n' },
      buildContext(),
    );
    expect(sale).toMatchObject({ buyerName: 'J. Doe', buyerContact: '@jd' });
  });

  it.each([
    ['a blank buyer name', { buyerName: '  ' }],
    ['a buyer name of 81 characters', { buyerName: 'a'.repeat(81) }],
    ['a contact of 121 characters', { buyerContact: 'a'.repeat(121) }],
    ['an empty price', { priceText: '' }],
    ['a date before the pour', { soldOn: '2027-01-02' }],
  ])('returns null for %s', (_description, changes) => {
    expect(parseSaleInput({ ...VALID_INPUT, ...changes }, buildContext())).toBeNull();
  });
});
