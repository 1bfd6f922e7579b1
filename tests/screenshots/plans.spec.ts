import { buildAccount } from '../../src/domain/testing/ledgerBuilders';
import { failCallable, seedUsage, selectPlan, subscribe } from '../e2e/support/planSteps';
import { expect, test } from './support/fixtures';

test('plans from a limit', async ({ app, page, capture }) => {
  const accounts = ['a', 'b', 'c', 'd', 'e'].map((id) => buildAccount({ id }));
  await app.open({ documents: { accounts } });
  await app.navigate('AddAccount');
  await page.getByRole('button', { name: /by hand/ }).click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await capture('upgrade-prompt');

  await page.getByRole('button', { name: 'See plans' }).click();
  await page.getByRole('radio', { name: 'Yearly' }).click();
  await capture('plans-choice');

  await page.getByRole('button', { name: 'Privacy' }).scrollIntoViewIfNeeded();
  await capture('plans-comparison');

  await subscribe(page, 'Pro');
  await capture('plans-confirmed');
});

test('plans of a subscriber', async ({ app, page, capture }) => {
  await app.open({ user: { plan: 'business' }, hasSampleData: true });
  await app.navigate('Menu');
  await app.navigate('Plans');
  await expect(page.getByRole('button', { name: 'Manage', exact: true })).toBeVisible();
  await capture('plans-subscriber');

  await selectPlan(page, 'Free');
  await page.getByText('If you switch to Free').scrollIntoViewIfNeeded();
  await capture('plans-downgrade');
});

test('plans without prices', async ({ app, page, capture }) => {
  await app.open();
  await seedUsage(app, { voiceUsed: 12, statementsUsed: 2, questionsUsed: 3 });
  await failCallable(page, 'billingOffer', 'common/not-configured');
  await app.navigate('Plans');
  await expect(page.getByText('aren’t available right now')).toBeVisible();
  await capture('plans-unavailable');

  await app.goOffline();
  await capture('plans-offline');
});
