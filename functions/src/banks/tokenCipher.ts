import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

import { getSha256Hex } from '../core/getSha256Hex';

const ALGORITHM = 'aes-256-gcm';
const IV_LENGTH_BYTES = 12;
const AUTH_TAG_LENGTH_BYTES = 16;

/** Base64 AES-256 keys. The first encrypts; the others only decrypt, which allows rotation. */
export type EncryptionKeys = readonly [string, ...string[]];

function getKeyId(key: string): string {
  return getSha256Hex(key).slice(0, 8);
}

/**
 * Encrypts `value` as JSON. `documentPath` is authenticated with it, so a ciphertext copied to
 * another user's or connection's document does not decrypt.
 */
export function encryptJson(value: unknown, keys: EncryptionKeys, documentPath: string): string {
  const [key] = keys;
  const iv = randomBytes(IV_LENGTH_BYTES);
  const cipher = createCipheriv(ALGORITHM, Buffer.from(key, 'base64'), iv);
  cipher.setAAD(Buffer.from(documentPath));
  const ciphertext = Buffer.concat([cipher.update(JSON.stringify(value)), cipher.final()]);
  const payload = Buffer.concat([iv, cipher.getAuthTag(), ciphertext]);
  return `${getKeyId(key)}.${payload.toString('base64url')}`;
}

/** Returns `undefined` when the key is no longer in `keys`; throws when the data was altered. */
export function decryptJson<Value>(
  encrypted: string,
  keys: EncryptionKeys,
  documentPath: string,
): Value | undefined {
  const [keyId, encodedPayload = ''] = encrypted.split('.');
  const key = keys.find((candidate) => getKeyId(candidate) === keyId);
  if (!key) return undefined;

  const payload = Buffer.from(encodedPayload, 'base64url');
  const headerLength = IV_LENGTH_BYTES + AUTH_TAG_LENGTH_BYTES;
  const iv = payload.subarray(0, IV_LENGTH_BYTES);
  const decipher = createDecipheriv(ALGORITHM, Buffer.from(key, 'base64'), iv, {
    authTagLength: AUTH_TAG_LENGTH_BYTES,
  });
  decipher.setAAD(Buffer.from(documentPath));
  decipher.setAuthTag(payload.subarray(IV_LENGTH_BYTES, headerLength));
  const json = Buffer.concat([decipher.update(payload.subarray(headerLength)), decipher.final()]);
  return JSON.parse(json.toString()) as Value;
}
