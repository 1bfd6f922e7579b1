import { useMemo } from 'react';

import type { Account } from '../../domain/accounts/account';
import { sortAccounts } from '../../domain/accounts/groupAccounts';
import { useDataStore } from '../../state/dataStore';

/** Returns the accounts that are not archived, in display order. */
export function useActiveAccounts(): Account[] {
  const accounts = useDataStore((state) => state.accounts);
  return useMemo(
    () => sortAccounts(Object.values(accounts).filter((account) => !account.isArchived)),
    [accounts],
  );
}
