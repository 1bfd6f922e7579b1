import { randomUUID } from 'node:crypto';

import * as openid from 'openid-client';
import { z } from 'zod';

import { BankError, type BankErrorKind } from '../BankError';
import { callWithRetry } from './bankCalls';

const ERROR_KIND_BY_STATUS: Record<number, BankErrorKind> = {
  400: 'invalid-request',
  401: 'unauthorized',
  403: 'account-unavailable',
  404: 'account-unavailable',
  409: 'account-unavailable',
  422: 'invalid-request',
  423: 'call-limit',
};

const SUCCESS_STATUSES = [200, 201, 204];

const fdxErrorSchema = z.object({ code: z.union([z.string(), z.number()]).transform(String) });

export interface JsonRequest<Body> {
  url: URL;
  schema: z.ZodType<Body>;
  method?: 'GET' | 'POST' | 'DELETE';
  body?: object;
}

async function sendRequest(
  client: openid.Configuration,
  accessToken: string,
  { url, method = 'GET', body }: JsonRequest<unknown>,
): Promise<Response> {
  const headers = new Headers({
    accept: 'application/json',
    'x-fapi-interaction-id': randomUUID(),
    ...(body && { 'content-type': 'application/json' }),
  });
  const json = body && JSON.stringify(body);
  try {
    return await openid.fetchProtectedResource(client, accessToken, url, method, json, headers);
  } catch (error) {
    // The library throws on any response with a WWW-Authenticate header.
    if (error instanceof openid.WWWAuthenticateChallengeError) return error.response;
    throw error;
  }
}

/** Calls a data API and validates the body. 202 ("not ready yet") is retried like a 5xx. */
export function requestJson<Body>(
  client: openid.Configuration,
  accessToken: string,
  request: JsonRequest<Body>,
): Promise<Body> {
  return callWithRetry(async () => {
    const response = await sendRequest(client, accessToken, request);
    const json: unknown = await response.json().catch(() => undefined);
    if (!SUCCESS_STATUSES.includes(response.status)) {
      throw new BankError(
        ERROR_KIND_BY_STATUS[response.status] ?? 'unavailable',
        `The API answered HTTP ${response.status}`,
        fdxErrorSchema.safeParse(json).data?.code ?? String(response.status),
      );
    }
    return request.schema.parse(json);
  });
}
