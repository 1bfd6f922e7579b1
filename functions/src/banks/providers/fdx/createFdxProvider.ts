import * as openid from 'openid-client';

import type { FdxInstitution } from '../../bankConfiguration';
import { BankError } from '../BankError';
import type { BankProvider } from '../bankProvider';
import {
  createAuthorizationRequest,
  exchangeAuthorizationCode,
  hasOpenidScope,
} from '../oauth/authorizationCode';
import { callWithRetry } from '../oauth/bankCalls';
import { createApiReader } from '../oauth/createApiReader';
import { createOpenidClient } from '../oauth/createOpenidClient';
import { createFdxSession } from './createFdxSession';

function createFdxClient(institution: FdxInstitution): Promise<openid.Configuration> {
  const { clientAuthentication, clientSecret, endpoints, issuer } = institution;
  return createOpenidClient(institution, {
    clientAuthentication:
      clientAuthentication === 'client_secret_post'
        ? openid.ClientSecretPost(clientSecret)
        : openid.ClientSecretBasic(clientSecret),
    serverMetadata: endpoints && {
      issuer,
      authorization_endpoint: endpoints.authorization,
      token_endpoint: endpoints.token,
      revocation_endpoint: endpoints.revocation,
    },
  });
}

/** United States: the OAuth 2 code flow with PKCE, and the FDX data API. */
export async function createFdxProvider(
  institution: FdxInstitution,
  redirectUri: string,
): Promise<BankProvider> {
  const client = await createFdxClient(institution);
  const { apiBaseUrl, scope } = institution;

  return {
    async startAuthorization() {
      const { pending, parameters } = await createAuthorizationRequest(redirectUri, scope);
      // OpenID Connect ignores the offline_access scope without prompt=consent.
      const url = openid.buildAuthorizationUrl(client, { ...parameters, prompt: 'consent' });
      return { url: url.href, pending };
    },

    completeAuthorization(pending, response) {
      const responseUrl = new URL(`${redirectUri}?${response}`);
      return exchangeAuthorizationCode(client, responseUrl, pending, hasOpenidScope(scope));
    },

    async openSession(credentials, saveCredentials) {
      return createFdxSession(apiBaseUrl, createApiReader(client, credentials, saveCredentials));
    },

    async revokeAccess({ refreshToken }) {
      if (!client.serverMetadata().revocation_endpoint) {
        throw new BankError('invalid-request', 'The institution has no revocation_endpoint');
      }
      await callWithRetry(() =>
        openid.tokenRevocation(client, refreshToken, { token_type_hint: 'refresh_token' }),
      );
    },
  };
}
