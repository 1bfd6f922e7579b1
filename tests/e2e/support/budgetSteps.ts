import { expect, type Page } from '@playwright/test';

import type { TestApp } from './TestApp';

export async function saveSheet(page: Page) {
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** Enters an expense whose description is categorised as food. */
export async function addLunch(app: TestApp, page: Page, amountText: string) {
  await app.navigate('TransactionEditor');
  await page.getByRole('textbox', { name: 'Amount' }).fill(amountText);
  await page.getByRole('textbox', { name: 'Description' }).fill('Lunch');
  await saveSheet(page);
}
