import { useMemo } from 'react';

import { getNetWorth, type NetWorth, type NetWorthSource } from '../../domain/netWorth/getNetWorth';
import { useDataStore } from '../../state/dataStore';
import { useDeviceStore } from '../../state/deviceStore';
import { useCurrencyConverter } from '../rates/useCurrencyConverter';

/**
 * Returns the net worth that the user's plan shows, and the `source` for its history. With
 * `onlyCurrency`, it covers the accounts in that currency and is not converted.
 */
export function useNetWorth(onlyCurrency?: string): NetWorth & { source: NetWorthSource } {
  const accountsById = useDataStore((state) => state.accounts);
  const transactionsByMonth = useDataStore((state) => state.transactionsByMonth);
  const accountTotalsByMonth = useDataStore((state) => state.accountTotalsByMonth);
  const plan = useDataStore((state) => state.user?.plan ?? 'free');
  const today = useDeviceStore((state) => state.today);
  const converter = useCurrencyConverter(onlyCurrency);

  return useMemo(() => {
    const accounts = Object.values(accountsById).filter(
      ({ currency }) => currency === (onlyCurrency ?? currency),
    );
    const source = {
      accounts,
      ledger: { transactionsByMonth, accountTotalsByMonth },
      converter,
      today,
    };
    return { ...getNetWorth(source, plan), source };
  }, [
    accountsById,
    transactionsByMonth,
    accountTotalsByMonth,
    converter,
    today,
    plan,
    onlyCurrency,
  ]);
}
