import { randomUUID } from 'node:crypto';

import { createWebhookHeaders } from '../../../dev/billing/sendBillingEvent';
import { handleBillingWebhook } from '../../../functions/src/billing/handleBillingWebhook';
import { createTestUser, listUserDocuments } from '../support/testUsers';
import {
  buildConnectionDocuments,
  buildEvent,
  createBillingServices,
  getTestUserReference,
  listPausedFlags,
  postEvent,
  readSubscription,
} from './billingFixtures';

const RENEWS_AT_MS = Date.parse('2027-02-11T14:00:00Z');

describe('a signed event', () => {
  test('sets the plan and its renewal date', async () => {
    const { id } = await createTestUser();

    expect(await postEvent(buildEvent(id))).toEqual({ status: 200, body: { outcome: 'applied' } });
    expect(await readSubscription(id)).toEqual({ plan: 'pro', planRenewsAtMs: RENEWS_AT_MS });
  });

  test('keeps a canceled plan until the paid period ends', async () => {
    const { id } = await createTestUser({ plan: 'pro' });

    await postEvent(buildEvent(id, { type: 'subscription.canceled' }));

    expect(await readSubscription(id)).toEqual({
      plan: 'pro',
      planRenewsAtMs: RENEWS_AT_MS,
      isPlanCanceled: true,
    });
  });

  test('undoes a cancellation', async () => {
    const { id } = await createTestUser({ plan: 'pro', isPlanCanceled: true });

    await postEvent(buildEvent(id));

    expect(await readSubscription(id)).toEqual({ plan: 'pro', planRenewsAtMs: RENEWS_AT_MS });
  });

  test.each([
    ['the Free plan', { plan: 'free', renewsAt: null }],
    [
      'a period that has ended',
      { type: 'subscription.canceled', renewsAt: '2027-01-11T14:00:00Z' },
    ],
  ])('with %s makes the user Free at once', async (_name, fields) => {
    const { id } = await createTestUser({ plan: 'elite', planRenewsAtMs: RENEWS_AT_MS });

    await postEvent(buildEvent(id, fields));

    expect(await readSubscription(id)).toEqual({ plan: 'free' });
  });

  test('pauses the newest connections on a downgrade', async () => {
    const { id } = await createTestUser({ plan: 'elite' }, buildConnectionDocuments(6));

    await postEvent(buildEvent(id));

    expect(await listPausedFlags(id)).toEqual([false, false, false, false, false, true]);
  });

  test('resumes paused connections on an upgrade', async () => {
    const { id } = await createTestUser({ plan: 'pro' }, buildConnectionDocuments(1));
    await postEvent(buildEvent(id, { plan: 'free', timestamp: '2027-01-11T13:00:00Z' }));

    await postEvent(buildEvent(id));

    expect(await listPausedFlags(id)).toEqual([false]);
  });
});

describe('delivery', () => {
  test('a replayed event changes nothing', async () => {
    const { id } = await createTestUser();
    const body = buildEvent(id);
    const headers = createWebhookHeaders(body, { eventId: 'evt/1' });
    await postEvent(body, headers);
    await postEvent(buildEvent(id, { plan: 'free' }));

    expect(await postEvent(body, headers)).toEqual({ status: 200, body: { outcome: 'duplicate' } });
    expect(await readSubscription(id)).toEqual({ plan: 'free' });
  });

  test('an event older than the last applied one changes nothing', async () => {
    const { id } = await createTestUser();
    await postEvent(buildEvent(id));

    const response = await postEvent(
      buildEvent(id, { plan: 'elite', timestamp: '2027-01-11T14:59:00+01:00' }),
    );

    expect(response).toEqual({ status: 200, body: { outcome: 'outdated' } });
    expect(await readSubscription(id)).toMatchObject({ plan: 'pro' });
  });

  test('of two parallel events, the later one determines the plan', async () => {
    const { id } = await createTestUser();

    await Promise.all([
      postEvent(buildEvent(id, { plan: 'elite', timestamp: '2027-01-11T14:30:00Z' })),
      postEvent(buildEvent(id)),
    ]);

    expect(await readSubscription(id)).toMatchObject({ plan: 'elite' });
  });

  test('an event never recreates a deleted user', async () => {
    const id = randomUUID();

    expect(await postEvent(buildEvent(id))).toEqual({
      status: 200,
      body: { outcome: 'unknown-user' },
    });
    expect((await getTestUserReference(id).get()).exists).toBe(false);
    expect(await getTestUserReference(id).listCollections()).toEqual([]);
  });

  test('an event writes nothing for a user who is being deleted', async () => {
    const { id } = await createTestUser({ isDeleting: true });

    await postEvent(buildEvent(id));

    expect(await readSubscription(id)).toEqual({ plan: 'free' });
    expect(await listUserDocuments(id, 'billingEvents')).toEqual([]);
  });
});

describe('a refused request', () => {
  test.each([
    ['no signature', () => ({})],
    ['another secret', (body) => createWebhookHeaders(body, { secret: `whsec_${'A'.repeat(32)}` })],
    [
      'the signature of another body',
      (body) => createWebhookHeaders(body.replace('"pro"', '"free"')),
    ],
    [
      'the signature of another id',
      (body) => ({ ...createWebhookHeaders(body), 'webhook-id': 'other' }),
    ],
    [
      'a 10-minute-old signature',
      (body) => createWebhookHeaders(body, { sentAt: new Date(Date.now() - 600_000) }),
    ],
  ])('with %s changes nothing', async (_name, createHeaders) => {
    const { id } = await createTestUser();
    const body = buildEvent(id);

    expect(await postEvent(body, createHeaders(body))).toMatchObject({ status: 401 });
    expect(await readSubscription(id)).toEqual({ plan: 'free' });
  });

  test.each([
    ['data.plan', { plan: 'platinum' }],
    ['data.renewsAt', { renewsAt: null }],
    ['data.userId', { userId: 'first/accounts/second' }],
    ['timestamp', { timestamp: '2027-01-11 14:00' }],
    ['timestamp', { timestamp: '2027-01-12T14:00:00Z' }],
  ])('names the invalid field %s in %j', async (field, fields) => {
    expect(await postEvent(buildEvent('user', fields))).toEqual({
      status: 400,
      body: { outcome: 'invalid-event', field },
    });
  });

  test.each([
    ['is not JSON', 'plan=pro', 400],
    ['exceeds 64 KiB', ' '.repeat(65_537), 413],
  ])('has a body that %s', async (_name, body, status) => {
    expect(await postEvent(body)).toMatchObject({ status });
  });

  test('uses GET', async () => {
    expect(await handleBillingWebhook(createBillingServices(), { method: 'GET' })).toMatchObject({
      status: 405,
    });
  });

  test('can be retried when no provider is configured', async () => {
    expect(await postEvent(buildEvent('user'), undefined, createBillingServices({}))).toMatchObject(
      { status: 503 },
    );
  });
});

test('an event of an unknown type is acknowledged', async () => {
  expect(await postEvent('{"type":"invoice.paid"}')).toEqual({
    status: 200,
    body: { outcome: 'unknown-type' },
  });
});
