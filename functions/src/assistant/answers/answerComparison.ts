import type { Figure, Reply } from '../../../../src/domain/assistant/chatMessage';
import {
  addMonths,
  diffMonths,
  getMonth,
  getMonthNumber,
  type DayRange,
} from '../../../../src/domain/dates/day';
import {
  getComparisonRange,
  shiftPeriod,
  type Period,
} from '../../../../src/domain/spending/period';
import {
  createMonthRange,
  includesDay,
  isSameRange,
  isSingleMonth,
  isWholeMonths,
} from '../question/monthRanges';
import { describeTotal } from './answerTotal';
import {
  createMetricFigure,
  declineMissingData,
  describeCoverage,
  listTotals,
  type Metric,
} from './cashFlowFigures';
import { createAnswer, type ReplyContext } from './replyContext';

function countMonths({ start, end }: DayRange): number {
  return diffMonths(getMonth(end), getMonth(start)) + 1;
}

function toPeriod(range: DayRange): Period {
  return { ...range, unit: isSingleMonth(range) ? 'month' : 'custom' };
}

/** Returns the range of the same length before (-1) or after (1) `range`. */
export function getAdjacentRange(range: DayRange, direction: -1 | 1): DayRange {
  if (!isWholeMonths(range)) return shiftPeriod(toPeriod(range), direction);
  const monthCount = countMonths(range);
  return createMonthRange(addMonths(getMonth(range.start), direction * monthCount), monthCount);
}

/** Returns the two ranges to compare, the later one first. */
function selectRanges(ranges: DayRange[], currentMonth: DayRange): [DayRange, DayRange] {
  const [first = currentMonth, second] = ranges;
  if (!second || isSameRange(first, second)) return [first, getAdjacentRange(first, -1)];
  // "This month against last year" means the same month of that year.
  if (isSingleMonth(first) && countMonths(second) === 12 && getMonthNumber(second.start) === 1) {
    const sameMonth = createMonthRange(
      addMonths(getMonth(second.start), getMonthNumber(first.start) - 1),
    );
    if (!isSameRange(first, sameMonth)) return [first, sameMonth];
  }
  return first.start > second.start ? [first, second] : [second, first];
}

function compareFigures(
  context: ReplyContext,
  figure: Figure,
  other: Figure,
  otherName: string,
): [string, Figure] {
  const differenceMinor = figure.amountMinor - other.amountMinor;
  const difference = context.createFigure({
    label: context.translate('differenceLabel'),
    amountMinor: Math.abs(differenceMinor),
    source: 'derived',
  });
  const direction = differenceMinor > 0 ? 'higher' : 'lower';
  const values = { difference: difference.amountText, other: otherName, amount: other.amountText };
  return [context.translate(differenceMinor === 0 ? 'equal' : direction, values), difference];
}

/** A period that is still running is compared only with the same days of the one before it. */
export function comparePeriods(context: ReplyContext, metric: Metric, ranges: DayRange[]): Reply {
  const { aggregates } = context;
  const [range, wholeOtherRange] = selectRanges(
    ranges,
    createMonthRange(getMonth(aggregates.today)),
  );
  const decline = declineMissingData(context, [range, wholeOtherRange]);
  if (decline) return decline;

  const isRunning = includesDay(range, aggregates.today);
  const sameDays = getComparisonRange(toPeriod(range), aggregates.today);
  const usesSameDays =
    isRunning &&
    isSameRange(wholeOtherRange, getAdjacentRange(range, -1)) &&
    sameDays.start === wholeOtherRange.start &&
    listTotals(aggregates, sameDays).length > 0;
  const otherRange = usesSameDays ? sameDays : wholeOtherRange;
  const figure = createMetricFigure(context, metric, range);
  const other = createMetricFigure(context, metric, otherRange);
  const totalText = describeTotal(context, metric, figure, range);
  const coverage = describeCoverage(context, [range, otherRange]);

  if (isRunning && !usesSameDays) {
    const incomplete = context.translate('incomplete', { period: context.formatRange(range) });
    return createAnswer(
      context,
      [totalText, describeTotal(context, metric, other, otherRange), incomplete, coverage],
      [figure, other],
    );
  }
  const [comparisonText, difference] = compareFigures(
    context,
    figure,
    other,
    context.describeRange(otherRange),
  );
  return createAnswer(context, [totalText, comparisonText, coverage], [figure, other, difference]);
}

/** Compares the first two categories of `metric`. */
export function compareCategories(context: ReplyContext, metric: Metric, range: DayRange): Reply {
  const [first, second] = [0, 1].map((index) => ({
    ...metric,
    categories: metric.categories.slice(index, index + 1),
  })) as [Metric, Metric];
  const figure = createMetricFigure(context, first, range);
  const other = createMetricFigure(context, second, range);
  const otherName = context.translate('otherCategory', {
    name: context.formatCategories(second.categories),
  });
  const [comparisonText, difference] = compareFigures(context, figure, other, otherName);
  return createAnswer(
    context,
    [
      describeTotal(context, first, figure, range),
      comparisonText,
      describeCoverage(context, [range]),
    ],
    [figure, other, difference],
  );
}
