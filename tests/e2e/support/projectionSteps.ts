import type { Page } from '@playwright/test';

import { uploadStatement } from './statementSteps';
import type { TestApp } from './TestApp';

type Row = [date: string, description: string, amount: number];

function createCsv(openingBalance: number, rows: Row[]) {
  let balance = openingBalance;
  const lines = rows.map(
    ([date, description, amount]) =>
      `${date},${description},${amount.toFixed(2)},${(balance += amount).toFixed(2)}`,
  );
  return `Date,Description,Amount,Balance\n${lines.join('\n')}\n`;
}

/** Closes at 1,000.00 on 31 December 2026, less than the rent that is due before the next salary. */
export const QUARTER_CSV = createCsv(1_947.27, [
  ['2026-10-06', 'OAKWOOD APARTMENTS RENT OCT', -1400],
  ['2026-10-09', 'WHOLE FOODS MARKET 10231', -184.2],
  ['2026-10-12', 'CON EDISON 88213401', -82.1],
  ['2026-10-14', 'NETFLIX.COM 4471023', -15.49],
  ['2026-10-20', 'ACME CORP PAYROLL 001042', 2650],
  ['2026-10-23', 'WHOLE FOODS MARKET 10231', -96.4],
  ['2026-11-06', 'OAKWOOD APARTMENTS RENT NOV', -1400],
  ['2026-11-12', 'CON EDISON 88977215', -95.6],
  ['2026-11-16', 'NETFLIX.COM 9930412', -15.49],
  ['2026-11-17', 'WHOLE FOODS MARKET 10231', -212.75],
  ['2026-11-20', 'ACME CORP PAYROLL 001187', 2650],
  ['2026-11-27', 'DELTA AIR LINES 0062331', -1840],
  ['2026-12-07', 'OAKWOOD APARTMENTS RENT DEC', -1400],
  ['2026-12-14', 'CON EDISON 89410077', -118.3],
  ['2026-12-14', 'NETFLIX.COM 1208834', -15.49],
  ['2026-12-18', 'ACME CORP PAYROLL 001305', 2650],
  ['2026-12-22', 'BEST BUY 00412', -1890],
  ['2026-12-31', 'WHOLE FOODS MARKET 10231', -131.45],
]);

export const JANUARY_CSV = createCsv(1000, [
  ['2027-01-05', 'TRANSFER FROM SAVINGS', 800],
  ['2027-01-06', 'OAKWOOD APARTMENTS RENT JAN', -1400],
  ['2027-01-12', 'CON EDISON 90112358', -109.8],
  ['2027-01-14', 'NETFLIX.COM 5521907', -17.99],
  ['2027-01-18', 'ACME CORP PAYROLL 001422', 2650],
  ['2027-01-29', 'WHOLE FOODS MARKET 10231', -109.8],
]);

export async function importStatement(app: TestApp, page: Page, name: string, content: string) {
  await uploadStatement(app, page, { name, content });
  await page.getByRole('button', { name: /^Import \d+ transactions/ }).click();
}
