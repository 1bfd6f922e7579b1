import { getYear } from '../../../../../src/domain/dates/day';
import { DATE_ORDERS, type DateOrder } from '../../../../../src/domain/statements/parseResult';
import type { ParseContext } from '../statementTable';
import type { DateReadings } from '../values/dateCell';
import { convertToEpochDay, measurePathLength } from './resolveDates';

export interface DateEvidence {
  /** One reading for each row that has a date, in the file's order. */
  rowDates: DateReadings[];
  /** Dates in the table's other date columns and outside the table. */
  otherDates: DateReadings[];
  header: string;
  hintedOrder?: DateOrder;
}

const MONTH_FIRST_COUNTRIES = new Set('US CA PH PR GU AS VI MP FM MH PW'.split(' '));
const YEAR_FIRST_COUNTRIES = new Set('CN JP KR TW MN HU SE LT'.split(' '));
/** These have no usual order for a date that ends in its year. */
const EAST_ASIAN_COUNTRIES = new Set('CN JP KR TW MN'.split(' '));
const HEADER_PATTERNS: [DateOrder, RegExp][] = [
  ['ymd', /(?:yy|aa|jj)\W?mm\W?(?:dd|tt)/i],
  ['dmy', /(?:dd|tt|jj|gg)\W?mm/i],
  ['mdy', /mm\W?dd/i],
];
/** How many times shorter the path through the dates must be for one order to be more plausible than another. */
const PLAUSIBILITY_FACTOR = 8;
const MIN_DISTINCT_DATES = 4;
const LEAP_YEAR = 2000;

function listCountryOrders(country: string): DateOrder[] {
  if (MONTH_FIRST_COUNTRIES.has(country)) return ['mdy', 'dmy', 'ymd'];

  return YEAR_FIRST_COUNTRIES.has(country) ? ['ymd', 'dmy', 'mdy'] : ['dmy', 'mdy', 'ymd'];
}

/** The orders among `orders` in which the most `dates` are valid and not years ahead. */
function selectMostValidOrders(
  orders: DateOrder[],
  dates: DateReadings[],
  maxYear: number,
): DateOrder[] {
  const validCounts = orders.map(
    (order) => dates.filter((date) => date[order] && (date[order].year ?? 0) <= maxYear).length,
  );
  return orders.filter((_, index) => validCounts[index] === Math.max(...validCounts));
}

function listEpochDays(dates: DateReadings[], order: DateOrder): number[] {
  return dates.flatMap(({ [order]: parts }) =>
    parts ? convertToEpochDay(parts, parts.year ?? LEAP_YEAR) : [],
  );
}

function isSorted(epochDays: number[]): boolean {
  return measurePathLength(epochDays) === Math.abs((epochDays.at(-1) ?? 0) - (epochDays[0] ?? 0));
}

/** Reading 26/01/05, 26/01/09 in the wrong order puts the rows years apart. */
function dropScatteredOrders(orders: DateOrder[], dates: DateReadings[]): DateOrder[] {
  const pathLengths = orders.map((order) => measurePathLength(listEpochDays(dates, order)));
  const yearCounts = orders.map((order) => new Set(dates.map((date) => date[order]?.year)).size);
  return orders.filter(
    (_, index) =>
      yearCounts[index] === Math.min(...yearCounts) ||
      (pathLengths[index] ?? 0) < Math.min(...pathLengths) * PLAUSIBILITY_FACTOR,
  );
}

/** The values decide; where every day and month is 12 or less, the user's hint and then the country do. */
export function resolveDateOrder(
  evidence: DateEvidence,
  { country, today }: ParseContext,
): { order: DateOrder; isUncertain: boolean } {
  const { rowDates, otherDates, header, hintedOrder } = evidence;
  const maxYear = getYear(today) + 1;
  const validOrders = dropScatteredOrders(
    selectMostValidOrders(listCountryOrders(country), rowDates, maxYear),
    rowDates,
  );
  const statedOrder = [
    HEADER_PATTERNS.find(([, pattern]) => pattern.test(header))?.[0],
    hintedOrder,
  ].find((candidate) => candidate && validOrders.includes(candidate));
  const orders = selectMostValidOrders(validOrders, otherDates, maxYear);
  const order = statedOrder ?? orders[0] ?? DATE_ORDERS[0];
  if (statedOrder) return { order, isUncertain: false };

  const isMixed = rowDates.some((date) => !date[order] && (date.dmy ?? date.mdy));
  const epochDays = listEpochDays(rowDates, order);
  const isOnlyOtherOrderSorted =
    new Set(epochDays).size >= MIN_DISTINCT_DATES &&
    !isSorted(epochDays) &&
    rowDates.every((date) => date[order]?.year !== undefined) &&
    orders.some((other) => isSorted(listEpochDays(rowDates, other)));
  const isUnconventional =
    EAST_ASIAN_COUNTRIES.has(country) && order !== 'ymd' && orders.length > 1;
  return { order, isUncertain: isMixed || isOnlyOtherOrderSorted || isUnconventional };
}
