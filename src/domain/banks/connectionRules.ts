import type { Account } from '../accounts/account';
import { PLAN_LIMITS, type PlanId } from '../plans/planLimits';
import type { BankAccount, BankConnection } from './bankConnection';

export type ConnectionState = 'active' | 'needs_reauth' | 'error' | 'paused';

/** What the user sees of an open connection. A pause comes first, because it blocks every remedy. */
export function getConnectionState({ status, isPaused }: BankConnection): ConnectionState {
  return isPaused || status === 'revoked' ? 'paused' : status;
}

/** The connections that count toward the plan's limit, oldest first. */
export function listOpenConnections(connections: readonly BankConnection[]): BankConnection[] {
  return connections
    .filter((connection) => connection.status !== 'revoked')
    .sort(
      (first, second) => first.createdAtMs - second.createdAtMs || (first.id < second.id ? -1 : 1),
    );
}

export function canAddConnection(connections: readonly BankConnection[], plan: PlanId): boolean {
  return listOpenConnections(connections).length < PLAN_LIMITS[plan].connections;
}

/** After a downgrade the oldest connections keep syncing, and these pause. */
export function listSurplusConnections(
  connections: readonly BankConnection[],
  plan: PlanId,
): BankConnection[] {
  return listOpenConnections(connections).slice(PLAN_LIMITS[plan].connections);
}

/** The bank accounts that the user has not chosen, or whose account they have since deleted. */
export function listUnlinkedBankAccounts(
  connection: BankConnection,
  accounts: readonly Account[],
): BankAccount[] {
  return connection.bankAccounts.filter(
    ({ accountId }) => !accounts.some(({ id }) => id === accountId),
  );
}

function isDebt({ type }: Pick<Account, 'type'>): boolean {
  return type === 'card' || type === 'loan';
}

/** Whether `bankAccount` may sync into the existing `account`. */
export function canAttachAccount(account: Account, bankAccount: BankAccount): boolean {
  return (
    account.source !== 'live' &&
    !account.isArchived &&
    account.type !== 'cash' &&
    account.currency === bankAccount.currency &&
    isDebt(account) === isDebt(bankAccount)
  );
}
