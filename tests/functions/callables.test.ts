import { z } from 'zod';

import { createCallable } from '../../functions/src/core/createCallable';
import { getUserReference } from '../../functions/src/core/userDocuments';
import { createUserFunctions } from '../../functions/src/users/createUserFunctions';
import { defineCallable } from '../../src/domain/callables/defineCallable';
import { createTestServices, createTestUser, runCallable, TEST_NOW_MS } from './support/testUsers';

const services = createTestServices();
const contract = defineCallable()({ name: 'echo', inputSchema: z.object({ text: z.string() }) });
const echo = createCallable(contract, services, async ({ input }) => input.text);

function expectErrorCode(request, code) {
  return expect(request).rejects.toMatchObject({ details: { code } });
}

describe('the callable wrapper', () => {
  test('refuses a request without an ID token', () =>
    expectErrorCode(runCallable(echo, undefined, { text: 'a' }), 'common/unauthenticated'));

  test('refuses a user without a document', () =>
    expectErrorCode(runCallable(echo, 'missing', { text: 'a' }), 'common/user-deleted'));

  test('refuses a user who is being deleted', async () => {
    const user = await createTestUser({ isDeleting: true });

    await expectErrorCode(runCallable(echo, user.id, { text: 'a' }), 'common/user-deleted');
  });

  test('refuses invalid input', async () => {
    await expectErrorCode(
      runCallable(echo, (await createTestUser()).id, { text: 1 }),
      'common/invalid-input',
    );
  });

  test('hides the message of an unexpected error', async () => {
    const failing = createCallable(contract, services, () =>
      Promise.reject(new Error('Lunch 12.00')),
    );

    await expect(
      runCallable(failing, (await createTestUser()).id, { text: 'a' }),
    ).rejects.toMatchObject({ message: 'common/server-error' });
  });

  test('refuses the 61st request of a minute, and accepts one in the next', async () => {
    const user = await createTestUser();
    for (let index = 0; index < 60; index += 1) await runCallable(echo, user.id, { text: 'a' });
    const laterEcho = createCallable(
      contract,
      createTestServices(TEST_NOW_MS + 60_000),
      async ({ input }) => input.text,
    );

    await expectErrorCode(runCallable(echo, user.id, { text: 'a' }), 'common/rate-limited');
    await expect(runCallable(laterEcho, user.id, { text: 'a' })).resolves.toBe('a');
  });
});

describe('createUser', () => {
  const { createUser } = createUserFunctions(services);
  const preferences = {
    language: 'pt',
    homeCountry: 'BR',
    displayCurrency: 'BRL',
    timeZone: 'America/Sao_Paulo',
  };
  const readUser = async (userId) =>
    (await getUserReference(services.firestore, userId).get()).data();

  test('creates a Free user whatever plan the request names', async () => {
    const { uid } = await services.auth.createUser({});

    await runCallable(createUser, uid, { ...preferences, plan: 'business' });

    expect(await readUser(uid)).toMatchObject({ ...preferences, plan: 'free' });
  });

  test('leaves an existing user as it is', async () => {
    const { uid } = await services.auth.createUser({});
    await createTestUser({ id: uid, plan: 'pro' });

    await runCallable(createUser, uid, preferences);

    expect(await readUser(uid)).toMatchObject({ language: 'en', plan: 'pro' });
  });

  test('refuses a token whose Auth user is gone', () =>
    expectErrorCode(runCallable(createUser, 'deleted-user', preferences), 'common/user-deleted'));
});
