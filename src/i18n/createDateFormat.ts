import {
  addDays,
  type Day,
  type DayRange,
  diffDays,
  getDayOfMonth,
  getFirstDay,
  getMonth,
  getYear,
  type Month,
} from '../domain/dates/day';
import { getLocalDateTime } from '../domain/dates/timeZone';
import type { Language } from '../domain/users/user';
import { i18n } from './i18n';

const DAY_STYLES = {
  /** 14/1, in any year */
  numeric: { day: 'numeric', month: 'numeric', year: undefined },
  /** 14 Jan */
  short: { day: 'numeric', month: 'short' },
  /** Thu, 14 Jan */
  medium: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Thursday, 14 January */
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  /** 14 Jan 2027 */
  withYear: { day: 'numeric', month: 'short', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const MONTH_STYLES = {
  /** Jan */
  short: { month: 'short' },
  /** January */
  name: { month: 'long' },
  /** January, or January 2026 outside the current year */
  long: { month: 'long' },
  /** January 2027 */
  withYear: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DayStyle = keyof typeof DAY_STYLES;
export type MonthStyle = keyof typeof MONTH_STYLES;

export interface DateFormatOptions {
  language: Language;
  locale: string;
  today: Day;
  timeZone: string;
  /** Overrides the convention of `locale`. */
  uses24HourClock?: boolean;
}

export interface DateFormat {
  /** Adds the year when it is not the current one. */
  formatDay(day: Day, style?: DayStyle): string;
  /** Returns Yesterday, Today or Tomorrow, otherwise `formatDay(day, style)`. */
  formatRelativeDay(day: Day, style?: DayStyle): string;
  formatDayRange(range: DayRange): string;
  formatMonth(month: Month, style?: MonthStyle): string;
  /** `weekday` is 0 for Sunday. */
  formatWeekday(weekday: number, width?: 'narrow' | 'short' | 'long'): string;
  /** `time` is `HH:mm`. */
  formatTime(time: string): string;
  /** `hour` is 0 to 23. */
  formatHour(hour: number): string;
  /** Returns the local time, preceded by the day unless it is today. */
  formatInstant(epochMs: number): string;
  /** Capitalizes a month or weekday for use as a title; most languages write them in lower case. */
  capitalize(text: string): string;
}

const SUNDAY = '2023-01-01';
const RELATIVE_DAY_KEYS = ['common.yesterday', 'common.today', 'common.tomorrow'] as const;
const dateTimeFormats = new Map<string, Intl.DateTimeFormat>();

export function createDateFormat({
  language,
  locale,
  today,
  timeZone,
  uses24HourClock,
}: DateFormatOptions): DateFormat {
  const hourCycle = uses24HourClock === undefined ? undefined : uses24HourClock ? 'h23' : 'h12';
  // Lists format the same days repeatedly, and each Intl call crosses into native code on Hermes.
  const textCache = new Map<string, string>();

  function formatDateTime(day: Day, options: Intl.DateTimeFormatOptions, time = '12:00'): string {
    const formatKey = locale + JSON.stringify(options);
    const textKey = formatKey + day + time;
    const dateTimeFormat =
      dateTimeFormats.get(formatKey) ??
      new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
    dateTimeFormats.set(formatKey, dateTimeFormat);
    const text = textCache.get(textKey) ?? dateTimeFormat.format(new Date(`${day}T${time}:00Z`));
    textCache.set(textKey, text);
    return text;
  }

  function formatDay(day: Day, style: DayStyle = 'medium'): string {
    const year = getYear(day) === getYear(today) ? undefined : 'numeric';
    return formatDateTime(day, { year, ...DAY_STYLES[style] });
  }

  function formatRelativeDay(day: Day, style?: DayStyle): string {
    const key = RELATIVE_DAY_KEYS[diffDays(day, today) + 1];
    return key ? i18n.t(key, { lng: language }) : formatDay(day, style);
  }

  function formatDayRange({ start, end }: DayRange): string {
    if (start === end) return formatDay(start, 'short');
    if (getMonth(start) === getMonth(end) && Math.abs(diffDays(today, start)) < 300) {
      // The day of the month is the last number of the short style in every supported language.
      const endText = formatDateTime(end, DAY_STYLES.short);
      return endText.replace(/\d+(?=\D*$)/, `${getDayOfMonth(start)}–$&`);
    }
    const style = getYear(start) === getYear(end) ? 'short' : 'withYear';
    return `${formatDay(start, style)} – ${formatDay(end, style)}`;
  }

  function formatMonth(month: Month, style: MonthStyle = 'long'): string {
    const needsYear = style === 'long' && getYear(month) !== getYear(today);
    return formatDateTime(getFirstDay(month), MONTH_STYLES[needsYear ? 'withYear' : style]);
  }

  function formatTime(time: string): string {
    return formatDateTime(SUNDAY, { hour: 'numeric', minute: '2-digit', hourCycle }, time);
  }

  function formatInstant(epochMs: number): string {
    const localDateTime = getLocalDateTime(epochMs, timeZone);
    const day = localDateTime.slice(0, 10);
    const timeText = formatTime(localDateTime.slice(11));
    return day === today ? timeText : `${formatDay(day, 'short')}, ${timeText}`;
  }

  return {
    formatDay,
    formatRelativeDay,
    formatDayRange,
    formatMonth,
    formatTime,
    formatInstant,
    formatWeekday: (weekday, width = 'short') =>
      formatDateTime(addDays(SUNDAY, weekday), { weekday: width }),
    formatHour: (hour) =>
      formatDateTime(SUNDAY, { hour: 'numeric', hourCycle }, `${String(hour).padStart(2, '0')}:00`),
    capitalize: (text) => text.charAt(0).toUpperCase() + text.slice(1),
  };
}
