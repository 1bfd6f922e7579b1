import { createAppointment, createBill } from '../../src/domain/calendar/testing/calendarFixtures';
import { buildAccount, buildTransaction } from '../../src/domain/testing/ledgerBuilders';
import { expect, test } from './support/fixtures';

const now = '2027-01-11T13:40';

test('calendar views', async ({ app, page, capture }) => {
  await app.open({ now, hasSampleData: true });
  await page.getByRole('tab', { name: 'Calendar' }).click();
  await page.getByTestId('day-2027-01-12').click();
  await capture('calendar-month');

  await page.getByRole('radio', { name: 'Week', exact: true }).click();
  await page.getByRole('button', { name: 'Today', exact: true }).click();
  await capture('calendar-week');

  await page.getByRole('radio', { name: 'Day', exact: true }).click();
  await expect(page.getByTestId('now-line')).toBeVisible();
  await capture('calendar-day');

  await page.getByRole('button', { name: 'Next day' }).click();
  await capture('calendar-day-with-bill');

  await page.getByRole('checkbox', { name: 'Paid: Electricity' }).click();
  await capture('calendar-mark-paid');
});

test('item editor', async ({ app, page, capture }) => {
  await app.open({ now, hasSampleData: true });
  await page.getByRole('button', { name: /^Electricity/ }).click();
  await capture('item-editor-bill');

  await page.getByRole('button', { name: /^Repeats/ }).click();
  await page.getByRole('radio', { name: 'Twice a month' }).click();
  await capture('item-editor-repeat');
  await page.getByRole('button', { name: 'Done' }).click();

  await page.getByRole('button', { name: /^Remind me/ }).click();
  await capture('item-editor-reminders');
  await page.getByRole('button', { name: 'Done' }).click();

  await page.getByRole('button', { name: 'Delete event' }).click();
  await capture('item-editor-scope');
});

test('empty calendar and a new item', async ({ app, page, capture }) => {
  await app.open({ now, devSettings: { notificationPermission: 'undetermined' } });
  await page.getByRole('tab', { name: 'Calendar' }).click();
  await capture('calendar-empty');

  await page.getByRole('button', { name: 'Add an event', exact: true }).last().click();
  await page.getByRole('radio', { name: 'Appointment' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await capture('item-editor-appointment-error');

  await page.getByRole('textbox', { name: 'Title' }).fill('Dentist');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await capture('reminder-permission');
});

test('overdue bills and denied notifications', async ({ app, page, capture }) => {
  const calendarItems = [
    createBill({ reminderOffsets: [1440] }),
    createBill({
      id: 'tuition',
      title: 'International school tuition, second term',
      start: '2027-02-15',
      amountMinor: 123_456_789_000,
      currency: 'IDR',
    }),
  ];
  await app.open({
    now: '2027-02-17T10:00',
    documents: { calendarItems },
    devSettings: { notificationPermission: 'denied' },
  });
  await capture('home-overdue');

  await page.getByRole('tab', { name: 'Calendar' }).click();
  await page.getByTestId('day-2027-02-15').click();
  await capture('calendar-overdue-denied');

  await app.navigate('ItemEditor', { itemId: 'deleted', originalDay: '2027-02-15' });
  await capture('item-editor-missing');
});

test('a full week and a payment counted twice', async ({ app, page, capture }) => {
  const payment = { date: '2027-01-11', amountMinor: -90_000 };
  const transactions = [
    buildTransaction({ ...payment, id: 'recorded', description: 'Rent', category: 'housing' }),
    buildTransaction({ ...payment, description: 'ACH 0231', source: 'live', importId: 'bank' }),
  ];
  const calendarItems = [
    createBill({
      paidOccurrences: ['2027-01-15'],
      payments: { '2027-01-15': { paidAtMs: 1, transactionId: 'recorded', isRecorded: true } },
    }),
    ...['Water', 'Phone', 'Gym'].map((title) => createBill({ id: title, title })),
    createBill({ id: 'tax', title: 'Property tax', start: '2027-01-10', rrule: undefined }),
    createAppointment({ start: '2027-01-13T13:00', end: '2027-01-13T15:00' }),
    createAppointment({ id: 'call', title: 'Call', start: '2027-01-13T13:00', end: undefined }),
  ];
  await app.open({ now, documents: { accounts: [buildAccount()], transactions, calendarItems } });
  await page.getByRole('button', { name: 'Merge' }).scrollIntoViewIfNeeded();
  await capture('home-duplicate-payment');

  await page.getByRole('tab', { name: 'Calendar' }).click();
  await page.getByRole('radio', { name: 'Week', exact: true }).click();
  await capture('calendar-week-full');
});
