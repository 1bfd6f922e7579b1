import { setTimeout as sleep } from 'node:timers/promises';

import * as openid from 'openid-client';

import { BankError, isBankError } from '../BankError';

const RETRY_DELAYS_MS = [250, 1000];

/** Library errors carry response bodies and URLs, so only their name and code are kept. */
function toBankError(error: unknown): BankError {
  if (error instanceof BankError) return error;
  if (error instanceof openid.AuthorizationResponseError && error.error === 'access_denied') {
    return new BankError('denied', 'The authorization response is access_denied');
  }
  if (error instanceof openid.ResponseBodyError && error.status !== 429) {
    const kind = error.error === 'invalid_grant' ? 'unauthorized' : 'invalid-request';
    return new BankError(kind, `The authorization server answered ${error.error}`);
  }
  const name = error instanceof Error ? error.name : typeof error;
  const code = error instanceof openid.ClientError ? ` (${error.code})` : '';
  return new BankError('unavailable', `The request failed with ${name}${code}`);
}

/** For a request that must not be repeated, such as exchanging an authorization code. */
export async function callOnce<Result>(call: () => Promise<Result>): Promise<Result> {
  try {
    return await call();
  } catch (error) {
    throw toBankError(error);
  }
}

export async function callWithRetry<Result>(call: () => Promise<Result>): Promise<Result> {
  for (const delayMs of RETRY_DELAYS_MS) {
    try {
      return await callOnce(call);
    } catch (error) {
      if (!isBankError(error, 'unavailable')) throw error;
      await sleep(delayMs);
    }
  }
  return callOnce(call);
}
