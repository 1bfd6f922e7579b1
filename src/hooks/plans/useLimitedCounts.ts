import { countLimitedAccounts } from '../../domain/accounts/accountLimit';
import { useDataStore } from '../../state/dataStore';
import { useOpenConnections } from '../banks/useOpenConnections';

/** The number of accounts and connections that count toward the plan's limits. */
export function useLimitedCounts(): { accounts: number; connections: number } {
  const accounts = useDataStore((state) => countLimitedAccounts(Object.values(state.accounts)));
  return { accounts, connections: useOpenConnections().length };
}
