import NetInfo from '@react-native-community/netinfo';

import { createPhoneConnectivity } from './connectivity';

test.each([
  [true, true],
  [null, true],
  [false, false],
])('isConnected %s is reported as isOnline %s', (isConnected, expected) => {
  const listener = jest.fn();
  createPhoneConnectivity().subscribe(listener);
  const [handleState] = jest.mocked(NetInfo.addEventListener).mock.lastCall;

  handleState({ isConnected, isInternetReachable: false });

  expect(listener).toHaveBeenLastCalledWith(expected);
});

test('the third-party reachability check is disabled', () => {
  createPhoneConnectivity();

  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});
