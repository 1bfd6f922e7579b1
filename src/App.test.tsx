import { randomUUID } from 'node:crypto';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { createSampleData } from '../dev/seed/createSampleData';
import { App } from './App';
import { createMemoryStorage } from './database/testing/createMemoryStorage';
import { MemoryServer } from './database/testing/MemoryServer';
import { createDocument } from './domain/sync/writes';
import { TAB_NAMES } from './navigation/tabs';
import { createPhoneServices } from './services/createPhoneServices';
import { useDataStore } from './state/dataStore';

// These tests render the app with the native builds of its libraries, which browser tests never load.

jest.mock('@react-native-community/datetimepicker', () => () => null);
jest.mock('expo-audio', () => ({ RecordingPresets: { HIGH_QUALITY: {} } }));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));

const NOW_MS = Date.UTC(2027, 2, 15, 15);
const WAIT_OPTIONS = { timeout: 15_000 };
const USER = {
  id: 'user',
  email: 'user@example.com',
  authProvider: 'password',
  plan: 'business',
  language: 'en',
  homeCountry: 'US',
  displayCurrency: 'USD',
  timeZone: 'UTC',
  createdAtMs: NOW_MS,
};

jest.useFakeTimers({ now: NOW_MS });

function createSeededServer() {
  const server = new MemoryServer();
  const collections = [{ users: [USER] }, ...createSampleData(USER, NOW_MS)].flatMap(
    Object.entries,
  );
  for (const [collection, documents] of collections) {
    server.applyWrites(documents.map((document) => createDocument(collection, document)));
  }
  return server;
}

function renderApp(authUser) {
  const phoneServices = createPhoneServices();
  const services = {
    ...phoneServices,
    auth: {
      subscribe(listener) {
        listener(authUser);
        return jest.fn();
      },
    },
    createId: randomUUID,
    locale: {
      ...phoneServices.locale,
      getLanguageTags: () => ['en-US'],
      getRegion: () => 'US',
      getTimeZone: () => 'UTC',
    },
    logger: { logError: jest.fn() },
    notifications: {
      setChannelNames: async () => undefined,
      getPermission: async () => 'granted',
      replaceScheduled: async () => undefined,
      showNow: async () => undefined,
      subscribeToTaps: () => jest.fn(),
    },
    remoteDatabase: createSeededServer(),
    storage: createMemoryStorage(),
  };
  render(<App services={services} />);
  return services;
}

test('a signed-out user is offered Google sign-in', async () => {
  renderApp(null);

  expect(await screen.findByRole('button', { name: /Google/ }, WAIT_OPTIONS)).toBeOnTheScreen();
});

test.each(TAB_NAMES)('the %s tab renders the sample data without an error', async (name) => {
  const { logger } = renderApp(USER);
  await waitFor(() => expect(useDataStore.getState().isHistoryLoaded).toBe(true), WAIT_OPTIONS);

  const tab = await screen.findByRole('tab', { name }, WAIT_OPTIONS);
  await act(async () => fireEvent.press(tab));

  expect(screen.getByRole('tab', { name })).toBeSelected();
  expect(logger.logError).not.toHaveBeenCalled();
});
