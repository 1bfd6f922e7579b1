import * as openid from 'openid-client';

import { BankError } from '../BankError';
import type { BankCredentials, PendingAuthorization } from '../bankProvider';
import { callOnce } from './bankCalls';

export interface AuthorizationRequest {
  pending: PendingAuthorization;
  parameters: Record<string, string>;
}

/** The state, nonce and PKCE parameters that both protocols send. */
export async function createAuthorizationRequest(
  redirectUri: string,
  scope: string,
): Promise<AuthorizationRequest> {
  const pending = {
    state: openid.randomState(),
    nonce: openid.randomNonce(),
    codeVerifier: openid.randomPKCECodeVerifier(),
  };
  const parameters = {
    redirect_uri: redirectUri,
    scope,
    state: pending.state,
    code_challenge: await openid.calculatePKCECodeChallenge(pending.codeVerifier),
    code_challenge_method: 'S256',
    ...(hasOpenidScope(scope) && { nonce: pending.nonce }),
  };
  return { pending, parameters };
}

export function hasOpenidScope(scope: string): boolean {
  return scope.split(' ').includes('openid');
}

export async function exchangeAuthorizationCode(
  client: openid.Configuration,
  responseUrl: URL,
  pending: PendingAuthorization,
  isIdTokenExpected: boolean,
): Promise<BankCredentials> {
  const tokens = await callOnce(() =>
    openid.authorizationCodeGrant(client, responseUrl, {
      expectedState: pending.state,
      expectedNonce: isIdTokenExpected ? pending.nonce : undefined,
      pkceCodeVerifier: pending.codeVerifier,
    }),
  );
  if (!tokens.refresh_token) {
    throw new BankError('invalid-request', 'The token response has no refresh_token');
  }
  return {
    accessToken: tokens.access_token,
    refreshToken: tokens.refresh_token,
    consent: pending.consent,
  };
}
