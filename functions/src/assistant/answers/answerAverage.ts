import type { Figure, Reply } from '../../../../src/domain/assistant/chatMessage';
import { getFirstDay, getLastDay, getMonth, type DayRange } from '../../../../src/domain/dates/day';
import { includesDay } from '../question/monthRanges';
import { createBudgetFigures } from './answerBudgets';
import { describeTotal } from './answerTotal';
import {
  createMetricFigure,
  declineMissingData,
  describeScope,
  getMetricName,
  listMonthTotals,
  sumMetric,
  type Metric,
} from './cashFlowFigures';
import { createAnswer, createDecline, type ReplyContext } from './replyContext';

/** Averages the complete months of `range` that have data. The figure's `range` spans those months. */
function createAverageFigure(
  context: ReplyContext,
  metric: Metric,
  range: DayRange,
): (Figure & { range: DayRange }) | undefined {
  const { aggregates } = context;
  const totals = listMonthTotals(aggregates, range).filter(
    ({ month }) => month < getMonth(aggregates.today),
  );
  const months = totals.map(({ month }) => month).sort();
  const [firstMonth, lastMonth] = [months[0], months.at(-1)];
  if (!firstMonth || !lastMonth) return undefined;

  const averageMinor = sumMetric(metric, totals) / totals.length;
  const figure = context.createFigure({
    label: context.translate('figureLabel', {
      name: getMetricName(context, metric),
      detail: context.translate('averageDetail', { count: totals.length }),
    }),
    amountMinor: Math.sign(averageMinor) * Math.round(Math.abs(averageMinor)),
    source: 'derived',
    categories: metric.categories,
  });
  return { ...figure, range: { start: getFirstDay(firstMonth), end: getLastDay(lastMonth) } };
}

export function answerAverage(context: ReplyContext, metric: Metric, range: DayRange): Reply {
  const average = createAverageFigure(context, metric, range);
  if (!average) return createDecline(context, context.translate('noCompleteMonth'));

  const values = {
    amount: average.amountText,
    scope: describeScope(context, metric),
    period: context.describeRange(average.range),
  };
  return createAnswer(
    context,
    [context.translate(`${metric.type}Average`, values)],
    [average, createMetricFigure(context, metric, average.range)],
  );
}

/** Compares one `month` with the average of `averageRange`. */
export function compareWithAverage(
  context: ReplyContext,
  metric: Metric,
  month: DayRange,
  averageRange: DayRange,
): Reply {
  const decline = declineMissingData(context, [month]);
  if (decline) return decline;
  const average = createAverageFigure(context, metric, averageRange);
  if (!average) return createDecline(context, context.translate('noCompleteMonth'));

  const figure = createMetricFigure(context, metric, month);
  const isRunning = includesDay(month, context.aggregates.today);
  const belowKey = isRunning ? 'belowAverageSoFar' : 'belowAverage';
  const verdictKey = figure.amountMinor > average.amountMinor ? 'aboveAverage' : belowKey;
  const budget = context.aggregates.budgets.find(
    ({ category }) => isRunning && metric.categories.join() === category,
  );
  const budgetFigures = budget && createBudgetFigures(context, budget);
  return createAnswer(
    context,
    [
      describeTotal(context, metric, figure, month),
      context.translate(verdictKey, { amount: average.amountText }),
      budgetFigures?.text ?? false,
    ],
    [figure, average, ...(budgetFigures ? [budgetFigures.remainder] : [])],
  );
}
