import { createBill } from '../calendar/testing/calendarFixtures';
import { getCashFlow } from '../spending/getCashFlow';
import { buildSpendingSource } from '../spending/testing/buildSpendingSource';
import { buildAccount, buildLedger, buildTransaction } from '../testing/ledgerBuilders';
import { getForecast } from './forecast';
import { buildDraftInvoice, buildIssuedInvoice } from './testing/invoiceBuilders';

const TODAY = '2027-01-11';
const RENT = createBill({ accountId: 'business', category: 'housing' });

function buildBusinessAccount(amountMinor, fields = {}) {
  return buildAccount({
    id: 'business',
    isBusiness: true,
    balance: { amountMinor, date: TODAY, recordedAtMs: 2 },
    ...fields,
  });
}

function buildEntry(date, amountMinor, fields = {}) {
  return buildTransaction({ accountId: 'business', date, amountMinor, ...fields });
}

/** USD 9,000.00 of business cash on 2027-01-11, beside the personal account `checking`. */
function buildForecast({
  transactions = [],
  items = [],
  invoices = [],
  accounts = [buildBusinessAccount(9_000_00)],
}) {
  const allAccounts = [buildAccount({ balanceMinor: 500_00 }), ...accounts];
  return getForecast({
    ...buildSpendingSource([]),
    ...buildLedger(transactions),
    accounts: Object.fromEntries(allAccounts.map((account) => [account.id, account])),
    items,
    invoices,
  });
}

function listNets(forecast) {
  return forecast.months.map(({ netMinor }) => netMinor / 100);
}

test('personal spending leaves business money out, and a transaction overrides its account', () => {
  const source = buildSpendingSource([
    buildEntry('2027-01-05', -100_00),
    buildEntry('2027-01-05', -20_00, { isBusiness: false }),
    buildTransaction({ amountMinor: -3_00, isBusiness: true }),
  ]);

  expect(getCashFlow(source, { start: '2027-01-01', end: TODAY }).spentMinor).toBe(20_00);
});

describe('burn rate and runway', () => {
  test('one month with 3,000 out and 9,000 in cash is 3 months of runway', () => {
    expect(buildForecast({ transactions: [buildEntry('2026-12-10', -3_000_00)] })).toMatchObject({
      burnRate: { months: ['2026-12'], monthlyMinor: 3_000_00 },
      runway: { status: 'burning', monthCount: 3 },
    });
  });

  test.each([
    [
      'the last 3 of a longer history',
      ['2026-08-01', '2026-10-05', '2026-11-05', '2026-12-05'],
      ['2026-10', '2026-11', '2026-12'],
    ],
    [
      'quiet months inside the history',
      ['2026-08-01', '2027-01-05'],
      ['2026-10', '2026-11', '2026-12'],
    ],
    ['no month after the latest data', ['2026-10-05', '2026-11-05'], ['2026-10', '2026-11']],
  ])('the average covers %s', (_, dates, expectedMonths) => {
    expect(
      buildForecast({ transactions: dates.map((date) => buildEntry(date, -1_00)) }).burnRate.months,
    ).toEqual(expectedMonths);
  });

  test('the current month alone gives no burn rate', () => {
    expect(buildForecast({ transactions: [buildEntry('2027-01-05', -3_000_00)] }).runway).toEqual({
      status: 'no-history',
    });
  });

  test("an owner's contribution is left out", () => {
    const transactions = [
      buildEntry('2026-12-10', -3_000_00),
      buildEntry('2026-12-11', 10_000_00, { category: 'transfer' }),
    ];

    expect(buildForecast({ transactions }).burnRate.monthlyMinor).toBe(3_000_00);
  });

  test.each([3_000_00, 4_000_00])(
    'income of %s against 3,000 out is not burning cash',
    (incomeMinor) => {
      const transactions = [
        buildEntry('2026-12-10', -3_000_00),
        buildEntry('2026-12-11', incomeMinor, { category: 'income' }),
      ];

      expect(buildForecast({ transactions }).runway).toEqual({ status: 'not-burning' });
    },
  );

  test('cash is net of cards, without investments and archived accounts', () => {
    const accounts = [
      buildBusinessAccount(9_000_00),
      buildBusinessAccount(-1_000_00, { id: 'card', type: 'card' }),
      buildBusinessAccount(5_000_00, { id: 'fund', type: 'investment' }),
      buildBusinessAccount(5_000_00, { id: 'closed', isArchived: true }),
    ];

    expect(buildForecast({ accounts }).cashMinor).toBe(8_000_00);
  });
});

describe('the scheduled line', () => {
  const buildPayments = (amountMinor) => [{ id: 'payment', date: '2027-01-05', amountMinor }];

  test.each([
    [
      'an open invoice counts in the month it is due',
      buildIssuedInvoice({ dueDate: '2027-03-01' }),
      [0, 0, 1000, 0, 0, 0, 0],
    ],
    [
      'an overdue invoice counts in the current month',
      buildIssuedInvoice({ dueDate: '2026-11-01' }),
      [1000, 0, 0, 0, 0, 0, 0],
    ],
    [
      'a part-paid invoice forecasts its remainder',
      buildIssuedInvoice({ payments: buildPayments(400_00) }),
      [600, 0, 0, 0, 0, 0, 0],
    ],
    [
      'a paid invoice leaves the forecast',
      buildIssuedInvoice({ payments: buildPayments(1_000_00) }),
      [0, 0, 0, 0, 0, 0, 0],
    ],
    ['a draft is never forecast', buildDraftInvoice(), [0, 0, 0, 0, 0, 0, 0]],
    [
      'a void invoice is never forecast',
      buildIssuedInvoice({ status: 'void' }),
      [0, 0, 0, 0, 0, 0, 0],
    ],
  ])('%s', (_, invoice, expectedNets) => {
    expect(listNets(buildForecast({ invoices: [invoice] }))).toEqual(expectedNets);
  });

  test.each([
    ['on a business account counts', {}, -900],
    ['on a personal account is left out', { accountId: 'checking' }, 0],
    [
      'marked business counts on a personal account',
      { accountId: 'checking', isBusiness: true },
      -900,
    ],
    ['marked personal is left out on a business account', { isBusiness: false }, 0],
    ['that is paid is left out', { paidOccurrences: ['2027-01-15'] }, 0],
    ['that is a transfer is left out', { category: 'transfer' }, 0],
    ['that is overdue counts too', { start: '2026-12-15', createdDate: '2026-12-01' }, -1800],
  ])("this month's bill %s", (_, fields, expectedNet) => {
    expect(listNets(buildForecast({ items: [{ ...RENT, ...fields }] }))[0]).toBe(expectedNet);
  });

  test('cash runs out in the first month that ends below zero', () => {
    expect(buildForecast({ items: [{ ...RENT, amountMinor: 3_000_00 }] }).runOutMonth).toBe(
      '2027-04',
    );
  });

  test('a currency without a rate is left out and named', () => {
    const forecast = buildForecast({ invoices: [buildIssuedInvoice({ currency: 'GBP' })] });

    expect([forecast.months[0].balanceMinor, forecast.missingCurrencies]).toEqual([
      9_000_00,
      ['GBP'],
    ]);
  });
});

describe('the line with other spending', () => {
  test('takes off the average for the rest of this month and for each later one', () => {
    const { months } = buildForecast({ transactions: [buildEntry('2026-12-10', -310_00)] });

    expect(months.slice(0, 2)).toMatchObject([
      { balanceMinor: 9_000_00, adjustedBalanceMinor: 8_800_00 },
      { balanceMinor: 9_000_00, adjustedBalanceMinor: 8_490_00 },
    ]);
  });

  test.each([
    ['link', { id: 'linked' }],
    ['merchant', { description: 'RENT 1203' }],
    ['amount and category', { amountMinor: -900_00, category: 'housing' }],
  ])('does not count a recurring payment twice when it matches by %s', (_, fields) => {
    const forecast = buildForecast({
      items: [{ ...RENT, payments: { '2026-12-15': { paidAtMs: 0, transactionId: 'linked' } } }],
      transactions: [buildEntry('2026-12-15', -850_00, fields), buildEntry('2026-12-10', -310_00)],
    });

    expect(forecast.otherSpendingMinor).toBe(310_00);
  });
});
