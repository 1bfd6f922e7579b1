import { revokeAllConnections } from '../../../functions/src/banks/disconnectBank';
import { syncDueConnections } from '../../../functions/src/banks/sync/syncDueConnections';
import { acquireLease, writeWithLease } from '../../../functions/src/banks/sync/syncLease';
import { BANK_COUNTRIES } from '../../../src/domain/banks/bankCountries';
import { MS_PER_DAY, MS_PER_HOUR } from '../../../src/domain/dates/day';
import { buildErrorMatcher } from '../support/buildErrorMatcher';
import { createConnectedUser } from './createBankUser';
import {
  createCustomer,
  createLocalAccount,
  createRow,
  setUpLocalBanks,
} from './localBankFixtures';

setUpLocalBanks();

const ONE_ROW = { accounts: [createLocalAccount({ transactions: [createRow()] })] };

function runSchedule(user) {
  return syncDueConnections(user.services, user.reference.collection('bankCredentials'));
}

describe.each(BANK_COUNTRIES)('a %s connection', (country) => {
  test('with an expired consent needs reauthorization, keeps its rows and alerts once', async () => {
    const user = await createConnectedUser(country, ONE_ROW, { user: { language: 'pt' } });
    await user.sync();
    await user.customer.controls.expireConsents();

    await expect(user.sync()).rejects.toMatchObject(buildErrorMatcher('banks/needs-reauth'));
    await expect(user.sync()).rejects.toMatchObject(buildErrorMatcher('banks/needs-reauth'));

    expect(await user.getConnection()).toMatchObject({ status: 'needs_reauth' });
    expect(await user.list('transactions')).toHaveLength(1);
    expect(user.services.pushSender.calls).toMatchObject([
      { userId: user.id, title: expect.stringMatching(/^Reconecte /) },
    ]);
  });

  test('syncs into the same account after reconnecting', async () => {
    const user = await createConnectedUser(country, ONE_ROW);
    await user.sync();
    await user.customer.controls.expireConsents();
    await user.sync().catch(() => undefined);
    await user.customer.setRows([createRow(), createRow({ id: 'later' })]);

    await user.connect(user.customer, { connectionId: user.connectionId });

    expect(await user.sync()).toEqual({ addedCount: 1 });
    expect(await user.list('accounts')).toHaveLength(1);
  });

  test('is revoked at the bank on disconnection, and its account becomes manual', async () => {
    const user = await createConnectedUser(country, ONE_ROW);
    await user.sync();

    expect(await user.call('bankDisconnect', { connectionId: user.connectionId })).toEqual({
      isRevokedAtBank: true,
    });

    expect(await user.customer.controls.getStatus()).toMatchObject({ activeConsentCount: 0 });
    expect(await user.getConnection()).toMatchObject({ status: 'revoked' });
    expect(await user.list('bankCredentials')).toEqual([]);
    expect(await user.list('accounts')).toMatchObject([{ source: 'manual' }]);
    expect(await user.list('transactions')).toHaveLength(1);
  });

  test('skips an account that the bank refuses and syncs the others', async () => {
    const user = await createConnectedUser(country, {
      accounts: [createLocalAccount({ id: 'closed', isForbidden: true }), ...ONE_ROW.accounts],
    });

    expect(await user.sync()).toEqual({ addedCount: 1 });
    expect(await user.getConnection()).toMatchObject({
      status: 'active',
      skippedBankAccountIds: ['closed'],
    });
  });
});

test('a rotated refresh token is stored for the next sync', async () => {
  const user = await createConnectedUser('US');
  await user.sync();
  await user.customer.controls.expireAccessTokens();
  await user.sync();
  await user.customer.controls.expireAccessTokens();

  expect(await user.sync()).toEqual({ addedCount: 0 });
});

test('an outage sets the status to error, without an alert', async () => {
  const user = await createConnectedUser('US');
  await user.customer.controls.update({ isDown: true });

  await expect(user.sync()).rejects.toMatchObject(buildErrorMatcher('banks/unavailable'));

  expect(await user.getConnection()).toMatchObject({ status: 'error' });
  expect(user.services.pushSender.calls).toEqual([]);
});

test('the schedule retries a failed connection within an hour', async () => {
  const user = await createConnectedUser('US', ONE_ROW);
  await user.customer.controls.update({ isDown: true });
  await runSchedule(user);
  await user.customer.controls.update({ isDown: false });
  user.advanceClock(MS_PER_HOUR);

  await runSchedule(user);

  expect(await user.getConnection()).toMatchObject({ status: 'active' });
  expect(await user.list('transactions')).toHaveLength(1);
});

test.each([
  [5, 0],
  [6, 1],
])('%i hours after a sync, the schedule adds %i rows', async (hourCount, rowCount) => {
  const user = await createConnectedUser('US');
  await user.sync();
  await user.customer.setRows([createRow()]);
  user.advanceClock(hourCount * MS_PER_HOUR);

  await runSchedule(user);

  expect(await user.list('transactions')).toHaveLength(rowCount);
});

test('Brazil allows three extra syncs a day', async () => {
  const user = await createConnectedUser('BR');
  await user.sync();
  await user.sync();
  await user.sync();
  await user.sync();

  await expect(user.sync()).rejects.toMatchObject(buildErrorMatcher('banks/sync-limit'));
  user.advanceClock(MS_PER_DAY);
  await user.sync();
  await expect(user.sync()).resolves.toEqual({ addedCount: 0 });
});

test('a second sync is refused while one is running', async () => {
  const user = await createConnectedUser('US');
  await acquireLease(user.services, user.id, user.connectionId);

  await expect(user.sync()).rejects.toMatchObject(buildErrorMatcher('banks/sync-in-progress'));
});

test('a running sync cannot write after a disconnection', async () => {
  const user = await createConnectedUser('US');
  const lease = await acquireLease(user.services, user.id, user.connectionId);
  await user.call('bankDisconnect', { connectionId: user.connectionId });

  await expect(writeWithLease(user.services, lease, jest.fn())).rejects.toMatchObject({
    code: 'common/not-found',
  });
});

test('a disconnection during an outage deletes the tokens and says that the bank did not confirm', async () => {
  const user = await createConnectedUser('BR');
  await user.customer.controls.update({ isDown: true });

  expect(await user.call('bankDisconnect', { connectionId: user.connectionId })).toEqual({
    isRevokedAtBank: false,
  });
  expect(await user.list('bankCredentials')).toEqual([]);
});

test("user deletion revokes one bank's consent while another bank is down", async () => {
  const user = await createConnectedUser('BR');
  const usCustomer = await createCustomer('US');
  await user.connect(usCustomer);
  await user.customer.controls.update({ isDown: true });
  await user.reference.update({ isDeleting: true });

  await revokeAllConnections(user.services, user.id);

  expect(await usCustomer.controls.getStatus()).toMatchObject({ activeConsentCount: 0 });
  expect(await user.list('bankCredentials')).toEqual([]);
});
