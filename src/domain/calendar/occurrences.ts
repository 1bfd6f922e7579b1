import { addDays, type Day, diffDays } from '../dates/day';
import { appendToGroup } from '../lists/groupBy';
import { type CalendarItem, getSeriesId, type ItemContent, type Payment } from './calendarItem';
import { convertTimeZone, type DayOrTime, getDayPart, getTimePart } from './dayOrTime';
import { applyException, moveToDay } from './itemDetails';
import { isScheduledDay, listScheduledDays } from './schedule';
import { listSeries, resolveSeries } from './series';

/** Identifies one occurrence. `itemId` may be any item of its series. */
export interface OccurrenceRef {
  itemId: string;
  /** The day that the item's rule generates, even when an exception moves the occurrence. */
  originalDay: Day;
}

export interface Occurrence extends OccurrenceRef {
  /** Unique among all occurrences. */
  key: string;
  item: CalendarItem;
  /** The item's fields on this day, with its exception and its paid amount applied. */
  content: ItemContent;
  /** The start and end in the viewer's time zone. */
  localStart: DayOrTime;
  localEnd: DayOrTime | undefined;
  /** The first and last local day on which the occurrence shows. */
  day: Day;
  lastDay: Day;
  isPaid: boolean;
  payment: Payment | undefined;
}

interface OccurrenceQuery {
  items: readonly CalendarItem[];
  rangeStart: Day;
  rangeEnd: Day;
  /** The viewer's time zone. It moves timed items only. */
  timeZone: string;
}

/** UTC offsets span 26 hours, so another time zone moves an item by at most two days. */
const MAX_TIME_ZONE_SHIFT_DAYS = 2;

export function getOccurrenceContent(item: CalendarItem, originalDay: Day): ItemContent {
  const content = applyException(moveToDay(item, originalDay), item.exceptions?.[originalDay]);
  const payment = item.payments?.[originalDay];
  if (payment?.amountMinor === undefined) return content;
  return { ...content, amountMinor: payment.amountMinor, currency: payment.currency };
}

function getLastDay(localStart: DayOrTime, localEnd: DayOrTime | undefined): Day {
  if (localEnd === undefined || localEnd <= localStart) return getDayPart(localStart);
  // An item that ends at midnight does not occupy the next day.
  return getTimePart(localEnd) === '00:00'
    ? addDays(getDayPart(localEnd), -1)
    : getDayPart(localEnd);
}

export function createOccurrence(
  item: CalendarItem,
  originalDay: Day,
  timeZone: string,
): Occurrence {
  const content = getOccurrenceContent(item, originalDay);
  const itemTimeZone = content.allDay ? timeZone : (content.timeZone ?? timeZone);
  const localStart = convertTimeZone(content.start, itemTimeZone, timeZone);
  const localEnd = content.end && convertTimeZone(content.end, itemTimeZone, timeZone);
  return {
    key: `${item.id}:${originalDay}`,
    itemId: item.id,
    originalDay,
    item,
    content,
    localStart,
    localEnd,
    day: getDayPart(localStart),
    lastDay: getLastDay(localStart, localEnd),
    isPaid: item.paidOccurrences.includes(originalDay),
    payment: item.payments?.[originalDay],
  };
}

export function isDeletedOccurrence(item: CalendarItem, originalDay: Day): boolean {
  return item.exceptions?.[originalDay]?.isDeleted === true;
}

/** Lists the original days whose occurrences may overlap the range. */
function listCandidateDays(item: CalendarItem, query: OccurrenceQuery): Day[] {
  let { rangeStart, rangeEnd } = query;
  if (item.end !== undefined) {
    rangeStart = addDays(rangeStart, diffDays(getDayPart(item.start), getDayPart(item.end)));
  }
  if (!item.allDay && item.timeZone !== query.timeZone) {
    rangeStart = addDays(rangeStart, -MAX_TIME_ZONE_SHIFT_DAYS);
    rangeEnd = addDays(rangeEnd, MAX_TIME_ZONE_SHIFT_DAYS);
  }
  const days = listScheduledDays(item, { rangeStart, rangeEnd });
  if (item.exceptions === undefined) return days;

  const movedDays = Object.entries(item.exceptions)
    .filter(([day, { start }]) => start !== undefined && (day < rangeStart || day > rangeEnd))
    .map(([day]) => day)
    .filter((day) => isScheduledDay(item, day));
  return [...days, ...movedDays].filter((day) => !isDeletedOccurrence(item, day));
}

/** Orders by start, all-day first within a day, then by title. */
export function compareOccurrences(left: Occurrence, right: Occurrence): number {
  if (left.localStart !== right.localStart) return left.localStart < right.localStart ? -1 : 1;
  if (left.content.title === right.content.title) return left.key < right.key ? -1 : 1;
  return left.content.title < right.content.title ? -1 : 1;
}

function listUnsortedOccurrences(query: OccurrenceQuery): Occurrence[] {
  const occurrences: Occurrence[] = [];
  for (const item of listSeries(query.items).flat()) {
    for (const originalDay of listCandidateDays(item, query)) {
      const occurrence = createOccurrence(item, originalDay, query.timeZone);
      if (occurrence.day <= query.rangeEnd && occurrence.lastDay >= query.rangeStart) {
        occurrences.push(occurrence);
      }
    }
  }
  return occurrences;
}

/** Lists the occurrences that overlap the inclusive range, in chronological order. */
export function listOccurrences(query: OccurrenceQuery): Occurrence[] {
  return listUnsortedOccurrences(query).sort(compareOccurrences);
}

/** Like `listOccurrences`, by day. An occurrence of several days is listed under each of them. */
export function listOccurrencesByDay(query: OccurrenceQuery): Map<Day, Occurrence[]> {
  const occurrencesByDay = new Map<Day, Occurrence[]>();
  for (const occurrence of listUnsortedOccurrences(query)) {
    const lastDay = occurrence.lastDay < query.rangeEnd ? occurrence.lastDay : query.rangeEnd;
    let day = occurrence.day > query.rangeStart ? occurrence.day : query.rangeStart;
    for (;;) {
      appendToGroup(occurrencesByDay, day, occurrence);
      if (day >= lastDay) break;
      day = addDays(day, 1);
    }
  }
  for (const occurrences of occurrencesByDay.values()) occurrences.sort(compareOccurrences);
  return occurrencesByDay;
}

/** Returns the stored items of the series that contains `itemId`. */
export function listSeriesItems(items: readonly CalendarItem[], itemId: string): CalendarItem[] {
  const item = items.find((candidate) => candidate.id === itemId);
  const seriesId = item ? getSeriesId(item) : itemId;
  return items.filter((candidate) => getSeriesId(candidate) === seriesId);
}

/** Returns the item of a resolved `series` that has the occurrence, preferring `ref.itemId`. */
export function findOccurrenceItem(
  series: readonly CalendarItem[],
  { itemId, originalDay }: OccurrenceRef,
): CalendarItem | undefined {
  const candidates = series.filter(
    (item) => isScheduledDay(item, originalDay) && !isDeletedOccurrence(item, originalDay),
  );
  return candidates.find((item) => item.id === itemId) ?? candidates[0];
}

/** Returns undefined when the occurrence was deleted or is no longer scheduled. */
export function findOccurrence(
  items: readonly CalendarItem[],
  ref: OccurrenceRef,
  timeZone: string,
): Occurrence | undefined {
  const item = findOccurrenceItem(resolveSeries(listSeriesItems(items, ref.itemId)), ref);
  return item && createOccurrence(item, ref.originalDay, timeZone);
}
