import type { z } from 'zod';

import type { KeyValueStorage } from '../services/storage/keyValueStorage';

/** The version of the offline copy and the queue. A change to either needs a migration. */
export const FORMAT_VERSION = 1;

/** Every stored value that belongs to `userId` has a key with this prefix. */
export function getUserKeyPrefix(userId: string): string {
  return `kalends/users/${userId}/`;
}

export async function listKeys(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export async function clearUserStorage(storage: KeyValueStorage, userId: string): Promise<void> {
  await storage.multiRemove(await listKeys(storage, getUserKeyPrefix(userId)));
}

/** Returns `undefined` when `text` is absent, is not JSON or does not match `schema`. */
export function parseStoredValue<Value>(
  text: string | null,
  schema: z.ZodType<Value>,
): Value | undefined {
  try {
    return text === null ? undefined : schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}
