import { LIMIT_PERCENT } from '../budgets/budget';
import type { BudgetStatus } from '../budgets/budgetStatus';
import type { Alert, BudgetAlert } from './alert';

function getCrossedThreshold({ level, budget }: BudgetStatus): number | null {
  if (level === 'under') return null;
  return level === 'near' ? budget.alertAtPercent : LIMIT_PERCENT;
}

/** A higher threshold covers the lower ones, so a refund or a lowered threshold repeats nothing. */
function isCoveredBy(alert: BudgetAlert, existingAlert: Alert): boolean {
  return (
    existingAlert.kind === 'budget' &&
    existingAlert.category === alert.category &&
    existingAlert.month === alert.month &&
    existingAlert.thresholdPercent >= alert.thresholdPercent
  );
}

/**
 * Returns at most one new alert per budget, for the highest threshold that it has crossed.
 * `statuses` are those of the current month. A budget with a missing rate waits for that rate.
 */
export function listDueBudgetAlerts(
  statuses: readonly BudgetStatus[],
  existingAlerts: readonly Alert[],
  nowMs: number,
): BudgetAlert[] {
  return statuses.flatMap((status) => {
    const { budget, month, spentMinor, missingCurrencies } = status;
    const thresholdPercent = getCrossedThreshold(status);
    if (thresholdPercent === null || missingCurrencies.length > 0) return [];
    const alert: BudgetAlert = {
      // firestore.rules requires this format.
      id: `${budget.category}_${month}_${thresholdPercent}`,
      kind: 'budget',
      category: budget.category,
      month,
      thresholdPercent,
      spentMinor,
      limitMinor: budget.monthlyLimitMinor,
      currency: budget.currency,
      createdAtMs: nowMs,
    };
    return existingAlerts.some((existingAlert) => isCoveredBy(alert, existingAlert)) ? [] : [alert];
  });
}
