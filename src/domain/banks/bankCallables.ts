import { z } from 'zod';

import { defineCallable } from '../callables/defineCallable';
import { idSchema } from '../validation/fields';
import { bankAccountSchema } from './bankConnection';
import type { BankCountry } from './bankCountries';

/** The link with which the redirect page hands the bank's response back to the app. */
export const BANK_RETURN_LINK = 'kalends://bank-return';

const AUTHORIZATION_TIMEOUT_MS = 120_000;
const MAX_RESPONSE_LENGTH = 10_000;
const MAX_LINK_COUNT = 100;

export interface Institution {
  id: string;
  name: string;
  country: BankCountry;
}

export const bankInstitutionsCallable = defineCallable<{ institutions: Institution[] }>()({
  name: 'bankInstitutions',
  inputSchema: z.object({}),
});

const startInputSchema = z.object({
  step: z.literal('start'),
  institutionId: idSchema,
  /** Required in Brazil. It is sent to the bank and not stored. */
  cpf: z.string().max(30).optional(),
  /** The connection whose authorization is renewed. */
  connectionId: idSchema.optional(),
});
export type StartConnectionInput = z.infer<typeof startInputSchema>;

const completeInputSchema = z.object({
  step: z.literal('complete'),
  /** The URL-encoded parameters that the bank sent to the redirect page. */
  response: z.string().max(MAX_RESPONSE_LENGTH),
});

/** The one endpoint of both steps. The app calls it through the two contracts that follow. */
export const bankConnectCallable = defineCallable<{ url: string } | { connectionId: string }>()({
  name: 'bankConnect',
  inputSchema: z.discriminatedUnion('step', [startInputSchema, completeInputSchema]),
  timeoutMs: AUTHORIZATION_TIMEOUT_MS,
});

export const startBankConnectCallable = defineCallable<{ url: string }>()({
  name: bankConnectCallable.name,
  inputSchema: startInputSchema,
  timeoutMs: AUTHORIZATION_TIMEOUT_MS,
});

export const completeBankConnectCallable = defineCallable<{ connectionId: string }>()({
  name: bankConnectCallable.name,
  inputSchema: completeInputSchema,
  timeoutMs: AUTHORIZATION_TIMEOUT_MS,
});

const accountLinkSchema = z.object({
  bankAccountId: bankAccountSchema.shape.id,
  /** An existing account to sync into. Without it, a new account is created. */
  accountId: idSchema.optional(),
});
export type AccountLink = z.infer<typeof accountLinkSchema>;

export const bankLinkAccountsCallable = defineCallable<null>()({
  name: 'bankLinkAccounts',
  inputSchema: z.object({
    connectionId: idSchema,
    links: z.array(accountLinkSchema).min(1).max(MAX_LINK_COUNT),
  }),
});

export const bankSyncCallable = defineCallable<{ addedCount: number }>()({
  name: 'bankSync',
  inputSchema: z.object({ connectionId: idSchema }),
  timeoutMs: 300_000,
});

export const bankDisconnectCallable = defineCallable<{ isRevokedAtBank: boolean }>()({
  name: 'bankDisconnect',
  inputSchema: z.object({ connectionId: idSchema }),
});
