import type { Page } from '@playwright/test';

import { submitConsent } from '../../dev/banks/submitConsent';
import { buildBudget } from '../../src/domain/budgets/testing/buildBudget';
import { buildAccount, buildTransaction } from '../../src/domain/testing/ledgerBuilders';
import { allowAccess, chooseBank, getBankControls, openConsentPage } from './support/bankSteps';
import { expect, test } from './support/fixtures';
import { getButton } from './support/getButton';
import { endSubscription, subscribe } from './support/planSteps';

const SAMPLE_ROW_COUNT = 96;

async function expectToast(page: Page, text: string) {
  await expect(page.getByRole('status').filter({ hasText: text })).toBeVisible();
}

test('a US bank goes from an upgrade through syncing to a downgrade', async ({ app, page }) => {
  test.slow();
  await app.open();
  const bank = getBankControls(app, 'US');

  await test.step('upgrade', async () => {
    await app.navigate('Plans');
    await subscribe(page, 'Pro');
    await getButton(page, 'Done').click();
  });

  await test.step('connect', async () => {
    await chooseBank(app, 'Harbor Bank');
    await allowAccess(app);
    await getButton(page, 'Sync 3 accounts').click();
    await expectToast(page, `${SAMPLE_ROW_COUNT} new transactions`);
    await expect(
      page.getByRole('button', { name: /Everyday Checking.*\$3,425\.18/ }).last(),
    ).toBeVisible();
  });

  await test.step('a second sync adds nothing', async () => {
    await getButton(page, 'Sync now').click();
    await expectToast(page, 'No new transactions');
  });

  await test.step('an expired consent shows the banner and sends an alert', async () => {
    await bank.expireConsents();
    await bank.addPurchase();
    await getButton(page, 'Sync now').click();
    await expectToast(page, 'Access to your bank has expired');
    await getButton(page, 'Back').last().click();
    await expect(page.getByText('Harbor Bank needs to be reconnected')).toBeVisible();
    expect(await app.readDocuments('alerts')).toMatchObject([{ title: 'Reconnect Harbor Bank' }]);
  });

  await test.step('reconnecting brings what was missed', async () => {
    await expect(getButton(page, 'Reconnect')).toHaveCount(1);
    await getButton(page, 'Reconnect').click();
    await allowAccess(app);
    await expectToast(page, '1 new transaction');
  });

  await test.step('a downgrade pauses the connection', async () => {
    await app.navigate('Plans');
    await endSubscription(page);
    await getButton(page, 'Done').click();
    await expect(page.getByText('Your plan doesn’t cover this connection').last()).toBeVisible();
    await expect(getButton(page, 'Sync now')).toHaveCount(0);
  });

  await test.step('disconnecting revokes access and keeps the transactions', async () => {
    await getButton(page, 'Disconnect').click();
    await page.getByRole('alertdialog').getByRole('button', { name: 'Disconnect' }).click();
    await expect(page.getByText('No bank connected')).toBeVisible();
    expect(await bank.getStatus()).toMatchObject({ activeConsentCount: 0 });
    expect(await app.readDocuments('transactions')).toHaveLength(SAMPLE_ROW_COUNT + 1);
  });
});

test('a Brazilian bank needs a valid CPF and syncs into an existing account', async ({
  app,
  page,
}) => {
  const account = buildAccount({
    name: 'Minha conta',
    institution: 'Banco Ipê',
    country: 'BR',
    currency: 'BRL',
  });
  const entry = buildTransaction({
    date: app.today,
    amountMinor: -2_350,
    currency: 'BRL',
    description: 'Padaria',
  });
  await app.open({
    user: { plan: 'pro', homeCountry: 'BR' },
    documents: { accounts: [account], transactions: [entry] },
  });
  await chooseBank(app, 'Banco Ipê');

  await page.getByRole('textbox', { name: 'CPF' }).fill('52998224724');
  await getButton(page, 'Continue to your bank').click();
  await expect(page.getByText('That isn’t a valid CPF')).toBeVisible();

  await page.getByRole('textbox', { name: 'CPF' }).fill('52998224725');
  await allowAccess(app);
  await expect(getButton(page, 'Sync into, Minha conta')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Poupança' }).click();
  await getButton(page, 'Sync 2 accounts').click();

  await expectToast(page, 'new transactions');
  await expect(page.getByText('1 account isn’t syncing')).toBeVisible();
  expect(await app.readDocuments('accounts')).toHaveLength(2);
  expect(await app.readDocuments('transactions')).toContainEqual(
    expect.objectContaining({ description: 'Padaria', importId: expect.any(String) }),
  );
});

test('a budget crossed by a sync alerts once', async ({ app, page }) => {
  await app.open({
    user: { plan: 'pro' },
    documents: { budgets: [buildBudget({ monthlyLimitMinor: 10_00 })] },
  });
  const bank = getBankControls(app, 'US');
  await bank.update({
    accounts: [
      {
        id: 'a',
        name: 'Checking',
        type: 'checking',
        last4: '4821',
        balanceMinor: 0,
        transactions: [],
      },
    ],
  });
  await chooseBank(app, 'Harbor Bank');
  await allowAccess(app);
  await getButton(page, 'Sync 1 account').click();
  await expectToast(page, 'No new transactions');

  await bank.addPurchase();
  await getButton(page, 'Sync now').click();
  await expect.poll(() => app.listFiredNotifications()).toHaveLength(1);
  await bank.addPurchase();
  await bank.addPurchase();
  await getButton(page, 'Sync now').click();
  await expectToast(page, '2 new transactions');

  expect(await app.listFiredNotifications()).toMatchObject([{ title: 'Food: over budget' }]);
  expect(await app.readDocuments('alerts')).toMatchObject([{ thresholdPercent: 100 }]);
});

test('declining at the bank shares nothing and offers another try', async ({ app, page }) => {
  await app.open({ user: { plan: 'pro' } });
  await chooseBank(app, 'Harbor Bank');

  await (await openConsentPage(page)).getByRole('button', { name: 'Cancel' }).click();

  await expect(page.getByText('You didn’t allow access at your bank')).toBeVisible();
  await expect(getButton(page, 'Continue to your bank')).toBeEnabled();
  expect(await app.readDocuments('bankConnections')).toEqual([]);
});

test('a consent is finished even if the app was closed while the user was at the bank', async ({
  app,
  page,
}) => {
  await app.open({ user: { plan: 'pro' } });
  await chooseBank(app, 'Harbor Bank');
  const startResponse = page.waitForResponse(
    (response) => response.url().endsWith('/bankConnect') && response.request().method() === 'POST',
  );
  await openConsentPage(page);
  const { result } = await (await startResponse).json();
  const launchUrl = `kalends://bank-return?${await submitConsent(result.url, app.user.id)}`;

  await page.goto(`/?${new URLSearchParams({ launchUrl })}`);

  await expect(page.getByText('3 accounts found')).toBeVisible();
});

test('offline, a bank cannot be connected', async ({ app, page }) => {
  await app.open({ user: { plan: 'pro' } });
  await app.goOffline();

  await app.navigate('AddAccount');

  await expect(page.getByRole('button', { name: /Connect bank.*You’re offline/ })).toBeDisabled();
});
