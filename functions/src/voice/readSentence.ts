import type { CategoryId } from '../../../src/domain/categories/categoryIds';
import type { Language } from '../../../src/domain/users/user';
import { MAX_AMOUNT_MINOR } from '../../../src/domain/validation/fields';
import { consumeSchedule, type SpokenSchedule } from '../language/dates/consumeSchedule';
import { findCategories } from '../language/findCategories';
import { findKeywords, findMatches, type KeywordMatch } from '../language/matchPatterns';
import {
  consumeAmounts,
  findBareAmounts,
  type SpokenAmount,
} from '../language/money/consumeAmounts';
import { readInteger } from '../language/readSlots';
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

/** Returns undefined when the product is above the largest amount that can be stored. */
function multiplyAmount(amount: SpokenAmount, factor: number): SpokenAmount | undefined {
  const amountMinor = amount.amountMinor * factor;
  return amountMinor <= MAX_AMOUNT_MINOR ? { ...amount, amountMinor } : undefined;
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

/** Returns the 3 of "3 coffees, 4 dollars each". */
function findItemCount(utterance: Utterance, cues: KeywordMatch<Cue>[]): number {
  if (!cues.some(({ key }) => key === 'unitPrice')) return 1;
  return readInteger(findMatches(utterance, '(?=[0-9]){count}')[0]?.slots.count) || 1;
}

type AmountFields = Pick<Sentence, 'amount' | 'isAmountBare' | 'hasSeveralAmounts'>;

function readNamedAmount(amounts: SpokenAmount[], itemCount: number): AmountFields {
  const amount = selectLargestAmount(amounts);
  return {
    amount: amount && multiplyAmount(amount, itemCount),
    isAmountBare: false,
    hasSeveralAmounts: amounts.length > 1,
  };
}

/** An amount with cents comes before a whole number, which may be a quantity. */
function readBareAmount(amounts: SpokenAmount[], category: CategoryId | undefined): AmountFields {
  const fractionalAmounts = amounts.filter(({ hasFraction }) => hasFraction);
  const candidates = fractionalAmounts.length > 0 ? fractionalAmounts : amounts;
  const amount = selectLargestAmount(candidates);
  // "Rent is fourteen fifty" is 1,450.
  const isInHundreds = amount?.isPair === true && category === 'housing';
  return {
    amount: isInHundreds ? multiplyAmount(amount, 100) : amount,
    isAmountBare: true,
    hasSeveralAmounts: candidates.length > 1,
  };
}

export function readSentence(input: SentenceInput): Sentence {
  const { transcript, language, defaultCurrency } = input;
  const utterance = createUtterance(transcript, language);
  const intents = getIntentVocabulary(language);
  const country = input.country ?? intents.defaultCountry;
  const namedAmounts = consumeAmounts(utterance, defaultCurrency);
  const schedule = consumeSchedule(utterance, country);
  const cues = findKeywords<Cue>(utterance, intents.cues);
  const categories = findCategories(utterance);

  const amountFields =
    namedAmounts.length > 0
      ? readNamedAmount(dropCorrectedAmounts(namedAmounts, cues), findItemCount(utterance, cues))
      : readBareAmount(
          dropCorrectedAmounts(findBareAmounts(utterance, defaultCurrency), cues),
          categories[0],
        );
  return { utterance, intents, country, cues, categories, schedule, ...amountFields };
}

/** Whether the sentence reports money that has already moved. */
export function isSettled(sentence: Sentence): boolean {
  return hasCue(sentence, 'spent', 'amountedTo', 'received', 'arrived', 'refund');
}

export function hasCue({ cues }: Sentence, ...keys: Cue[]): boolean {
  return cues.some(({ key }) => keys.includes(key));
}
