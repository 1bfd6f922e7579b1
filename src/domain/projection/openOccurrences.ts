import { type CalendarItem, isMoneyKind } from '../calendar/calendarItem';
import { isTracked, listOverdue } from '../calendar/dueBills';
import {
  compareOccurrences,
  createOccurrence,
  listOccurrences,
  type Occurrence,
} from '../calendar/occurrences';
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

function computeOpenOccurrences(item: CalendarItem, today: Day): Occurrence[] {
  const items = [item];
  const rangeStart = addDays(today, -LOOKBACK_DAY_COUNT);
  const rangeEnd = addDays(today, PROJECTION_DAY_COUNT);
  // Money kinds are all-day, so the time zone has no effect.
  const occurrences = listOccurrences({ items, rangeStart, rangeEnd, timeZone: 'UTC' });
  const otherPayments = listUnlinkedPayments(items).filter(
    ({ day }) => day < rangeStart || day > rangeEnd,
  );
  return [...listOverdue(items, rangeStart), ...otherPayments, ...occurrences];
}

// Items are immutable, and a change replaces few of them.
const occurrenceCache = new WeakMap<CalendarItem, { today: Day; occurrences: Occurrence[] }>();

function getOpenOccurrences(item: CalendarItem, today: Day): Occurrence[] {
  const cached = occurrenceCache.get(item);
  if (cached?.today === today) return cached.occurrences;
  const occurrences = computeOpenOccurrences(item, today);
  occurrenceCache.set(item, { today, occurrences });
  return occurrences;
}

/** Lists each money occurrence that may still change a balance in the projected days, in order. */
export function listOpenOccurrences(items: readonly CalendarItem[], today: Day): Occurrence[] {
  return listSeries(items.filter(({ kind }) => isMoneyKind(kind)))
    .flat()
    .flatMap((item) => getOpenOccurrences(item, today))
    .sort(compareOccurrences);
}
