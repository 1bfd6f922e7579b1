import { z } from 'zod';

import { getRateUsd } from '../money/convertAmount';
import { currencySchema } from '../validation/fields';
import type { RateTable } from './fxRate';

export const currencyPairSchema = z.object({
  sourceCurrency: currencySchema,
  targetCurrency: currencySchema,
});
export type CurrencyPair = z.infer<typeof currencyPairSchema>;

const FALLBACK_CURRENCIES = ['USD', 'EUR', 'GBP', 'JPY'];

/** Lists `ownCurrencies` and then the most traded ones, once each and without `excludedCurrencies`. */
export function listSuggestedCurrencies(
  ownCurrencies: readonly string[],
  excludedCurrencies: readonly string[],
): string[] {
  return [...new Set([...ownCurrencies, ...FALLBACK_CURRENCIES])].filter(
    (currency) => !excludedCurrencies.includes(currency),
  );
}

/** Returns the pair with which the converter first opens. */
export function getDefaultPair(
  displayCurrency: string,
  accountCurrencies: readonly string[],
): CurrencyPair {
  const [targetCurrency = displayCurrency] = listSuggestedCurrencies(accountCurrencies, [
    displayCurrency,
  ]);
  return { sourceCurrency: displayCurrency, targetCurrency };
}

export function swapPair({ sourceCurrency, targetCurrency }: CurrencyPair): CurrencyPair {
  return { sourceCurrency: targetCurrency, targetCurrency: sourceCurrency };
}

/** Replaces one `side` of `pair`. Choosing the currency of the other side swaps the two. */
export function replacePairCurrency(
  pair: CurrencyPair,
  side: keyof CurrencyPair,
  currency: string,
): CurrencyPair {
  const swappedPair = swapPair(pair);
  return swappedPair[side] === currency ? swappedPair : { ...pair, [side]: currency };
}

/** Returns the target units per source unit, for display only, or null when a rate is missing. */
export function getUnitRate(
  { sourceCurrency, targetCurrency }: CurrencyPair,
  rates: RateTable,
): number | null {
  const [sourceRateUsd, targetRateUsd] = [sourceCurrency, targetCurrency].map((currency) =>
    getRateUsd(currency, { [currency]: rates[currency]?.rateUsd }),
  );
  return sourceRateUsd && targetRateUsd ? sourceRateUsd / targetRateUsd : null;
}
