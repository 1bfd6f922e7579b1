import { z } from 'zod';

import { categoryIdSchema } from '../categories/categoryIds';
import { daySchema } from '../dates/day';
import {
  amountMinorSchema,
  cardLast4Schema,
  currencySchema,
  epochMsSchema,
  idSchema,
  MAX_TITLE_LENGTH,
  noteSchema,
} from '../validation/fields';

export const transactionSchema = z.object({
  id: idSchema,
  accountId: idSchema,
  date: daySchema,
  /** Negative is money out. */
  amountMinor: amountMinorSchema,
  /** Always the account's currency. */
  currency: currencySchema,
  /** May be empty for a manual entry. */
  description: z.string().max(MAX_TITLE_LENGTH),
  category: categoryIdSchema,
  source: z.enum(['manual', 'statement', 'live', 'voice']),
  createdAtMs: epochMsSchema,
  cardLast4: cardLast4Schema.optional(),
  note: noteSchema.optional(),
  /** Overrides the account's `isBusiness`. */
  isBusiness: z.boolean().optional(),
  /** The id of the other side of a transfer. */
  transferPeerId: idSchema.optional(),
  /** The amount as entered, when it was converted into the account's currency. */
  original: z.object({ amountMinor: amountMinorSchema, currency: currencySchema }).optional(),
  /**
   * The statement or bank connection that reported this transaction. The server also sets it on a
   * manual or voice entry that it matched to a bank row.
   */
  importId: idSchema.optional(),
});
export type Transaction = z.infer<typeof transactionSchema>;

/** Whether the user typed or spoke the transaction, and so may edit every field of it. */
export function isUserEntered(transaction: Pick<Transaction, 'source'>): boolean {
  return transaction.source === 'manual' || transaction.source === 'voice';
}

/** Whether a statement or bank connection reported the transaction. */
export function isImported(transaction: Pick<Transaction, 'source' | 'importId'>): boolean {
  return transaction.importId !== undefined || !isUserEntered(transaction);
}
