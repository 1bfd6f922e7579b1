import { getDayPart, type DayOrTime } from '../../../src/domain/calendar/dayOrTime';
import { expandRecurrence } from '../../../src/domain/calendar/expandRecurrence';
import { buildRrule, type Repeat } from '../../../src/domain/calendar/repeat';
import { addDays, type Day } from '../../../src/domain/dates/day';
import type { RepeatEnd } from '../language/dates/consumeRepeatBounds';
import { resolveDate } from '../language/dates/resolveDate';

/** An end beyond 50 years is a misreading, so the series is left open. */
const MAX_SERIES_YEAR_COUNT = 50;
const MAX_SERIES_DAY_COUNT = MAX_SERIES_YEAR_COUNT * 366;

function findLastDay(end: RepeatEnd, repeat: Repeat, start: DayOrTime): Day | null {
  const startDay = getDayPart(start);
  if ('lastDate' in end) return resolveDate(end.lastDate, startDay, 'future');
  if ('duration' in end) {
    const { count, unit } = end.duration;
    if (unit === 'year' && count > MAX_SERIES_YEAR_COUNT) return null;
    const dayAfterEnd = resolveDate({ [`${unit}Offset`]: count }, startDay, 'future');
    return dayAfterEnd && addDays(dayAfterEnd, -1);
  }
  const occurrences = expandRecurrence({
    rrule: buildRrule(repeat, start),
    start,
    rangeStart: startDay,
    rangeEnd: addDays(startDay, MAX_SERIES_DAY_COUNT),
    limit: end.occurrenceCount,
  });
  const lastOccurrence = occurrences[end.occurrenceCount - 1];
  return lastOccurrence ? getDayPart(lastOccurrence) : null;
}

/** Returns the last day that may have an occurrence, or undefined when that precedes `start`. */
export function resolveRepeatEnd(
  end: RepeatEnd,
  repeat: Repeat,
  start: DayOrTime,
): Day | undefined {
  const lastDay = findLastDay(end, repeat, start);
  return lastDay !== null && lastDay >= getDayPart(start) ? lastDay : undefined;
}
