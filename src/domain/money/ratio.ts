/** An exact positive-denominator fraction. BigInt keeps products above 2^53 exact. */
export interface Ratio {
  numerator: bigint;
  denominator: bigint;
}

/** Returns `value` × 10^`exponent` as a fraction, reading `value` as its shortest decimal form. */
export function createDecimalRatio(value: number, exponent = 0): Ratio {
  const [mantissa = '', mantissaExponent] = value.toExponential().split('e');
  const [integerDigits = '', fractionDigits = ''] = mantissa.split('.');
  const shift = Number(mantissaExponent) + exponent - fractionDigits.length;
  return {
    numerator: BigInt(integerDigits + fractionDigits + '0'.repeat(Math.max(shift, 0))),
    denominator: BigInt(`1${'0'.repeat(Math.max(-shift, 0))}`),
  };
}

/** Returns the integer `value` × `ratio`, rounded half away from zero. */
export function multiplyByRatio(value: number, { numerator, denominator }: Ratio): number {
  const product = BigInt(value) * numerator;
  const half = product < 0n ? -denominator : denominator;
  return Number((2n * product + half) / (2n * denominator));
}
