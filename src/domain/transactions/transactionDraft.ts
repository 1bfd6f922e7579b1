import type { Account } from '../accounts/account';
import type { CategoryId } from '../categories/categoryIds';
import type { Day } from '../dates/day';
import {
  createDocument,
  deleteDocument,
  diffFields,
  patchDocument,
  type Write,
} from '../sync/writes';
import { isUserEntered, type Transaction } from './transaction';

export const TRANSACTION_KINDS = ['expense', 'income', 'refund', 'transfer'] as const;
export type TransactionKind = (typeof TRANSACTION_KINDS)[number];

export interface DraftSide {
  account: Pick<Account, 'id' | 'currency'>;
  /** Signed, in the account's currency. */
  amountMinor: number;
}

/** A validated entry from the editor. */
export interface TransactionDraft extends DraftSide {
  category: CategoryId;
  date: Day;
  description: string;
  note: string;
  isBusiness?: boolean;
  /** The receiving side, which makes the entry a transfer. */
  target?: DraftSide;
}

/** What the editor changes as one: a transaction, or both sides of a transfer entered by hand. */
export interface StoredEntry {
  /** The sending side of a transfer. */
  transaction: Transaction;
  target?: Transaction;
}

export function getStoredEntry(transaction: Transaction, peer?: Transaction): StoredEntry {
  if (!peer || !isUserEntered(transaction) || !isUserEntered(peer)) return { transaction };
  return transaction.amountMinor < 0
    ? { transaction, target: peer }
    : { transaction: peer, target: transaction };
}

export function getTransactionKind({ transaction, target }: StoredEntry): TransactionKind {
  if (target) return 'transfer';
  if (transaction.amountMinor < 0) return 'expense';
  return ['income', 'transfer'].includes(transaction.category) ? 'income' : 'refund';
}

interface DraftContext {
  /** Absent for a new entry. */
  stored?: StoredEntry;
  createId: () => string;
  nowMs: number;
}

/** Returns the writes that store `draft`. An edit patches only the fields that changed. */
export function buildDraftWrites(draft: TransactionDraft, context: DraftContext): Write[] {
  const { stored, createId, nowMs } = context;
  const id = stored?.transaction.id ?? createId();

  function buildSideWrite(
    side: DraftSide,
    keys: Pick<Transaction, 'id' | 'transferPeerId' | 'isBusiness'>,
    before: Transaction | undefined,
  ): Write {
    const isSameAccount = before?.accountId === side.account.id;
    const isSameAmount = isSameAccount && before.amountMinor === side.amountMinor;
    const after: Transaction = {
      source: 'manual',
      createdAtMs: nowMs,
      ...before,
      ...keys,
      accountId: side.account.id,
      currency: side.account.currency,
      amountMinor: side.amountMinor,
      category: draft.target ? 'transfer' : draft.category,
      date: draft.date,
      description: draft.description,
      note: draft.note || undefined,
      cardLast4: isSameAccount ? before.cardLast4 : undefined,
      original: isSameAmount ? before.original : undefined,
    };
    return before
      ? patchDocument('transactions', after.id, diffFields(before, after))
      : createDocument('transactions', after);
  }

  if (draft.target) {
    const targetId = stored?.target?.id ?? createId();
    return [
      buildSideWrite(draft, { id, transferPeerId: targetId }, stored?.transaction),
      buildSideWrite(draft.target, { id: targetId, transferPeerId: id }, stored?.target),
    ];
  }
  // A link to an imported row holds for as long as the category stays `transfer`.
  const keepsLink = draft.category === 'transfer' && !stored?.target;
  const transferPeerId = keepsLink ? stored?.transaction.transferPeerId : undefined;
  const { isBusiness } = draft;
  return [
    buildSideWrite(draft, { id, transferPeerId, isBusiness }, stored?.transaction),
    ...(stored?.target ? [deleteDocument('transactions', stored.target.id)] : []),
  ];
}

/** Deletes both sides of a transfer entered by hand. */
export function buildDeleteWrites({ transaction, target }: StoredEntry): Write[] {
  const sides = target ? [transaction, target] : [transaction];
  return sides.map((side) => deleteDocument('transactions', side.id));
}
