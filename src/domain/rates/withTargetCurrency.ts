import type { ConversionOptions, CurrencyConverter } from './createCurrencyConverter';

/** Returns a converter with the rates of `converter` and `currency` as its default target. */
export function withTargetCurrency(
  converter: CurrencyConverter,
  currency: string,
): CurrencyConverter {
  const addTarget = (options?: ConversionOptions): ConversionOptions => ({
    targetCurrency: currency,
    ...options,
  });
  return {
    currency,
    convert: (amountMinor, source, options) =>
      converter.convert(amountMinor, source, addTarget(options)),
    convertParts: (partsMinor, source, options) =>
      converter.convertParts(partsMinor, source, addTarget(options)),
    convertTotal: (amounts, options) => converter.convertTotal(amounts, addTarget(options)),
  };
}
