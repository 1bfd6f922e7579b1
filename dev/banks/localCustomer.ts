import { createHash } from 'node:crypto';

import { z } from 'zod';

import { daySchema } from '../../src/domain/dates/day';

const localTransactionSchema = z.object({
  id: z.string(),
  date: daySchema,
  /** Negative is money out; each protocol renders its own signs. */
  amountMinor: z.int(),
  description: z.string(),
  /** Pending in the US; scheduled in Brazil. */
  isPending: z.boolean().optional(),
  merchantCategoryCode: z.int().optional(),
  isCardPayment: z.boolean().optional(),
  instalment: z.object({ number: z.int(), count: z.int(), billMonth: z.string() }).optional(),
});

const localAccountSchema = z.object({
  id: z.string(),
  name: z.string(),
  type: z.enum(['checking', 'savings', 'card']),
  last4: z.string(),
  balanceMinor: z.int(),
  transactions: z.array(localTransactionSchema),
  /** Answers 403. */
  isForbidden: z.boolean().optional(),
});

/** What a test or the dev panel can set for one customer of a local bank. */
export const customerSettingsSchema = z
  .object({
    accounts: z.array(localAccountSchema),
    /** The data APIs and the token refresh answer 5xx. */
    isDown: z.boolean(),
    /** The largest page that the bank returns. */
    maxPageSize: z.int().positive(),
    /** US: a longer date range answers error 703. */
    maxRangeDays: z.int().positive(),
    /** Brazil: history calls per account, after which it answers 423. */
    historyCallLimit: z.int().nonnegative(),
  })
  .partial();

export type LocalTransaction = z.infer<typeof localTransactionSchema>;
export type LocalAccount = z.infer<typeof localAccountSchema>;
export type SampleAccount = Omit<LocalAccount, 'last4'>;
export type CustomerSettings = z.infer<typeof customerSettingsSchema>;

export interface LocalCustomer extends Required<CustomerSettings> {
  grantIds: string[];
  /** Access tokens that have been used; the control API can expire them. */
  accessTokens: Set<string>;
  historyCallCounts: Record<string, number>;
}

export type GetCustomer = (username: string) => LocalCustomer;

/** Each username has its own account ids and numbers, as two real customers would. */
function personalizeAccount(account: SampleAccount, username: string): LocalAccount {
  const number = createHash('sha256').update(`${username}/${account.id}`).digest().readUInt32BE();
  return { ...account, id: `${account.id}-${number}`, last4: String(1000 + (number % 9000)) };
}

/** A customer is created at the first use of a username, so tests do not share state. */
export function createCustomerRegistry(
  customers: Map<string, LocalCustomer>,
  createAccounts: () => SampleAccount[],
): GetCustomer {
  return (username) => {
    const customer = customers.get(username) ?? {
      accounts: createAccounts().map((account) => personalizeAccount(account, username)),
      isDown: false,
      maxPageSize: 1000,
      maxRangeDays: 730,
      historyCallLimit: 4,
      grantIds: [],
      accessTokens: new Set(),
      historyCallCounts: {},
    };
    customers.set(username, customer);
    return customer;
  };
}

export function listTransactionsBetween(
  account: LocalAccount,
  from: string,
  to: string,
): LocalTransaction[] {
  return account.transactions.filter(({ date }) => date >= from && date <= to);
}
