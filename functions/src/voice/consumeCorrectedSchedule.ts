import { MINUTES_PER_DAY } from '../../../src/domain/calendar/dayOrTime';
import type { DateExpression } from '../language/dates/consumeDate';
import { consumeSchedule, type SpokenSchedule } from '../language/dates/consumeSchedule';
import { MINUTES_PER_HALF_DAY, type SpokenTime } from '../language/dates/consumeTime';
import { findMatches } from '../language/matchPatterns';
import { consumeSpan, type Span, type Utterance } from '../language/utterance';
import type { Patterns } from '../language/vocabulary';

function omitUndefined(date: DateExpression): DateExpression {
  return Object.fromEntries(Object.entries(date).filter(([, value]) => value !== undefined));
}

function hasDate({ date }: SpokenSchedule): boolean {
  return Object.keys(omitUndefined(date)).length > 0;
}

/** "March 3rd, no, the 4th" keeps its month. "Tomorrow, no, Friday" keeps nothing. */
function correctDate(earlierDate: DateExpression, laterDate: DateExpression): DateExpression {
  const [earlier, later] = [omitUndefined(earlierDate), omitUndefined(laterDate)];
  return Object.keys(later).every((key) => key in earlier) ? { ...earlier, ...later } : later;
}

/** "7 pm, no, 8" takes the 8 o'clock that is nearer to the first time. */
function correctTime(earlier: SpokenTime | null, later: SpokenTime | null): SpokenTime | null {
  if (!earlier || !later?.isAmbiguous) return later ?? earlier;
  const isNearer = Math.abs(later.minuteOfDay - earlier.minuteOfDay) <= MINUTES_PER_HALF_DAY / 2;
  const otherMinute = (later.minuteOfDay + MINUTES_PER_HALF_DAY) % MINUTES_PER_DAY;
  return earlier.isAmbiguous || isNearer ? later : { ...later, minuteOfDay: otherMinute };
}

function copyWithout(utterance: Utterance, span: Span): Utterance {
  const copy = { ...utterance };
  consumeSpan(copy, span);
  return copy;
}

/** Like `consumeSchedule`, but a date or time after "no wait" replaces the one before it. */
export function consumeCorrectedSchedule(
  utterance: Utterance,
  correctionPatterns: Patterns,
  country: string,
): SpokenSchedule {
  const corrections = findMatches(utterance, correctionPatterns);
  const correction = corrections.at(-1);
  if (!correction) return consumeSchedule(utterance, country);

  const head = copyWithout(utterance, { start: correction.start, end: utterance.text.length });
  const tail = copyWithout(utterance, { start: 0, end: correction.end });
  const earlier = consumeSchedule(head, country);
  const later = consumeSchedule(tail, country);
  const isCorrected = (hasDate(earlier) && hasDate(later)) || Boolean(earlier.time && later.time);
  if (!isCorrected) return consumeSchedule(utterance, country);

  utterance.text = head.text.slice(0, correction.start) + tail.text.slice(correction.start);
  corrections.forEach((span) => consumeSpan(utterance, span));
  return {
    ...earlier,
    date: correctDate(earlier.date, later.date),
    time: correctTime(earlier.time, later.time),
    repeat: later.repeat ?? earlier.repeat,
    repeatEnd: later.repeatEnd ?? earlier.repeatEnd,
  };
}
