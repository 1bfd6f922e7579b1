import { seedTestLogins } from '../../dev/seed/seedTestLogins';
import { expect, test } from './support/fixtures';

test('the dev panel signs in to a test login', async ({ app, page }) => {
  await seedTestLogins();
  await app.launch({ devSettings: { isOverlayVisible: true } });

  await page.getByRole('button', { name: 'Open the dev panel' }).click();
  await page.getByRole('button', { name: 'pro@example.com' }).click();

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});
