import {
  type Day,
  fromEpochDay,
  getYear,
  MS_PER_DAY,
  toEpochDay,
} from '../../../../../src/domain/dates/day';
import type { DateOrder } from '../../../../../src/domain/statements/parseResult';
import { type DateParts, type DateReadings, findDatesInText } from '../values/dateCell';
import { findMonthNumber } from '../values/monthNames';
import { foldLabel } from '../vocabulary/terms';

/** Gives a date's epoch day, adding the year where the date has none. Undefined for an invalid date. */
export type DateResolver = (readings: DateReadings | undefined) => number | undefined;

/** A row may be dated after the statement's last stated date, such as 1 January in a December statement. */
const LOOKAHEAD_DAYS = [0, 45];
const NEARBY_DAYS = 45;
const MAX_ANCHOR_COUNT = 40;
const MAX_SAMPLE_DATES = 2000;
const LEAP_DAY_TOLERANCE = 10;

export function convertToEpochDay({ month, day }: DateParts, year: number): number {
  return Date.UTC(year, month - 1, day) / MS_PER_DAY;
}

/** The days travelled from each date to the next. */
export function measurePathLength(epochDays: number[]): number {
  return epochDays.reduce(
    (length, epochDay, index) => length + Math.abs(epochDay - (epochDays[index - 1] ?? epochDay)),
    0,
  );
}

/** The date's last occurrence on or before `lastEpochDay`. */
function findOccurrence(parts: DateParts, lastEpochDay: number): number {
  const year = getYear(fromEpochDay(lastEpochDay));
  return convertToEpochDay(parts, convertToEpochDay(parts, year) <= lastEpochDay ? year : year - 1);
}

/** The last day of each month that `line` names with its year, as in "December 2026", "12/2026" or "2026年12月". */
function findMonthEnds(line: string): number[] {
  const matches = foldLabel(line).matchAll(
    /(\p{L}{3,}|\b\d\d) (?:de )?(20\d\d)\b|(20\d\d) ?年 ?(\d\d?) ?月/gu,
  );
  return [...matches].flatMap(([, name = '', year, cjkYear, cjkMonth]) => {
    const month = findMonthNumber(name) ?? Number(cjkMonth ?? name);
    return month >= 1 && month <= 12
      ? convertToEpochDay({ month: month + 1, day: 0 }, Number(year ?? cjkYear))
      : [];
  });
}

/** The days that the file's text states: full dates, failing those the ends of months, failing those the ends of years. */
function listAnchorDays(fullDates: DateParts[], contextLines: string[]): number[] {
  const days = fullDates.flatMap((parts) =>
    parts.year === undefined ? [] : convertToEpochDay(parts, parts.year),
  );
  if (days.length > 0) return days;
  const monthEnds = contextLines.flatMap(findMonthEnds);
  if (monthEnds.length > 0) return monthEnds;
  const years = contextLines.flatMap(
    (line) => line.match(/(?<![\d.,/-])20\d\d(?![\d/-]|[.,]\d)/g) ?? [],
  );
  return years.map((year) => convertToEpochDay({ month: 12, day: 31 }, Number(year)));
}

/** The end of the twelve months in which the rows lie closest together and nearest to the most stated days. */
function selectLastDay(yearlessDates: DateParts[], anchorDays: number[]): number {
  const windows = LOOKAHEAD_DAYS.flatMap((lookaheadDays) =>
    [...new Set(anchorDays)].slice(0, MAX_ANCHOR_COUNT).map((anchorDay) => {
      const epochDays = yearlessDates.map((parts) =>
        findOccurrence(parts, anchorDay + lookaheadDays),
      );
      const [firstDay, lastDay] = [Math.min(...epochDays), Math.max(...epochDays)];
      const nearbyCount = anchorDays.filter(
        (day) => day >= firstDay - NEARBY_DAYS && day <= lastDay + NEARBY_DAYS,
      ).length;
      return {
        lastEpochDay: anchorDay + lookaheadDays,
        pathLength: measurePathLength(epochDays),
        nearbyCount,
      };
    }),
  );
  const minPathLength = Math.min(...windows.map(({ pathLength }) => pathLength));
  const compactWindows = windows.filter(
    ({ pathLength }) => pathLength <= minPathLength + LEAP_DAY_TOLERANCE,
  );
  return (
    compactWindows.sort((left, right) => right.nearbyCount - left.nearbyCount)[0]?.lastEpochDay ?? 0
  );
}

export function createDateResolver(
  dates: DateReadings[],
  contextLines: string[],
  order: DateOrder,
  today: Day,
): DateResolver {
  const yearlessDates = dates.flatMap(({ [order]: parts }) =>
    parts && parts.year === undefined ? parts : [],
  );
  const latestDay = toEpochDay(today) + 1;
  let lastEpochDay = latestDay;
  if (yearlessDates.length > 0) {
    const fullDates = [...contextLines.flatMap(findDatesInText), ...dates].flatMap(
      (date) => date[order] ?? date.dmy ?? date.mdy ?? [],
    );
    const anchorDays = listAnchorDays(fullDates, contextLines).filter(
      (day) => day < latestDay + 366,
    );
    if (anchorDays.length > 0)
      lastEpochDay = selectLastDay(yearlessDates.slice(0, MAX_SAMPLE_DATES), anchorDays);
  }
  return (readings) => {
    const parts = readings?.[order];
    if (!parts) return undefined;
    return parts.year === undefined
      ? findOccurrence(parts, lastEpochDay)
      : convertToEpochDay(parts, parts.year);
  };
}
