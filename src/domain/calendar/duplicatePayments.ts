import type { Account } from '../accounts/account';
import type { Dismissal } from '../dismissals/dismissal';
import { matchEntries } from '../imports/matchEntries';
import { deleteDocument, diffFields, patchDocument, type Write } from '../sync/writes';
import type { Transaction } from '../transactions/transaction';
import type { CalendarItem } from './calendarItem';
import { findOccurrenceItem, type OccurrenceRef } from './occurrences';
import { createLinkPaymentWrites } from './paymentWrites';
import { listSeries } from './series';

/** A payment's recorded transaction, and a bank row that may be the same payment. */
export interface DuplicatePayment {
  ref: OccurrenceRef;
  recorded: Transaction;
  bankRow: Transaction;
}

interface DuplicateQuery {
  items: readonly CalendarItem[];
  transactions: readonly Transaction[];
  linkedTransactionIds: ReadonlySet<string>;
  accounts: Readonly<Record<string, Account>>;
  dismissals: Readonly<Record<string, Dismissal>>;
}

export function getDuplicateDismissalId(recorded: Transaction): string {
  return `duplicate-${recorded.id}`;
}

function findRecordedOccurrence(
  items: readonly CalendarItem[],
  transactionId: string,
): OccurrenceRef | undefined {
  for (const series of listSeries(items)) {
    for (const { id: itemId, payments = {} } of series) {
      const [originalDay] =
        Object.entries(payments).find(
          ([, payment]) => payment.isRecorded && payment.transactionId === transactionId,
        ) ?? [];
      if (originalDay && findOccurrenceItem(series, { itemId, originalDay })) {
        return { itemId, originalDay };
      }
    }
  }
  return undefined;
}

/**
 * An import matches only the entries that the server has by then. This finds the payments that
 * were recorded later, or offline, by the same rule: one account, an equal amount and close dates.
 */
export function listDuplicatePayments(query: DuplicateQuery): DuplicatePayment[] {
  const { items, transactions, linkedTransactionIds, accounts, dismissals } = query;
  const entries = transactions.filter(
    (transaction) =>
      transaction.importId === undefined &&
      linkedTransactionIds.has(transaction.id) &&
      transaction.transferPeerId === undefined &&
      accounts[transaction.accountId]?.isArchived === false &&
      !dismissals[getDuplicateDismissalId(transaction)],
  );

  return [...new Set(entries.map(({ accountId }) => accountId))].flatMap((accountId) => {
    const bankRows = transactions.filter(
      (row) =>
        row.accountId === accountId &&
        row.importId !== undefined &&
        !linkedTransactionIds.has(row.id),
    );
    const accountEntries = entries.filter((entry) => entry.accountId === accountId);
    return [...matchEntries(bankRows, accountEntries)].flatMap(([bankRow, recorded]) => {
      const ref = findRecordedOccurrence(items, recorded.id);
      return ref ? [{ ref, recorded, bankRow }] : [];
    });
  });
}

/** Replaces the recorded transaction with the bank's row, keeping the user's annotations. */
export function createMergePaymentWrites(
  items: readonly CalendarItem[],
  { ref, recorded, bankRow }: DuplicatePayment,
  nowMs: number,
  hasBusinessPlan: boolean,
): Write[] {
  const canCopyOverride = hasBusinessPlan || recorded.isBusiness !== true;
  const keepsBankCategory = recorded.category === 'other' || bankRow.transferPeerId !== undefined;
  const mergedRow: Transaction = {
    ...bankRow,
    category: keepsBankCategory ? bankRow.category : recorded.category,
    note: recorded.note ?? bankRow.note,
    isBusiness: bankRow.isBusiness ?? (canCopyOverride ? recorded.isBusiness : undefined),
  };
  return [
    ...createLinkPaymentWrites({ items, ref, nowMs }, bankRow),
    patchDocument('transactions', bankRow.id, diffFields(bankRow, mergedRow)),
    deleteDocument('transactions', recorded.id),
  ];
}
