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

/** Up to this magnitude, the floating-point error of an estimate is far under `TIE_MARGIN`. */
const MAX_ESTIMATE_MINOR = 1e10;
const TIE_MARGIN = 0.001;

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
 * Returns the conversion in floating point, which is several times faster without a JIT, or null
 * when it could round differently from the exact result.
 */
function estimateConversion(amountMinor: number, conversion: Conversion): number | null {
  const { sourceCurrency, targetCurrency, ratesUsd } = conversion;
  const sourceRateUsd = getRateUsd(sourceCurrency, ratesUsd);
  const targetRateUsd = getRateUsd(targetCurrency, ratesUsd);
  if (sourceRateUsd === null || targetRateUsd === null) return null;
  const scale = 10 ** (getCurrencyExponent(targetCurrency) - getCurrencyExponent(sourceCurrency));
  const estimateMinor = (amountMinor * sourceRateUsd * scale) / targetRateUsd;
  const roundedMinor = Math.round(estimateMinor);
  const isNearTie = Math.abs(estimateMinor - roundedMinor) > 0.5 - TIE_MARGIN;
  // Adding 0 turns -0 into 0.
  return isNearTie || Math.abs(estimateMinor) > MAX_ESTIMATE_MINOR ? null : roundedMinor + 0;
}

/**
 * Converts `amountMinor` in exact decimal arithmetic, rounding half away from zero.
 * Returns null when a rate is missing or the result is not a safe integer.
 */
export function convertAmount(input: Conversion & { amountMinor: number }): number | null {
  if (input.sourceCurrency === input.targetCurrency) return input.amountMinor;
  const estimateMinor = estimateConversion(input.amountMinor, input);
  if (estimateMinor !== null) return estimateMinor;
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
