import { z } from 'zod';

/** A calendar day, `YYYY-MM-DD`. Days compare correctly as strings. */
export type Day = string;
/** A calendar month, `YYYY-MM`. */
export type Month = string;

/** An inclusive range of days. */
export interface DayRange {
  start: Day;
  end: Day;
}

export const MS_PER_MINUTE = 60_000;
export const MS_PER_HOUR = 3_600_000;
export const MS_PER_DAY = 86_400_000;

export const daySchema = z.iso.date();
export const monthSchema = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/);

function padNumber(value: number, digitCount: number): string {
  return String(value).padStart(digitCount, '0');
}

/** Formats the parts without validating them; `monthNumber` is 1 to 12. */
export function createDay(year: number, monthNumber: number, dayOfMonth: number): Day {
  return `${padNumber(year, 4)}-${padNumber(monthNumber, 2)}-${padNumber(dayOfMonth, 2)}`;
}

export function getYear(dayOrMonth: Day | Month): number {
  return Number(dayOrMonth.slice(0, 4));
}

/** Returns 1 for January through 12 for December. */
export function getMonthNumber(dayOrMonth: Day | Month): number {
  return Number(dayOrMonth.slice(5, 7));
}

export function getDayOfMonth(day: Day): number {
  return Number(day.slice(8, 10));
}

export function getMonth(day: Day): Month {
  return day.slice(0, 7);
}

/** Returns the number of days from 1970-01-01 to `day`. */
export function toEpochDay(day: Day): number {
  return Date.UTC(getYear(day), getMonthNumber(day) - 1, getDayOfMonth(day)) / MS_PER_DAY;
}

export function fromEpochDay(epochDay: number): Day {
  const date = new Date(epochDay * MS_PER_DAY);
  return createDay(date.getUTCFullYear(), date.getUTCMonth() + 1, date.getUTCDate());
}

export function addDays(day: Day, dayCount: number): Day {
  return fromEpochDay(toEpochDay(day) + dayCount);
}

/** Returns `laterDay` minus `earlierDay`, in days. */
export function diffDays(laterDay: Day, earlierDay: Day): number {
  return toEpochDay(laterDay) - toEpochDay(earlierDay);
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(day: Day): number {
  return new Date(toEpochDay(day) * MS_PER_DAY).getUTCDay();
}

export function addMonths(month: Month, monthCount: number): Month {
  const monthIndex = getYear(month) * 12 + getMonthNumber(month) - 1 + monthCount;
  return `${padNumber(Math.floor(monthIndex / 12), 4)}-${padNumber((monthIndex % 12) + 1, 2)}`;
}

/** Returns `laterMonth` minus `earlierMonth`, in months. */
export function diffMonths(laterMonth: Month, earlierMonth: Month): number {
  const yearCount = getYear(laterMonth) - getYear(earlierMonth);
  return yearCount * 12 + getMonthNumber(laterMonth) - getMonthNumber(earlierMonth);
}

export function getDaysInMonth(month: Month): number {
  return new Date(Date.UTC(getYear(month), getMonthNumber(month), 0)).getUTCDate();
}

export function getFirstDay(month: Month): Day {
  return `${month}-01`;
}

export function getLastDay(month: Month): Day {
  return `${month}-${getDaysInMonth(month)}`;
}

/** Returns the day `dayOfMonth` of `month`, or the month's last day if it has fewer days. */
export function getClampedDay(month: Month, dayOfMonth: number): Day {
  return createDay(
    getYear(month),
    getMonthNumber(month),
    Math.min(dayOfMonth, getDaysInMonth(month)),
  );
}

/** Lists the months from `firstMonth` to `lastMonth`, inclusive. */
export function listMonths(firstMonth: Month, lastMonth: Month): Month[] {
  const monthCount = Math.max(0, diffMonths(lastMonth, firstMonth) + 1);
  return Array.from({ length: monthCount }, (_, index) => addMonths(firstMonth, index));
}
