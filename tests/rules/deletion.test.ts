import { COLLECTION_NAMES } from '../../src/domain/sync/collections';
import { assertFails, setUpRulesEnvironment } from './rulesEnvironment';

const { createUser } = setUpRulesEnvironment();
const SUBCOLLECTION_NAMES = COLLECTION_NAMES.filter((name) => name !== 'users');

test('the owner cannot take back the deletion marker', async () => {
  const { owner } = await createUser({ user: { isDeleting: true } });

  await assertFails(owner.update('', { isDeleting: false }));
});

test('a signed-out device cannot read that the user document is gone', async () => {
  const { signedOut, runAsServer } = await createUser();
  await runAsServer((server) => server.remove(''));

  await assertFails(signedOut.get(''));
});

test('a signed-out device cannot read the document of a user who is being deleted', async () => {
  const { signedOut } = await createUser({ user: { isDeleting: true } });

  await assertFails(signedOut.get(''));
});

test('the owner cannot request a deletion by writing to pendingDeletions', async () => {
  const { owner, userId } = await createUser();

  await assertFails(owner.set(`/pendingDeletions/${userId}`, { startedAtMs: 0 }));
});

describe.each(SUBCOLLECTION_NAMES)('a tombstone in %s', (name) => {
  const path = `${name}/document`;
  const documents = { [path]: { createdAtMs: 0 } };

  test('is refused while the user is being deleted', async () => {
    const { owner } = await createUser({ user: { plan: 'business', isDeleting: true }, documents });

    await assertFails(owner.set(path, { isDeleted: true }));
  });

  test('is refused once the user document is gone', async () => {
    const { owner, runAsServer } = await createUser({ documents });
    await runAsServer((server) => server.remove(''));

    await assertFails(owner.set(path, { isDeleted: true }));
  });
});
