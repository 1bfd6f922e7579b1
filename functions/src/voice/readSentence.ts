import type { CategoryId } from '../../../src/domain/categories/categoryIds';
import type { Language } from '../../../src/domain/users/user';
import { consumeSchedule, type SpokenSchedule } from '../language/dates/consumeSchedule';
import { findCategories } from '../language/findCategories';
import { findKeywords, type KeywordMatch } from '../language/matchPatterns';
import {
  consumeAmounts,
  findBareAmounts,
  type SpokenAmount,
} from '../language/money/consumeAmounts';
import { createUtterance, type Utterance } from '../language/utterance';
import { getIntentVocabulary } from './intents/getIntentVocabulary';
import type { Cue, IntentVocabulary } from './intents/intentVocabulary';

export interface SentenceInput {
  transcript: string;
  language: Language;
  defaultCurrency: string;
  /** The user's home country, which decides the merchant names and the order of "3/4". */
  country?: string;
}

/** What the grammar found in a transcript, before any decision on what it means. */
export interface Sentence {
  /** With the schedule and the amounts that name a currency consumed. */
  utterance: Utterance;
  intents: IntentVocabulary;
  country: string;
  cues: KeywordMatch<Cue>[];
  categories: CategoryId[];
  schedule: SpokenSchedule;
  amount: SpokenAmount | undefined;
  /** `amount` names no currency, so it may be a quantity or a room number. */
  isAmountBare: boolean;
  hasSeveralAmounts: boolean;
}

/** Prefers an amount with cents to a whole number, which may be a quantity, and then the largest. */
function selectBareAmount(amounts: SpokenAmount[]): SpokenAmount | undefined {
  const fractionalAmounts = amounts.filter(({ hasFraction }) => hasFraction);
  return selectLargestAmount(fractionalAmounts.length > 0 ? fractionalAmounts : amounts);
}

function selectLargestAmount(amounts: SpokenAmount[]): SpokenAmount | undefined {
  return [...amounts].sort((left, right) => right.amountMinor - left.amountMinor)[0];
}

/** Drops the amounts before "no wait", provided that another one follows it. */
function dropCorrectedAmounts(amounts: SpokenAmount[], cues: KeywordMatch<Cue>[]): SpokenAmount[] {
  const correctionEnd = cues.findLast(({ key }) => key === 'correction')?.end ?? 0;
  const laterAmounts = amounts.filter(({ start }) => start >= correctionEnd);
  return laterAmounts.length > 0 ? laterAmounts : amounts;
}

export function readSentence(input: SentenceInput): Sentence {
  const { transcript, language, defaultCurrency } = input;
  const utterance = createUtterance(transcript, language);
  const intents = getIntentVocabulary(language);
  const country = input.country ?? intents.defaultCountry;
  const namedAmounts = consumeAmounts(utterance, defaultCurrency);
  const schedule = consumeSchedule(utterance, country);
  const cues = findKeywords<Cue>(utterance, intents.cues);

  const isAmountBare = namedAmounts.length === 0;
  const amounts = dropCorrectedAmounts(
    isAmountBare ? findBareAmounts(utterance, defaultCurrency) : namedAmounts,
    cues,
  );
  const categories = findCategories(utterance);
  const amount = isAmountBare ? selectBareAmount(amounts) : selectLargestAmount(amounts);
  // "Rent is fourteen fifty" is 1,450.
  const isInHundreds = amount?.isPair === true && categories[0] === 'housing';
  return {
    utterance,
    intents,
    country,
    cues,
    categories,
    schedule,
    amount: isInHundreds ? { ...amount, amountMinor: amount.amountMinor * 100 } : amount,
    isAmountBare,
    hasSeveralAmounts: amounts.filter(({ hasFraction }) => hasFraction || !isAmountBare).length > 1,
  };
}

/** Whether the sentence reports money that has already moved. */
export function isSettled(sentence: Sentence): boolean {
  return hasCue(sentence, 'spent', 'amountedTo', 'received', 'arrived', 'refund');
}

export function hasCue({ cues }: Sentence, ...keys: Cue[]): boolean {
  return cues.some(({ key }) => keys.includes(key));
}
