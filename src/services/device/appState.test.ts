import { AppState } from 'react-native';

import { phoneAppState } from './appState';

function recordTransitions(states) {
  const listener = jest.fn();
  phoneAppState.subscribe(listener);
  const [, handleChange] = jest.mocked(AppState.addEventListener).mock.lastCall;
  states.forEach(handleChange);
  return listener.mock.calls.flat();
}

test('leaving the app and returning are each reported once', () => {
  expect(recordTransitions(['inactive', 'background', 'active'])).toEqual([false, true]);
});

test('a system prompt over the app is not reported', () => {
  expect(recordTransitions(['inactive', 'active'])).toEqual([]);
});
