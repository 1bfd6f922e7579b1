import { createPrivateKey, subtle, type webcrypto } from 'node:crypto';

import * as openid from 'openid-client';

import type { BrazilInstitution } from '../../bankConfiguration';
import { BankError } from '../BankError';
import type { BankConsent, BankCredentials, BankProvider } from '../bankProvider';
import { createAuthorizationRequest, exchangeAuthorizationCode } from '../oauth/authorizationCode';
import { callWithRetry } from '../oauth/bankCalls';
import { createApiReader } from '../oauth/createApiReader';
import { createOpenidClient } from '../oauth/createOpenidClient';
import { createBrazilSession } from './createBrazilSession';
import { createConsentApi } from './createConsentApi';

const DATA_SCOPE = 'openid accounts credit-cards-accounts resources';
const REQUESTED_CLAIMS = JSON.stringify({ id_token: { acr: { essential: true } } });

async function importKey(
  { keyId, privateKey }: BrazilInstitution['signingKey'],
  algorithm: webcrypto.RsaHashedImportParams,
  usage: 'sign' | 'decrypt',
): Promise<openid.PrivateKey> {
  const der = createPrivateKey(privateKey).export({ type: 'pkcs8', format: 'der' });
  return { key: await subtle.importKey('pkcs8', der, algorithm, false, [usage]), kid: keyId };
}

function getConsent({ consent }: BankCredentials): BankConsent {
  if (!consent) throw new BankError('unauthorized', 'The credentials have no consent');
  return consent;
}

/**
 * Open Finance Brasil: private_key_jwt over mutual TLS, a pushed and signed authorization request,
 * and a `code id_token` response whose ID token is encrypted.
 */
export async function createBrazilProvider(
  institution: BrazilInstitution,
  redirectUri: string,
): Promise<BankProvider> {
  const [signingKey, decryptionKey] = await Promise.all([
    importKey(institution.signingKey, { name: 'RSA-PSS', hash: 'SHA-256' }, 'sign'),
    // The JOSE algorithm RSA-OAEP is defined with SHA-1.
    importKey(institution.encryptionKey, { name: 'RSA-OAEP', hash: 'SHA-1' }, 'decrypt'),
  ]);
  const client = await createOpenidClient(institution, {
    clientAuthentication: openid.PrivateKeyJwt(signingKey),
    clientMetadata: { id_token_signed_response_alg: 'PS256' },
  });
  openid.useCodeIdTokenResponseType(client);
  openid.enableDetachedSignatureResponseChecks(client);
  openid.enableDecryptingResponses(client, ['A256GCM'], { ...decryptionKey, alg: 'RSA-OAEP' });
  const consentApi = createConsentApi(institution.apiBaseUrl, client);

  return {
    async startAuthorization(cpf) {
      if (!cpf) throw new BankError('invalid-request', 'Open Finance Brasil requires a cpf');
      const consent = await consentApi.createConsent(cpf);
      const { pending, parameters } = await createAuthorizationRequest(
        redirectUri,
        `${DATA_SCOPE} consent:${consent.id}`,
      );
      const url = await callWithRetry(async () => {
        const signedUrl = await openid.buildAuthorizationUrlWithJAR(
          client,
          { ...parameters, claims: REQUESTED_CLAIMS },
          signingKey,
        );
        return openid.buildAuthorizationUrlWithPAR(client, signedUrl.searchParams);
      });
      return { url: url.href, pending: { ...pending, consent } };
    },

    completeAuthorization(pending, response) {
      return exchangeAuthorizationCode(
        client,
        new URL(`${redirectUri}#${response}`),
        pending,
        true,
      );
    },

    async openSession(credentials, saveCredentials) {
      const consent = getConsent(credentials);
      await consentApi.assertNotRejected(consent.id);
      const readApi = createApiReader(client, credentials, saveCredentials);
      return createBrazilSession(institution.apiBaseUrl, consent.permissions, readApi);
    },

    revokeAccess(credentials) {
      return consentApi.deleteConsent(getConsent(credentials).id);
    },
  };
}
