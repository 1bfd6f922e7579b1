import { sumAmounts } from '../../../../../src/domain/money/sumAmounts';
import type { BalanceCheck } from '../../../../../src/domain/statements/parseResult';
import type { Entry } from './readEntries';
import type { PrintedBalance, StatedBalance } from './statedBalances';

export interface SignedEntry {
  entry: Entry;
  amountMinor: number;
}

export interface Reconciliation {
  check: BalanceCheck;
  /** True when the rows add up from a stated opening to a stated closing balance, so that none is missing. */
  isComplete: boolean;
  /** The share of the running balance's steps that equal the rows between them; undefined without steps. */
  stepShare?: number;
  openingMinor?: number;
  closingMinor?: number;
  closingEpochDay?: number;
}

interface Chain {
  stepCount: number;
  matchedCount: number;
  openingMinor: number;
  closingMinor: number;
}

type BalancePair = Required<Pick<Reconciliation, 'openingMinor' | 'closingMinor'>> &
  Pick<Reconciliation, 'closingEpochDay'>;

const MAX_STATED_BALANCES = 60;

function applySign({ amountMinor, isDirected }: PrintedBalance, balanceSign: number): number {
  // Adding 0 turns -0 into 0.
  return (isDirected ? amountMinor : amountMinor * balanceSign) + 0;
}

/** A card prints its debt with either sign; the one that makes the latest balance a debt is tried first. */
function listBalanceSigns(
  latestBalance: PrintedBalance | undefined,
  isLiability: boolean,
): number[] {
  if (!isLiability) return [1];
  return (latestBalance?.amountMinor ?? 0) < 0 ? [1, -1] : [-1, 1];
}

function followChain(
  rows: SignedEntry[],
  opening: PrintedBalance | undefined,
  balanceSign: number,
): Chain | undefined {
  const openingMinor = opening && applySign(opening, balanceSign);
  let chain: Chain | undefined =
    openingMinor === undefined
      ? undefined
      : { stepCount: 0, matchedCount: 0, openingMinor, closingMinor: openingMinor };
  let sumMinor = 0;
  for (const { entry, amountMinor } of rows) {
    sumMinor += amountMinor;
    if (!entry.balance) continue;
    const balanceMinor = applySign(entry.balance, balanceSign);
    if (chain) {
      chain.stepCount += 1;
      chain.matchedCount += Number(chain.closingMinor + sumMinor === balanceMinor);
    }
    chain ??= {
      stepCount: 0,
      matchedCount: 0,
      openingMinor: balanceMinor - sumMinor,
      closingMinor: 0,
    };
    [chain.closingMinor, sumMinor] = [balanceMinor, 0];
  }
  return chain && { ...chain, closingMinor: chain.closingMinor + sumMinor };
}

/** Converts a running balance that is printed as it was before each row. */
function advanceBalances(rows: SignedEntry[]): SignedEntry[] {
  return rows.map(({ entry, amountMinor }) => {
    const balance = entry.balance && {
      ...entry.balance,
      amountMinor: entry.balance.amountMinor + amountMinor,
    };
    return { entry: { ...entry, balance }, amountMinor };
  });
}

/** Files list the oldest or the newest row first, and some order the rows of one day the other way. */
function findBestChain(
  rows: SignedEntry[],
  opening: PrintedBalance | undefined,
  isLiability: boolean,
): Chain | undefined {
  const isNewestFirst = (rows[0]?.entry.epochDay ?? 0) > (rows.at(-1)?.entry.epochDay ?? 0);
  const likelyOrder = isNewestFirst ? rows.toReversed() : rows;
  const latestBalance = likelyOrder.findLast(({ entry }) => entry.balance)?.entry.balance;
  if (!latestBalance) return undefined;
  const [likelySign = 1] = listBalanceSigns(latestBalance, isLiability);
  const likelyChain = followChain(likelyOrder, opening, likelySign);
  if (likelyChain?.matchedCount === likelyChain?.stepCount) return likelyChain;

  const orders = [likelyOrder, likelyOrder.toReversed()];
  const sortedOrders = orders.map((order) =>
    [...order].sort((left, right) => left.entry.epochDay - right.entry.epochDay),
  );
  const chains = [
    likelyOrder,
    ...sortedOrders,
    ...(likelyChain?.matchedCount === 0 ? [advanceBalances(likelyOrder)] : []),
  ].flatMap((order) =>
    listBalanceSigns(latestBalance, isLiability).flatMap(
      (balanceSign) => followChain(order, opening, balanceSign) ?? [],
    ),
  );
  return chains.sort((left, right) => right.matchedCount - left.matchedCount)[0];
}

function canBoundPeriod(opening: StatedBalance, closing: StatedBalance): boolean {
  if (opening === closing || opening.kind === 'closing' || closing.kind === 'opening') return false;
  return (
    opening.kind !== 'interim' ||
    closing.kind !== 'interim' ||
    (opening.epochDay ?? Infinity) < (closing.epochDay ?? -Infinity)
  );
}

/** The stated opening and closing balances that differ by `sumMinor`. */
export function findMatchingPair(
  allBalances: StatedBalance[],
  sumMinor: number,
  isLiability: boolean,
): BalancePair | undefined {
  const half = MAX_STATED_BALANCES / 2;
  const balances =
    allBalances.length > MAX_STATED_BALANCES
      ? [...allBalances.slice(0, half), ...allBalances.slice(-half)]
      : allBalances;
  for (const closing of balances.toReversed()) {
    for (const balanceSign of listBalanceSigns(closing, isLiability)) {
      const closingMinor = applySign(closing, balanceSign);
      if (
        balances.some(
          (opening) =>
            canBoundPeriod(opening, closing) &&
            applySign(opening, balanceSign) + sumMinor === closingMinor,
        )
      ) {
        return {
          openingMinor: closingMinor - sumMinor,
          closingMinor,
          closingEpochDay: closing.epochDay,
        };
      }
    }
  }
  return undefined;
}

/** The closing balance, if the file's statements of it agree; else a balance that is dated at or after the last row. */
function findStatedClosing(
  balances: StatedBalance[],
  lastEpochDay: number,
): StatedBalance | undefined {
  const closings = balances.filter(({ kind }) => kind === 'closing');
  if (closings.length > 0)
    return new Set(closings.map(({ amountMinor }) => Math.abs(amountMinor))).size === 1
      ? closings.at(-1)
      : undefined;
  return balances.findLast(
    ({ kind, epochDay }) =>
      kind === 'interim' && epochDay !== undefined && epochDay >= lastEpochDay,
  );
}

function createCheck(differenceMinor: number): BalanceCheck {
  return differenceMinor === 0 ? { status: 'matched' } : { status: 'mismatched', differenceMinor };
}

export function sumEntries(rows: SignedEntry[]): number {
  return sumAmounts(rows.map(({ amountMinor }) => amountMinor));
}

export function findLastEpochDay(rows: SignedEntry[]): number {
  return rows.reduce((lastDay, { entry }) => Math.max(lastDay, entry.epochDay), 0);
}

/** Checks `rows` against the stated opening and closing balances and against the running balance. */
export function reconcileBalances(
  rows: SignedEntry[],
  balances: StatedBalance[],
  isLiability: boolean,
): Reconciliation {
  const sumMinor = sumEntries(rows);
  const opening = balances.find(({ kind }) => kind === 'opening');
  const chain = findBestChain(rows, opening, isLiability);
  const stepShare = chain?.stepCount ? chain.matchedCount / chain.stepCount : undefined;
  const pair = findMatchingPair(balances, sumMinor, isLiability);
  if (pair) return { ...pair, check: { status: 'matched' }, isComplete: true, stepShare };

  const closing = findStatedClosing(balances, findLastEpochDay(rows));
  const [balanceSign = 1] = listBalanceSigns(closing, isLiability);
  const stated = closing && {
    closingMinor: applySign(closing, balanceSign),
    closingEpochDay: closing.epochDay,
  };
  if (opening && stated && closing.kind === 'closing') {
    const openingMinor = applySign(opening, balanceSign);
    return {
      ...stated,
      openingMinor,
      check: createCheck(stated.closingMinor - openingMinor - sumMinor),
      isComplete: false,
      stepShare,
    };
  }
  if (!chain) return { ...stated, check: { status: 'unavailable' }, isComplete: false };

  const { openingMinor, closingMinor } = chain;
  const check: BalanceCheck =
    stepShare === undefined
      ? { status: 'unavailable' }
      : createCheck(closingMinor - openingMinor - sumMinor);
  // A column of which no step matches may not be the account's balance at all.
  return {
    ...(stepShare === 0 ? stated : { openingMinor, closingMinor }),
    check,
    isComplete: false,
    stepShare,
  };
}
