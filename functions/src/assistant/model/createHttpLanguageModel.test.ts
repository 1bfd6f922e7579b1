import { json } from 'node:stream/consumers';

import { startTestServer } from '../../core/testing/startTestServer';
import { createHttpLanguageModel, loadLanguageModel } from './createHttpLanguageModel';

const REQUEST = {
  instructions: 'Answer.',
  data: { question: 'Why?' },
  responseSchema: { type: 'object' },
};
let server;

afterEach(async () => {
  await server?.stop();
  server = undefined;
});

function createCompletion(content, finishReason = 'stop') {
  return {
    status: 200,
    body: JSON.stringify({ choices: [{ finish_reason: finishReason, message: { content } }] }),
  };
}

/** Serves `responses` in order. A request without one is never answered. */
async function setUp(responses, settings = {}) {
  const requests = [];
  server = await startTestServer(async (request, response) => {
    requests.push({ headers: request.headers, body: await json(request) });
    const next = responses.shift();
    if (next) response.writeHead(next.status, next.headers).end(next.body);
  });
  const model = createHttpLanguageModel({
    url: server.url,
    model: 'small',
    retryDelayMs: 0,
    ...settings,
  });
  return { model, requests };
}

test('the request follows the chat completions protocol', async () => {
  const { model, requests } = await setUp([createCompletion('{}')], { apiKey: 'test-key' });

  await model.complete(REQUEST);

  expect(requests).toMatchObject([
    {
      headers: { authorization: 'Bearer test-key', 'content-type': 'application/json' },
      body: {
        model: 'small',
        stream: false,
        messages: [
          { role: 'system', content: 'Answer.' },
          { role: 'user', content: '{"question":"Why?"}' },
        ],
        response_format: { type: 'json_schema', json_schema: { schema: { type: 'object' } } },
      },
    },
  ]);
});

test('the content is parsed after its reasoning block', async () => {
  const { model } = await setUp([createCompletion('<think>Hm.</think>{"text":"Yes"}')]);

  expect(await model.complete(REQUEST)).toEqual({ text: 'Yes' });
});

test.each([429, 503])('status %i is retried', async (status) => {
  const { model } = await setUp([{ status }, createCompletion('{"text":"Yes"}')]);

  expect(await model.complete(REQUEST)).toEqual({ text: 'Yes' });
});

test('Retry-After replaces the default delay', async () => {
  const { model } = await setUp(
    [{ status: 429, headers: { 'retry-after': '0' } }, createCompletion('{"text":"Yes"}')],
    { retryDelayMs: 60_000 },
  );

  expect(await model.complete(REQUEST)).toEqual({ text: 'Yes' });
});

test.each(['120', 'Fri, 01 Jan 2100 00:00:00 GMT'])(
  'Retry-After "%s" exceeds the timeout, so there is no retry',
  async (retryAfter) => {
    const { model, requests } = await setUp([
      { status: 429, headers: { 'retry-after': retryAfter } },
    ]);

    await expect(model.complete(REQUEST)).rejects.toMatchObject({ status: 429 });
    expect(requests).toHaveLength(1);
  },
);

test('a second server error rejects', async () => {
  const { model } = await setUp([{ status: 500 }, { status: 500 }]);

  await expect(model.complete(REQUEST)).rejects.toMatchObject({ status: 500 });
});

test('a server that does not respond times out', async () => {
  const { model } = await setUp([], { timeoutMs: 50 });

  await expect(model.complete(REQUEST)).rejects.toMatchObject({ reason: 'timeout' });
});

test.each([
  ['a body that is not JSON', { status: 200, body: '<html>' }],
  ['no choices', { status: 200, body: '{"choices":[]}' }],
  ['empty content', createCompletion('')],
  ['truncated content', createCompletion('{}', 'length')],
])('%s rejects', async (_, response) => {
  const { model } = await setUp([response]);

  await expect(model.complete(REQUEST)).rejects.toThrow();
});

test('there is no model without CHAT_URL', () => {
  expect(loadLanguageModel({ CHAT_URL: '' })).toBeUndefined();
});
