import type { Account } from '../accounts/account';
import type { Ledger } from '../accounts/ledger';
import type { CalendarItem } from '../calendar/calendarItem';
import type { Day } from '../dates/day';
import type { CurrencyConverter } from '../rates/createCurrencyConverter';
import type { Transaction } from '../transactions/transaction';

/** The number of days after today that are projected. */
export const PROJECTION_DAY_COUNT = 90;

/** Immutable: results are cached per source object. */
export interface ProjectionSource {
  accounts: readonly Account[];
  /** Needs last month, this month, future months and each account's balance month loaded. */
  ledger: Ledger;
  items: readonly CalendarItem[];
  /** By occurrence key: the transaction of each doubtful match that the user has yet to answer. */
  unconfirmedPayments?: Readonly<Record<string, Transaction>>;
  converter: CurrencyConverter;
  today: Day;
  timeZone: string;
}

/** An account that is not archived and has a recorded balance. */
export interface FundedAccount {
  account: Account;
  balanceMinor: number;
}

/** Whether the account holds money for everyday spending. */
export function isSpendingAccount({ type }: Account): boolean {
  return type === 'checking' || type === 'cash';
}

/** A bill linked to a loan or an investment pays into that account, not from it. */
export function isPayingAccount({ type }: Account): boolean {
  return type === 'checking' || type === 'savings' || type === 'cash' || type === 'card';
}
