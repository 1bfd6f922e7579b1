import { LAST_DAY_OF_MONTH } from '../../../../src/domain/calendar/repeat';
import {
  addDays,
  addMonths,
  createDay,
  getClampedDay,
  getDayOfMonth,
  getDaysInMonth,
  getLastDay,
  getMonth,
  getWeekday,
  getYear,
  type Day,
  type Month,
} from '../../../../src/domain/dates/day';
import type { DateExpression, Direction } from './consumeDate';

const WEEKEND_DAYS = [0, 6];

/** A day that the month lacks falls on its last day. */
function getDayInMonth(month: Month, dayOfMonth: number): Day {
  return dayOfMonth === LAST_DAY_OF_MONTH ? getLastDay(month) : getClampedDay(month, dayOfMonth);
}

/** Holidays are not known. An `ordinal` past the month's business days gives the last one. */
function getBusinessDayInMonth(month: Month, ordinal: number): Day {
  const businessDays = Array.from({ length: getDaysInMonth(month) }, (_, index) =>
    getDayInMonth(month, index + 1),
  ).filter((day) => !WEEKEND_DAYS.includes(getWeekday(day)));
  const index = ordinal === LAST_DAY_OF_MONTH ? -1 : Math.min(ordinal, businessDays.length) - 1;
  return businessDays.at(index) ?? getDayInMonth(month, ordinal);
}

/** Returns the day in `month`, or `stepMonthCount` months on when that is on the wrong side of today. */
function findNearestDay(
  month: Month,
  getDay: (month: Month) => Day,
  {
    today,
    direction,
    stepMonthCount,
  }: { today: Day; direction: Direction; stepMonthCount: number },
): Day {
  const day = getDay(month);
  const isOnWrongSide = direction === 'past' ? day > today : day < today;
  const step = direction === 'past' ? -stepMonthCount : stepMonthCount;
  return isOnWrongSide ? getDay(addMonths(month, step)) : day;
}

function resolveDayOfMonth(
  { year, monthNumber, monthOffset, yearOffset, isBusinessDay }: DateExpression,
  dayOfMonth: number,
  { today, direction }: { today: Day; direction: Direction },
): Day {
  const getDay = (month: Month): Day =>
    isBusinessDay ? getBusinessDayInMonth(month, dayOfMonth) : getDayInMonth(month, dayOfMonth);
  if (monthNumber === undefined) {
    return monthOffset === undefined
      ? findNearestDay(getMonth(today), getDay, { today, direction, stepMonthCount: 1 })
      : getDay(addMonths(getMonth(today), monthOffset));
  }
  const month = getMonth(createDay(year ?? getYear(today) + (yearOffset ?? 0), monthNumber, 1));
  return year === undefined && yearOffset === undefined
    ? findNearestDay(month, getDay, { today, direction, stepMonthCount: 12 })
    : getDay(month);
}

/** Spoken weeks run from Monday to Sunday. A bare weekday is never today: people say "today". */
function resolveWeekday(
  { weekOffset, weekdayDirection }: DateExpression,
  weekday: number,
  { today, direction }: { today: Day; direction: Direction },
): Day {
  const difference = ((weekday + 6) % 7) - ((getWeekday(today) + 6) % 7);
  if (weekOffset !== undefined) return addDays(today, weekOffset * 7 + difference);
  if ((weekdayDirection ?? direction) === 'past') {
    return addDays(today, difference < 0 ? difference : difference - 7);
  }
  return addDays(today, difference > 0 ? difference : difference + 7);
}

/** Returns the day that `expression` names, or null when it is empty. `direction` breaks ties. */
export function resolveDate(
  expression: DateExpression,
  today: Day,
  direction: Direction,
): Day | null {
  const { dayOfMonth, dayOffset, weekday, weekOffset, monthOffset, yearOffset } = expression;
  const context = { today, direction };
  if (dayOfMonth !== undefined) return resolveDayOfMonth(expression, dayOfMonth, context);
  if (dayOffset !== undefined) return addDays(today, dayOffset);
  if (weekday !== undefined) return resolveWeekday(expression, weekday, context);
  if (weekOffset !== undefined) return addDays(today, weekOffset * 7);
  if (monthOffset === undefined && yearOffset === undefined) return null;
  const monthCount = (monthOffset ?? 0) + (yearOffset ?? 0) * 12;
  return getDayInMonth(addMonths(getMonth(today), monthCount), getDayOfMonth(today));
}
