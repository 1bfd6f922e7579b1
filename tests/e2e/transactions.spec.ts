import type { Page } from '@playwright/test';

import { addDays } from '../../src/domain/dates/day';
import { buildAccount, buildTransaction } from '../../src/domain/testing/ledgerBuilders';
import type { Transaction } from '../../src/domain/transactions/transaction';
import { expect, test } from './support/fixtures';
import type { TestApp } from './support/TestApp';

const accounts = [
  buildAccount(),
  buildAccount({ id: 'brazil', name: 'Conta', country: 'BR', currency: 'BRL' }),
];

async function openTransactions(app: TestApp, transactions: Transaction[]) {
  await app.open({ now: '2027-03-15T10:00', documents: { accounts, transactions } });
  await app.navigate('Transactions');
}

/** Found by role, which leaves out the rows of screens underneath. */
function getRow(page: Page, name: string | RegExp) {
  return page.getByTestId('transaction-row').getByRole('button', { name });
}

test('an expense takes its category from the description', async ({ app, page }) => {
  await openTransactions(app, []);

  await page.getByRole('button', { name: 'Add transaction' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Enter an amount above zero.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Amount' }).fill('64.12');
  await page.getByRole('textbox', { name: 'Description' }).fill('Trader Joe’s');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(getRow(page, 'Trader Joe’s')).toContainText('−$64.12');
  await expect
    .poll(() => app.readDocuments('transactions'))
    .toMatchObject([{ category: 'groceries', date: '2027-03-15' }]);
});

test('a transfer abroad has a side in each currency', async ({ app, page }) => {
  await openTransactions(app, []);

  await app.navigate('TransactionEditor', { accountId: 'checking' });
  await page.getByRole('radio', { name: 'Transfer' }).click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('1000');
  await page.getByRole('button', { name: /^To,/ }).click();
  await page.getByRole('radio', { name: 'Conta' }).click();
  await page.getByRole('textbox', { name: 'Amount received' }).fill('4980');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(getRow(page, 'Checking')).toContainText('−$1,000.00');
  await expect(getRow(page, 'Conta')).toContainText('+R$4,980.00');
  await expect.poll(() => app.readDocuments('transactions')).toHaveLength(2);
});

test('search and filters narrow the list, and a refund lowers its total', async ({ app, page }) => {
  await openTransactions(app, [
    buildTransaction({ description: 'Décor Shop', category: 'shopping', amountMinor: -200_00 }),
    buildTransaction({ description: 'DECOR SHOP', category: 'shopping', amountMinor: 150_00 }),
    buildTransaction({ description: 'Decor Café' }),
    buildTransaction({ description: 'Books', category: 'shopping' }),
  ]);

  await page.getByRole('textbox', { name: 'Search transactions' }).fill('decor');
  await expect(page.getByTestId('filtered-total')).toContainText('$60.00');
  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('checkbox', { name: 'Shopping' }).click();
  await page.getByRole('button', { name: 'Show results' }).click();

  await expect(page.getByTestId('filtered-total')).toContainText('$50.00');
  await expect(getRow(page, /./)).toHaveCount(2);
});

test('a new category is remembered for the merchant and applied to past transactions', async ({
  app,
  page,
}) => {
  await openTransactions(app, [
    buildTransaction({ description: 'SQ *CORNER STORE 0231', source: 'statement' }),
    buildTransaction({ description: 'CORNER STORE #88', source: 'statement', date: '2026-05-02' }),
  ]);

  await getRow(page, '0231').click();
  await page.getByRole('button', { name: /^Category,/ }).click();
  await page.getByRole('radio', { name: 'Gifts' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Remember and change 1 other' }).click();

  await expect
    .poll(() => app.readDocuments('transactions'))
    .toMatchObject([{ category: 'gifts' }, { category: 'gifts' }]);
  await app.navigate('RememberedMerchants');
  await page.getByRole('button', { name: 'Forget Corner Store' }).click();
  await expect(page.getByText('No remembered merchants')).toBeVisible();
});

test('selected transactions change category together', async ({ app, page }) => {
  await openTransactions(
    app,
    ['Flowers', 'Card', 'Lunch'].map((description) => buildTransaction({ description })),
  );

  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('button', { name: 'Select transactions' }).click();
  await page.getByRole('checkbox', { name: 'Flowers' }).click();
  await page.getByRole('checkbox', { name: 'Card' }).click();
  await page.getByRole('button', { name: 'Change category' }).click();
  await page.getByRole('radio', { name: 'Gifts' }).click();

  await expect(getRow(page, 'Gifts')).toHaveCount(2);
});

test('swiping a row opens the category picker', async ({ app, page }) => {
  await openTransactions(app, [buildTransaction()]);

  await getRow(page, 'Lunch').hover();
  const { x, y, height } = (await getRow(page, 'Lunch').boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x, y + height / 2, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByRole('dialog')).toHaveAccessibleName('Choose a category');
});

test('an abandoned swipe opens nothing, and the next tap opens the editor', async ({
  app,
  page,
}) => {
  await openTransactions(app, [buildTransaction()]);
  await getRow(page, 'Lunch').hover();
  const { x, y, width, height } = (await getRow(page, 'Lunch').boundingBox())!;

  await page.mouse.down();
  await page.mouse.move(x + width / 2 - 20, y + height / 2, { steps: 10 });
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 10 });
  await page.mouse.up();
  // An editor that the swipe opened would cover the row.
  await getRow(page, 'Lunch').click();

  await expect(page.getByRole('button', { name: 'Delete transaction' })).toBeVisible();
});

test('Undo brings a deleted transaction back', async ({ app, page }) => {
  await openTransactions(app, [buildTransaction()]);

  await getRow(page, 'Lunch').click();
  await page.getByRole('button', { name: 'Delete transaction' }).click();
  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(getRow(page, 'Lunch')).toBeVisible();
});

test('the list mounts only the visible rows, down to the oldest', async ({ app, page }) => {
  const transactions = Array.from({ length: 450 }, (_, index) =>
    buildTransaction({ description: `Row ${index}`, date: addDays('2027-03-15', -index) }),
  );
  await openTransactions(app, transactions);
  await getRow(page, 'Row 2 ').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 100_000);
    await expect(getRow(page, 'Row 449')).toBeVisible({ timeout: 1_000 });
  }).toPass();

  expect(await page.getByTestId('transaction-row').count()).toBeLessThan(60);
});
