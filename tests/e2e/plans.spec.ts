import type { Page } from '@playwright/test';

import { sendBillingEvent } from '../../dev/billing/sendBillingEvent';
import { buildAccount } from '../../src/domain/testing/ledgerBuilders';
import { addRefusedAccount } from './support/addRefusedAccount';
import { expect, test } from './support/fixtures';
import { getButton } from './support/getButton';
import {
  endSubscription,
  failCallable,
  openBillingPage,
  seedUsage,
  selectPlan,
  subscribe,
} from './support/planSteps';
import { DECEMBER_CSV, uploadStatement } from './support/statementSteps';
import { submitTranscript } from './support/voice';

async function upgradeFromPrompt(page: Page) {
  await page.getByRole('button', { name: 'See plans' }).click();
  await subscribe(page, 'Pro');
  await getButton(page, 'Done').click();
}

function buildAccounts(count: number) {
  return Array.from({ length: count }, (_, index) =>
    buildAccount({ id: `account-${index}`, name: `Account ${index}` }),
  );
}

test('a Free user sees their usage and upgrades for a year', async ({ app, page }) => {
  await app.open({ user: { areAmountsHidden: true } });
  await seedUsage(app, { voiceUsed: 7 });
  await page.getByRole('tab', { name: 'Menu' }).click();
  await page.getByRole('button', { name: /Plans/ }).click();
  await expect(page.getByRole('progressbar', { name: 'Voice captures, 7 of 20' })).toBeVisible();

  await page.getByRole('radio', { name: 'Yearly' }).click();
  await expect(page.getByText('$47.90 a year until you cancel')).toBeVisible();
  await subscribe(page, 'Pro');

  await expect(page.getByRole('progressbar', { name: 'Voice captures, 7 of 300' })).toBeVisible();
  await expect(page.getByTestId('current-plan')).toContainText('Renews on');
});

test('a subscriber changes plan, cancels, and keeps the plan until it ends', async ({
  app,
  page,
}) => {
  await app.open({ user: { plan: 'business' }, documents: { accounts: buildAccounts(6) } });
  await app.navigate('Plans');

  await selectPlan(page, 'Pro');
  await expect(page.getByText('Invoices become read-only.')).toBeVisible();
  await getButton(await openBillingPage(page, 'Switch to Pro'), 'Confirm plan').click();
  await expect(page.getByText('You’re on Pro')).toBeVisible();

  await selectPlan(page, 'Free');
  await getButton(
    await openBillingPage(page, 'Cancel subscription'),
    'Cancel at the end of the period',
  ).click();
  await expect(page.getByTestId('current-plan')).toContainText(/Pro.*Ends on/);

  await endSubscription(page);
  await expect(page.getByRole('progressbar', { name: /accounts, 6 of 5/ })).toBeVisible();
  expect(await app.readDocuments('accounts')).toHaveLength(6);
});

test('leaving the checkout changes nothing', async ({ app, page }) => {
  await app.open();
  await app.navigate('Plans');

  await getButton(await openBillingPage(page, 'Upgrade to Pro'), 'Back to Kalends').click();

  await expect(getButton(page, 'Upgrade to Pro')).toBeEnabled();
  expect(await app.readUser()).toMatchObject({ plan: 'free' });
});

test('the plan changes with the webhook, not with the return from the checkout', async ({
  app,
  page,
  context,
  baseURL,
}) => {
  await app.open();
  await app.navigate('Plans');
  await context.route('**/checkout?*', (route) =>
    route.fulfill({
      status: 303,
      headers: { location: `${baseURL}/auth-return.html?status=completed` },
    }),
  );

  await getButton(page, 'Upgrade to Pro').click();
  await expect(page.getByText('Confirming your change…')).toBeVisible();
  await expect(page.getByTestId('current-plan')).toContainText('Free');
  await sendBillingEvent({
    type: 'subscription.updated',
    data: { userId: app.user.id, plan: 'pro', renewsAt: '2999-01-01T00:00:00Z' },
  });

  await expect(page.getByText('You’re on Pro')).toBeVisible();
});

for (const { source, route, buttonName } of [
  { source: 'the account editor', route: 'AddAccount', buttonName: /by hand/ },
  { source: 'the statement upload', route: 'StatementUpload', buttonName: /New account/ },
]) {
  test(`an upgrade from ${source} keeps what was typed`, async ({ app, page }) => {
    await app.open();
    await app.navigate(route);
    await page.getByRole('button', { name: buttonName }).click();
    const nameField = page.getByRole('textbox', { name: 'Name' });
    await nameField.fill('Holiday fund');
    await app.writeDocuments({ accounts: buildAccounts(5) });

    await getButton(page, 'Save').click();
    await upgradeFromPrompt(page);

    await expect(nameField).toHaveValue('Holiday fund');
    await getButton(page, 'Save').click();
    await expect.poll(() => app.readDocuments('accounts')).toHaveLength(6);
  });
}

test('an upgrade at the statement limit keeps the chosen file', async ({ app, page }) => {
  await app.open({ documents: { accounts: [buildAccount({ id: 'checking' })] } });
  await seedUsage(app, { statementsUsed: 5 });
  await uploadStatement(app, page, { content: DECEMBER_CSV });

  await upgradeFromPrompt(page);
  await getButton(page, 'Read statement').click();

  await expect(page.getByRole('button', { name: /^Import 7/ })).toBeVisible();
});

test('an upgrade at the voice limit keeps the typed sentence', async ({ app, page }) => {
  await app.open({
    documents: { accounts: buildAccounts(1) },
    devSettings: { microphonePermission: 'denied' },
  });
  await getButton(page, 'Add by voice').click();
  await seedUsage(app, { voiceUsed: 20 });
  await submitTranscript(page, 'Spent 12 dollars on lunch');

  await upgradeFromPrompt(page);
  await getButton(page, 'Create draft').click();

  await expect(getButton(page, 'Save expense')).toBeVisible();
});

test('an account that the server refused is saved after an upgrade', async ({ app, page }) => {
  await addRefusedAccount(app, page);
  await app.navigate('NotSaved');

  await upgradeFromPrompt(page);
  await getButton(page, 'Try again').click();

  await expect.poll(() => app.readDocuments('accounts')).toHaveLength(6);
});

test('a locked total leads to the lowest plan that includes it', async ({ app, page }) => {
  const accounts = [
    buildAccount({ id: 'dollars', balanceMinor: 100 }),
    buildAccount({ id: 'euros', currency: 'EUR', balanceMinor: 100 }),
  ];
  await app.open({ documents: { accounts } });
  await app.navigate('NetWorth');

  await page.getByRole('button', { name: 'See it all as one total' }).click();
  await getButton(page, 'See plans').click();

  await expect(getButton(page, 'Upgrade to Elite')).toBeEnabled();
});

test('offline, the comparison shows, and prices load on reconnecting', async ({ app, page }) => {
  await app.open();
  await app.goOffline();
  await app.navigate('Plans');
  await expect(page.getByText('Connect to see prices or change your plan.')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Business, 12' })).toBeAttached();

  await app.goOnline();

  await expect(page.getByText('$4.99 a month until you cancel')).toBeVisible();
});

test('without a billing provider, upgrading is unavailable', async ({ app, page }) => {
  await app.open();
  await failCallable(page, 'billingOffer', 'common/not-configured');

  await app.navigate('Plans');

  await expect(page.getByText('Upgrading and changing plans aren’t available')).toBeVisible();
  await expect(page.getByRole('button', { name: /Upgrade to/ })).toHaveCount(0);
});
