import { useMemo } from 'react';

import type { MoneyScope } from '../../domain/spending/moneyScope';
import type { SpendingSource } from '../../domain/spending/spendingSource';
import { useDataStore } from '../../state/dataStore';
import { useDeviceStore } from '../../state/deviceStore';
import { useCurrencyConverter } from '../rates/useCurrencyConverter';

/** Returns the input of the functions in `domain/spending`, in the display currency. */
export function useSpendingSource(scope: MoneyScope = 'personal'): SpendingSource {
  const transactionsByMonth = useDataStore((state) => state.transactionsByMonth);
  const accounts = useDataStore((state) => state.accounts);
  const today = useDeviceStore((state) => state.today);
  const converter = useCurrencyConverter();
  return useMemo(
    () => ({ transactionsByMonth, accounts, converter, today, scope }),
    [transactionsByMonth, accounts, converter, today, scope],
  );
}
