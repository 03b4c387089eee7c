const WEB_URL_PATTERN = /^https?:\/\/[^\s/?#@\\.:][^\s/?#@\\]*([/?#]\S*)?$/i;

/** Returns true if `url` has an http or https scheme and a host, and no credentials or whitespace. */
export function isWebUrl(url: string): boolean {
  return WEB_URL_PATTERN.test(url);
}
