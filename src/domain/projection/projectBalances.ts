import type { Account } from '../accounts/account';
import type { Occurrence } from '../calendar/occurrences';
import { addDays, type Day, diffDays, toEpochDay } from '../dates/day';
import type { PlanId } from '../plans/planLimits';
import { type CurrencyTotals, getCurrencyTotals } from './currencyTotals';
import { getExpectedFlows } from './expectedFlows';
import {
  isPayingAccount,
  isSpendingAccount,
  PROJECTION_DAY_COUNT,
  type ProjectionSource,
} from './projectionSource';

interface Change {
  key: string;
  day: Day;
  title: string;
  amountMinor: number;
  /** Absent for a future-dated transaction. */
  occurrence?: Occurrence;
}

export interface BalanceChange extends Change {
  /** The balance that the change leaves. */
  balanceMinor: number;
}

export interface AccountProjection {
  account: Account;
  currentMinor: number;
  /** The balance at the end of each day. Index 0 is today. */
  balancesMinor: number[];
  /** In chronological order. */
  changes: BalanceChange[];
}

/** A day on which payments take an account below zero, or further below. */
export interface Shortfall {
  account: Account;
  day: Day;
  balanceMinor: number;
  /** Whether the balance was zero or more on the day before. */
  isFirstDay: boolean;
  /** The bills with a doubtful match, when confirming them would remove the shortfall. */
  unconfirmedBills: Occurrence[];
}

export interface Projection {
  accounts: AccountProjection[];
  /** In chronological order. */
  shortfalls: Shortfall[];
}

function compareDays(left: { day: Day }, right: { day: Day }): number {
  return left.day < right.day ? -1 : Number(left.day > right.day);
}

function groupChangesByAccount(source: ProjectionSource): Map<string, Change[]> {
  const { accounts, flows, futureTransactions } = getExpectedFlows(source);
  const groups = new Map<string, Change[]>(accounts.map(({ account }) => [account.id, []]));
  const futureIds = new Set<string | undefined>(futureTransactions.map(({ id }) => id));
  for (const { id, accountId, date, description, amountMinor } of futureTransactions) {
    groups.get(accountId)?.push({ key: id, day: date, title: description, amountMinor });
  }
  // A bill or payday of an account without a balance does not move another account.
  const unfundedIds = new Set<string | undefined>(
    source.accounts
      .filter((account) => isPayingAccount(account) && !account.isArchived && !account.balance)
      .map(({ id }) => id),
  );
  for (const { occurrence, account, day, amountMinor } of flows) {
    if (amountMinor === null || futureIds.has(occurrence.payment?.transactionId)) continue;
    const { key, content } = occurrence;
    if (unfundedIds.has(content.accountId) && content.category !== 'transfer') continue;
    groups.get(account.id)?.push({ key, day, title: content.title, amountMinor, occurrence });
  }
  return groups;
}

function listDailyBalances(currentMinor: number, changes: Change[], today: Day): number[] {
  const netAmountsMinor = Array<number>(PROJECTION_DAY_COUNT + 1).fill(0);
  const firstEpochDay = toEpochDay(today);
  for (const { day, amountMinor } of changes) {
    const dayIndex = toEpochDay(day) - firstEpochDay;
    netAmountsMinor[dayIndex] = (netAmountsMinor[dayIndex] ?? 0) + amountMinor;
  }
  let balanceMinor = currentMinor;
  return netAmountsMinor.map((netMinor) => (balanceMinor += netMinor));
}

function listShortfalls(
  projection: AccountProjection,
  { today, unconfirmedPayments = {} }: ProjectionSource,
): Shortfall[] {
  const { account, currentMinor, balancesMinor, changes } = projection;
  if (account.type === 'card' || account.type === 'loan') return [];
  const unconfirmedChanges = changes.filter(
    ({ key, amountMinor }) => amountMinor < 0 && key in unconfirmedPayments,
  );
  const shortfalls: Shortfall[] = [];
  balancesMinor.forEach((balanceMinor, dayIndex) => {
    const previousMinor = balancesMinor[dayIndex - 1] ?? currentMinor;
    if (balanceMinor >= 0 || balanceMinor >= previousMinor) return;
    const day = addDays(today, dayIndex);
    const dueChanges = unconfirmedChanges.filter((change) => change.day <= day);
    const confirmedMinor = dueChanges.reduce(
      (sum, change) => sum - change.amountMinor,
      balanceMinor,
    );
    const unconfirmedBills =
      confirmedMinor >= 0 ? dueChanges.flatMap(({ occurrence }) => occurrence ?? []) : [];
    shortfalls.push({
      account,
      day,
      balanceMinor,
      isFirstDay: previousMinor >= 0,
      unconfirmedBills,
    });
  });
  return shortfalls;
}

function computeProjection(source: ProjectionSource): Projection {
  const changesByAccount = groupChangesByAccount(source);
  const accounts = getExpectedFlows(source).accounts.map(({ account, balanceMinor }) => {
    let runningMinor = balanceMinor;
    const changes = (changesByAccount.get(account.id) ?? [])
      // Money in comes first within a day, as in the day's closing balance.
      .sort((left, right) => compareDays(left, right) || right.amountMinor - left.amountMinor)
      .map((change) => ({ ...change, balanceMinor: (runningMinor += change.amountMinor) }));
    const balancesMinor = listDailyBalances(balanceMinor, changes, source.today);
    return { account, currentMinor: balanceMinor, balancesMinor, changes };
  });
  const shortfalls = accounts.flatMap((projection) => listShortfalls(projection, source));
  return { accounts, shortfalls: shortfalls.sort(compareDays) };
}

const projectionCache = new WeakMap<ProjectionSource, Projection>();

/** Projects each account's balance from today through `PROJECTION_DAY_COUNT` days. */
export function projectBalances(source: ProjectionSource): Projection {
  const projection = projectionCache.get(source) ?? computeProjection(source);
  projectionCache.set(source, projection);
  return projection;
}

/** Sums personal checking and cash at the end of `day`. Empty outside the projected days. */
export function getBalanceAfter(source: ProjectionSource, day: Day, plan: PlanId): CurrencyTotals {
  const dayIndex = diffDays(day, source.today);
  const amounts = projectBalances(source).accounts.flatMap(({ account, balancesMinor }) => {
    const amountMinor = balancesMinor[dayIndex];
    const isIncluded = isSpendingAccount(account) && !account.isBusiness;
    return isIncluded && amountMinor !== undefined
      ? [{ currency: account.currency, amountMinor }]
      : [];
  });
  return getCurrencyTotals(amounts, source.converter, plan);
}
