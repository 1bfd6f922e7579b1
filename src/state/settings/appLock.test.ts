import { useDeviceStore } from '../deviceStore';
import { useDisplayPreferencesStore } from '../displayPreferencesStore';
import { registerServices } from '../serviceRegistry';
import { useSessionStore } from '../sessionStore';
import {
  setAppLockDelay,
  setAppLockEnabled,
  startAppLock,
  unlockApp,
  useAppLockStore,
} from './appLock';

let nowMs;
let stopAppLock;
const authenticate = jest.fn();
const isLocked = () => useAppLockStore.getState().isLocked;
const isEnabled = () => useDisplayPreferencesStore.getState().isAppLockEnabled;

function simulateBackgroundPeriod(durationMs) {
  useDeviceStore.setState({ isForeground: false });
  nowMs += durationMs;
  useDeviceStore.setState({ isForeground: true });
}

beforeEach(() => {
  nowMs = 1_000_000;
  authenticate.mockReset().mockResolvedValue('success');
  registerServices({
    appSwitcher: { hideContent: async () => undefined, showContent: async () => undefined },
    biometrics: { authenticate },
    clock: { getNowMs: () => nowMs },
    logger: { logError: jest.fn() },
    storage: { setItem: async () => undefined },
  });
  useAppLockStore.setState(useAppLockStore.getInitialState());
  useDeviceStore.setState({ isForeground: true });
  useSessionStore.setState({ status: 'ready' });
  useDisplayPreferencesStore.setState({ isAppLockEnabled: true, appLockDelayMinutes: 0 });
  stopAppLock = startAppLock();
});

afterEach(() => stopAppLock());

test('cancelling the prompt leaves the app locked', async () => {
  authenticate.mockResolvedValue('cancelled');

  await unlockApp();

  expect(isLocked()).toBe(true);
});

test('a failed authentication leaves the app locked and names the cause', async () => {
  authenticate.mockResolvedValue('failed');

  await expect(unlockApp()).rejects.toMatchObject({ code: 'settings/unlock-failed' });
  expect(isLocked()).toBe(true);
});

test('without a delay the app locks as it enters the background', async () => {
  await unlockApp();

  useDeviceStore.setState({ isForeground: false });

  expect(isLocked()).toBe(true);
});

test.each([
  [59_999, false],
  [60_000, true],
  [-1, true],
])(
  'with a delay of one minute, %d ms in the background gives isLocked %s',
  async (durationMs, expected) => {
    setAppLockDelay(1);
    await unlockApp();

    simulateBackgroundPeriod(durationMs);

    expect(isLocked()).toBe(expected);
  },
);

test('a passcode prompt that backgrounds the app does not lock it again', async () => {
  authenticate.mockImplementation(
    async () => (useDeviceStore.setState({ isForeground: false }), 'success'),
  );
  await unlockApp();

  useDeviceStore.setState({ isForeground: true });

  expect(isLocked()).toBe(false);
});

test('cancelling a passcode prompt does not prompt again', async () => {
  authenticate.mockImplementation(
    async () => (useDeviceStore.setState({ isForeground: false }), 'cancelled'),
  );
  await unlockApp();

  useDeviceStore.setState({ isForeground: true });

  expect(useAppLockStore.getState().isPromptDue).toBe(false);
});

test('leaving the app during the prompt in Settings locks it', async () => {
  await unlockApp();
  authenticate.mockImplementation(
    async () => (useDeviceStore.setState({ isForeground: false }), 'cancelled'),
  );

  await setAppLockEnabled(false);

  expect(isLocked()).toBe(true);
});

test('the lock stays on when the prompt for turning it off is cancelled', async () => {
  authenticate.mockResolvedValue('cancelled');

  await setAppLockEnabled(false);

  expect(isEnabled()).toBe(true);
});

test('the lock cannot be turned on without a passcode', async () => {
  authenticate.mockResolvedValue('no-passcode');

  await expect(setAppLockEnabled(true)).rejects.toMatchObject({ code: 'settings/no-passcode' });
});

test('a phone whose passcode was removed opens the app and turns the lock off', async () => {
  authenticate.mockResolvedValue('no-passcode');

  await unlockApp();

  expect([isLocked(), isEnabled()]).toEqual([false, false]);
});

test('signing in needs no second authentication', () => {
  useSessionStore.setState({ status: 'signedOut' });
  simulateBackgroundPeriod(1_000);

  useSessionStore.setState({ status: 'ready' });

  expect(isLocked()).toBe(false);
});

test('a relaunch that keeps the JavaScript state starts locked', async () => {
  await unlockApp();
  stopAppLock();
  useSessionStore.setState({ status: 'signedOut' });

  stopAppLock = startAppLock();
  useSessionStore.setState({ authUser: { id: 'ana', email: '' } });
  useSessionStore.setState({ status: 'ready' });

  expect(isLocked()).toBe(true);
});
