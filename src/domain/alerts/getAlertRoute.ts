import type { Alert } from './alert';

/** Returns the screen that `alert` opens. */
export function getAlertRoute(alert: Alert): 'Budgets' | 'BankConnections' | 'Alerts' {
  if (alert.kind === 'budget') return 'Budgets';
  return alert.topic === 'bank-connection' ? 'BankConnections' : 'Alerts';
}
