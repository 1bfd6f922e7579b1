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

/** What the grammar found in a transcript, before any decision on what it means. */
export interface Sentence {
  /** With the schedule and the amounts that name a currency consumed. */
  utterance: Utterance;
  intents: IntentVocabulary;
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

export function readSentence(
  transcript: string,
  language: Language,
  defaultCurrency: string,
): Sentence {
  const utterance = createUtterance(transcript, language);
  const intents = getIntentVocabulary(language);
  const namedAmounts = consumeAmounts(utterance, defaultCurrency);
  const schedule = consumeSchedule(utterance);
  const cues = findKeywords<Cue>(utterance, intents.cues);

  const isAmountBare = namedAmounts.length === 0;
  const amounts = dropCorrectedAmounts(
    isAmountBare ? findBareAmounts(utterance, defaultCurrency) : namedAmounts,
    cues,
  );
  return {
    utterance,
    intents,
    cues,
    categories: findCategories(utterance),
    schedule,
    amount: isAmountBare ? selectBareAmount(amounts) : selectLargestAmount(amounts),
    isAmountBare,
    hasSeveralAmounts: amounts.filter(({ hasFraction }) => hasFraction || !isAmountBare).length > 1,
  };
}

export function hasCue({ cues }: Sentence, ...keys: Cue[]): boolean {
  return cues.some(({ key }) => keys.includes(key));
}
