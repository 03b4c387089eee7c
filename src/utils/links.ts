import type { Result } from './result';

const WEB_URL_PATTERN = /^https?:\/\/[^\s/?#@\\.:][^\s/?#@\\]*([/?#]\S*)?$/i;
const WEB_SCHEME_PATTERN = /^https?:/i;
// A scheme has no dot here, so "example.com:8080" is a host and a port.
const SCHEME_PATTERN = /^[a-z][a-z0-9+-]*:\S/i;
const DOMAIN_PATTERN = /^[^/?#:.]+(\.[^/?#:.]+)+(:\d+)?([/?#]|$)/;

export type UrlErrorCode = 'unsupportedScheme' | 'malformed';

/** Returns true if `url` has an http or https scheme and a host, and no credentials or whitespace. */
export function isWebUrl(url: string): boolean {
  return WEB_URL_PATTERN.test(url);
}

/** Parses a typed or pasted address. One that starts with a domain name gains the https scheme. */
export function parseWebUrl(text: string): Result<string, UrlErrorCode> {
  const address = text.trim();
  if (SCHEME_PATTERN.test(address) && !WEB_SCHEME_PATTERN.test(address)) {
    return { isValid: false, errorCode: 'unsupportedScheme' };
  }
  const url = DOMAIN_PATTERN.test(address)
    ? `https://${address}`
    : address.replace(WEB_SCHEME_PATTERN, scheme => scheme.toLowerCase());
  return isWebUrl(url) ? { isValid: true, value: url } : { isValid: false, errorCode: 'malformed' };
}
