import { useDataStore } from '../../state/dataStore';
import type { RouteParams } from '../routes';
import { syncBankWithToast } from './syncBankWithToast';

type NextRoute =
  | { name: 'BankAccounts'; params: RouteParams['BankAccounts'] }
  | { name: 'BankConnections'; params?: undefined };

/** Returns the route to show next. A renewed connection already has accounts, and starts to sync. */
export function continueAfterConsent(connectionId: string): NextRoute {
  const accounts = Object.values(useDataStore.getState().accounts);
  if (!accounts.some((account) => account.connectionId === connectionId)) {
    return { name: 'BankAccounts', params: { connectionId } };
  }
  syncBankWithToast(connectionId);
  return { name: 'BankConnections' };
}
