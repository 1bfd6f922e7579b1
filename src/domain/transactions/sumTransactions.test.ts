import { createCurrencyConverter } from '../rates/createCurrencyConverter';
import { createRateTable } from '../rates/testing/createRateTable';
import { buildLedger, buildTransaction } from '../testing/ledgerBuilders';
import { listMonthsNewestFirst } from './filterTransactions';
import { sumTransactions } from './sumTransactions';
import type { Transaction } from './transaction';

const rates = createRateTable({
  USD: 1,
  BRL: { rateUsd: 0.18, monthlyRatesUsd: { '2026-12': 0.2 } },
});
const converter = createCurrencyConverter({ rates, currency: 'USD', currentMonth: '2027-01' });

// prettier-ignore
test.each<[string, Partial<Transaction>[], number]>([
  ['a refund reduces spending', [{ amountMinor: -200_00 }, { amountMinor: 150_00 }], 50_00],
  ['transfers are not spending', [{ amountMinor: -900_00 }, { amountMinor: -1_000_00, category: 'transfer' }], 900_00],
  ['a future transaction does not count yet', [{ date: '2027-01-12' }], 0],
  ['a closed month converts at its own rate', [{ amountMinor: -500_00, currency: 'BRL', date: '2026-12-20' }], 100_00],
])('%s', (_, rows, expectedMinor) => {
  const months = listMonthsNewestFirst(buildLedger(rows.map(buildTransaction)).transactionsByMonth);

  expect(sumTransactions(months, converter, '2027-01-11').spentMinor).toBe(expectedMinor);
});
