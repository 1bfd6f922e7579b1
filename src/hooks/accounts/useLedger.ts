import { useShallow } from 'zustand/react/shallow';

import type { Ledger } from '../../domain/accounts/ledger';
import { useDataStore } from '../../state/dataStore';

export function useLedger(): Ledger {
  return useDataStore(
    useShallow(({ transactionsByMonth, accountTotalsByMonth }) => ({
      transactionsByMonth,
      accountTotalsByMonth,
    })),
  );
}
