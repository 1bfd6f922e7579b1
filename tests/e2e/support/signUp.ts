import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';

import { TEST_PASSWORD } from '../../../dev/seed/testLogins';

export function createSignUpEmail() {
  return `${randomUUID()}@example.com`;
}

/** Submits the Welcome screen in its sign-up mode. */
export async function signUp(page: Page, email: string, password = TEST_PASSWORD) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
  await page.getByRole('button', { name: 'Create account' }).click();
}
