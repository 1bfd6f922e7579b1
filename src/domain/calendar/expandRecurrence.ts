import {
  addMonths,
  type Day,
  diffMonths,
  fromEpochDay,
  getDayOfMonth,
  getDaysInMonth,
  getFirstDay,
  getMonth,
  getMonthNumber,
  getWeekday,
  getYear,
  type Month,
  toEpochDay,
} from '../dates/day';
import { type DayOrTime, getDayPart, replaceDay } from './dayOrTime';
import { parseRrule, type RecurrenceRule } from './recurrenceRule';

interface RecurrenceQuery {
  rrule: string;
  start: DayOrTime;
  /** Inclusive. */
  rangeStart: Day;
  /** Inclusive. */
  rangeEnd: Day;
  /** Stops after this many results. */
  limit?: number;
}

/** A rule's days, weeks, months or years, indexed from the one that contains the start. */
interface Periods {
  getIndex(day: Day): number;
  /** Returns the period's candidate epoch days in ascending order. */
  listDays(periodIndex: number): number[];
}

export const LAST_SUPPORTED_DAY: Day = '2199-12-31';

// Every item of a view is expanded over the same few days.
const daysByEpochDay = new Map<number, Day>();

function formatEpochDay(epochDay: number): Day {
  let day = daysByEpochDay.get(epochDay);
  if (day === undefined) {
    day = fromEpochDay(epochDay);
    daysByEpochDay.set(epochDay, day);
  }
  return day;
}

function sortUnique(values: number[]): number[] {
  return values.length < 2 ? values : [...new Set(values)].sort((left, right) => left - right);
}

function createDailyPeriods(_rule: RecurrenceRule, startDay: Day): Periods {
  const startEpochDay = toEpochDay(startDay);
  return {
    getIndex: (day) => toEpochDay(day) - startEpochDay,
    listDays: (periodIndex) => [startEpochDay + periodIndex],
  };
}

function createWeeklyPeriods(rule: RecurrenceRule, startDay: Day): Periods {
  // RFC 5545 weeks start on Monday (the default WKST), whatever the user's region.
  const toDaysAfterMonday = (weekday: number): number => (weekday + 6) % 7;
  const startWeekday = getWeekday(startDay);
  const firstMonday = toEpochDay(startDay) - toDaysAfterMonday(startWeekday);
  const weekdays = rule.weekdays.length > 0 ? rule.weekdays : [startWeekday];
  const dayOffsets = sortUnique(weekdays.map(toDaysAfterMonday));
  return {
    getIndex: (day) => Math.floor((toEpochDay(day) - firstMonday) / 7),
    listDays: (periodIndex) => dayOffsets.map((offset) => firstMonday + periodIndex * 7 + offset),
  };
}

function listDaysOfMonth(month: Month, rule: RecurrenceRule, startDay: Day): number[] {
  const monthDays = rule.monthDays.length > 0 ? rule.monthDays : [getDayOfMonth(startDay)];
  const dayCount = getDaysInMonth(month);
  const firstEpochDay = toEpochDay(getFirstDay(month));
  return monthDays
    .filter((monthDay) => Math.abs(monthDay) <= dayCount)
    .map((monthDay) => firstEpochDay + (monthDay > 0 ? monthDay - 1 : dayCount + monthDay));
}

function createMonthlyPeriods(rule: RecurrenceRule, startDay: Day): Periods {
  const startMonth = getMonth(startDay);
  return {
    getIndex: (day) => diffMonths(getMonth(day), startMonth),
    listDays: (periodIndex) =>
      sortUnique(listDaysOfMonth(addMonths(startMonth, periodIndex), rule, startDay)),
  };
}

function listYearlyMonthNumbers(rule: RecurrenceRule, startDay: Day): number[] {
  if (rule.months.length > 0) return rule.months;
  // BYMONTHDAY without BYMONTH expands over the whole year.
  if (rule.monthDays.length > 0) return Array.from({ length: 12 }, (_, index) => index + 1);
  return [getMonthNumber(startDay)];
}

function createYearlyPeriods(rule: RecurrenceRule, startDay: Day): Periods {
  const firstJanuary: Month = `${getYear(startDay)}-01`;
  const monthNumbers = listYearlyMonthNumbers(rule, startDay);
  return {
    getIndex: (day) => getYear(day) - getYear(startDay),
    listDays: (periodIndex) =>
      sortUnique(
        monthNumbers
          .map((monthNumber) => addMonths(firstJanuary, periodIndex * 12 + monthNumber - 1))
          .flatMap((month) => listDaysOfMonth(month, rule, startDay)),
      ),
  };
}

const PERIOD_FACTORIES = {
  daily: createDailyPeriods,
  weekly: createWeeklyPeriods,
  monthly: createMonthlyPeriods,
  yearly: createYearlyPeriods,
};

function selectSetPositions(days: number[], setPositions: number[]): number[] {
  if (setPositions.length === 0) return days;
  return sortUnique(
    setPositions.flatMap((position) => days.at(position > 0 ? position - 1 : position) ?? []),
  );
}

/** Returns the last epoch day on which an occurrence at the time of `start` satisfies UNTIL. */
function getUntilEpochDay(until: string | undefined, start: DayOrTime): number {
  if (until === undefined) return Infinity;
  const untilDay = getDayPart(until);
  const isAfterUntil = until !== untilDay && replaceDay(start, untilDay) > until;
  return toEpochDay(untilDay) - (isAfterUntil ? 1 : 0);
}

/**
 * Lists the occurrences in the range by RFC 5545, in the format of `start`. A `start` that does
 * not match the rule is not an occurrence. Throws a RangeError for an unsupported `rrule`.
 */
export function expandRecurrence(query: RecurrenceQuery): DayOrTime[] {
  const { start, limit = Infinity } = query;
  const rule = parseRrule(query.rrule);
  const startDay = getDayPart(start);
  const periods = PERIOD_FACTORIES[rule.frequency](rule, startDay);

  const startEpochDay = toEpochDay(startDay);
  const firstEpochDay = toEpochDay(query.rangeStart);
  const lastEpochDay = Math.min(toEpochDay(query.rangeEnd), getUntilEpochDay(rule.until, start));
  const lastPeriodIndex = periods.getIndex(query.rangeEnd);
  // COUNT includes the occurrences before the range, so only a rule without it can skip ahead.
  const skippedPeriodCount =
    rule.count === undefined ? Math.max(0, periods.getIndex(query.rangeStart)) : 0;
  const firstPeriodIndex = Math.ceil(skippedPeriodCount / rule.interval) * rule.interval;

  const timeSuffix = start.slice(startDay.length);
  const occurrences: DayOrTime[] = [];
  let remainingCount = rule.count ?? Infinity;
  for (let index = firstPeriodIndex; index <= lastPeriodIndex; index += rule.interval) {
    for (const epochDay of selectSetPositions(periods.listDays(index), rule.setPositions)) {
      if (epochDay < startEpochDay) continue;
      if (epochDay > lastEpochDay || remainingCount === 0 || occurrences.length === limit) {
        return occurrences;
      }
      remainingCount -= 1;
      if (epochDay >= firstEpochDay) occurrences.push(formatEpochDay(epochDay) + timeSuffix);
    }
  }
  return occurrences;
}
