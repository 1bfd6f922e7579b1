import { applyConnectionLimit } from '../../../functions/src/banks/connectionLimit';
import { buildConnectionDocuments } from '../billing/billingFixtures';
import { createBankUser, createConnectedUser } from './createBankUser';
import { createCustomer, createLocalAccount, setUpLocalBanks } from './localBankFixtures';

setUpLocalBanks();

const PLAN_LIMIT_ERROR = {
  details: { code: 'common/plan-limit', details: { limit: 'connections' } },
};

async function listPausedIds(user) {
  return (await user.list('bankConnections'))
    .filter(({ isPaused }) => isPaused)
    .map(({ id }) => id);
}

test.each([
  ['free', 0],
  ['pro', 5],
  ['elite', 7],
  ['business', 12],
])('a %s user with %i connections cannot start another', async (plan, count) => {
  const user = await createBankUser({ plan }, buildConnectionDocuments(count));

  await expect(user.start('US')).rejects.toMatchObject(PLAN_LIMIT_ERROR);
});

test('a user at the limit can renew a connection', async () => {
  const user = await createBankUser({}, buildConnectionDocuments(5));

  await expect(user.start('US', { connectionId: 'connection-4' })).resolves.toHaveProperty('url');
});

test('of three parallel completions for the last free connection, one succeeds and two are revoked', async () => {
  const user = await createBankUser({}, buildConnectionDocuments(4));
  const customers = await Promise.all(
    ['0001', '0002', '0003'].map((last4) =>
      createCustomer('US', { accounts: [createLocalAccount({ id: last4, last4 })] }),
    ),
  );
  const responses = [
    await user.authorize(customers[0]),
    await user.authorize(customers[1]),
    await user.authorize(customers[2]),
  ];

  await Promise.allSettled(responses.map(user.complete));

  const statuses = await Promise.all(customers.map(({ controls }) => controls.getStatus()));
  expect(await user.list('bankConnections')).toHaveLength(5);
  expect(statuses.map(({ activeConsentCount }) => activeConsentCount).sort()).toEqual([0, 0, 1]);
});

test('a downgrade during the consent refuses its completion', async () => {
  const user = await createBankUser();
  const response = await user.authorize(await createCustomer('US'));
  await user.reference.update({ plan: 'free' });

  await expect(user.complete(response)).rejects.toMatchObject(PLAN_LIMIT_ERROR);
});

test('a downgrade from Elite to Pro pauses the two newest of seven connections', async () => {
  const user = await createBankUser({ plan: 'pro' }, buildConnectionDocuments(7));

  await applyConnectionLimit(user.services, user.id);

  expect(await listPausedIds(user)).toEqual(['connection-5', 'connection-6']);
});

test('disconnecting one bank resumes the oldest paused connection', async () => {
  const user = await createBankUser({ plan: 'pro' }, buildConnectionDocuments(7));
  await applyConnectionLimit(user.services, user.id);

  await user.call('bankDisconnect', { connectionId: 'connection-0' });

  expect(await listPausedIds(user)).toEqual(['connection-6']);
});

test('a Free user cannot sync until they upgrade again', async () => {
  const user = await createConnectedUser('US');
  await user.reference.update({ plan: 'free' });
  await expect(user.sync()).rejects.toMatchObject(PLAN_LIMIT_ERROR);

  await user.reference.update({ plan: 'pro' });

  expect(await user.sync()).toEqual({ addedCount: 0 });
});
