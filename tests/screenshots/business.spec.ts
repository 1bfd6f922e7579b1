import { buildAccount, buildTransaction } from '../../src/domain/testing/ledgerBuilders';
import { buildIssuedInvoice } from '../../src/domain/business/testing/invoiceBuilders';
import { expect, test } from './support/fixtures';

test('business hub, forecast and invoices', async ({ app, page, capture }) => {
  await app.open({ user: { plan: 'business' }, hasSampleData: true });
  await app.navigate('Business');
  await expect(page.getByTestId('forecast-card')).toBeVisible();
  await capture('business');
  await page.getByRole('button', { name: /^Business profile/ }).scrollIntoViewIfNeeded();
  await capture('business-invoices');

  await app.navigate('Forecast');
  await expect(page.getByText('Cash at month’s end').first()).toBeAttached();
  await capture('forecast');
  await page.getByText('Cash at month’s end').first().scrollIntoViewIfNeeded();
  await capture('forecast-months');

  await app.navigate('Invoices');
  await expect(page.getByTestId('invoice-totals')).toBeVisible();
  await capture('invoices');

  await app.navigate('InvoiceDetail', { invoiceId: 'invoice-13' });
  await expect(page.getByTestId('invoice-summary')).toBeVisible();
  await capture('invoice');
  await page.getByRole('button', { name: 'Duplicate' }).scrollIntoViewIfNeeded();
  await capture('invoice-preview');

  await page.getByRole('button', { name: 'Record payment' }).click();
  await page.getByRole('radio', { name: 'Add new' }).click();
  await capture('invoice-payment');
});

test('business editors', async ({ app, page, capture }) => {
  await app.open({ user: { plan: 'business' }, hasSampleData: true });
  for (const [route, name] of [
    ['BusinessProfile', 'business-profile'],
    ['BusinessAccounts', 'business-accounts'],
  ] as const) {
    await app.navigate(route);
    await expect(page.getByRole('dialog')).toBeVisible();
    await capture(name);
    await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
    await expect(page.getByRole('dialog')).toBeHidden();
  }

  await app.navigate('InvoiceEditor', { copiedInvoiceId: 'invoice-13' });
  await expect(page.getByTestId('line-row').first()).toBeVisible();
  await capture('invoice-editor');
  await page.getByTestId('line-row').first().click();
  await expect(page.getByRole('dialog', { name: 'Edit line' })).toBeVisible();
  await capture('invoice-line');
});

test('business without data', async ({ app, page, capture }) => {
  await app.open({ user: { plan: 'business' } });
  await app.navigate('Business');
  await expect(page.getByText('No invoices yet')).toBeVisible();
  await capture('business-empty');
});

test('business running out of cash', async ({ app, page, capture }) => {
  const invoice = buildIssuedInvoice({
    clientName: 'PT Nusantara Kreatif Indonesia Sejahtera',
    currency: 'IDR',
    dueDate: '2027-01-08',
    lines: [{ description: 'Design', quantity: 1, unitPriceMinor: 12_345_678_00 }],
  });
  await app.open({
    user: { plan: 'business' },
    now: '2027-01-11T10:00',
    documents: {
      accounts: [buildAccount({ isBusiness: true, balanceMinor: 12_000_00 })],
      transactions: [buildTransaction({ date: '2026-12-10', amountMinor: -3_000_00 })],
      invoices: [invoice],
    },
  });
  await app.navigate('Business');
  await expect(page.getByText(/cash runs out/)).toBeVisible();
  await capture('business-run-out');
  await app.navigate('Calendar', { day: '2027-01-08' });
  await expect(page.getByTestId('day-2027-01-08')).toBeVisible();
  await capture('calendar-invoice');
});

test('business on another plan', async ({ app, page, capture }) => {
  await app.open({ user: { plan: 'pro' } });
  await app.navigate('Business');
  await expect(page.getByRole('button', { name: 'Upgrade to Business' })).toBeVisible();
  await capture('business-offer');
  await app.writeDocuments({ invoices: [buildIssuedInvoice()] });
  await expect(page.getByTestId('invoice-row')).toBeVisible();
  await capture('business-read-only');
});

test('scope and override switches', async ({ app, page, capture }) => {
  await app.open({ user: { plan: 'business' }, hasSampleData: true });
  for (const route of ['Spending', 'NetWorth', 'Accounts', 'Bills']) {
    await app.navigate(route);
    await page.getByRole('radio', { name: 'Business' }).click();
    await capture(`scope-${route}`);
  }

  await app.navigate('TransactionEditor');
  await page.getByRole('switch', { name: 'Business transaction' }).click();
  await capture('transaction-override');
});

test('business warnings', async ({ app, page, capture }) => {
  const { balance: _balance, ...card } = buildAccount({ id: 'card', name: 'Studio card' });
  await app.open({
    user: { plan: 'business' },
    now: '2027-01-11T10:00',
    documents: {
      accounts: [buildAccount({ isBusiness: true }), { ...card, type: 'card', isBusiness: true }],
      transactions: [buildTransaction({ amountMinor: 1_000_00, category: 'income' })],
      invoices: [buildIssuedInvoice()],
    },
  });
  await app.navigate('Business');
  await expect(page.getByText(/until a balance is set/)).toBeVisible();
  await capture('business-missing-balance');

  await app.navigate('InvoicePayment', { invoiceId: 'invoice' });
  await page.getByRole('radio', { name: 'Add new' }).click();
  await page.getByRole('button', { name: 'Link it instead' }).scrollIntoViewIfNeeded();
  await capture('invoice-payment-duplicate');
});
