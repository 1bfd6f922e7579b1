import { createSignUpEmail, signUp } from '../e2e/support/signUp';
import { expect, test } from './support/fixtures';

test('welcome', async ({ app, page, capture }) => {
  await app.launch();
  await expect(page.getByRole('button', { name: 'Create account' })).toBeVisible();
  await capture('welcome');

  await page.getByRole('button', { name: 'Create account' }).click();
  await capture('welcome-invalid');

  await app.goOffline();
  await page.getByRole('button', { name: 'Have an account? Sign in' }).click();
  await page.getByRole('textbox', { name: 'Email' }).fill('ana@example.com');
  await page.getByRole('textbox', { name: 'Password' }).fill('long password');
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await capture('sign-in-offline');

  await page.getByRole('button', { name: 'Forgot your password?' }).click();
  await capture('password-reset');
});

test('onboarding', async ({ app, page, capture }) => {
  await app.launch();
  await signUp(page, createSignUpEmail());
  await expect(page.getByRole('button', { name: 'Get started' })).toBeVisible();
  await capture('onboarding');

  await page.getByRole('button', { name: /^Display currency/ }).click();
  await capture('currency-picker');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: /^Language/ }).click();
  await capture('language-picker');
});
