import { buildAccount, buildTransaction } from '../../src/domain/testing/ledgerBuilders';
import { expect, test } from './support/fixtures';

test('accounts', async ({ app, page, capture }) => {
  await app.open({ hasSampleData: true });
  await app.navigate('Accounts');
  await expect(page.getByTestId('account-row')).toHaveCount(4);
  await capture('accounts');

  await page.getByRole('button', { name: 'Add account' }).click();
  await capture('add-account');
  await page.getByRole('button', { name: 'Add by hand' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Rewards card');
  await page.getByRole('radio', { name: 'Credit card' }).click();
  await page.getByRole('textbox', { name: 'Amount owed' }).fill('1800');
  await capture('account-editor');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await page.getByRole('button', { name: 'Add account' }).click();
  await page.getByRole('button', { name: 'Add by hand' }).click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await capture('account-limit');
});

test('account detail', async ({ app, page, capture }) => {
  await app.open({ hasSampleData: true });
  await app.navigate('AccountDetail', { accountId: 'br-checking' });
  await expect(page.getByRole('radio', { name: '3M' })).toBeVisible();
  await capture('account-detail');

  await page.getByRole('button', { name: 'Delete account' }).click();
  await capture('account-delete');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'Correct the balance' }).click();
  await capture('balance-correction');
});

test('transactions', async ({ app, page, capture }) => {
  await app.open({ hasSampleData: true });
  await app.navigate('Transactions');
  await expect(page.getByTestId('transaction-row').first()).toBeVisible();
  await capture('transactions');

  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('radio', { name: 'Last month' }).click();
  await capture('transaction-filters');
  await page.getByRole('button', { name: 'Show results' }).click();
  await capture('transactions-filtered');

  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('button', { name: 'Select transactions' }).click();
  await page.getByRole('checkbox').nth(1).click();
  await capture('transactions-selection');
  await page.getByRole('button', { name: 'Change category' }).click();
  await capture('category-picker');
  await page.getByRole('radio', { name: 'Gifts' }).click();
  await capture('remember-merchant');
  await page.getByRole('button', { name: 'Remember for next time' }).click();

  await page.getByRole('textbox', { name: 'Search transactions' }).fill('zzz');
  await capture('transactions-no-matches');
  await app.navigate('RememberedMerchants');
  await capture('remembered-merchants');
});

test('transaction editor', async ({ app, page, capture }) => {
  await app.open({ hasSampleData: true });
  await app.navigate('TransactionEditor', { accountId: 'us-checking' });
  await page.getByRole('textbox', { name: 'Amount' }).fill('42.5');
  await page.getByRole('radio', { name: 'Groceries' }).click();
  await capture('transaction-editor');

  await page.getByRole('radio', { name: 'Income' }).click();
  await page.getByRole('switch', { name: 'Refund' }).click();
  await capture('transaction-editor-refund');

  await page.getByRole('radio', { name: 'Transfer' }).click();
  await page.getByRole('button', { name: /^To,/ }).click();
  await page.getByRole('radio', { name: 'Conta corrente' }).click();
  await capture('transaction-editor-transfer');
});

test('empty, archived and long values', async ({ app, page, capture }) => {
  await app.open();
  await app.navigate('Accounts');
  await capture('accounts-empty');
  await app.navigate('Transactions');
  await capture('transactions-empty');

  const name = 'Rekening tabungan keluarga untuk liburan';
  await app.writeDocuments({
    accounts: [
      buildAccount({ name, country: 'ID', currency: 'IDR', balanceMinor: 1_234_567_890_00 }),
      buildAccount({ id: 'old', name: 'Student account', isArchived: true }),
    ],
    transactions: [
      buildTransaction({
        id: 'imported',
        source: 'statement',
        date: app.today,
        description: 'TOKOPEDIA JAKARTA SELATAN 0231 REF 88213',
        category: 'shopping',
        currency: 'IDR',
        amountMinor: -234_567_890_00,
      }),
    ],
  });
  await capture('transactions-long-values');
  await app.navigate('Accounts');
  await capture('accounts-long-values');
  await app.navigate('AccountDetail', { accountId: 'old' });
  await capture('account-archived');
  await app.navigate('TransactionEditor', { transactionId: 'imported' });
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture('transaction-imported');
});
