import { splitEntries } from './foldText';
import type { Patterns, Vocabulary } from './vocabulary';

/** Follows the digits of an ordinal that was spoken as a word. */
export const ORDINAL_MARK = '°';

const NUMBER_START = '(?<![0-9])(?<![0-9][.,:])';
const NUMBER_END = '(?![0-9]|[.,][0-9])';
const DAY = '3[01]|[12][0-9]|0?[1-9]';
const HOUR = '2[0-4]|[01]?[0-9]';
const MINUTE = '[0-5]?[0-9]';
const ORDINAL_SUFFIX = `(?:${ORDINAL_MARK}|st|nd|rd|th|er|o|ten)`;
const MERIDIEM = '[ap] ?\\.? ?m(?: ?\\.)?|(?<=[0-9])[ap]';

/** Currency symbols and codes, which every language writes alike. */
export const CURRENCY_SYMBOLS: Record<string, Patterns> = {
  BRL: 'r$, brl',
  USD: 'us$, u$s, usd',
  CAD: 'ca?$, cad',
  AUD: 'au$, aud',
  HKD: 'hk$, hkd',
  MXN: 'mx$, mxn',
  EUR: '€, eur',
  GBP: '£, gbp',
  INR: '₹, inr',
  KRW: '₩, krw',
  JPY: 'jpy',
  CNY: 'cny, rmb',
  CHF: 'chf',
  dollarSign: '$',
  yenSign: '¥',
};

/**
 * Returns the regular expression source of every slot, keyed by slot name.
 * `toSource` translates a list of patterns that has no slots.
 */
export function createSlotSources(
  { numbers, money, dates, recurrence }: Vocabulary,
  toSource: (patterns: Patterns) => string,
): Record<string, string> {
  const joinLists = (lists: Record<string, Patterns>): string =>
    toSource(Object.values(lists).join(','));
  const articles = splitEntries(numbers.articles ?? '').map((words) => `|${words}`);
  const weekday = toSource(dates.weekdays);
  const weekdaySeparator = `s?[ ,、・]{0,2}(?:${toSource(recurrence.listConnector)})? ?`;

  return {
    amount: `${NUMBER_START}(?<amount>[0-9]{1,18}(?:[.,][0-9]{1,3}){0,6}${articles.join('')})${NUMBER_END}`,
    cents: `${NUMBER_START}(?<cents>[0-9]{1,2})${NUMBER_END}`,
    two_digits: `${NUMBER_START}(?<cents>[0-9]{2})(?![0-9]|[.,:/][0-9]|${ORDINAL_SUFFIX}(?![a-z]))`,
    fraction: `(?<fraction>[0-9]{1,2})${NUMBER_END}`,
    tenths: `(?<fraction>[0-9])${NUMBER_END}`,
    // Matches nothing. It marks a pattern that adds half a unit to its amount.
    half: '(?<half>)',
    symbol: `(?<currency>${joinLists(CURRENCY_SYMBOLS)})`,
    currency: `(?<currency>${joinLists(money.currencies)}|${joinLists(CURRENCY_SYMBOLS)})`,
    count: `${NUMBER_START}(?<count>[0-9]{1,3}${articles.join('')})${NUMBER_END}`,
    unit: `(?<unit>${joinLists(dates.units)})`,
    day: `${NUMBER_START}(?<day>${DAY})(?:${ORDINAL_SUFFIX}|${NUMBER_END}(?!:[0-9]))`,
    second_day: `${NUMBER_START}(?<secondDay>${DAY})(?:${ORDINAL_SUFFIX}|${NUMBER_END})`,
    ordinal: `${NUMBER_START}(?<day>${DAY})${ORDINAL_SUFFIX}`,
    day_number: `${NUMBER_START}(?<day>${DAY})(?![0-9])`,
    month_number: '(?<![0-9])(?<monthNumber>1[0-2]|0?[1-9])(?![0-9])',
    month: `(?<month>${toSource(dates.months)})`,
    year: ',? ?(?<![0-9])(?<year>20[1-4][0-9])(?![0-9])',
    weekday: `(?<weekday>${weekday})`,
    weekdays: `(?<weekdays>(?:${weekday})(?:${weekdaySeparator}(?:${weekday})){0,6})`,
    weekday_initials: `(?<weekdayInitials>(?:(?:${toSource(dates.weekdayInitials ?? '')})[・、と]?){2,7})`,
    hour: `${NUMBER_START}(?<hour>${HOUR}${articles.join('')})(?![0-9${ORDINAL_MARK}]|,[0-9]|\\.[0-9]{3})`,
    minute: `(?<![0-9])(?<minute>${MINUTE})(?![0-9${ORDINAL_MARK}]|[.,][0-9])`,
    minute_digits: `(?<![0-9])(?<minute>[0-5][0-9])(?![0-9${ORDINAL_MARK}]|[.,][0-9])`,
    meridiem: `(?<meridiem>${MERIDIEM})`,
    end_hour: `(?<![0-9])(?<endHour>${HOUR})(?![0-9])`,
    end_minute: `(?<endMinute>${MINUTE})(?![0-9])`,
    end_meridiem: `(?<endMeridiem>${MERIDIEM})`,
  };
}
