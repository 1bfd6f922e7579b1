import { randomUUID } from 'node:crypto';
import { createServer } from 'node:http';

import Provider from 'oidc-provider';

import { LOOPBACK_HOST } from '../../stack/addresses';
import { addConsentRoute } from '../addConsentRoute';
import { authenticateCustomer } from '../authenticateCustomer';
import { createRsaKey } from '../bankKeys';
import type { BankStore } from '../bankStore';
import {
  CLIENT_ID,
  createBaseConfiguration,
  listenOnLoopback,
  sendJson,
  type LocalBank,
} from '../localBank';
import { createCustomerRegistry } from '../localCustomer';
import { createUsAccounts } from '../sampleAccounts';
import { answerFdxRequest } from './answerFdxRequest';

const BANK_ID = 'harbor';
const API_PATH = '/fdx/v6';

const CONSENT_PAGE = {
  language: 'en',
  bankName: 'Harbor Bank',
  color: '#0b4f8a',
  title: 'Share your accounts with Kalends?',
  sharedItems: ['Account names and types', 'Balances', 'Transactions'],
  readOnlyNote: 'Kalends cannot move money. You can withdraw access at any time.',
  usernameLabel: 'Username',
  usernameHint: 'This is a local test bank. Any username works and has its own sample accounts.',
  allowLabel: 'Allow',
  denyLabel: 'Cancel',
};

/** An OAuth 2 server with rotating refresh tokens and the FDX 6.4 data API. */
export async function startUsBank(
  port: number,
  redirectUri: string,
  store: BankStore,
): Promise<LocalBank> {
  const server = createServer();
  const issuer = `http://${LOOPBACK_HOST}:${await listenOnLoopback(server, port)}`;
  const apiBaseUrl = `${issuer}${API_PATH}`;
  const clientSecret = randomUUID();
  const getCustomer = createCustomerRegistry(
    store.getMap(`${BANK_ID}/customers`),
    createUsAccounts,
  );

  const provider = new Provider(issuer, {
    ...createBaseConfiguration(
      BANK_ID,
      await createRsaKey('harbor-signing', 'sig'),
      getCustomer,
      store,
    ),
    clients: [
      {
        client_id: CLIENT_ID,
        client_secret: clientSecret,
        redirect_uris: [redirectUri],
        grant_types: ['authorization_code', 'refresh_token'],
      },
    ],
    rotateRefreshToken: true,
    features: {
      devInteractions: { enabled: false },
      revocation: { enabled: true },
      resourceIndicators: {
        defaultResource: () => apiBaseUrl,
        useGrantedResource: () => true,
        getResourceServerInfo: () => ({ scope: 'Account Transactions' }),
      },
    },
  });
  addConsentRoute(provider, { content: CONSENT_PAGE, getCustomer, resource: apiBaseUrl });
  provider.use(async (context, next) => {
    if (!context.path.startsWith(API_PATH)) return next();
    const customer = await authenticateCustomer(context, provider, getCustomer);
    if (!customer) return sendJson(context, 401, { code: 603, message: 'Authentication failed' });
    const path = context.path.slice(API_PATH.length);
    sendJson(context, ...answerFdxRequest(customer, path, context.URL.searchParams));
  });
  server.on('request', provider.callback());

  return {
    institution: {
      id: BANK_ID,
      name: CONSENT_PAGE.bankName,
      country: 'US',
      issuer,
      apiBaseUrl,
      clientId: CLIENT_ID,
      clientSecret,
    },
    provider,
    getCustomer,
  };
}
