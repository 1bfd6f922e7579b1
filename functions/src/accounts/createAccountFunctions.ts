import {
  createFinancialAccountCallable,
  deleteFinancialAccountCallable,
  restoreFinancialAccountCallable,
} from '../../../src/domain/accounts/accountCallables';
import { createCallable, type Callable } from '../core/createCallable';
import type { CoreServices } from '../core/serverServices';
import { createFinancialAccount } from './createFinancialAccount';
import { deleteFinancialAccount } from './deleteFinancialAccount';
import { restoreFinancialAccount } from './restoreFinancialAccount';

export interface AccountFunctions {
  createFinancialAccount: Callable<void>;
  restoreFinancialAccount: Callable<void>;
  deleteFinancialAccount: Callable<void>;
}

export function createAccountFunctions(services: CoreServices): AccountFunctions {
  const { firestore } = services;
  return {
    createFinancialAccount: createCallable(
      createFinancialAccountCallable,
      services,
      ({ input, user }) => createFinancialAccount(firestore, user.id, input),
    ),
    restoreFinancialAccount: createCallable(
      restoreFinancialAccountCallable,
      services,
      ({ input, user }) => restoreFinancialAccount(firestore, user.id, input.accountId),
    ),
    deleteFinancialAccount: createCallable(
      deleteFinancialAccountCallable,
      services,
      ({ input, user }) => deleteFinancialAccount(firestore, user.id, input.accountId),
    ),
  };
}
