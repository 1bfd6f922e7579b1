import { setTimeout as delay } from 'node:timers/promises';

import { HttpError } from './sendHttpRequest';

function isTransient(error: unknown): boolean {
  if (!(error instanceof HttpError)) return false;
  const { reason, status = 0 } = error;
  return reason === 'network' || (reason === 'status' && (status === 429 || status >= 500));
}

/** Runs `sendRequest` once more after a network error, a 429 or a 5xx. */
export async function retryTransientFailure<Result>(
  sendRequest: () => Promise<Result>,
  retryDelayMs: number,
): Promise<Result> {
  try {
    return await sendRequest();
  } catch (error) {
    if (!isTransient(error)) throw error;
    await delay(retryDelayMs);
    return sendRequest();
  }
}
