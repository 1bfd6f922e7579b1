import { z } from 'zod';

import { getCountryCurrency } from '../money/countries';
import { parseAmountInput } from '../money/parseAmountInput';
import { cardLast4Schema } from '../validation/fields';
import { accountSchema, type Account, type AccountType } from './account';

/** A card or loan is entered as the amount owed and stored as a negative balance. */
export function isDebtAccount(type: AccountType): boolean {
  return type === 'card' || type === 'loan';
}

export function canHaveCard(type: AccountType): boolean {
  return type === 'card' || type === 'checking';
}

export interface BalanceInput {
  type: AccountType;
  currency: string;
  /** Empty means zero. */
  balanceText: string;
  /** An overdrawn account, or a card in credit. A phone's decimal keypad has no minus sign. */
  isBalanceReversed: boolean;
}

/** Returns the signed balance, or `null` when `balanceText` is not an amount. */
export function parseBalanceInput(input: BalanceInput, locale: string): number | null {
  const { type, currency, balanceText, isBalanceReversed } = input;
  if (balanceText.trim() === '') return 0;
  const amountMinor = parseAmountInput({ text: balanceText, currency, locale });
  if (amountMinor === null || amountMinor === 0) return amountMinor;
  // A typed minus sign means a negative balance on every type, as it does on a statement.
  if (amountMinor < 0) return amountMinor;
  return isDebtAccount(type) === isBalanceReversed ? amountMinor : -amountMinor;
}

const accountFormFields = accountSchema
  .pick({ type: true, country: true, currency: true, isBusiness: true })
  .extend({
    name: z.string().trim().pipe(accountSchema.shape.name),
    institution: z.string().trim().pipe(accountSchema.shape.institution),
    cardLast4: z.string(),
    balanceText: z.string(),
    isBalanceReversed: z.boolean(),
  });
export type AccountFormValues = z.input<typeof accountFormFields>;

export interface AccountDraft {
  name: string;
  institution: string;
  type: AccountType;
  country: string;
  currency: string;
  isBusiness: boolean;
  cardLast4?: string;
  balanceMinor: number;
}

export function createAccountFormSchema(
  locale: string,
): z.ZodType<AccountDraft, AccountFormValues> {
  return accountFormFields.transform((values, context) => {
    const { balanceText, isBalanceReversed, cardLast4, ...fields } = values;
    const balanceMinor = parseBalanceInput({ ...fields, balanceText, isBalanceReversed }, locale);
    if (balanceMinor === null) {
      context.issues.push({ code: 'custom', path: ['balanceText'], input: balanceText });
      return z.NEVER;
    }
    const hasCard = canHaveCard(fields.type) && cardLast4 !== '';
    if (hasCard && !cardLast4Schema.safeParse(cardLast4).success) {
      context.issues.push({ code: 'custom', path: ['cardLast4'], input: cardLast4 });
      return z.NEVER;
    }
    return { ...fields, ...(hasCard && { cardLast4 }), balanceMinor };
  });
}

/** Returns the values of `account`, or those of a new account in `newAccountCountry`. */
export function getAccountFormValues(
  account: Account | undefined,
  newAccountCountry: string,
): AccountFormValues {
  return {
    name: account?.name ?? '',
    institution: account?.institution ?? '',
    type: account?.type ?? 'checking',
    country: account?.country ?? newAccountCountry,
    currency: account?.currency ?? getCountryCurrency(newAccountCountry),
    isBusiness: account?.isBusiness ?? false,
    cardLast4: account?.cardLast4 ?? '',
    balanceText: '',
    isBalanceReversed: false,
  };
}
