import { jest } from '@jest/globals';
import { act, render } from '@testing-library/react-native';

import { App } from '../App';
import { createMemoryStorage } from '../database/testing/createMemoryStorage';
import { MemoryServer } from '../database/testing/MemoryServer';
import { AppError } from '../domain/errors/AppError';
import type { Write } from '../domain/sync/writes';
import { systemClock } from '../services/device/clock';
import { consoleLogger } from '../services/device/logger';
import { phoneMicrophone } from '../services/device/microphone';
import type { AuthService, AuthUser } from '../services/firebase/authService';
import type { Services } from '../services/services';

interface RenderAppOptions {
  authUser: AuthUser | null;
  /** The documents on the server. */
  writes?: Write[];
  languageTag?: string;
}

/** Longer than every transition and debounce interval of the app. */
const SETTLE_DURATION_MS = 1_500;

/** Runs the pending promises and timers. Requires Jest's fake timers. */
export async function settleApp(): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(SETTLE_DURATION_MS));
}

/** Renders the app with an in-memory server and storage. Every callable fails as offline. */
export async function renderApp({
  authUser,
  writes = [],
  languageTag = 'en-US',
}: RenderAppOptions): Promise<void> {
  const server = new MemoryServer();
  server.applyWrites(writes);
  const auth: Pick<AuthService, 'subscribe'> = {
    subscribe(listener) {
      listener(authUser);
      return () => undefined;
    },
  };
  let idCount = 0;
  const services: Partial<Services> = {
    appearance: { setColorScheme: () => undefined },
    appState: { subscribe: () => () => undefined },
    auth: auth as AuthService,
    browser: {
      getLaunchUrl: async () => null,
      openAuthSession: async () => null,
      openUrl: async () => undefined,
    },
    callables: { call: () => Promise.reject(new AppError('common/offline')) },
    clock: systemClock,
    connectivity: { subscribe: () => () => undefined },
    createId: () => `id-${(idCount += 1)}`,
    haptics: { play: () => undefined },
    locale: {
      getLanguageTags: () => [languageTag],
      getRegion: () => 'US',
      getTimeZone: () => 'UTC',
      getFirstWeekday: () => null,
      uses24HourClock: () => null,
    },
    logger: consoleLogger,
    microphone: phoneMicrophone,
    notifications: {
      setChannelNames: async () => undefined,
      getPermission: async () => 'granted',
      requestPermission: async () => 'granted',
      replaceScheduled: async () => undefined,
      showNow: async () => undefined,
      cancelAll: async () => undefined,
      subscribeToTaps: () => () => undefined,
    },
    remoteDatabase: server,
    storage: createMemoryStorage(),
  };

  render(<App services={services as Services} />);
  await settleApp();
}
