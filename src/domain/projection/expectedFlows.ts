import type { Account } from '../accounts/account';
import { getCurrentBalance, isInRecordedBalance } from '../accounts/balances';
import type { ItemContent, Payment } from '../calendar/calendarItem';
import { getPaymentStatus, getSignedAmountMinor, isTracked } from '../calendar/dueBills';
import type { Occurrence } from '../calendar/occurrences';
import { addDays, addMonths, type Day, getFirstDay, getMonth } from '../dates/day';
import { getLocalDay } from '../dates/timeZone';
import { MATCH_WINDOW_DAYS } from '../imports/matchEntries';
import { listTransactionsInRange } from '../transactions/listTransactionsInRange';
import type { Transaction } from '../transactions/transaction';
import { getLastCoveredDay } from './accountActivity';
import { createMissingTransactionTest } from './createMissingTransactionTest';
import { findBilledCard } from './findBilledCard';
import { findPayingAccount } from './findPayingAccount';
import { listOpenOccurrences, LOOKBACK_DAY_COUNT } from './openOccurrences';
import {
  type FundedAccount,
  PROJECTION_DAY_COUNT,
  type ProjectionSource,
} from './projectionSource';

/** A payment's transaction is at most this many days older than the occurrence or its payment. */
const MAX_PAYMENT_LEAD_DAYS = 14;

/**
 * `due`: unpaid, including overdue. `uncleared`: paid, but not in the balance yet. `assumed`: past
 * and not overdue, on a day that the account's statements do not cover yet.
 */
export type FlowStatus = 'due' | 'uncleared' | 'assumed';

/** A change that an occurrence has yet to make to an account's current balance. */
export interface ExpectedFlow {
  occurrence: Occurrence;
  account: Account;
  status: FlowStatus;
  /** Today or later. */
  day: Day;
  /** Signed, in the account's currency. Null when the item has no amount or a rate is missing. */
  amountMinor: number | null;
  /** One of the two sides of a card's own bill, which moves money between the user's accounts. */
  isCardPayment: boolean;
}

export interface ExpectedFlows {
  accounts: FundedAccount[];
  flows: ExpectedFlow[];
  /** Future-dated transactions within the projected days. */
  futureTransactions: Transaction[];
}

interface FlowContext extends ProjectionSource {
  fundedAccounts: FundedAccount[];
  coveredDays: Map<string, Day | undefined>;
  /** From this day on, a payment's transaction lies in the months that are always loaded. */
  firstVerifiableDay: Day;
  isTransactionMissing: (id: string) => boolean;
  futureTransactions: Transaction[];
}

interface FlowAccounts {
  account: Account | undefined;
  card: Account | undefined;
}

function resolveAccounts(content: ItemContent, context: FlowContext): FlowAccounts {
  const { fundedAccounts, converter } = context;
  const card = findBilledCard(content, fundedAccounts)?.account;
  const options = { displayCurrency: converter.currency, isCardBill: card !== undefined };
  return { account: findPayingAccount(content, fundedAccounts, options)?.account, card };
}

function hasNewerBalance({ balance }: Account, { paidAtMs }: Payment, timeZone: string): boolean {
  if (balance === undefined || balance.recordedAtMs <= paidAtMs) return false;
  return balance.date >= getLocalDay(paidAtMs, timeZone);
}

/** Lists the accounts that may have paid: `account`, and those like it when it is only a guess. */
function listPossiblePayers(
  { content }: Occurrence,
  account: Account,
  context: FlowContext,
): Account[] {
  if (content.accountId === account.id) return [account];
  return context.accounts.filter(
    ({ type, currency, isBusiness }) =>
      type === account.type && currency === account.currency && isBusiness === account.isBusiness,
  );
}

/** Whether the payment has no transaction, or lost it to a deletion or an undone import. */
function isUnlinked(
  { day, content }: Occurrence,
  { transactionId, paidAtMs }: Payment,
  context: FlowContext,
): boolean {
  if (transactionId === undefined) return true;
  if (day < context.firstVerifiableDay || !context.isTransactionMissing(transactionId))
    return false;
  // Deleting an account removes its transactions, but no other account owes their amounts.
  const hasAccount = context.accounts.some(({ id }) => id === (content.accountId ?? id));
  return hasAccount && getLocalDay(paidAtMs, context.timeZone) >= context.firstVerifiableDay;
}

/** Whether a doubtful match may be most of this payday, which would then count twice. */
function mayHaveArrived({ key, content }: Occurrence, context: FlowContext): boolean {
  const transaction = context.unconfirmedPayments?.[key];
  if (content.kind !== 'payday' || transaction === undefined) return false;
  const { amountMinor = 0, currency } = content;
  return transaction.currency !== currency || transaction.amountMinor * 2 >= amountMinor;
}

function getFlowStatus(
  occurrence: Occurrence,
  account: Account,
  context: FlowContext,
): FlowStatus | undefined {
  const { payment, day } = occurrence;
  const status = getPaymentStatus(occurrence, context.today);
  if (mayHaveArrived(occurrence, context)) return undefined;
  if (status === 'due' || status === 'overdue') return 'due';
  if (status === 'untracked') {
    const coveredDay = context.coveredDays.get(account.id) ?? day;
    return account.source !== 'manual' && day > coveredDay ? 'assumed' : undefined;
  }
  if (payment === undefined) return undefined;
  const isUncleared = isUnlinked(occurrence, payment, context)
    ? isTracked(occurrence) &&
      !listPossiblePayers(occurrence, account, context).some((payer) =>
        hasNewerBalance(payer, payment, context.timeZone),
      )
    : context.futureTransactions.some(({ id }) => id === payment.transactionId);
  return isUncleared ? 'uncleared' : undefined;
}

/** Whether a card bill's transaction has left the paying account without reaching the card. */
function isCardCreditMissing(
  { payment }: Occurrence,
  card: Account,
  context: FlowContext,
): boolean {
  if (payment?.transactionId === undefined || card.balance === undefined) return false;
  const { ledger, today } = context;
  const range = { start: addDays(today, -LOOKBACK_DAY_COUNT), end: today };
  const transactions = listTransactionsInRange(ledger, range);
  const debit = transactions.find(({ id }) => id === payment.transactionId);
  if (!debit || debit.transferPeerId !== undefined || debit.accountId === card.id) return false;
  if (isInRecordedBalance(debit, card.balance)) return false;
  const earliestDay = addDays(debit.date, -MATCH_WINDOW_DAYS);
  return !transactions.some(
    ({ accountId, amountMinor, date }) =>
      accountId === card.id && amountMinor === -debit.amountMinor && date >= earliestDay,
  );
}

function listOccurrenceFlows(
  occurrence: Occurrence,
  { account, card }: FlowAccounts,
  context: FlowContext,
): ExpectedFlow[] {
  const { converter, today } = context;

  function createFlow(target: Account, status: FlowStatus, sign: 1 | -1): ExpectedFlow {
    const signedMinor = getSignedAmountMinor(occurrence);
    const { currency = target.currency } = occurrence.content;
    let amountMinor = signedMinor === undefined ? null : sign * signedMinor;
    if (amountMinor !== null && currency !== target.currency) {
      amountMinor = converter.convert(amountMinor, currency, { targetCurrency: target.currency });
    }
    const day = status === 'due' && occurrence.day > today ? occurrence.day : today;
    return { occurrence, account: target, status, day, amountMinor, isCardPayment: !!card };
  }

  const status = account && getFlowStatus(occurrence, account, context);
  if (account && status) {
    const flow = createFlow(account, status, 1);
    return card ? [flow, createFlow(card, status, -1)] : [flow];
  }
  return card && isCardCreditMissing(occurrence, card, context)
    ? [{ ...createFlow(card, 'uncleared', -1), isCardPayment: false }]
    : [];
}

function createFlowContext(source: ProjectionSource): FlowContext {
  const { ledger, today } = source;
  const fundedAccounts = source.accounts.flatMap((account) => {
    const balanceMinor = account.isArchived ? null : getCurrentBalance(account, ledger, today);
    return balanceMinor === null ? [] : [{ account, balanceMinor }];
  });
  const coveredDays = new Map(
    fundedAccounts.map(({ account }) => [account.id, getLastCoveredDay(account, ledger, today)]),
  );
  const range = { start: addDays(today, 1), end: addDays(today, PROJECTION_DAY_COUNT) };
  const futureTransactions = listTransactionsInRange(ledger, range).filter(
    ({ accountId, date }) => {
      // A balance dated after today already includes the transactions up to its date.
      const balanceDay = source.accounts.find(({ id }) => id === accountId)?.balance?.date;
      return balanceDay !== undefined && date > balanceDay;
    },
  );
  const firstLoadedDay = getFirstDay(addMonths(getMonth(today), -1));
  return {
    ...source,
    fundedAccounts,
    coveredDays,
    futureTransactions,
    firstVerifiableDay: addDays(firstLoadedDay, MAX_PAYMENT_LEAD_DAYS),
    isTransactionMissing: createMissingTransactionTest(ledger),
  };
}

function computeExpectedFlows(source: ProjectionSource): ExpectedFlows {
  const context = createFlowContext(source);
  const accountsByItem = new Map<string, FlowAccounts>();
  const flows = listOpenOccurrences(source.items, source.today).flatMap((occurrence) => {
    const { item, originalDay, content } = occurrence;
    const cacheKey = item.exceptions?.[originalDay] ? occurrence.key : item.id;
    const accounts = accountsByItem.get(cacheKey) ?? resolveAccounts(content, context);
    accountsByItem.set(cacheKey, accounts);
    return listOccurrenceFlows(occurrence, accounts, context);
  });
  return {
    accounts: context.fundedAccounts,
    flows,
    futureTransactions: context.futureTransactions,
  };
}

const flowCache = new WeakMap<ProjectionSource, ExpectedFlows>();

/** Returns the current balances and everything on the calendar that they do not include yet. */
export function getExpectedFlows(source: ProjectionSource): ExpectedFlows {
  const expectedFlows = flowCache.get(source) ?? computeExpectedFlows(source);
  flowCache.set(source, expectedFlows);
  return expectedFlows;
}
