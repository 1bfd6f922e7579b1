import { addDays, type Day, MS_PER_MINUTE } from '../dates/day';
import { getLocalDateTime, type LocalDateTime, toEpochMs } from '../dates/timeZone';

/** The start or end of a calendar item: a `Day` when all-day, otherwise a `LocalDateTime`. */
export type DayOrTime = string;

export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 1440;

export function getDayPart(value: DayOrTime): Day {
  return value.slice(0, 10);
}

/** Returns `HH:mm`, or an empty string for a day. */
export function getTimePart(value: DayOrTime): string {
  return value.slice(11);
}

export function replaceDay(value: DayOrTime, day: Day): DayOrTime {
  return day + value.slice(10);
}

export function shiftDays(value: DayOrTime, dayCount: number): DayOrTime {
  return replaceDay(value, addDays(getDayPart(value), dayCount));
}

export function getMinuteOfDay(value: LocalDateTime): number {
  return Number(value.slice(11, 13)) * MINUTES_PER_HOUR + Number(value.slice(14, 16));
}

function toWallClockMs(value: LocalDateTime): number {
  return Date.parse(`${value}:00Z`);
}

/** Adds wall-clock minutes, regardless of daylight saving. */
export function addMinutes(value: LocalDateTime, minuteCount: number): LocalDateTime {
  return new Date(toWallClockMs(value) + minuteCount * MS_PER_MINUTE).toISOString().slice(0, 16);
}

/** Returns `later` minus `earlier`, in wall-clock minutes. */
export function diffMinutes(later: LocalDateTime, earlier: LocalDateTime): number {
  return (toWallClockMs(later) - toWallClockMs(earlier)) / MS_PER_MINUTE;
}

export function convertTimeZone(
  value: LocalDateTime,
  sourceTimeZone: string,
  targetTimeZone: string,
): LocalDateTime {
  if (sourceTimeZone === targetTimeZone) return value;
  return getLocalDateTime(toEpochMs(value, sourceTimeZone), targetTimeZone);
}
