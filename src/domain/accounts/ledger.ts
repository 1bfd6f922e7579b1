import type { Month } from '../dates/day';
import type { Transaction } from '../transactions/transaction';

/** The part of the data store that balances are computed from. */
export interface Ledger {
  /** The loaded months. Each array is immutable and sorted newest first. */
  transactionsByMonth: Readonly<Record<Month, readonly Transaction[]>>;
  /** Net amount per account id for every month, loaded or not. */
  accountTotalsByMonth: Readonly<Record<Month, Readonly<Record<string, number>>>>;
}
