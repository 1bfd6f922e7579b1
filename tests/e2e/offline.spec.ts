import type { Page } from '@playwright/test';

import { buildAccount } from '../../src/domain/testing/ledgerBuilders';
import { expect, test } from './support/fixtures';
import { addRefusedAccount } from './support/addRefusedAccount';
import type { TestApp } from './support/TestApp';

async function renameAccountOffline(app: TestApp, page: Page) {
  await app.open({ documents: { accounts: [buildAccount()] } });
  await app.goOffline();
  await app.navigate('AccountEditor', { accountId: 'checking' });
  await page.getByRole('textbox', { name: 'Name' }).fill('Household');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('an offline edit survives a restart and reaches Firestore on reconnecting', async ({
  app,
  page,
}) => {
  await renameAccountOffline(app, page);

  await app.reload();
  await expect(page.getByTestId('sync-indicator')).toContainText('Offline · 1 change waiting');
  expect(await app.readDocuments('accounts')).toMatchObject([{ name: 'Checking' }]);
  await app.goOnline();

  await expect.poll(() => app.readDocuments('accounts')).toMatchObject([{ name: 'Household' }]);
  await expect(page.getByTestId('sync-indicator')).toBeHidden();
});

test('signing out warns about a change that has not been sent', async ({ app, page }) => {
  await renameAccountOffline(app, page);

  await page.getByRole('tab', { name: 'Menu' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByRole('alertdialog')).toContainText(
    '1 change hasn’t reached your account yet.',
  );
});

test('a refused change is listed with its cause until it is discarded', async ({ app, page }) => {
  await addRefusedAccount(app, page);

  await page.getByRole('alert').getByRole('button', { name: 'Review' }).click();
  await expect(page.getByText('You’ve reached a limit of your plan.')).toBeVisible();
  await page.getByRole('button', { name: 'Discard' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Discard' }).click();

  await expect(page.getByRole('heading', { name: 'Everything is saved' })).toBeVisible();
});
