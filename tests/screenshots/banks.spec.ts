import {
  createBankAccount,
  createBankConnection,
} from '../../src/domain/banks/testing/bankFixtures';
import { buildAccount } from '../../src/domain/testing/ledgerBuilders';
import { allowAccess, getBankControls, openConsentPage } from '../e2e/support/bankSteps';
import { expect, test } from './support/fixtures';

test('connecting a bank', async ({ app, page, capture }) => {
  const account = buildAccount({
    name: 'Minha conta',
    institution: 'Banco Ipê',
    country: 'BR',
    currency: 'BRL',
  });
  await app.open({ user: { plan: 'pro', homeCountry: 'BR' }, documents: { accounts: [account] } });
  await app.navigate('BankConnections');
  await capture('banks-empty');
  await page.getByRole('button', { name: 'Back' }).click();
  await app.navigate('AddAccount');
  await expect(page.getByRole('dialog').getByText('Connect bank')).toBeVisible();
  await capture('banks-method');
  await page.getByRole('dialog').getByText('Connect bank').click();
  await expect(page.getByRole('button', { name: 'Banco Ipê' })).toBeVisible();
  await capture('banks-institutions');
  await page.getByRole('button', { name: 'Banco Ipê' }).click();
  await page.getByRole('textbox', { name: 'CPF' }).fill('52998224725');
  await capture('banks-consent');
  await (await openConsentPage(page)).getByRole('button', { name: 'Cancelar' }).click();
  await expect(page.getByText('You didn’t allow access')).toBeVisible();
  await capture('banks-consent-denied');
  await allowAccess(app);
  await expect(page.getByText('3 accounts found')).toBeVisible();
  await capture('banks-accounts');
  await page.getByRole('button', { name: 'Sync 3 accounts' }).click();
  await expect(page.getByText('new transactions')).toBeVisible();
  await capture('banks-connections');
  await getBankControls(app, 'BR').expireConsents();
  await page.getByRole('button', { name: 'Sync now' }).click();
  await expect(page.getByText('Access expired')).toBeVisible();
  await page.getByRole('button', { name: 'Disconnect' }).click();
  await capture('banks-disconnect');
});

test('connections that need attention', async ({ app, page, capture }) => {
  const bankConnections = [
    createBankConnection({
      id: 'a',
      status: 'needs_reauth',
      lastSyncAtMs: Date.now(),
      bankAccounts: [createBankAccount({ accountId: 'checking' })],
    }),
    createBankConnection({
      id: 'b',
      status: 'error',
      institutionName: 'First National Farmers & Merchants Trust',
      bankAccounts: [createBankAccount()],
    }),
    createBankConnection({ id: 'c', isPaused: true, institutionName: 'Banco Ipê', country: 'BR' }),
  ];
  const accounts = [
    buildAccount({
      source: 'live',
      connectionId: 'a',
      institution: 'Harbor Bank',
      balanceMinor: 342_518,
    }),
  ];
  await app.open({ user: { plan: 'pro' }, documents: { bankConnections, accounts } });
  await app.navigate('Accounts');
  await expect(page.getByText('needs to be reconnected')).toBeVisible();
  await capture('banks-banner');
  await app.navigate('BankConnections');
  await capture('banks-states');
  await app.goOffline();
  await capture('banks-offline');
});

test('no banks configured', async ({ app, page, capture }) => {
  await page.route('**/bankInstitutions', (route) =>
    route.fulfill({
      json: { result: { institutions: [] } },
      headers: { 'access-control-allow-origin': '*' },
    }),
  );
  await app.open({ user: { plan: 'pro' } });
  await app.navigate('ConnectBank');
  await expect(page.getByText('No banks to connect here yet')).toBeVisible();
  await capture('banks-not-configured');
  await app.goOffline();
  await capture('banks-institutions-offline');
});
