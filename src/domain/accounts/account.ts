import { z } from 'zod';

import { daySchema } from '../dates/day';
import {
  amountMinorSchema,
  cardLast4Schema,
  countrySchema,
  currencySchema,
  epochMsSchema,
  idSchema,
  MAX_TITLE_LENGTH,
  titleSchema,
} from '../validation/fields';

export const ACCOUNT_TYPES = ['checking', 'savings', 'card', 'cash', 'investment', 'loan'] as const;
export type AccountType = (typeof ACCOUNT_TYPES)[number];

/**
 * A signed balance and the day on which it was true. It is one field, so that concurrent edits
 * never pair one device's amount with another's date.
 */
export const recordedBalanceSchema = z.object({
  amountMinor: amountMinorSchema,
  date: daySchema,
  /** Manual transactions on `date` that were created after this instant are not in `amountMinor`. */
  recordedAtMs: epochMsSchema,
});
export type RecordedBalance = z.infer<typeof recordedBalanceSchema>;

export const accountSchema = z.object({
  id: idSchema,
  name: titleSchema,
  /** Empty when the account has none, as with cash. */
  institution: z.string().max(MAX_TITLE_LENGTH),
  country: countrySchema,
  currency: currencySchema,
  type: z.enum(ACCOUNT_TYPES),
  source: z.enum(['manual', 'statement', 'live']),
  isBusiness: z.boolean(),
  isArchived: z.boolean(),
  /** Absent for an account created during an upload, until its first import. */
  balance: recordedBalanceSchema.optional(),
  cardLast4: cardLast4Schema.optional(),
  connectionId: idSchema.optional(),
  createdAtMs: epochMsSchema,
});
export type Account = z.infer<typeof accountSchema>;
