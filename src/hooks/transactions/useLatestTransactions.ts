import { useMemo } from 'react';

import {
  listFirstTransactions,
  listMonthsNewestFirst,
} from '../../domain/transactions/filterTransactions';
import type { Transaction } from '../../domain/transactions/transaction';
import { useDataStore } from '../../state/dataStore';

/** Returns the newest `maxCount` transactions, of one account if `accountId` is given. */
export function useLatestTransactions(maxCount: number, accountId?: string): Transaction[] {
  const transactionsByMonth = useDataStore((state) => state.transactionsByMonth);
  return useMemo(
    () =>
      listFirstTransactions(
        listMonthsNewestFirst(transactionsByMonth),
        maxCount,
        accountId === undefined ? undefined : (transaction) => transaction.accountId === accountId,
      ),
    [transactionsByMonth, maxCount, accountId],
  );
}
