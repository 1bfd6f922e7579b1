import { fireEvent, screen } from '@testing-library/react-native';

import { createDocument } from './domain/sync/writes';
import type { User } from './domain/users/user';
import { renderApp, settleApp } from './testing/renderApp';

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

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-03-15T15:00:00Z') });
});

test('a signed-out user sees the Welcome screen in the language of the device', async () => {
  await renderApp({ authUser: null, languageTag: 'pt-BR' });

  expect(screen.getByRole('button', { name: 'Criar conta' })).toBeOnTheScreen();
});

test('a signed-in user reaches the tabs in their own language', async () => {
  await renderApp({ authUser: USER, writes: [createDocument('users', USER)] });

  fireEvent.press(screen.getByRole('tab', { name: 'Menü' }));
  await settleApp();

  expect(screen.getByText('ana@example.com')).toBeOnTheScreen();
});
