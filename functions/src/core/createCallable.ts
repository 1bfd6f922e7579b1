import {
  HttpsError,
  onCall,
  type CallableFunction,
  type CallableOptions,
  type CallableRequest,
  type FunctionsErrorCode,
} from 'firebase-functions/v2/https';

import type { CallableContract } from '../../../src/domain/callables/defineCallable';
import { AppError } from '../../../src/domain/errors/AppError';
import type { ErrorCode } from '../../../src/domain/errors/errorCodes';
import type { User } from '../../../src/domain/users/user';
import { enforceRateLimit } from './enforceRateLimit';
import { logError } from './logError';
import type { CoreServices } from './serverServices';
import { getUserReference, readActiveUser } from './userDocuments';

export type Callable<Output = unknown> = CallableFunction<unknown, Promise<Output>>;

const STATUS_BY_ERROR_CODE: Partial<Record<ErrorCode, FunctionsErrorCode>> = {
  'common/unauthenticated': 'unauthenticated',
  'common/user-deleted': 'permission-denied',
  'common/forbidden': 'permission-denied',
  'common/not-found': 'not-found',
  'common/invalid-input': 'invalid-argument',
  'common/plan-limit': 'resource-exhausted',
  'common/rate-limited': 'resource-exhausted',
  'common/server-error': 'internal',
};

function toHttpsError(callableName: string, error: unknown): HttpsError {
  if (!(error instanceof AppError)) logError(callableName, error);
  const { code, details } = error instanceof AppError ? error : new AppError('common/server-error');
  return new HttpsError(STATUS_BY_ERROR_CODE[code] ?? 'failed-precondition', code, {
    code,
    details,
  });
}

/**
 * Verifies the ID token, validates the input and maps errors to codes. Use it directly only for a
 * callable that runs without an active user document: creating and deleting the user.
 */
export function createAuthenticatedCallable<Input, Output>(
  contract: CallableContract<Input, Output>,
  handleRequest: (request: { input: Input; userId: string }) => Promise<Output>,
  options: CallableOptions = {},
): Callable<Output> {
  const timeoutSeconds = Math.ceil(contract.timeoutMs / 1000);
  return onCall(
    { timeoutSeconds, ...options },
    async ({ auth, data }: CallableRequest<unknown>) => {
      try {
        if (!auth) throw new AppError('common/unauthenticated');
        const parsed = contract.inputSchema.safeParse(data);
        if (!parsed.success) {
          throw new AppError('common/invalid-input', {
            field: parsed.error.issues[0]?.path.join('.') ?? '',
          });
        }
        return await handleRequest({ input: parsed.data, userId: auth.uid });
      } catch (error) {
        throw toHttpsError(contract.name, error);
      }
    },
  );
}

/** Also requires an active user document and applies the per-user rate limit. */
export function createCallable<Input, Output>(
  contract: CallableContract<Input, Output>,
  services: CoreServices,
  handleRequest: (request: { input: Input; user: User }) => Promise<Output>,
  options?: CallableOptions,
): Callable<Output> {
  return createAuthenticatedCallable(
    contract,
    async ({ input, userId }) => {
      const user = readActiveUser(await getUserReference(services.firestore, userId).get());
      await enforceRateLimit(services, userId);
      return handleRequest({ input, user });
    },
    options,
  );
}
