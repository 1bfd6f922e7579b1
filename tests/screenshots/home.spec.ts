import { expect, test } from './support/fixtures';

test('home and menu of a new user', async ({ app, page, capture }) => {
  await app.open();
  await expect(page.getByRole('button', { name: 'Add your first account' })).toBeVisible();
  await capture('home-empty');

  await page.getByRole('tab', { name: 'Menu' }).click();
  await capture('menu');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await capture('sign-out');
});

test('home with data', async ({ app, capture }) => {
  await app.open({ user: { plan: 'elite' }, hasSampleData: true });
  await capture('home');

  await app.goOffline();
  await capture('home-offline');
});
