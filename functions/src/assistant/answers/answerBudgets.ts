import type { BudgetAggregate } from '../../../../src/domain/assistant/aggregates';
import type { Figure, Reply } from '../../../../src/domain/assistant/chatMessage';
import { sumAmounts } from '../../../../src/domain/money/sumAmounts';
import { isSameRange } from '../question/monthRanges';
import type { ParsedQuestion } from '../question/parseQuestion';
import { createMetricFigure, getCurrentMonthRange } from './cashFlowFigures';
import { createAnswer, createDecline, MAX_FIGURE_COUNT, type ReplyContext } from './replyContext';

export interface BudgetFigures {
  /** What is left, or the amount over the limit. */
  remainder: Figure;
  spent: Figure;
  limit: Figure;
  /** Negative when the budget is exceeded. */
  leftMinor: number;
  text: string;
}

export function createBudgetFigures(context: ReplyContext, budget: BudgetAggregate): BudgetFigures {
  const { category, limitMinor, currency } = budget;
  const name = context.formatCategories([category]);
  const monthFigure = createMetricFigure(
    context,
    { type: 'spending', categories: [category] },
    getCurrentMonthRange(context.aggregates),
  );
  const spentMinor = budget.spentMinor ?? monthFigure.amountMinor;
  const leftMinor = limitMinor - spentMinor;
  const status = leftMinor < 0 ? 'budgetOver' : 'budgetLeft';
  const createFigure = (label: string, amountMinor: number): Figure =>
    context.createFigure({ label, amountMinor, currency, source: 'budgets' });
  const remainder = createFigure(
    context.translate(`${status}Label`, { name }),
    Math.abs(leftMinor),
  );
  return {
    remainder,
    spent: context.createFigure({ ...monthFigure, amountMinor: spentMinor, currency }),
    limit: createFigure(context.translate('budgetLabel', { name }), limitMinor),
    leftMinor,
    text: context.translate(status, { name, amount: remainder.amountText }),
  };
}

export function answerBudgets(
  context: ReplyContext,
  { categories, periods, hasUnknownQualifier }: ParsedQuestion,
): Reply {
  const { aggregates } = context;
  const currentMonth = getCurrentMonthRange(aggregates);
  if (
    periods.some(
      (period) => !isSameRange(period, currentMonth) && period.start !== aggregates.today,
    )
  ) {
    return createDecline(context, context.translate('currentOnly'));
  }
  const budgets = aggregates.budgets
    .filter(({ category }) => categories.length === 0 || categories.includes(category))
    .map((budget) => createBudgetFigures(context, budget))
    .sort(
      (a, b) => a.leftMinor / (a.limit.amountMinor || 1) - b.leftMinor / (b.limit.amountMinor || 1),
    );
  const [first] = budgets;
  if (!first) return createDecline(context, context.translate('noBudget'));

  if (budgets.length === 1) {
    const spentText = context.translate('budgetSpent', {
      spent: first.spent.amountText,
      limit: first.limit.amountText,
    });
    return createAnswer(
      context,
      [first.text, spentText],
      [first.remainder, first.spent, first.limit],
    );
  }

  const listed = budgets.slice(0, MAX_FIGURE_COUNT - 1);
  const overCount = budgets.filter(({ leftMinor }) => leftMinor < 0).length;
  const hasTotal =
    !hasUnknownQualifier && budgets.every(({ limit }) => limit.currency === first.limit.currency);
  const total = context.createFigure({
    label: context.translate('budgetsLeftLabel'),
    amountMinor: sumAmounts(budgets.map(({ leftMinor }) => leftMinor)),
    currency: first.limit.currency,
    source: 'budgets',
  });
  return createAnswer(
    context,
    [
      context.translate(overCount > 0 ? 'budgetsExceeded' : 'budgetsKept', { count: overCount }),
      first.text,
      hasTotal && context.translate('budgetsLeft', { amount: total.amountText }),
    ],
    [...listed.map(({ remainder }) => remainder), ...(hasTotal ? [total] : [])],
  );
}
