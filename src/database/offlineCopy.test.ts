import { COLLECTION_NAMES } from '../domain/sync/collections';
import { deleteDocument, patchDocument } from '../domain/sync/writes';
import { OVERLAP_MS } from './pullPosition';
import { killDevices, launchDevice } from './testing/launchDevice';
import { createTestServer, createTransactionWrite, TEST_USER } from './testing/TestDevice';

afterEach(killDevices);

function createManyWrites(count, fields = {}) {
  return Array.from({ length: count }, (_, index) =>
    createTransactionWrite(`row-${index}`, fields),
  );
}

test('a new device downloads every page', async () => {
  const device = await launchDevice(createTestServer(createManyWrites(1_234)));

  expect(device.listTransactions()).toHaveLength(1_234);
  expect(device.snapshot.isHistoryLoaded).toBe(true);
});

test('the first frame has recent months and the totals of older ones', async () => {
  const device = await launchDevice(
    createTestServer([
      createTransactionWrite('old', { date: '2024-05-01' }),
      createTransactionWrite('recent'),
    ]),
  );

  await device.launch();

  expect(device.listTransactions()).toMatchObject([{ id: 'recent' }]);
  expect(device.snapshot.accountTotalsByMonth).toEqual({
    '2024-05': { checking: -100 },
    '2027-01': { checking: -100 },
  });
});

test('a write into a month that is not loaded yet adds to its total', async () => {
  const device = await launchDevice(
    createTestServer([createTransactionWrite('old', { date: '2024-05-01' })]),
  );
  await device.launch();

  await device.commit(createTransactionWrite('added', { date: '2024-05-02' }));

  expect(device.snapshot.accountTotalsByMonth['2024-05']).toEqual({ checking: -200 });
});

test('a pulled change of date clears the row from its old month', async () => {
  const server = createTestServer([createTransactionWrite('lunch', { date: '2024-05-01' })]);
  const device = await launchDevice(server);
  await device.launch();
  server.applyWrites([patchDocument('transactions', 'lunch', { date: '2027-01-02' })]);

  await device.sync();
  await device.launch();

  expect(device.snapshot.accountTotalsByMonth).toEqual({ '2027-01': { checking: -100 } });
});

test('the transactions of a deleted account are hidden', async () => {
  const server = createTestServer([createTransactionWrite('lunch')]);
  const device = await launchDevice(server);
  server.applyWrites([deleteDocument('accounts', 'checking')]);

  await device.sync();

  expect(device.listTransactions()).toEqual([]);
});

test('a write committed behind the cursor is found by the overlap', async () => {
  const server = createTestServer([createTransactionWrite('first')]);
  const device = await launchDevice(server);
  server.applyWrites([createTransactionWrite('late')], server.nowSeconds - 2);
  device.nowMs += OVERLAP_MS;

  await device.sync();

  expect(device.listTransactions()).toHaveLength(2);
});

test('once the overlap is re-read, a pull with no changes costs one read per collection', async () => {
  const server = createTestServer(createManyWrites(600));
  const device = await launchDevice(server);
  device.nowMs += OVERLAP_MS;
  await device.sync();
  await device.launch();
  device.nowMs += OVERLAP_MS;
  server.readCount = 0;

  await device.sync();

  expect(server.readCount).toBe(COLLECTION_NAMES.length);
});

test('a device clock that jumps backward does not stop changes from arriving', async () => {
  const server = createTestServer([createTransactionWrite('first')]);
  const device = await launchDevice(server);
  device.nowMs = -1e12;
  server.applyWrites([createTransactionWrite('second')]);

  await device.sync();

  expect(device.listTransactions()).toHaveLength(2);
});

test.each([
  ['partition', 'transactions/2027-01'],
  ['manifest', 'manifest'],
])('a corrupt %s is pulled again', async (_name, keyPart) => {
  const device = await launchDevice(createTestServer([createTransactionWrite('lunch')]));
  device.storage.values.set(
    [...device.storage.values.keys()].find((key) => key.includes(keyPart)),
    '[{"id":',
  );
  await device.launch();
  expect(device.snapshot.isDownloadComplete).toBe(false);

  await device.sync();

  expect(device.listTransactions()).toMatchObject([{ id: 'lunch' }]);
});

test('a large month is split into values below 2 MB and reads back whole', async () => {
  const device = await launchDevice(
    createTestServer(createManyWrites(1_000, { note: '語'.repeat(2_000) })),
  );

  await device.launch();

  expect(
    Math.max(...[...device.storage.values.values()].map((value) => Buffer.byteLength(value))),
  ).toBeLessThan(2_000_000);
  expect(device.listTransactions()).toHaveLength(1_000);
});

test('a user document that disappears reports the deletion', async () => {
  const server = createTestServer();
  const device = await launchDevice(server);
  server.eraseDocument({ collection: 'users', id: TEST_USER.id });

  await device.sync();

  expect(device.isUserDeleted).toBe(true);
});
