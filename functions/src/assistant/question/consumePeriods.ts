import {
  addDays,
  addMonths,
  createDay,
  getLastDay,
  getMonth,
  getMonthNumber,
  getYear,
  type Day,
  type DayRange,
} from '../../../../src/domain/dates/day';
import { createWeekPeriod, createYearPeriod } from '../../../../src/domain/spending/period';
import { consumeMatches, findKeywords, hasMatch, type Slots } from '../../language/matchPatterns';
import { readDuration, readMonthNumber, type Duration } from '../../language/readSlots';
import { consumeSpan, type Span, type Utterance } from '../../language/utterance';
import type { Patterns } from '../../language/vocabulary';
import type { PeriodLexicon } from './lexicon';
import { createMonthRange, createTrailingRange } from './monthRanges';

export interface PeriodOptions {
  today: Day;
  firstDayOfWeek: number;
  /** A month name means its next occurrence, not its latest. */
  isFuture: boolean;
  /** "Between May and June" is two periods, not one range. */
  isComparison: boolean;
}

export interface ConsumedPeriods {
  periods: DayRange[];
  /** The question names days that cannot be resolved, so no other period may stand in for them. */
  hasUnresolvedPeriod: boolean;
}

type PeriodMatch = Span & { range: DayRange };
type YearMatch = Span & { year: number };
/** A month, quarter or half year that still needs its year. */
type YearPart = Span & { firstMonthNumber: number; monthCount: number };

const YEAR = '(?=[0-9]){year}(?![.][0-9])';
/** The longest text between a month and its own year: " de l'". */
const MAX_YEAR_DISTANCE = 6;
const MAX_PERIOD_COUNT = 12;

function consumeOffsets(
  utterance: Utterance,
  patternsByOffset: Record<number, Patterns>,
): (Span & { offset: number })[] {
  const matches = findKeywords<string>(utterance, patternsByOffset).slice(0, MAX_PERIOD_COUNT);
  for (const match of matches) consumeSpan(utterance, match);
  return matches.map(({ start, end, key }) => ({ start, end, offset: Number(key) }));
}

function countDays({ count, unit }: Duration): number {
  return count * (unit === 'week' ? 7 : 1);
}

function countMonths({ count, unit }: Duration): number | undefined {
  if (unit === 'year') return count * 12;
  return unit === 'month' ? count : undefined;
}

function consumeRelativePeriods(
  utterance: Utterance,
  lexicon: PeriodLexicon,
  { today, firstDayOfWeek }: PeriodOptions,
): PeriodMatch[] {
  const { vocabulary } = utterance;
  const month = getMonth(today);
  const quarterStart = addMonths(month, -((getMonthNumber(month) - 1) % 3));
  const consume = (patterns: Patterns, getRange: (slots: Slots) => DayRange): PeriodMatch[] =>
    consumeMatches(utterance, patterns).map((match) => ({
      ...match,
      range: getRange(match.slots),
    }));
  const consumeOffset = (
    patterns: Record<number, Patterns>,
    getRange: (offset: number) => DayRange,
  ): PeriodMatch[] =>
    consumeOffsets(utterance, patterns).map((match) => ({
      ...match,
      range: getRange(match.offset),
    }));
  const getWeek = (offset: number): DayRange =>
    createWeekPeriod(addDays(today, offset * 7), firstDayOfWeek);
  const getDay = (offset: number): DayRange => ({
    start: addDays(today, offset),
    end: addDays(today, offset),
  });

  return [
    ...consume(lexicon.trailing, (slots) => {
      const duration = readDuration(slots, vocabulary);
      const monthCount = slots.half === undefined ? countMonths(duration) : 6;
      if (monthCount) return createTrailingRange(today, monthCount);
      return { start: addDays(today, 1 - countDays(duration)), end: today };
    }),
    ...consume(lexicon.leading, (slots) => {
      const duration = readDuration(slots, vocabulary);
      const monthCount = countMonths(duration);
      return {
        start: today,
        end: addDays(today, monthCount ? monthCount * 30 : countDays(duration)),
      };
    }),
    ...consume(vocabulary.dates.pastDuration, (slots) => {
      const { count, unit } = readDuration(slots, vocabulary);
      if (unit === 'year') return createYearPeriod(getYear(today) - count);
      if (unit === 'month') return createMonthRange(addMonths(month, -count));
      return unit === 'week' ? getWeek(-count) : getDay(-count);
    }),
    ...consumeOffset(lexicon.quarterOffsets, (offset) =>
      createMonthRange(addMonths(quarterStart, offset * 3), 3),
    ),
    ...consume(lexicon.currentYear, () => createYearPeriod(getYear(today))),
    ...consumeOffset(vocabulary.dates.monthOffsets, (offset) =>
      createMonthRange(addMonths(month, offset)),
    ),
    ...consume(lexicon.currentMonth, () => createMonthRange(month)),
    ...consumeOffset(vocabulary.dates.weekOffsets, getWeek),
    ...consumeOffset(vocabulary.dates.dayOffsets, getDay),
  ];
}

function consumeYearParts(utterance: Utterance, lexicon: PeriodLexicon): YearPart[] {
  const consume = (patterns: Patterns, monthCount: number): YearPart[] =>
    consumeMatches(utterance, patterns).map(({ start, end, slots }) => {
      const position = readMonthNumber(slots, utterance.vocabulary) ?? Number(slots.day ?? 1);
      return { start, end, monthCount, firstMonthNumber: (position - 1) * monthCount + 1 };
    });
  return [
    ...consume(lexicon.quarter, 3),
    ...consume(lexicon.halfYear, 6),
    ...consume(lexicon.monthName, 1),
  ].slice(0, MAX_PERIOD_COUNT);
}

function consumeYears(utterance: Utterance, today: Day): YearMatch[] {
  return [
    ...consumeOffsets(utterance, utterance.vocabulary.dates.yearOffsets).map((match) => ({
      ...match,
      year: getYear(today) + match.offset,
    })),
    ...consumeMatches(utterance, YEAR).map((match) => ({
      ...match,
      year: Number(match.slots.year),
    })),
  ].slice(0, MAX_PERIOD_COUNT);
}

function getDistance(span: Span, otherSpan: Span): number {
  return Math.max(span.start - otherSpan.end, otherSpan.start - span.end);
}

function resolveYearPart(part: YearPart, years: YearMatch[], options: PeriodOptions): DayRange {
  const { today, isFuture } = options;
  const getRange = (year: number): DayRange =>
    createMonthRange(
      addMonths(getMonth(createDay(year, 1, 1)), part.firstMonthNumber - 1),
      part.monthCount,
    );
  const [nearestYear] = [...years].sort((a, b) => getDistance(part, a) - getDistance(part, b));
  if (nearestYear) {
    const range = getRange(nearestYear.year);
    // The year in "December and January 2027" is January's alone.
    if (getDistance(part, nearestYear) <= MAX_YEAR_DISTANCE || range.start <= today) return range;
  }
  const range = getRange(getYear(today));
  if (isFuture) return range.end < today ? getRange(getYear(today) + 1) : range;
  return range.start > today ? getRange(getYear(today) - 1) : range;
}

/** "From November to January" starts before it ends, whichever year each name resolved to. */
function joinPeriods({ start }: DayRange, { end }: DayRange): DayRange {
  return {
    start: start > end ? createMonthRange(addMonths(getMonth(start), -12)).start : start,
    end,
  };
}

/** Consumes the periods that the question names, and returns them in text order. */
export function consumePeriods(
  utterance: Utterance,
  lexicon: PeriodLexicon,
  options: PeriodOptions,
): ConsumedPeriods {
  const { today, isComparison } = options;
  const { dates } = utterance.vocabulary;
  const matches = consumeRelativePeriods(utterance, lexicon, options);
  const hasUnresolvedPeriod = [
    lexicon.vague,
    dates.calendarDate,
    dates.weekday,
    dates.weekend,
  ].some((patterns) => hasMatch(utterance, patterns));
  const parts = consumeYearParts(utterance, lexicon);
  const years = consumeYears(utterance, today);
  matches.push(
    ...(parts.length > 0
      ? parts.map((part) => ({ ...part, range: resolveYearPart(part, years, options) }))
      : years.map((match) => ({ ...match, range: createYearPeriod(match.year) }))),
  );

  const ranges = matches
    .sort((left, right) => left.start - right.start)
    .slice(0, MAX_PERIOD_COUNT)
    .map(({ range: { start, end } }) => ({ start, end }));
  // In "this month, as of today" the day adds nothing.
  const periods = ranges.filter(
    ({ start, end }) => ranges.length === 1 || start !== today || end !== today,
  );
  const [first, second] = periods;
  if (first && second && !isComparison && hasMatch(utterance, lexicon.range)) {
    return { periods: [joinPeriods(first, second)], hasUnresolvedPeriod };
  }
  if (first && !second && !isComparison && hasMatch(utterance, lexicon.since)) {
    return {
      periods: [{ start: first.start, end: getLastDay(getMonth(today)) }],
      hasUnresolvedPeriod,
    };
  }
  return { periods, hasUnresolvedPeriod };
}
