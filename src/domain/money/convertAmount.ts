import { scaleParts } from './allocateAmount';
import { getCurrencyExponent } from './currencies';
import { createDecimalRatio, multiplyByRatio, type Ratio } from './ratio';

/** Maps a currency code to the value of one major unit in USD. */
export type RatesUsd = Readonly<Record<string, number | undefined>>;

export interface Conversion {
  sourceCurrency: string;
  targetCurrency: string;
  ratesUsd: RatesUsd;
}

/** Returns the USD value of one unit of `currency`, or null when `ratesUsd` has no usable rate. */
export function getRateUsd(currency: string, ratesUsd: RatesUsd): number | null {
  if (currency === 'USD') return 1;
  const rateUsd = ratesUsd[currency];
  return rateUsd !== undefined && Number.isFinite(rateUsd) && rateUsd > 0 ? rateUsd : null;
}

/** Returns the target minor units per source minor unit, or null when a rate is missing. */
function getMinorUnitRatio({ sourceCurrency, targetCurrency, ratesUsd }: Conversion): Ratio | null {
  const sourceRateUsd = getRateUsd(sourceCurrency, ratesUsd);
  const targetRateUsd = getRateUsd(targetCurrency, ratesUsd);
  if (sourceRateUsd === null || targetRateUsd === null) return null;
  const source = createDecimalRatio(sourceRateUsd, -getCurrencyExponent(sourceCurrency));
  const target = createDecimalRatio(targetRateUsd, -getCurrencyExponent(targetCurrency));
  return {
    numerator: source.numerator * target.denominator,
    denominator: source.denominator * target.numerator,
  };
}

/**
 * Converts `amountMinor` in exact decimal arithmetic, rounding half away from zero.
 * Returns null when a rate is missing or the result is not a safe integer.
 */
export function convertAmount(input: Conversion & { amountMinor: number }): number | null {
  if (input.sourceCurrency === input.targetCurrency) return input.amountMinor;
  const ratio = getMinorUnitRatio(input);
  if (ratio === null) return null;
  const convertedMinor = multiplyByRatio(input.amountMinor, ratio);
  return Number.isSafeInteger(convertedMinor) ? convertedMinor : null;
}

/**
 * Converts `partsMinor` so that the results add up to `convertAmount` of their sum.
 * Returns null when a rate is missing or a result is not a safe integer.
 */
export function convertParts(
  input: Conversion & { partsMinor: readonly number[] },
): readonly number[] | null {
  if (input.sourceCurrency === input.targetCurrency) return input.partsMinor;
  const ratio = getMinorUnitRatio(input);
  if (ratio === null) return null;
  const convertedPartsMinor = scaleParts(input.partsMinor, ratio);
  return convertedPartsMinor.every(Number.isSafeInteger) ? convertedPartsMinor : null;
}
