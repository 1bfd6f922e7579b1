import { z } from 'zod';

import { daySchema } from '../../../../../src/domain/dates/day';
import type { ProviderAccount, TransactionBatch } from '../bankProvider';
import { getLast4 } from '../getLast4';
import { parseRows } from '../parseRows';
import { MAX_MAJOR_AMOUNT, toMinorUnits } from '../toMinorUnits';
import { unwrapFdxItem } from './unwrapFdxItem';

/** Banks send midnight UTC for a posting day; a conversion to a US zone would move it back. */
const timestampDaySchema = z
  .string()
  .transform((timestamp) => timestamp.slice(0, 10))
  .pipe(daySchema);

/** These rows get another id, and often another amount, when they post. */
const unpostedRowSchema = z.object({ status: z.enum(['PENDING', 'MEMO', 'AUTHORIZATION']) });

const postedRowSchema = z.object({
  transactionId: z.string().min(1),
  status: z.literal('POSTED'),
  transactionTimestamp: timestampDaySchema,
  postedTimestamp: timestampDaySchema.nullish(),
  description: z.string(),
  debitCreditMemo: z.enum(['DEBIT', 'CREDIT', 'MEMO']),
  amount: z.number().transform(Math.abs).pipe(z.number().max(MAX_MAJOR_AMOUNT)),
  category: z.string().nullish(),
  cardNumberDisplay: z.string().nullish(),
  transactionType: z.string().nullish(),
});

export function toProviderTransactions(
  rows: unknown[],
  account: ProviderAccount,
): Omit<TransactionBatch, 'cursor'> {
  const postedRows = rows
    .map(unwrapFdxItem)
    .filter((row) => !unpostedRowSchema.safeParse(row).success);
  const { validRows, rejectedCount } = parseRows(postedRows, postedRowSchema);
  const transactions = validRows.map((row) => {
    const isCredit = row.debitCreditMemo === 'CREDIT';
    return {
      id: row.transactionId,
      date: row.postedTimestamp ?? row.transactionTimestamp,
      amountMinor: toMinorUnits(row.amount, account.currency, isCredit ? 1 : -1),
      description: row.description,
      cardLast4: getLast4(row.cardNumberDisplay),
      merchantCategoryCode: /^\d{4}$/.test(row.category ?? '') ? Number(row.category) : undefined,
      isCardPayment: account.type === 'card' && isCredit && row.transactionType === 'PAYMENT',
    };
  });
  return { transactions, rejectedCount };
}
