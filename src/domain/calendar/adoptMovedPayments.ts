import type { Day } from '../dates/day';
import { type CalendarItem, isMoneyKind, type Payment } from './calendarItem';
import { filterOccurrenceData, setException, setPaid } from './occurrenceData';
import { findDayAtSameIndex, isScheduledDay, listScheduledDays } from './schedule';

// Every read of the calendar resolves each series, and items are immutable.
const unscheduledDaysCache = new WeakMap<CalendarItem, Day[]>();

function listUnscheduledPaidDays(item: CalendarItem): Day[] {
  let days = unscheduledDaysCache.get(item);
  if (days === undefined) {
    const rangeEnd = [...item.paidOccurrences].sort().at(-1);
    const scheduledDays = new Set(rangeEnd ? listScheduledDays(item, { rangeEnd }) : []);
    days = item.paidOccurrences.filter((day) => !scheduledDays.has(day));
    unscheduledDaysCache.set(item, days);
  }
  return days;
}

function adoptPayment(item: CalendarItem, day: Day, payment: Payment | undefined): CalendarItem {
  const { previousSchedule } = item;
  if (!previousSchedule || !isMoneyKind(item.kind) || !isScheduledDay(previousSchedule, day)) {
    return item;
  }
  const targetDay = findDayAtSameIndex([previousSchedule], [item], day);
  if (targetDay === undefined) return item;

  const cleanedItem = filterOccurrenceData(item, (originalDay) => originalDay !== day);
  if (item.paidOccurrences.includes(targetDay)) return cleanedItem;
  const paidItem = setPaid(cleanedItem, targetDay, payment);
  if (previousSchedule.rrule === undefined) return paidItem;
  return setException(paidItem, targetDay, { ...item.exceptions?.[targetDay], start: day });
}

/**
 * Returns `resolvedItems` with the payments that one device made while another moved the series
 * to other days. The result is that of paying first: the paid occurrence keeps its date and
 * replaces its counterpart in the new schedule.
 */
export function adoptMovedPayments(
  resolvedItems: CalendarItem[],
  storedItems: readonly CalendarItem[],
): CalendarItem[] {
  if (!resolvedItems.some(({ previousSchedule }) => previousSchedule)) return resolvedItems;

  const items = [...resolvedItems];
  for (const storedItem of storedItems) {
    for (const day of listUnscheduledPaidDays(storedItem)) {
      if (items.some((item) => isScheduledDay(item, day))) continue;
      const adoptedItems = items.map((item) => adoptPayment(item, day, storedItem.payments?.[day]));
      // Two concurrent moves both have a counterpart, and the later item is the one in force.
      const index = adoptedItems
        .map((item, itemIndex) => item !== items[itemIndex])
        .lastIndexOf(true);
      if (index !== -1) items[index] = adoptedItems[index]!;
    }
  }
  return items;
}
