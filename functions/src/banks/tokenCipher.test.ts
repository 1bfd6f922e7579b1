import { decryptJson, encryptJson } from './tokenCipher';

const OLD_KEY = Buffer.alloc(32, 1).toString('base64');
const NEW_KEY = Buffer.alloc(32, 2).toString('base64');
const PATH = 'users/a/bankCredentials/1';
const TOKENS = { refreshToken: 'secret-token' };

test('a value decrypts to itself', () => {
  const encrypted = encryptJson(TOKENS, [OLD_KEY], PATH);

  expect(decryptJson(encrypted, [OLD_KEY], PATH)).toEqual(TOKENS);
});

test('equal values have different ciphertexts', () => {
  expect(encryptJson(TOKENS, [OLD_KEY], PATH)).not.toBe(encryptJson(TOKENS, [OLD_KEY], PATH));
});

test('a value encrypted before a key rotation still decrypts', () => {
  const encrypted = encryptJson(TOKENS, [OLD_KEY], PATH);

  expect(decryptJson(encrypted, [NEW_KEY, OLD_KEY], PATH)).toEqual(TOKENS);
});

test('a value whose key was removed is undefined', () => {
  const encrypted = encryptJson(TOKENS, [OLD_KEY], PATH);

  expect(decryptJson(encrypted, [NEW_KEY], PATH)).toBeUndefined();
});

test("a ciphertext copied to another user's document does not decrypt", () => {
  const encrypted = encryptJson(TOKENS, [OLD_KEY], PATH);

  expect(() => decryptJson(encrypted, [OLD_KEY], 'users/b/bankCredentials/1')).toThrow(
    'unable to authenticate data',
  );
});
