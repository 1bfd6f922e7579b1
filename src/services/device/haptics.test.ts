import * as ExpoHaptics from 'expo-haptics';

import { phoneHaptics } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => undefined),
  notificationAsync: jest.fn(async () => undefined),
  selectionAsync: jest.fn(async () => undefined),
}));

test.each([
  ['selection', 'selectionAsync', []],
  ['impact', 'impactAsync', ['medium']],
  ['success', 'notificationAsync', ['success']],
  ['warning', 'notificationAsync', ['warning']],
])('the effect %s calls %s with %j', (effect, functionName, expectedArguments) => {
  phoneHaptics.play(effect);

  expect(ExpoHaptics[functionName]).toHaveBeenLastCalledWith(...expectedArguments);
});
