import {
  addDays,
  addMonths,
  type Day,
  type DayRange,
  diffDays,
  getFirstDay,
  getLastDay,
  getMonth,
  getWeekday,
} from '../dates/day';

export const CALENDAR_VIEWS = ['month', 'week', 'day'] as const;
export type CalendarView = (typeof CALENDAR_VIEWS)[number];

export const DAYS_PER_WEEK = 7;

/** `firstDayOfWeek` is 0 for Sunday. */
function getWeekStart(day: Day, firstDayOfWeek: number): Day {
  return addDays(day, -((getWeekday(day) - firstDayOfWeek + DAYS_PER_WEEK) % DAYS_PER_WEEK));
}

/** Returns the whole weeks that the view shows. The day view shows its week as a strip. */
export function getVisibleRange(view: CalendarView, day: Day, firstDayOfWeek: number): DayRange {
  const firstDay = view === 'month' ? getFirstDay(getMonth(day)) : day;
  const lastDay = view === 'month' ? getLastDay(getMonth(day)) : day;
  return {
    start: getWeekStart(firstDay, firstDayOfWeek),
    end: addDays(getWeekStart(lastDay, firstDayOfWeek), DAYS_PER_WEEK - 1),
  };
}

export function listDays({ start, end }: DayRange): Day[] {
  return Array.from({ length: diffDays(end, start) + 1 }, (_, index) => addDays(start, index));
}

/** Returns the day to select `periodCount` periods from `day`: in a month, today or the 1st. */
export function shiftPeriod(view: CalendarView, day: Day, periodCount: number, today: Day): Day {
  if (view === 'day') return addDays(day, periodCount);
  if (view === 'week') return addDays(day, periodCount * DAYS_PER_WEEK);
  const month = addMonths(getMonth(day), periodCount);
  return month === getMonth(today) ? today : getFirstDay(month);
}
