import { LEASE_DURATION_MS } from '../../../functions/src/banks/sync/syncLease';
import { syncConnection } from '../../../functions/src/banks/sync/syncConnection';
import { createTombstone } from '../../../functions/src/core/userDocuments';
import { getMerchantKey } from '../../../src/domain/categories/getMerchantKey';
import { addDays, MS_PER_DAY } from '../../../src/domain/dates/day';
import { buildAccount, buildTransaction } from '../../../src/domain/testing/ledgerBuilders';
import { createConnectedUser } from './createBankUser';
import { createLocalAccount, createRow, setUpLocalBanks, TODAY } from './localBankFixtures';

setUpLocalBanks();

async function createSyncedUser(country, transactions, options = {}) {
  const user = await createConnectedUser(
    country,
    { accounts: [createLocalAccount({ transactions })] },
    options,
  );
  await user.sync();
  return user;
}

function attachTo(transactions) {
  return { accountId: 'checking', documents: { accounts: [buildAccount()], transactions } };
}

async function getOnlyTransactionReference(user) {
  const [{ id }] = await user.list('transactions');
  return user.reference.collection('transactions').doc(id);
}

test('a sync stores categorised rows and the balance', async () => {
  const user = await createSyncedUser('US', [
    createRow({ description: 'NETFLIX.COM', amountMinor: -1_799 }),
  ]);

  expect(await user.list('transactions')).toMatchObject([
    {
      date: TODAY,
      amountMinor: -1_799,
      currency: 'USD',
      category: 'subscriptions',
      source: 'live',
    },
  ]);
  expect(await user.list('accounts')).toMatchObject([
    { balance: { amountMinor: 100_000, date: TODAY } },
  ]);
});

test.each([
  [{ description: 'ZXQ 17', merchantCategoryCode: 5411 }, 'groceries'],
  [{ description: 'ZXQ 17', merchantCategoryCode: 5651, amountMinor: 900 }, 'shopping'],
  [{ description: 'NETFLIX', isCardPayment: true, amountMinor: 900 }, 'transfer'],
])('the card row %j has the category %s', async (fields, category) => {
  const user = await createConnectedUser('BR', {
    accounts: [createLocalAccount({ type: 'card', transactions: [createRow(fields)] })],
  });

  await user.sync();

  expect(await user.list('transactions')).toMatchObject([{ category }]);
});

test('a remembered merchant decides the category', async () => {
  const categoryRules = [
    { id: 'rule', merchantKey: getMerchantKey('CAFE 0231'), category: 'gifts' },
  ];

  const user = await createSyncedUser('US', [createRow()], { documents: { categoryRules } });

  expect(await user.list('transactions')).toMatchObject([{ category: 'gifts' }]);
});

test('two equal purchases on one day are two rows', async () => {
  const user = await createSyncedUser('US', [createRow({ id: 'a' })]);
  await user.customer.setRows([createRow({ id: 'a' }), createRow({ id: 'b' })]);

  expect(await user.sync()).toEqual({ addedCount: 1 });
});

test.each(['US', 'BR'])('a %s sync with nothing new rewrites no transaction', async (country) => {
  const user = await createSyncedUser(country, [createRow()]);
  const reference = await getOnlyTransactionReference(user);
  const { updateTime } = await reference.get();

  expect(await user.sync()).toEqual({ addedCount: 0 });
  expect((await reference.get()).updateTime).toEqual(updateTime);
});

test('a pending 50 that posts as 60 is one row of 60', async () => {
  const user = await createSyncedUser('US', [
    createRow({ id: 'pending', amountMinor: -5_000, isPending: true }),
  ]);
  await user.customer.setRows([createRow({ id: 'posted', amountMinor: -6_000 })]);

  await user.sync();

  expect(await user.list('transactions')).toMatchObject([{ amountMinor: -6_000 }]);
});

test('a scheduled and then executed Pix is one row', async () => {
  const user = await createSyncedUser('BR', [
    createRow({ id: 'scheduled', description: 'PIX', isPending: true }),
  ]);
  await user.customer.setRows([createRow({ id: 'executed', description: 'PIX' })]);

  await user.sync();

  expect(await user.list('transactions')).toMatchObject([{ description: 'PIX' }]);
});

test('instalments of one purchase are rows in the months that bill them', async () => {
  const transactions = [
    createRow({ id: 'a', instalment: { number: 1, count: 2, billMonth: '2027-03' } }),
    createRow({ id: 'b', instalment: { number: 2, count: 2, billMonth: '2027-04' } }),
  ];
  const user = await createConnectedUser('BR', {
    accounts: [createLocalAccount({ type: 'card', transactions })],
  });

  await user.sync();

  expect((await user.list('transactions')).map(({ date }) => date).sort()).toEqual([
    '2027-03-15',
    '2027-04-15',
  ]);
});

test("a card's balance leaves out the instalments that are dated after today", async () => {
  const transactions = [
    createRow({ id: 'a', instalment: { number: 1, count: 2, billMonth: '2027-03' } }),
    createRow({ id: 'b', instalment: { number: 2, count: 2, billMonth: '2027-04' } }),
  ];
  const user = await createConnectedUser('BR', {
    accounts: [createLocalAccount({ type: 'card', balanceMinor: -900, transactions })],
  });

  await user.sync();

  expect(await user.list('accounts')).toMatchObject([{ balance: { amountMinor: -450 } }]);
});

test('a row posted late with an earlier date still arrives', async () => {
  const user = await createSyncedUser('US', []);
  user.advanceClock(MS_PER_DAY);
  await user.customer.setRows([createRow({ date: '2027-03-05' })]);

  expect(await user.sync()).toEqual({ addedCount: 1 });
});

test("a bank's correction keeps the user's category and note", async () => {
  const user = await createSyncedUser('US', [createRow()]);
  await (await getOnlyTransactionReference(user)).update({ category: 'gifts', note: 'For Sam' });
  await user.customer.setRows([createRow({ amountMinor: -550 })]);

  await user.sync();

  expect(await user.list('transactions')).toMatchObject([
    { amountMinor: -550, category: 'gifts', note: 'For Sam' },
  ]);
});

test('a deleted row does not return', async () => {
  const user = await createSyncedUser('US', [createRow()]);
  await (await getOnlyTransactionReference(user)).set(createTombstone());

  await user.sync();

  expect(await user.list('transactions')).toEqual([]);
});

test('a manual entry and its bank row stay one transaction across syncs', async () => {
  const lunch = buildTransaction({
    date: '2027-03-12',
    amountMinor: -450,
    description: 'Lunch',
    note: 'With Sam',
  });
  const user = await createSyncedUser('US', [createRow()], attachTo([lunch]));

  await user.sync();

  expect(await user.list('transactions')).toMatchObject([
    { id: lunch.id, note: 'With Sam', importId: user.connectionId },
  ]);
});

test('attaching to an account adds only the rows that its statements lack', async () => {
  const statementRow = buildTransaction({
    date: '2027-03-10',
    amountMinor: -450,
    source: 'statement',
    importId: 'statement',
  });
  const user = await createSyncedUser(
    'US',
    [createRow({ id: 'a', date: '2027-03-11' }), createRow({ id: 'b' })],
    attachTo([statementRow]),
  );

  await user.sync();

  expect((await user.list('transactions')).map(({ date }) => date).sort()).toEqual([
    '2027-03-10',
    TODAY,
  ]);
});

test('a reconnection with new account and transaction ids duplicates nothing', async () => {
  const user = await createSyncedUser('US', [createRow({ id: 'old' })]);
  await user.customer.controls.update({
    accounts: [createLocalAccount({ id: 'renumbered', transactions: [createRow({ id: 'new' })] })],
  });
  await user.connect(user.customer, { connectionId: user.connectionId });

  await user.sync();

  expect(await user.list('transactions')).toHaveLength(1);
});

test.each([
  ['deleted', createTombstone()],
  ['archived', { ...buildAccount(), source: 'live', isArchived: true }],
])('a %s account receives no rows', async (_state, fields) => {
  const user = await createSyncedUser('US', [], attachTo([]));
  await user.reference
    .collection('accounts')
    .doc('checking')
    .set({ ...fields, connectionId: user.connectionId });
  await user.customer.setRows([createRow()]);

  expect(await user.sync()).toEqual({ addedCount: 0 });
});

test('a sync that dies midway resumes without loss or duplicates', async () => {
  const transactions = Array.from({ length: 1_700 }, (_, index) =>
    createRow({ id: `row-${index}`, date: addDays(TODAY, -(index % 300)) }),
  );
  const user = await createConnectedUser('US', {
    accounts: [createLocalAccount({ transactions })],
  });
  const { firestore } = user.services;
  const countRows = async () =>
    (await user.reference.collection('transactions').count().get()).data().count;
  // Once some rows are stored, every later commit fails, including the one that releases the lease.
  const failingFirestore = Object.create(firestore);
  failingFirestore.runTransaction = async (update) => {
    if ((await countRows()) > 0) throw new Error('The process died');
    return firestore.runTransaction(update);
  };
  await expect(
    syncConnection({ ...user.services, firestore: failingFirestore }, user.id, user.connectionId),
  ).rejects.toThrow('The process died');
  expect(await countRows()).toBeLessThan(1_700);
  user.advanceClock(LEASE_DURATION_MS);

  await user.sync();

  expect(await countRows()).toBe(1_700);
});
