import {
  buildBusinessProfile,
  buildDraftInvoice,
  buildIssuedInvoice,
} from '../../src/domain/business/testing/invoiceBuilders';
import { createBill } from '../../src/domain/calendar/testing/calendarFixtures';
import { buildAccount, buildTransaction } from '../../src/domain/testing/ledgerBuilders';
import { expect, test } from './support/fixtures';
import { getButton } from './support/getButton';

const BUSINESS_USER = { plan: 'business' } as const;
const NOW = '2027-01-11T10:00';

function fillField(page, name, text) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

async function addLine(page, description, quantity, unitPrice) {
  await getButton(page, 'Add a line').click();
  await fillField(page, 'Description', description);
  await fillField(page, 'Quantity', quantity);
  await fillField(page, 'Unit price', unitPrice);
  await getButton(page, 'Done').click();
  await expect(page.getByRole('dialog', { name: 'Add a line' })).toBeHidden();
}

async function openPdf(page) {
  const [popup] = await Promise.all([
    page.waitForEvent('popup'),
    getButton(page, 'Send PDF').click(),
  ]);
  return popup;
}

test('a freelancer writes, issues and sends a first invoice', async ({ app, page }) => {
  await app.open({ user: BUSINESS_USER });
  await page.getByRole('tab', { name: 'Menu' }).click();
  await page.getByRole('button', { name: /Invoices, runway and forecast/ }).click();
  await getButton(page, 'New invoice').click();
  await fillField(page, 'Client', '<b>A&B</b>');
  await addLine(page, 'Consulting', '1.5', '33.33');
  await fillField(page, 'Tax (%)', '10');
  await getButton(page, 'Save draft').click();

  await getButton(page, 'Issue invoice').click();
  await getButton(page, 'Continue').click();
  await fillField(page, 'Business name', 'Alder Design');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await getButton(page, 'Issue invoice').click();
  await getButton(page, 'Issue').click();
  await expect(page.getByRole('heading', { name: 'Invoice 0001' })).toBeVisible();

  const pdf = await openPdf(page);
  await expect(pdf.getByText('<b>A&B</b>', { exact: true })).toBeVisible();
  await expect(pdf.getByText('Alder Design')).toBeVisible();
  await expect(pdf.getByText('$55.00')).toBeVisible();
});

test('a draft for a past client is written offline and syncs later', async ({ app, page }) => {
  await app.open({
    user: BUSINESS_USER,
    documents: { invoices: [buildIssuedInvoice({ currency: 'EUR', clientDetails: 'Porto' })] },
  });
  await app.navigate('Business');
  await app.goOffline();
  await getButton(page, 'New invoice').click();
  await fillField(page, 'Client', 'north');
  await page.getByRole('dialog').getByRole('button', { name: 'Northwind Studio' }).click();
  await addLine(page, 'Logo', '1', '400');
  await getButton(page, 'Save draft').click();
  await expect(getButton(page, 'Issue invoice')).toBeDisabled();

  await app.goOnline();

  await expect
    .poll(() => app.readDocuments('invoices'))
    .toContainEqual(
      expect.objectContaining({
        status: 'draft',
        clientName: 'Northwind Studio',
        clientDetails: 'Porto',
        currency: 'EUR',
      }),
    );
});

test('a part payment in another currency leaves the remainder open', async ({ app, page }) => {
  await app.open({
    user: BUSINESS_USER,
    now: NOW,
    documents: {
      accounts: [buildAccount({ isBusiness: true })],
      transactions: [
        buildTransaction({ amountMinor: 436_00, category: 'income', description: 'Wire' }),
      ],
      invoices: [buildIssuedInvoice({ currency: 'EUR' })],
    },
  });
  await app.navigate('InvoiceDetail', { invoiceId: 'invoice' });
  await getButton(page, 'Record payment').click();
  await fillField(page, 'Amount', '400');
  await page.getByRole('radio', { name: 'Link' }).click();
  await page.getByRole('button', { name: /Choose a transaction/ }).click();
  await page.getByRole('radio', { name: /\$436\.00/ }).click();
  await getButton(page, 'Save').click();

  await expect(page.getByTestId('invoice-summary')).toContainText('€400.00 of €1,000.00 paid');
  await expect(page.getByTestId('payment-row')).toContainText('$436.00');
});

test('a due date is on the calendar, with a reminder the morning after', async ({ app, page }) => {
  await app.open({
    user: BUSINESS_USER,
    now: NOW,
    documents: { invoices: [buildIssuedInvoice({ dueDate: '2027-01-20' })] },
  });
  await app.navigate('Calendar', { day: '2027-01-20' });
  await expect(page.getByTestId('invoice-row')).toContainText('Northwind Studio');
  await expect.poll(() => app.listScheduledNotifications()).toHaveLength(1);

  await app.setClock('2027-01-21T09:00');

  await expect
    .poll(() => app.listFiredNotifications())
    .toMatchObject([{ title: 'Invoice 0001 is overdue', body: 'Northwind Studio · $1,000.00' }]);
  await expect(page.getByTestId('invoice-row')).toContainText('Overdue');
});

test('voiding keeps the invoice and cancels its reminder', async ({ app, page }) => {
  await app.open({
    user: BUSINESS_USER,
    now: NOW,
    documents: { invoices: [buildIssuedInvoice()] },
  });
  await expect.poll(() => app.listScheduledNotifications()).toHaveLength(1);
  await app.navigate('InvoiceDetail', { invoiceId: 'invoice' });
  await getButton(page, 'Void invoice').click();
  await getButton(page.getByRole('alertdialog'), 'Void invoice').click();

  await expect(page.getByTestId('invoice-summary')).toContainText('Void');
  await expect.poll(() => app.listScheduledNotifications()).toEqual([]);
});

test('a business account gives the runway and leaves personal spending', async ({ app, page }) => {
  await app.open({
    user: BUSINESS_USER,
    now: NOW,
    documents: {
      accounts: [buildAccount({ balanceMinor: 12_100_00 })],
      transactions: [
        buildTransaction({ date: '2026-12-10', amountMinor: -3_000_00 }),
        buildTransaction({ amountMinor: -100_00 }),
      ],
    },
  });
  await app.navigate('Business');
  await getButton(page, 'Choose accounts').click();
  await page.getByRole('switch', { name: /Checking/ }).click();
  await getButton(page, 'Done').click();
  await expect(page.getByTestId('runway-card')).toContainText('Runway3months');
  await expect(
    page.getByText('With your usual other spending, cash runs out in April.'),
  ).toBeVisible();

  await page.getByRole('tab', { name: 'Finance' }).click();
  await expect(page.getByTestId('month-flow')).toContainText('Out$0.00');
  await page.getByRole('radio', { name: 'Business' }).click();
  await expect(page.getByTestId('month-flow')).toContainText('Out$100.00');
});

test('after a downgrade, invoices can be read and shared but not changed', async ({
  app,
  page,
}) => {
  await app.open({
    user: { plan: 'free' },
    documents: {
      businessProfiles: [buildBusinessProfile()],
      invoices: [buildIssuedInvoice(), buildDraftInvoice({ id: 'draft' })],
    },
  });
  await app.navigate('Business');
  await page.getByTestId('invoice-row').filter({ hasText: '0001' }).click();

  const pdf = await openPdf(page);

  await expect(pdf.getByText('Northwind Studio')).toBeVisible();
  await expect(
    page.getByRole('button', { name: /Record payment|Void invoice|Duplicate|New invoice/ }),
  ).toHaveCount(0);
});

test('a duplicate is a new draft whose lines can be edited', async ({ app, page }) => {
  await app.open({ user: BUSINESS_USER, documents: { invoices: [buildIssuedInvoice()] } });
  await app.navigate('InvoiceDetail', { invoiceId: 'invoice' });
  await getButton(page, 'Duplicate').click();
  await getButton(page, 'Save draft').click();
  await getButton(page, 'Edit').click();
  await page.getByRole('dialog', { name: 'Edit draft' }).getByTestId('line-row').click();
  await fillField(page, 'Quantity', '2');
  await getButton(page, 'Done').click();
  await expect(page.getByRole('dialog', { name: 'Edit line' })).toBeHidden();
  await getButton(page, 'Save draft').click();

  await expect
    .poll(async () =>
      (await app.readDocuments('invoices'))
        .map(({ status, lines }) => `${status} ${lines[0].quantity}`)
        .sort(),
    )
    .toEqual(['draft 2', 'sent 10']);
});

test('a full payment can add its own transaction to a business account', async ({ app, page }) => {
  await app.open({
    user: BUSINESS_USER,
    documents: { accounts: [buildAccount({ isBusiness: true })], invoices: [buildIssuedInvoice()] },
  });
  await app.navigate('InvoiceDetail', { invoiceId: 'invoice' });
  await getButton(page, 'Record payment').click();
  await page.getByRole('radio', { name: 'Add new' }).click();
  await getButton(page, 'Save').click();

  await expect(page.getByTestId('invoice-summary')).toContainText('Paid');
  expect(await app.readDocuments('transactions')).toMatchObject([
    { amountMinor: 1_000_00, description: 'Northwind Studio' },
  ]);
});

test('adding a payment that the account already has offers to link it', async ({ app, page }) => {
  await app.open({
    user: BUSINESS_USER,
    now: NOW,
    documents: {
      accounts: [buildAccount({ isBusiness: true })],
      transactions: [buildTransaction({ id: 'wire', amountMinor: 1_000_00, category: 'income' })],
      invoices: [buildIssuedInvoice()],
    },
  });
  await app.navigate('InvoiceDetail', { invoiceId: 'invoice' });
  await getButton(page, 'Record payment').click();
  await page.getByRole('radio', { name: 'Add new' }).click();
  await getButton(page, 'Link it instead').click();
  await getButton(page, 'Save').click();

  await expect(page.getByTestId('invoice-summary')).toContainText('Paid');
  expect(await app.readDocuments('transactions')).toMatchObject([{ id: 'wire' }]);
});

test('hidden amounts are masked in the preview and printed in the PDF', async ({ app, page }) => {
  await app.open({
    user: { ...BUSINESS_USER, areAmountsHidden: true },
    documents: { invoices: [buildIssuedInvoice()] },
  });
  await app.navigate('InvoiceDetail', { invoiceId: 'invoice' });

  await expect(page.getByTestId('invoice-preview')).toContainText('Total (USD)$••••');
  await expect((await openPdf(page)).locator('.total')).toContainText('$1,000.00');
});

test('a business account without a balance is named as missing from the cash', async ({
  app,
  page,
}) => {
  const { balance: _balance, ...card } = buildAccount({ id: 'card', name: 'Studio card' });
  await app.open({
    user: BUSINESS_USER,
    documents: { accounts: [buildAccount({ isBusiness: true }), { ...card, isBusiness: true }] },
  });

  await app.navigate('Business');

  await expect(page.getByText(/until a balance is set: Studio card/)).toBeVisible();
});

test('a transaction switched to business moves between the scopes', async ({ app, page }) => {
  await app.open({
    user: BUSINESS_USER,
    now: NOW,
    documents: {
      accounts: [buildAccount()],
      transactions: [buildTransaction({ id: 'printer', amountMinor: -100_00 })],
    },
  });
  await app.navigate('TransactionEditor', { transactionId: 'printer' });
  await page.getByRole('switch', { name: 'Business transaction' }).click();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.getByRole('tab', { name: 'Finance' }).click();
  await expect(page.getByTestId('month-flow')).toContainText('Out$0.00');
  await page.getByRole('radio', { name: 'Business' }).click();
  await expect(page.getByTestId('month-flow')).toContainText('Out$100.00');
});

test('a bill switched to business is paid with business money', async ({ app, page }) => {
  await app.open({
    user: BUSINESS_USER,
    now: NOW,
    documents: { accounts: [buildAccount()], calendarItems: [createBill({ rrule: undefined })] },
  });
  const occurrence = { itemId: 'rent', originalDay: '2027-01-15' };
  await app.navigate('ItemEditor', occurrence);
  await page.getByRole('switch', { name: 'Business' }).click();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await app.navigate('MarkPaid', occurrence);
  await getButton(page, 'Record transaction').click();

  await expect
    .poll(() => app.readDocuments('transactions'), { timeout: 30_000 })
    .toMatchObject([{ amountMinor: -900_00, isBusiness: true }]);
});

test('the business scope of Bills leaves out personal suggestions', async ({ app, page }) => {
  const transactions = ['2026-10-20', '2026-11-20', '2026-12-20'].map((date) =>
    buildTransaction({ id: date, date, description: 'Netflix', amountMinor: -15_49 }),
  );
  await app.open({
    user: BUSINESS_USER,
    now: NOW,
    documents: { accounts: [buildAccount()], calendarItems: [createBill()], transactions },
  });
  await app.navigate('Bills');
  const suggestion = page.getByTestId('suggestion-row').locator('visible=true');
  await expect(suggestion).toContainText('Netflix');

  await page.getByRole('radio', { name: 'Business' }).click();

  await expect(suggestion).toHaveCount(0);
});
