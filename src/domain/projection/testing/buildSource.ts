import type { Account } from '../../accounts/account';
import type { BillSource } from '../../bills/billSource';
import type { CalendarItem } from '../../calendar/calendarItem';
import { createBill } from '../../calendar/testing/calendarFixtures';
import { type Day, getMonth } from '../../dates/day';
import { createCurrencyConverter } from '../../rates/createCurrencyConverter';
import { createRateTable } from '../../rates/testing/createRateTable';
import { buildAccount, buildLedger } from '../../testing/ledgerBuilders';
import type { Transaction } from '../../transactions/transaction';

export interface SourceFields {
  accounts?: Account[];
  items?: CalendarItem[];
  transactions?: Transaction[];
  dismissalIds?: string[];
  today?: Day;
}

/** Returns an account whose balance was recorded on 10 January 2027. */
export function buildFundedAccount(amountMinor: number, fields: Partial<Account> = {}): Account {
  return buildAccount({ balance: { amountMinor, date: '2027-01-10', recordedAtMs: 0 }, ...fields });
}

/** A salary of 2,650.00 USD on the 25th of each month. */
export function buildPayday(fields: Partial<CalendarItem> = {}): CalendarItem {
  return createBill({
    id: 'salary',
    kind: 'payday',
    title: 'Salary',
    start: '2027-01-25',
    rrule: 'FREQ=MONTHLY;BYMONTHDAY=25',
    amountMinor: 265_000,
    ...fields,
  });
}

/** Defaults to 11 January 2027 and 2,000.00 USD in checking. One BRL is 0.20 USD. */
export function buildSource({
  accounts = [buildFundedAccount(200_000)],
  items = [],
  transactions = [],
  dismissalIds = [],
  today = '2027-01-11',
}: SourceFields = {}): BillSource {
  const rates = createRateTable({ USD: 1, BRL: 0.2 });
  return {
    accounts,
    items,
    ledger: buildLedger(transactions),
    converter: createCurrencyConverter({ rates, currency: 'USD', currentMonth: getMonth(today) }),
    dismissals: Object.fromEntries(dismissalIds.map((id) => [id, { id, createdAtMs: 0 }])),
    today,
    timeZone: 'UTC',
  };
}
