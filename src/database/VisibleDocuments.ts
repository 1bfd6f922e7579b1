import { dequal } from 'dequal/lite';

import { applyWrite } from '../domain/sync/applyWrite';
import type { CollectionName, StoredDocument } from '../domain/sync/collections';
import type { DocumentKey } from '../domain/sync/writes';
import type { Transaction } from '../domain/transactions/transaction';
import type { User } from '../domain/users/user';
import { createEmptyRecords, type RecordCollectionName, type VisibleData } from './dataSnapshot';
import type { OfflineCopy } from './OfflineCopy';
import type { TransactionIndex } from './TransactionIndex';
import type { WriteQueue } from './WriteQueue';

type DocumentChanges = Map<string, StoredDocument | undefined>;

/** What screens read: the offline copy with the queue's pending writes applied on top. */
export class VisibleDocuments {
  private records = createEmptyRecords();
  private user: User | null = null;

  constructor(
    private readonly copy: OfflineCopy,
    private readonly queue: WriteQueue,
    private readonly transactions: TransactionIndex,
  ) {}

  getData(): VisibleData {
    const { transactionsByMonth, accountTotalsByMonth } = this.transactions;
    return { ...this.records, user: this.user, transactionsByMonth, accountTotalsByMonth };
  }

  getDocument({ collection, id }: DocumentKey): StoredDocument | undefined {
    if (collection === 'transactions') return this.transactions.get(id);
    if (collection === 'users') return this.user?.id === id ? this.user : undefined;
    return this.records[collection][id];
  }

  /** Recomputes the documents at `keys` after the copy or the queue changed. */
  refresh(keys: readonly DocumentKey[]): void {
    const previousAccounts = this.records.accounts;
    const changesByCollection = this.resolveDocuments(keys);
    for (const [collection, changes] of changesByCollection) {
      if (collection === 'users') this.updateUser(changes);
      else if (collection !== 'transactions') this.updateRecord(collection, changes);
    }
    this.updateTransactions(changesByCollection.get('transactions'));

    const toggledAccountIds = [...(changesByCollection.get('accounts')?.keys() ?? [])].filter(
      (id) => id in previousAccounts !== id in this.records.accounts,
    );
    if (toggledAccountIds.length > 0)
      this.refresh(this.listTransactionKeys(new Set(toggledAccountIds)));
  }

  private resolveDocuments(keys: readonly DocumentKey[]): Map<CollectionName, DocumentChanges> {
    const changesByCollection = new Map<CollectionName, DocumentChanges>();
    for (const key of keys) {
      let changes = changesByCollection.get(key.collection);
      if (!changes) changesByCollection.set(key.collection, (changes = new Map()));
      changes.set(key.id, this.copy.getDocument(key));
    }
    for (const operation of this.queue.listPending()) {
      for (const write of operation.writes) {
        const changes = changesByCollection.get(write.collection);
        if (changes?.has(write.id)) changes.set(write.id, applyWrite(changes.get(write.id), write));
      }
    }
    return changesByCollection;
  }

  private updateUser(changes: DocumentChanges): void {
    const [user = null] = changes.values();
    if (!dequal(user, this.user)) this.user = user as User | null;
  }

  /** Keeps the identity of whatever is unchanged, so that screens do not render again. */
  private updateRecord(collection: RecordCollectionName, changes: DocumentChanges): void {
    const record: Record<string, StoredDocument> = { ...this.records[collection] };
    let hasChanged = false;
    for (const [id, document] of changes) {
      if (dequal(record[id], document)) continue;
      hasChanged = true;
      if (document) record[id] = document;
      else delete record[id];
    }
    if (hasChanged) this.records = { ...this.records, [collection]: record };
  }

  /** A transaction is visible only while its account is. */
  private updateTransactions(changes: DocumentChanges | undefined): void {
    if (!changes) return;
    const transactions = changes as Map<string, Transaction | undefined>;
    transactions.forEach((transaction, id) => {
      if (!transaction) return;
      const previous = this.transactions.get(id);
      if (!this.records.accounts[transaction.accountId]) transactions.set(id, undefined);
      else if (previous && dequal(previous, transaction)) transactions.set(id, previous);
    });
    this.transactions.update(transactions);
  }

  /** Lists the transactions whose visibility may depend on one of `accountIds`. */
  private listTransactionKeys(accountIds: Set<string>): DocumentKey[] {
    const keys: DocumentKey[] = this.queue
      .listPending()
      .flatMap((operation) => operation.writes)
      .filter((write) => write.collection === 'transactions');
    for (const { id, accountId } of this.copy.listDocuments('transactions')) {
      if (accountIds.has(accountId as string)) keys.push({ collection: 'transactions', id });
    }
    return keys;
  }
}
