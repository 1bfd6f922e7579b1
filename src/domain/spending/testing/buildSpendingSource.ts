import { createCurrencyConverter } from '../../rates/createCurrencyConverter';
import { createRateTable } from '../../rates/testing/createRateTable';
import { buildAccount, buildLedger } from '../../testing/ledgerBuilders';
import type { Transaction } from '../../transactions/transaction';
import type { SpendingSource } from '../spendingSource';

export const TEST_ACCOUNTS = [
  buildAccount({ id: 'checking' }),
  buildAccount({ id: 'card', type: 'card', institution: 'CHASE', cardLast4: '4417' }),
  buildAccount({ id: 'brazil', institution: 'Itaú', currency: 'BRL' }),
  buildAccount({ id: 'japan', institution: 'MUFG', currency: 'JPY' }),
  buildAccount({ id: 'kuwait', institution: '', currency: 'KWD' }),
  buildAccount({ id: 'britain', institution: 'Monzo', currency: 'GBP' }),
  buildAccount({ id: 'business', isBusiness: true }),
];

/** Returns a source in USD on 2027-01-11. GBP has no rate, and BRL closed December at 0.20. */
export function buildSpendingSource(
  transactions: Transaction[],
  overrides: Partial<SpendingSource> = {},
): SpendingSource {
  const rates = createRateTable({
    BRL: { rateUsd: 0.18, monthlyRatesUsd: { '2026-12': 0.2 } },
    JPY: 0.00667,
    KWD: 3.257,
  });
  return {
    transactionsByMonth: buildLedger(transactions).transactionsByMonth,
    accounts: Object.fromEntries(TEST_ACCOUNTS.map((account) => [account.id, account])),
    converter: createCurrencyConverter({ rates, currency: 'USD', currentMonth: '2027-01' }),
    today: '2027-01-11',
    ...overrides,
  };
}
