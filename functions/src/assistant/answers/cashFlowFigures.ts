import type { Aggregates, Totals } from '../../../../src/domain/assistant/aggregates';
import type { Figure, Reply } from '../../../../src/domain/assistant/chatMessage';
import type { CategoryId } from '../../../../src/domain/categories/categoryIds';
import { diffMonths, getMonth, type DayRange } from '../../../../src/domain/dates/day';
import { sumAmounts } from '../../../../src/domain/money/sumAmounts';
import { getElapsedRange } from '../../../../src/domain/spending/period';
import { createMonthRange, isSameRange, isWholeMonths } from '../question/monthRanges';
import { createDecline, type ReplyContext } from './replyContext';

/** What is summed. Spending with no `categories` is all spending. */
export interface Metric {
  type: 'spending' | 'income' | 'savings';
  categories: CategoryId[];
}

export function getCurrentMonthRange({ today }: Aggregates): DayRange {
  return createMonthRange(getMonth(today));
}

export function listMonthTotals(
  { months }: Aggregates,
  { start, end }: DayRange,
): Aggregates['months'] {
  return months.filter(({ month }) => month >= getMonth(start) && month <= getMonth(end));
}

/** Lists the totals that make up `range`. It is empty when the aggregates do not cover `range`. */
export function listTotals(aggregates: Aggregates, range: DayRange): Totals[] {
  if (isWholeMonths(range)) return listMonthTotals(aggregates, range);
  const elapsedRange = getElapsedRange(range, aggregates.today);
  const totals = aggregates.dayRanges?.find((dayRange) => isSameRange(dayRange, elapsedRange));
  return totals ? [totals] : [];
}

export function sumMetric({ type, categories }: Metric, totalsList: readonly Totals[]): number {
  const incomeMinor = sumAmounts(totalsList.map((totals) => totals.incomeMinor));
  const spentMinor = sumAmounts(
    totalsList.flatMap(({ spendMinorByCategory }) =>
      categories.length === 0
        ? Object.values(spendMinorByCategory)
        : categories.map((category) => spendMinorByCategory[category] ?? 0),
    ),
  );
  return { spending: spentMinor, income: incomeMinor, savings: incomeMinor - spentMinor }[type];
}

export function getMetricName(context: ReplyContext, { type, categories }: Metric): string {
  return categories.length > 0
    ? context.formatCategories(categories)
    : context.translate(`${type}Label`);
}

/** Returns the words that limit a sentence about spending to `categories`: " on food". */
export function describeScope(context: ReplyContext, { categories }: Metric): string {
  if (categories.length === 0) return context.translate('scopeAll');
  const names = context.formatCategories(categories);
  return context.translate('scopeCategories', {
    names,
    lowerCaseNames: names.toLocaleLowerCase(context.locale),
  });
}

export function createMetricFigure(context: ReplyContext, metric: Metric, range: DayRange): Figure {
  return context.createFigure({
    label: context.translate('figureLabel', {
      name: getMetricName(context, metric),
      detail: context.formatRange(range),
    }),
    amountMinor: sumMetric(metric, listTotals(context.aggregates, range)),
    source: metric.type === 'savings' ? 'derived' : metric.type,
    range,
    categories: metric.categories,
  });
}

/** Returns the decline for the first of `ranges` that has no data, if there is one. */
export function declineMissingData(
  context: ReplyContext,
  ranges: readonly DayRange[],
): Reply | undefined {
  const range = ranges.find((candidate) => listTotals(context.aggregates, candidate).length === 0);
  if (!range) return undefined;
  return createDecline(
    context,
    isWholeMonths(range)
      ? context.translate('noData', { period: context.formatRange(range) })
      : context.translate('unresolvedPeriod'),
  );
}

/** Returns a note when some elapsed months of `ranges` have no data. */
export function describeCoverage(
  context: ReplyContext,
  ranges: readonly DayRange[],
): string | false {
  const { aggregates } = context;
  const hasGap = ranges.filter(isWholeMonths).some((range) => {
    const { start, end } = getElapsedRange(range, aggregates.today);
    return listTotals(aggregates, range).length <= diffMonths(getMonth(end), getMonth(start));
  });
  return hasGap && context.translate('partialData');
}
