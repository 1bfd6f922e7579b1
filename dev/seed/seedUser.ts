import { randomUUID } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';

import { MS_PER_DAY } from '../../src/domain/dates/day';
import { getCountryCurrency } from '../../src/domain/money/countries';
import type { User } from '../../src/domain/users/user';
import { adminAuth, adminFirestore } from './emulatorAdmin';
import type { SeedDocuments } from './seedTypes';
import { TEST_PASSWORD } from './testLogins';

const RENEWAL_DELAY_MS = 21 * MS_PER_DAY;

/** Returns a user with a unique id, on the Free plan in the US unless `fields` says otherwise. */
export function buildUser(fields: Partial<User> = {}): User {
  const { id = randomUUID(), plan = 'free', homeCountry = 'US' } = fields;
  return {
    email: `${id}@example.com`,
    authProvider: 'password',
    language: 'en',
    displayCurrency: getCountryCurrency(homeCountry),
    timeZone: 'America/New_York',
    createdAtMs: Date.now(),
    ...(plan !== 'free' && { planRenewsAtMs: Date.now() + RENEWAL_DELAY_MS }),
    ...fields,
    id,
    plan,
    homeCountry,
  };
}

function toStoredFields({ id: _id, ...fields }: { id: string }): object {
  return { ...fields, updatedAt: FieldValue.serverTimestamp() };
}

/** Writes `documents` under `users/{userId}`, bypassing the rules. */
export async function seedDocuments(userId: string, documents: SeedDocuments): Promise<void> {
  const batch = adminFirestore.batch();
  for (const [collectionPath, rows] of Object.entries(documents)) {
    for (const row of rows) {
      batch.set(
        adminFirestore.doc(`users/${userId}/${collectionPath}/${row.id}`),
        toStoredFields(row),
      );
    }
  }
  await batch.commit();
}

/** Creates an onboarded user who signs in with `user.email` and `TEST_PASSWORD`. */
export async function seedUser(user: User, documentSets: SeedDocuments[] = []): Promise<void> {
  await adminFirestore.doc(`users/${user.id}`).set(toStoredFields(user));
  for (const documents of documentSets) await seedDocuments(user.id, documents);
  await adminAuth.createUser({ uid: user.id, email: user.email, password: TEST_PASSWORD });
}
