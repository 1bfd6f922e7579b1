import { z } from 'zod';

import { ACCOUNT_TYPES } from '../accounts/account';
import {
  amountMinorSchema,
  cardLast4Schema,
  currencySchema,
  epochMsSchema,
  idSchema,
  titleSchema,
} from '../validation/fields';
import { BANK_COUNTRIES } from './bankCountries';

/** An account as the bank reports it. */
export const bankAccountSchema = z.object({
  /** The bank's own id. */
  id: z.string().min(1).max(256),
  name: titleSchema,
  type: z.enum(ACCOUNT_TYPES),
  currency: currencySchema,
  last4: cardLast4Schema.optional(),
  /** The balance when the account was found, shown while the user chooses accounts. */
  balanceMinor: amountMinorSchema.optional(),
  /** The app's account that it syncs into; absent until the user chooses it. */
  accountId: idSchema.optional(),
});
export type BankAccount = z.infer<typeof bankAccountSchema>;

export const bankConnectionSchema = z.object({
  id: idSchema,
  institutionId: idSchema,
  institutionName: titleSchema,
  country: z.enum(BANK_COUNTRIES),
  /** Identifies the current authorization: the consent id in Brazil, a random id in the US. */
  providerItemId: z.string(),
  status: z.enum(['active', 'needs_reauth', 'error', 'revoked']),
  /** Set while the connection is beyond the plan's limit. */
  isPaused: z.boolean(),
  bankAccounts: z.array(bankAccountSchema),
  lastSyncAtMs: epochMsSchema.optional(),
  /** The bank's ids of the accounts that it refused in the last sync. */
  skippedBankAccountIds: z.array(z.string()).optional(),
  /** The number of malformed rows in the last sync. */
  rejectedRowCount: z.int().nonnegative().optional(),
  createdAtMs: epochMsSchema,
});
export type BankConnection = z.infer<typeof bankConnectionSchema>;
