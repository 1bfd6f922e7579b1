import {
  addDays,
  addMonths,
  createDay,
  diffDays,
  diffMonths,
  getClampedDay,
  getDayOfMonth,
  getFirstDay,
  getLastDay,
  getMonth,
  getWeekday,
  getYear,
  type Day,
  type DayRange,
  type Month,
} from '../dates/day';

export const PERIOD_UNITS = ['week', 'month', 'year', 'custom'] as const;
export type PeriodUnit = (typeof PERIOD_UNITS)[number];

/** Keeps the earlier periods of a custom range's trend within four-digit years. */
const MIN_PERIOD_DAY: Day = '1900-01-01';

export interface Period extends DayRange {
  unit: PeriodUnit;
}

/** `firstDayOfWeek` is 0 for Sunday through 6 for Saturday. */
export function createWeekPeriod(day: Day, firstDayOfWeek: number): Period {
  const start = addDays(day, -((getWeekday(day) - firstDayOfWeek + 7) % 7));
  return { unit: 'week', start, end: addDays(start, 6) };
}

export function createMonthPeriod(month: Month): Period {
  return { unit: 'month', start: getFirstDay(month), end: getLastDay(month) };
}

export function createYearPeriod(year: number): Period {
  return { unit: 'year', start: createDay(year, 1, 1), end: createDay(year, 12, 31) };
}

/** Moves `period` by `offset` times its own length; a negative `offset` moves it back. */
export function shiftPeriod(period: Period, offset: number): Period {
  const { unit, start, end } = period;
  if (unit === 'month') return createMonthPeriod(addMonths(getMonth(start), offset));
  if (unit === 'year') return createYearPeriod(getYear(start) + offset);
  const dayOffset = (diffDays(end, start) + 1) * offset;
  return { unit, start: addDays(start, dayOffset), end: addDays(end, dayOffset) };
}

/** Returns the day of the previous period that corresponds to `day`, clamped to a shorter month. */
function getCorrespondingDay(period: Period, day: Day): Day {
  if (period.unit === 'week' || period.unit === 'custom') {
    return addDays(day, -(diffDays(period.end, period.start) + 1));
  }
  const month = addMonths(getMonth(day), period.unit === 'month' ? -1 : -12);
  return getClampedDay(month, getDayOfMonth(day));
}

/**
 * Returns the like-for-like range of the previous period: all of it when `period` is over, and
 * otherwise only the days that `period` has reached by `today`.
 */
export function getComparisonRange(period: Period, today: Day): DayRange {
  const { start, end } = shiftPeriod(period, -1);
  return { start, end: period.end < today ? end : getCorrespondingDay(period, today) };
}

/** Returns how many times `period` can move forward without starting after `today`. */
export function countLaterPeriods({ unit, start, end }: Period, today: Day): number {
  if (start > today) return 0;
  if (unit === 'month') return diffMonths(getMonth(today), getMonth(start));
  if (unit === 'year') return getYear(today) - getYear(start);
  return Math.floor(diffDays(today, start) / (diffDays(end, start) + 1));
}

/**
 * Lists `periodCount` consecutive periods that include `period`, oldest first. The list is a page
 * counted back from the current period, so choosing another of its periods gives the same list.
 */
export function listTrendPeriods(period: Period, today: Day, periodCount: number): Period[] {
  const firstOffset = (countLaterPeriods(period, today) % periodCount) - periodCount + 1;
  return Array.from({ length: periodCount }, (_, index) =>
    shiftPeriod(period, firstOffset + index),
  );
}

/** Returns the period of `unit` around the last elapsed day of `period`; `custom` keeps its days. */
export function changePeriodUnit(
  period: Period,
  unit: PeriodUnit,
  today: Day,
  firstDayOfWeek: number,
): Period {
  const day = getElapsedRange(period, today).end;
  if (unit === 'week') return createWeekPeriod(day, firstDayOfWeek);
  if (unit === 'month') return createMonthPeriod(getMonth(day));
  if (unit === 'year') return createYearPeriod(getYear(day));
  return createCustomPeriod(period.start, day);
}

/** Limits a bound of a custom range. Days after `today` have no spending yet. */
export function clampPeriodDay(day: Day, today: Day): Day {
  if (day < MIN_PERIOD_DAY) return MIN_PERIOD_DAY;
  return day > today ? today : day;
}

/** The two days may be in either order. */
export function createCustomPeriod(day: Day, otherDay: Day): Period {
  return day <= otherDay
    ? { unit: 'custom', start: day, end: otherDay }
    : { unit: 'custom', start: otherDay, end: day };
}

/** Returns the part of `range` that has elapsed by `today`. */
export function getElapsedRange({ start, end }: DayRange, today: Day): DayRange {
  return { start, end: end < today ? end : today };
}
