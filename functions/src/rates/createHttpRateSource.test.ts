import { startTestServer, type TestServer } from '../core/testing/startTestServer';
import { createHttpRateSource } from './createHttpRateSource';

let server: TestServer;

afterEach(() => server.stop());

test('reads quotes from a JSON feed', async () => {
  server = await startTestServer((_request, response) =>
    response.end('{"timestamp":1800000000,"base":"USD","rates":{"BRL":5}}'),
  );

  expect(await createHttpRateSource(server.url).fetchQuotes()).toEqual([
    { code: 'USD', rateUsd: 1, sourceTimeMs: 1_800_000_000_000 },
    { code: 'BRL', rateUsd: 0.2, sourceTimeMs: 1_800_000_000_000 },
  ]);
});

test('rejects when the feed is down', async () => {
  server = await startTestServer((_request, response) => response.writeHead(500).end());

  await expect(createHttpRateSource(server.url).fetchQuotes()).rejects.toThrow('status 500');
});

test('rejects an error body that has status 200', async () => {
  server = await startTestServer((_request, response) => response.end('{"result":"error"}'));

  await expect(createHttpRateSource(server.url).fetchQuotes()).rejects.toThrow(
    'no supported shape',
  );
});
