import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import type Provider from 'oidc-provider';
import type { Configuration, KoaContextWithOIDC } from 'oidc-provider';

import type { BankConfigurationInput } from '../../functions/src/banks/bankConfiguration';
import { LOOPBACK_HOST } from '../stack/addresses';
import type { RsaKey } from './bankKeys';
import type { BankStore } from './bankStore';
import { createOidcAdapter } from './createOidcAdapter';
import type { GetCustomer } from './localCustomer';

const DAY_SECONDS = 86_400;

export const CLIENT_ID = 'kalends';

export type BankContext = Parameters<Parameters<Provider['use']>[0]>[0];

export type Answer = [status: number, body: object];

export interface LocalBank {
  /** The entry that an operator would put in the bank configuration. */
  institution: BankConfigurationInput['institutions'][number];
  brazilKeys?: BankConfigurationInput['brazilKeys'];
  provider: Provider;
  getCustomer: GetCustomer;
}

/** Listens on loopback and returns the port, which the system assigns when `port` is 0. */
export async function listenOnLoopback(server: Server, port: number): Promise<number> {
  await once(server.listen(port, LOOPBACK_HOST), 'listening');
  return (server.address() as AddressInfo).port;
}

export function sendJson(context: BankContext, status: number, body: object): void {
  context.status = status;
  context.body = body;
}

export function getBearerToken(context: BankContext): string {
  return context.get('authorization').replace(/^Bearer /i, '');
}

/** The oidc-provider settings that both banks share. */
export function createBaseConfiguration(
  bankId: string,
  signingKey: RsaKey,
  getCustomer: GetCustomer,
  store: BankStore,
): Configuration {
  return {
    adapter: (modelName) => createOidcAdapter(store.getMap(`${bankId}/${modelName}`)),
    jwks: { keys: [signingKey.privateJwk] },
    // Browsers share cookies between the ports of one host.
    cookies: { keys: [signingKey.privateKey], names: { session: `${bankId}-session` } },
    pkce: { required: () => true },
    issueRefreshToken: () => true,
    expiresWithSession: () => false,
    interactions: { url: (_context, interaction) => `/consent/${interaction.uid}` },
    ttl: {
      AccessToken: 900,
      ClientCredentials: 900,
      IdToken: 900,
      Interaction: 3600,
      Session: 3600,
      Grant: 365 * DAY_SECONDS,
      RefreshToken: 365 * DAY_SECONDS,
    },
    findAccount(context: KoaContextWithOIDC, username) {
      if (context.oidc.route === 'token' && getCustomer(username).isDown) {
        throw new Error(`The bank is down for the customer ${username}`);
      }
      return { accountId: username, claims: () => ({ sub: username }) };
    },
    renderError(context, error) {
      context.type = 'text';
      context.body = `${error.error}: ${error.error_description}`;
    },
  };
}
