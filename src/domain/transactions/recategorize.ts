import type { CategoryId } from '../categories/categoryIds';
import type { CategoryRule } from '../categories/categoryRule';
import { getMerchantKey } from '../categories/getMerchantKey';
import { createDocument, deleteDocument, patchDocument, type Write } from '../sync/writes';
import type { TransactionSource } from './filterTransactions';
import { getSearchTexts } from './searchIndex';
import type { Transaction } from './transaction';

export type TransactionLookup = (id: string) => Transaction | undefined;

/** Returns the other side of a transfer, unless it is gone or now linked elsewhere. */
export function findTransferPeer(
  transaction: Transaction,
  getTransaction: TransactionLookup,
): Transaction | undefined {
  if (transaction.transferPeerId === undefined) return undefined;
  const peer = getTransaction(transaction.transferPeerId);
  return peer?.transferPeerId === transaction.id ? peer : undefined;
}

/** A transaction that stops being a transfer is unlinked from its other side. */
export function buildRecategorizeWrites(
  transaction: Transaction,
  category: CategoryId,
  getTransaction: TransactionLookup,
): Write[] {
  if (transaction.category === category) return [];
  const peer = findTransferPeer(transaction, getTransaction);
  if (!peer || category === 'transfer') {
    return [patchDocument('transactions', transaction.id, { category })];
  }
  return [
    patchDocument('transactions', transaction.id, { category, transferPeerId: null }),
    patchDocument('transactions', peer.id, { transferPeerId: null }),
  ];
}

/**
 * Lists the transactions of one merchant that remembering `category` would change. Linked
 * transfers and archived accounts stay as they are, and money out never becomes income.
 */
export function listMerchantTransactions(
  { transactionsByMonth, accounts }: TransactionSource,
  merchantKey: string,
  category: CategoryId,
): Transaction[] {
  if (merchantKey === '') return [];
  const [firstWord = ''] = merchantKey.split(' ');
  const keysByDescription = new Map<string, string>();

  function hasMerchantKey({ description }: Transaction): boolean {
    const key = keysByDescription.get(description) ?? getMerchantKey(description);
    keysByDescription.set(description, key);
    return key === merchantKey;
  }

  return Object.values(transactionsByMonth).flatMap((transactions) => {
    const searchTexts = getSearchTexts(transactions);
    return transactions.filter(
      (transaction, index) =>
        searchTexts[index]?.includes(firstWord) &&
        transaction.category !== category &&
        transaction.transferPeerId === undefined &&
        (category !== 'income' || transaction.amountMinor > 0) &&
        accounts[transaction.accountId]?.isArchived === false &&
        hasMerchantKey(transaction),
    );
  });
}

export function buildForgetMerchantWrites(
  merchantKey: string,
  rules: readonly CategoryRule[],
): Write[] {
  return rules
    .filter((rule) => rule.merchantKey === merchantKey)
    .map((rule) => deleteDocument('categoryRules', rule.id));
}

export function buildRememberMerchantWrites(
  newRule: CategoryRule,
  rules: readonly CategoryRule[],
): Write[] {
  return [
    ...buildForgetMerchantWrites(newRule.merchantKey, rules),
    createDocument('categoryRules', newRule),
  ];
}
