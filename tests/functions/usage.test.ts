import { getUserReference } from '../../functions/src/core/userDocuments';
import { meterUsage } from '../../functions/src/usage/meterUsage';
import { RESERVATION_LIFETIME_MS, reserveUsage } from '../../functions/src/usage/usageReservations';
import {
  createTestServices,
  createTestUser,
  listUserDocuments,
  TEST_NOW_MS,
} from './support/testUsers';

const services = createTestServices();
const answer = async () => ({ result: 'answer', isCounted: true });

function createUserWithQuestionsUsed(questionsUsed, fields = {}) {
  return createTestUser(fields, {
    usageCounters: [{ id: '2027-01', voiceUsed: 0, statementsUsed: 0, questionsUsed }],
  });
}

function ask(user, requestId, { doWork = answer, input = 'question', nowMs = TEST_NOW_MS } = {}) {
  return meterUsage(
    createTestServices(nowMs),
    { userId: user.id, feature: 'questions', requestId, input },
    doWork,
  );
}

async function listQuestionCounts(user) {
  return (await listUserDocuments(user.id, 'usageCounters')).map(({ id, questionsUsed }) => [
    id,
    questionsUsed,
  ]);
}

test('at the limit the work does not run', async () => {
  const doWork = jest.fn(answer);

  await expect(
    ask(await createUserWithQuestionsUsed(3), 'fourth', { doWork }),
  ).rejects.toMatchObject({ code: 'common/plan-limit' });
  expect(doWork).not.toHaveBeenCalled();
});

test('a retry is counted once, even at the limit', async () => {
  const user = await createUserWithQuestionsUsed(2);

  await ask(user, 'third');
  await ask(user, 'third');

  expect(await listQuestionCounts(user)).toEqual([['2027-01', 3]]);
});

test('an id reused with other input is refused', async () => {
  const user = await createTestUser();
  await ask(user, 'first');

  await expect(ask(user, 'first', { input: 'another question' })).rejects.toMatchObject({
    code: 'common/invalid-input',
  });
});

test.each([
  ['fails', () => Promise.reject(new Error('failure'))],
  ['is not counted', async () => ({ result: 'refusal', isCounted: false })],
])('work that %s releases the last unit', async (_name, doWork) => {
  const user = await createUserWithQuestionsUsed(2);
  await Promise.allSettled([ask(user, 'released', { doWork })]);

  await expect(ask(user, 'third')).resolves.toBe('answer');
});

test('an abandoned reservation holds its unit until it expires', async () => {
  const user = await createUserWithQuestionsUsed(2);
  await reserveUsage(services, {
    userId: user.id,
    feature: 'questions',
    requestId: 'abandoned',
    inputHash: '',
  });

  await expect(ask(user, 'early')).rejects.toMatchObject({ code: 'common/plan-limit' });
  await expect(ask(user, 'late', { nowMs: TEST_NOW_MS + RESERVATION_LIFETIME_MS })).resolves.toBe(
    'answer',
  );
});

test('the month starts in the time zone of the user', async () => {
  const user = await createUserWithQuestionsUsed(3, { timeZone: 'Asia/Tokyo' });

  await ask(user, 'first', { nowMs: Date.parse('2027-01-31T16:00:00Z') });

  expect(await listQuestionCounts(user)).toEqual([
    ['2027-01', 3],
    ['2027-02', 1],
  ]);
});

test('changing to an earlier time zone does not move the month backward', async () => {
  const user = await createUserWithQuestionsUsed(0, { timeZone: 'Asia/Tokyo' });
  const nowMs = Date.parse('2027-01-31T16:00:00Z');
  await ask(user, 'first', { nowMs });
  await getUserReference(services.firestore, user.id).update({ timeZone: 'America/New_York' });

  await ask(user, 'second', { nowMs });

  expect(await listQuestionCounts(user)).toEqual([
    ['2027-01', 0],
    ['2027-02', 2],
  ]);
});
