import { addRefusedAccount } from '../e2e/support/addRefusedAccount';
import { test } from './support/fixtures';

test('not saved', async ({ app, page, capture }) => {
  await addRefusedAccount(app, page);
  await capture('home-not-saved');

  await app.navigate('NotSaved');
  await capture('not-saved');

  await page.getByRole('button', { name: 'Discard' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Discard' }).click();
  await capture('not-saved-empty');
});
