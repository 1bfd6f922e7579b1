import type { CalendarItem } from '../calendar/calendarItem';
import type { Frequency } from '../calendar/recurrenceRule';
import { readRrule } from '../calendar/repeat';

const DAYS_PER_YEAR = 365;
const PERIODS_PER_YEAR: Record<Frequency, number> = {
  daily: DAYS_PER_YEAR,
  weekly: 52,
  monthly: 12,
  yearly: 1,
};

/** Returns how often the item occurs in a year; 0 for a single item. */
export function getYearlyCount({ rrule, start }: Pick<CalendarItem, 'rrule' | 'start'>): number {
  if (rrule === undefined) return 0;
  const { frequency, interval, weekdays, monthDays } = readRrule(rrule, start);
  const countsPerPeriod = {
    daily: 1,
    weekly: weekdays.length,
    monthly: monthDays.length,
    yearly: 1,
  };
  return (PERIODS_PER_YEAR[frequency] * countsPerPeriod[frequency]) / interval;
}

/** Returns the average number of days between occurrences; Infinity for a single item. */
export function getPeriodDays(item: Pick<CalendarItem, 'rrule' | 'start'>): number {
  return DAYS_PER_YEAR / getYearlyCount(item);
}
