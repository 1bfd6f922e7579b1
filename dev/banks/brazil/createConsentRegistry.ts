import { randomUUID } from 'node:crypto';
import { json as readJson } from 'node:stream/consumers';

import type Provider from 'oidc-provider';
import { z } from 'zod';

import { isValidCpf } from '../../../src/domain/banks/cpf';
import { getBearerToken, type Answer, type BankContext } from '../localBank';
import type { GetCustomer } from '../localCustomer';
import { createErrorAnswer, getTimestamp } from './brazilAnswers';

const consentRequestSchema = z.object({
  data: z.object({
    loggedUser: z.object({
      document: z.object({ identification: z.string().refine(isValidCpf), rel: z.literal('CPF') }),
    }),
    permissions: z.array(z.string()).min(1),
  }),
});

interface Consent {
  consentId: string;
  creationDateTime: string;
  permissions: string[];
  grant?: { grantId: string; username: string };
  isDeleted?: boolean;
}

interface ConsentRegistry {
  authorize: (grant: { grantId: string; username: string; scope: string }) => void;
  answerRequest: (context: BankContext, certificateThumbprint?: string) => Promise<Answer>;
}

export function createConsentRegistry(
  provider: Provider,
  getCustomer: GetCustomer,
  consents: Map<string, Consent>,
): ConsentRegistry {
  async function getStatus({ grant, isDeleted }: Consent): Promise<string> {
    if (isDeleted) return 'REJECTED';
    if (!grant) return 'AWAITING_AUTHORISATION';
    return (await provider.Grant.find(grant.grantId)) ? 'AUTHORISED' : 'REJECTED';
  }

  async function renderConsent(consent: Consent): Promise<object> {
    const { consentId, creationDateTime, permissions } = consent;
    const status = await getStatus(consent);
    return {
      data: {
        consentId,
        creationDateTime,
        permissions,
        status,
        statusUpdateDateTime: getTimestamp(),
      },
    };
  }

  async function createConsent(context: BankContext): Promise<Answer> {
    const request = consentRequestSchema.safeParse(await readJson(context.req));
    if (!request.success) return createErrorAnswer(422);
    const consent = {
      consentId: `urn:ipe:${randomUUID()}`,
      creationDateTime: getTimestamp(),
      permissions: request.data.data.permissions,
    };
    consents.set(consent.consentId, consent);
    return [201, await renderConsent(consent)];
  }

  async function deleteConsent(consent: Consent): Promise<Answer> {
    if ((await getStatus(consent)) === 'REJECTED') return createErrorAnswer(422);
    consent.isDeleted = true;
    if (consent.grant) await (await provider.Grant.find(consent.grant.grantId))?.destroy();
    return [204, {}];
  }

  return {
    authorize({ grantId, username, scope }) {
      const consent = consents.get(/consent:(\S+)/.exec(scope)?.[1] ?? '');
      if (!consent) throw new Error(`The scope names no known consent: ${scope}`);
      consent.grant = { grantId, username };
    },

    async answerRequest(context, certificateThumbprint) {
      const token = await provider.ClientCredentials.find(getBearerToken(context));
      if (!token || token['x5t#S256'] !== certificateThumbprint) return createErrorAnswer(401);
      if (context.method === 'POST') return createConsent(context);

      const consent = consents.get(context.path.split('/').at(-1) ?? '');
      if (!consent) return createErrorAnswer(404);
      if (consent.grant && getCustomer(consent.grant.username).isDown)
        return createErrorAnswer(503);
      return context.method === 'DELETE'
        ? deleteConsent(consent)
        : [200, await renderConsent(consent)];
    },
  };
}
