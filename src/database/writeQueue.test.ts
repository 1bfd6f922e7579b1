import { buildBudget } from '../domain/budgets/testing/buildBudget';
import { AppError } from '../domain/errors/AppError';
import { createDocument, deleteDocument, patchDocument } from '../domain/sync/writes';
import { createMemoryStorage } from './testing/createMemoryStorage';
import { killDevices, launchDevice } from './testing/launchDevice';
import { createTestServer, createTransactionWrite, TEST_ACCOUNT } from './testing/TestDevice';

afterEach(killDevices);

const LUNCH_KEY = { collection: 'transactions', id: 'lunch' };
const NEW_ACCOUNT_CHANGE = {
  label: 'Savings',
  writes: [createDocument('accounts', { ...TEST_ACCOUNT, id: 'savings' })],
  call: { name: 'createFinancialAccount', input: {}, timeoutMs: 1 },
};

async function launchOfflineDevice(server) {
  return Object.assign(await launchDevice(server), { isOnline: false });
}

async function reconnect(device) {
  device.isOnline = true;
  await device.sync();
}

/** Queues an account and a transaction in it, then has the server refuse the account. */
async function launchDeviceWithRefusedAccount(server) {
  const device = await launchOfflineDevice(server);
  await device.database.commit(NEW_ACCOUNT_CHANGE);
  await device.commit(createTransactionWrite('lunch', { accountId: 'savings' }));
  await device.commit(createTransactionWrite('unrelated'));
  device.callables = {
    call: () => Promise.reject(new AppError('common/plan-limit', { limit: 'accounts' })),
  };
  await reconnect(device);
  return device;
}

test('an offline edit is still shown after a restart', async () => {
  const device = await launchOfflineDevice(createTestServer());
  await device.commit(createTransactionWrite('lunch'));

  await device.launch();

  expect(device.listTransactions()).toMatchObject([{ id: 'lunch' }]);
});

test('1,000 queued writes reach the server in order', async () => {
  const server = createTestServer([createTransactionWrite('lunch')]);
  const device = await launchOfflineDevice(server);
  for (let index = 1; index <= 1_000; index += 1) {
    await device.commit(patchDocument('transactions', 'lunch', { amountMinor: -index }));
  }

  await device.launch();
  await reconnect(device);

  expect(server.committedOperationIds).toHaveLength(1_000);
  expect(server.findDocument(LUNCH_KEY)).toMatchObject({ amountMinor: -1_000 });
});

test('a replay after a lost response does not overwrite a later edit', async () => {
  const server = createTestServer([createTransactionWrite('lunch')]);
  const device = await launchOfflineDevice(server);
  await device.commit(patchDocument('transactions', 'lunch', { note: 'first' }));
  device.lostResponseCount = 1;
  await reconnect(device);
  server.applyWrites([patchDocument('transactions', 'lunch', { note: 'second' })]);

  await device.sync();

  expect(device.listTransactions()).toMatchObject([{ note: 'second' }]);
});

test('a phone restored from an older backup loses no new edit', async () => {
  const server = createTestServer();
  const device = await launchDevice(server);
  const backup = new Map(device.storage.values);
  await device.commit(createTransactionWrite('before-restore'));
  await device.sync();
  device.kill();
  device.storage = createMemoryStorage(backup);
  await device.launch();

  await device.commit(createTransactionWrite('after-restore'));
  await device.sync();

  expect(server.listDocuments('transactions')).toMatchObject([
    { id: 'before-restore' },
    { id: 'after-restore' },
  ]);
});

test('the rest of a batch is saved when another device deleted one of its documents', async () => {
  const server = createTestServer([createTransactionWrite('lunch')]);
  const device = await launchOfflineDevice(server);
  await device.commit(
    patchDocument('transactions', 'lunch', { note: 'late' }),
    createTransactionWrite('dinner'),
  );
  server.applyWrites([deleteDocument('transactions', 'lunch')]);

  await reconnect(device);

  expect(server.listDocuments('transactions')).toMatchObject([{ id: 'dinner' }]);
});

test('a refused operation is rolled back with its dependents, and others are sent', async () => {
  const device = await launchDeviceWithRefusedAccount(createTestServer());

  expect(Object.keys(device.snapshot.accounts)).toEqual(['checking']);
  expect(device.listTransactions()).toMatchObject([{ id: 'unrelated' }]);
});

test('the failed list survives a restart', async () => {
  const device = await launchDeviceWithRefusedAccount(createTestServer());

  await device.launch();

  expect(device.snapshot.failedOperations).toMatchObject([
    { label: 'Savings', errorCode: 'common/plan-limit', dependentLabels: ['lunch'] },
  ]);
});

test('retrying a failed operation sends its dependents too', async () => {
  const server = createTestServer();
  const device = await launchDeviceWithRefusedAccount(server);
  device.callables = { call: async () => server.applyWrites(NEW_ACCOUNT_CHANGE.writes) };

  await device.database.retryFailed(device.snapshot.failedOperations[0].id);
  await device.sync();

  expect(server.findDocument(LUNCH_KEY)).toMatchObject({ accountId: 'savings' });
  expect(device.snapshot.failedOperations).toEqual([]);
});

test('a discarded operation does not return after a restart', async () => {
  const device = await launchDeviceWithRefusedAccount(createTestServer());

  await device.database.discardFailed(device.snapshot.failedOperations[0].id);
  await device.launch();

  expect(device.snapshot).toMatchObject({ failedOperations: [], pendingCount: 0 });
});

test('an operation that the server fails five times moves to the failed list', async () => {
  const device = await launchOfflineDevice(createTestServer());
  await device.database.commit(NEW_ACCOUNT_CHANGE);
  device.callables = { call: () => Promise.reject(new AppError('common/server-error')) };

  for (let attempt = 0; attempt < 5; attempt += 1) await reconnect(device);

  expect(device.snapshot.failedOperations).toMatchObject([{ errorCode: 'common/server-error' }]);
});

test('without a valid token the queue pauses and keeps its operations', async () => {
  const server = createTestServer();
  const device = await launchOfflineDevice(server);
  await device.commit(createTransactionWrite('lunch'));
  server.commitBatch = server.getDeviceState = () =>
    Promise.reject(new AppError('common/forbidden'));

  await reconnect(device);

  expect(device.snapshot).toMatchObject({
    syncStatus: 'unauthenticated',
    pendingCount: 1,
    failedOperations: [],
  });
});

test('a write that cannot be stored is rejected and not shown', async () => {
  const device = await launchDevice(createTestServer());
  device.isStorageFull = true;

  await expect(device.commit(createTransactionWrite('lunch'))).rejects.toMatchObject({
    code: 'common/storage-failed',
  });
  expect(device.listTransactions()).toEqual([]);
});

test('a write outside its schema is rejected before it is queued', async () => {
  const device = await launchDevice(createTestServer());

  await expect(
    device.commit(createTransactionWrite('lunch', { amountMinor: 1.5 })),
  ).rejects.toMatchObject({ code: 'common/invalid-input' });
});

test('a change cancelled before its release never reaches the server', async () => {
  const server = createTestServer([createTransactionWrite('lunch')]);
  const device = await launchDevice(server);
  let releaseChange;
  const release = new Promise((resolve) => (releaseChange = resolve));
  const operationIds = await device.database.commit({
    label: '',
    writes: [deleteDocument('transactions', 'lunch')],
    release,
  });

  await device.database.cancel(operationIds);
  releaseChange();
  await device.sync();

  expect(server.committedOperationIds).toEqual([]);
  expect(device.listTransactions()).toMatchObject([{ id: 'lunch' }]);
});

test('an unreadable queued operation is reported in the failed list', async () => {
  const device = await launchOfflineDevice(createTestServer());
  await device.commit(createTransactionWrite('lunch'));
  const key = [...device.storage.values.keys()].find((candidate) =>
    candidate.includes('/operations/'),
  );
  device.storage.values.set(key, '{"formatVersion":');

  await device.launch();

  expect(device.snapshot.failedOperations).toMatchObject([{ errorCode: 'sync/unreadable-change' }]);
});

test('a refused budget does not take the expenses of its category with it', async () => {
  const server = createTestServer();
  const device = await launchOfflineDevice(server);
  await device.commit(createDocument('budgets', buildBudget({ id: 'food', category: 'food' })));
  await device.commit(createTransactionWrite('lunch', { category: 'food' }));
  jest.spyOn(server, 'commitBatch').mockRejectedValueOnce(new AppError('common/forbidden'));

  await reconnect(device);

  expect(device.snapshot.failedOperations).toMatchObject([{ label: 'food', dependentLabels: [] }]);
  expect(server.findDocument(LUNCH_KEY)).toBeDefined();
});

test('a subscriber that throws does not report a saved change as failed', async () => {
  const device = await launchOfflineDevice(createTestServer());
  device.onChange = () => {
    throw new Error('The subscriber failed');
  };

  await expect(device.commit(createTransactionWrite('lunch'))).resolves.toBeUndefined();
});
