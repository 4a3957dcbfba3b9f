/** `toDecimal(1999, 2)` is `'19.99'`. */
export function toDecimal(scaled: number, decimals: number): string {
  const digits = String(Math.abs(scaled)).padStart(decimals + 1, '0');
  const point = digits.length - decimals;
  const unsigned = decimals === 0 ? digits : `${digits.slice(0, point)}.${digits.slice(point)}`;
  return scaled < 0 ? `-${unsigned}` : unsigned;
}

/** The inverse of `toDecimal`, for text that a program wrote. Throws rather than lose a digit. */
export function fromDecimal(text: string, decimals: number): number {
  const [, whole, fraction = ''] = /^(-?\d+)(?:\.(\d+))?$/.exec(text) ?? [];
  const scaled = Number(`${whole}${fraction.slice(0, decimals).padEnd(decimals, '0')}`);
  if (!Number.isSafeInteger(scaled) || /[1-9]/.test(fraction.slice(decimals))) {
    throw new RangeError(`Expected a number with at most ${decimals} decimals`);
  }
  return scaled;
}

/** The only rounding in the product: to the nearest integer, and halves away from zero. */
export function divideRounded(numerator: bigint, positiveDivisor: bigint): number {
  const magnitude = numerator < 0n ? -numerator : numerator;
  const rounded = (2n * magnitude + positiveDivisor) / (2n * positiveDivisor);
  return Number(numerator < 0n ? -rounded : rounded);
}
