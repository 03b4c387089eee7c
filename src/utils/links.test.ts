import { parseWebUrl } from './links';

describe('parseWebUrl', () => {
  it.each([
    'example.com/teal',
    'www.example.co.uk',
    'example.com:8080/teal',
    'example.com?next=http://a.b',
    'pébéo.example/bleu',
  ])('adds the https scheme to %s', address => {
    expect(parseWebUrl(address)).toEqual({ isValid: true, value: `https://${address}` });
  });

  it('retains the http scheme', () => {
    expect(parseWebUrl('http://example.com/teal').value).toBe('http://example.com/teal');
  });

  it('lowercases only the scheme', () => {
    expect(parseWebUrl('HTTPS://example.com/Teal').value).toBe('https://example.com/Teal');
  });

  it('ignores surrounding whitespace', () => {
    expect(parseWebUrl(' example.com/teal\n').value).toBe('https://example.com/teal');
  });

  it.each([
    'ftp://example.com',
    'javascript:alert(1)',
    'mailto:shop@example.com',
    'tel:5550100',
    'file:///teal.html',
  ])('rejects the scheme of %s', address => {
    expect(parseWebUrl(address).errorCode).toBe('unsupportedScheme');
  });

  it.each([
    'teal',
    'https://',
    'https:/example.com',
    'http//example.com',
    'shop@example.com',
    'See example.com/teal',
    'com.example.app://teal',
  ])('rejects %s as malformed', address => {
    expect(parseWebUrl(address).errorCode).toBe('malformed');
  });
});
