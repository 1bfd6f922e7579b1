import { isMoneyKind, type ItemKind } from '../../../src/domain/calendar/calendarItem';
import { getDayPart } from '../../../src/domain/calendar/dayOrTime';
import { isSpendingCategory, type CategoryId } from '../../../src/domain/categories/categoryIds';
import { suggestCategory } from '../../../src/domain/categories/suggestCategory';
import type { Day } from '../../../src/domain/dates/day';
import type { LocalDateTime } from '../../../src/domain/dates/timeZone';
import type {
  VoiceEventDraft,
  VoiceParseResult,
  VoiceTransactionDraft,
} from '../../../src/domain/voice/voiceDraft';
import { resolveDate } from '../language/dates/resolveDate';
import { hasMatch } from '../language/matchPatterns';
import type { SpokenAmount } from '../language/money/consumeAmounts';
import type { Span } from '../language/utterance';
import { buildTitle } from './buildTitle';
import { classifySentence } from './classifySentence';
import type { Cue } from './intents/intentVocabulary';
import { hasCue, readSentence, type Sentence, type SentenceInput } from './readSentence';
import { resolveEventStart } from './resolveEventStart';

export interface TranscriptInput extends SentenceInput {
  /** The user's local time. */
  now: LocalDateTime;
}

const MONEY_VERB_CUES: Cue[] = [
  'spent',
  'amountedTo',
  'received',
  'arrived',
  'due',
  'payday',
  'command',
  'correction',
];

/** Money can arrive from these: rent, a tax rebate, a gift. What arrives from the rest is a purchase. */
const POSSIBLE_INCOME_CATEGORIES: CategoryId[] = [
  'other',
  'housing',
  'taxes',
  'insurance',
  'gifts',
];

function listCueSpans({ cues }: Sentence, keys: Cue[]): Span[] {
  return cues.filter(({ key }) => keys.includes(key));
}

function buildMoneyTitle(sentence: Sentence): string {
  const amountSpans = sentence.amount ? [sentence.amount] : [];
  return buildTitle(sentence, [...amountSpans, ...listCueSpans(sentence, MONEY_VERB_CUES)]);
}

/** Everyday words decide first, and merchant names when there are none. */
function findCategory(sentence: Sentence): CategoryId {
  if (hasMatch(sentence.utterance, sentence.intents.incomePhrases)) return 'income';
  if (sentence.categories.includes('income') && !hasCue(sentence, 'spent')) return 'income';
  const spokenCategory = sentence.categories.find((category) => category !== 'income');
  const description = buildMoneyTitle(sentence);
  return (
    spokenCategory ?? suggestCategory({ description, amountMinor: -1, country: sentence.country })
  );
}

function isIncome(sentence: Sentence, category: CategoryId): boolean {
  if (category === 'income') return true;
  if (hasCue(sentence, 'spent') || hasMatch(sentence.utterance, sentence.intents.paymentDemands))
    return false;
  if (hasCue(sentence, 'received')) return category !== 'utilities';
  const isArrival = hasCue(sentence, 'arrived', 'payday') && !hasCue(sentence, 'bill');
  return isArrival && POSSIBLE_INCOME_CATEGORIES.includes(category);
}

function createTransactionDraft(
  sentence: Sentence,
  { amountMinor, currency }: SpokenAmount,
  { category, today }: { category: CategoryId; today: Day },
): VoiceTransactionDraft {
  const isRefund = hasCue(sentence, 'refund');
  const isMoneyIn = isRefund || isIncome(sentence, category);
  const reducesCategory =
    isRefund && isSpendingCategory(category) && !['other', 'taxes'].includes(category);
  return {
    type: 'transaction',
    amountMinor: isMoneyIn ? amountMinor : -amountMinor,
    currency,
    category: isMoneyIn && !reducesCategory ? 'income' : category,
    date: resolveDate(sentence.schedule.date, today, 'past') ?? today,
    description: buildMoneyTitle(sentence),
    ...(sentence.hasSeveralAmounts && { warning: 'several-amounts' }),
  };
}

function createEventDraft(
  sentence: Sentence,
  kind: ItemKind,
  { category, now }: { category: CategoryId; now: LocalDateTime },
): VoiceEventDraft {
  const { amount, schedule } = sentence;
  const isMoney = isMoneyKind(kind);
  const hasAmount = amount !== undefined && (isMoney || !sentence.isAmountBare);
  const durationMinutes = schedule.time?.durationMinutes;
  return {
    type: 'event',
    kind,
    title: isMoney
      ? buildMoneyTitle(sentence)
      : buildTitle(sentence, listCueSpans(sentence, ['reminder', 'command'])),
    ...(hasAmount && { amountMinor: amount.amountMinor, currency: amount.currency }),
    ...(isMoney &&
      isSpendingCategory(category) &&
      category !== 'other' &&
      kind !== 'payday' && { category }),
    ...(durationMinutes ? { durationMinutes } : {}),
    ...(sentence.hasSeveralAmounts && { warning: 'several-amounts' }),
    ...resolveEventStart(schedule, now),
  };
}

/** Turns one spoken or typed sentence into a draft for the user to confirm. */
export function parseTranscript(input: TranscriptInput): VoiceParseResult {
  const { now } = input;
  const today = getDayPart(now);
  const sentence = readSentence(input);
  const category = findCategory(sentence);
  const kind = classifySentence(sentence, category, today);

  if (kind !== 'transaction' && kind !== 'unrecognized') {
    const draft = createEventDraft(sentence, kind, { category, now });
    // "See you tomorrow" leaves a day and nothing else.
    const isOnlyDay = kind === 'appointment' && !draft.title && !draft.time && !draft.rrule;
    return isOnlyDay && sentence.cues.length === 0 ? { type: 'unrecognized' } : draft;
  }
  if (kind === 'unrecognized' || !sentence.amount) return { type: 'unrecognized' };
  return createTransactionDraft(sentence, sentence.amount, { category, today });
}
