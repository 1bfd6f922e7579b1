import { randomUUID } from 'node:crypto';

import type { DocumentReference, Transaction } from 'firebase-admin/firestore';

import type { BankConnection } from '../../../../src/domain/banks/bankConnection';
import { BANK_TIME_ZONES } from '../../../../src/domain/banks/bankCountries';
import { MS_PER_MINUTE, type Day } from '../../../../src/domain/dates/day';
import { getLocalDay } from '../../../../src/domain/dates/timeZone';
import { AppError } from '../../../../src/domain/errors/AppError';
import type { CoreServices } from '../../core/serverServices';
import { lockActiveUser, readDocument } from '../../core/userDocuments';
import {
  getBankCollections,
  lockOpenConnection,
  type BankCollections,
  type CredentialsDocument,
} from '../bankDocuments';

/** Longer than any function's timeout, so only a dead sync's lease expires. */
export const LEASE_DURATION_MS = 10 * MS_PER_MINUTE;

/** Brazil allows 240 calls a month per endpoint: 4 scheduled and 3 extra syncs a day stay within it. */
const MAX_EXTRA_SYNCS_IN_BRAZIL = 3;

/** The exclusive right to sync one connection, with the state that it started from. */
export interface SyncLease {
  id: string;
  userId: string;
  connection: BankConnection;
  stored: CredentialsDocument;
  collections: BankCollections;
  credentialsReference: DocumentReference;
  /** The bank's current day. */
  today: Day;
  /** The value of `extraSyncs` to store if this sync succeeds. */
  extraSyncs: CredentialsDocument['extraSyncs'];
}

function countExtraSync(
  { extraSyncs }: CredentialsDocument,
  { country }: BankConnection,
  today: Day,
): CredentialsDocument['extraSyncs'] {
  const count = (extraSyncs?.day === today ? extraSyncs.count : 0) + 1;
  if (country === 'BR' && count > MAX_EXTRA_SYNCS_IN_BRAZIL) {
    throw new AppError('banks/sync-limit', { limit: MAX_EXTRA_SYNCS_IN_BRAZIL });
  }
  return { day: today, count };
}

export function acquireLease(
  services: CoreServices,
  userId: string,
  connectionId: string,
): Promise<SyncLease> {
  const { firestore } = services;
  const collections = getBankCollections(firestore, userId);
  const credentialsReference = collections.credentials.doc(connectionId);

  return firestore.runTransaction(async (transaction) => {
    await lockActiveUser(transaction, firestore, userId);
    const connection = await lockOpenConnection(
      transaction,
      collections.connections.doc(connectionId),
    );
    if (connection.isPaused) throw new AppError('common/plan-limit', { limit: 'connections' });
    if (connection.status === 'needs_reauth') throw new AppError('banks/needs-reauth');
    const stored = readDocument<CredentialsDocument>(await transaction.get(credentialsReference));
    if (!stored) throw new AppError('common/not-found');
    const nowMs = services.getNowMs();
    if (stored.lease && stored.lease.expiresAtMs > nowMs)
      throw new AppError('banks/sync-in-progress');

    const today = getLocalDay(nowMs, BANK_TIME_ZONES[connection.country]);
    const isDue = connection.status === 'error' || (stored.nextSyncAtMs ?? 0) <= nowMs;
    const extraSyncs = isDue ? stored.extraSyncs : countExtraSync(stored, connection, today);
    const lease = { id: randomUUID(), expiresAtMs: nowMs + LEASE_DURATION_MS };
    // If this process dies, the schedule resumes the sync once the lease has expired.
    transaction.update(credentialsReference, { lease, nextSyncAtMs: lease.expiresAtMs });
    return {
      id: lease.id,
      userId,
      connection,
      stored,
      collections,
      credentialsReference,
      today,
      extraSyncs,
    };
  });
}

/**
 * Returns the current credentials document, or throws `common/not-found` when a disconnection or a
 * new authorization has ended the lease.
 */
export async function lockLease(
  transaction: Transaction,
  lease: SyncLease,
): Promise<CredentialsDocument> {
  const stored = readDocument<CredentialsDocument>(
    await transaction.get(lease.credentialsReference),
  );
  if (stored?.lease?.id !== lease.id) throw new AppError('common/not-found');
  return stored;
}

/** Commits the writes of `addWrites` only while `lease` is held and its user exists. */
export function writeWithLease(
  { firestore }: CoreServices,
  lease: SyncLease,
  addWrites: (transaction: Transaction, stored: CredentialsDocument) => Promise<unknown> | unknown,
): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    await lockActiveUser(transaction, firestore, lease.userId);
    await addWrites(transaction, await lockLease(transaction, lease));
  });
}
