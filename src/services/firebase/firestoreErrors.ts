import { FirebaseError } from 'firebase/app';

import { AppError } from '../../domain/errors/AppError';
import type { ErrorCode } from '../../domain/errors/errorCodes';

const REQUEST_TIMEOUT_MS = 30_000;

/** Any other code, `unknown` among them, is how Firestore Lite reports a network failure. */
const ERROR_CODE_BY_FIRESTORE_CODE: Record<string, ErrorCode> = {
  'permission-denied': 'common/forbidden',
  'not-found': 'common/not-found',
  'invalid-argument': 'common/invalid-input',
  unauthenticated: 'common/unauthenticated',
  'resource-exhausted': 'common/rate-limited',
  'failed-precondition': 'common/server-error',
  aborted: 'common/server-error',
  internal: 'common/server-error',
};

/** Runs a Firestore Lite request with a timeout, which the SDK lacks, and maps its error. */
export async function runFirestoreRequest<Result>(
  sendRequest: () => Promise<Result>,
): Promise<Result> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => reject(new AppError('common/offline')), REQUEST_TIMEOUT_MS);
  });
  try {
    return await Promise.race([sendRequest(), timeout]);
  } catch (error) {
    if (!(error instanceof FirebaseError)) throw error;
    throw new AppError(ERROR_CODE_BY_FIRESTORE_CODE[error.code] ?? 'common/offline', {}, error);
  } finally {
    clearTimeout(timer);
  }
}
