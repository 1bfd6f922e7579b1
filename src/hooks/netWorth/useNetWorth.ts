import { useMemo } from 'react';

import { getNetWorth, type NetWorth, type NetWorthSource } from '../../domain/netWorth/getNetWorth';
import type { MoneyScope } from '../../domain/spending/moneyScope';
import { useDataStore } from '../../state/dataStore';
import { useDeviceStore } from '../../state/deviceStore';
import { useLedger } from '../accounts/useLedger';
import { useCurrencyConverter } from '../rates/useCurrencyConverter';

/**
 * Returns the net worth that the user's plan shows, and the `source` for its history. With
 * `onlyCurrency`, it covers the accounts in that currency and is not converted.
 */
export function useNetWorth(
  scope: MoneyScope = 'all',
  onlyCurrency?: string,
): NetWorth & { source: NetWorthSource } {
  const accountsById = useDataStore((state) => state.accounts);
  const ledger = useLedger();
  const plan = useDataStore((state) => state.user?.plan ?? 'free');
  const today = useDeviceStore((state) => state.today);
  const converter = useCurrencyConverter(onlyCurrency);

  return useMemo(() => {
    const accounts = Object.values(accountsById).filter(
      ({ currency }) => currency === (onlyCurrency ?? currency),
    );
    const source = {
      accounts,
      ledger,
      converter,
      today,
      scope,
    };
    return { ...getNetWorth(source, plan), source };
  }, [accountsById, ledger, converter, today, plan, scope, onlyCurrency]);
}
