import { type CalendarItem, isMoneyKind } from '../calendar/calendarItem';
import { isTracked, listOverdue } from '../calendar/dueBills';
import { createOccurrence, listOccurrences, type Occurrence } from '../calendar/occurrences';
import { listSeries } from '../calendar/series';
import { addDays, type Day } from '../dates/day';
import { PROJECTION_DAY_COUNT } from './projectionSource';

/** How far back an occurrence that is not overdue can still be missing from a balance. */
export const LOOKBACK_DAY_COUNT = 45;

/** Lists the occurrences that were marked paid without a transaction, whatever their day. */
function listUnlinkedPayments(items: readonly CalendarItem[]): Occurrence[] {
  const occurrences: Occurrence[] = [];
  for (const item of listSeries(items).flat()) {
    for (const day in item.payments) {
      if (item.payments[day]?.transactionId !== undefined) continue;
      occurrences.push(createOccurrence(item, day, 'UTC'));
    }
  }
  return occurrences.filter((occurrence) => occurrence.isPaid && isTracked(occurrence));
}

/** Lists each money occurrence that may still change a balance in the projected days, once. */
export function listOpenOccurrences(allItems: readonly CalendarItem[], today: Day): Occurrence[] {
  const items = allItems.filter(({ kind }) => isMoneyKind(kind));
  const rangeStart = addDays(today, -LOOKBACK_DAY_COUNT);
  const rangeEnd = addDays(today, PROJECTION_DAY_COUNT);
  // Money kinds are all-day, so the time zone has no effect.
  const occurrences = listOccurrences({ items, rangeStart, rangeEnd, timeZone: 'UTC' });
  const earlierOverdue = listOverdue(items, rangeStart);
  const otherPayments = listUnlinkedPayments(items).filter(
    ({ day }) => day < rangeStart || day > rangeEnd,
  );
  return [...earlierOverdue, ...otherPayments, ...occurrences];
}
