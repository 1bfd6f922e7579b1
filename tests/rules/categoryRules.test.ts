import { assertFails, assertSucceeds, setUpRulesEnvironment } from './rulesEnvironment';

const rules = setUpRulesEnvironment();
const PATH = 'categoryRules/rule';
const rule = { merchantKey: 'blue bottle', category: 'food', createdAtMs: 1 };
const documents = { [PATH]: rule };

test.each([
  ['read', (client) => client.get(PATH)],
  ['create', (client) => client.set('categoryRules/new', rule)],
  ['delete', (client) => client.set(PATH, { isDeleted: true })],
])('only the owner can %s a rule', async (_, runOperation) => {
  const { owner, otherUser, signedOut } = await rules.createUser({ documents });

  await assertFails(runOperation(otherUser));
  await assertFails(runOperation(signedOut));
  await assertSucceeds(runOperation(owner));
});

test('a rule cannot be removed without a tombstone', async () => {
  const { owner } = await rules.createUser({ documents });

  await assertFails(owner.remove(PATH));
});

test.each([
  ['an empty merchant', { merchantKey: '' }],
  ['a merchant of 101 characters', { merchantKey: 'a'.repeat(101) }],
  ['an unknown category', { category: 'pets' }],
  ['a creation time that is text', { createdAtMs: 'today' }],
  ['an unknown field', { plan: 'elite' }],
  ['a client timestamp', { updatedAt: new Date(0) }],
])('a rule with %s is refused', async (_, fields) => {
  const { owner } = await rules.createUser();

  await assertFails(owner.set(PATH, { ...rule, ...fields }));
});
