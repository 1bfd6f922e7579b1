import { typesetPdf } from '../../functions/src/statements/parser/testing/typesetPdf';
import { buildAccount, buildTransaction } from '../../src/domain/testing/ledgerBuilders';
import { expect, test } from './support/fixtures';
import {
  AMBIGUOUS_CSV,
  chooseStatementFile,
  DECEMBER_CSV,
  PDF_TEXT,
  uploadStatement,
} from './support/statementSteps';

const accounts = [buildAccount()];

test('a statement goes into a new account, which takes its closing balance', async ({
  app,
  page,
}) => {
  await app.open();
  await page.getByRole('button', { name: 'Add your first account' }).click();
  await page.getByRole('button', { name: /^Upload statement/ }).click();
  await chooseStatementFile(page, 'december.csv', DECEMBER_CSV);
  await page.getByRole('button', { name: 'New account' }).click();
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Everyday');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Read statement' }).click();

  await expect(page.getByText('Adds up to the closing balance, $3,258.42')).toBeVisible();
  await page.getByRole('button', { name: 'Import 7 transactions' }).click();

  await expect(page.getByText('7 transactions added')).toBeVisible();
  expect(await app.readDocuments('accounts')).toMatchObject([
    { name: 'Everyday', balance: { amountMinor: 325_842, date: '2026-12-31' } },
  ]);
});

test('review keeps a matched entry, a changed category and an unticked row', async ({
  app,
  page,
}) => {
  const lunch = buildTransaction({ date: '2026-12-04', amountMinor: -1200 });
  await app.open({ documents: { accounts, transactions: [lunch] } });
  await uploadStatement(app, page, { content: DECEMBER_CSV });

  await expect(page.getByText('Matches your “Lunch”')).toBeVisible();
  await page.getByRole('checkbox', { name: 'ONLINE PAYMENT TO SAVINGS' }).click();
  await page.getByRole('button', { name: /^UBER TRIP/ }).click();
  await page.getByRole('radio', { name: 'Travel' }).click();
  await page.getByRole('button', { name: 'Import 6 transactions' }).click();

  await expect(page.getByText('5 transactions added')).toBeVisible();
  const transactions = await app.readDocuments('transactions');
  expect(transactions).toHaveLength(6);
  expect(transactions).toContainEqual(
    expect.objectContaining({ description: 'UBER TRIP', category: 'travel' }),
  );
});

test('an import is undone', async ({ app, page }) => {
  await app.open({ documents: { accounts } });
  await uploadStatement(app, page, { content: DECEMBER_CSV });
  await page.getByRole('button', { name: 'Import 7 transactions' }).click();

  await page.getByRole('button', { name: 'Undo import' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Undo import' }).click();

  await expect(page.getByRole('button', { name: 'Import 7 transactions' })).toBeVisible();
  expect(await app.readDocuments('transactions')).toEqual([]);
});

test('an unclear file asks about its layout, then for the balance that it lacks', async ({
  app,
  page,
}) => {
  await app.open({ documents: { accounts: [buildAccount({ balance: undefined })] } });
  await uploadStatement(app, page, { content: AMBIGUOUS_CSV });

  await expect(page.getByText('Corner shop')).toBeVisible();
  await page.getByRole('radio', { name: 'Money out' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Import 2 transactions' }).click();
  await page.getByRole('textbox', { name: 'Balance' }).fill('500');
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByText('2 transactions added')).toBeVisible();
  expect(await app.readDocuments('transactions')).toMatchObject([
    { amountMinor: -1200 },
    { amountMinor: -3000 },
  ]);
  expect(await app.readDocuments('accounts')).toMatchObject([{ balance: { amountMinor: 50_000 } }]);
});

test('a locked PDF asks for its password', async ({ app, page }) => {
  await app.open({ documents: { accounts } });
  await uploadStatement(app, page, {
    name: 'december.pdf',
    content: await typesetPdf(PDF_TEXT, { password: 'secret' }),
  });

  await page.getByLabel('PDF password').fill('secret');
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByRole('button', { name: 'Import 2 transactions' })).toBeVisible();
});

test('opposite amounts in two accounts are suggested and linked as a transfer', async ({
  app,
  page,
}) => {
  const imported = { source: 'statement', importId: 'earlier', createdAtMs: Date.now() };
  const transactions = [
    buildTransaction({ ...imported, amountMinor: -31_000, category: 'other' }),
    buildTransaction({
      ...imported,
      amountMinor: 31_000,
      category: 'income',
      accountId: 'savings',
    }),
  ];
  await app.open({
    documents: { accounts: [...accounts, buildAccount({ id: 'savings' })], transactions },
  });
  await app.navigate('Statements');

  await page.getByRole('button', { name: 'It’s a transfer' }).click();

  await expect
    .poll(() => app.readDocuments('transactions'))
    .toMatchObject([{ category: 'transfer' }, { category: 'transfer' }]);
});

test('uploading is disabled with a message when offline', async ({ app, page }) => {
  await app.open({ documents: { accounts } });
  await app.navigate('StatementUpload', { accountId: 'checking' });
  await chooseStatementFile(page, 'december.csv', DECEMBER_CSV);

  await app.goOffline();

  await expect(page.getByText('Uploading and importing need a connection.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Read statement' })).toBeDisabled();
});
