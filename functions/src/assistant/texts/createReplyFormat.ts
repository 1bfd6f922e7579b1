import type { CategoryId } from '../../../../src/domain/categories/categoryIds';
import { getYear, type Day, type DayRange } from '../../../../src/domain/dates/day';
import { getNumberFormat } from '../../../../src/domain/money/getNumberFormat';
import { createYearPeriod } from '../../../../src/domain/spending/period';
import type { Language } from '../../../../src/domain/users/user';
import { getVocabulary } from '../../language/getVocabulary';
import type { ConceptId } from '../question/lexicon';
import { includesDay, isSameRange, isSingleMonth, isWholeMonths } from '../question/monthRanges';
import { REPLY_TEXTS, type ReplyKey } from './replyTexts';

export interface ReplyFormat {
  locale: string;
  /** Values are inserted in one pass, so braces in a goal's name stay text. */
  translate(key: ReplyKey, values?: Record<string, string | number>): string;
  explainConcept(concept: ConceptId): string;
  joinSentences(sentences: readonly (string | false)[]): string;
  formatList(items: readonly string[]): string;
  formatCategories(categories: readonly CategoryId[]): string;
  formatPercent(ratio: number): string;
  formatDay(day: Day): string;
  /** "December 2026" */
  formatRange(range: DayRange): string;
  /** "in December 2026", "so far in January 2027" */
  describeRange(range: DayRange): string;
}

const DATE_STYLES = {
  day: { day: 'numeric', month: 'short' },
  dayWithYear: { day: 'numeric', month: 'short', year: 'numeric' },
  month: { month: 'long', year: 'numeric' },
  shortMonth: { month: 'short', year: 'numeric' },
  year: { year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

// Constructing a formatter costs more than answering a question.
const dateFormats = new Map<string, Intl.DateTimeFormat>();

function formatDates(
  locale: string,
  style: keyof typeof DATE_STYLES,
  start: Day,
  end = start,
): string {
  const key = `${locale} ${style}`;
  const format =
    dateFormats.get(key) ??
    new Intl.DateTimeFormat(locale, { ...DATE_STYLES[style], timeZone: 'UTC' });
  dateFormats.set(key, format);
  const [startText, endText] = [start, end].map((day) => format.format(new Date(day)));
  return startText === endText ? `${startText}` : `${startText} – ${endText}`;
}

export function createReplyFormat(
  language: Language,
  country: string | undefined,
  today: Day,
): ReplyFormat {
  const { replies, categories: categoryNames, concepts } = REPLY_TEXTS[language];
  const { locale: defaultLocale, hasWordSpacing } = getVocabulary(language);
  const locale = country && hasWordSpacing ? `${language}-${country}` : defaultLocale;

  const translate: ReplyFormat['translate'] = (key, values = {}) =>
    replies[key].replace(/\{(\w+)\}/g, (placeholder, name: string) =>
      String(values[name] ?? placeholder),
    );
  const formatList = (items: readonly string[]): string =>
    new Intl.ListFormat(locale).format(items);
  const isYear = (range: DayRange): boolean =>
    isSameRange(range, createYearPeriod(getYear(range.start)));

  function formatRange(range: DayRange): string {
    const { start, end } = range;
    if (isYear(range)) return formatDates(locale, 'year', start);
    if (isSingleMonth(range)) return formatDates(locale, 'month', start);
    return formatDates(locale, isWholeMonths(range) ? 'shortMonth' : 'day', start, end);
  }

  function describeRange(range: DayRange): string {
    const shortKey = isSingleMonth(range) ? 'inMonth' : 'inRange';
    const period = translate(isYear(range) ? 'inYear' : shortKey, { period: formatRange(range) });
    return includesDay(range, today) && range.end > today ? translate('soFar', { period }) : period;
  }

  return {
    locale,
    translate,
    formatList,
    formatRange,
    describeRange,
    explainConcept: (concept) => concepts[concept],
    joinSentences: (sentences) =>
      sentences
        .filter((sentence) => sentence !== false)
        // An abbreviated month brings its own full stop.
        .map((sentence) => sentence.replace(/\.\.$/, '.'))
        .join(hasWordSpacing ? ' ' : ''),
    formatCategories: (categories) =>
      formatList(categories.map((category) => categoryNames[category])),
    formatPercent: (ratio) =>
      getNumberFormat(locale, { style: 'percent', maximumFractionDigits: 0 }).format(ratio),
    formatDay: (day) =>
      formatDates(locale, getYear(day) === getYear(today) ? 'day' : 'dayWithYear', day),
  };
}
