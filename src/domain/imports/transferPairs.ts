import type { Account } from '../accounts/account';
import { addMonths, diffDays, MS_PER_DAY, type Month } from '../dates/day';
import type { Dismissal } from '../dismissals/dismissal';
import { appendToGroup } from '../lists/groupBy';
import { patchDocument, type Write } from '../sync/writes';
import type { Transaction } from '../transactions/transaction';

const PAIR_WINDOW_DAYS = 4;
/** A pair is suggested for this long after either side was imported. */
const SUGGESTION_LIFETIME_MS = 60 * MS_PER_DAY;

export interface TransferPair {
  outflow: Transaction;
  inflow: Transaction;
}

export interface TransferPairSource {
  transactionsByMonth: Readonly<Record<Month, readonly Transaction[]>>;
  accounts: Readonly<Record<string, Account>>;
  dismissals: Readonly<Record<string, Dismissal>>;
}

interface MonthCandidates {
  outflowsByAmount: Map<number, Transaction[]>;
  inflows: Transaction[];
}

const candidateCache = new WeakMap<readonly Transaction[], MonthCandidates>();
const latestCreationCache = new WeakMap<readonly Transaction[], number>();

/** Indexes the month's imported transactions that are not yet one side of a transfer. */
function getCandidates(transactions: readonly Transaction[]): MonthCandidates {
  const cached = candidateCache.get(transactions);
  if (cached) return cached;
  const candidates: MonthCandidates = { outflowsByAmount: new Map(), inflows: [] };
  for (const transaction of transactions) {
    if (transaction.importId === undefined || transaction.transferPeerId !== undefined) continue;
    if (transaction.amountMinor > 0) candidates.inflows.push(transaction);
    else appendToGroup(candidates.outflowsByAmount, -transaction.amountMinor, transaction);
  }
  candidateCache.set(transactions, candidates);
  return candidates;
}

function getLatestCreationMs(transactions: readonly Transaction[]): number {
  const latestMs =
    latestCreationCache.get(transactions) ??
    transactions.reduce((maxMs, { createdAtMs }) => Math.max(maxMs, createdAtMs), 0);
  latestCreationCache.set(transactions, latestMs);
  return latestMs;
}

export function getTransferDismissalId({ outflow }: TransferPair): string {
  return `transfer-${outflow.id}`;
}

function getGapDays({ outflow, inflow }: TransferPair): number {
  return Math.abs(diffDays(inflow.date, outflow.date));
}

/** Lists opposite imported amounts in two own accounts, each transaction at most once, newest first. */
export function suggestTransferPairs(
  { transactionsByMonth, accounts, dismissals }: TransferPairSource,
  nowMs: number,
): TransferPair[] {
  const sinceMs = nowMs - SUGGESTION_LIFETIME_MS;
  const listNearbyMonths = (month: Month): (readonly Transaction[])[] =>
    [-1, 0, 1]
      .map((offset) => transactionsByMonth[addMonths(month, offset)])
      .filter((transactions) => transactions !== undefined);

  function isPlausible(pair: TransferPair): boolean {
    const { outflow, inflow } = pair;
    return (
      outflow.accountId !== inflow.accountId &&
      outflow.currency === inflow.currency &&
      Math.max(outflow.createdAtMs, inflow.createdAtMs) >= sinceMs &&
      getGapDays(pair) <= PAIR_WINDOW_DAYS &&
      [outflow, inflow].every(({ accountId }) => accounts[accountId]?.isArchived === false) &&
      !dismissals[getTransferDismissalId(pair)]
    );
  }

  const pairs = Object.entries(transactionsByMonth).flatMap(([month, transactions]) => {
    const nearbyMonths = listNearbyMonths(month);
    if (nearbyMonths.every((nearby) => getLatestCreationMs(nearby) < sinceMs)) return [];
    return getCandidates(transactions).inflows.flatMap((inflow) =>
      nearbyMonths
        .flatMap((nearby) => getCandidates(nearby).outflowsByAmount.get(inflow.amountMinor) ?? [])
        .map((outflow) => ({ outflow, inflow })),
    );
  });

  const usedIds = new Set<string>();
  return pairs
    .filter(isPlausible)
    .sort((first, second) => getGapDays(first) - getGapDays(second))
    .filter(({ outflow, inflow }) => {
      if (usedIds.has(outflow.id) || usedIds.has(inflow.id)) return false;
      usedIds.add(outflow.id).add(inflow.id);
      return true;
    })
    .sort((first, second) => diffDays(second.outflow.date, first.outflow.date));
}

export function buildTransferPairWrites({ outflow, inflow }: TransferPair): Write[] {
  return [
    patchDocument('transactions', outflow.id, { category: 'transfer', transferPeerId: inflow.id }),
    patchDocument('transactions', inflow.id, { category: 'transfer', transferPeerId: outflow.id }),
  ];
}
