import { MS_PER_DAY } from '../../src/domain/dates/day';
import { getLocalDay } from '../../src/domain/dates/timeZone';
import type { User } from '../../src/domain/users/user';
import { createSampleAccounts } from './accounts';
import { FEATURE_SEEDS } from './featureSeeds';
import type { SeedDocuments } from './seedTypes';
import { createSampleTransactions } from './transactions';

const ACCOUNT_AGE_MS = 400 * MS_PER_DAY;

/** Returns the sample ledger, then each feature's documents, all dated relative to `nowMs`. */
export function createSampleData(user: User, nowMs: number): SeedDocuments[] {
  const today = getLocalDay(nowMs, user.timeZone);
  const accounts = createSampleAccounts(user.plan, today, nowMs, nowMs - ACCOUNT_AGE_MS);
  const transactions = createSampleTransactions(accounts, today, nowMs);
  const context = { user, today, nowMs, accounts, transactions };

  return [{ accounts, transactions }, ...FEATURE_SEEDS.map((createSeed) => createSeed(context))];
}
