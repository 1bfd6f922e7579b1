import { assertFails, assertSucceeds, setUpRulesEnvironment } from './rulesEnvironment';

const rules = setUpRulesEnvironment();

describe('the user document', () => {
  test('the owner reads it and changes a preference', async () => {
    const { owner } = await rules.createUser();

    await assertSucceeds(owner.get(''));
    await assertSucceeds(owner.update('', { language: 'ja', displayCurrency: 'JPY' }));
  });

  test.each(['otherUser', 'signedOut'])('%s can neither read nor change it', async (role) => {
    const client = (await rules.createUser())[role];

    await assertFails(client.get(''));
    await assertFails(client.update('', { language: 'ja' }));
  });

  test.each([
    ['plan', 'business'],
    ['planRenewsAtMs', 1],
    ['email', 'other@example.com'],
    ['authProvider', 'google'],
    ['createdAtMs', 1],
    ['isDeleting', true],
    ['role', 'admin'],
  ])('the owner cannot write %s', async (field, value) => {
    const { owner } = await rules.createUser();

    await assertFails(owner.update('', { [field]: value }));
  });

  test.each([
    ['language', 'xx'],
    ['homeCountry', 'USA'],
    ['displayCurrency', 'usd'],
    ['timeZone', '../zone'],
    ['firstDayOfWeek', 7],
    ['areAmountsHidden', 'yes'],
    ['updatedAt', new Date(0)],
  ])('a malformed %s is refused', async (field, value) => {
    const { owner } = await rules.createUser();

    await assertFails(owner.update('', { [field]: value }));
  });

  test('the owner cannot delete it', async () => {
    const { owner } = await rules.createUser();

    await assertFails(owner.remove(''));
  });

  test('a deleted user cannot create it again', async () => {
    const { owner, runAsServer } = await rules.createUser();
    const fields = (await owner.get('')).data();
    await runAsServer((server) => server.remove(''));

    await assertFails(owner.set('', fields));
  });
});

describe('devices', () => {
  const documents = { 'devices/phone': { sequence: 5, operationId: 'fifth' } };

  test('the owner raises the sequence', async () => {
    const { owner } = await rules.createUser({ documents });

    await assertSucceeds(owner.set('devices/phone', { sequence: 6, operationId: 'sixth' }));
  });

  test.each([
    ['a repeated sequence', { sequence: 5, operationId: 'fifth' }],
    ['an unknown field', { sequence: 6, operationId: 'sixth', name: 'Phone' }],
  ])('%s is refused', async (_name, fields) => {
    const { owner } = await rules.createUser({ documents });

    await assertFails(owner.set('devices/phone', fields));
  });

  test.each(['otherUser', 'signedOut'])('%s can neither read nor write one', async (role) => {
    const client = (await rules.createUser({ documents }))[role];

    await assertFails(client.get('devices/phone'));
    await assertFails(client.set('devices/phone', { sequence: 6, operationId: 'sixth' }));
  });

  test('no batch commits while the user is being deleted', async () => {
    const { owner } = await rules.createUser({ user: { isDeleting: true } });

    await assertFails(owner.set('devices/phone', { sequence: 1, operationId: 'first' }));
  });

  test('no batch commits after the user is deleted', async () => {
    const { owner, runAsServer } = await rules.createUser();
    await runAsServer((server) => server.remove(''));

    await assertFails(owner.set('devices/phone', { sequence: 1, operationId: 'first' }));
  });
});

describe('dismissals', () => {
  test('the owner creates and reads one', async () => {
    const { owner } = await rules.createUser();

    await assertSucceeds(owner.set('dismissals/first', { createdAtMs: 1 }));
    await assertSucceeds(owner.get('dismissals/first'));
  });

  test.each(['otherUser', 'signedOut'])('%s can neither read nor write one', async (role) => {
    const client = (await rules.createUser())[role];

    await assertFails(client.get('dismissals/first'));
    await assertFails(client.set('dismissals/first', { createdAtMs: 1 }));
  });

  test('a malformed one is refused', async () => {
    const { owner } = await rules.createUser();

    await assertFails(owner.set('dismissals/first', { createdAtMs: 'now' }));
  });
});
