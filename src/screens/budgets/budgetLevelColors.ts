import type { BudgetLevel } from '../../domain/budgets/budgetStatus';
import type { ColorName } from '../../theme/colors';

export const BUDGET_LEVEL_COLORS: Record<BudgetLevel, ColorName> = {
  under: 'text',
  near: 'caution',
  reached: 'negative',
  over: 'negative',
};
