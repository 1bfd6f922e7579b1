import type { Reply } from '../../../../src/domain/assistant/chatMessage';
import { CATEGORY_IDS } from '../../../../src/domain/categories/categoryIds';
import { getMonth, type DayRange } from '../../../../src/domain/dates/day';
import { createMonthRange } from '../question/monthRanges';
import { describeTotal } from './answerTotal';
import {
  createMetricFigure,
  describeCoverage,
  listMonthTotals,
  listTotals,
  sumMetric,
  type Metric,
} from './cashFlowFigures';
import { createAnswer, createDecline, listFigures, type ReplyContext } from './replyContext';

export type Order = 'highest' | 'lowest';

const RANKED_CATEGORY_COUNT = 5;
const RANKED_MONTH_COUNT = 3;

function sortByAmount<Entry extends { amountMinor: number }>(
  entries: Entry[],
  order: Order,
): Entry[] {
  return entries.sort((a, b) => (b.amountMinor - a.amountMinor) * (order === 'highest' ? 1 : -1));
}

export function rankCategories(context: ReplyContext, range: DayRange, order: Order): Reply {
  const totals = listTotals(context.aggregates, range);
  const entries = CATEGORY_IDS.map((category) => {
    const metric: Metric = { type: 'spending', categories: [category] };
    return { metric, amountMinor: sumMetric(metric, totals) };
  }).filter(({ amountMinor }) => amountMinor > 0);
  if (entries.length === 0)
    return createDecline(
      context,
      context.translate('noData', { period: context.formatRange(range) }),
    );

  const metrics = sortByAmount(entries, order)
    .slice(0, RANKED_CATEGORY_COUNT)
    .map(({ metric }) => metric);
  const figures = metrics.map((metric) => createMetricFigure(context, metric, range));
  const names = metrics.map(({ categories }) => context.formatCategories(categories));
  const allSpending: Metric = { type: 'spending', categories: [] };
  const total = createMetricFigure(context, allSpending, range);
  return createAnswer(
    context,
    [
      describeTotal(context, allSpending, total, range),
      context.translate(`${order}Categories`, { items: listFigures(context, figures, names) }),
      describeCoverage(context, [range]),
    ],
    [...figures, total],
  );
}

/** The running month is left out, because it would always be the lowest. */
export function rankMonths(
  context: ReplyContext,
  metric: Metric,
  range: DayRange,
  order: Order,
): Reply {
  const entries = listMonthTotals(context.aggregates, range)
    .filter(({ month }) => month < getMonth(context.aggregates.today))
    .map((totals) => ({
      range: createMonthRange(totals.month),
      amountMinor: sumMetric(metric, [totals]),
    }));
  if (entries.length === 0) return createDecline(context, context.translate('noCompleteMonth'));

  const ranges = sortByAmount(entries, order)
    .slice(0, RANKED_MONTH_COUNT)
    .map((entry) => entry.range);
  const figures = ranges.map((monthRange) => createMetricFigure(context, metric, monthRange));
  const items = listFigures(context, figures, ranges.map(context.formatRange));
  return createAnswer(
    context,
    [context.translate(`${order}Months`, { period: context.describeRange(range), items })],
    figures,
  );
}
