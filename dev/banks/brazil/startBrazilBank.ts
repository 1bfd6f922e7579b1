import { createServer as createHttpServer } from 'node:http';
import { createServer as createHttpsServer } from 'node:https';
import { TLSSocket } from 'node:tls';

import Provider, { type ClientMetadata, type Configuration } from 'oidc-provider';

import { LOOPBACK_HOST } from '../../stack/addresses';
import { addConsentRoute } from '../addConsentRoute';
import { authenticateCustomer } from '../authenticateCustomer';
import { createRsaKey, createTlsIdentity } from '../bankKeys';
import type { BankStore } from '../bankStore';
import {
  CLIENT_ID,
  createBaseConfiguration,
  listenOnLoopback,
  sendJson,
  type BankContext,
  type LocalBank,
} from '../localBank';
import { createCustomerRegistry } from '../localCustomer';
import { createBrazilAccounts } from '../sampleAccounts';
import { answerDataRequest } from './answerDataRequest';
import { createErrorAnswer } from './brazilAnswers';
import { createConsentRegistry } from './createConsentRegistry';

const BANK_ID = 'ipe';
const API_PATH = '/open-banking';
const API_SCOPE = 'accounts credit-cards-accounts resources consents';

const CONSENT_PAGE = {
  language: 'pt-BR',
  bankName: 'Banco Ipê',
  color: '#146c43',
  title: 'Compartilhar seus dados com o Kalends?',
  sharedItems: ['Contas e saldos', 'Cartões de crédito e limites', 'Transações e faturas'],
  readOnlyNote: 'O Kalends não movimenta seu dinheiro. Você pode revogar o acesso quando quiser.',
  usernameLabel: 'Usuário',
  usernameHint:
    'Este é um banco de teste local. Qualquer usuário funciona e tem suas próprias contas.',
  allowLabel: 'Autorizar',
  denyLabel: 'Cancelar',
};

const CLIENT_METADATA: ClientMetadata = {
  client_id: CLIENT_ID,
  // Only a native client may combine the implicit grant with a loopback redirect URI.
  application_type: 'native',
  response_types: ['code id_token'],
  grant_types: ['authorization_code', 'implicit', 'refresh_token', 'client_credentials'],
  token_endpoint_auth_method: 'private_key_jwt',
  token_endpoint_auth_signing_alg: 'PS256',
  request_object_signing_alg: 'PS256',
  id_token_signed_response_alg: 'PS256',
  id_token_encrypted_response_alg: 'RSA-OAEP',
  id_token_encrypted_response_enc: 'A256GCM',
  tls_client_certificate_bound_access_tokens: true,
};

function getClientCertificate({
  socket,
}: BankContext): ReturnType<TLSSocket['getPeerX509Certificate']> {
  return socket instanceof TLSSocket ? socket.getPeerX509Certificate() : undefined;
}

function getCertificateThumbprint(context: BankContext): string | undefined {
  const fingerprint = getClientCertificate(context)?.fingerprint256.replaceAll(':', '');
  return fingerprint && Buffer.from(fingerprint, 'hex').toString('base64url');
}

function createFeatures(apiBaseUrl: string): Configuration['features'] {
  return {
    devInteractions: { enabled: false },
    fapi: { enabled: true, profile: '1.0 Final' },
    claimsParameter: { enabled: true },
    clientCredentials: { enabled: true },
    encryption: { enabled: true },
    pushedAuthorizationRequests: { enabled: true, requirePushedAuthorizationRequests: true },
    requestObjects: { request: true, requireSignedRequestObject: true },
    mTLS: {
      enabled: true,
      certificateBoundAccessTokens: true,
      getCertificate: getClientCertificate,
    },
    resourceIndicators: {
      defaultResource: () => apiBaseUrl,
      useGrantedResource: () => true,
      getResourceServerInfo(context) {
        const consentScope = /consent:\S+/.exec(String(context.oidc.params?.scope))?.[0] ?? '';
        return { scope: `${API_SCOPE} ${consentScope}`.trim() };
      },
    },
  };
}

/**
 * An Open Finance Brasil participant. The consent page is plain HTTP, so that a browser opens it
 * without a certificate warning; PAR, tokens and the APIs require mutual TLS on a second port.
 */
export async function startBrazilBank(
  port: number,
  tlsPort: number,
  redirectUri: string,
  store: BankStore,
): Promise<LocalBank> {
  const [bankKey, signingKey, encryptionKey, serverIdentity, clientIdentity] = await Promise.all([
    createRsaKey('ipe-signing', 'sig'),
    createRsaKey('kalends-signing', 'sig'),
    createRsaKey('kalends-encryption', 'enc'),
    createTlsIdentity(CONSENT_PAGE.bankName),
    createTlsIdentity(CLIENT_ID),
  ]);
  const httpServer = createHttpServer();
  const tlsServer = createHttpsServer({
    cert: serverIdentity.certificate,
    key: serverIdentity.privateKey,
    ca: clientIdentity.certificate,
    requestCert: true,
  });
  const issuer = `http://${LOOPBACK_HOST}:${await listenOnLoopback(httpServer, port)}`;
  const tlsOrigin = `https://${LOOPBACK_HOST}:${await listenOnLoopback(tlsServer, tlsPort)}`;
  const apiBaseUrl = `${tlsOrigin}${API_PATH}`;
  const getCustomer = createCustomerRegistry(
    store.getMap(`${BANK_ID}/customers`),
    createBrazilAccounts,
  );

  const jwks = { keys: [signingKey.publicJwk, encryptionKey.publicJwk] };
  const provider = new Provider(issuer, {
    ...createBaseConfiguration(BANK_ID, bankKey, getCustomer, store),
    clients: [{ ...CLIENT_METADATA, redirect_uris: [redirectUri], jwks }],
    acrValues: ['urn:brasil:openbanking:loa2'],
    responseTypes: ['code id_token'],
    clientAuthMethods: ['private_key_jwt'],
    rotateRefreshToken: false,
    discovery: {
      mtls_endpoint_aliases: {
        token_endpoint: `${tlsOrigin}/token`,
        pushed_authorization_request_endpoint: `${tlsOrigin}/request`,
      },
    },
    features: createFeatures(apiBaseUrl),
  });
  const consents = createConsentRegistry(
    provider,
    getCustomer,
    store.getMap(`${BANK_ID}/consents`),
  );
  addConsentRoute(provider, {
    content: CONSENT_PAGE,
    getCustomer,
    resource: apiBaseUrl,
    onGrant: consents.authorize,
  });
  provider.use(async (context, next) => {
    if (!context.path.startsWith(API_PATH)) return next();
    const interactionId = context.get('x-fapi-interaction-id');
    if (!interactionId) return sendJson(context, ...createErrorAnswer(400));
    context.set('x-fapi-interaction-id', interactionId);

    const thumbprint = getCertificateThumbprint(context);
    if (context.path.startsWith(`${API_PATH}/consents/`)) {
      return sendJson(context, ...(await consents.answerRequest(context, thumbprint)));
    }
    const customer = await authenticateCustomer(context, provider, getCustomer, thumbprint);
    sendJson(
      context,
      ...(customer ? answerDataRequest(customer, context.URL) : createErrorAnswer(401)),
    );
  });
  httpServer.on('request', provider.callback());
  tlsServer.on('request', provider.callback());

  return {
    institution: {
      id: BANK_ID,
      name: CONSENT_PAGE.bankName,
      country: 'BR',
      issuer,
      apiBaseUrl,
      clientId: CLIENT_ID,
    },
    brazilKeys: {
      signingKey: { keyId: signingKey.keyId, privateKey: signingKey.privateKey },
      encryptionKey: { keyId: encryptionKey.keyId, privateKey: encryptionKey.privateKey },
      transport: { ...clientIdentity, certificateAuthority: serverIdentity.certificate },
    },
    provider,
    getCustomer,
  };
}
