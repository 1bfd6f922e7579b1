import type { TFunction } from 'i18next';

import { DAYS_PER_WEEK } from '../domain/calendar/calendarPeriod';
import {
  getDayPart,
  getTimePart,
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
} from '../domain/calendar/dayOrTime';
import type { Occurrence } from '../domain/calendar/occurrences';
import { LAST_DAY_OF_MONTH, type ResolvedRepeat } from '../domain/calendar/repeat';
import type { Format } from './createFormat';

const OFFSET_UNITS = [
  ['weeks', MINUTES_PER_DAY * DAYS_PER_WEEK],
  ['days', MINUTES_PER_DAY],
  ['hours', MINUTES_PER_HOUR],
] as const;

export function describeReminderOffset(offset: number, allDay: boolean, t: TFunction): string {
  if (offset === 0) return t(allDay ? 'calendar.reminders.onTheDay' : 'calendar.reminders.atStart');
  const [unit, minuteCount] = OFFSET_UNITS.find(([, size]) => offset % size === 0) ?? [
    'minutes',
    1,
  ];
  return t(`calendar.reminders.${unit}`, { count: offset / minuteCount });
}

/** Returns text such as "Monthly" or "Every 2 weeks". */
export function describeFrequency({ frequency, interval }: ResolvedRepeat, t: TFunction): string {
  return interval === 1
    ? t(`calendar.repeat.frequencies.${frequency}`)
    : t(`calendar.repeat.intervals.${frequency}`, { interval });
}

/** Lists the seven weekday numbers from the user's first day of the week. */
export function listWeekdays({ firstDayOfWeek }: Format): number[] {
  return Array.from(
    { length: DAYS_PER_WEEK },
    (_, index) => (firstDayOfWeek + index) % DAYS_PER_WEEK,
  );
}

function describePattern(repeat: ResolvedRepeat, t: TFunction, format: Format): string {
  const frequency = describeFrequency(repeat, t);
  if (repeat.frequency === 'weekly') {
    const weekdays = listWeekdays(format)
      .filter((weekday) => repeat.weekdays.includes(weekday))
      .map((weekday) => format.formatWeekday(weekday))
      .join(', ');
    return t('calendar.repeat.onWeekdays', { frequency, weekdays });
  }
  const [first, second] = repeat.monthDays;
  if (repeat.frequency !== 'monthly' || first === undefined) return frequency;
  if (second === LAST_DAY_OF_MONTH) {
    return t('calendar.repeat.onDayAndLastDay', { frequency, first });
  }
  if (second !== undefined) return t('calendar.repeat.onTwoDays', { frequency, first, second });
  return first === LAST_DAY_OF_MONTH
    ? t('calendar.repeat.onLastDay', { frequency })
    : t('calendar.repeat.onMonthDay', { frequency, day: first });
}

/** Returns text such as "Monthly on day 12, until 12 Dec". */
export function describeRepeat(repeat: ResolvedRepeat, t: TFunction, format: Format): string {
  const pattern = describePattern(repeat, t, format);
  if (repeat.endDay === undefined) return pattern;
  return t('calendar.repeat.until', { pattern, day: format.formatDay(repeat.endDay, 'short') });
}

/** Returns when an appointment or reminder happens, such as "15:00 – 15:45". */
export function describeTime(occurrence: Occurrence, t: TFunction, format: Format): string {
  const { content, day, lastDay, localStart, localEnd } = occurrence;
  if (content.allDay) {
    return day === lastDay
      ? t('calendar.allDay')
      : format.formatDayRange({ start: day, end: lastDay });
  }
  const startText = format.formatTime(getTimePart(localStart));
  if (localEnd === undefined) return startText;
  const endText = format.formatTime(getTimePart(localEnd));
  if (day === lastDay) return `${startText} – ${endText}`;
  const [startDayText, endDayText] = [localStart, localEnd].map((time) =>
    format.formatDay(getDayPart(time), 'short'),
  );
  return `${startDayText}, ${startText} – ${endDayText}, ${endText}`;
}
