import { expect, test } from './support/fixtures';

test('settings', async ({ app, page, capture }) => {
  await app.open({
    user: { plan: 'elite' },
    hasSampleData: true,
    devSettings: { notificationPermission: 'denied' },
  });
  await app.navigate('Settings');
  await expect(page.getByText('Language and region')).toBeVisible();
  await capture('settings');

  await page.getByRole('switch', { name: 'Automatic time zone' }).click();
  await page.getByRole('button', { name: 'Time zone, New York' }).click();
  await expect(page.getByRole('radio', { name: /Chicago/ })).toBeVisible();
  await capture('settings-time-zone');
  await page.getByRole('radio', { name: /New York/ }).click();

  await page.getByRole('switch', { name: 'App lock' }).click();
  await page.getByRole('switch', { name: 'Hide amounts' }).click();
  await page.getByText(/^Kalends \d/).scrollIntoViewIfNeeded();
  await capture('settings-privacy');

  await page.getByRole('button', { name: 'How your data is used' }).click();
  await expect(page.getByText('On our servers')).toBeVisible();
  await capture('data-use');

  await page.getByRole('tab', { name: 'Finance' }).click();
  await expect(page.getByText('$••••').locator('visible=true').first()).toBeVisible();
  await capture('hidden-amounts');

  await app.updateDevSettings({ authenticationOutcome: 'failed' });
  await app.reload();
  await expect(page.getByText(/couldn’t confirm/)).toBeVisible();
  await capture('lock');
});

test('export and deletion', async ({ app, page, capture }) => {
  await app.open({ user: { plan: 'pro', email: `sam.${Date.now()}@example.com` } });
  await app.navigate('DeleteUser');
  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('DELETE');
  await capture('delete-account');

  await page.getByRole('button', { name: 'Export my data first' }).click();
  await expect(page.getByText('Everything, in one file')).toBeVisible();
  await capture('export');

  await page.route('**/exportData', () => undefined);
  await page.getByRole('button', { name: 'Export and share' }).click();
  await expect(page.getByText('Preparing your file…')).toBeVisible();
  await capture('export-progress');
});

test('interrupted deletion', async ({ app, page, capture }) => {
  await page.route('**/deleteAccount', (route) => route.abort());
  await app.open({ user: { isDeleting: true } });
  await expect(page.getByText('The deletion isn’t finished')).toBeVisible();
  await capture('deletion-interrupted');

  await page.route('**/deleteAccount', () => undefined);
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText('Deleting your account')).toBeVisible();
  await capture('deletion-running');
});
