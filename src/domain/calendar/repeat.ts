import { type Day, getDayOfMonth, getMonthNumber, getWeekday } from '../dates/day';
import { type DayOrTime, getDayPart } from './dayOrTime';
import { formatRrule, type Frequency, parseRrule, type RecurrenceRule } from './recurrenceRule';
import { getScheduleEnd, setRruleEnd } from './schedule';

export const LAST_DAY_OF_MONTH = -1;
export const SHORTEST_MONTH_LENGTH = 28;

/** A recurrence as the user chooses it. `buildRrule` and `readRrule` convert it. */
export interface Repeat {
  frequency: Frequency;
  interval?: number;
  /** For weekly: 0 is Sunday. Defaults to the weekday of the start. */
  weekdays?: number[];
  /**
   * For monthly and yearly: 1 to 31 or `LAST_DAY_OF_MONTH`, in calendar order. A day that a month
   * lacks falls on its last day. Defaults to the day of the start.
   */
  monthDays?: number[];
  /** The last day that may have an occurrence. */
  endDay?: Day;
}

type MonthDayParts = Pick<RecurrenceRule, 'monthDays' | 'setPositions'>;

/** RFC 5545 skips a month that lacks a day, so the 30th is "the last of 28, 29 and 30". */
function encodeMonthDays(monthDays: number[]): MonthDayParts {
  const latestDay = Math.max(...monthDays);
  if (latestDay <= SHORTEST_MONTH_LENGTH) return { monthDays, setPositions: [] };
  const earlierDays = monthDays.filter((monthDay) => monthDay !== latestDay);
  const fallbackDays = [28, 29, 30, 31].filter((monthDay) => monthDay <= latestDay);
  return {
    monthDays: [...earlierDays, ...fallbackDays],
    setPositions: [...earlierDays.map((_, index) => index + 1), -1],
  };
}

function decodeMonthDays({ monthDays, setPositions }: MonthDayParts): number[] {
  const toSortKey = (monthDay: number): number => (monthDay > 0 ? monthDay : 33 + monthDay);
  const sortedDays = [...monthDays].sort((left, right) => toSortKey(left) - toSortKey(right));
  if (setPositions.length === 0) return sortedDays;
  return setPositions.flatMap(
    (position) => sortedDays.at(position > 0 ? position - 1 : position) ?? [],
  );
}

function buildPatternParts(repeat: Repeat, startDay: Day): Partial<RecurrenceRule> {
  const monthDays = repeat.monthDays ?? [getDayOfMonth(startDay)];
  switch (repeat.frequency) {
    case 'daily':
      return {};
    case 'weekly':
      return { weekdays: [...(repeat.weekdays ?? [getWeekday(startDay)])].sort() };
    case 'monthly':
      return encodeMonthDays(monthDays);
    case 'yearly':
      return getMonthNumber(startDay) === 2 && monthDays[0] === 29
        ? { months: [2], ...encodeMonthDays(monthDays) }
        : {};
  }
}

export function buildRrule(repeat: Repeat, start: DayOrTime): string {
  const rrule = formatRrule({
    frequency: repeat.frequency,
    interval: repeat.interval ?? 1,
    weekdays: [],
    months: [],
    monthDays: [],
    setPositions: [],
    ...buildPatternParts(repeat, getDayPart(start)),
  });
  return setRruleEnd(rrule, start, repeat.endDay);
}

/** A `Repeat` with the defaults of its start filled in. */
export type ResolvedRepeat = Repeat & Required<Omit<Repeat, 'endDay'>>;

export function readRrule(rrule: string, start: DayOrTime): ResolvedRepeat {
  const rule = parseRrule(rrule);
  const startDay = getDayPart(start);
  return {
    frequency: rule.frequency,
    interval: rule.interval,
    weekdays: rule.weekdays.length > 0 ? rule.weekdays : [getWeekday(startDay)],
    monthDays: rule.monthDays.length > 0 ? decodeMonthDays(rule) : [getDayOfMonth(startDay)],
    endDay: getScheduleEnd({ rrule, start }),
  };
}

/**
 * Returns the rule for a series whose start moves. A single weekday or day of the month follows
 * the start; several chosen days stay as they are.
 */
export function moveRrule(rrule: string, oldStart: DayOrTime, newStart: DayOrTime): string {
  const repeat = readRrule(rrule, oldStart);
  if (getDayPart(oldStart) === getDayPart(newStart)) {
    return oldStart === newStart ? rrule : setRruleEnd(rrule, newStart, repeat.endDay);
  }
  return buildRrule(
    {
      ...repeat,
      weekdays: repeat.weekdays.length > 1 ? repeat.weekdays : undefined,
      monthDays: repeat.monthDays.length > 1 ? repeat.monthDays : undefined,
    },
    newStart,
  );
}
