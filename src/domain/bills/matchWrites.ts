import type { CalendarItem, Payment } from '../calendar/calendarItem';
import { findOccurrence, type Occurrence } from '../calendar/occurrences';
import { createLinkPaymentWrites, createMarkUnpaidWrites } from '../calendar/paymentWrites';
import { listSeries } from '../calendar/series';
import { MS_PER_DAY } from '../dates/day';
import { createDocument, type Write } from '../sync/writes';
import type { BillSource } from './billSource';
import { getMatchDismissalId } from './dismissalIds';
import type { PaymentMatch } from './matchPayments';

const REOPEN_WINDOW_MS = 31 * MS_PER_DAY;

/** A bill that the user had already marked paid stays their own payment. */
export function createAutomaticMatchWrites(
  items: readonly CalendarItem[],
  { occurrence, transaction }: PaymentMatch,
  nowMs: number,
): Write[] {
  const options = occurrence.isPaid ? {} : { isAutomatic: true };
  return createLinkPaymentWrites({ items, ref: occurrence, nowMs }, transaction, options);
}

/** Keeps the transaction that pays `occurrence` from being matched to its series again. */
export function createMatchRefusalWrites({ item, payment }: Occurrence, nowMs: number): Write[] {
  if (payment?.transactionId === undefined) return [];
  const id = getMatchDismissalId(item, payment.transactionId);
  return [createDocument('dismissals', { id, createdAtMs: nowMs })];
}

/** Clears each of `matches` that still stands, for good. */
export function createUndoMatchWrites(
  items: readonly CalendarItem[],
  matches: readonly PaymentMatch[],
  nowMs: number,
): Write[] {
  return matches.flatMap(({ occurrence, transaction }) => {
    const current = findOccurrence(items, occurrence, 'UTC');
    if (current?.payment?.transactionId !== transaction.id) return [];
    return [...createMarkUnpaidWrites(items, current), ...createMatchRefusalWrites(current, nowMs)];
  });
}

/** Lists the occurrences that matching marked paid and whose payment passes `isIncluded`. */
export function listAutomaticPayments(
  items: readonly CalendarItem[],
  isIncluded: (payment: Payment) => boolean,
): Occurrence[] {
  return listSeries(items)
    .flat()
    .flatMap((item) =>
      Object.entries(item.payments ?? {})
        .filter(([, payment]) => payment.isAutomatic && isIncluded(payment))
        .flatMap(
          ([originalDay]) => findOccurrence([item], { itemId: item.id, originalDay }, 'UTC') ?? [],
        ),
    );
}

interface OrphanQuery {
  items: readonly CalendarItem[];
  hasTransaction: (id: string) => boolean;
  hasAccount: (id: string) => boolean;
  nowMs: number;
}

/**
 * Lists the recent automatic payments whose transaction is gone, as after an import was undone.
 * Deleting an account removes its transactions too, but its bills were still paid.
 */
export function listOrphanedPayments({
  items,
  hasTransaction,
  hasAccount,
  nowMs,
}: OrphanQuery): Occurrence[] {
  return listAutomaticPayments(
    items,
    ({ transactionId = '', paidAtMs }) =>
      nowMs - paidAtMs <= REOPEN_WINDOW_MS && !hasTransaction(transactionId),
  ).filter(({ content }) => content.accountId === undefined || hasAccount(content.accountId));
}

/**
 * Lists the recent automatic payments that a device wrote without knowing another's answer: the
 * match was undone there, or its transaction pays something else. The user's own link, or else the
 * lowest occurrence key, is kept, so that every device reopens the same payments.
 */
export function listConflictingPayments(
  items: readonly CalendarItem[],
  dismissals: BillSource['dismissals'],
  nowMs: number,
): Occurrence[] {
  const isRecent = ({ paidAtMs }: Payment): boolean => nowMs - paidAtMs <= REOPEN_WINDOW_MS;
  const usedIds = new Set<string | undefined>();
  for (const item of listSeries(items).flat()) {
    for (const payment of Object.values(item.payments ?? {})) {
      if (!payment.isAutomatic) usedIds.add(payment.transactionId);
    }
  }
  return listAutomaticPayments(items, isRecent)
    .sort((left, right) => (left.key < right.key ? -1 : 1))
    .filter(({ item, payment }) => {
      const { transactionId = '' } = payment ?? {};
      if (usedIds.has(transactionId) || getMatchDismissalId(item, transactionId) in dismissals)
        return true;
      usedIds.add(transactionId);
      return false;
    });
}
