import type { CategoryId } from '../../domain/categories/categoryIds';
import { diffFields, patchDocument } from '../../domain/sync/writes';
import { buildRecategorizeWrites, findTransferPeer } from '../../domain/transactions/recategorize';
import type { Transaction } from '../../domain/transactions/transaction';
import {
  buildDeleteWrites,
  buildDraftWrites,
  getStoredEntry,
  type StoredEntry,
  type TransactionDraft,
} from '../../domain/transactions/transactionDraft';
import { i18n } from '../../i18n/i18n';
import {
  commitUndoableWrites,
  commitWrites,
  getTransaction,
  type UndoableChange,
} from '../dataActions';
import { getFormat } from '../getFormat';
import { getServices } from '../serviceRegistry';

export type TransactionAnnotations = Pick<Transaction, 'category' | 'note' | 'isBusiness'>;

/** Names a change in the "Not saved" list. */
function getChangeLabel(
  entry: Pick<Transaction, 'description' | 'category' | 'amountMinor'>,
  currency: string,
): string {
  const name = entry.description || i18n.t(`categories.names.${entry.category}`);
  return `${name} · ${getFormat().formatMoney(entry.amountMinor, currency, { isAlwaysVisible: true })}`;
}

export function findStoredEntry(transactionId: string): StoredEntry | undefined {
  const transaction = getTransaction(transactionId);
  return transaction && getStoredEntry(transaction, findTransferPeer(transaction, getTransaction));
}

/** `stored` is the entry as the editor first showed it, so that concurrent edits merge. */
export async function saveTransaction(
  draft: TransactionDraft,
  stored?: StoredEntry,
): Promise<void> {
  const { createId, clock } = getServices();
  const writes = buildDraftWrites(draft, { stored, createId, nowMs: clock.getNowMs() });
  await commitWrites(getChangeLabel(draft, draft.account.currency), writes);
}

/** Saves the fields that the user may change on an imported transaction. */
export async function annotateTransaction(
  transaction: Transaction,
  { category, ...fields }: TransactionAnnotations,
): Promise<void> {
  await commitWrites(getChangeLabel(transaction, transaction.currency), [
    ...buildRecategorizeWrites(transaction, category, getTransaction),
    patchDocument(
      'transactions',
      transaction.id,
      diffFields(transaction, { ...transaction, ...fields }),
    ),
  ]);
}

export function deleteTransaction(entry: StoredEntry): Promise<UndoableChange> {
  const { transaction } = entry;
  return commitUndoableWrites(
    getChangeLabel(transaction, transaction.currency),
    buildDeleteWrites(entry),
  );
}

export function recategorizeTransactions(
  transactionIds: readonly string[],
  category: CategoryId,
): Promise<UndoableChange> {
  const writes = transactionIds
    .flatMap((id) => getTransaction(id) ?? [])
    .flatMap((transaction) => buildRecategorizeWrites(transaction, category, getTransaction));
  return commitUndoableWrites(
    i18n.t('transactions.count', { count: transactionIds.length }),
    writes,
  );
}
