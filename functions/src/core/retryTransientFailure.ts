import { setTimeout as delay } from 'node:timers/promises';

import { HttpError } from './sendHttpRequest';

/** Two attempts and this delay stay within a callable's 60 seconds. */
const MAX_RETRY_DELAY_MS = 5_000;

function isTransient(error: unknown): error is HttpError {
  if (!(error instanceof HttpError)) return false;
  const { reason, status = 0 } = error;
  return reason === 'network' || (reason === 'status' && (status === 429 || status >= 500));
}

/**
 * Runs `sendRequest` once more after a network error, a 429 or a 5xx. `Retry-After` replaces
 * `retryDelayMs`; one above `MAX_RETRY_DELAY_MS` rejects without a retry.
 */
export async function retryTransientFailure<Result>(
  sendRequest: () => Promise<Result>,
  retryDelayMs: number,
): Promise<Result> {
  try {
    return await sendRequest();
  } catch (error) {
    if (!isTransient(error)) throw error;
    const delayMs = error.retryAfterMs ?? retryDelayMs;
    if (delayMs > MAX_RETRY_DELAY_MS) throw error;
    await delay(delayMs);
    return sendRequest();
  }
}
