import { getCurrencyExponent } from '../../../../src/domain/money/currencies';
import { parseAmountInput } from '../../../../src/domain/money/parseAmountInput';
import { consumeMatches, type PatternMatch, type Slots } from '../matchPatterns';
import type { Span, Utterance } from '../utterance';
import { resolveCurrency } from './resolveCurrency';

export interface SpokenAmount extends Span {
  /** Positive. */
  amountMinor: number;
  currency: string;
  /** It was said with decimals or cents, so it is not a quantity. */
  hasFraction: boolean;
  /** It was two bare numbers, such as "twelve fifty", which can also mean 1,250. */
  isPair: boolean;
}

const SHARED_AMOUNTS = `(?<![0-9])(?<![0-9] (?=[€£])){symbol} (?=[0-9]){amount},
  {amount} {currency} {two_digits}(?! ({month}|h|uhr|{meridiem})(?!@))(?![぀-鿿]|. @),
  {amount} {currency}`;

/** A number that is no part of a name such as "PS5", a ratio, an ordinal or a percentage. */
const BARE_NUMBER = '(?<!@|[#/])(?=[0-9]){amount}(?!@|[°%:/])';

/** Nobody says an amount with three decimals, so "1,299" and "1.299" are both thousands. */
const AMBIGUOUS_SEPARATOR = /(?<=^[1-9][0-9]{0,2})[.,](?=[0-9]{3}$)/;

/** No sentence has more; a pasted list of numbers would only cost time. */
const MAX_AMOUNT_COUNT = 40;

function toAmountText({ amount = '0', cents, half, ...slots }: Slots, currency: string): string {
  const fraction = half === undefined ? slots.fraction : '5';
  const digits = /^[0-9]/.test(amount) ? amount : '1';
  const isWhole = !/[.,][0-9]{1,2}$/.test(digits);
  const decimals = (fraction ?? '') + (cents?.padStart(fraction ? 1 : 2, '0') ?? '');
  if (decimals !== '' && isWhole)
    return `${digits.replace(/[.,]/g, '')}.${decimals.padEnd(2, '0')}`;
  return getCurrencyExponent(currency) < 3 ? digits.replace(AMBIGUOUS_SEPARATOR, '') : digits;
}

function toSpokenAmounts(
  matches: PatternMatch[],
  { vocabulary }: Utterance,
  defaultCurrency: string,
): SpokenAmount[] {
  return matches.slice(0, MAX_AMOUNT_COUNT).flatMap(({ start, end, slots }) => {
    const currency = slots.currency
      ? resolveCurrency(slots.currency, vocabulary, defaultCurrency)
      : defaultCurrency;
    const text = toAmountText(slots, currency);
    const amountMinor = parseAmountInput({ text, currency, locale: vocabulary.locale });
    const hasFraction = /[.,][0-9]{2}$/.test(text);
    const isPair = !slots.currency && slots.amount !== undefined && slots.cents !== undefined;
    return amountMinor ? [{ start, end, amountMinor, currency, hasFraction, isPair }] : [];
  });
}

/** Consumes the amounts that name a currency. Call it first: "à 20 €" is not a time. */
export function consumeAmounts(utterance: Utterance, defaultCurrency: string): SpokenAmount[] {
  const matches = [
    ...consumeMatches(utterance, utterance.vocabulary.money.amounts),
    ...consumeMatches(utterance, SHARED_AMOUNTS),
  ].sort((left, right) => left.start - right.start);
  return toSpokenAmounts(matches, utterance, defaultCurrency);
}

/**
 * Lists the remaining numbers as amounts of `defaultCurrency`, without consuming them, because any
 * of them may be a quantity. Call it after the dates and times are consumed.
 */
export function findBareAmounts(utterance: Utterance, defaultCurrency: string): SpokenAmount[] {
  const copy = { ...utterance };
  const twoPartMatches =
    getCurrencyExponent(defaultCurrency) === 0
      ? []
      : consumeMatches(copy, utterance.vocabulary.money.bareAmounts);
  const matches = [...twoPartMatches, ...consumeMatches(copy, BARE_NUMBER)].sort(
    (left, right) => left.start - right.start,
  );
  return toSpokenAmounts(matches, utterance, defaultCurrency);
}
