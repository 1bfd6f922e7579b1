import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '../../../../src/domain/calendar/dayOrTime';
import {
  consumeFirstMatch,
  consumeNumberedMatch,
  findKeywords,
  hasMatch,
  type Slots,
} from '../matchPatterns';
import { readInteger } from '../readSlots';
import type { Utterance } from '../utterance';
import type { DayPart } from '../vocabulary';

export interface SpokenTime {
  /** Minutes after midnight. Midnight at the end of the day is 1,440. */
  minuteOfDay: number;
  /** Nothing said which half of the day is meant. */
  isAmbiguous: boolean;
  durationMinutes?: number;
}

export const MINUTES_PER_HALF_DAY = MINUTES_PER_DAY / 2;

// A 12-hour clock time below its limit is after midday or, at night, after midnight.
const AFTERNOON_LIMIT_HOUR = 7;
const NOON_LIMIT_HOUR = 10;
const NIGHT_LIMIT_HOUR = 5;

const BARE_CLOCK = `(?<=\\0 )(?=[0-9]){hour} ([ey] )?{minute_digits}(?<=[05]),
  (?<=\\0 )(?=(1[0-2]|[1-9])(?![\\s\\S])){hour}`;

export function findDayPart(utterance: Utterance): DayPart | undefined {
  const { dayParts, morningHints, eveningHints } = utterance.vocabulary.times;
  const [match] = findKeywords(utterance, dayParts);
  if (match) return match.key;
  if (hasMatch(utterance, morningHints)) return 'morning';
  return hasMatch(utterance, eveningHints) ? 'afternoon' : undefined;
}

function getHalfDayCount(clockMinutes: number, dayPart: DayPart | undefined): number {
  const hour = clockMinutes / MINUTES_PER_HOUR;
  switch (dayPart) {
    case 'morning':
      return 0;
    case 'noon':
      return hour < NOON_LIMIT_HOUR ? 1 : 0;
    case 'afternoon':
      return 1;
    case 'evening':
      return hour < 1 ? 2 : 1;
    case 'night':
      return hour < NIGHT_LIMIT_HOUR ? 2 : 1;
    case undefined:
      return hour < AFTERNOON_LIMIT_HOUR ? 1 : 0;
  }
}

function readMeridiem(meridiem: string | undefined): DayPart | undefined {
  if (meridiem === undefined) return undefined;
  return meridiem.startsWith('a') ? 'morning' : 'afternoon';
}

function readClock(
  slots: Slots,
  minuteOffset: number,
  spokenPart: DayPart | undefined,
): SpokenTime {
  const hour = readInteger(slots.hour) ?? 0;
  const minutes = hour * MINUTES_PER_HOUR + minuteOffset;
  const is24Hour = hour > 12 || (slots.hour?.startsWith('0') && slots.meridiem === undefined);
  if (is24Hour) return { minuteOfDay: Math.max(0, minutes), isAmbiguous: false };

  const dayPart = readMeridiem(slots.meridiem) ?? spokenPart;
  const clockMinutes = minutes % MINUTES_PER_HALF_DAY;
  const minuteOfDay = clockMinutes + getHalfDayCount(clockMinutes, dayPart) * MINUTES_PER_HALF_DAY;
  return { minuteOfDay, isAmbiguous: dayPart === undefined };
}

/** "From 7 to 8 pm" starts in the half of the day that puts it just before its end. */
function readRange(slots: Slots, dayPart: DayPart | undefined): SpokenTime {
  const start = readClock(slots, Number(slots.minute ?? 0), dayPart);
  const endSlots = { hour: slots.endHour, meridiem: slots.endMeridiem };
  const end = readClock(endSlots, Number(slots.endMinute ?? 0), undefined);
  const period = start.isAmbiguous || end.isAmbiguous ? MINUTES_PER_HALF_DAY : MINUTES_PER_DAY;
  const durationMinutes = (end.minuteOfDay - start.minuteOfDay + 2 * MINUTES_PER_DAY) % period;
  const startsFromEnd = start.isAmbiguous && !end.isAmbiguous && end.minuteOfDay >= durationMinutes;
  return startsFromEnd
    ? { minuteOfDay: end.minuteOfDay - durationMinutes, isAmbiguous: false, durationMinutes }
    : { ...start, durationMinutes };
}

function consumeNamedTime(utterance: Utterance): SpokenTime | null {
  const { noon, halfPastNoon = '', midnight } = utterance.vocabulary.times;
  const match = consumeNumberedMatch(utterance, {
    [MINUTES_PER_HALF_DAY]: noon,
    [MINUTES_PER_HALF_DAY + 30]: halfPastNoon,
    [MINUTES_PER_DAY]: midnight,
  });
  return match && { minuteOfDay: match.value, isAmbiguous: false };
}

/** Consumes the "9 30" of "tomorrow 9 30". Call it after the date, when the numbers cannot be money. */
export function consumeBareTime(utterance: Utterance, dayPart?: DayPart): SpokenTime | null {
  const match = consumeFirstMatch(utterance, BARE_CLOCK);
  return match && readClock(match.slots, Number(match.slots.minute ?? 0), dayPart);
}

/** Consumes a time of day. `dayPart` comes from `findDayPart`, before anything is consumed. */
export function consumeTime(utterance: Utterance, dayPart?: DayPart): SpokenTime | null {
  const { times } = utterance.vocabulary;
  const range = consumeFirstMatch(utterance, times.range);
  if (range) return readRange(range.slots, dayPart);

  const fraction = consumeNumberedMatch(utterance, times.minuteOffsets);
  if (fraction) return readClock(fraction.slots, fraction.value, dayPart);

  const before = consumeFirstMatch(utterance, times.minutesBefore);
  if (before) return readClock(before.slots, -Number(before.slots.minute), dayPart);

  const clock = consumeFirstMatch(utterance, times.clock);
  if (clock) return readClock(clock.slots, Number(clock.slots.minute ?? 0), dayPart);
  return consumeNamedTime(utterance);
}
