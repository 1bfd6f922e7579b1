import type { TFunction } from 'i18next';

import type { Alert, BudgetAlert } from '../domain/alerts/alert';
import { getUsedPercent } from '../domain/budgets/budgetStatus';
import type { Format } from './createFormat';

export interface AlertText {
  title: string;
  body: string;
}

function getTitleKey({ spentMinor, limitMinor }: BudgetAlert): 'near' | 'reached' | 'over' {
  if (spentMinor < limitMinor) return 'near';
  return spentMinor === limitMinor ? 'reached' : 'over';
}

/** With `areAmountsHidden`, the text of a budget alert contains no amount. */
export function describeAlert(
  alert: Alert,
  t: TFunction,
  format: Format,
  areAmountsHidden = false,
): AlertText {
  if (alert.kind === 'server') return { title: alert.title, body: alert.body };

  const { category, month, spentMinor, limitMinor, currency } = alert;
  const title = t(`alerts.budget.${getTitleKey(alert)}`, {
    category: t(`categories.names.${category}`),
    percent: format.formatPercent(getUsedPercent(spentMinor, limitMinor) / 100),
  });
  if (areAmountsHidden) return { title, body: t('alerts.budget.hiddenBody') };
  const body = t('alerts.budget.body', {
    spent: format.formatMoney(spentMinor, currency),
    limit: format.formatMoney(limitMinor, currency),
    month: format.formatMonth(month, 'long'),
  });
  return { title, body };
}
