import { FieldPath } from 'firebase-admin/firestore';

import type { Account } from '../../../../src/domain/accounts/account';
import type { BankAccount } from '../../../../src/domain/banks/bankConnection';
import { sumAmounts } from '../../../../src/domain/money/sumAmounts';
import { isImported, type Transaction } from '../../../../src/domain/transactions/transaction';
import type { CoreServices } from '../../core/serverServices';
import {
  getUserCollection,
  readDocument,
  readDocuments,
  withUpdatedAt,
} from '../../core/userDocuments';
import { isBankError } from '../providers/BankError';
import type { BankSession } from '../providers/bankProvider';
import { importBankTransactions } from './importBankTransactions';
import { writeWithLease, type SyncLease } from './syncLease';

export interface SyncResult {
  addedCount: number;
  rejectedRowCount: number;
  skippedBankAccountIds: string[];
}

/** The cursor is stored after the rows that it covers, so an interrupted sync reads them again. */
async function syncTransactions(
  services: CoreServices,
  lease: SyncLease,
  session: BankSession,
  bankAccount: BankAccount,
  account: Account,
): Promise<{ addedCount: number; rejectedCount: number }> {
  const previousCursor = lease.stored.cursors[account.id] ?? {};
  const { transactions, rejectedCount, cursor } = await session.listTransactions(
    bankAccount,
    previousCursor,
    lease.today,
  );
  const isFirstSync = !previousCursor.syncedThrough;
  const addedCount = await importBankTransactions(services, lease, {
    account,
    transactions,
    isFirstSync,
  });
  await writeWithLease(services, lease, (transaction) =>
    transaction.update(lease.credentialsReference, new FieldPath('cursors', account.id), cursor),
  );
  return { addedCount, rejectedCount };
}

/**
 * A Brazilian card's used limit includes instalments that are dated after today. The app adds each
 * one when its day comes, so a recorded balance that contained them would count them twice.
 */
async function sumFutureRows(
  { firestore }: CoreServices,
  { userId, today }: SyncLease,
  accountId: string,
): Promise<number> {
  const snapshot = await getUserCollection(firestore, userId, 'transactions')
    .where('date', '>', today)
    .get();
  return sumAmounts(
    readDocuments<Transaction>(snapshot)
      .filter((transaction) => transaction.accountId === accountId && isImported(transaction))
      .map(({ amountMinor }) => amountMinor),
  );
}

async function syncBalance(
  services: CoreServices,
  lease: SyncLease,
  session: BankSession,
  bankAccount: BankAccount,
  account: Account,
): Promise<void> {
  const bankBalanceMinor = await session.getBalance(bankAccount);
  if (bankBalanceMinor === undefined) return;
  const amountMinor = bankBalanceMinor - (await sumFutureRows(services, lease, account.id));
  const balance = { amountMinor, date: lease.today, recordedAtMs: services.getNowMs() };
  const reference = lease.collections.accounts.doc(account.id);
  await writeWithLease(services, lease, async (transaction) => {
    const isDeleted = !readDocument(await transaction.get(reference));
    if (!isDeleted) transaction.update(reference, withUpdatedAt({ balance }));
  });
}

/** Syncs each linked account that is not archived. One that the bank refuses is skipped. */
export async function syncAccounts(
  services: CoreServices,
  lease: SyncLease,
  session: BankSession,
): Promise<SyncResult> {
  const { connection, collections } = lease;
  const accounts = readDocuments<Account>(
    await collections.accounts.where('connectionId', '==', connection.id).get(),
  );
  const result: SyncResult = { addedCount: 0, rejectedRowCount: 0, skippedBankAccountIds: [] };

  for (const bankAccount of connection.bankAccounts) {
    const account = accounts.find(({ id }) => id === bankAccount.accountId);
    if (!account || account.isArchived) continue;
    try {
      const { addedCount, rejectedCount } = await syncTransactions(
        services,
        lease,
        session,
        bankAccount,
        account,
      );
      result.addedCount += addedCount;
      result.rejectedRowCount += rejectedCount;
      await syncBalance(services, lease, session, bankAccount, account);
    } catch (error) {
      if (!isBankError(error, 'account-unavailable', 'call-limit')) throw error;
      result.skippedBankAccountIds.push(bankAccount.id);
    }
  }
  return result;
}
