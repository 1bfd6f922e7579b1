import { z } from 'zod';

import { isCurrencyCode } from '../../../../../src/domain/money/currencies';
import type { ProviderAccount } from '../bankProvider';
import { getLast4 } from '../getLast4';
import { parseRows } from '../parseRows';
import { toMinorUnits } from '../toMinorUnits';
import { unwrapFdxItem } from './unwrapFdxItem';

const CATEGORY_BY_WRAPPER_NAME: Record<string, string> = {
  depositAccount: 'DEPOSIT_ACCOUNT',
  locAccount: 'LOC_ACCOUNT',
  loanAccount: 'LOAN_ACCOUNT',
  investmentAccount: 'INVESTMENT_ACCOUNT',
};

const fdxAccountSchema = z.preprocess(
  unwrapFdxItem,
  z.object({
    accountId: z.string().min(1).max(256),
    accountCategory: z.string().nullish(),
    wrapperName: z.string().default(''),
    accountType: z.string(),
    productName: z.string().nullish(),
    nickname: z.string().nullish(),
    accountNumberDisplay: z.string().nullish(),
    status: z.string().nullish(),
    currency: z.object({ currencyCode: z.string().refine(isCurrencyCode) }),
  }),
);

type FdxAccount = z.infer<typeof fdxAccountSchema>;

function getAccountType(account: FdxAccount): ProviderAccount['type'] | undefined {
  switch (account.accountCategory ?? CATEGORY_BY_WRAPPER_NAME[account.wrapperName]) {
    case 'DEPOSIT_ACCOUNT':
      return account.accountType === 'CHECKING' ? 'checking' : 'savings';
    case 'LOC_ACCOUNT':
      return ['CREDITCARD', 'CHARGE'].includes(account.accountType) ? 'card' : 'loan';
    case 'LOAN_ACCOUNT':
      return 'loan';
    case 'INVESTMENT_ACCOUNT':
      return 'investment';
    default:
      return undefined;
  }
}

/** Leaves out closed accounts and categories without a balance, such as insurance. */
export function toProviderAccounts(rows: unknown[]): ProviderAccount[] {
  return parseRows(rows, fdxAccountSchema).validRows.flatMap((account) => {
    const type = getAccountType(account);
    if (!type || account.status === 'CLOSED') return [];
    return {
      id: account.accountId,
      name: account.nickname || account.productName || account.accountType,
      type,
      currency: account.currency.currencyCode,
      last4: getLast4(account.accountNumberDisplay),
    };
  });
}

/** The first balance field present: loans, investments and other accounts each have their own. */
export const fdxBalanceSchema = z.preprocess(
  unwrapFdxItem,
  z.union([
    z.object({ currentValue: z.number() }).transform((account) => account.currentValue),
    z.object({ currentBalance: z.number() }).transform((account) => account.currentBalance),
    z.object({ principalBalance: z.number() }).transform((account) => account.principalBalance),
  ]),
);

/** FDX states what is owed on a card or loan as a positive number. */
export function toBalanceMinor(balance: number, { type, currency }: ProviderAccount): number {
  const isDebt = type === 'card' || type === 'loan';
  return toMinorUnits(balance, currency, isDebt ? -1 : 1);
}
