import { openAuthSessionAsync } from 'expo-web-browser';
import { Linking } from 'react-native';

import { phoneBrowser } from './browser';

jest.mock('expo-web-browser', () => ({
  openAuthSessionAsync: jest.fn(),
  dismissAuthSession: jest.fn(),
}));

/** Runs a session that ends as dismissed, after the app has received `linkUrl`. */
function runSessionWithLink(linkUrl: string) {
  const addEventListener = jest
    .spyOn(Linking, 'addEventListener')
    .mockReturnValue({ remove: jest.fn() });
  jest.mocked(openAuthSessionAsync).mockImplementation(async () => {
    addEventListener.mock.lastCall[1]({ url: linkUrl });
    return { type: 'dismiss' };
  });
  return phoneBrowser.openAuthSession('https://bank.example', 'kalends://return');
}

test('a redirect that arrives from another app ends the session with its URL', async () => {
  expect(await runSessionWithLink('kalends://return#code=1')).toBe('kalends://return#code=1');
});

test('an unrelated link is not taken for the redirect', async () => {
  expect(await runSessionWithLink('kalends://other')).toBeNull();
});
