import { buildAccount } from '../../src/domain/testing/ledgerBuilders';
import { expect, test } from './support/fixtures';

test('pressing the active tab returns to its root', async ({ app, page }) => {
  await app.open();
  await page.getByRole('tab', { name: 'Menu' }).click();
  await page.getByRole('button', { name: /^Sync/ }).click();
  await expect(page.getByRole('heading', { name: 'Sync' })).toBeVisible();

  await page.getByRole('tab', { name: 'Menu' }).click();

  await expect(page.getByRole('heading', { name: 'Menu' })).toBeVisible();
});

test('a notification that names a tab selects that tab', async ({ app, page }) => {
  await app.open();

  await app.tapNotification({ data: { route: 'Menu' } });

  await expect(page.getByRole('tab', { name: 'Menu', selected: true })).toBeVisible();
});

test('a notification opens its document without replacing the text of an open editor', async ({
  app,
  page,
}) => {
  await app.open({ documents: { accounts: [buildAccount()] } });
  await app.navigate('AccountEditor');
  await page.getByRole('textbox', { name: 'Name' }).fill('Draft');

  await app.tapNotification({ data: { route: 'AccountEditor', accountId: 'checking' } });
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Checking');
  await page.getByRole('button', { name: 'Close' }).click();

  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Draft');
});
