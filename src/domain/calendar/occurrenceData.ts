import type { Day } from '../dates/day';
import type { CalendarItem, OccurrenceException, Payment } from './calendarItem';

function setEntry<Value>(
  record: Record<Day, Value> | undefined,
  day: Day,
  value: Value | undefined,
): Record<Day, Value> {
  const entries = { ...record };
  if (value === undefined) delete entries[day];
  else entries[day] = value;
  return entries;
}

export function setException(
  item: CalendarItem,
  originalDay: Day,
  exception: OccurrenceException | undefined,
): CalendarItem {
  return { ...item, exceptions: setEntry(item.exceptions, originalDay, exception) };
}

export function setPaid(
  item: CalendarItem,
  originalDay: Day,
  payment: Payment | undefined,
): CalendarItem {
  return {
    ...item,
    paidOccurrences: [...new Set([...item.paidOccurrences, originalDay])],
    payments: setEntry(item.payments, originalDay, payment),
  };
}

export function getPaymentRevision(item: CalendarItem, originalDay: Day): number {
  return item.paymentRevisions?.[originalDay] ?? 0;
}

export function clearPaid(item: CalendarItem, originalDay: Day): CalendarItem {
  const revision = getPaymentRevision(item, originalDay) + 1;
  return {
    ...item,
    paidOccurrences: item.paidOccurrences.filter((day) => day !== originalDay),
    payments: setEntry(item.payments, originalDay, undefined),
    paymentRevisions: setEntry(item.paymentRevisions, originalDay, revision),
  };
}

function filterEntries<Value>(
  record: Record<Day, Value> | undefined,
  isKept: (day: Day) => boolean,
): Record<Day, Value> {
  return Object.fromEntries(Object.entries(record ?? {}).filter(([day]) => isKept(day)));
}

/** Keeps the payments and exceptions of the original days that pass `isKept`. */
export function filterOccurrenceData(
  item: CalendarItem,
  isKept: (day: Day) => boolean,
): CalendarItem {
  return {
    ...item,
    paidOccurrences: item.paidOccurrences.filter(isKept),
    payments: filterEntries(item.payments, isKept),
    exceptions: filterEntries(item.exceptions, isKept),
  };
}
