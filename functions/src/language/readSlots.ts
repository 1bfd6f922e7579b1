import { splitEntries } from './foldText';
import { findKeywords, type Slots } from './matchPatterns';
import type { OrderedWords, TimeUnit, Vocabulary } from './vocabulary';

const keyedWordsByList = new Map<OrderedWords, Record<string, string>>();

/** Returns the 1-based position in `words` of each entry that `text` names. */
function listPositions(text: string, words: OrderedWords, vocabulary: Vocabulary): number[] {
  const keyedWords =
    keyedWordsByList.get(words) ??
    Object.fromEntries(splitEntries(words).map((forms, index) => [index + 1, `(${forms})s?`]));
  keyedWordsByList.set(words, keyedWords);
  return findKeywords({ text, vocabulary }, keyedWords).map(({ key }) => Number(key));
}

/** Reads a slot that holds digits or an article, which counts as 1. */
export function readInteger(text: string | undefined): number | undefined {
  if (text === undefined) return undefined;
  return /^[0-9]/.test(text) ? Number(text) : 1;
}

/** Returns 1 for January to 12 for December. */
export function readMonthNumber(slots: Slots, vocabulary: Vocabulary): number | undefined {
  if (slots.month === undefined) return readInteger(slots.monthNumber);
  return listPositions(slots.month, vocabulary.dates.months, vocabulary)[0];
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function readWeekdays(slots: Slots, vocabulary: Vocabulary): number[] {
  const { weekdays, weekdayInitials = '' } = vocabulary.dates;
  const text = slots.weekdayInitials ?? slots.weekdays ?? slots.weekday ?? '';
  const words = slots.weekdayInitials === undefined ? weekdays : weekdayInitials;
  return listPositions(text, words, vocabulary).map((position) => position % 7);
}

export interface Duration {
  count: number;
  unit: TimeUnit;
}

/** Reads `{count}` and `{unit}`. The count defaults to 1 and the unit to days. */
export function readDuration({ count, unit = '' }: Slots, vocabulary: Vocabulary): Duration {
  const [match] = findKeywords({ text: unit, vocabulary }, vocabulary.dates.units);
  return { count: readInteger(count) ?? 1, unit: match?.key ?? 'day' };
}
