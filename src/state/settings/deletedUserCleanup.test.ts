import { createMemoryStorage } from '../../database/testing/createMemoryStorage';
import { AppError } from '../../domain/errors/AppError';
import { useDeviceStore } from '../deviceStore';
import { registerServices } from '../serviceRegistry';
import { useSessionStore } from '../sessionStore';
import { startDeletedUserCleanup } from './deletedUserCleanup';

const QUEUE_KEY = 'kalends/users/ana/queue/1';

let services;
let stopCleanup;

async function changeSession(status, userId?) {
  useSessionStore.setState({ status, authUser: userId ? { id: userId, email: '' } : null });
  await jest.advanceTimersByTimeAsync(0);
}

function listStoredKeys() {
  return [...services.storage.values.keys()];
}

beforeEach(async () => {
  jest.useFakeTimers();
  services = {
    storage: createMemoryStorage(),
    remoteDatabase: { getDocument: jest.fn(async () => undefined) },
    notifications: { cancelAll: jest.fn(async () => undefined) },
    files: { deleteCachedFiles: jest.fn() },
    logger: { logError: jest.fn() },
  };
  await services.storage.setItem(QUEUE_KEY, '{}');
  registerServices(services);
  useSessionStore.setState({ status: 'restoring', authUser: null });
  useDeviceStore.setState({ isOnline: true, isForeground: true });
  stopCleanup = startDeletedUserCleanup();
});

afterEach(() => stopCleanup());

test('a deleted user whose sign-in was lost leaves no data, reminder or file', async () => {
  await changeSession('signedOut');

  expect(listStoredKeys()).toEqual([]);
  expect(services.notifications.cancelAll).toHaveBeenCalled();
  expect(services.files.deleteCachedFiles).toHaveBeenCalled();
});

test.each(['common/forbidden', 'common/offline', 'common/server-error'])(
  'the queue and the reminders stay when the read fails with %s',
  async (code) => {
    services.remoteDatabase.getDocument.mockRejectedValue(new AppError(code));

    await changeSession('signedOut');

    expect(listStoredKeys()).toEqual([QUEUE_KEY]);
    expect(services.notifications.cancelAll).not.toHaveBeenCalled();
  },
);

test('the check runs again when the connection returns', async () => {
  useDeviceStore.setState({ isOnline: false });
  services.remoteDatabase.getDocument.mockRejectedValueOnce(new AppError('common/offline'));
  await changeSession('signedOut');

  useDeviceStore.setState({ isOnline: true });
  await jest.advanceTimersByTimeAsync(0);

  expect(listStoredKeys()).toEqual([]);
});

test('a signed-in user without a user document keeps their data', async () => {
  await changeSession('onboarding', 'ana');

  expect(listStoredKeys()).toEqual([QUEUE_KEY]);
});

test("clearing a deleted user keeps the signed-in user's reminders", async () => {
  await changeSession('ready', 'ben');

  expect(listStoredKeys()).toEqual([]);
  expect(services.notifications.cancelAll).not.toHaveBeenCalled();
});
