import type { Page } from '@playwright/test';

import { TEST_PASSWORD } from '../../dev/seed/testLogins';
import { buildAccount } from '../../src/domain/testing/ledgerBuilders';
import { expect, test } from './support/fixtures';
import { createSignUpEmail, signUp } from './support/signUp';

async function signOut(page: Page) {
  await page.getByRole('tab', { name: 'Menu' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
}

async function signIn(page: Page, email: string, password: string) {
  await page.getByRole('button', { name: 'Have an account? Sign in' }).click();
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

test('onboarding applies the chosen country and language', async ({ app, page }) => {
  await app.launch();
  await signUp(page, createSignUpEmail());

  await page.getByRole('button', { name: 'Home country, United States' }).click();
  await page.getByRole('textbox', { name: 'Search' }).fill('braz');
  await page.getByRole('radio', { name: 'Brazil' }).click();
  await page.getByRole('button', { name: 'Language, English' }).click();
  await page.getByRole('radio', { name: 'Português (Brasil)' }).click();
  await expect(page.getByRole('button', { name: 'Moeda de exibição, BRL' })).toBeVisible();
  await page.getByRole('button', { name: 'Começar' }).click();
  await expect(page.getByRole('tab', { name: 'Início' })).toBeVisible();
  await app.reload();

  await expect(page.getByRole('heading', { name: 'Boas-vindas' })).toBeVisible();
});

test('invalid sign-up fields say what to enter', async ({ app, page }) => {
  await app.launch();

  await signUp(page, 'ana@example', 'short');

  await expect(page.getByRole('alert')).toHaveText([
    'Enter an email address such as name@example.com.',
    'Use at least 8 characters.',
  ]);
});

test('a user who signs out and in again finds their data', async ({ app, page }) => {
  const user = await app.open({
    documents: { accounts: [buildAccount({ balanceMinor: 123_400 })] },
  });

  await signOut(page);
  await signIn(page, user.email, TEST_PASSWORD);

  await expect(page.getByText('$1,234.00').first()).toBeVisible();
});

test('a wrong password is refused', async ({ app, page }) => {
  const user = await app.open();
  await signOut(page);

  await signIn(page, user.email, 'wrong password');

  await expect(page.getByRole('alert')).toContainText('That email and password don’t match.');
});

test('a password reset does not reveal that an address has no account', async ({ app, page }) => {
  const email = createSignUpEmail();
  await app.launch();
  await page.getByRole('button', { name: 'Have an account? Sign in' }).click();
  await page.getByRole('button', { name: 'Forgot your password?' }).click();

  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Send link' }).click();

  await expect(page.getByText(`If ${email} has an account, the link is on its way.`)).toBeVisible();
});

test('Google sign-in leads a new user to onboarding', async ({ app, page }) => {
  await app.launch({ devSettings: { googleEmail: createSignUpEmail() } });

  await page.getByRole('button', { name: 'Continue with Google' }).click();

  await expect(page.getByRole('button', { name: 'Get started' })).toBeVisible();
});

test('a sign-up without a connection can be retried', async ({ app, page }) => {
  await app.launch({ devSettings: { isAirplaneMode: true } });
  await signUp(page, createSignUpEmail());
  await expect(page.getByRole('alert')).toContainText('Can’t reach Kalends.');

  await app.goOnline();
  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByRole('button', { name: 'Get started' })).toBeVisible();
});
