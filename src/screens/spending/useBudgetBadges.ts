import { useTranslation } from 'react-i18next';

import { getMonth } from '../../domain/dates/day';
import type { MoneyScope } from '../../domain/spending/moneyScope';
import type { Period } from '../../domain/spending/period';
import { useBudgetStatuses } from '../../hooks/budgets/useBudgetStatuses';
import { useFormat } from '../../hooks/useFormat';
import type { ColorName } from '../../theme/colors';
import { BUDGET_LEVEL_COLORS } from '../budgets/budgetLevelColors';

export interface BudgetBadge {
  label: string;
  color: ColorName;
}

/**
 * Returns, by category, a badge for each budget that has crossed its threshold. There are none
 * unless `period` and `scope` are what budgets count: personal spending in the current month.
 */
export function useBudgetBadges(period: Period, scope: MoneyScope): Record<string, BudgetBadge> {
  const { t } = useTranslation();
  const format = useFormat();
  const statuses = useBudgetStatuses();
  if (period.unit !== 'month' || scope !== 'personal') return {};

  return Object.fromEntries(
    statuses
      .filter(({ level, month }) => level !== 'under' && month === getMonth(period.start))
      .map(({ budget, usedPercent, level }) => [
        budget.category,
        {
          label: t('budgets.percentOfBudget', { percent: format.formatPercent(usedPercent / 100) }),
          color: BUDGET_LEVEL_COLORS[level],
        },
      ]),
  );
}
