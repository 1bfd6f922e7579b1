import { randomUUID } from 'node:crypto';

import { createMemoryStorage } from '../database/testing/createMemoryStorage';
import { MemoryServer } from '../database/testing/MemoryServer';
import {
  createTestServer,
  createTransactionWrite,
  TEST_USER,
} from '../database/testing/TestDevice';
import { AppError } from '../domain/errors/AppError';
import { commitUndoableWrites, commitWrites, pullChanges } from './dataActions';
import { useDataStore } from './dataStore';
import { useDeviceStore } from './deviceStore';
import { registerServices } from './serviceRegistry';
import { signOut } from './sessionActions';
import { startSession } from './sessionLifecycle';
import { useSessionStore } from './sessionStore';

const AUTH_USER = { id: TEST_USER.id, email: TEST_USER.email };
const OFFLINE_SERVER = new Proxy(
  {},
  { get: () => () => Promise.reject(new AppError('common/offline')) },
);

let storage;
let stopSession;
let reportAuthUser;
let files;
let notifications;

/** Restarts the app on the same storage. Firebase Auth reports nothing until `reportAuthUser`. */
async function launchApp(remoteDatabase, tasks = []) {
  await stopApp();
  useSessionStore.setState({ status: 'restoring' });
  registerServices({
    storage,
    remoteDatabase,
    files,
    notifications,
    auth: {
      subscribe: (listener) => ((reportAuthUser = listener), () => undefined),
      signOut: async () => reportAuthUser(null),
    },
    appState: { subscribe: () => () => undefined },
    connectivity: { subscribe: () => () => undefined },
    clock: { getNowMs: () => Date.now(), subscribe: () => () => undefined },
    locale: { getTimeZone: () => 'America/New_York', uses24HourClock: () => null },
    logger: { logError: jest.fn() },
    createId: randomUUID,
  });
  stopSession = startSession(tasks);
  await jest.advanceTimersByTimeAsync(100);
}

async function stopApp() {
  stopSession?.();
  stopSession = undefined;
  await jest.advanceTimersByTimeAsync(100);
}

async function changeAuthUser(authUser) {
  reportAuthUser(authUser);
  await jest.advanceTimersByTimeAsync(100);
}

/** Signs in online, then restarts offline and saves a transaction. */
async function queueOfflineEdit() {
  await launchApp(createTestServer());
  await changeAuthUser(AUTH_USER);
  await launchApp(OFFLINE_SERVER);
  await commitWrites('Lunch', [createTransactionWrite('lunch')]);
}

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-01-11T15:00:00Z') });
  useDeviceStore.setState({ isForeground: true });
  storage = createMemoryStorage();
  files = { deleteCachedFiles: jest.fn() };
  notifications = { cancelAll: jest.fn(async () => undefined) };
});

afterEach(stopApp);

test('an undoable change is sent as soon as the app leaves the foreground', async () => {
  const server = createTestServer();
  await launchApp(server);
  await changeAuthUser(AUTH_USER);
  await commitUndoableWrites('Lunch', [createTransactionWrite('lunch')]);

  useDeviceStore.setState({ isForeground: false });
  await jest.advanceTimersByTimeAsync(100);

  expect(server.listDocuments('transactions')).toMatchObject([{ id: 'lunch' }]);
});

test('a signed-in user opens the app offline without waiting for Firebase Auth', async () => {
  await queueOfflineEdit();

  expect(useSessionStore.getState().status).toBe('ready');
});

test('a session task that throws does not stop the next one', async () => {
  const startNextTask = jest.fn(() => () => undefined);
  const startFailingTask = () => {
    throw new Error('The task failed');
  };
  await launchApp(createTestServer(), [startFailingTask, startNextTask]);

  await changeAuthUser(AUTH_USER);

  expect(startNextTask).toHaveBeenCalledWith(AUTH_USER.id);
});

test('a user without a user document goes to onboarding', async () => {
  await launchApp(new MemoryServer());

  await changeAuthUser(AUTH_USER);

  expect(useSessionStore.getState().status).toBe('onboarding');
});

test('a first sign-in that cannot reach the server fails with its cause', async () => {
  await launchApp(OFFLINE_SERVER);

  await changeAuthUser(AUTH_USER);

  expect(useSessionStore.getState()).toMatchObject({
    status: 'failed',
    error: { code: 'common/offline' },
  });
});

test('an expired sign-in keeps the queue, which is sent after the next sign-in', async () => {
  await queueOfflineEdit();
  await changeAuthUser(null);
  const server = createTestServer();
  await launchApp(server);

  await changeAuthUser(AUTH_USER);

  expect(server.listDocuments('transactions')).toMatchObject([{ id: 'lunch' }]);
});

test('another user on the same phone neither sees nor sends the queue of the first', async () => {
  await queueOfflineEdit();
  await changeAuthUser(null);
  const otherServer = new MemoryServer();
  await launchApp(otherServer);

  await changeAuthUser({ id: 'other', email: 'other@example.com' });

  expect(useDataStore.getState()).toMatchObject({ user: null, pendingCount: 0 });
  expect(otherServer.committedOperationIds).toEqual([]);
});

test('another user signing in cancels the notifications of the first', async () => {
  await queueOfflineEdit();
  await changeAuthUser(null);
  await launchApp(new MemoryServer());

  await changeAuthUser({ id: 'other', email: 'other@example.com' });

  expect(notifications.cancelAll).toHaveBeenCalled();
});

test('signing out clears the stored data and the notifications', async () => {
  await queueOfflineEdit();

  await Promise.all([signOut(), jest.advanceTimersByTimeAsync(100)]);

  expect([...storage.values.keys()]).toEqual([]);
  expect(notifications.cancelAll).toHaveBeenCalled();
});

test('signing out deletes the cached statements and exports', async () => {
  await queueOfflineEdit();

  await Promise.all([signOut(), jest.advanceTimersByTimeAsync(100)]);

  expect(files.deleteCachedFiles).toHaveBeenCalled();
});

test('a user deleted on another device is signed out and cleared here', async () => {
  const server = createTestServer();
  await launchApp(server);
  await changeAuthUser(AUTH_USER);
  server.eraseDocument({ collection: 'users', id: TEST_USER.id });

  await Promise.all([pullChanges(), jest.advanceTimersByTimeAsync(100)]);

  expect(useSessionStore.getState().status).toBe('signedOut');
  expect([...storage.values.keys()]).toEqual([]);
});

test('today changes at local midnight while the app is open', async () => {
  jest.setSystemTime(Date.parse('2027-02-01T04:59:30Z'));
  await launchApp(OFFLINE_SERVER);
  expect(useDeviceStore.getState().today).toBe('2027-01-31');

  await jest.advanceTimersByTimeAsync(30_000);

  expect(useDeviceStore.getState().today).toBe('2027-02-01');
});
