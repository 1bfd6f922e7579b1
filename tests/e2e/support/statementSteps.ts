import type { Page } from '@playwright/test';

import type { TestApp } from './TestApp';

export async function chooseStatementFile(page: Page, name: string, content: string | Uint8Array) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /choose (a|another) file/i }).click();
  await (
    await fileChooser
  ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

/** Uploads a file into an existing account. */
export async function uploadStatement(
  app: TestApp,
  page: Page,
  { accountId = 'checking', name = 'december.csv', content },
) {
  await app.navigate('StatementUpload', { accountId });
  await chooseStatementFile(page, name, content);
  await page.getByRole('button', { name: 'Read statement' }).click();
}

export const DECEMBER_CSV = `Date,Description,Amount,Balance
2026-12-01,ACME CORP PAYROLL,2650.00,3650.00
2026-12-07,CAFE 0231,-12.00,3638.00
2026-12-07,WHOLE FOODS MARKET,-42.18,3595.82
2026-12-15,STARBUCKS STORE 118,-4.50,3591.32
2026-12-15,STARBUCKS STORE 118,-4.50,3586.82
2026-12-30,ONLINE PAYMENT TO SAVINGS,-310.00,3276.82
2026-12-31,UBER TRIP,-18.40,3258.42
`;

export const AMBIGUOUS_CSV = '2026-11-20,Corner shop,12.00,7.00\n2026-11-21,Market,30.00,2.00\n';

export const PDF_TEXT = `
Statement of account

Date          Description                 Amount       Balance
2026-12-01    Bakery                       -4.50        995.50
2026-12-20    Market                      -20.00        975.50
`;
