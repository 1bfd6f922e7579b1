import { expect, test } from './support/fixtures';
import { createSignUpEmail, signUp } from './support/signUp';

test('1. a new sign-up shows the empty-state buttons and no sample data', async ({ app, page }) => {
  await app.launch();

  await signUp(page, createSignUpEmail());
  await page.getByRole('button', { name: 'Get started' }).click();

  await expect(page.getByRole('button', { name: 'Add your first account' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add an event' })).toBeVisible();
  await expect(page.getByText(/\$\d/)).toHaveCount(0);
});
