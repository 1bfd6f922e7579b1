import { LAST_DAY_OF_MONTH, type Repeat } from '../../../../src/domain/calendar/repeat';
import { consumeFirstMatch, findMatches, type Slots } from '../matchPatterns';
import { readDuration, readInteger, readMonthNumber, type Duration } from '../readSlots';
import { consumeSpan, type Utterance } from '../utterance';
import type { Vocabulary } from '../vocabulary';
import type { DateExpression } from './consumeDate';

/** "Until June", "for 24 months" or "12 payments". */
export type RepeatEnd =
  { lastDate: DateExpression } | { duration: Duration } | { occurrenceCount: number };

const DECEMBER = 12;

function readRepeatEnd(slots: Slots, vocabulary: Vocabulary): RepeatEnd {
  if (slots.unit !== undefined) return { duration: readDuration(slots, vocabulary) };
  if (slots.count !== undefined) return { occurrenceCount: Number(slots.count) };
  return {
    lastDate: {
      year: readInteger(slots.year),
      monthNumber: readMonthNumber(slots, vocabulary) ?? DECEMBER,
      dayOfMonth: readInteger(slots.day) ?? LAST_DAY_OF_MONTH,
    },
  };
}

/** Whether the match bounds the series. Otherwise it is the length or the due date of one occurrence. */
function isSeriesEnd(end: RepeatEnd, { frequency }: Repeat): boolean {
  if ('duration' in end) return !['minute', 'hour'].includes(end.duration.unit);
  return !('lastDate' in end) || frequency !== 'yearly' || end.lastDate.year !== undefined;
}

/** Call it before the calendar date is consumed, which would read "until June 30" as the start. */
export function consumeRepeatEnd(utterance: Utterance, repeat: Repeat): RepeatEnd | undefined {
  const { vocabulary } = utterance;
  for (const match of findMatches(utterance, vocabulary.recurrence.end)) {
    const end = readRepeatEnd(match.slots, vocabulary);
    if (!isSeriesEnd(end, repeat)) continue;
    consumeSpan(utterance, match);
    return end;
  }
  return undefined;
}

/** Consumes "starting in March" and returns the month's number. */
export function consumeStartMonth(utterance: Utterance): number | undefined {
  const match = consumeFirstMatch(utterance, utterance.vocabulary.recurrence.startMonth);
  return match ? readMonthNumber(match.slots, utterance.vocabulary) : undefined;
}
