import type { Account } from '../../src/domain/accounts/account';
import type { Day } from '../../src/domain/dates/day';
import type { Transaction } from '../../src/domain/transactions/transaction';
import type { User } from '../../src/domain/users/user';

/** Documents by their collection's path under `users/{userId}`. A later id replaces an earlier one. */
export type SeedDocuments = Record<string, { id: string }[]>;

export interface SeedContext {
  user: User;
  today: Day;
  nowMs: number;
  accounts: Account[];
  transactions: Transaction[];
}

/** Returns a feature's sample documents, within the limits of `context.user.plan`. */
export type FeatureSeed = (context: SeedContext) => SeedDocuments;
