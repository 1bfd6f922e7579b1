import { onSchedule, type ScheduleFunction } from 'firebase-functions/v2/scheduler';

import { deleteUserCallable } from '../../../src/domain/privacy/privacyCallables';
import { createAuthenticatedCallable, type Callable } from '../core/createCallable';
import { deleteUser, type DeletionServices, finishInterruptedDeletions } from './deleteUser';

export function createDeletionFunctions(services: DeletionServices): {
  deleteAccount: Callable;
  deletionRetry: ScheduleFunction;
} {
  const options = {
    memory: '512MiB' as const,
    secrets: [...services.banks.secretNames, ...services.billing.secretNames],
  };
  return {
    deleteAccount: createAuthenticatedCallable(
      deleteUserCallable,
      async ({ userId }) => {
        await deleteUser(services, userId);
        return null;
      },
      options,
    ),
    deletionRetry: onSchedule(
      { ...options, schedule: 'every 15 minutes', timeoutSeconds: 540 },
      () => finishInterruptedDeletions(services),
    ),
  };
}
