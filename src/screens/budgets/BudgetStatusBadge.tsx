import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import type { BudgetStatus } from '../../domain/budgets/budgetStatus';
import { BUDGET_LEVEL_COLORS } from './budgetLevelColors';

export function BudgetStatusBadge({ status }: { status: BudgetStatus }): ReactElement {
  const { t } = useTranslation();
  const { level, pace, missingCurrencies } = status;

  if (level !== 'under') {
    return <Badge label={t(`budgets.levels.${level}`)} color={BUDGET_LEVEL_COLORS[level]} />;
  }
  if (missingCurrencies.length > 0) return <Badge label={t('budgets.incomplete')} />;
  if (pace?.isAhead) return <Badge label={t('budgets.pace.ahead')} color="blue" />;
  return <Badge label={t('budgets.pace.steady')} color="positive" />;
}
