import { GoogleSignin } from '@react-native-google-signin/google-signin';

import { createPhoneGoogleSignIn } from './createPhoneGoogleSignIn';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
}));

function signInWithResponse(response) {
  jest.mocked(GoogleSignin.signIn).mockResolvedValue(response);
  return createPhoneGoogleSignIn({ webClientId: 'web', iosClientId: 'ios' }).getIdToken();
}

test('a completed sign-in yields the ID token', async () => {
  expect(await signInWithResponse({ type: 'success', data: { idToken: 'token' } })).toBe('token');
});

test('a cancelled sign-in yields null', async () => {
  expect(await signInWithResponse({ type: 'cancelled', data: null })).toBeNull();
});

test('a sign-in without an ID token names the misconfigured setting', async () => {
  const result = signInWithResponse({ type: 'success', data: { idToken: null } });

  await expect(result).rejects.toThrow('webClientId');
});
