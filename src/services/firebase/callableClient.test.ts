import { deleteApp, initializeApp } from 'firebase/app';
import { getFunctions } from 'firebase/functions';

import { createCallableClient } from './callableClient';

const app = initializeApp({ projectId: 'demo-test' }, 'callableClient');

afterEach(() => jest.restoreAllMocks());
afterAll(() => deleteApp(app));

function callFunction() {
  const client = createCallableClient(getFunctions(app, 'http://127.0.0.1'));
  return client.call({ name: 'echo', input: {}, timeoutMs: 10_000 });
}

test('a network failure is reported as offline', async () => {
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));

  await expect(callFunction()).rejects.toMatchObject({ code: 'common/offline' });
});

test.each([
  [401, 'common/unauthenticated'],
  [404, 'common/server-error'],
  [429, 'common/rate-limited'],
  [500, 'common/server-error'],
  [503, 'common/offline'],
])('status %i from the platform is reported as %s', async (status, code) => {
  jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response('Error', { status }));

  await expect(callFunction()).rejects.toMatchObject({ code });
});

test('an error from a function keeps its code and details', async () => {
  const details = { code: 'common/plan-limit', details: { limit: 'accounts' } };
  const body = { error: { status: 'RESOURCE_EXHAUSTED', details } };
  jest.spyOn(globalThis, 'fetch').mockResolvedValue(Response.json(body, { status: 429 }));

  await expect(callFunction()).rejects.toMatchObject(details);
});
