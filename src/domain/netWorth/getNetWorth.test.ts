import fc from 'fast-check';

import type { Account } from '../accounts/account';
import { sumAmounts } from '../money/sumAmounts';
import { createCurrencyConverter } from '../rates/createCurrencyConverter';
import { createRateTable } from '../rates/testing/createRateTable';
import { buildAccount, buildLedger, buildTransaction } from '../testing/ledgerBuilders';
import type { Transaction } from '../transactions/transaction';
import { getNetWorth } from './getNetWorth';
import { getNetWorthHistory } from './getNetWorthHistory';

const rates = createRateTable({
  BRL: { rateUsd: 0.2, monthlyRatesUsd: { '2026-12': 0.25 } },
  JPY: 0.00667,
  KWD: 3.257,
});
const converter = createCurrencyConverter({ rates, currency: 'USD', currentMonth: '2027-01' });

function buildSource(accounts: Account[], transactions: Transaction[] = []) {
  return { accounts, ledger: buildLedger(transactions), converter, today: '2027-01-11' };
}

const checking = buildAccount({ balanceMinor: 200000 });
const brazil = buildAccount({ id: 'brazil', country: 'BR', currency: 'BRL', balanceMinor: 50000 });
const britain = buildAccount({ id: 'britain', country: 'GB', currency: 'GBP', balanceMinor: 900 });

describe('getNetWorth', () => {
  test('cash of 2,000 with 1,800 owed on a card is 200', () => {
    const card = buildAccount({ id: 'card', type: 'card', balanceMinor: -180000 });

    expect(getNetWorth(buildSource([checking, card]), 'free').total).toMatchObject({
      totalMinor: 20000,
      assetsMinor: 200000,
      debtsMinor: 180000,
    });
  });

  test('an overpaid card is an asset', () => {
    const card = buildAccount({ type: 'card', balanceMinor: 5000 });

    expect(getNetWorth(buildSource([card]), 'free').total).toMatchObject({
      assetsMinor: 5000,
      debtsMinor: 0,
    });
  });

  test.each(['free', 'pro'] as const)(
    '%s gets subtotals and no total across currencies',
    (plan) => {
      expect(getNetWorth(buildSource([brazil, checking]), plan)).toEqual({
        subtotals: [
          { currency: 'USD', amountMinor: 200000, accountCount: 1 },
          { currency: 'BRL', amountMinor: 50000, accountCount: 1 },
        ],
        isTotalLocked: true,
        total: null,
      });
    },
  );

  test.each(['elite', 'business'] as const)('%s gets one total across currencies', (plan) => {
    expect(getNetWorth(buildSource([brazil, checking]), plan).total?.totalMinor).toBe(210000);
  });

  test('one foreign currency gets a converted total on any plan', () => {
    expect(getNetWorth(buildSource([brazil]), 'free').total?.totalMinor).toBe(10000);
  });

  test('a currency without a rate is left out and named', () => {
    expect(getNetWorth(buildSource([checking, britain]), 'elite').total).toMatchObject({
      totalMinor: 200000,
      missingCurrencies: ['GBP'],
    });
  });

  test('there is no total when no balance can be converted', () => {
    expect(getNetWorth(buildSource([britain]), 'elite').total).toBeNull();
  });

  test('an archived account is left out', () => {
    const source = buildSource([checking, { ...brazil, isArchived: true }]);

    expect(getNetWorth(source, 'free').total?.totalMinor).toBe(200000);
  });

  test('the countries add up to the total', () => {
    const accountFields = fc.record({
      country: fc.constantFrom('US', 'BR', 'PT'),
      currency: fc.constantFrom('USD', 'BRL', 'JPY', 'KWD'),
      balanceMinor: fc.integer({ min: -1e9, max: 1e9 }),
    });
    fc.assert(
      fc.property(fc.array(accountFields, { minLength: 1 }), (fieldSets) => {
        const { total } = getNetWorth(buildSource(fieldSets.map(buildAccount)), 'elite');

        const countriesMinor = total?.countries.map((country) => country.convertedMinor ?? NaN);

        expect(sumAmounts(countriesMinor ?? [])).toBe(total?.totalMinor);
      }),
      { seed: 1 },
    );
  });
});

describe('getNetWorthHistory', () => {
  test('has each month-end balance and then today', () => {
    const source = buildSource(
      [checking],
      [
        buildTransaction({ date: '2026-12-05', amountMinor: -1000 }),
        buildTransaction({ date: '2027-01-05', amountMinor: -500 }),
      ],
    );

    expect(getNetWorthHistory(source, 2)).toEqual([
      { day: '2026-11-30', totalMinor: 200000 },
      { day: '2026-12-31', totalMinor: 199000 },
      { day: '2027-01-11', totalMinor: 198500 },
    ]);
  });

  test('values a closed month at its closing rate', () => {
    expect(getNetWorthHistory(buildSource([brazil]), 1).map((point) => point.totalMinor)).toEqual([
      12500, 10000,
    ]);
  });

  test('starts at the end of the month before the first record', () => {
    expect(getNetWorthHistory(buildSource([checking]), Infinity)[0]?.day).toBe('2019-12-31');
  });

  test('keeps the past of an account that was emptied and archived', () => {
    const source = buildSource(
      [{ ...checking, isArchived: true }],
      [buildTransaction({ date: '2027-01-05', amountMinor: -200000 })],
    );

    expect(getNetWorthHistory(source, 1).map((point) => point.totalMinor)).toEqual([200000, 0]);
  });
});
