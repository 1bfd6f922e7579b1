import { doc, serverTimestamp, writeBatch } from 'firebase/firestore';

import { assertFails, assertSucceeds, setUpRulesEnvironment } from './rulesEnvironment';

const rules = setUpRulesEnvironment();
const PATH = 'transactions/lunch';
const ENTRY = {
  accountId: 'checking',
  date: '2027-01-11',
  amountMinor: -1200,
  currency: 'USD',
  description: 'Lunch',
  category: 'food',
  source: 'manual',
  createdAtMs: 0,
};
const IMPORTED = { ...ENTRY, source: 'statement', importId: 'december' };

function createUserWith(transaction) {
  return rules.createUser({
    documents: {
      'accounts/checking': { currency: 'USD' },
      'accounts/deleted': { isDeleted: true },
      ...(transaction && { [PATH]: transaction }),
    },
  });
}

test('the owner creates, reads, edits and deletes an entry', async () => {
  const { owner } = await createUserWith();

  await assertSucceeds(owner.set(PATH, ENTRY));
  await assertSucceeds(owner.get(PATH));
  await assertSucceeds(owner.update(PATH, { amountMinor: -1300, date: '2027-01-10' }));
  await assertSucceeds(owner.set(PATH, { isDeleted: true }));
});

test('a batch of 400 entries stays within the limit on document reads', async () => {
  const { owner, userId } = await createUserWith();
  const batch = writeBatch(owner.firestore);
  for (let index = 0; index < 400; index += 1) {
    batch.set(doc(owner.firestore, `users/${userId}/transactions/row-${index}`), {
      ...ENTRY,
      updatedAt: serverTimestamp(),
    });
  }

  await assertSucceeds(batch.commit());
});

test.each(['otherUser', 'signedOut'])('%s can neither read nor write one', async (role) => {
  const client = (await createUserWith(ENTRY))[role];

  await assertFails(client.get(PATH));
  await assertFails(client.set('transactions/new', ENTRY));
  await assertFails(client.update(PATH, { category: 'other' }));
  await assertFails(client.set(PATH, { isDeleted: true }));
});

test.each([
  ['amountMinor', 12.5],
  ['amountMinor', 1e15 + 1],
  ['date', '11/01/2027'],
  ['category', 'snacks'],
  ['description', 'x'.repeat(201)],
  ['note', 'x'.repeat(2001)],
  ['currency', 'EUR'],
  ['accountId', 'missing'],
  ['accountId', 'deleted'],
  ['unknownField', 1],
  ['updatedAt', new Date(0)],
])('an entry with a malformed %s is refused', async (field, value) => {
  await assertFails((await createUserWith()).owner.set(PATH, { ...ENTRY, [field]: value }));
});

test.each([
  ['source', 'statement'],
  ['source', 'live'],
  ['importId', 'december'],
  ['isBusiness', true],
])('a Free user cannot set %s to %s', async (field, value) => {
  const { owner } = await createUserWith(ENTRY);

  await assertFails(owner.set('transactions/new', { ...ENTRY, [field]: value }));
  await assertFails(owner.update(PATH, { [field]: value }));
});

test('the owner annotates and deletes an imported transaction', async () => {
  const { owner } = await createUserWith(IMPORTED);

  await assertSucceeds(owner.update(PATH, { category: 'groceries', note: 'Picnic' }));
  await assertSucceeds(owner.set(PATH, { isDeleted: true }));
});

test.each([
  ['amountMinor', -1],
  ['date', '2027-01-01'],
  ['description', 'Other'],
  ['source', 'manual'],
])('the owner cannot change the %s of an imported transaction', async (field, value) => {
  await assertFails((await createUserWith(IMPORTED)).owner.update(PATH, { [field]: value }));
});

test('a deleted transaction cannot be edited', async () => {
  await assertFails(
    (await createUserWith({ isDeleted: true })).owner.update(PATH, { category: 'food' }),
  );
});

test('a transaction cannot be removed without a tombstone', async () => {
  await assertFails((await createUserWith(ENTRY)).owner.remove(PATH));
});
