import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { strFromU8, unzipSync } from 'fflate';

import { adminAuth, adminFirestore } from '../../dev/seed/emulatorAdmin';
import { TEST_PASSWORD } from '../../dev/seed/testLogins';
import { createBill } from '../../src/domain/calendar/testing/calendarFixtures';
import { buildAccount } from '../../src/domain/testing/ledgerBuilders';
import { deleteAccount } from './support/deleteAccount';
import { expect, test } from './support/fixtures';
import { TestApp } from './support/TestApp';

const WITH_RENT_REMINDER = {
  now: '2027-03-10T10:00',
  documents: { calendarItems: [createBill({ reminderOffsets: [1440] })] },
};
const WITH_ACCOUNT = { documents: { accounts: [buildAccount()] } };
const SERVER_TIMEOUT = { timeout: 60_000 };

async function readFirstReminderBody(app: TestApp) {
  return (await app.listScheduledNotifications())[0]?.body;
}

async function addExpense(app: TestApp, description: string) {
  await app.navigate('TransactionEditor');
  const editor = app.page.getByRole('dialog');
  await editor.getByRole('textbox', { name: 'Amount' }).fill('12.50');
  await editor.getByRole('textbox', { name: 'Description' }).fill(description);
  await editor.getByRole('button', { name: 'Save' }).click();
  await expect(editor).toBeHidden();
}

async function expectUserDeleted(page: Page, userId: string) {
  await expect(page.getByRole('button', { name: 'Create account' })).toBeVisible(SERVER_TIMEOUT);
  await expect.poll(async () => (await adminAuth.getUsers([{ uid: userId }])).users).toEqual([]);
  expect(await adminFirestore.doc(`users/${userId}`).listCollections()).toEqual([]);
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(userId);
}

test('a new language applies at once, to scheduled reminders too', async ({ app, page }) => {
  await app.open(WITH_RENT_REMINDER);
  await app.navigate('Settings');

  await page.getByRole('button', { name: 'Language, English' }).click();
  await page.getByRole('radio', { name: 'Deutsch' }).click();

  await expect(page.getByRole('heading', { name: 'Einstellungen' })).toBeVisible();
  await expect.poll(() => readFirstReminderBody(app)).toMatch(/morgen/i);
});

test('the display currency, first day and time zone reach the server', async ({ app, page }) => {
  await app.open();
  await app.navigate('Settings');

  await page.getByRole('button', { name: 'Display currency, USD' }).click();
  await page.getByRole('textbox', { name: 'Search' }).fill('BRL');
  await page.getByRole('radio', { name: /BRL/ }).click();
  await page.getByRole('button', { name: 'Week starts on, Sunday' }).click();
  await page.getByRole('radio', { name: 'Monday' }).click();
  await page.getByRole('switch', { name: 'Automatic time zone' }).click();
  await page.getByRole('button', { name: 'Time zone, New York' }).click();
  await page.getByRole('textbox', { name: 'Search' }).fill('São Paulo');
  await page.getByRole('radio', { name: /Sao Paulo/ }).click();

  await expect
    .poll(() => app.readUser())
    .toMatchObject({
      displayCurrency: 'BRL',
      firstDayOfWeek: 1,
      timeZone: 'America/Sao_Paulo',
      isTimeZoneFixed: true,
    });
});

test('hiding amounts takes them out of scheduled reminders', async ({ app, page }) => {
  await app.open(WITH_RENT_REMINDER);
  await expect.poll(() => readFirstReminderBody(app)).toBe('Due tomorrow · $900.00');
  await app.navigate('Settings');

  await page.getByRole('switch', { name: 'Hide amounts' }).click();

  await expect.poll(() => readFirstReminderBody(app)).toBe('Due tomorrow');
});

test('hidden amounts appear in no text or label of the money screens', async ({ app, page }) => {
  await app.open({ user: { plan: 'business', areAmountsHidden: true }, hasSampleData: true });
  const routes = [
    'Home',
    'Calendar',
    'Finance',
    'Accounts',
    'Transactions',
    'Spending',
    'NetWorth',
    'Budgets',
    'Goals',
    'LeftToSpend',
    'Projection',
    'Bills',
    'Business',
    'Invoices',
    'Forecast',
  ];

  for (const route of routes) {
    await app.navigate(route);
    await expect.poll(() => page.locator('body').ariaSnapshot(), route).toContain('••••');
    expect(await page.locator('body').ariaSnapshot(), route).not.toMatch(/[$€£]\s?\d/);
  }
});

test('an editor shows the real amount while amounts are hidden', async ({ app, page }) => {
  await app.open({ ...WITH_RENT_REMINDER, user: { areAmountsHidden: true } });

  await app.navigate('ItemEditor', { itemId: 'rent', originalDay: '2027-03-15' });

  await expect(page.getByRole('textbox', { name: 'Amount' })).toHaveValue('900.00');
});

test('the app lock covers the app after a restart until the phone confirms', async ({
  app,
  page,
}) => {
  await app.open();
  await app.navigate('Settings');
  await page.getByRole('switch', { name: 'App lock' }).click();
  await expect(page.getByRole('switch', { name: 'App lock' })).toBeChecked();
  await app.updateDevSettings({ authenticationOutcome: 'cancelled' });

  await app.reload();
  await expect(page.getByRole('heading', { name: 'Kalends is locked' })).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
  await app.updateDevSettings({ authenticationOutcome: 'success' });
  await page.getByRole('button', { name: 'Unlock' }).click();

  await expect(page.getByRole('tab', { name: 'Menu' })).toBeVisible();
});

test('the export includes an entry made offline, with its real amount', async ({ app, page }) => {
  await app.open({ ...WITH_ACCOUNT, user: { areAmountsHidden: true } });
  await app.goOffline();
  await addExpense(app, 'Bread, milk');
  await app.navigate('ExportData');
  await expect(page.getByText('Connect to the internet to export.')).toBeVisible();
  await app.goOnline();

  const download = page.waitForEvent('download', SERVER_TIMEOUT);
  await page.getByRole('button', { name: 'Export and share' }).click();

  const files = unzipSync(readFileSync(await (await download).path()));
  expect(strFromU8(files['csv/transactions.csv'])).toContain(
    `${app.today},"Bread, milk",-12.50,USD`,
  );
});

test('a paying user is told to cancel the subscription, and must type DELETE', async ({
  app,
  page,
}) => {
  await app.open({ user: { plan: 'pro' } });
  await app.navigate('DeleteUser');

  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('DELET');

  await expect(page.getByText('Cancel your subscription first')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
});

test('a second device with queued writes recreates nothing and signs out', async ({
  app,
  page,
  browser,
}) => {
  const user = await app.open(WITH_ACCOUNT);
  const secondPage = await browser.newPage();
  const secondApp = new TestApp(secondPage, 'America/New_York');
  await secondApp.launch();
  await secondPage.evaluate(
    ([email, password]) => kalendsDevControls.signIn(email, password),
    [user.email, TEST_PASSWORD],
  );
  await secondPage.waitForFunction(() => kalendsDevControls.isReady());
  await secondApp.goOffline();
  await addExpense(secondApp, 'Lunch');
  await deleteAccount(page);
  await expectUserDeleted(page, user.id);

  await secondApp.goOnline();

  await expectUserDeleted(secondPage, user.id);
  await secondPage.close();
});

test('signing in finishes an interrupted deletion', async ({ app, page }) => {
  await page.route('**/deleteAccount', (route) => route.abort());
  const user = await app.open({ ...WITH_ACCOUNT, user: { isDeleting: true } });
  await expect(page.getByText('The deletion isn’t finished')).toBeVisible();
  await page.unroute('**/deleteAccount');

  await page.reload();

  await expectUserDeleted(page, user.id);
});
