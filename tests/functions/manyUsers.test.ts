import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { collection, getDocs, setLogLevel } from 'firebase/firestore';

import { PROJECT_ID } from '../../dev/stack/addresses';
import { createAccountFunctions } from '../../functions/src/accounts/createAccountFunctions';
import { meterUsage } from '../../functions/src/usage/meterUsage';
import { buildAccount } from '../../src/domain/testing/ledgerBuilders';
import {
  createTestServices,
  createTestUser,
  listUserDocuments,
  runCallable,
} from './support/testUsers';

const USER_COUNT = 50;
const services = createTestServices();
const { createFinancialAccount } = createAccountFunctions(services);

let environment;
let users;

/** Each Free user has one account and one question left, and asks for two of each at once. */
async function runUserRequests({ id: userId }) {
  const createAccount = (id) =>
    runCallable(createFinancialAccount, userId, buildAccount({ id, name: userId }));
  const askQuestion = (requestId) =>
    meterUsage(services, { userId, feature: 'questions', requestId, input: '' }, async () => ({
      result: null,
      isCounted: true,
    }));
  await Promise.allSettled([
    createAccount('fifth'),
    createAccount('sixth'),
    askQuestion('third'),
    askQuestion('fourth'),
  ]);
}

function listAccountsAs(reader, owner) {
  return getDocs(
    collection(
      environment.authenticatedContext(reader.id).firestore(),
      `users/${owner.id}/accounts`,
    ),
  );
}

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({ projectId: PROJECT_ID });
  const documents = {
    accounts: ['a', 'b', 'c', 'd'].map((id) => buildAccount({ id })),
    usageCounters: [{ id: '2027-01', voiceUsed: 0, statementsUsed: 0, questionsUsed: 2 }],
  };
  users = await Promise.all(
    Array.from({ length: USER_COUNT }, () => createTestUser({}, documents)),
  );
  await Promise.all(users.map(runUserRequests));
}, 300_000);

afterAll(() => environment.cleanup());

test('50 users at once each reach the account limit and no more', async () => {
  const accountLists = await Promise.all(users.map(({ id }) => listUserDocuments(id, 'accounts')));

  expect(accountLists.map((accounts) => accounts.length)).toEqual(Array(USER_COUNT).fill(5));
});

test('50 users at once each reach the question limit and no more', async () => {
  const counterLists = await Promise.all(
    users.map(({ id }) => listUserDocuments(id, 'usageCounters')),
  );

  expect(counterLists.map(([counter]) => counter.questionsUsed)).toEqual(Array(USER_COUNT).fill(3));
});

test('each user reads the account that they created', async () => {
  const snapshots = await Promise.all(users.map((user) => listAccountsAs(user, user)));

  expect(snapshots.map(({ docs }) => docs.at(-1).get('name'))).toEqual(users.map(({ id }) => id));
});

test('no user reads the accounts of the next', async () => {
  const results = await Promise.allSettled(
    users.map((user, index) => listAccountsAs(user, users[(index + 1) % USER_COUNT])),
  );

  expect(results.map(({ reason }) => reason?.code)).toEqual(
    Array(USER_COUNT).fill('permission-denied'),
  );
});
