import type { Account } from '../accounts/account';
import { isPayableKind } from '../calendar/calendarItem';
import type { Occurrence } from '../calendar/occurrences';
import { addDays, type Day, diffDays, getLastDay, getMonth } from '../dates/day';
import type { CurrencyAmount } from '../money/sumByCurrency';
import type { PlanId } from '../plans/planLimits';
import { isInScope } from '../spending/moneyScope';
import { getLastCoveredDay } from './accountActivity';
import { type CurrencyTotals, getCurrencyTotals } from './currencyTotals';
import { type ExpectedFlow, getExpectedFlows } from './expectedFlows';
import { type FundedAccount, isSpendingAccount, type ProjectionSource } from './projectionSource';

/** Covers a monthly salary that arrived early. A later payday, such as a bonus, is not "next". */
const MAX_PAYDAY_DISTANCE_DAYS = 45;
const MAX_BALANCE_AGE_DAYS = 7;
const MAX_CASH_BALANCE_AGE_DAYS = 30;

export interface BalanceLine extends CurrencyAmount {
  account: Account;
  /** Set when the balance is old: the last day that the account's data covers. */
  staleSince: Day | undefined;
}

export interface OccurrenceLine extends CurrencyAmount {
  occurrence: Occurrence;
}

/** Every line is signed, and a currency's lines add up to its subtotal. */
export interface LeftToSpend extends CurrencyTotals {
  /** Undefined when there is none; the period then ends with the month. */
  nextPayday: Day | undefined;
  /** The last due day that is deducted. */
  lastDay: Day;
  /** Checking and cash. */
  balanceLines: BalanceLine[];
  cardLines: BalanceLine[];
  /** Unpaid bills and subscriptions, overdue ones first. */
  billLines: OccurrenceLine[];
  /** Marked paid or received, but not in a balance yet. */
  unclearedLines: OccurrenceLine[];
  /** Due in the period and left out, because the amount or an exchange rate is missing. */
  unknownBills: Occurrence[];
  /** The earliest `staleSince` of any line. */
  staleSince: Day | undefined;
}

function isIncludedAccount(account: Account): boolean {
  return isSpendingAccount(account) || account.type === 'card';
}

function createBalanceLine(
  { account, balanceMinor }: FundedAccount,
  { ledger, today }: ProjectionSource,
): BalanceLine {
  const coveredDay = getLastCoveredDay(account, ledger, today) ?? today;
  const maxAgeDays = account.type === 'cash' ? MAX_CASH_BALANCE_AGE_DAYS : MAX_BALANCE_AGE_DAYS;
  const staleSince = diffDays(today, coveredDay) > maxAgeDays ? coveredDay : undefined;
  return { account, currency: account.currency, amountMinor: balanceMinor, staleSince };
}

function listOccurrenceLines(flows: readonly ExpectedFlow[]): OccurrenceLine[] {
  return flows.flatMap(({ occurrence, account, amountMinor }) =>
    amountMinor === null ? [] : [{ occurrence, currency: account.currency, amountMinor }],
  );
}

/**
 * Returns personal checking and cash, less card debt, less the bills due before the next payday.
 * Null when no personal checking or cash account has a balance.
 */
export function getLeftToSpend(source: ProjectionSource, plan: PlanId): LeftToSpend | null {
  const { today, converter } = source;
  const expected = getExpectedFlows(source);
  const accountLines = expected.accounts
    .filter(({ account }) => isIncludedAccount(account) && isInScope('personal', account))
    .map((funded) => createBalanceLine(funded, source))
    .sort(
      (left, right) =>
        Number(right.currency === converter.currency) -
        Number(left.currency === converter.currency),
    );
  const balanceLines = accountLines.filter(({ account }) => isSpendingAccount(account));
  if (balanceLines.length === 0) return null;

  const flows = expected.flows.filter(
    ({ account, occurrence, isCardPayment }) =>
      !isCardPayment &&
      isIncludedAccount(account) &&
      isInScope('personal', account, occurrence.content),
  );
  const dueFlows = flows.filter(({ status }) => status === 'due');
  const lastPayday = addDays(today, MAX_PAYDAY_DISTANCE_DAYS);
  const nextPayday = dueFlows.find(
    ({ occurrence, day }) => occurrence.item.kind === 'payday' && day <= lastPayday,
  )?.day;
  const lastDay = nextPayday ? addDays(nextPayday, -1) : getLastDay(getMonth(today));

  const billFlows = dueFlows.filter(
    ({ occurrence }) => isPayableKind(occurrence.item.kind) && occurrence.day <= lastDay,
  );
  const billLines = listOccurrenceLines(billFlows);
  const unclearedLines = listOccurrenceLines(flows.filter(({ status }) => status === 'uncleared'));
  return {
    ...getCurrencyTotals([...accountLines, ...billLines, ...unclearedLines], converter, plan),
    nextPayday,
    lastDay,
    balanceLines,
    cardLines: accountLines.filter(({ account }) => account.type === 'card'),
    billLines,
    unclearedLines,
    unknownBills: billFlows.flatMap((flow) => (flow.amountMinor === null ? flow.occurrence : [])),
    staleSince: accountLines.flatMap(({ staleSince }) => staleSince ?? []).sort()[0],
  };
}
