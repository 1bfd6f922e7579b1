import { assertFails, assertSucceeds, setUpRulesEnvironment } from './rulesEnvironment';

const rules = setUpRulesEnvironment();
const PATH = 'accounts/checking';
const BALANCE = { amountMinor: 100, date: '2027-01-11', recordedAtMs: 1 };
const ACCOUNT = {
  name: 'Checking',
  institution: '',
  country: 'US',
  currency: 'USD',
  type: 'checking',
  source: 'manual',
  isBusiness: false,
  isArchived: false,
  createdAtMs: 0,
};

function createUserWithAccount(fields = {}, user = {}) {
  return rules.createUser({ user, documents: { [PATH]: { ...ACCOUNT, ...fields } } });
}

test('the owner reads, edits and archives an account', async () => {
  const { owner } = await createUserWithAccount();

  await assertSucceeds(owner.get(PATH));
  await assertSucceeds(owner.update(PATH, { name: 'Main', balance: BALANCE }));
  await assertSucceeds(owner.update(PATH, { isArchived: true }));
});

test.each(['otherUser', 'signedOut'])('%s can neither read nor edit it', async (role) => {
  const client = (await createUserWithAccount())[role];

  await assertFails(client.get(PATH));
  await assertFails(client.update(PATH, { name: 'Main' }));
});

test('the owner cannot create one', async () => {
  await assertFails((await rules.createUser()).owner.set(PATH, ACCOUNT));
});

test('the owner cannot create one over a tombstone', async () => {
  await assertFails(
    (await rules.createUser({ documents: { [PATH]: { isDeleted: true } } })).owner.set(
      PATH,
      ACCOUNT,
    ),
  );
});

test('the owner cannot restore an archived one', async () => {
  await assertFails(
    (await createUserWithAccount({ isArchived: true })).owner.update(PATH, { isArchived: false }),
  );
});

test.each([
  ['source', 'live'],
  ['connectionId', 'bank'],
  ['currency', 'EUR'],
  ['createdAtMs', 5],
])('the owner cannot change %s', async (field, value) => {
  await assertFails((await createUserWithAccount()).owner.update(PATH, { [field]: value }));
});

test('the owner cannot change a live balance', async () => {
  await assertFails(
    (await createUserWithAccount({ source: 'live' })).owner.update(PATH, { balance: BALANCE }),
  );
});

test.each([
  ['name', ''],
  ['name', 'x'.repeat(201)],
  ['type', 'wallet'],
  ['cardLast4', '12'],
  ['balance', { ...BALANCE, amountMinor: 1.5 }],
])('a malformed %s is refused', async (field, value) => {
  await assertFails((await createUserWithAccount()).owner.update(PATH, { [field]: value }));
});

test('the Business plan marks an account as business', async () => {
  await assertSucceeds(
    (await createUserWithAccount({}, { plan: 'business' })).owner.update(PATH, {
      isBusiness: true,
    }),
  );
});

test('another plan cannot mark an account as business', async () => {
  await assertFails(
    (await createUserWithAccount({}, { plan: 'elite' })).owner.update(PATH, { isBusiness: true }),
  );
});

test('after a downgrade a business account can be renamed and unmarked', async () => {
  const { owner } = await createUserWithAccount({ isBusiness: true });

  await assertSucceeds(owner.update(PATH, { name: 'Studio' }));
  await assertSucceeds(owner.update(PATH, { isBusiness: false }));
});
