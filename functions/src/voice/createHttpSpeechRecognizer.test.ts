import { text } from 'node:stream/consumers';

import { startTestServer } from '../core/testing/startTestServer';
import { createHttpSpeechRecognizer, loadSpeechRecognizer } from './createHttpSpeechRecognizer';

const REQUEST = { bytes: Buffer.from('audio bytes'), mimeType: 'audio/mp4', language: 'pt' };

let server;
afterEach(async () => {
  await server?.stop();
  server = undefined;
});

/** Answers each request with the next `[status, body]`, and not at all once they run out. */
async function startRecognizer(replies, settings = {}) {
  const requests = [];
  server = await startTestServer(async (request, response) => {
    const reply = replies[requests.length];
    requests.push({ headers: request.headers, body: await text(request) });
    if (reply) response.writeHead(reply[0]).end(reply[1]);
  });
  const recognizer = createHttpSpeechRecognizer({
    url: server.url,
    model: 'small',
    retryDelayMs: 0,
    ...settings,
  });
  return { recognizer, requests };
}

test('returns the trimmed text', async () => {
  const { recognizer } = await startRecognizer([[200, '{"text":" Gastei 45 reais. "}']]);

  await expect(recognizer.recognize(REQUEST)).resolves.toBe('Gastei 45 reais.');
});

test('sends the file, model and language as a form', async () => {
  const { recognizer, requests } = await startRecognizer([[200, '{"text":"a"}']]);

  await recognizer.recognize(REQUEST);

  const [{ body, headers }] = requests;
  const form = await new Response(body, {
    headers: { 'content-type': headers['content-type'] },
  }).formData();
  expect(Object.fromEntries(form)).toMatchObject({
    model: 'small',
    language: 'pt',
    response_format: 'json',
  });
  expect(form.get('file').name).toBe('recording.m4a');
  expect(await form.get('file').text()).toBe('audio bytes');
});

test('sends the key as a bearer token', async () => {
  const { recognizer, requests } = await startRecognizer([[200, '{"text":"a"}']], {
    apiKey: 'key',
  });

  await recognizer.recognize(REQUEST);

  expect(requests[0].headers.authorization).toBe('Bearer key');
});

test('the blank audio marker is silence', async () => {
  const { recognizer } = await startRecognizer([[200, '{"text":" [BLANK_AUDIO]\\n"}']]);

  await expect(recognizer.recognize(REQUEST)).resolves.toBe('');
});

test.each([429, 503])('retries after status %d', async (status) => {
  const { recognizer } = await startRecognizer([
    [status, '{}'],
    [200, '{"text":"a"}'],
  ]);

  await expect(recognizer.recognize(REQUEST)).resolves.toBe('a');
});

test.each([429, 500])('rejects after status %d twice', async (status) => {
  const { recognizer } = await startRecognizer([
    [status, '{}'],
    [status, '{}'],
  ]);

  await expect(recognizer.recognize(REQUEST)).rejects.toMatchObject({ status });
});

test('does not retry audio that the server cannot decode', async () => {
  const { recognizer, requests } = await startRecognizer([[415, '{"detail":"undecodable"}']]);

  await expect(recognizer.recognize(REQUEST)).rejects.toMatchObject({ status: 415 });
  expect(requests).toHaveLength(1);
});

test('rejects when the server does not answer in time', async () => {
  const { recognizer } = await startRecognizer([], { timeoutMs: 50 });

  await expect(recognizer.recognize(REQUEST)).rejects.toMatchObject({ reason: 'timeout' });
});

test.each([
  ['<html>', 'HttpError'],
  ['{"error":"no model"}', 'ZodError'],
])('rejects the malformed reply %s', async (body, name) => {
  const { recognizer } = await startRecognizer([[200, body]]);

  await expect(recognizer.recognize(REQUEST)).rejects.toMatchObject({ name });
});

test('there is no recognizer without SPEECH_URL', () => {
  expect(loadSpeechRecognizer({})).toBeUndefined();
});
