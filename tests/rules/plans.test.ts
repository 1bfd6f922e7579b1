import { deleteField } from 'firebase/firestore';

import { assertFails, assertSucceeds, setUpRulesEnvironment } from './rulesEnvironment';

const rules = setUpRulesEnvironment();
const CANCELED_SUBSCRIPTION = { plan: 'pro', planRenewsAtMs: 1, isPlanCanceled: true };

test.each([
  ['remove the renewal date', { planRenewsAtMs: deleteField() }],
  ['postpone the renewal date', { planRenewsAtMs: 2 }],
  ['undo a cancellation', { isPlanCanceled: deleteField() }],
  ['change the plan along with a preference', { plan: 'elite', language: 'pt' }],
])('a subscriber cannot %s', async (_name, fields) => {
  const { owner } = await rules.createUser({ user: CANCELED_SUBSCRIPTION });

  await assertFails(owner.update('', fields));
});

test('a subscriber can change a preference', async () => {
  const { owner } = await rules.createUser({ user: CANCELED_SUBSCRIPTION });

  await assertSucceeds(owner.update('', { language: 'pt' }));
});

test('not even the owner reads, adds or deletes a billing event', async () => {
  const { owner } = await rules.createUser({
    documents: { 'billingEvents/first': { occurredAtMs: 1 } },
  });

  await assertFails(owner.get('billingEvents/first'));
  await assertFails(owner.set('billingEvents/second', { occurredAtMs: 2 }));
  await assertFails(owner.remove('billingEvents/first'));
});
