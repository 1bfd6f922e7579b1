import type { Page } from '@playwright/test';

import { buildAccount, buildTransaction } from '../../src/domain/testing/ledgerBuilders';
import { expect, test } from './support/fixtures';

// The development rates are BRL 0.2 and EUR 1.1.
const accounts = [
  buildAccount({ id: 'checking', balanceMinor: 2_000_00 }),
  buildAccount({
    id: 'brazil',
    name: 'Conta',
    institution: 'Nubank',
    country: 'BR',
    currency: 'BRL',
    balanceMinor: 5_000_00,
  }),
  buildAccount({
    id: 'portugal',
    name: 'Poupança',
    institution: 'Millennium',
    country: 'PT',
    currency: 'EUR',
    balanceMinor: 1_000_00,
  }),
];

const transactions = [
  buildTransaction({
    date: '2027-03-02',
    description: 'Jacket',
    category: 'shopping',
    amountMinor: -200_00,
  }),
  buildTransaction({
    date: '2027-03-09',
    description: 'Jacket return',
    category: 'shopping',
    amountMinor: 150_00,
  }),
  buildTransaction({
    date: '2027-03-05',
    description: 'Jantar',
    accountId: 'brazil',
    currency: 'BRL',
    amountMinor: -500_00,
  }),
  buildTransaction({
    date: '2027-03-06',
    description: 'To savings',
    category: 'transfer',
    amountMinor: -300_00,
  }),
  buildTransaction({ date: '2027-02-10', amountMinor: -200_00 }),
  buildTransaction({ date: '2027-02-20', amountMinor: -700_00 }),
];

const spendingOptions = { now: '2027-03-15T10:00', documents: { accounts, transactions } };

async function pickCurrency(page: Page, chipName: string, searchText: string) {
  await page.getByRole('button', { name: chipName }).click();
  await page.getByRole('dialog').getByRole('textbox').fill(searchText);
  await page.getByRole('dialog').getByRole('radio', { name: searchText }).click();
}

test('spending is the same on Home, Finance and Spending', async ({ app, page }) => {
  await app.open(spendingOptions);
  await expect(page.getByTestId('month-spending-card')).toContainText('$150.00');
  await expect(page.getByTestId('month-spending-card')).toContainText(
    '25% less than Feb 1–\u206015',
  );

  await page.getByRole('tab', { name: 'Finance' }).click();
  await expect(page.getByRole('button', { name: 'Out $150.00' })).toBeVisible();

  await page.getByRole('button', { name: 'Spending, $150' }).click();
  await expect(page.getByTestId('spending-total')).toHaveText('$150.00');
  await expect(page.getByRole('button', { name: 'Shopping, $50.00' })).toBeVisible();

  await page.getByRole('radio', { name: 'Bank' }).click();
  await expect(page.getByRole('button', { name: 'Nubank, $100.00' })).toBeVisible();
});

test('a category opens the transactions behind it', async ({ app, page }) => {
  await app.open(spendingOptions);
  await app.navigate('Spending');

  await page.getByRole('button', { name: 'Shopping, $50.00' }).click();

  await expect(page.getByTestId('transaction-row')).toHaveCount(2);
  await expect(page.getByText('Jacket return')).toBeVisible();
});

test('the transactions of a converted category add up to its row', async ({ app, page }) => {
  const purchase = {
    date: '2027-03-05',
    accountId: 'brazil',
    currency: 'BRL',
    amountMinor: -10_03,
  };
  const purchases = [
    buildTransaction({ ...purchase, category: 'food' }),
    buildTransaction({ ...purchase, category: 'travel' }),
  ];
  await app.open({ ...spendingOptions, documents: { accounts, transactions: purchases } });
  await app.navigate('Spending');

  await page.getByRole('button', { name: 'Travel, $2.00' }).click();

  await expect(page.getByTestId('filtered-total')).toContainText('$2.00');
});

test('the trend and the period sheet change the period', async ({ app, page }) => {
  await app.open(spendingOptions);
  await app.navigate('Spending');

  await page.getByRole('radio', { name: 'February, $900.00' }).click();
  await expect(page.getByTestId('spending-total')).toHaveText('$900.00');

  await page.getByRole('button', { name: 'Change the period' }).click();
  await page.getByRole('radio', { name: 'Year' }).click();
  await page.getByRole('button', { name: 'Show spending' }).click();
  await expect(page.getByTestId('spending-total')).toHaveText('$1,050.00');
});

test('a custom range spans the chosen days', async ({ app, page }) => {
  await app.open(spendingOptions);
  await app.navigate('Spending');

  await page.getByRole('button', { name: 'Change the period' }).click();
  await page.getByRole('radio', { name: 'Custom' }).click();
  await page.getByRole('button', { name: /^From/ }).click();
  await page.getByTestId('date-time-picker').fill('2027-02-20');
  await page.getByRole('button', { name: 'Show spending' }).click();

  await expect(page.getByTestId('spending-total')).toHaveText('$850.00');
  await expect(page.getByRole('radio', { name: 'Jan 27 – Feb 19, $200.00' })).toBeVisible();
});

test('Elite sees one net worth in the display currency that it picks', async ({ app, page }) => {
  await app.open({ user: { plan: 'elite' }, documents: { accounts } });
  await expect(page.getByTestId('net-worth-card')).toContainText('$4,100.00');

  await page.getByTestId('net-worth-card').click();
  await expect(page.getByRole('button', { name: 'Portugal' })).toContainText('$1,100.00');
  await pickCurrency(page, 'Display currency, USD', 'Brazilian Real');

  await expect(page.getByTestId('net-worth-total')).toHaveText('R$20,500.00');
});

test('Free sees a subtotal for each currency and no total', async ({ app, page }) => {
  await app.open({ documents: { accounts } });
  await expect(page.getByTestId('net-worth-card')).toContainText('R$5,000.00');

  await page.getByTestId('net-worth-card').click();
  await page.getByRole('radio', { name: 'EUR accounts' }).click();
  await expect(page.getByTestId('net-worth-total')).toHaveText('€1,000.00');
  await expect(page.getByText('4,100')).toHaveCount(0);

  await page.getByRole('button', { name: 'See it all as one total' }).click();
  await expect(page.getByRole('alertdialog')).toContainText('Upgrade for one total');
});

test('the converter remembers a swapped pair', async ({ app, page }) => {
  await app.open({ documents: { accounts } });
  await app.navigate('Converter');
  await page.getByRole('button', { name: 'Swap currencies' }).click();
  await expect(page.getByText('1 BRL = 0.2 USD')).toBeVisible();

  await app.reload();
  await app.navigate('Converter');

  await expect(page.getByText('1 BRL = 0.2 USD')).toBeVisible();
});

test('the converter warns when its rates are over 24 hours old', async ({ app, page }) => {
  await app.open();
  await app.navigate('Converter');
  await expect(page.getByText('1 USD = 0.909091 EUR')).toBeVisible();

  await app.goOffline();
  await app.updateDevSettings({ clockOffsetMs: 25 * 60 * 60 * 1000 });

  await expect(page.getByText('These rates are more than 24 hours old.')).toBeVisible();
});
