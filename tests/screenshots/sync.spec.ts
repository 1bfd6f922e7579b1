import type { Page } from '@playwright/test';

import { buildUser, seedUser } from '../../dev/seed/seedUser';
import { TEST_PASSWORD } from '../../dev/seed/testLogins';
import { buildAccount } from '../../src/domain/testing/ledgerBuilders';
import { addRefusedAccount } from '../e2e/support/addRefusedAccount';
import type { TestApp } from '../e2e/support/TestApp';
import { expect, test } from './support/fixtures';

test('not saved', async ({ app, page, capture }) => {
  await addRefusedAccount(app, page);
  await capture('home-not-saved');

  await app.navigate('NotSaved');
  await capture('not-saved');

  await page.getByRole('button', { name: 'Discard' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Discard' }).click();
  await capture('not-saved-empty');
});

async function signInWithFirestoreHandler(
  app: TestApp,
  page: Page,
  handler: Parameters<Page['route']>[1],
) {
  const user = buildUser({});
  await seedUser(user, [{ accounts: [buildAccount()] }]);
  await page.route(/\/databases\/.*documents/, handler);
  await app.launch();
  await page.evaluate(({ email, password }) => kalendsDevControls.signIn(email, password), {
    email: user.email,
    password: TEST_PASSWORD,
  });
}

test('first download', async ({ app, page, capture }) => {
  await signInWithFirestoreHandler(app, page, (route, request) =>
    request.postData()?.includes('"transactions"') ? undefined : route.continue(),
  );
  await expect(page.getByRole('progressbar', { name: 'Downloading your data' })).toBeVisible();
  await capture('home-downloading');
});

test('sign-in without access to the database', async ({ app, page, capture }) => {
  await signInWithFirestoreHandler(app, page, (route) => route.abort());
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await capture('opening-failed');
});
