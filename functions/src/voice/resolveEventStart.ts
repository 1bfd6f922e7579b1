import {
  addMinutes,
  getDayPart,
  getMinuteOfDay,
  getTimePart,
  MINUTES_PER_DAY,
  type DayOrTime,
} from '../../../src/domain/calendar/dayOrTime';
import { expandRecurrence } from '../../../src/domain/calendar/expandRecurrence';
import { buildRrule, type Repeat } from '../../../src/domain/calendar/repeat';
import { addDays, type Day } from '../../../src/domain/dates/day';
import type { LocalDateTime } from '../../../src/domain/dates/timeZone';
import type { VoiceEventDraft } from '../../../src/domain/voice/voiceDraft';
import type { SpokenSchedule } from '../language/dates/consumeSchedule';
import { MINUTES_PER_HALF_DAY, type SpokenTime } from '../language/dates/consumeTime';
import { resolveDate } from '../language/dates/resolveDate';
import { resolveRepeatEnd } from './resolveRepeatEnd';

type EventStart = Pick<VoiceEventDraft, 'date' | 'time' | 'rrule' | 'warning'>;

/** Every daily, weekly and monthly rule has an occurrence within this many days. */
const SEARCH_DAY_COUNT = 62;

function combineDayAndTime(day: Day, time: SpokenTime | null): DayOrTime {
  return time ? addMinutes(`${day}T00:00`, time.minuteOfDay) : day;
}

function toEventStart(start: DayOrTime, rrule: string | null): EventStart {
  return { date: getDayPart(start), time: getTimePart(start) || null, rrule };
}

/** At 10:00, "at 8" is 20:00 today and "at 8 am" is tomorrow. */
function resolveSingleStart(
  day: Day | null,
  time: SpokenTime | null,
  now: LocalDateTime,
): DayOrTime {
  const today = getDayPart(now);
  const start = combineDayAndTime(day ?? today, time);
  if (!time || getDayPart(start) !== today || start >= now) return start;

  const isLaterToday = time.minuteOfDay + MINUTES_PER_HALF_DAY > getMinuteOfDay(now);
  if (time.isAmbiguous && time.minuteOfDay < MINUTES_PER_HALF_DAY && isLaterToday) {
    return addMinutes(start, MINUTES_PER_HALF_DAY);
  }
  return day === null ? addMinutes(start, MINUTES_PER_DAY) : start;
}

/** Moves the days that were read as a date into the rule: "every month [on the 31st]". */
function completeRepeat(repeat: Repeat, { date }: SpokenSchedule): Repeat {
  const { weekday, dayOfMonth, monthNumber } = date;
  if (repeat.frequency === 'weekly' && !repeat.weekdays && weekday !== undefined) {
    return { ...repeat, weekdays: [weekday] };
  }
  const isDayOfRule = repeat.frequency === 'monthly' && !repeat.monthDays && !date.isBusinessDay;
  if (isDayOfRule && dayOfMonth !== undefined && (monthNumber === undefined || dayOfMonth < 0)) {
    return { ...repeat, monthDays: [dayOfMonth] };
  }
  return repeat;
}

function findFirstOccurrence(
  repeat: Repeat,
  schedule: SpokenSchedule,
  now: LocalDateTime,
): DayOrTime {
  const today = getDayPart(now);
  const spokenDay = resolveDate(schedule.date, today, 'future');
  const earliestDay = spokenDay ?? today;
  const earliestStart = combineDayAndTime(earliestDay, schedule.time);
  const hasOwnDays = Boolean(repeat.weekdays ?? repeat.monthDays);
  const isAnchored = !hasOwnDays && (repeat.frequency !== 'daily' || !schedule.time);
  if (isAnchored) return earliestStart;

  const candidates = expandRecurrence({
    rrule: buildRrule({ ...repeat, interval: 1 }, earliestStart),
    start: earliestStart,
    rangeStart: earliestDay,
    rangeEnd: addDays(earliestDay, SEARCH_DAY_COUNT),
    limit: 2,
  });
  const startsToday = schedule.date.dayOffset === 0;
  return candidates.find((candidate) => startsToday || candidate > now) ?? earliestStart;
}

function resolveRepeatingStart(
  repeat: Repeat,
  schedule: SpokenSchedule,
  now: LocalDateTime,
): EventStart {
  const start = findFirstOccurrence(repeat, schedule, now);
  const endDay = schedule.repeatEnd && resolveRepeatEnd(schedule.repeatEnd, repeat, start);
  const eventStart = toEventStart(start, buildRrule({ ...repeat, endDay }, start));
  // The calendar has no rule for business days, so the series keeps the first one's day of the month.
  return schedule.date.isBusinessDay ? { ...eventStart, warning: 'business-day' } : eventStart;
}

/** Returns the first occurrence after `now` and the rule for the later ones. */
export function resolveEventStart(schedule: SpokenSchedule, now: LocalDateTime): EventStart {
  const { date, time, repeat, minutesFromNow } = schedule;
  if (minutesFromNow !== undefined && minutesFromNow > 0) {
    return toEventStart(addMinutes(now, minutesFromNow), null);
  }
  // The calendar has no rule for "the first Monday of each month".
  const isUnsupported =
    repeat?.frequency === 'monthly' && date.weekday !== undefined && date.monthNumber === undefined;
  if (repeat && !isUnsupported) {
    return resolveRepeatingStart(completeRepeat(repeat, schedule), schedule, now);
  }
  const day = resolveDate(
    isUnsupported ? { weekday: date.weekday } : date,
    getDayPart(now),
    'future',
  );
  const eventStart = toEventStart(resolveSingleStart(day, time, now), null);
  return isUnsupported ? { ...eventStart, warning: 'unsupported-repeat' } : eventStart;
}
