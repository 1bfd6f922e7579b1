import { buildAccount, buildTransaction } from '../../src/domain/testing/ledgerBuilders';
import { expect, test } from './support/fixtures';

test('finance, spending and net worth', async ({ app, page, capture }) => {
  await app.open({ user: { plan: 'elite' }, hasSampleData: true });
  await expect(page.getByTestId('net-worth-card')).toBeVisible();
  await capture('money-home');

  await page.getByRole('tab', { name: 'Finance' }).click();
  await expect(page.getByTestId('month-flow')).toBeVisible();
  await capture('finance');
  await page.getByRole('img', { name: 'spent so far' }).click({ position: { x: 60, y: 40 } });
  await capture('finance-tooltip');

  await app.navigate('Spending');
  await expect(page.getByTestId('spending-total')).toBeVisible();
  await capture('spending');
  await page.getByRole('radio', { name: 'Card' }).click();
  await page.getByRole('button', { name: 'Change the period' }).click();
  await page.getByRole('radio', { name: 'Week' }).click();
  await page.getByRole('button', { name: 'Previous period' }).click();
  await capture('spending-period');
  await page.getByRole('button', { name: 'Show spending' }).click();
  await capture('spending-cards');
  await page.getByRole('button', { name: 'Change the period' }).click();
  await page.getByRole('radio', { name: 'Custom' }).click();
  await page.getByRole('button', { name: 'Show spending' }).click();
  await capture('spending-custom');

  await app.navigate('NetWorth');
  await expect(page.getByTestId('net-worth-total')).toBeVisible();
  await capture('net-worth');

  await app.navigate('Converter');
  await page.getByRole('textbox', { name: 'Amount' }).fill('100');
  await capture('converter');
});

test('the Free plan, offline with stale rates', async ({ app, page, capture }) => {
  await app.open({ hasSampleData: true });
  await expect(page.getByTestId('net-worth-card')).toBeVisible();
  await capture('money-home-free');
  await app.navigate('NetWorth');
  await capture('net-worth-free');

  await app.goOffline();
  await app.updateDevSettings({ clockOffsetMs: 2 * 24 * 60 * 60 * 1000 });
  await app.navigate('Converter');
  await expect(page.getByRole('button', { name: 'Refresh rates' })).toBeDisabled();
  await capture('converter-offline');
});

test('empty states', async ({ app, page, capture }) => {
  await app.open();
  await page.getByRole('tab', { name: 'Finance' }).click();
  await capture('finance-empty');
  await app.navigate('Spending');
  await capture('spending-empty');
  await app.navigate('NetWorth');
  await capture('net-worth-empty');
});

test('large amounts and a missing rate', async ({ app, page, capture }) => {
  const accounts = [
    buildAccount({ country: 'ID', currency: 'IDR', balanceMinor: 9_234_567_890_00 }),
    buildAccount({ id: 'marks', country: 'DE', currency: 'DEM', balanceMinor: 500_00 }),
  ];
  const transactions = [
    buildTransaction({ currency: 'IDR', date: app.today, amountMinor: -1_234_567_890_00 }),
  ];
  await app.open({
    user: { plan: 'elite', displayCurrency: 'IDR' },
    documents: { accounts, transactions },
  });
  await expect(page.getByTestId('net-worth-card')).toBeVisible();
  await capture('money-home-large');
  await page.getByRole('tab', { name: 'Finance' }).click();
  await capture('finance-large');
  await app.navigate('Spending');
  await capture('spending-large');
  await app.navigate('NetWorth');
  await capture('net-worth-large');
});
