import { assertFails, assertSucceeds, setUpRulesEnvironment } from './rulesEnvironment';

const rules = setUpRulesEnvironment();

describe.each(['usageCounters/2027-01', 'statements/first', 'chatMessages/first'])(
  '%s, which only the server writes',
  (path) => {
    const documents = { [path]: { value: 1 } };

    test('the owner reads it', async () => {
      await assertSucceeds((await rules.createUser({ documents })).owner.get(path));
    });

    test.each(['otherUser', 'signedOut'])('%s cannot read it', async (role) => {
      await assertFails((await rules.createUser({ documents }))[role].get(path));
    });

    test('the owner cannot create, change or delete it', async () => {
      const { owner } = await rules.createUser({ documents });

      await assertFails(owner.set(`${path}-new`, { value: 0 }));
      await assertFails(owner.update(path, { value: 0 }));
      await assertFails(owner.set(path, { isDeleted: true }));
      await assertFails(owner.remove(path));
    });
  },
);

test.each([
  'statements/first/chunks/0000',
  'usageRequests/voice-first',
  'serverState/rateLimit',
  'unknown/first',
  '/unknown/first',
])('not even the owner reads or writes %s', async (path) => {
  const { owner } = await rules.createUser({ documents: { [path]: { value: 1 } } });

  await assertFails(owner.get(path));
  await assertFails(owner.set(path, { value: 0 }));
});
