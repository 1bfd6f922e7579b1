import { renewSubscriptions } from '../../../dev/billing/renewSubscriptions';
import { adminFirestore } from '../../../dev/seed/emulatorAdmin';

async function renewOverduePlan(fields = {}) {
  const users = adminFirestore.collection('users');
  const reference = users.doc();
  const email = `${reference.id}@example.com`;
  await reference.set({ email, plan: 'pro', planRenewsAtMs: 1, ...fields });
  await renewSubscriptions(users.where('email', '==', email));
  return (await reference.get()).data();
}

test('the local checkout renews an overdue plan', async () => {
  expect((await renewOverduePlan()).planRenewsAtMs).toBeGreaterThan(Date.now());
});

test('the local checkout does not renew a canceled plan', async () => {
  expect(await renewOverduePlan({ isPlanCanceled: true })).toMatchObject({ planRenewsAtMs: 1 });
});
