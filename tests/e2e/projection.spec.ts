import { createBill } from '../../src/domain/calendar/testing/calendarFixtures';
import { buildFundedAccount, buildPayday } from '../../src/domain/projection/testing/buildSource';
import { buildAccount, buildTransaction } from '../../src/domain/testing/ledgerBuilders';
import { expect, test } from './support/fixtures';
import { importStatement, JANUARY_CSV, QUARTER_CSV } from './support/projectionSteps';

const NOW = '2027-01-11T10:00';
const checking = buildFundedAccount(200_000);

function buildBankRow(fields) {
  return buildTransaction({ source: 'statement', category: 'housing', ...fields });
}

test('three imported months fill the calendar, warn of a shortfall, and the next month pays the bills', async ({
  app,
  page,
}) => {
  test.slow();
  await app.open({
    now: '2027-01-02T10:00',
    documents: { accounts: [buildAccount({ source: 'statement' })] },
  });
  await importStatement(app, page, 'quarter.csv', QUARTER_CSV);

  await expect(page.getByTestId('suggestion-row')).toHaveText([
    /Acme Corp Payroll/,
    /Oakwood Apartments Rent/,
    /Con Edison/,
    /Netflix/,
  ]);
  await page.getByRole('button', { name: 'Add all 4 to the calendar' }).click();
  await app.navigate('Calendar', { day: '2027-01-06' });

  await expect(page.getByTestId('day-2027-01-06')).toHaveAccessibleName(/Balance below zero/);
  await expect(page.getByRole('button', { name: 'Balance after: −$400.00' })).toBeVisible();
  await expect
    .poll(() => app.listScheduledNotifications())
    .toContainEqual(
      expect.objectContaining({
        title: 'Checking may go below zero',
        fireAtMs: Date.parse('2027-01-03T09:00-05:00'),
      }),
    );

  await app.setClock('2027-02-01T10:00');
  await importStatement(app, page, 'january.csv', JANUARY_CSV);

  await expect(page.getByRole('button', { name: /^Undo match/ })).toHaveCount(4);
  await app.navigate('Calendar', { day: '2027-01-06' });
  await expect(page.getByRole('checkbox', { name: 'Paid: Oakwood Apartments Rent' })).toBeChecked();
  await app.navigate('Bills');
  await expect(page.getByText('Up from $15.49 to $17.99.').last()).toBeVisible();
});

test('left to spend shows its sum, and marking the rent paid offline leaves it unchanged', async ({
  app,
  page,
}) => {
  const card = buildFundedAccount(-30_000, { id: 'card', name: 'Visa', type: 'card' });
  await app.open({
    now: NOW,
    documents: { accounts: [checking, card], calendarItems: [createBill(), buildPayday()] },
  });
  await expect(page.getByTestId('left-to-spend-card')).toContainText('$800.00');
  await app.goOffline();

  await page.getByRole('checkbox', { name: 'Paid: Rent' }).click();
  await page.getByRole('button', { name: 'Continue without a transaction' }).click();
  await page.getByTestId('left-to-spend-card').click();

  await expect(page.getByText('Not in your balance yet')).toBeVisible();
  await expect(page.getByTestId('left-to-spend-total')).toContainText('$800.00');
  await expect(page.getByTestId('sum-line')).toHaveText([
    /\+\$2,000\.00/,
    /−\$300\.00/,
    /−\$900\.00/,
  ]);
});

test('an undone automatic match does not come back', async ({ app, page }) => {
  const internet = createBill({ id: 'internet', title: 'Comcast', amountMinor: 6000 });
  await app.open({
    now: '2027-01-16T10:00',
    documents: { accounts: [checking], calendarItems: [createBill(), internet] },
  });
  await app.navigate('Bills');
  await app.writeDocuments({
    transactions: [
      buildBankRow({ date: '2027-01-15', description: 'RENT 0127', amountMinor: -90_000 }),
    ],
  });
  await page.getByRole('button', { name: 'Undo match: Rent' }).click();

  await app.writeDocuments({
    transactions: [
      buildBankRow({ date: '2027-01-15', description: 'COMCAST 8812', amountMinor: -6000 }),
    ],
  });

  await expect(page.getByTestId('match-row')).toHaveText([/Comcast/]);
});

test('undoing an import reopens the bills that it paid', async ({ app, page }) => {
  const rent = createBill({ start: '2026-10-06', rrule: 'FREQ=MONTHLY', amountMinor: 140_000 });
  await app.open({ now: NOW, documents: { accounts: [buildAccount()], calendarItems: [rent] } });
  await importStatement(app, page, 'quarter.csv', QUARTER_CSV);
  await expect
    .poll(() => app.readDocuments('calendarItems'))
    .toMatchObject([{ paidOccurrences: ['2026-10-06', '2026-11-06', '2026-12-06'] }]);

  await page.getByRole('button', { name: 'Undo import' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Undo import' }).click();

  await expect
    .poll(() => app.readDocuments('calendarItems'))
    .toMatchObject([{ paidOccurrences: [] }]);
});

test('a doubtful match is paid only once the user confirms it', async ({ app, page }) => {
  const transaction = buildBankRow({
    date: '2027-01-15',
    description: 'ZELLE TO M KOWALSKI',
    amountMinor: -90_000,
  });
  await app.open({
    now: '2027-01-16T10:00',
    documents: {
      accounts: [checking],
      calendarItems: [createBill(), buildPayday()],
      transactions: [transaction],
    },
  });

  await page.getByRole('button', { name: 'Review' }).click();
  await page.getByRole('button', { name: 'Yes, it is' }).click();

  await expect
    .poll(() => app.readDocuments('calendarItems'), { timeout: 20_000 })
    .toMatchObject([
      { payments: { '2027-01-15': { transactionId: transaction.id } } },
      { id: 'salary' },
    ]);
});

test('a dismissed suggestion stays dismissed after a restart', async ({ app, page }) => {
  const transactions = ['2026-11-05', '2026-12-05', '2027-01-05'].flatMap((date) =>
    ['NETFLIX.COM', 'SPOTIFY'].map((description) =>
      buildBankRow({ date, description, category: 'subscriptions' }),
    ),
  );
  await app.open({ now: NOW, documents: { accounts: [checking], transactions } });
  await app.navigate('Bills');
  await page.getByRole('button', { name: 'Dismiss Netflix' }).click();
  await expect(page.getByText('It won’t be suggested again')).toBeVisible();

  await app.reload();
  await app.navigate('Bills');

  await expect(page.getByTestId('suggestion-row')).toHaveText([/Spotify/]);
});
