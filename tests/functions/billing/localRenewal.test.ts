import { randomUUID } from 'node:crypto';

import { renewSubscriptions } from '../../../dev/billing/renewSubscriptions';
import { createTestServices, createTestUser } from '../support/testUsers';
import { readSubscription } from './billingFixtures';

async function renewOverduePlan(fields = {}) {
  const email = `${randomUUID()}@example.com`;
  const { id } = await createTestUser({ email, plan: 'pro', planRenewsAtMs: 1, ...fields });
  await renewSubscriptions(
    createTestServices().firestore.collection('users').where('email', '==', email),
  );
  return readSubscription(id);
}

test('the local checkout renews an overdue plan', async () => {
  expect((await renewOverduePlan()).planRenewsAtMs).toBeGreaterThan(Date.now());
});

test('the local checkout does not renew a canceled plan', async () => {
  expect(await renewOverduePlan({ isPlanCanceled: true })).toMatchObject({ planRenewsAtMs: 1 });
});
