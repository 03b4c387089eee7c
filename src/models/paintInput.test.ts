import { buildPaint } from '../../dev/testing/builders';
import { createPaintInput, parsePaintInput, parsePurchaseUrl, parseSwatchHex } from './paintInput';

const VALID_INPUT = createPaintInput({ colorName: 'Cobalt Teal', brand: 'Golden' });

describe('parseSwatchHex', () => {
  it.each(['#22BBAA', '22BBAA', '#22bbaa', '2ba', '#2BA', ' # 22 bb aa '])('parses "%s"', text => {
    expect(parseSwatchHex(text)).toEqual({ isValid: true, value: '#22BBAA' });
  });

  it.each(['teal', '22BB', '22BBA', '22BBAAFF', '22BBAG'])('rejects "%s"', text => {
    expect(parseSwatchHex(text).isValid).toBe(false);
  });
});

describe('parsePurchaseUrl', () => {
  it('accepts 2,048 characters', () => {
    expect(parsePurchaseUrl('https://example.com/'.padEnd(2048, 'a')).isValid).toBe(true);
  });

  it('counts an added scheme toward the length limit', () => {
    expect(parsePurchaseUrl('example.com/'.padEnd(2041, 'a')).errorCode).toBe('tooLong');
  });
});

describe('parsePaintInput', () => {
  it('returns the values of an unedited paint', () => {
    const paint = buildPaint({ purchaseUrl: 'http://example.com/Teal' });

    expect({ id: paint.id, ...parsePaintInput(createPaintInput(paint)) }).toEqual(paint);
  });

  it('collapses whitespace in names', () => {
    const values = parsePaintInput({ ...VALID_INPUT, colorName: ' Cobalt  Teal ', brand: 'Golden\n' });

    expect(values).toMatchObject({ colorName: 'Cobalt Teal', brand: 'Golden' });
  });

  it('parses a blank swatch and link as null', () => {
    const values = parsePaintInput({ ...VALID_INPUT, swatchText: ' ', linkText: ' ' });

    expect(values).toMatchObject({ swatchHex: null, purchaseUrl: null });
  });

  it.each([
    { colorName: '  ' },
    { brand: '' },
    { brand: 'a'.repeat(61) },
    { swatchText: 'teal' },
    { linkText: 'ftp://example.com' },
  ])('returns null for %j', invalidField => {
    expect(parsePaintInput({ ...VALID_INPUT, ...invalidField })).toBeNull();
  });
});
