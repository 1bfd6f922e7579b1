import { Linking } from 'react-native';

import { phoneSystemSettings } from './systemSettings';

test('opening the app settings opens the system page of the app', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();

  await phoneSystemSettings.openAppSettings();

  expect(openSettings).toHaveBeenCalledTimes(1);
});
