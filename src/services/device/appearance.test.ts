import { Appearance } from 'react-native';

import { phoneAppearance } from './appearance';

test.each([
  ['dark', 'dark'],
  ['light', 'light'],
  ['system', 'unspecified'],
])('the scheme %s is the native scheme %s', (scheme, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  phoneAppearance.setColorScheme(scheme);

  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});
