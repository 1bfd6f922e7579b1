import { randomUUID } from 'node:crypto';

import { expireLapsedPlans } from '../../../functions/src/billing/expireLapsedPlans';
import { createTestServices, createTestUser, listUserDocuments } from '../support/testUsers';
import {
  buildConnectionDocuments,
  buildEvent,
  listPausedFlags,
  postEvent,
  readSubscription,
} from './billingFixtures';

// Far ahead, so that the periodic job of a running stack never sees these users as lapsed.
const RENEWS_AT_MS = Date.parse('2999-01-10T00:00:00Z');

function createSubscriber(fields = {}, documents = {}) {
  return createTestUser(
    { email: `${randomUUID()}@example.com`, plan: 'pro', planRenewsAtMs: RENEWS_AT_MS, ...fields },
    documents,
  );
}

/** Checks only the users with `email`, because the emulator is shared. */
function runLapse(email: string, now: string) {
  const services = createTestServices(Date.parse(now));
  return expireLapsedPlans(
    services,
    services.firestore.collection('users').where('email', '==', email),
  );
}

test.each([
  ['an unpaid plan', '2999-01-12T23:59:59Z', 'pro', {}],
  ['an unpaid plan', '2999-01-13T00:00:00Z', 'free', {}],
  ['a canceled plan', '2999-01-09T23:59:59Z', 'pro', { isPlanCanceled: true }],
  ['a canceled plan', '2999-01-10T00:00:00Z', 'free', { isPlanCanceled: true }],
])('%s due on 10 January is, at %s, %s', async (_name, now, expectedPlan, fields) => {
  const { id, email } = await createSubscriber(fields);

  await runLapse(email, now);

  expect(await readSubscription(id)).toMatchObject({ plan: expectedPlan });
});

test('a lapse pauses the connections and deletes nothing', async () => {
  const accounts = ['a', 'b', 'c', 'd', 'e', 'f'].map((id) => ({ id, source: 'manual' }));
  const { id, email } = await createSubscriber({}, { accounts, ...buildConnectionDocuments(2) });

  await runLapse(email, '2999-02-01T00:00:00Z');

  expect(await listPausedFlags(id)).toEqual([true, true]);
  expect(await listUserDocuments(id, 'accounts')).toHaveLength(6);
});

test('a renewal that arrives after the lapse restores the plan', async () => {
  const { id, email } = await createSubscriber();
  await runLapse(email, '2999-02-01T00:00:00Z');

  await postEvent(buildEvent(id, { renewsAt: '2999-02-10T00:00:00Z' }));

  expect(await readSubscription(id)).toMatchObject({ plan: 'pro' });
});

test('a lapsed user is found behind a full page of users in their grace period', async () => {
  const { id, email } = await createSubscriber({
    planRenewsAtMs: RENEWS_AT_MS + 1,
    isPlanCanceled: true,
  });
  await Promise.all(Array.from({ length: 100 }, () => createSubscriber({ email })));

  await runLapse(email, '2999-01-11T00:00:00Z');

  expect(await readSubscription(id)).toEqual({ plan: 'free' });
});
