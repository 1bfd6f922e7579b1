import type { Account, RecordedBalance } from '../../domain/accounts/account';
import {
  createFinancialAccountCallable,
  deleteFinancialAccountCallable,
  restoreFinancialAccountCallable,
  type NewAccount,
} from '../../domain/accounts/accountCallables';
import type { AccountDraft } from '../../domain/accounts/accountForm';
import { canAddAccount } from '../../domain/accounts/accountLimit';
import { getLocalDay } from '../../domain/dates/timeZone';
import { AppError } from '../../domain/errors/AppError';
import {
  createDocument,
  deleteDocument,
  diffFields,
  patchDocument,
} from '../../domain/sync/writes';
import { commitUndoableWrites, commitWrites, queueCall, type UndoableChange } from '../dataActions';
import { useDataStore } from '../dataStore';
import { useDeviceStore } from '../deviceStore';
import { getServices } from '../serviceRegistry';

type AccountFields = Omit<AccountDraft, 'balanceMinor'>;

/** Throws `common/plan-limit` when the plan allows no further account. The server checks again. */
export function assertCanAddAccount(): void {
  const { accounts, user } = useDataStore.getState();
  if (!canAddAccount(Object.values(accounts), user?.plan ?? 'free')) {
    throw new AppError('common/plan-limit', { limit: 'accounts' });
  }
}

function recordBalance(amountMinor: number): RecordedBalance {
  const recordedAtMs = getServices().clock.getNowMs();
  return {
    amountMinor,
    date: getLocalDay(recordedAtMs, useDeviceStore.getState().timeZone),
    recordedAtMs,
  };
}

/** Works offline and resolves with the new id. Without `balanceMinor` it has no balance yet. */
export async function createAccount(
  { balanceMinor, ...fields }: AccountFields & { balanceMinor?: number },
  source: NewAccount['source'] = 'manual',
): Promise<string> {
  assertCanAddAccount();
  const { createId, clock } = getServices();
  const account: NewAccount = {
    ...fields,
    ...(balanceMinor !== undefined && { balance: recordBalance(balanceMinor) }),
    id: createId(),
    source,
    createdAtMs: clock.getNowMs(),
  };
  await queueCall(account.name, createFinancialAccountCallable, account, [
    createDocument('accounts', { ...account, isArchived: false }),
  ]);
  return account.id;
}

/** Patches the fields that differ from `account`. The currency of an account never changes. */
export async function updateAccount(account: Account, fields: AccountFields): Promise<void> {
  const { name, institution, type, country, isBusiness, cardLast4 } = fields;
  const updated = { ...account, name, institution, type, country, isBusiness, cardLast4 };
  await commitWrites(name, [patchDocument('accounts', account.id, diffFields(account, updated))]);
}

export async function correctBalance(account: Account, balanceMinor: number): Promise<void> {
  await commitWrites(account.name, [
    patchDocument('accounts', account.id, { balance: recordBalance(balanceMinor) }),
  ]);
}

export function archiveAccount(account: Account): Promise<UndoableChange> {
  return commitUndoableWrites(account.name, [
    patchDocument('accounts', account.id, { isArchived: true }),
  ]);
}

export async function restoreAccount({ id, name, source }: Account): Promise<void> {
  if (source !== 'live') assertCanAddAccount();
  await queueCall(name, restoreFinancialAccountCallable, { accountId: id }, [
    patchDocument('accounts', id, { isArchived: false }),
  ]);
}

/** The store hides the transactions of a deleted account at once; the server then deletes them. */
export async function deleteAccount({ id, name }: Account): Promise<void> {
  await queueCall(name, deleteFinancialAccountCallable, { accountId: id }, [
    deleteDocument('accounts', id),
  ]);
}
