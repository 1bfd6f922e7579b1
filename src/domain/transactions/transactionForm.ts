import { z } from 'zod';

import type { Account } from '../accounts/account';
import { categoryIdSchema } from '../categories/categoryIds';
import { daySchema, type Day } from '../dates/day';
import { formatAmountInput } from '../money/formatMoney';
import { parseAmountInput } from '../money/parseAmountInput';
import { noteSchema } from '../validation/fields';
import { transactionSchema, type Transaction } from './transaction';
import {
  getTransactionKind,
  TRANSACTION_KINDS,
  type DraftSide,
  type StoredEntry,
  type TransactionDraft,
} from './transactionDraft';

const transactionFormFields = z.object({
  kind: z.enum(TRANSACTION_KINDS),
  amountText: z.string(),
  accountId: z.string(),
  targetAccountId: z.string(),
  /** Read only when the two accounts of a transfer differ in currency. */
  targetAmountText: z.string(),
  category: categoryIdSchema,
  date: daySchema,
  description: z.string().trim().pipe(transactionSchema.shape.description),
  note: z.string().trim().pipe(noteSchema),
  isBusiness: z.boolean().optional(),
});
export type TransactionFormValues = z.input<typeof transactionFormFields>;

/** The issue messages of the form, which the editor translates. */
export type TransactionFormError = 'amount' | 'account' | 'sameAccount';

export function createTransactionFormSchema(
  accounts: Readonly<Record<string, Account>>,
  locale: string,
): z.ZodType<TransactionDraft, TransactionFormValues> {
  return transactionFormFields.transform((values, context) => {
    function addIssue(field: keyof TransactionFormValues, message: TransactionFormError): never {
      context.issues.push({ code: 'custom', path: [field], message, input: values[field] });
      return z.NEVER;
    }

    function parseSide(
      accountField: 'accountId' | 'targetAccountId',
      amountField: 'amountText' | 'targetAmountText',
      sign: 1 | -1,
    ): DraftSide {
      const account = accounts[values[accountField]];
      if (!account) return addIssue(accountField, 'account');
      const { currency } = account;
      const amountMinor = parseAmountInput({ text: values[amountField], currency, locale });
      if (amountMinor === null || amountMinor <= 0) return addIssue(amountField, 'amount');
      return { account, amountMinor: sign * amountMinor };
    }

    const { kind, accountId, targetAccountId, category, date, description, note } = values;
    const isMoneyOut = kind === 'expense' || kind === 'transfer';
    const side = parseSide('accountId', 'amountText', isMoneyOut ? -1 : 1);
    const draft = { ...side, category, date, description, note, isBusiness: values.isBusiness };
    if (kind !== 'transfer') return draft;
    if (targetAccountId === accountId) return addIssue('targetAccountId', 'sameAccount');
    const isSameCurrency = accounts[accountId]?.currency === accounts[targetAccountId]?.currency;
    const amountField = isSameCurrency ? 'amountText' : 'targetAmountText';
    return { ...draft, target: parseSide('targetAccountId', amountField, 1) };
  });
}

export function createEmptyFormValues(accountId: string, today: Day): TransactionFormValues {
  return {
    kind: 'expense',
    amountText: '',
    accountId,
    targetAccountId: '',
    targetAmountText: '',
    category: 'other',
    date: today,
    description: '',
    note: '',
  };
}

export function getFormValues(entry: StoredEntry, locale: string): TransactionFormValues {
  const { transaction, target } = entry;
  const formatAmount = ({ amountMinor, currency }: Transaction): string =>
    formatAmountInput({ amountMinor: Math.abs(amountMinor), currency, locale });
  return {
    kind: getTransactionKind(entry),
    amountText: formatAmount(transaction),
    accountId: transaction.accountId,
    targetAccountId: target?.accountId ?? '',
    targetAmountText: target ? formatAmount(target) : '',
    category: transaction.category,
    date: transaction.date,
    description: transaction.description,
    note: transaction.note ?? '',
    isBusiness: transaction.isBusiness,
  };
}
