import type { Figure } from '../../../../src/domain/assistant/chatMessage';
import type { CategoryId } from '../../../../src/domain/categories/categoryIds';
import { addMonths, getMonth } from '../../../../src/domain/dates/day';
import { createLeftToSpendFigures } from '../answers/answerAffordability';
import { createBillFigures, getDefaultBillRange } from '../answers/answerBills';
import { createBudgetFigures } from '../answers/answerBudgets';
import { createGoalFigures } from '../answers/answerGoals';
import { createBalanceFigures } from '../answers/answerNetWorth';
import { createMetricFigure, type Metric } from '../answers/cashFlowFigures';
import type { ReplyContext } from '../answers/replyContext';
import { createMonthRange } from '../question/monthRanges';

const TOTAL_MONTH_COUNT = 13;
const CATEGORY_MONTH_COUNT = 4;
const MAX_GOAL_COUNT = 20;

/** Lists the figures that a language model may refer to. */
export function listCitableFigures(context: ReplyContext): Figure[] {
  const { months, budgets, goals, today } = context.aggregates;
  const isRecent = (month: string, monthCount: number): boolean =>
    month > addMonths(getMonth(today), -monthCount);
  const monthFigures = months
    .filter(({ month }) => isRecent(month, TOTAL_MONTH_COUNT))
    .flatMap(({ month, spendMinorByCategory }) => {
      const categories = (
        isRecent(month, CATEGORY_MONTH_COUNT) ? Object.keys(spendMinorByCategory) : []
      ) as CategoryId[];
      const metrics: Metric[] = [
        { type: 'income', categories: [] },
        { type: 'spending', categories: [] },
        { type: 'savings', categories: [] },
        ...categories.map((category): Metric => ({ type: 'spending', categories: [category] })),
      ];
      return metrics.map((metric) => createMetricFigure(context, metric, createMonthRange(month)));
    });

  return [
    ...monthFigures,
    ...(['netWorth', 'assets', 'debts'] as const).flatMap((side) =>
      createBalanceFigures(context, side),
    ),
    ...budgets
      .map((budget) => createBudgetFigures(context, budget))
      .flatMap(({ remainder, limit }) => [remainder, limit]),
    ...goals
      .slice(0, MAX_GOAL_COUNT)
      .map((goal) => createGoalFigures(context, goal))
      .flatMap(({ remainder, saved }) => [remainder, saved]),
    createBillFigures(context, getDefaultBillRange(context)).total,
    ...createLeftToSpendFigures(context),
  ];
}
