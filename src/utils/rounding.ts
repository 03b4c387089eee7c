/** Rounds half up on the decimal value, so 4.35 becomes 4.4 although its binary value is below 4.35. */
export function roundDecimal(value: number, decimalCount: number): number {
  const scale = 10 ** decimalCount;
  return Math.round(Number((value * scale).toPrecision(15))) / scale;
}

/** Like roundDecimal, but a positive `value` never becomes 0. */
export function roundAboveZero(value: number, decimalCount: number): number {
  return Math.max(roundDecimal(value, decimalCount), 1 / 10 ** decimalCount);
}
