import type { Day } from '../dates/day';
import { groupBy } from '../lists/groupBy';
import { adoptMovedPayments } from './adoptMovedPayments';
import { type CalendarItem, getSeriesId } from './calendarItem';
import { filterOccurrenceData } from './occurrenceData';
import { getScheduleEnd, isScheduledDay, truncateSchedule } from './schedule';

/** Returns `item` without its occurrences from `day` on, or undefined when none is left. */
export function truncateItem(item: CalendarItem, day: Day): CalendarItem | undefined {
  const truncated = truncateSchedule(item, day);
  return truncated && filterOccurrenceData(truncated, (originalDay) => originalDay < day);
}

function compareSplitOrder(left: CalendarItem, right: CalendarItem): number {
  const leftDate = left.splitDate ?? '';
  const rightDate = right.splitDate ?? '';
  if (leftDate !== rightDate) return leftDate < rightDate ? -1 : 1;
  return left.createdAtMs - right.createdAtMs || (left.id < right.id ? -1 : 1);
}

/** Lists the original days that `item` has data for but that lie after its last occurrence. */
function listOrphanedDays(item: CalendarItem): Day[] {
  const endDay = getScheduleEnd(item);
  if (endDay === undefined) return [];
  const days = [...item.paidOccurrences, ...Object.keys(item.exceptions ?? {})];
  return days.filter((day) => day > endDay);
}

function addOccurrenceData(target: CalendarItem, source: CalendarItem): CalendarItem {
  return {
    ...target,
    paidOccurrences: [...new Set([...target.paidOccurrences, ...source.paidOccurrences])],
    payments: { ...source.payments, ...target.payments },
    exceptions: { ...source.exceptions, ...target.exceptions },
  };
}

/**
 * Orders the items of one series and reconciles concurrent edits. When two devices split the
 * series, each item ends where the next begins. When one device splits it while another pays or
 * edits a later occurrence, that data moves to the item that now has the occurrence.
 */
export function resolveSeries(storedItems: readonly CalendarItem[]): CalendarItem[] {
  if (storedItems.length < 2) return adoptMovedPayments([...storedItems], storedItems);

  const sortedItems = [...storedItems].sort(compareSplitOrder);
  const resolvedItems: CalendarItem[] = [];
  const orphanedData: CalendarItem[] = [];
  sortedItems.forEach((storedItem, index) => {
    const nextSplitDate = sortedItems[index + 1]?.splitDate;
    let item = nextSplitDate ? truncateSchedule(storedItem, nextSplitDate) : storedItem;
    if (item === undefined) {
      orphanedData.push(storedItem);
      return;
    }
    const schedule = item;
    for (const data of orphanedData) {
      const adoptedData = filterOccurrenceData(data, (day) => isScheduledDay(schedule, day));
      item = addOccurrenceData(item, adoptedData);
    }
    const orphanedDays = listOrphanedDays(item);
    if (orphanedDays.length > 0) {
      orphanedData.push(filterOccurrenceData(item, (day) => orphanedDays.includes(day)));
      item = filterOccurrenceData(item, (day) => !orphanedDays.includes(day));
    }
    resolvedItems.push(item);
  });
  return adoptMovedPayments(resolvedItems, storedItems);
}

/** Groups stored items by series; each group is resolved and in chronological order. */
export function listSeries(storedItems: readonly CalendarItem[]): CalendarItem[][] {
  return [...groupBy(storedItems, getSeriesId).values()].map(resolveSeries);
}
