import { findKeywords } from '../matchPatterns';
import { CURRENCY_SYMBOLS } from '../slots';
import type { Vocabulary } from '../vocabulary';

const DOLLARS = 'USD CAD AUD NZD SGD HKD TWD JMD TTD BSD BBD BZD BMD XCD FJD NAD'.split(' ');
const PESOS = 'MXN ARS CLP COP UYU DOP CUP PHP'.split(' ');

/** A family's name means the user's currency when that is a member, and otherwise its first member. */
const CURRENCY_FAMILIES: Record<string, string[]> = {
  dollar: DOLLARS,
  peso: PESOS,
  dollarSign: [...DOLLARS, ...PESOS],
  krone: ['SEK', 'NOK', 'DKK', 'ISK', 'CZK'],
  yuan: ['CNY', 'TWD', 'HKD', 'MOP'],
  yenSign: ['JPY', 'CNY'],
};

/** Returns the ISO 4217 code for the text of a `{currency}` slot. */
export function resolveCurrency(
  text: string,
  vocabulary: Vocabulary,
  defaultCurrency: string,
): string {
  const [match] = [
    ...findKeywords({ text, vocabulary }, vocabulary.money.currencies),
    ...findKeywords({ text, vocabulary }, CURRENCY_SYMBOLS),
  ];
  // `local` is slang that names no particular currency.
  if (!match || match.key === 'local') return defaultCurrency;
  const family = CURRENCY_FAMILIES[match.key] ?? [];
  return family.includes(defaultCurrency) ? defaultCurrency : (family[0] ?? match.key);
}
