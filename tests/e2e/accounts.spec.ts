import { buildAccount, buildTransaction } from '../../src/domain/testing/ledgerBuilders';
import { expect, test } from './support/fixtures';

const now = '2027-03-15T10:00';

test('a card and a purchase added offline survive a restart and reach the server', async ({
  app,
  page,
}) => {
  await app.open({ now });
  await app.goOffline();
  await app.navigate('AddAccount');
  await page.getByRole('button', { name: 'Add by hand' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Rewards');
  await page.getByRole('radio', { name: 'Credit card' }).click();
  await page.getByRole('textbox', { name: 'Amount owed' }).fill('1,800');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await app.navigate('TransactionEditor');
  await page.getByRole('textbox', { name: 'Amount' }).fill('12.50');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await app.reload();
  await app.navigate('Accounts');
  await expect(page.getByTestId('account-row')).toContainText('−$1,812.50');

  await app.goOnline();
  await expect
    .poll(() => app.readDocuments('transactions'))
    .toMatchObject([{ amountMinor: -12_50 }]);
  expect(await app.readDocuments('accounts')).toMatchObject([
    { name: 'Rewards', balance: { amountMinor: -1_800_00, date: '2027-03-15' } },
  ]);
});

test('correcting the balance replaces it', async ({ app, page }) => {
  const transactions = [buildTransaction({ date: '2027-03-15' })];
  await app.open({ now, documents: { accounts: [buildAccount()], transactions } });
  await app.navigate('Accounts');
  await page.getByTestId('account-row').click();

  await page.getByRole('button', { name: 'Correct the balance' }).click();
  await page.getByRole('textbox', { name: 'Balance' }).fill('250');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByTestId('account-row')).toContainText('$250.00');
  await expect
    .poll(() => app.readDocuments('accounts'))
    .toMatchObject([{ balance: { amountMinor: 250_00 } }]);
});

test('an archived account is read-only until it is restored', async ({ app, page }) => {
  await app.open({
    now,
    documents: { accounts: [buildAccount()], transactions: [buildTransaction()] },
  });
  await app.navigate('Accounts');
  await page.getByTestId('account-row').click();
  await page.getByRole('button', { name: 'Archive account' }).click();
  await expect(page.getByRole('heading', { name: 'Archived' })).toBeVisible();

  await page.getByTestId('account-row').click();
  await page.getByRole('button', { name: /Lunch/ }).click();
  await expect(page.getByRole('dialog')).toContainText('This account is archived');
  await expect(page.getByRole('button', { name: 'Save' })).toHaveCount(0);
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: 'Restore' }).click();
  await expect(page.getByRole('button', { name: 'Add transaction' })).toBeVisible();
});

test('deleting an account says how many transactions go with it', async ({ app, page }) => {
  const transactions = [buildTransaction(), buildTransaction({ date: '2025-06-01' })];
  await app.open({ now, documents: { accounts: [buildAccount()], transactions } });
  await app.navigate('AccountDetail', { accountId: 'checking' });

  await page.getByRole('button', { name: 'Delete account' }).click();
  await expect(page.getByRole('alertdialog')).toContainText('Its 2 transactions are deleted');
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect.poll(() => app.readDocuments('transactions')).toEqual([]);
  expect(await app.readDocuments('accounts')).toEqual([]);
});
