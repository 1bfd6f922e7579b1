import { getCurrencyExponent } from '../../../../src/domain/money/currencies';
import { createDecimalRatio, multiplyByRatio } from '../../../../src/domain/money/ratio';

/** The largest amount that stays within the stored limit of 10^15 minor units in every currency. */
export const MAX_MAJOR_AMOUNT = 1e12;

/** Converts a bank's decimal amount exactly, rounding half away from zero. */
export function toMinorUnits(amount: number, currency: string, sign: 1 | -1 = 1): number {
  return multiplyByRatio(sign, createDecimalRatio(amount, getCurrencyExponent(currency)));
}
