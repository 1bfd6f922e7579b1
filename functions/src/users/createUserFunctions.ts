import { createUserCallable } from '../../../src/domain/users/userCallables';
import { createAuthenticatedCallable, type Callable } from '../core/createCallable';
import type { CoreServices } from '../core/serverServices';
import { createUser } from './createUser';

export function createUserFunctions(services: CoreServices): { createUser: Callable } {
  return {
    createUser: createAuthenticatedCallable(createUserCallable, async ({ input, userId }) => {
      await createUser(services, userId, input);
      return null;
    }),
  };
}
