import { createMemoryStorage } from '../../database/testing/createMemoryStorage';
import { MemoryServer } from '../../database/testing/MemoryServer';
import { createTestServer, createTransactionWrite } from '../../database/testing/TestDevice';
import { buildBudget } from '../../domain/budgets/testing/buildBudget';
import { AppError } from '../../domain/errors/AppError';
import { createRateTable } from '../../domain/rates/testing/createRateTable';
import { createDocument, patchDocument } from '../../domain/sync/writes';
import { i18n } from '../../i18n/i18n';
import { closeActiveDatabase, openActiveDatabase } from '../activeDatabase';
import { commitWrites, pullChanges } from '../dataActions';
import { useDataStore } from '../dataStore';
import { useDeviceStore } from '../deviceStore';
import { useRatesStore } from '../rates/ratesStore';
import { useNotificationPermissionStore } from '../reminders/notificationPermission';
import { registerServices } from '../serviceRegistry';
import { startAlertMonitor } from './alertMonitor';

const serverAlert = { id: 'bank', kind: 'server', title: 'Reconnect', body: '', createdAtMs: 1 };
const otherDeviceAlert = {
  id: 'food_2027-01_80',
  kind: 'budget',
  category: 'food',
  month: '2027-01',
  thresholdPercent: 80,
  spentMinor: 165_00,
  limitMinor: 200_00,
  currency: 'USD',
  createdAtMs: 1,
};

let server;
let notifications;
let stopMonitor;
let idCount = 0;

function waitUntilSettled() {
  return jest.advanceTimersByTimeAsync(2_000);
}

function createSpendWrite(spentMinor, fields = {}) {
  return createTransactionWrite(`spend-${(idCount += 1)}`, { amountMinor: -spentMinor, ...fields });
}

async function commitChange(write) {
  await commitWrites('Change', [write]);
  await waitUntilSettled();
}

function addSpend(spentMinor, fields = {}) {
  return commitChange(createSpendWrite(spentMinor, fields));
}

async function pullWrites(...writes) {
  server.applyWrites(writes);
  void pullChanges();
  await waitUntilSettled();
}

async function launchApp() {
  await openActiveDatabase('user', () => undefined);
  stopMonitor = startAlertMonitor();
  await pullWrites();
}

async function closeApp() {
  stopMonitor();
  await closeActiveDatabase();
}

/** Adds what the rules do for alerts: one that exists cannot be created again. */
function createServer() {
  const memoryServer = createTestServer([createDocument('budgets', buildBudget())]);
  const commitBatch = memoryServer.commitBatch.bind(memoryServer);
  memoryServer.commitBatch = async (userId, batch) => {
    if (batch.writes.some((write) => write.type === 'create' && memoryServer.findDocument(write))) {
      throw new AppError('common/forbidden');
    }
    await commitBatch(userId, batch);
  };
  return memoryServer;
}

function listTitles() {
  return notifications.map(({ title }) => title);
}

beforeEach(async () => {
  await i18n.changeLanguage('en');
  jest.useFakeTimers();
  server = createServer();
  notifications = [];
  registerServices({
    storage: createMemoryStorage(),
    remoteDatabase: server,
    notifications: { showNow: async (notification) => notifications.push(notification) },
    clock: { getNowMs: () => Date.parse('2027-01-11T12:00Z') },
    logger: { logError: () => undefined },
    createId: () => `id-${(idCount += 1)}`,
  });
  useDeviceStore.setState({ today: '2027-01-11', isOnline: true });
  useRatesStore.setState({ rates: {}, isLoading: false });
  useNotificationPermissionStore.setState({ permission: 'granted' });
  await launchApp();
});

afterEach(async () => {
  await closeApp();
  jest.useRealTimers();
});

test('crossing the threshold shows a notification that opens Budgets', async () => {
  await addSpend(165_00);

  expect(notifications).toMatchObject([
    {
      title: 'Food: 83% of budget',
      body: 'You’ve spent $165.00 of $200.00 in January.',
      data: { route: 'Budgets' },
    },
  ]);
});

test('the threshold and the limit alert once each', async () => {
  for (const spentMinor of [100_00, 65_00, 20_00, 15_00, 30_00]) await addSpend(spentMinor);

  expect(listTitles()).toEqual(['Food: 83% of budget', 'Food: limit reached']);
});

test('an import that crosses both thresholds alerts once, even after a refund', async () => {
  await pullWrites(createSpendWrite(170_00), createSpendWrite(60_00));
  await addSpend(-60_00);

  expect(listTitles()).toEqual(['Food: over budget']);
});

test('a refund and a second crossing do not alert again', async () => {
  for (const spentMinor of [165_00, -100_00, 100_00]) await addSpend(spentMinor);

  expect(notifications).toHaveLength(1);
});

test('a lowered threshold does not alert again', async () => {
  await addSpend(165_00);
  await commitChange(patchDocument('budgets', 'food', { alertAtPercent: 50 }));

  expect(notifications).toHaveLength(1);
});

test('a past month never alerts', async () => {
  await addSpend(300_00, { date: '2026-12-20' });

  expect(notifications).toEqual([]);
});

test('a new month alerts again', async () => {
  await addSpend(165_00);
  useDeviceStore.setState({ today: '2027-02-01' });
  await addSpend(180_00, { date: '2027-02-01' });

  expect(listTitles()).toEqual(['Food: 83% of budget', 'Food: 90% of budget']);
});

test('a restart does not repeat an alert', async () => {
  await addSpend(165_00);
  await closeApp();
  await launchApp();

  expect(notifications).toHaveLength(1);
});

test('an alert pulled from another device is not repeated', async () => {
  await pullWrites(createSpendWrite(165_00), createDocument('alerts', otherDeviceAlert));

  expect(notifications).toEqual([]);
});

test('a device that loses the race to store an alert stays silent', async () => {
  server.applyWrites([createDocument('alerts', otherDeviceAlert)]);
  await addSpend(165_00);

  expect(notifications).toEqual([]);
  expect(useDataStore.getState().failedOperations).toEqual([]);
});

describe('an import of several pages, with a refund on the last,', () => {
  async function pullLargeImport() {
    server.listChanges = async (...request) => {
      await new Promise((resolve) => setTimeout(resolve, 700));
      return MemoryServer.prototype.listChanges.apply(server, request);
    };
    server.applyWrites(Array.from({ length: 500 }, () => createSpendWrite(1_00)));
    await pullWrites(createSpendWrite(-330_00));
    await jest.advanceTimersByTimeAsync(10_000);
  }

  test('is judged whole', async () => {
    await pullLargeImport();

    expect(listTitles()).toEqual(['Food: 85% of budget']);
  });

  test('is judged whole after a lost connection', async () => {
    server.listChanges = () => Promise.reject(new AppError('common/offline'));
    await pullWrites();
    await pullLargeImport();

    expect(listTitles()).toEqual(['Food: 85% of budget']);
  });
});

test('an unreachable server does not hold back an alert', async () => {
  server.commitBatch = () => Promise.reject(new AppError('common/offline'));
  await addSpend(165_00);

  expect(listTitles()).toEqual(['Food: 83% of budget']);
});

test('a budget waits for the rate that it needs', async () => {
  await pullWrites(createSpendWrite(250_00), createSpendWrite(-400_00, { currency: 'BRL' }));
  useRatesStore.setState({ rates: createRateTable({ BRL: 0.2 }) });
  await waitUntilSettled();

  expect(listTitles()).toEqual(['Food: 85% of budget']);
});

test('with amounts hidden, the notification has none', async () => {
  await commitChange(patchDocument('users', 'user', { areAmountsHidden: true }));
  await addSpend(165_00);

  expect(notifications).toMatchObject([{ body: 'Open Kalends to see the amounts.' }]);
});

test('without permission, the alert is only stored', async () => {
  useNotificationPermissionStore.setState({ permission: 'denied' });
  await addSpend(165_00);

  expect(notifications).toEqual([]);
  expect(server.listDocuments('alerts')).toMatchObject([{ id: 'food_2027-01_80' }]);
});

test('a server alert is raised once, across restarts', async () => {
  await pullWrites(createDocument('alerts', { ...serverAlert, topic: 'bank-connection' }));
  await closeApp();
  await launchApp();

  expect(notifications).toMatchObject([{ title: 'Reconnect', data: { route: 'BankConnections' } }]);
});

test.each(['isRaised', 'isRead'])('a server alert with %s set is not raised', async (marker) => {
  await pullWrites(createDocument('alerts', { ...serverAlert, [marker]: true }));

  expect(notifications).toEqual([]);
});
