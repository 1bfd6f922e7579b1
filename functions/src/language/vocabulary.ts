import type { CategoryId } from '../../../src/domain/categories/categoryIds';

/**
 * A comma-separated list of patterns, written with accents and matched without case or accents.
 * A pattern is a regular expression that matches whole words, with these differences:
 * `@` is one letter, `*` is any letters, `…` is a gap of up to 40 characters, a space is optional, `.` and `$` are
 * literal, and `{name}` is a slot from slots.ts. Patterns see number words as digits.
 */
export type Patterns = string;

/** A comma-separated list whose index gives the value. `|` separates the forms of one entry. */
export type OrderedWords = string;

export type TimeUnit = 'minute' | 'hour' | 'day' | 'week' | 'month' | 'year';
export type DayPart = 'morning' | 'noon' | 'afternoon' | 'evening' | 'night';

export interface NumberVocabulary {
  /** 0, 1, 2 and so on. */
  units: OrderedWords;
  /** 20, 30 and so on. */
  tens?: OrderedWords;
  /** 200, 300 and so on, where these are irregular. */
  hundreds?: OrderedWords;
  /** 1st, 2nd and so on. */
  ordinals?: OrderedWords;
  /** 20th and 30th. */
  ordinalTens?: OrderedWords;
  multipliers: Record<number, string>;
  /** Slang for a note, such as "tenner", and the word for a half. */
  irregulars?: Record<number, string>;
  /** Words that are a number only after a multiplier: the "meio" of "dois mil e meio". */
  multiplierHalf?: string;
  /** The word inside a number: "a hundred and five". */
  connector?: string;
  /** Words that mean 1 only before a unit or a currency. */
  articles?: string;
  /** Words that contain a numeral and are not numbers. */
  exclusions?: Patterns;
  /** "fünfundsechzig". */
  hasUnitsBeforeTens?: boolean;
  /** "soixante-douze". */
  hasVigesimalTens?: boolean;
  /** "1 199". */
  hasSpaceGrouping?: boolean;
  /** After a multiplier of at least this value, one digit counts tenths of it: 一万二 is 12,000. */
  minAbbreviatedMultiplier?: number;
}

export interface MoneyVocabulary {
  /** Keyed by an ISO 4217 code or by a currency family from resolveCurrency.ts. */
  currencies: Record<string, Patterns>;
  /** Amounts with a currency or a minor unit, beyond the forms that all languages share. */
  amounts: Patterns;
  /** Amounts in two parts with no currency: "twelve fifty". */
  bareAmounts: Patterns;
}

export interface DateVocabulary {
  months: OrderedWords;
  /** Monday first. */
  weekdays: OrderedWords;
  /** Monday first. They name weekdays only in a run: 月水金. */
  weekdayInitials?: OrderedWords;
  units: Record<TimeUnit, Patterns>;
  /** Each of these four is keyed by the offset from today. */
  dayOffsets: Record<number, Patterns>;
  weekOffsets: Record<number, Patterns>;
  monthOffsets: Record<number, Patterns>;
  yearOffsets: Record<number, Patterns>;
  calendarDate: Patterns;
  /** Takes precedence outside the United States, where 3/4 is the 3rd of April. */
  dayFirstDate?: Patterns;
  dayOfMonth: Patterns;
  /** "The fifth business day". A pattern without `{day}` is the last one of the month. */
  businessDay: Patterns;
  monthStart: Patterns;
  monthEnd: Patterns;
  pastDuration: Patterns;
  futureDuration: Patterns;
  previousWeekday: Patterns;
  nextWeekday: Patterns;
  weekday: Patterns;
  weekend: Patterns;
}

export interface TimeVocabulary {
  dayParts: Record<DayPart, Patterns>;
  /** Words that imply a day part and stay in the title: "dinner". */
  morningHints: Patterns;
  eveningHints: Patterns;
  range: Patterns;
  /** Keyed by the minutes to add to `{hour}`: "halb drei" is -30. */
  minuteOffsets: Record<number, Patterns>;
  /** `{minute}` minutes before `{hour}`. */
  minutesBefore: Patterns;
  clock: Patterns;
  noon: Patterns;
  halfPastNoon?: Patterns;
  midnight: Patterns;
  /** Keyed by the minutes from now: "in half an hour" is 30. */
  fractionalHours: Record<number, Patterns>;
}

export interface RecurrenceVocabulary {
  /** What joins the weekdays of a list. */
  listConnector: string;
  twiceMonthly: Patterns;
  workdays: Patterns;
  fortnightly: Patterns;
  quarterly: Patterns;
  interval: Patterns;
  weekly: Patterns;
  monthly: Patterns;
  yearly: Patterns;
  daily: Patterns;
  /** "Starting in March". */
  startMonth: Patterns;
  /** A last month or day, a `{count}` of `{unit}` or of occurrences, or without slots the year's end. */
  end: Patterns;
}

export interface Vocabulary {
  /** Decides how digits with separators are read. */
  locale: string;
  hasWordSpacing: boolean;
  /** The main noun of a phrase comes last: ホテルまでのタクシー is a taxi. */
  isHeadFinal?: boolean;
  numbers: NumberVocabulary;
  money: MoneyVocabulary;
  dates: DateVocabulary;
  times: TimeVocabulary;
  recurrence: RecurrenceVocabulary;
  categories: Record<Exclude<CategoryId, 'other'>, Patterns>;
}
