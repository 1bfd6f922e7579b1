import { fireEvent, render, screen } from '@testing-library/react-native';

import { App } from './App';
import { createMemoryStorage } from './database/testing/createMemoryStorage';
import { MemoryServer } from './database/testing/MemoryServer';
import { createDocument } from './domain/sync/writes';
import type { User } from './domain/users/user';
import { systemClock } from './services/device/clock';
import { consoleLogger } from './services/device/logger';
import type { AuthService, AuthUser } from './services/firebase/authService';
import type { Services } from './services/services';

// The Jest presets have no mock of this native module.
jest.mock('expo-audio', () => ({ RecordingPresets: {} }));

const USER: User = {
  id: 'ana',
  email: 'ana@example.com',
  authProvider: 'password',
  language: 'de',
  homeCountry: 'DE',
  displayCurrency: 'EUR',
  timeZone: 'Europe/Berlin',
  isTimeZoneFixed: true,
  plan: 'free',
  createdAtMs: 0,
};

// The first render of a screen transforms its imports, which takes seconds on a cold cache.
const RENDER_TIMEOUT = { timeout: 60_000 };

function renderApp(authUser: AuthUser | null) {
  const server = new MemoryServer();
  server.applyWrites([createDocument('users', USER)]);
  const auth: Partial<AuthService> = {
    subscribe(listener) {
      listener(authUser);
      return () => undefined;
    },
  };
  const services = {
    appState: { subscribe: () => () => undefined },
    auth,
    clock: systemClock,
    connectivity: { subscribe: () => () => undefined },
    createId: () => 'device',
    logger: consoleLogger,
    locale: {
      getLanguageTags: () => ['pt-BR'],
      getTimeZone: () => 'UTC',
      uses24HourClock: () => null,
    },
    notifications: {
      setChannelNames: async () => undefined,
      getPermission: async () => 'granted',
      replaceScheduled: async () => undefined,
      cancelAll: async () => undefined,
      subscribeToTaps: () => () => undefined,
    },
    remoteDatabase: server,
    storage: createMemoryStorage(),
  };
  render(<App services={services as unknown as Services} />);
}

test('a signed-out user sees the Welcome screen in the language of the device', async () => {
  renderApp(null);

  expect(
    await screen.findByRole('button', { name: 'Criar conta' }, RENDER_TIMEOUT),
  ).toBeOnTheScreen();
});

test('a signed-in user reaches the tabs in their own language', async () => {
  renderApp(USER);

  fireEvent.press(await screen.findByRole('tab', { name: 'Menü' }, RENDER_TIMEOUT));

  expect(await screen.findByText('ana@example.com', {}, RENDER_TIMEOUT)).toBeOnTheScreen();
});
