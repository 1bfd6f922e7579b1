import { createDeletionFunctions } from '../../../functions/src/deletion/createDeletionFunctions';
import { getPendingDeletions } from '../../../functions/src/deletion/pendingDeletions';
import { createUserFunctions } from '../../../functions/src/users/createUserFunctions';
import { createConnectedUser } from '../banks/createBankUser';
import { getLocalBankGateway, setUpLocalBanks } from '../banks/localBankFixtures';
import { buildErrorMatcher } from '../support/buildErrorMatcher';
import { createTestServices, runCallable, TEST_NOW_MS } from '../support/testUsers';
import { createCompleteUser, listDescendantPaths } from './createCompleteUser';

setUpLocalBanks();

const services = createTestServices();
const { auth, firestore } = services;
const PREFERENCES = { language: 'en', homeCountry: 'US', displayCurrency: 'USD', timeZone: 'UTC' };
const NOTHING_STORED = { hasDocument: false, hasSignIn: false, paths: [] };

const cancelSubscription = jest.fn();

function createFunctions() {
  const billing = { loadProvider: () => ({ cancelSubscription }), secretNames: [] };
  return createDeletionFunctions({ ...services, banks: getLocalBankGateway(), billing });
}

function deleteUser(userId, input = { confirmation: 'DELETE' }) {
  return runCallable(createFunctions().deleteAccount, userId, input);
}

function getPendingDeletion(userId) {
  return getPendingDeletions(firestore).doc(userId);
}

function createUserDocument(userId) {
  return runCallable(createUserFunctions(services).createUser, userId, PREFERENCES);
}

async function readStoredState({ id, reference }) {
  return {
    hasDocument: (await reference.get()).exists,
    hasSignIn: (await auth.getUsers([{ uid: id }])).users.length > 0,
    paths: await listDescendantPaths(reference),
  };
}

/** Runs a deletion that dies in the second `recursiveDelete`, with one collection gone. */
async function interruptAmongCollections(userId) {
  const recursiveDelete = firestore.recursiveDelete.bind(firestore);
  jest
    .spyOn(firestore, 'recursiveDelete')
    .mockImplementationOnce(recursiveDelete)
    .mockRejectedValueOnce(new Error('Interrupted'));
  await expect(deleteUser(userId)).rejects.toMatchObject(buildErrorMatcher('common/server-error'));
}

async function interruptBeforeSignIn(userId) {
  jest.spyOn(auth, 'deleteUser').mockRejectedValueOnce(new Error('Interrupted'));
  await expect(deleteUser(userId)).rejects.toMatchObject(buildErrorMatcher('common/server-error'));
}

afterEach(() => jest.restoreAllMocks());

test('no document and no sign-in is left of a user with every entity', async () => {
  const user = await createCompleteUser();

  await deleteUser(user.id);

  expect(await readStoredState(user)).toEqual(NOTHING_STORED);
});

test('a subcollection whose parent document is missing is deleted', async () => {
  const user = await createCompleteUser();
  await user.reference.collection('undeclared/missing/children').add({ text: 'a' });

  await deleteUser(user.id);

  expect(await readStoredState(user)).toEqual(NOTHING_STORED);
});

test('in a top-level collection only the documents with the userId are deleted', async () => {
  const user = await createCompleteUser();
  const collection = firestore.collection(`undeclared-${user.id}`);
  const [, otherReference] = await Promise.all([
    collection.add({ userId: user.id }),
    collection.add({ userId: 'other' }),
  ]);

  await deleteUser(user.id);

  expect((await collection.get()).docs.map(({ id }) => id)).toEqual([otherReference.id]);
  await otherReference.delete();
});

test('another user is untouched, even when the request names them', async () => {
  const [user, otherUser] = await Promise.all([createCompleteUser(), createCompleteUser()]);
  const expected = await readStoredState(otherUser);

  await deleteUser(user.id, { confirmation: 'DELETE', userId: otherUser.id });

  expect(await readStoredState(otherUser)).toEqual(expected);
});

test('a request without the confirmation is refused', async () => {
  await expect(deleteUser('user', {})).rejects.toMatchObject(
    buildErrorMatcher('common/invalid-input'),
  );
});

test('a request without an ID token is refused', async () => {
  await expect(deleteUser(undefined)).rejects.toMatchObject(
    buildErrorMatcher('common/unauthenticated'),
  );
});

test('an interrupted deletion keeps its marker and the sign-in', async () => {
  const user = await createCompleteUser();

  await interruptAmongCollections(user.id);

  expect((await user.reference.get()).get('isDeleting')).toBe(true);
  expect(await auth.getUser(user.id)).toMatchObject({ disabled: false });
});

test.each([
  ['among the collections', interruptAmongCollections],
  ['before the sign-in is removed', interruptBeforeSignIn],
])('a deletion that dies %s finishes on retry', async (_name, interruptDeletion) => {
  const user = await createCompleteUser();
  await interruptDeletion(user.id);

  await deleteUser(user.id);

  expect(await readStoredState(user)).toEqual(NOTHING_STORED);
});

test.each([
  ['among the collections', interruptAmongCollections],
  ['before the sign-in is removed', interruptBeforeSignIn],
])('the scheduled retry finishes a deletion that died %s', async (_name, interruptDeletion) => {
  const user = await createCompleteUser();
  await interruptDeletion(user.id);
  await getPendingDeletion(user.id).update({ startedAtMs: TEST_NOW_MS - 600_000 });

  await createFunctions().deletionRetry.run({});

  expect(await readStoredState(user)).toEqual(NOTHING_STORED);
  expect((await getPendingDeletion(user.id).get()).exists).toBe(false);
});

test('the scheduled retry leaves a deletion that may still be running', async () => {
  const user = await createCompleteUser();
  await interruptAmongCollections(user.id);

  await createFunctions().deletionRetry.run({});

  expect((await user.reference.get()).exists).toBe(true);
});

test("a subscriber's provider is asked to cancel", async () => {
  const user = await createCompleteUser();
  await user.reference.collection('billingEvents').add({});

  await deleteUser(user.id);

  expect(cancelSubscription).toHaveBeenCalledWith(user.id, TEST_NOW_MS);
});

test('createUser finishes a deletion that left only the sign-in, and recreates nothing', async () => {
  const user = await createCompleteUser();
  await interruptBeforeSignIn(user.id);

  await expect(createUserDocument(user.id)).rejects.toMatchObject(
    buildErrorMatcher('common/user-deleted'),
  );

  expect(await readStoredState(user)).toEqual(NOTHING_STORED);
});

test('two devices can delete the user at the same time', async () => {
  const user = await createCompleteUser();

  await Promise.all([deleteUser(user.id), deleteUser(user.id)]);

  expect(await readStoredState(user)).toEqual(NOTHING_STORED);
});

test('a retry after a lost response succeeds and recreates nothing', async () => {
  const user = await createCompleteUser();
  await deleteUser(user.id);

  await deleteUser(user.id);

  expect(await readStoredState(user)).toEqual(NOTHING_STORED);
});

test('the consent is revoked at the bank', async () => {
  const user = await createConnectedUser('US');

  await deleteUser(user.id);

  expect(await user.customer.controls.getStatus()).toMatchObject({ activeConsentCount: 0 });
});

test('a bank that is down does not block the deletion', async () => {
  const user = await createConnectedUser('US');
  await user.customer.controls.update({ isDown: true });

  await deleteUser(user.id);

  expect(await readStoredState(user)).toEqual(NOTHING_STORED);
});
