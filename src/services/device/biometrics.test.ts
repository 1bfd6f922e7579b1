import { authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';

import { phoneBiometrics } from './biometrics';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  getEnrolledLevelAsync: jest.fn(async () => 1),
  authenticateAsync: jest.fn(async () => ({ success: true })),
}));

test('a phone with only a passcode is prompted, with the passcode fallback left on', async () => {
  expect(await phoneBiometrics.authenticate('Unlock Kalends')).toBe('success');
  expect(authenticateAsync).toHaveBeenLastCalledWith({
    promptMessage: 'Unlock Kalends',
    requireConfirmation: false,
  });
});

test('a phone without a screen lock is reported as having no passcode', async () => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValueOnce(0);

  expect(await phoneBiometrics.authenticate('Unlock Kalends')).toBe('no-passcode');
});

test.each([
  ['user_cancel', 'cancelled'],
  ['system_cancel', 'cancelled'],
  ['lockout', 'failed'],
  ['not_enrolled', 'failed'],
])('the error %s gives the outcome %s', async (error, expected) => {
  jest.mocked(authenticateAsync).mockResolvedValueOnce({ success: false, error });

  expect(await phoneBiometrics.authenticate('Unlock Kalends')).toBe(expected);
});
