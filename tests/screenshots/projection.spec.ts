import { setPaid } from '../../src/domain/calendar/occurrenceData';
import { createBill } from '../../src/domain/calendar/testing/calendarFixtures';
import { buildFundedAccount, buildPayday } from '../../src/domain/projection/testing/buildSource';
import { buildAccount, buildTransaction } from '../../src/domain/testing/ledgerBuilders';
import { importStatement, JANUARY_CSV, QUARTER_CSV } from '../e2e/support/projectionSteps';
import { expect, test } from './support/fixtures';

test('left to spend, projection and bills', async ({ app, page, capture }) => {
  await app.open({ user: { plan: 'elite' }, hasSampleData: true });
  await expect(page.getByRole('button', { name: 'Review' })).toBeVisible();
  await capture('projection-home');
  await page.getByTestId('left-to-spend-card').click();
  await capture('left-to-spend');
  await app.navigate('Projection');
  await capture('projection');
  await app.navigate('Bills');
  await capture('bills');
  await page.getByRole('button', { name: /^Electricity, Bill/ }).click();
  await capture('bill-detail');
});

test('suggestions, a shortfall and matches', async ({ app, page, capture }) => {
  test.slow();
  await app.open({
    now: '2027-01-02T10:00',
    documents: { accounts: [buildAccount({ source: 'statement' })] },
  });
  await importStatement(app, page, 'quarter.csv', QUARTER_CSV);
  await page.getByRole('button', { name: /^Add all/ }).scrollIntoViewIfNeeded();
  await capture('recurring-suggestions');
  await page.getByRole('button', { name: /^Add all/ }).click();
  await app.navigate('Calendar', { day: '2027-01-06' });
  await capture('calendar-shortfall');
  await page.getByTestId('month-totals-card').scrollIntoViewIfNeeded();
  await capture('calendar-month-totals');
  await app.navigate('Projection');
  await capture('projection-shortfall');
  await app.setClock('2027-02-01T10:00');
  await importStatement(app, page, 'january.csv', JANUARY_CSV);
  await page.getByTestId('match-row').last().scrollIntoViewIfNeeded();
  await capture('bills-matched');
});

test('an old balance, several currencies and a doubtful match', async ({ app, page, capture }) => {
  const accounts = [
    buildFundedAccount(200_000),
    buildFundedAccount(123_456_789_000, {
      id: 'idr',
      name: 'Rekening tabungan keluarga Jakarta Pusat',
      currency: 'IDR',
      country: 'ID',
    }),
  ];
  const transactions = [
    buildTransaction({
      date: '2027-01-15',
      description: 'ZELLE TO M KOWALSKI',
      amountMinor: -90_000,
      category: 'other',
      source: 'statement',
    }),
  ];
  await app.open({
    now: '2027-01-20T10:00',
    documents: { accounts, transactions, calendarItems: [createBill(), buildPayday()] },
  });
  await expect(page.getByRole('button', { name: 'Review' })).toBeVisible();
  await capture('projection-home-currencies');
  await app.navigate('LeftToSpend');
  await capture('left-to-spend-currencies');
  await app.navigate('Bills');
  await capture('bills-doubtful');
});

test('empty states', async ({ app, page, capture }) => {
  await app.open();
  await app.navigate('Bills');
  await expect(page.getByText('No bills yet')).toBeVisible();
  await capture('bills-empty');
  await app.navigate('Projection');
  await capture('projection-empty');
});

test('notices', async ({ app, page, capture }) => {
  const payments = [
    ['2026-11-05', 1549],
    ['2026-12-05', 1549],
    ['2027-01-05', 1799],
  ] as const;
  const netflix = payments.reduce(
    (item, [day, amountMinor]) => setPaid(item, day, { paidAtMs: 0, amountMinor, currency: 'USD' }),
    createBill({
      id: 'netflix',
      kind: 'subscription',
      title: 'Netflix',
      start: '2026-11-05',
      rrule: 'FREQ=MONTHLY;BYMONTHDAY=5',
      amountMinor: 1549,
    }),
  );
  const salary = buildPayday({
    start: '2027-01-07',
    rrule: 'FREQ=MONTHLY;BYMONTHDAY=7',
    accountId: 'checking',
  });
  const transfer = buildTransaction({
    date: '2027-01-15',
    description: 'ZELLE TO M KOWALSKI',
    amountMinor: -90_000,
    category: 'other',
    source: 'statement',
  });
  await app.open({
    now: '2027-01-20T10:00',
    documents: {
      accounts: [
        buildFundedAccount(100_000, {
          source: 'statement',
          balance: { amountMinor: 100_000, date: '2027-01-10', recordedAtMs: 1 },
        }),
      ],
      transactions: [transfer],
      calendarItems: [createBill(), netflix, salary],
    },
  });
  await expect(page.getByText(/unless you already paid Rent/)).toBeVisible();
  await capture('notice-home');
  await page.getByRole('button', { name: 'Review' }).click();
  await expect(page.getByText('Netflix costs more')).toBeVisible();
  await expect(page.getByRole('button', { name: 'See what is due' })).toBeVisible();
  await capture('notices');
});
