import { expect, type Page } from '@playwright/test';

import { seedDocuments } from '../../../dev/seed/seedUser';
import { buildAccount } from '../../../src/domain/testing/ledgerBuilders';
import type { TestApp } from './TestApp';

/** Adds an account offline while another device fills the Free plan, so that the server refuses it. */
export async function addRefusedAccount(app: TestApp, page: Page) {
  const user = await app.open({ user: { plan: 'free' } });
  await app.goOffline();
  await app.navigate('AccountEditor');
  await page.getByRole('textbox', { name: 'Name' }).fill('Travel wallet');
  await page.getByRole('textbox', { name: 'Balance' }).fill('50');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await seedDocuments(user.id, {
    accounts: ['a', 'b', 'c', 'd', 'e'].map((id) => buildAccount({ id })),
  });
  await app.goOnline();
  await expect(page.getByRole('alert')).toContainText('1 change wasn’t saved');
}
