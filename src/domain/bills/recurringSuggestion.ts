import type { ItemContent, ItemKind } from '../calendar/calendarItem';
import { createCalendarItem } from '../calendar/createCalendarItem';
import { setPaid } from '../calendar/occurrenceData';
import { getDefaultReminderOffsets } from '../calendar/reminderOffsets';
import { buildRrule } from '../calendar/repeat';
import { listScheduledDays } from '../calendar/schedule';
import type { CategoryId } from '../categories/categoryIds';
import { getMerchantName } from '../categories/getMerchantKey';
import { addDays, type Day } from '../dates/day';
import { getLowerMedian } from '../lists/getLowerMedian';
import { createDocument, type Write } from '../sync/writes';
import type { Transaction } from '../transactions/transaction';
import { countRemainingInstalments } from './countRemainingInstalments';
import { getRecurringDismissalId } from './dismissalIds';
import type { ScheduledPayment, ScheduleFit } from './fitSchedule';
import { hasFixedAmount } from './isRecurring';

const SUBSCRIPTION_CATEGORIES: CategoryId[] = [
  'subscriptions',
  'entertainment',
  'health',
  'shopping',
  'food',
];

export interface RecurringSuggestion {
  /** Also the id of the item that it becomes, so that two devices add it once. */
  id: string;
  dismissalId: string;
  content: Omit<ItemContent, 'reminderOffsets'> & {
    rrule: string;
    amountMinor: number;
    currency: string;
  };
  /** The transactions that are its evidence, oldest first. */
  payments: ScheduledPayment[];
  isVariable: boolean;
  /** The first scheduled day after the latest payment. */
  followingDay: Day;
}

function getKind(amountMinor: number, category: CategoryId): ItemKind {
  if (amountMinor > 0) return 'payday';
  return SUBSCRIPTION_CATEGORIES.includes(category) ? 'subscription' : 'bill';
}

/** Keeps a description that reads as a name: always the same, not in capitals, without numbers. */
function getTitle(transactions: readonly Transaction[], payeeKey: string): string {
  const [description = '', ...others] = new Set(
    transactions.map((transaction) => transaction.description.trim()),
  );
  const isName =
    others.length === 0 && description !== description.toUpperCase() && !/\d/.test(description);
  return isName ? description : getMerchantName(payeeKey);
}

/** Returns undefined when the last instalment is paid. `isSharedPayee`: the payee has other charges. */
export function createSuggestion(
  fit: ScheduleFit,
  isSharedPayee: boolean,
): RecurringSuggestion | undefined {
  const { payments } = fit;
  const [first, last] = [payments[0], payments.at(-1)];
  if (!first || !last) return undefined;
  const { transaction, payeeKey, groupKey } = last.entry;
  const transactions = payments.map(({ entry }) => entry.transaction);
  const remainingCount = countRemainingInstalments(transactions);
  const laterDays = listScheduledDays(
    { start: first.day, rrule: buildRrule(fit.repeat, first.day) },
    { rangeStart: addDays(last.day, 1), limit: remainingCount || 1 },
  );
  if (remainingCount === 0 || laterDays[0] === undefined) return undefined;

  const isVariable = !hasFixedAmount(fit);
  const recentAmounts = transactions
    .slice(isVariable ? -3 : -1)
    .map(({ amountMinor }) => Math.abs(amountMinor));
  const endDay = remainingCount === undefined ? undefined : laterDays.at(-1);
  const id = getRecurringDismissalId(groupKey, transaction.amountMinor);
  return {
    id,
    dismissalId: isSharedPayee ? id : getRecurringDismissalId(groupKey),
    content: {
      kind: endDay ? 'bill' : getKind(transaction.amountMinor, transaction.category),
      title: getTitle(transactions, payeeKey),
      start: first.day,
      allDay: true,
      rrule: buildRrule({ ...fit.repeat, endDay }, first.day),
      amountMinor: getLowerMedian(recentAmounts),
      currency: transaction.currency,
      accountId: transaction.accountId,
      category: transaction.category,
      merchantKey: payeeKey,
    },
    payments,
    isVariable,
    followingDay: laterDays[0],
  };
}

export function getNextDueDay(
  { content, followingDay }: RecurringSuggestion,
  today: Day,
): Day | undefined {
  return listScheduledDays(content, {
    rangeStart: followingDay > today ? followingDay : today,
    limit: 1,
  })[0];
}

interface AcceptContext {
  nowMs: number;
  today: Day;
  billReminderOffsets: number[] | undefined;
}

/** Adds the item with its evidence as payment history. Deleting it does not revive the suggestion. */
export function createAcceptWrites(
  { id, content, payments }: RecurringSuggestion,
  { nowMs, today, billReminderOffsets }: AcceptContext,
): Write[] {
  const reminderOffsets =
    content.kind === 'payday' ? [] : getDefaultReminderOffsets(content.kind, billReminderOffsets);
  let item = createCalendarItem({ id, content: { ...content, reminderOffsets }, nowMs, today });
  for (const { day, entry } of payments) {
    const { id: transactionId, amountMinor, currency } = entry.transaction;
    item = setPaid(item, day, {
      paidAtMs: nowMs,
      amountMinor: Math.abs(amountMinor),
      currency,
      transactionId,
    });
  }
  return [
    createDocument('calendarItems', item),
    createDocument('dismissals', { id, createdAtMs: nowMs }),
  ];
}
