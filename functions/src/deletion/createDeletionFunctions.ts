import { deleteUserCallable } from '../../../src/domain/privacy/privacyCallables';
import type { BankServices } from '../banks/bankServices';
import { createAuthenticatedCallable, type Callable } from '../shared/createCallable';
import { deleteUser } from './deleteUser';

export function createDeletionFunctions(services: BankServices): { deleteAccount: Callable } {
  return {
    deleteAccount: createAuthenticatedCallable(
      deleteUserCallable,
      async ({ userId }) => {
        await deleteUser(services, userId);
        return null;
      },
      { memory: '512MiB', secrets: services.banks.secretNames },
    ),
  };
}
