import type { CategoryId } from '../categories/categoryIds';
import type { Day } from '../dates/day';
import type { BalanceCheck } from './parseResult';

/**
 * - `duplicate`: an earlier import brought in this same row; it is never imported again.
 * - `probable-duplicate`: the account has a bank row with this day and amount under another description.
 * - `matched`: the user already entered this transaction by hand or by voice.
 */
export type RowStatus = 'new' | 'duplicate' | 'probable-duplicate' | 'matched';

export interface ReviewRow {
  /** The row's position in the file. */
  index: number;
  date: Day;
  amountMinor: number;
  description: string;
  category: CategoryId;
  status: RowStatus;
  match?: { transactionId: string; description: string };
}

export interface StatementReview {
  rows: ReviewRow[];
  unreadableRows: string[];
  pendingRowCount: number;
  balanceCheck: BalanceCheck;
  closingBalance?: { amountMinor: number; date: Day };
  isFlipped: boolean;
}

/** What the user changed in review. Rows are keyed by `index`. */
export interface ReviewEdits {
  isSelectedByIndex: Record<number, boolean>;
  categoryByIndex: Record<number, CategoryId>;
  /** Rows that the user said are not the entry to which they were matched. */
  isMatchRejectedByIndex: Record<number, boolean>;
}

export const NO_REVIEW_EDITS: ReviewEdits = {
  isSelectedByIndex: {},
  categoryByIndex: {},
  isMatchRejectedByIndex: {},
};

export interface RowSelection {
  index: number;
  category: CategoryId;
  /** The entry to keep in place of a new transaction. */
  matchId?: string;
}

export function isRowSelected({ index, status }: ReviewRow, edits: ReviewEdits): boolean {
  if (status === 'duplicate') return false;
  return edits.isSelectedByIndex[index] ?? status !== 'probable-duplicate';
}

export function getRowStatus({ index, status }: ReviewRow, edits: ReviewEdits): RowStatus {
  return status === 'matched' && edits.isMatchRejectedByIndex[index] ? 'new' : status;
}

export function listSelections(rows: readonly ReviewRow[], edits: ReviewEdits): RowSelection[] {
  return rows
    .filter((row) => isRowSelected(row, edits))
    .map((row) => ({
      index: row.index,
      category: edits.categoryByIndex[row.index] ?? row.category,
      matchId: getRowStatus(row, edits) === 'matched' ? row.match?.transactionId : undefined,
    }));
}

export function countRowsByStatus(
  rows: readonly ReviewRow[],
  edits: ReviewEdits,
): Record<RowStatus, number> {
  const counts = { new: 0, duplicate: 0, 'probable-duplicate': 0, matched: 0 };
  for (const row of rows) counts[getRowStatus(row, edits)] += 1;
  return counts;
}
