import type { Day } from '../dates/day';
import { type CalendarItem, isPayableKind } from './calendarItem';
import {
  compareOccurrences,
  createOccurrence,
  isDeletedOccurrence,
  listOccurrences,
  type Occurrence,
} from './occurrences';
import { isScheduledDay, listScheduledDays } from './schedule';
import { listSeries } from './series';

/** `untracked` is unpaid and in the past without being overdue, such as a past payday. */
export type PaymentStatus = 'paid' | 'overdue' | 'due' | 'untracked';

/** A series counts from its creation; a single bill counts whenever it is due. */
export function isTracked({ item, day }: Occurrence): boolean {
  return item.rrule === undefined || day >= item.createdDate;
}

export function getPaymentStatus(occurrence: Occurrence, today: Day): PaymentStatus {
  if (occurrence.isPaid) return 'paid';
  if (occurrence.day >= today) return 'due';
  return isPayableKind(occurrence.item.kind) && isTracked(occurrence) ? 'overdue' : 'untracked';
}

function computeFirstUnpaid(item: CalendarItem): Occurrence | undefined {
  const paidDays = new Set(item.paidOccurrences);
  const exceptionDays = Object.keys(item.exceptions ?? {});
  // The limit leaves room for one day that is neither paid nor an exception.
  const firstRegularDay = listScheduledDays(item, {
    rangeStart: item.rrule === undefined ? undefined : item.createdDate,
    limit: paidDays.size + exceptionDays.length + 1,
  }).find((day) => !paidDays.has(day) && !exceptionDays.includes(day));
  const candidateDays = exceptionDays.filter(
    (day) => !paidDays.has(day) && !isDeletedOccurrence(item, day) && isScheduledDay(item, day),
  );
  if (firstRegularDay !== undefined) candidateDays.push(firstRegularDay);

  // Money kinds are all-day, so the time zone has no effect.
  const candidates = candidateDays.map((day) => createOccurrence(item, day, 'UTC'));
  return candidates.filter(isTracked).sort(compareOccurrences)[0];
}

// The search walks an item's whole payment history, and items are immutable.
const firstUnpaidCache = new WeakMap<CalendarItem, Occurrence | undefined>();

function findFirstUnpaid(item: CalendarItem): Occurrence | undefined {
  if (!firstUnpaidCache.has(item)) firstUnpaidCache.set(item, computeFirstUnpaid(item));
  return firstUnpaidCache.get(item);
}

/** Lists the earliest unpaid occurrence of each bill and subscription, so overdue ones first. */
export function listNextDue(items: readonly CalendarItem[]): Occurrence[] {
  return listSeries(items)
    .flatMap((series) =>
      series
        .filter((item) => isPayableKind(item.kind))
        .flatMap((item) => findFirstUnpaid(item) ?? [])
        .sort(compareOccurrences)
        .slice(0, 1),
    )
    .sort(compareOccurrences);
}

/** Lists every overdue occurrence, oldest first. */
export function listOverdue(items: readonly CalendarItem[], today: Day): Occurrence[] {
  return listSeries(items)
    .flat()
    .flatMap((item) => {
      const firstUnpaid = isPayableKind(item.kind) ? findFirstUnpaid(item) : undefined;
      if (firstUnpaid === undefined || firstUnpaid.day >= today) return [];
      const query = { rangeStart: firstUnpaid.day, rangeEnd: today, timeZone: 'UTC' };
      return listOccurrences({ items: [item], ...query });
    })
    .filter((occurrence) => getPaymentStatus(occurrence, today) === 'overdue')
    .sort(compareOccurrences);
}

/** Returns the amount with a transaction's sign, or undefined when the item has no amount. */
export function getSignedAmountMinor({ content }: Occurrence): number | undefined {
  if (content.amountMinor === undefined) return undefined;
  return isPayableKind(content.kind) ? -content.amountMinor : content.amountMinor;
}
