import { assertFails, assertSucceeds, setUpRulesEnvironment } from './rulesEnvironment';

const rules = setUpRulesEnvironment();

const SERVER_ALERT = { kind: 'server', title: 'Title', body: 'Body', createdAtMs: 0 };
const DOCUMENTS = {
  'bankConnections/a': { status: 'needs_reauth', isPaused: true },
  'bankCredentials/a': { encryptedCredentials: 'ciphertext' },
  'bankAuthorizations/a': { encryptedAuthorization: 'ciphertext' },
  'alerts/a': SERVER_ALERT,
};

function createUser() {
  return rules.createUser({ user: { plan: 'business' }, documents: DOCUMENTS });
}

test.each(['bankConnections/a', 'alerts/a'])('only its owner reads %s', async (path) => {
  const { owner, otherUser, signedOut } = await createUser();

  await assertSucceeds(owner.get(path));
  await assertFails(otherUser.get(path));
  await assertFails(signedOut.get(path));
});

test.each(['bankCredentials/a', 'bankAuthorizations/a'])(
  'not even its owner reads %s',
  async (path) => {
    const { owner } = await createUser();

    await assertFails(owner.get(path));
  },
);

test.each(['bankConnections', 'bankCredentials', 'bankAuthorizations'])(
  'the owner cannot write %s',
  async (collectionName) => {
    const { owner } = await createUser();

    await assertFails(owner.set(`${collectionName}/new`, { status: 'active' }));
    await assertFails(owner.update(`${collectionName}/a`, { isPaused: false }));
    await assertFails(owner.remove(`${collectionName}/a`));
  },
);

test('the owner cannot create or reword a server alert', async () => {
  const { owner } = await createUser();

  await assertFails(owner.set('alerts/new', SERVER_ALERT));
  await assertFails(owner.update('alerts/a', { title: 'Other' }));
});
