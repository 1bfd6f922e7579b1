import { readFileSync } from 'node:fs';

import { strFromU8, unzipSync } from 'fflate';

import { createExportFunctions } from '../../../functions/src/export/createExportFunctions';
import { readUserData } from '../../../functions/src/export/readUserData';
import { COLLECTION_NAMES } from '../../../src/domain/sync/collections';
import { createConnectedUser } from '../banks/createBankUser';
import { setUpLocalBanks } from '../banks/localBankFixtures';
import { buildErrorMatcher } from '../support/buildErrorMatcher';
import { createTestServices, createTestUser, runCallable } from '../support/testUsers';
import { createCompleteUser } from './createCompleteUser';

setUpLocalBanks();

const { exportData } = createExportFunctions(createTestServices());

async function exportFiles(userId, input = {}) {
  const { base64 } = await runCallable(exportData, userId, input);
  const entries = Object.entries(unzipSync(Buffer.from(base64, 'base64')));
  return Object.fromEntries(entries.map(([path, bytes]) => [path, strFromU8(bytes)]));
}

describe('the export of a user with every entity', () => {
  let files;
  beforeAll(async () => {
    files = await exportFiles((await createCompleteUser()).id);
  });

  test.each(COLLECTION_NAMES)('has %s as JSON and as CSV', (name) => {
    expect(Object.keys(files)).toEqual(
      expect.arrayContaining([`json/${name}.json`, `csv/${name}.csv`]),
    );
  });

  test('has the calendar as .ics', () => {
    expect(files['calendar.ics']).toContain('SUMMARY:Rent');
  });

  test('has the parsed rows of a statement', () => {
    expect(JSON.parse(files['json/statementRows.json'])).toMatchObject([
      { date: '2026-12-10', description: 'Bakery', amountMinor: -450, currency: 'USD' },
    ]);
  });

  test('leaves out tombstones', () => {
    expect(JSON.parse(files['json/transactions.json'])).toMatchObject([{ id: 'lunch' }]);
  });

  test('leaves out a collection that only the server knows', () => {
    expect(JSON.stringify(files)).not.toContain('secret-token');
  });
});

test('every collection that the rules let the owner list is synced, and so exported', () => {
  const userRules = readFileSync('firestore.rules', 'utf8').split('match /users/{userId}')[1];
  const readableNames = userRules
    .split('match /')
    .slice(1)
    .filter((block) => /allow (read|list)/.test(block))
    .map((block) => block.split('/')[0]);

  expect(['users', ...readableNames].sort()).toEqual([...COLLECTION_NAMES].sort());
});

test('a bank connection is exported without its tokens', async () => {
  const user = await createConnectedUser('US');
  const [{ encryptedCredentials }] = await user.list('bankCredentials');

  const files = await exportFiles(user.id);

  expect(JSON.parse(files['json/bankConnections.json'])).toHaveLength(1);
  expect(Object.values(files).join()).not.toContain(encryptedCredentials);
});

test('a request that names another user exports only the caller', async () => {
  const [caller, otherUser] = await Promise.all([createTestUser(), createCompleteUser()]);

  const files = await exportFiles(caller.id, { userId: otherUser.id });

  expect(Object.keys(files)).toEqual(['json/users.json', 'csv/users.csv']);
  expect(JSON.parse(files['json/users.json'])).toMatchObject([{ id: caller.id }]);
});

test('an export that a deletion overtakes fails instead of being incomplete', async () => {
  const user = await createTestUser({ isDeleting: true });

  await expect(readUserData(createTestServices().firestore, user)).rejects.toMatchObject({
    code: 'common/user-deleted',
  });
});

test('a request without an ID token is refused', async () => {
  await expect(exportFiles(undefined)).rejects.toMatchObject(
    buildErrorMatcher('common/unauthenticated'),
  );
});
