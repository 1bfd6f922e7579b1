import { randomUUID } from 'node:crypto';

import { MAX_MESSAGE_COUNT } from '../../functions/src/assistant/chatHistory';
import { createAssistantFunctions } from '../../functions/src/assistant/createAssistantFunctions';
import { MAX_DAILY_MODEL_REQUESTS } from '../../functions/src/assistant/model/reserveModelRequest';
import { SAMPLE_AGGREGATES } from '../../functions/src/assistant/testing/sampleAggregates';
import { getLocalDay } from '../../src/domain/dates/timeZone';
import {
  createTestServices,
  createTestUser,
  listUserDocuments,
  runCallable,
} from './support/testUsers';

const NET_WORTH = 'What is my net worth?';
const TODAY = getLocalDay(createTestServices().getNowMs(), 'UTC');
const UNKNOWN = 'Was October kind to me?';

async function setUp({ questionsUsed = 0, complete, chatMessages = [], serverState = [] } = {}) {
  const counter = { id: '2027-01', voiceUsed: 0, statementsUsed: 0, questionsUsed };
  const user = await createTestUser({}, { usageCounters: [counter], chatMessages, serverState });
  const functions = createAssistantFunctions({
    ...createTestServices(),
    languageModel: complete && { complete },
  });

  return {
    ask: (question, fields) =>
      runCallable(functions.assistant, user.id, {
        requestId: randomUUID(),
        question,
        previousQuestions: [],
        language: 'en',
        aggregates: SAMPLE_AGGREGATES,
        ...fields,
      }),
    clear: () => runCallable(functions.clearChat, user.id, {}),
    listMessages: async () =>
      (await listUserDocuments(user.id, 'chatMessages')).sort(
        (a, b) => a.createdAtMs - b.createdAtMs,
      ),
    getUsedCount: async () => (await listUserDocuments(user.id, 'usageCounters'))[0].questionsUsed,
  };
}

test('an answer is stored after its question and counted', async () => {
  const { ask, listMessages, getUsedCount } = await setUp();

  await ask(NET_WORTH);

  expect(await listMessages()).toMatchObject([
    { role: 'user', text: NET_WORTH },
    { role: 'assistant', replyType: 'answer', text: expect.stringContaining('$7,500.00') },
  ]);
  expect(await getUsedCount()).toBe(1);
});

test.each(['Should I buy bitcoin?', UNKNOWN])('"%s" is not counted', async (question) => {
  const { ask, getUsedCount } = await setUp();

  await ask(question);

  expect(await getUsedCount()).toBe(0);
});

test('the 4th question of a Free user is refused and stores nothing', async () => {
  const { ask, listMessages } = await setUp({ questionsUsed: 3 });

  await expect(ask(NET_WORTH)).rejects.toMatchObject({ details: { code: 'common/plan-limit' } });
  expect(await listMessages()).toEqual([]);
});

test('a retry keeps the first reply and is counted once', async () => {
  const { ask, listMessages, getUsedCount } = await setUp();
  const requestId = randomUUID();
  await ask(NET_WORTH, { requestId });

  await ask(NET_WORTH, { requestId, aggregates: { ...SAMPLE_AGGREGATES, currency: 'EUR' } });

  expect(await listMessages()).toMatchObject([{}, { text: expect.stringContaining('$7,500.00') }]);
  expect(await getUsedCount()).toBe(1);
});

test('a request with more than aggregates is refused', async () => {
  const { ask } = await setUp();

  await expect(
    ask(NET_WORTH, { aggregates: { ...SAMPLE_AGGREGATES, transactions: [] } }),
  ).rejects.toMatchObject({ details: { code: 'common/invalid-input' } });
});

test('a card number is never stored', async () => {
  const { ask, listMessages } = await setUp();

  await ask('Is 4111 1111 1111 1111 mine?');

  expect((await listMessages())[0].text).toBe('Is ••• mine?');
});

test('the model gets only the questions that the engine does not understand', async () => {
  const complete = jest.fn(async () => ({ isAnswered: true, text: 'You received {f0}.' }));
  const { ask, getUsedCount } = await setUp({ complete });

  await ask(NET_WORTH);
  await ask('Should I buy bitcoin?');
  await ask(UNKNOWN);

  expect(complete.mock.calls).toMatchObject([[{ data: { question: UNKNOWN } }]]);
  expect(await getUsedCount()).toBe(2);
});

test.each([
  ['fails', () => Promise.reject(new Error('Connection refused'))],
  ['invents an amount', async () => ({ isAnswered: true, text: 'You kept $99 of {f0}.' })],
])('nothing is counted when the model %s', async (_, complete) => {
  const { ask, listMessages, getUsedCount } = await setUp({ complete });

  await ask(UNKNOWN);

  expect(await listMessages()).toMatchObject([{}, { replyType: 'unsupported' }]);
  expect(await getUsedCount()).toBe(0);
});

test.each([
  ['today', TODAY, 1],
  ['on an earlier day', '2026-12-31', 2],
])(
  'a model request count just under the cap %s (%s) allows %i of 2 requests',
  async (_, day, expectedCallCount) => {
    const complete = jest.fn(async () => ({ isAnswered: false, text: '' }));
    const serverState = [{ id: 'modelRequests', day, requestCount: MAX_DAILY_MODEL_REQUESTS - 1 }];
    const { ask } = await setUp({ complete, serverState });

    await ask(UNKNOWN);
    await ask(UNKNOWN);

    expect(complete).toHaveBeenCalledTimes(expectedCallCount);
  },
);

test('clearing deletes every message and keeps the count', async () => {
  const { ask, clear, listMessages, getUsedCount } = await setUp();
  await ask(NET_WORTH);

  await clear();

  expect(await listMessages()).toEqual([]);
  expect(await getUsedCount()).toBe(1);
});

test('a full history drops its oldest messages', async () => {
  const chatMessages = Array.from({ length: MAX_MESSAGE_COUNT }, (_, index) => ({
    id: `old-${index}`,
    role: 'user',
    text: 'Old',
    createdAtMs: index,
  }));
  const { ask, listMessages } = await setUp({ chatMessages });

  await ask(NET_WORTH);

  const messages = await listMessages();
  expect(messages).toHaveLength(MAX_MESSAGE_COUNT);
  expect(messages[0].id).toBe('old-2');
});
