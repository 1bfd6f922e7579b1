import { MS_PER_DAY } from '../../../../../src/domain/dates/day';
import type { DateOrder } from '../../../../../src/domain/statements/parseResult';
import { foldLabel } from '../vocabulary/terms';
import { findMonthNumber } from './monthNames';

export interface DateParts {
  year?: number;
  month: number;
  day: number;
}

/** What a cell means in each date order in which it is a valid date. */
export type DateReadings = Partial<Record<DateOrder, DateParts>>;

const MAX_CELL_LENGTH = 48;
const MIN_YEAR = 1970;
const MAX_YEAR = 2099;
const BUDDHIST_ERA_OFFSET = 543;
const MINGUO_ERA_OFFSET = 1911;
const REIWA_ERA_OFFSET = 2018;
const SPREADSHEET_EPOCH_MS = Date.UTC(1899, 11, 30);

const TIME =
  /(?:T|[\s,-]+(?:at |às |um |à )?)\d{1,2}[:h]\d{2}(?::\d{2}(?:[.,]\d+)?)?\s*(?:[ap]\.?m\.?)?\s*(?:Z|[A-Z]{2,4}|Uhr)?\s*(?:[+-]\d{2}:?\d{0,2})?$/i;
const WEEKDAY =
  /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*[.,]*\s+|^\p{L}[\p{L}-]+\.?,\s+|^\p{L}{2}\.?\s+(?=\d+\.\d)|\s*\(\p{L}{1,3}\)$/iu;
const NUMERIC_DATE = /^(\d{1,4}) ?([-/.]| (?=\d+ \d)) ?(\d{1,2})(?: ?(?:\2|') ?(\d{1,4}))?\.?$/;
const REFERENCE_AFTER_DATE = /(?<=^\d\d[-/.]\d\d[-/.]\d{4}) \d[\d -]*$/;
const CJK_DATE = /^(?:(\d{2,4}) ?[年년] ?)?(\d{1,2}) ?[月월] ?(\d{1,2}) ?[日일]?$/;
const REIWA_YEAR = /^(?:令和|R) ?(\d{1,2})(?=[年./])/;
const FILLER_WORD = /^(?:de|del|of|st|nd|rd|th|er|o|г|r)$/;

function expandYear(year: number): number {
  if (year < 100) return year + (year < 70 ? 2000 : 1900);
  if (year < 200) return year + MINGUO_ERA_OFFSET;
  return year > 2500 ? year - BUDDHIST_ERA_OFFSET : year;
}

function createParts(year: number | undefined, month: number, day: number): DateParts | undefined {
  const fullYear = year === undefined ? undefined : expandYear(year);
  if (fullYear !== undefined && (fullYear < MIN_YEAR || fullYear > MAX_YEAR)) return undefined;
  // 2000 is a leap year, so 29 February is valid while the year is unknown.
  const isValid =
    month >= 1 &&
    month <= 12 &&
    new Date(Date.UTC(fullYear ?? 2000, month - 1, day)).getUTCDate() === day;
  return isValid ? { year: fullYear, month, day } : undefined;
}

function createFixedReadings(parts: DateParts | undefined): DateReadings {
  return { dmy: parts, mdy: parts, ymd: parts };
}

function readNumbers(
  firstText: string,
  secondText: string,
  thirdText: string | undefined,
): DateReadings {
  const [first, second, third] = [Number(firstText), Number(secondText), Number(thirdText)];
  if (thirdText === undefined) {
    if (firstText.length > 2) return {};
    const monthFirst = createParts(undefined, first, second);
    return { dmy: createParts(undefined, second, first), mdy: monthFirst, ymd: monthFirst };
  }
  if (firstText.length > 2) return createFixedReadings(createParts(first, second, third));
  if (thirdText.length % 2 === 1)
    return firstText.length === 2 ? { ymd: createParts(first, second, third) } : {};
  return {
    dmy: createParts(third, second, first),
    mdy: createParts(third, first, second),
    ymd:
      thirdText.length === 2 && firstText.length === 2
        ? createParts(first, second, third)
        : undefined,
  };
}

function readMonthName(text: string): DateReadings {
  const tokens = (foldLabel(text).match(/\d+|\p{L}+/gu) ?? []).filter(
    (token) => !FILLER_WORD.test(token),
  );
  const [first, second, ...otherNumbers] = tokens.filter((token) => /^\d/.test(token));
  const [word, ...otherWords] = tokens.filter((token) => !/^\d/.test(token));
  if (word === undefined || first === undefined || otherNumbers.length + otherWords.length > 0)
    return {};
  const month = findMonthNumber(word);
  if (month === undefined || second?.length === 3 || /\d[.,]\d\d$/.test(text)) return {};
  if (first.length === 4)
    return createFixedReadings(createParts(Number(first), month, Number(second)));
  if (second?.length === 1) return {};
  return createFixedReadings(
    createParts(second === undefined ? undefined : Number(second), month, Number(first)),
  );
}

function readDigits(digits: string): DateReadings {
  if (digits.length === 5) {
    const date = new Date(SPREADSHEET_EPOCH_MS + Number(digits) * MS_PER_DAY);
    return createFixedReadings(
      createParts(date.getUTCFullYear(), date.getUTCMonth() + 1, date.getUTCDate()),
    );
  }
  if (digits.length === 4) return readNumbers(digits.slice(0, 2), digits.slice(2), undefined);
  const yearFirst = /^(?:19|20)\d{6}/.test(digits)
    ? readNumbers(digits.slice(0, 4), digits.slice(4, 6), digits.slice(6, 8))
    : {};
  if (yearFirst.ymd !== undefined || (digits.length !== 6 && digits.length !== 8)) return yearFirst;
  return readNumbers(digits.slice(0, 2), digits.slice(2, 4), digits.slice(4));
}

function readDate(text: string, isDateColumn: boolean): DateReadings {
  const digits = /^(\d{4,14})(?:\.\d+| \d{4,6})?$/.exec(text)?.[1];
  if (digits !== undefined) return isDateColumn || /^20\d{6}$/.test(text) ? readDigits(digits) : {};
  const numeric = NUMERIC_DATE.exec(isDateColumn ? text.replace(REFERENCE_AFTER_DATE, '') : text);
  if (numeric) return readNumbers(numeric[1] ?? '', numeric[3] ?? '', numeric[4]);
  const cjk = CJK_DATE.exec(text);
  if (cjk)
    return createFixedReadings(
      createParts(cjk[1] ? Number(cjk[1]) : undefined, Number(cjk[2]), Number(cjk[3])),
    );
  return /\p{L}{3}/u.test(text) ? readMonthName(text) : {};
}

/**
 * Undefined when `cell` is no date in any order. A time of day is dropped. Digits without separators,
 * such as 260105 or a spreadsheet's serial number, count only when `isDateColumn` is true.
 */
export function parseDateCell(cell: string, isDateColumn = false): DateReadings | undefined {
  if (cell.length < 3 || cell.length > MAX_CELL_LENGTH || !/\d/.test(cell)) return undefined;
  const text = cell
    .replace(/ ?[*†]$/, '')
    .replace(TIME, '')
    .replace(WEEKDAY, '')
    .replace(REIWA_YEAR, (_, year: string) => String(Number(year) + REIWA_ERA_OFFSET));
  const readings = readDate(text, isDateColumn);
  return (readings.dmy ?? readings.mdy ?? readings.ymd) ? readings : undefined;
}

const DATE_WITH_YEAR = new RegExp(
  [
    String.raw`\d{1,4}[-/.]\d{1,2}[-/.]\d{1,4}`,
    String.raw`\d{4} ?[年년] ?\d{1,2} ?[月월] ?\d{1,2}`,
    String.raw`\d{1,2}(?:st|nd|rd|th|er)?[-/. ]{0,2}(?:de )?\p{L}{3,12}[-/., ]{0,2}(?:del? )?(?:\d{4}|\d{2}(?![,.:]?\d))`,
    String.raw`\p{L}{3,12}\.? \d{1,2}(?:st|nd|rd|th)?,? ?\d{4}`,
  ]
    .map((pattern) => String.raw`(?<![\d\p{sc=Latin}])(?=(${pattern})(?!\d))`)
    .join('|'),
  'giu',
);

/** The dates with a year in running text. Matches may overlap, so that a false start hides no date. */
export function findDatesInText(text: string): DateReadings[] {
  return [...text.matchAll(DATE_WITH_YEAR)].flatMap(
    (match) => parseDateCell(match.slice(1).find(Boolean) ?? '') ?? [],
  );
}
