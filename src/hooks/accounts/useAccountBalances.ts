import { useMemo } from 'react';

import { getCurrentBalances } from '../../domain/accounts/balances';
import { useDataStore } from '../../state/dataStore';
import { useDeviceStore } from '../../state/deviceStore';
import { useLedger } from './useLedger';

/** Returns the current balance by account id. Accounts without a balance are absent. */
export function useAccountBalances(): Record<string, number> {
  const accounts = useDataStore((state) => state.accounts);
  const ledger = useLedger();
  const today = useDeviceStore((state) => state.today);
  return useMemo(
    () => getCurrentBalances(Object.values(accounts), ledger, today),
    [accounts, ledger, today],
  );
}
