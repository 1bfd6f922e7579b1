import {
  addMonths,
  getFirstDay,
  getLastDay,
  getMonth,
  type Day,
  type DayRange,
  type Month,
} from '../../../../src/domain/dates/day';

export function createMonthRange(firstMonth: Month, monthCount = 1): DayRange {
  return { start: getFirstDay(firstMonth), end: getLastDay(addMonths(firstMonth, monthCount - 1)) };
}

/** Returns the last `monthCount` complete months before `today`. */
export function createTrailingRange(today: Day, monthCount: number): DayRange {
  return createMonthRange(addMonths(getMonth(today), -monthCount), monthCount);
}

export function isWholeMonths({ start, end }: DayRange): boolean {
  return start === getFirstDay(getMonth(start)) && end === getLastDay(getMonth(end));
}

export function isSingleMonth(range: DayRange): boolean {
  return isWholeMonths(range) && getMonth(range.start) === getMonth(range.end);
}

export function isSameRange(range: DayRange, otherRange: DayRange): boolean {
  return range.start === otherRange.start && range.end === otherRange.end;
}

export function includesDay({ start, end }: DayRange, day: Day): boolean {
  return start <= day && day <= end;
}
