import { LAST_DAY_OF_MONTH } from '../../../../src/domain/calendar/repeat';
import { consumeFirstMatch, consumeNumberedMatch } from '../matchPatterns';
import { readInteger, readMonthNumber, readWeekdays } from '../readSlots';
import type { Utterance } from '../utterance';

export type Direction = 'past' | 'future';

/** The parts of a date as they were said. "Friday next week" has `weekday` and `weekOffset`. */
export interface DateExpression {
  year?: number;
  monthNumber?: number;
  /** 1 to 31, or `LAST_DAY_OF_MONTH`. */
  dayOfMonth?: number;
  /** `dayOfMonth` counts only Monday to Friday. */
  isBusinessDay?: boolean;
  /** 0 is Sunday. */
  weekday?: number;
  /** Set by "last Friday" and "next Friday". */
  weekdayDirection?: Direction;
  dayOffset?: number;
  weekOffset?: number;
  monthOffset?: number;
  yearOffset?: number;
}

const SATURDAY = 6;
const ISO_DATE = '{year}-{month_number}-{day_number}';

/** Consumes a day with its month: "January 5th", "27/11", "1月5日". */
export function consumeCalendarDate(utterance: Utterance, country = 'US'): DateExpression {
  const { vocabulary } = utterance;
  const dayFirstDate = country === 'US' ? undefined : vocabulary.dates.dayFirstDate;
  const match =
    consumeFirstMatch(utterance, ISO_DATE) ??
    consumeFirstMatch(utterance, dayFirstDate ?? '') ??
    consumeFirstMatch(utterance, vocabulary.dates.calendarDate);
  if (!match) return {};
  return {
    year: readInteger(match.slots.year),
    monthNumber: readMonthNumber(match.slots, vocabulary),
    dayOfMonth: readInteger(match.slots.day),
  };
}

/** Consumes "the fifth business day" and "the last working day". */
export function consumeBusinessDay(utterance: Utterance): DateExpression | null {
  const match = consumeFirstMatch(utterance, utterance.vocabulary.dates.businessDay);
  if (!match) return null;
  return { dayOfMonth: readInteger(match.slots.day) ?? LAST_DAY_OF_MONTH, isBusinessDay: true };
}

/** Consumes "yesterday", "next week", "last month" and "this year". */
export function consumeDateOffsets(utterance: Utterance): DateExpression {
  const { dates } = utterance.vocabulary;
  return {
    dayOffset: consumeNumberedMatch(utterance, dates.dayOffsets)?.value,
    weekOffset: consumeNumberedMatch(utterance, dates.weekOffsets)?.value,
    monthOffset: consumeNumberedMatch(utterance, dates.monthOffsets)?.value,
    yearOffset: consumeNumberedMatch(utterance, dates.yearOffsets)?.value,
  };
}

/** Consumes "on the 20th" and "at the end of the month". */
export function consumeDayOfMonth(utterance: Utterance): number | undefined {
  const { dates } = utterance.vocabulary;
  const match = consumeFirstMatch(utterance, dates.dayOfMonth);
  if (match) return readInteger(match.slots.day);
  if (consumeFirstMatch(utterance, dates.monthEnd)) return LAST_DAY_OF_MONTH;
  return consumeFirstMatch(utterance, dates.monthStart) ? 1 : undefined;
}

export function consumeWeekday(utterance: Utterance): DateExpression {
  const { vocabulary } = utterance;
  const alternatives = [
    { patterns: vocabulary.dates.previousWeekday, weekdayDirection: 'past' },
    { patterns: vocabulary.dates.nextWeekday, weekdayDirection: 'future' },
    { patterns: vocabulary.dates.weekday, weekdayDirection: undefined },
  ] as const;
  for (const { patterns, weekdayDirection } of alternatives) {
    const match = consumeFirstMatch(utterance, patterns);
    if (match) return { weekday: readWeekdays(match.slots, vocabulary)[0], weekdayDirection };
  }
  return consumeFirstMatch(utterance, vocabulary.dates.weekend) ? { weekday: SATURDAY } : {};
}
