import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

/** `no-passcode`: the phone has no screen lock, so there is nothing to check the user against. */
export type AuthenticationOutcome = 'success' | 'cancelled' | 'failed' | 'no-passcode';

export interface Biometrics {
  /** Shows the system's face or fingerprint prompt, which falls back to the phone's passcode. */
  authenticate(promptMessage: string): Promise<AuthenticationOutcome>;
}

export const phoneBiometrics: Biometrics = {
  async authenticate(promptMessage) {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'no-passcode';
    const result = await authenticateAsync({ promptMessage, requireConfirmation: false });
    if (result.success) return 'success';
    return result.error.endsWith('_cancel') ? 'cancelled' : 'failed';
  },
};
