import { MAX_AMOUNT_MINOR } from '../../../src/domain/validation/fields';
import { findMatches } from '../language/matchPatterns';
import { findBareAmounts, type SpokenAmount } from '../language/money/consumeAmounts';
import { consumeSpan, type Utterance } from '../language/utterance';
import type { IntentVocabulary } from './intents/intentVocabulary';

interface SurchargeContext {
  intents: IntentVocabulary;
  /** The amounts that name a currency. */
  namedAmounts: SpokenAmount[];
  defaultCurrency: string;
}

/** Whether a word such as "plus" directly precedes `surcharge`, or the noun that names it. */
function isAddedSurcharge(
  utterance: Utterance,
  intents: IntentVocabulary,
  [price, surcharge]: [SpokenAmount, SpokenAmount],
): boolean {
  const noun = findMatches(utterance, intents.surcharges).find(({ start }) => start >= price.end);
  if (!noun) return false;
  const phraseStart = Math.min(noun.start, surcharge.start);
  return findMatches(utterance, intents.additionWords).some(
    ({ start, end }) => start >= price.end && [0, 1].includes(phraseStart - end),
  );
}

/** Consumes both amounts of "35 plus a 5 dollar tip" and returns their sum, or else undefined. */
export function consumeSurchargeTotal(
  utterance: Utterance,
  { intents, namedAmounts, defaultCurrency }: SurchargeContext,
): SpokenAmount | undefined {
  const bareAmounts = findBareAmounts(utterance, namedAmounts[0]?.currency ?? defaultCurrency);
  const [price, surcharge, thirdAmount] = [...namedAmounts, ...bareAmounts].sort(
    (left, right) => left.start - right.start,
  );
  if (!price || !surcharge || thirdAmount || price.currency !== surcharge.currency)
    return undefined;
  // A first number below the surcharge is a quantity: "dinner for 2 and a 10 dollar tip".
  if (price.amountMinor <= surcharge.amountMinor) return undefined;

  const amountMinor = price.amountMinor + surcharge.amountMinor;
  if (amountMinor > MAX_AMOUNT_MINOR) return undefined;
  if (!isAddedSurcharge(utterance, intents, [price, surcharge])) return undefined;
  consumeSpan(utterance, price);
  consumeSpan(utterance, surcharge);
  return { ...price, amountMinor };
}
