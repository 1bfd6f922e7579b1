import type {
  CollectionReference,
  DocumentReference,
  DocumentSnapshot,
  Transaction as DatabaseTransaction,
} from 'firebase-admin/firestore';

import type { Account } from '../../../../src/domain/accounts/account';
import { splitIntoChunks } from '../../../../src/domain/lists/splitIntoChunks';
import type { Transaction } from '../../../../src/domain/transactions/transaction';
import { createCategorizer } from '../../imports/createCategorizer';
import { isUnmatchedEntry, listNearbyTransactions } from '../../imports/listNearbyTransactions';
import { createSkippedRowTombstone } from '../../imports/skippedRows';
import { runUserTransactions } from '../../imports/writeInBatches';
import type { CoreServices } from '../../core/serverServices';
import {
  createTombstone,
  getUserCollection,
  readDocument,
  withUpdatedAt,
} from '../../core/userDocuments';
import type { ProviderTransaction } from '../providers/bankProvider';
import { planBankImport, type ImportStep } from './planBankImport';
import { lockLease, type SyncLease } from './syncLease';
import { getLiveTransactionId, toLiveTransaction } from './toLiveTransaction';

const STEPS_PER_COMMIT = 400;

interface BankImport {
  account: Account;
  transactions: ProviderTransaction[];
  isFirstSync: boolean;
}

/** Paging can repeat a row. The order is fixed, so that a resumed sync pairs rows as before. */
function sortUniqueRows(rows: Transaction[]): Transaction[] {
  const rowByKey = new Map(rows.map((row) => [row.id, row]));
  return [...rowByKey.values()].sort((first, second) =>
    first.date + first.id < second.date + second.id ? -1 : 1,
  );
}

/** Maps the id of each existing document to its transaction, or to `null` for a tombstone. */
async function readTransactions(
  reader: { getAll(...references: DocumentReference[]): Promise<DocumentSnapshot[]> },
  collection: CollectionReference,
  ids: string[],
): Promise<Map<string, Transaction | null>> {
  if (ids.length === 0) return new Map();
  const snapshots = await reader.getAll(...ids.map((id) => collection.doc(id)));
  return new Map(
    snapshots
      .filter(({ exists }) => exists)
      .map((snapshot) => [snapshot.id, readDocument<Transaction>(snapshot) ?? null]),
  );
}

function listUpdatedIds(steps: ImportStep[]): string[] {
  return steps.flatMap((step) => {
    if (step.kind === 'match') return step.entryId;
    return step.kind === 'correct' ? step.row.id : [];
  });
}

/**
 * A row's id is derived from the bank's, so a tombstone under it keeps a deleted, matched or skipped
 * row from being added later. Documents are read again here because the user may have just edited them.
 */
async function writeSteps(
  batch: DatabaseTransaction,
  collection: CollectionReference,
  steps: ImportStep[],
): Promise<void> {
  const currentById = await readTransactions(batch, collection, listUpdatedIds(steps));
  for (const step of steps) {
    const { id, accountId, date, amountMinor, description, importId } = step.row;
    const reference = collection.doc(id);
    const entry = step.kind === 'match' ? currentById.get(step.entryId) : undefined;

    if (step.kind === 'correct') {
      if (currentById.get(id))
        batch.update(reference, withUpdatedAt({ date, amountMinor, description }));
    } else if (step.kind === 'skip') {
      batch.create(reference, createSkippedRowTombstone(step.counterpart));
    } else if (
      entry &&
      isUnmatchedEntry(entry) &&
      entry.amountMinor === amountMinor &&
      entry.accountId === accountId
    ) {
      batch.update(collection.doc(entry.id), withUpdatedAt({ date, importId }));
      batch.create(reference, createTombstone());
    } else {
      batch.create(reference, withUpdatedAt(step.row));
    }
  }
}

/** Stores an account's posted rows and returns how many are new. Running it again changes nothing. */
export async function importBankTransactions(
  services: CoreServices,
  lease: SyncLease,
  { account, transactions, isFirstSync }: BankImport,
): Promise<number> {
  const { firestore } = services;
  const { userId } = lease;
  const collection = getUserCollection(firestore, userId, 'transactions');
  const context = {
    account,
    connectionId: lease.connection.id,
    categorize: await createCategorizer(firestore, userId, account),
    nowMs: services.getNowMs(),
  };
  const rows = sortUniqueRows(transactions.map((row) => toLiveTransaction(row, context)));
  const [firstRow, lastRow] = [rows[0], rows.at(-1)];
  if (!firstRow || !lastRow) return 0;

  const [storedRows, nearbyTransactions] = await Promise.all([
    readTransactions(
      firestore,
      collection,
      rows.map(({ id }) => id),
    ),
    listNearbyTransactions(firestore, userId, {
      accountId: account.id,
      range: { start: firstRow.date, end: lastRow.date },
      sources: isFirstSync ? ['manual', 'voice', 'statement', 'live'] : ['manual', 'voice'],
    }),
  ]);
  const instalmentIds = new Set(
    transactions
      .filter(({ isLaterInstalment }) => isLaterInstalment)
      .map(({ id }) => getLiveTransactionId(account.id, id)),
  );
  const steps = planBankImport({
    rows,
    storedRows,
    nearbyTransactions,
    instalmentIds,
    isFirstSync,
  });

  await runUserTransactions(
    firestore,
    userId,
    splitIntoChunks(steps, STEPS_PER_COMMIT),
    async (batch, chunk) => {
      await lockLease(batch, lease);
      const isAccountDeleted = !readDocument(
        await batch.get(lease.collections.accounts.doc(account.id)),
      );
      if (!isAccountDeleted) await writeSteps(batch, collection, chunk);
    },
  );
  return steps.filter(({ kind }) => kind === 'add').length;
}
