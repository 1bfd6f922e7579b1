import { typesetPdf } from '../../functions/src/statements/parser/testing/typesetPdf';
import { buildAccount, buildTransaction } from '../../src/domain/testing/ledgerBuilders';
import {
  AMBIGUOUS_CSV,
  chooseStatementFile,
  DECEMBER_CSV,
  PDF_TEXT,
  uploadStatement,
} from '../e2e/support/statementSteps';
import { expect, test } from './support/fixtures';

const accounts = [
  buildAccount({ name: 'Everyday checking' }),
  buildAccount({ id: 'savings', name: 'Savings' }),
];

test('statement upload', async ({ app, page, capture }) => {
  await app.open({ documents: { accounts } });
  await app.navigate('Statements');
  await capture('statements-empty');
  await app.navigate('StatementUpload', { accountId: 'checking' });
  await capture('statement-upload');

  const attempts = [
    ['failed', 'empty.csv', '', 'This file is empty'],
    [
      'password',
      'locked.pdf',
      await typesetPdf(PDF_TEXT, { password: 'secret' }),
      'This PDF is locked',
    ],
    ['question', 'export.csv', AMBIGUOUS_CSV, 'needs your answer'],
  ];
  for (const [state, fileName, content, message] of attempts) {
    await chooseStatementFile(page, fileName, content);
    await page.getByRole('button', { name: 'Read statement' }).click();
    await expect(page.getByText(message)).toBeVisible();
    await capture(`statement-upload-${state}`);
  }
  await app.goOffline();
  await capture('statement-upload-offline');
});

test('statement review', async ({ app, page, capture }) => {
  const transactions = [
    buildTransaction({
      date: '2026-12-29',
      amountMinor: -1840,
      description: 'Taxi home',
      category: 'transport',
    }),
    buildTransaction({
      accountId: 'savings',
      date: '2026-12-31',
      amountMinor: 31_000,
      description: 'DEPOSIT',
      category: 'income',
      source: 'statement',
      importId: 'earlier',
    }),
  ];
  await app.open({ documents: { accounts, transactions } });
  await uploadStatement(app, page, { content: DECEMBER_CSV });
  await expect(page.getByRole('button', { name: 'Import 7 transactions' })).toBeVisible();
  await capture('statement-review');

  await page.getByRole('button', { name: 'Import 7 transactions' }).click();
  await expect(page.getByText('6 transactions added')).toBeVisible();
  await capture('statement-imported');

  await uploadStatement(app, page, {
    name: 'january.csv',
    content: `${DECEMBER_CSV}2027-01-02,TARGET 0419,-20.00,3230.00\n2027-01-03,FEE,about ten,3220.00\n`,
  });
  await expect(page.getByRole('button', { name: 'Import 1 transaction' })).toBeVisible();
  await capture('statement-review-mismatch');
  await app.navigate('Statements');
  await capture('statements');
});
