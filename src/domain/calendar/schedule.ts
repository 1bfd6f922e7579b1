import { addDays, type Day } from '../dates/day';
import { type DayOrTime, getDayPart } from './dayOrTime';
import { expandRecurrence, LAST_SUPPORTED_DAY } from './expandRecurrence';
import { formatRrule, parseRrule } from './recurrenceRule';

/** When an item occurs, before exceptions: once at `start`, or as `rrule` repeats it. */
export interface Schedule {
  start: DayOrTime;
  rrule?: string;
}

interface ScheduleQuery {
  rangeStart?: Day;
  rangeEnd?: Day;
  limit?: number;
}

export function listScheduledDays(schedule: Schedule, query: ScheduleQuery): Day[] {
  const startDay = getDayPart(schedule.start);
  const { rangeStart = startDay, rangeEnd = LAST_SUPPORTED_DAY, limit } = query;
  if (schedule.rrule === undefined) {
    return startDay >= rangeStart && startDay <= rangeEnd ? [startDay] : [];
  }
  const { rrule, start } = schedule;
  return expandRecurrence({ rrule, start, rangeStart, rangeEnd, limit }).map(getDayPart);
}

export function isScheduledDay(schedule: Schedule, day: Day): boolean {
  return listScheduledDays(schedule, { rangeStart: day, rangeEnd: day }).length > 0;
}

export function findFirstScheduledDay(schedule: Schedule): Day | undefined {
  return listScheduledDays(schedule, { limit: 1 })[0];
}

/** Returns the day of `newSchedules` that has the index that `day` has in `oldSchedules`. */
export function findDayAtSameIndex(
  oldSchedules: readonly Schedule[],
  newSchedules: readonly Schedule[],
  day: Day,
): Day | undefined {
  const limit = oldSchedules.flatMap((old) => listScheduledDays(old, { rangeEnd: day })).length;
  return newSchedules.flatMap((schedule) => listScheduledDays(schedule, { limit }))[limit - 1];
}

/** Returns the day after which the schedule has no occurrence, or undefined if it never ends. */
export function getScheduleEnd(schedule: Schedule): Day | undefined {
  if (schedule.rrule === undefined) return getDayPart(schedule.start);
  const { count, until } = parseRrule(schedule.rrule);
  if (count !== undefined) return listScheduledDays(schedule, {}).at(-1);
  return until === undefined ? undefined : getDayPart(until);
}

/** Replaces the COUNT or UNTIL of `rrule` with `endDay`; undefined repeats for ever. */
export function setRruleEnd(rrule: string, start: DayOrTime, endDay: Day | undefined): string {
  // RFC 5545 requires UNTIL to have the value type of the start.
  const isTimed = start !== getDayPart(start);
  const until = endDay !== undefined && isTimed ? `${endDay}T23:59:59` : endDay;
  return formatRrule({ ...parseRrule(rrule), count: undefined, until });
}

/** Returns `schedule` without its occurrences from `day` on, or undefined when none is left. */
export function truncateSchedule<Value extends Schedule>(
  schedule: Value,
  day: Day,
): Value | undefined {
  const firstDay = findFirstScheduledDay(schedule);
  if (firstDay === undefined || firstDay >= day) return undefined;
  const endDay = getScheduleEnd(schedule);
  if (schedule.rrule === undefined || (endDay !== undefined && endDay < day)) return schedule;
  return { ...schedule, rrule: setRruleEnd(schedule.rrule, schedule.start, addDays(day, -1)) };
}
