import * as openid from 'openid-client';
import { z } from 'zod';

import { BankError, isBankError } from '../BankError';
import type { BankConsent } from '../bankProvider';
import { callWithRetry } from '../oauth/bankCalls';
import { requestJson, type JsonRequest } from '../oauth/requestJson';

/** The standard accepts permissions only in complete groups, which is why bills are included. */
const REQUESTED_PERMISSIONS = [
  'RESOURCES_READ',
  'ACCOUNTS_READ',
  'ACCOUNTS_BALANCES_READ',
  'ACCOUNTS_TRANSACTIONS_READ',
  'CREDIT_CARDS_ACCOUNTS_READ',
  'CREDIT_CARDS_ACCOUNTS_LIMITS_READ',
  'CREDIT_CARDS_ACCOUNTS_TRANSACTIONS_READ',
  'CREDIT_CARDS_ACCOUNTS_BILLS_READ',
  'CREDIT_CARDS_ACCOUNTS_BILLS_TRANSACTIONS_READ',
];

const ALREADY_REJECTED_STATUS = '422';

const consentSchema = z.object({
  data: z.object({ consentId: z.string(), status: z.string(), permissions: z.array(z.string()) }),
});

export interface ConsentApi {
  createConsent(cpf: string): Promise<BankConsent>;
  assertNotRejected(consentId: string): Promise<void>;
  deleteConsent(consentId: string): Promise<void>;
}

export function createConsentApi(apiBaseUrl: string, client: openid.Configuration): ConsentApi {
  const consentsUrl = `${apiBaseUrl}/consents/v3/consents`;

  async function requestAsClient<Body>(request: JsonRequest<Body>): Promise<Body> {
    const tokens = await callWithRetry(() =>
      openid.clientCredentialsGrant(client, { scope: 'consents' }),
    );
    try {
      return await requestJson(client, tokens.access_token, request);
    } catch (error) {
      // A refused client token is the operator's problem; the user cannot fix it by reconnecting.
      if (isBankError(error, 'unauthorized')) throw new BankError('invalid-request', error.message);
      throw error;
    }
  }

  return {
    async createConsent(cpf) {
      const { data } = await requestAsClient({
        url: new URL(consentsUrl),
        method: 'POST',
        schema: consentSchema,
        // Without expirationDateTime the consent lasts until it is revoked.
        body: {
          data: {
            loggedUser: { document: { identification: cpf, rel: 'CPF' } },
            permissions: REQUESTED_PERMISSIONS,
          },
        },
      });
      return { id: data.consentId, permissions: data.permissions };
    },

    async assertNotRejected(consentId) {
      const url = new URL(`${consentsUrl}/${consentId}`);
      const { data } = await requestAsClient({ url, schema: consentSchema });
      if (data.status === 'REJECTED')
        throw new BankError('unauthorized', 'The consent is REJECTED');
    },

    async deleteConsent(consentId) {
      const url = new URL(`${consentsUrl}/${consentId}`);
      try {
        await requestAsClient({ url, method: 'DELETE', schema: z.unknown() });
      } catch (error) {
        const isAlreadyRejected =
          error instanceof BankError && error.protocolCode === ALREADY_REJECTED_STATUS;
        if (!isAlreadyRejected) throw error;
      }
    },
  };
}
