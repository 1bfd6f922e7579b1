import type { DocumentReference } from 'firebase-admin/firestore';

import { MS_PER_HOUR } from '../../../../src/domain/dates/day';
import { AppError } from '../../../../src/domain/errors/AppError';
import { getSha256Hex } from '../../core/getSha256Hex';
import type { CoreServices } from '../../core/serverServices';
import { lockActiveUser } from '../../core/userDocuments';
import { getBankCollections } from '../bankDocuments';
import type { PendingAuthorization } from '../providers/bankProvider';
import { decryptJson, encryptJson, type EncryptionKeys } from '../tokenCipher';

/** Open Finance Brasil rejects a consent that is not authorized within an hour. */
const AUTHORIZATION_LIFETIME_MS = MS_PER_HOUR;

export interface StoredAuthorization {
  institutionId: string;
  connectionId?: string;
  pending: PendingAuthorization;
}

/** The document is under the user who started the flow, so another user's `state` finds nothing. */
function getReference(
  { firestore }: CoreServices,
  userId: string,
  state: string,
): DocumentReference {
  const id = getSha256Hex(state);
  return getBankCollections(firestore, userId).authorizations.doc(id);
}

/** Also deletes the user's abandoned authorizations. */
export async function saveAuthorization(
  services: CoreServices,
  keys: EncryptionKeys,
  userId: string,
  authorization: StoredAuthorization,
): Promise<void> {
  const { firestore } = services;
  const reference = getReference(services, userId, authorization.pending.state);
  const nowMs = services.getNowMs();
  await firestore.runTransaction(async (transaction) => {
    await lockActiveUser(transaction, firestore, userId);
    const expired = await transaction.get(reference.parent.where('expiresAtMs', '<=', nowMs));
    expired.forEach((document) => transaction.delete(document.ref));
    transaction.set(reference, {
      encryptedAuthorization: encryptJson(authorization, keys, reference.path),
      expiresAtMs: nowMs + AUTHORIZATION_LIFETIME_MS,
    });
  });
}

/** Returns the authorization of `state` once; throws `banks/authorization-expired` otherwise. */
export async function consumeAuthorization(
  services: CoreServices,
  keys: EncryptionKeys,
  userId: string,
  state: string,
): Promise<StoredAuthorization> {
  const reference = getReference(services, userId, state);
  const stored = await services.firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(reference);
    if (snapshot.exists) transaction.delete(reference);
    return snapshot.data();
  });
  const authorization =
    stored && stored.expiresAtMs > services.getNowMs()
      ? decryptJson<StoredAuthorization>(stored.encryptedAuthorization, keys, reference.path)
      : undefined;
  if (!authorization) throw new AppError('banks/authorization-expired');
  return authorization;
}
