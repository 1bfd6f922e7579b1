import * as openid from 'openid-client';
import type { z } from 'zod';

import { isBankError } from '../BankError';
import type { BankCredentials, SaveCredentials } from '../bankProvider';
import { callWithRetry } from './bankCalls';
import { requestJson } from './requestJson';

export type ApiReader = <Body>(url: URL, schema: z.ZodType<Body>) => Promise<Body>;

/**
 * Reads a data API with the user's access token. A 401 causes one refresh and one more attempt.
 * Call it sequentially: parallel refreshes would reuse a rotated refresh token.
 */
export function createApiReader(
  client: openid.Configuration,
  initialCredentials: BankCredentials,
  saveCredentials: SaveCredentials,
): ApiReader {
  let credentials = initialCredentials;

  async function refreshCredentials(): Promise<void> {
    const tokens = await callWithRetry(() =>
      openid.refreshTokenGrant(client, credentials.refreshToken),
    );
    credentials = {
      ...credentials,
      accessToken: tokens.access_token,
      refreshToken: tokens.refresh_token ?? credentials.refreshToken,
    };
    await saveCredentials(credentials);
  }

  return async (url, schema) => {
    try {
      return await requestJson(client, credentials.accessToken, { url, schema });
    } catch (error) {
      if (!isBankError(error, 'unauthorized')) throw error;
      await refreshCredentials();
      return requestJson(client, credentials.accessToken, { url, schema });
    }
  };
}
