import { MINUTES_PER_HOUR } from '../../../../src/domain/calendar/dayOrTime';
import type { Repeat } from '../../../../src/domain/calendar/repeat';
import { consumeMatches } from '../matchPatterns';
import type { Duration } from '../readSlots';
import type { Utterance } from '../utterance';
import {
  consumeBusinessDay,
  consumeCalendarDate,
  consumeDateOffsets,
  consumeDayOfMonth,
  consumeWeekday,
  type DateExpression,
} from './consumeDate';
import { consumeDuration } from './consumeDuration';
import { consumeRepeat } from './consumeRepeat';
import { consumeRepeatEnd, consumeStartMonth, type RepeatEnd } from './consumeRepeatBounds';
import { consumeTime, findDayPart, type SpokenTime } from './consumeTime';

/** Everything that a sentence says about when something happens. */
export interface SpokenSchedule {
  date: DateExpression;
  time: SpokenTime | null;
  /** Set by "in 20 minutes". */
  minutesFromNow?: number;
  repeat: Repeat | null;
  repeatEnd?: RepeatEnd;
}

function applyDuration(schedule: SpokenSchedule, { count, unit }: Duration): SpokenSchedule {
  if (unit === 'minute') return { ...schedule, minutesFromNow: count };
  if (unit === 'hour') return { ...schedule, minutesFromNow: count * MINUTES_PER_HOUR };
  return { ...schedule, date: { ...schedule.date, [`${unit}Offset`]: count } };
}

/** Each step takes numbers that a later one would misread, so the order matters. */
export function consumeSchedule(utterance: Utterance, country?: string): SpokenSchedule {
  const dayPart = findDayPart(utterance);
  const repeat = consumeRepeat(utterance);
  const repeatEnd = repeat ? consumeRepeatEnd(utterance, repeat) : undefined;
  const calendarDate = consumeBusinessDay(utterance) ?? consumeCalendarDate(utterance, country);
  const startMonthNumber = repeat ? consumeStartMonth(utterance) : undefined;
  const duration = consumeDuration(utterance);
  const time = consumeTime(utterance, dayPart);
  const dayOfMonth = calendarDate.dayOfMonth ?? consumeDayOfMonth(utterance);
  const offsets = consumeDateOffsets(utterance);
  const weekday = consumeWeekday(utterance);
  for (const patterns of Object.values(utterance.vocabulary.times.dayParts)) {
    consumeMatches(utterance, patterns);
  }

  const startDate = startMonthNumber && {
    monthNumber: startMonthNumber,
    dayOfMonth: dayOfMonth ?? 1,
  };
  const date = { ...calendarDate, ...offsets, ...weekday, dayOfMonth, ...startDate };
  const schedule = { date, time, repeat, repeatEnd };
  return duration ? applyDuration(schedule, duration) : schedule;
}
