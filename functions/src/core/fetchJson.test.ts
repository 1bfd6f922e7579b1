import { gzipSync } from 'node:zlib';

import { fetchJson } from './fetchJson';
import { isSecureUrl } from './sendHttpRequest';
import { startTestServer, type TestServer } from './testing/startTestServer';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer((request, response) => {
    const handlers: Record<string, () => void> = {
      '/echo': () => request.pipe(response),
      '/unavailable': () => response.writeHead(503).end('{}'),
      '/redirect': () => response.writeHead(302, { location: '/echo' }).end(),
      '/html': () => response.end('<html></html>'),
      '/unfinished': () => response.write('{'),
      '/disconnect': () => response.destroy(),
      '/compressed': () =>
        response.writeHead(200, { 'content-encoding': 'gzip' }).end(gzipSync(' '.repeat(100_000))),
    };
    handlers[request.url ?? '']?.();
  });
});

afterAll(() => server.stop());

test('sends the body and parses the response', async () => {
  const body = await fetchJson({
    url: `${server.url}/echo`,
    method: 'POST',
    body: '{"name":"São"}',
  });

  expect(body).toEqual({ name: 'São' });
});

test.each([
  ['/unavailable', { reason: 'status', status: 503 }],
  ['/redirect', { reason: 'redirect' }],
  ['/html', { reason: 'invalid-json' }],
  ['/disconnect', { reason: 'network' }],
])('rejects %s with %j', async (path, expectedError) => {
  await expect(fetchJson({ url: server.url + path })).rejects.toMatchObject(expectedError);
});

test('the timeout covers a body that never ends', async () => {
  const response = fetchJson({ url: `${server.url}/unfinished`, timeoutMs: 50 });

  await expect(response).rejects.toMatchObject({ reason: 'timeout' });
});

test('the size limit applies to the decompressed body', async () => {
  const response = fetchJson({ url: `${server.url}/compressed`, maxResponseBytes: 1000 });

  await expect(response).rejects.toMatchObject({ reason: 'response-too-large' });
});

test('rejects a URL that is not secure', async () => {
  await expect(fetchJson({ url: 'data:application/json,{}' })).rejects.toMatchObject({
    reason: 'invalid-url',
  });
});

test.each([
  ['https://rates.example/latest', true],
  ['http://localhost:8080/latest', true],
  ['http://rates.example/latest', false],
  ['not a url', false],
])('isSecureUrl(%s) is %s', (url, isSecure) => {
  expect(isSecureUrl(url)).toBe(isSecure);
});
