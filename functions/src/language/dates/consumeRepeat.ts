import { MAX_INTERVAL, type Frequency } from '../../../../src/domain/calendar/recurrenceRule';
import type { Repeat } from '../../../../src/domain/calendar/repeat';
import { consumeFirstMatch, consumeMatches, type Slots } from '../matchPatterns';
import { readDuration, readWeekdays } from '../readSlots';
import type { Utterance } from '../utterance';
import type { RecurrenceVocabulary, TimeUnit, Vocabulary } from '../vocabulary';

type RepeatByRule = Partial<Record<keyof RecurrenceVocabulary, Repeat>>;

/** These precede the intervals, because "a cada 15 dias" means two weeks. */
const SPECIAL_REPEATS: RepeatByRule = {
  twiceMonthly: { frequency: 'monthly', monthDays: [1, 15] },
  workdays: { frequency: 'weekly', weekdays: [1, 2, 3, 4, 5] },
  fortnightly: { frequency: 'weekly', interval: 2 },
  quarterly: { frequency: 'monthly', interval: 3 },
};

/** Monthly precedes daily, because "todo dia 5" contains "todo dia". */
const PLAIN_REPEATS: RepeatByRule = {
  monthly: { frequency: 'monthly' },
  weekly: { frequency: 'weekly' },
  yearly: { frequency: 'yearly' },
  daily: { frequency: 'daily' },
};

const FREQUENCY_BY_UNIT: Partial<Record<TimeUnit, Frequency>> = {
  day: 'daily',
  week: 'weekly',
  month: 'monthly',
  year: 'yearly',
};

function readRepeatDays(slots: Slots, vocabulary: Vocabulary): Partial<Repeat> {
  if (slots.day !== undefined) {
    const monthDays = new Set([Number(slots.day), Number(slots.secondDay ?? slots.day)]);
    return { monthDays: [...monthDays].sort((left, right) => left - right) };
  }
  const weekdays = [...new Set(readWeekdays(slots, vocabulary))];
  return weekdays.length > 0 ? { weekdays } : {};
}

function consumeInterval(utterance: Utterance): Repeat | null {
  const match = consumeFirstMatch(utterance, utterance.vocabulary.recurrence.interval);
  if (!match) return null;
  const { count, unit } = readDuration(match.slots, utterance.vocabulary);
  const frequency = FREQUENCY_BY_UNIT[unit];
  return frequency && count >= 1 && count <= MAX_INTERVAL ? { frequency, interval: count } : null;
}

function consumeFixedRepeat(utterance: Utterance, repeatByRule: RepeatByRule): Repeat | null {
  const { vocabulary } = utterance;
  const entries = Object.entries(repeatByRule) as [keyof RecurrenceVocabulary, Repeat][];
  for (const [rule, repeat] of entries) {
    const matches = consumeMatches(utterance, vocabulary.recurrence[rule]);
    if (matches.length === 0) continue;
    return matches.reduce<Repeat>(
      (result, { slots }) => ({ ...result, ...readRepeatDays(slots, vocabulary) }),
      repeat,
    );
  }
  return null;
}

/** Consumes "every Friday", "monthly" and the like. A separate day of the month is left for the date. */
export function consumeRepeat(utterance: Utterance): Repeat | null {
  return (
    consumeFixedRepeat(utterance, SPECIAL_REPEATS) ??
    consumeInterval(utterance) ??
    consumeFixedRepeat(utterance, PLAIN_REPEATS)
  );
}
