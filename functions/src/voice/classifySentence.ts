import type { ItemKind } from '../../../src/domain/calendar/calendarItem';
import type { CategoryId } from '../../../src/domain/categories/categoryIds';
import { diffDays, getMonth, type Day } from '../../../src/domain/dates/day';
import { resolveDate } from '../language/dates/resolveDate';
import { hasMatch } from '../language/matchPatterns';
import { hasCue, isSettled, type Sentence } from './readSentence';

export type SentenceKind = ItemKind | 'transaction' | 'unrecognized';

const BILL_CATEGORIES: CategoryId[] = ['housing', 'utilities', 'insurance', 'taxes'];
const MEMBERSHIP_CATEGORIES: CategoryId[] = ['health', 'entertainment'];

/** `either` is a date such as "Friday", which has an occurrence on each side of today. */
type Tense = 'past' | 'today' | 'future' | 'either' | 'none';

function getTense({ schedule }: Sentence, today: Day): Tense {
  if (schedule.minutesFromNow !== undefined) return schedule.minutesFromNow > 0 ? 'future' : 'past';
  const earlierDay = resolveDate(schedule.date, today, 'past');
  const laterDay = resolveDate(schedule.date, today, 'future');
  if (earlierDay === null) return 'none';
  if (earlierDay !== laterDay) return 'either';
  if (earlierDay === today) return 'today';
  return earlierDay < today ? 'past' : 'future';
}

/** Whether a date such as "the 20th" more likely means its next occurrence than its last one. */
function isLikelyUpcoming({ schedule }: Sentence, today: Day): boolean {
  const earlierDay = resolveDate(schedule.date, today, 'past') ?? today;
  const laterDay = resolveDate(schedule.date, today, 'future') ?? today;
  const isLaterThisMonth =
    getMonth(earlierDay) < getMonth(today) && getMonth(laterDay) === getMonth(today);
  return isLaterThisMonth || diffDays(laterDay, today) < diffDays(today, earlierDay);
}

/** Returns the kind of scheduled money that the sentence's words name, if any. */
function findMoneyKind(sentence: Sentence, category: CategoryId): ItemKind | null {
  const isPayable = hasCue(sentence, 'bill', 'due') || BILL_CATEGORIES.includes(category);
  if (category === 'income' && !hasCue(sentence, 'due')) return 'payday';
  if (hasCue(sentence, 'subscription') || category === 'subscriptions') return 'subscription';
  const isMembership = MEMBERSHIP_CATEGORIES.includes(category) && !hasCue(sentence, 'bill');
  const { repeat, time } = sentence.schedule;
  if (isMembership && repeat && !time && sentence.amount) return 'subscription';
  if (isPayable) return 'bill';
  return hasCue(sentence, 'payday') && sentence.amount ? 'payday' : null;
}

/** Whether a number without a currency is money, and not the 4 of "dinner for 4 at 8". */
function isMoney(sentence: Sentence, category: CategoryId, tense: Tense): boolean {
  if (!sentence.amount) return false;
  if (!sentence.isAmountBare || isSettled(sentence)) return true;
  if (findMoneyKind(sentence, category) !== null) return true;
  if (hasCue(sentence, 'smallTalk')) return false;
  if (sentence.amount.hasFraction) return true;
  const { repeat, time } = sentence.schedule;
  if (repeat?.frequency === 'monthly' && !time && !hasCue(sentence, 'appointment')) return true;
  const isPlanned = time !== null || tense === 'future';
  // A small count beside a word that resembles a merchant's name is not a price: "2 Kinder".
  const isCount =
    sentence.categories.length === 0 &&
    /^[1-9] [a-z]/.test(sentence.utterance.text.slice(sentence.amount.start));
  const namesPurchase =
    (category !== 'other' && !isCount) ||
    hasMatch(sentence.utterance, sentence.intents.uncategorizedServices);
  return namesPurchase && (!isPlanned || tense === 'past');
}

function classifyAmount(sentence: Sentence, category: CategoryId, today: Day): SentenceKind {
  const { repeat, time, date } = sentence.schedule;
  const tense = getTense(sentence, today);
  const moneyKind = findMoneyKind(sentence, category);
  const isPast = isSettled(sentence);
  const isUpcoming = hasCue(sentence, 'due', 'payday');
  const isAppointment = time !== null && moneyKind === null && hasCue(sentence, 'appointment');
  const scheduledKind = moneyKind ?? (isAppointment ? 'appointment' : 'bill');

  if (repeat) {
    // "Paid the monthly rent" reports one payment.
    const hasRepeatDay = (date.dayOfMonth ?? repeat.weekdays ?? repeat.monthDays) !== undefined;
    const isOnePayment = isPast && !isUpcoming && !hasRepeatDay && moneyKind !== 'subscription';
    return isOnePayment || tense === 'past' ? 'transaction' : scheduledKind;
  }
  if (tense === 'future') return isPast && !isUpcoming ? 'transaction' : scheduledKind;
  // "I need to pay" is one `due` cue, which hides the `task` cue inside it.
  const isOwed =
    !isPast && hasCue(sentence, 'due') && hasMatch(sentence.utterance, sentence.intents.cues.task);
  if (tense === 'none' && isOwed) return scheduledKind;
  if (tense === 'past' || tense === 'none') return 'transaction';
  if (isPast)
    return hasCue(sentence, 'due') && hasCue(sentence, 'bill') ? scheduledKind : 'transaction';
  if (isUpcoming || isAppointment) return scheduledKind;
  return moneyKind && isLikelyUpcoming(sentence, today) ? moneyKind : 'transaction';
}

/** "Call the plumber" has no deadline, and "renew my passport by March" names nothing to pay. */
function isNonFinancialTask(sentence: Sentence): boolean {
  const isPaymentDue = hasCue(sentence, 'due') && sentence.categories.length > 0;
  return hasCue(sentence, 'task') && !isPaymentDue && !hasCue(sentence, 'bill');
}

function classifyPlan(sentence: Sentence, category: CategoryId, tense: Tense): SentenceKind {
  const { repeat, time } = sentence.schedule;
  const isRequested = hasCue(sentence, 'command', 'appointment');
  const isScheduled = repeat !== null || time !== null || tense !== 'none';
  if (!isScheduled || (tense === 'past' && !hasCue(sentence, 'command'))) return 'unrecognized';
  if ((hasCue(sentence, 'smallTalk') || isSettled(sentence)) && !isRequested && !time && !repeat) {
    return 'unrecognized';
  }
  if (isRequested) return 'appointment';

  const moneyKind =
    findMoneyKind(sentence, category) ?? (hasCue(sentence, 'payday') && repeat ? 'payday' : null);
  // With only "today", a word that resembles a merchant's name is not enough.
  const isMoneyNamed =
    sentence.categories.length > 0 || sentence.cues.length > 0 || repeat !== null;
  if (moneyKind && !time && !isNonFinancialTask(sentence) && (isMoneyNamed || tense !== 'today'))
    return moneyKind;
  if (hasCue(sentence, 'task')) return 'reminder';
  return tense === 'today' && !time ? 'unrecognized' : 'appointment';
}

export function classifySentence(
  sentence: Sentence,
  category: CategoryId,
  today: Day,
): SentenceKind {
  if (hasCue(sentence, 'reminder')) return 'reminder';
  if (hasMatch(sentence.utterance, sentence.intents.outOfScope)) return 'unrecognized';
  if (hasCue(sentence, 'receivable') && !isSettled(sentence)) return 'unrecognized';
  const tense = getTense(sentence, today);
  return isMoney(sentence, category, tense)
    ? classifyAmount(sentence, category, today)
    : classifyPlan(sentence, category, tense);
}
