import type { CategoryId } from '../../../src/domain/categories/categoryIds';
import type { Language } from '../../../src/domain/users/user';
import { MAX_AMOUNT_MINOR } from '../../../src/domain/validation/fields';
import type { SpokenSchedule } from '../language/dates/consumeSchedule';
import { consumeBareTime, findDayPart } from '../language/dates/consumeTime';
import { findCategories } from '../language/findCategories';
import { findKeywords, findMatches, type KeywordMatch } from '../language/matchPatterns';
import {
  consumeAmounts,
  findBareAmounts,
  type SpokenAmount,
} from '../language/money/consumeAmounts';
import { createUtterance, type Utterance } from '../language/utterance';
import { consumeCorrectedSchedule } from './consumeCorrectedSchedule';
import { consumeSurchargeTotal } from './consumeSurchargeTotal';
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

const SETTLED_CUES: Cue[] = ['spent', 'amountedTo', 'received', 'arrived', 'refund'];

/** A single digit is more likely a quantity: "bought 2 tickets". */
const BARE_PRICE = /^ ?[0-9][0-9.,]/;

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
  const counts = findMatches(utterance, '(?=[0-9]){count}').map(({ slots }) => Number(slots.count));
  return counts.find((count) => count > 1) ?? 1;
}

type AmountFields = Pick<Sentence, 'amount' | 'isAmountBare' | 'hasSeveralAmounts'>;

/** Whether a number follows "paid" or "cost" directly: the 35 of "paid 35 and a 5 dollar bagel". */
function hasBarePrice({ text }: Utterance, cues: KeywordMatch<Cue>[]): boolean {
  return cues.some(({ key, end }) => key === 'spent' && BARE_PRICE.test(text.slice(end)));
}

function readNamedAmount(
  amounts: SpokenAmount[],
  utterance: Utterance,
  cues: KeywordMatch<Cue>[],
): AmountFields {
  const amount = selectLargestAmount(amounts);
  const itemCount = findItemCount(utterance, cues);
  return {
    amount: amount && multiplyAmount(amount, itemCount),
    isAmountBare: false,
    hasSeveralAmounts: amounts.length > 1 || hasBarePrice(utterance, cues),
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

/** Whether a number right after the date is a time: "coffee with Tom tomorrow 9 30". */
function expectsTime({ date, time }: SpokenSchedule, cues: KeywordMatch<Cue>[]): boolean {
  const isAhead =
    (date.dayOffset ?? 0) > 0 || (date.weekday !== undefined && date.weekdayDirection !== 'past');
  const keys = cues.map(({ key }) => key);
  const isPlan = keys.includes('appointment') || keys.includes('reminder');
  return time === null && isAhead && isPlan && !keys.some((key) => SETTLED_CUES.includes(key));
}

export function readSentence(input: SentenceInput): Sentence {
  const { transcript, language, defaultCurrency } = input;
  const utterance = createUtterance(transcript, language);
  const intents = getIntentVocabulary(language);
  const country = input.country ?? intents.defaultCountry;
  const namedAmounts = consumeAmounts(utterance, defaultCurrency);
  const dayPart = findDayPart(utterance);
  const schedule = consumeCorrectedSchedule(utterance, intents.cues.correction, country);
  const cues = findKeywords<Cue>(utterance, intents.cues);
  if (expectsTime(schedule, cues)) schedule.time = consumeBareTime(utterance, dayPart);
  const categories = findCategories(utterance);
  const fields = { intents, country, cues, categories, schedule };

  const total = consumeSurchargeTotal(utterance, { intents, namedAmounts, defaultCurrency });
  if (total) {
    return { utterance, ...fields, amount: total, isAmountBare: false, hasSeveralAmounts: false };
  }
  const amountFields =
    namedAmounts.length > 0
      ? readNamedAmount(dropCorrectedAmounts(namedAmounts, cues), utterance, cues)
      : readBareAmount(
          dropCorrectedAmounts(findBareAmounts(utterance, defaultCurrency), cues),
          categories[0],
        );
  return { utterance, ...fields, ...amountFields };
}

/** Whether the sentence reports money that has already moved. */
export function isSettled(sentence: Sentence): boolean {
  return hasCue(sentence, ...SETTLED_CUES);
}

export function hasCue({ cues }: Sentence, ...keys: Cue[]): boolean {
  return cues.some(({ key }) => keys.includes(key));
}
