import type { Page } from '@playwright/test';

import { createAppointment, createBill } from '../../src/domain/calendar/testing/calendarFixtures';
import { buildAccount, buildTransaction } from '../../src/domain/testing/ledgerBuilders';
import { expect, test } from './support/fixtures';
import { getButton } from './support/getButton';

const now = '2027-01-12T10:00';
const rent = createBill({ accountId: 'checking', reminderOffsets: [1440] });

function getRow(page: Page, name: RegExp) {
  return page.getByRole('button', { name });
}

async function pressButton(page: Page, name: string) {
  await getButton(page, name).click();
}

test('a long press on a day adds an appointment that shows in the time grid', async ({
  app,
  page,
}) => {
  await app.open({ now });
  await page.getByRole('tab', { name: 'Calendar' }).click();

  await page.getByTestId('day-2027-01-20').click({ delay: 2_000 });
  await page.getByRole('radio', { name: 'Appointment' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Dentist');
  await getRow(page, /^Starts/).click();
  await page.getByTestId('date-time-picker').fill('15:30');
  await pressButton(page, 'Save');
  await page.getByRole('radio', { name: 'Day', exact: true }).click();

  await expect(getRow(page, /^Dentist, Appointment, 3:30\sPM – 4:30\sPM/)).toBeVisible();
  await expect
    .poll(() => app.readDocuments('calendarItems'))
    .toMatchObject([{ start: '2027-01-20T15:30', timeZone: 'America/New_York' }]);
});

test('a payday repeats every second Friday', async ({ app, page }) => {
  await app.open({ now });
  await app.navigate('ItemEditor', {
    draft: { kind: 'payday', title: 'Salary', start: '2027-01-15' },
  });

  await getRow(page, /^Repeats/).click();
  await page.getByRole('radio', { name: 'Weekly' }).click();
  await pressButton(page, 'Interval: increase');
  await pressButton(page, 'Done');
  await pressButton(page, 'Save');

  await expect
    .poll(() => app.readDocuments('calendarItems'))
    .toMatchObject([{ start: '2027-01-15', rrule: 'FREQ=WEEKLY;INTERVAL=2;BYDAY=FR' }]);
});

test('a swipe moves to the next month', async ({ app, page }) => {
  await app.open({ now });
  await page.getByRole('tab', { name: 'Calendar' }).click();
  const { y } = await page.getByRole('heading', { name: 'Tuesday, January 12' }).boundingBox();

  await page.mouse.move(300, y);
  await page.mouse.down();
  await page.mouse.move(20, y, { steps: 4 });
  await page.mouse.up();

  await expect(page.getByRole('heading', { name: 'February', exact: true })).toBeVisible();
});

test('recording a payment moves the next due date and cancels the reminder', async ({
  app,
  page,
}) => {
  await app.open({ now, documents: { accounts: [buildAccount()], calendarItems: [rent] } });

  await page.getByRole('checkbox', { name: 'Paid: Rent' }).click();
  await pressButton(page, 'Record transaction');

  await expect(getRow(page, /^Rent, Bill, Mon, Feb 15/)).toBeVisible();
  await expect
    .poll(async () => (await app.listScheduledNotifications())[0]?.data.originalDay)
    .toBe('2027-02-15');
  await expect
    .poll(() => app.readDocuments('transactions'), { timeout: 30_000 })
    .toMatchObject([{ amountMinor: -90_000, date: '2027-01-12', description: 'Rent' }]);
});

test('linking an existing transaction does not count the payment twice', async ({ app, page }) => {
  const transfer = buildTransaction({ amountMinor: -90_000, description: 'Landlord' });
  await app.open({
    now,
    documents: { accounts: [buildAccount()], transactions: [transfer], calendarItems: [rent] },
  });

  await page.getByRole('checkbox', { name: 'Paid: Rent' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Landlord/ })
    .click();

  await expect
    .poll(() => app.readDocuments('calendarItems'), { timeout: 30_000 })
    .toMatchObject([{ payments: { '2027-01-15': { transactionId: transfer.id } } }]);
  expect(await app.readDocuments('transactions')).toHaveLength(1);
});

test('an offline "all future" edit keeps a payment from another device', async ({ app, page }) => {
  await app.open({ now, documents: { calendarItems: [rent] } });
  await app.goOffline();
  await app.navigate('Calendar', { day: '2027-02-15' });

  await getRow(page, /^Rent, Bill, Monthly/).click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('950');
  await pressButton(page, 'Save');
  await pressButton(page, 'All future');
  await expect(getRow(page, /^Rent.*\$950\.00/)).toBeVisible();
  await app.writeDocuments({ calendarItems: [createBill({ paidOccurrences: ['2027-02-15'] })] });
  await app.goOnline();

  await expect(getRow(page, /^Rent, Bill, Paid/)).toBeVisible();
  await expect.poll(() => app.readDocuments('calendarItems')).toHaveLength(2);
});

test('deleting one occurrence leaves the series and can be undone', async ({ app, page }) => {
  await app.open({ now, documents: { calendarItems: [rent] } });

  await getRow(page, /^Rent, Bill, Fri, Jan 15/).click();
  await pressButton(page, 'Delete event');
  await pressButton(page, 'This one');
  await expect(getRow(page, /^Rent, Bill, Mon, Feb 15/)).toBeVisible();

  await pressButton(page, 'Undo');
  await expect(getRow(page, /^Rent, Bill, Fri, Jan 15/)).toBeVisible();
});

test('the first reminder explains the permission before it is requested', async ({ app, page }) => {
  await app.open({ now, devSettings: { notificationPermission: 'undetermined' } });

  await app.navigate('ItemEditor', { draft: { kind: 'bill', title: 'Tax', start: '2027-02-01' } });
  await pressButton(page, 'Save');
  await pressButton(page, 'Allow reminders');

  await expect.poll(() => app.listScheduledNotifications()).toMatchObject([{ title: 'Tax' }]);
});

test('denied permission shows on the calendar with a link to settings', async ({ app, page }) => {
  await app.open({
    now,
    documents: { calendarItems: [createAppointment({ reminderOffsets: [30] })] },
    devSettings: { notificationPermission: 'denied' },
  });

  await page.getByRole('tab', { name: 'Calendar' }).click();

  await expect(page.getByText('Notifications are off')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
});

test('a press on an hour of the week adds an appointment on that day', async ({ app, page }) => {
  await app.open({ now });
  await page.getByRole('tab', { name: 'Calendar' }).click();
  await page.getByRole('radio', { name: 'Week', exact: true }).click();

  await getRow(page, /^Add an event at 11:00\sAM, Thursday, January 14/).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Dentist');
  await pressButton(page, 'Save');

  await expect(getRow(page, /^Dentist, Appointment, 11:00\sAM.*January 14$/)).toBeVisible();
});

test('several all-day items in the week open their day', async ({ app, page }) => {
  const water = createBill({ id: 'water', title: 'Water' });
  await app.open({ now, documents: { calendarItems: [rent, water] } });
  await page.getByRole('tab', { name: 'Calendar' }).click();
  await page.getByRole('radio', { name: 'Week', exact: true }).click();

  await pressButton(page, 'Rent, Water, All day, Friday, January 15');

  await expect(page.getByRole('radio', { name: 'Day', exact: true })).toBeChecked();
  await expect(page.getByTestId('day-2027-01-15')).toBeChecked();
});

test('a payment recorded offline merges with the row that the bank reported meanwhile', async ({
  app,
  page,
}) => {
  const bankRow = buildTransaction({
    date: '2027-01-11',
    amountMinor: -90_000,
    description: 'ACH 0231',
    source: 'statement',
    importId: 'january',
  });
  await app.open({ now, documents: { accounts: [buildAccount()], calendarItems: [rent] } });
  await app.goOffline();
  await page.getByRole('checkbox', { name: 'Paid: Rent' }).click();
  await pressButton(page, 'Record transaction');
  await app.writeDocuments({ transactions: [bankRow] });
  await app.goOnline();

  await pressButton(page, 'Merge');

  await expect
    .poll(() => app.readDocuments('calendarItems'), { timeout: 30_000 })
    .toMatchObject([{ payments: { '2027-01-15': { transactionId: bankRow.id } } }]);
  expect(await app.readDocuments('transactions')).toMatchObject([{ id: bankRow.id }]);
});
