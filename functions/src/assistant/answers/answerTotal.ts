import type { Figure, Reply } from '../../../../src/domain/assistant/chatMessage';
import type { DayRange } from '../../../../src/domain/dates/day';
import { sumAmounts } from '../../../../src/domain/money/sumAmounts';
import {
  createMetricFigure,
  describeCoverage,
  describeScope,
  type Metric,
} from './cashFlowFigures';
import { createAnswer, listFigures, MAX_FIGURE_COUNT, type ReplyContext } from './replyContext';

export function describeTotal(
  context: ReplyContext,
  metric: Metric,
  figure: Figure,
  range: DayRange,
): string {
  return context.translate(`${metric.type}Total`, {
    amount: figure.amountText,
    scope: describeScope(context, metric),
    period: context.describeRange(range),
  });
}

export function createSumFigure(
  context: ReplyContext,
  figures: Figure[],
  fields: Partial<Figure>,
): Figure {
  const amountMinor = sumAmounts(figures.map((figure) => figure.amountMinor));
  return context.createFigure({
    label: context.translate('totalLabel'),
    source: 'derived',
    ...fields,
    amountMinor,
  });
}

function answerSavings(context: ReplyContext, range: DayRange): Reply {
  const [savings, income, spending] = (['savings', 'income', 'spending'] as const).map((type) =>
    createMetricFigure(context, { type, categories: [] }, range),
  ) as [Figure, Figure, Figure];
  const values = {
    period: context.describeRange(range),
    income: income.amountText,
    spending: spending.amountText,
    amount: savings.amountText,
  };
  const hasRate = savings.amountMinor > 0 && income.amountMinor > 0;
  return createAnswer(
    context,
    [
      context.translate('cashFlow', values),
      context.translate(savings.amountMinor < 0 ? 'deficit' : 'surplus', values),
      hasRate &&
        context.translate('savingsRate', {
          percent: context.formatPercent(savings.amountMinor / income.amountMinor),
        }),
      describeCoverage(context, [range]),
    ],
    [savings, income, spending],
  );
}

/** With `shareOf`, also gives the total as a percentage of all spending or of income. */
export function answerTotal(
  context: ReplyContext,
  metric: Metric,
  range: DayRange,
  shareOf?: 'spending' | 'income',
): Reply {
  if (metric.type === 'savings') return answerSavings(context, range);

  const total = createMetricFigure(context, metric, range);
  const parts = (metric.categories.length > 1 ? metric.categories : [])
    .slice(0, MAX_FIGURE_COUNT - 2)
    .map((category) => createMetricFigure(context, { ...metric, categories: [category] }, range));
  const whole = shareOf && createMetricFigure(context, { type: shareOf, categories: [] }, range);
  const shareText =
    !!whole &&
    whole.amountMinor > 0 &&
    context.translate(`${shareOf}Share`, {
      percent: context.formatPercent(total.amountMinor / whole.amountMinor),
      amount: whole.amountText,
    });
  return createAnswer(
    context,
    [describeTotal(context, metric, total, range), shareText, describeCoverage(context, [range])],
    [total, ...parts, ...(whole ? [whole] : [])],
  );
}

/** Gives each of `ranges`, and their sum unless they overlap. */
export function answerPeriodTotals(
  context: ReplyContext,
  metric: Metric,
  ranges: DayRange[],
): Reply {
  const figures = ranges
    .slice(0, MAX_FIGURE_COUNT - 1)
    .map((range) => createMetricFigure(context, metric, range));
  const hasOverlap = ranges.some((range, index) =>
    ranges.slice(0, index).some(({ start, end }) => start <= range.end && range.start <= end),
  );
  const hasSum = !hasOverlap && figures.length === ranges.length;
  const sum = createSumFigure(context, figures, {});
  return createAnswer(
    context,
    [
      context.translate('list', { items: listFigures(context, figures) }),
      hasSum && context.translate('sum', { amount: sum.amountText }),
      describeCoverage(context, ranges),
    ],
    hasSum ? [...figures, sum] : figures,
  );
}
