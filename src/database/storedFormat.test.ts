import { readFileSync } from 'node:fs';

import { createDocument } from '../domain/sync/writes';
import { createMemoryStorage } from './testing/createMemoryStorage';
import { MemoryServer } from './testing/MemoryServer';
import { TestDevice } from './testing/TestDevice';

const readFixture = (name) =>
  JSON.parse(readFileSync(`tests/fixtures/version1/${name}.json`, 'utf8'));
const DOCUMENTS = readFixture('documents');

let device;
afterEach(() => device.kill());

function createServer() {
  const server = new MemoryServer();
  for (const [collection, documents] of Object.entries(DOCUMENTS)) {
    server.applyWrites(
      documents.map((document) => createDocument(collection, document)),
      1_000_001,
    );
  }
  server.nowSeconds = 1_000_001;
  return server;
}

async function openDevice(server, { storedValues = {}, isOnline = true }) {
  device = Object.assign(new TestDevice(server), {
    storage: createMemoryStorage(new Map(Object.entries(storedValues))),
    isOnline,
  });
  await device.launch();
  await device.sync();
}

function listVisibleDocuments(collection) {
  if (collection === 'users') return [device.snapshot.user];
  return collection === 'transactions'
    ? device.listTransactions()
    : Object.values(device.snapshot[collection]);
}

describe('format version 1', () => {
  test.each(Object.keys(DOCUMENTS))(
    'the Firestore documents of %s download whole',
    async (collection) => {
      await openDevice(createServer(), {});

      expect(new Set(listVisibleDocuments(collection))).toEqual(new Set(DOCUMENTS[collection]));
    },
  );

  test.each(Object.keys(DOCUMENTS))(
    'the offline copy of %s opens whole without a network',
    async (collection) => {
      const copyEntries = Object.entries(readFixture('storage')).filter(([key]) =>
        key.includes('/copy/'),
      );

      await openDevice(createServer(), {
        storedValues: Object.fromEntries(copyEntries),
        isOnline: false,
      });

      expect(new Set(listVisibleDocuments(collection))).toEqual(new Set(DOCUMENTS[collection]));
    },
  );

  test('the queue opens with its pending and failed operations', async () => {
    await openDevice(createServer(), { storedValues: readFixture('storage'), isOnline: false });

    expect(device.snapshot).toMatchObject({
      pendingCount: 5,
      accounts: { 'queued-account': { name: 'queued-account' } },
      failedOperations: [{ label: 'refused-account', errorCode: 'common/plan-limit' }],
    });
  });

  test('the queue reaches the server', async () => {
    const server = createServer();

    await openDevice(server, { storedValues: readFixture('storage') });

    expect(server.listDocuments('transactions')).toContainEqual(
      expect.objectContaining({ id: 'queued-lunch' }),
    );
    expect(server.findDocument({ collection: 'transactions', id: 'december-0' })).toMatchObject({
      note: 'Queued note',
    });
    expect(
      server.listDocuments('calendarItems').filter(({ payments }) => payments?.['2027-02-01']),
    ).toHaveLength(1);
    expect(server.listDocuments('categoryRules')).toEqual([]);
  });
});
