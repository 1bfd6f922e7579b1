import {
  FieldPath,
  FieldValue,
  Timestamp,
  type DocumentReference,
  type DocumentSnapshot,
  type Transaction,
} from 'firebase-admin/firestore';

import { addMonths, getMonth, type Month } from '../../../src/domain/dates/day';
import { AppError } from '../../../src/domain/errors/AppError';
import {
  getCurrentCounter,
  getUsage,
  type MeteredFeature,
  type UsageCounter,
} from '../../../src/domain/usage/usageCounter';
import type { User } from '../../../src/domain/users/user';
import { getUserDay } from '../core/getUserDay';
import type { CoreServices } from '../core/serverServices';
import {
  getUserCollection,
  lockActiveUser,
  readDocument,
  withUpdatedAt,
} from '../core/userDocuments';

/** Longer than any metered function's timeout, so only an abandoned reservation expires. */
export const RESERVATION_LIFETIME_MS = 5 * 60_000;
/** Far longer than any client retries a request. */
const REQUEST_LIFETIME_MS = 30 * 24 * 60 * 60_000;
const TRANSACTION_OPTIONS = { maxAttempts: 20 };

export interface UsageRequest {
  userId: string;
  feature: MeteredFeature;
  requestId: string;
  inputHash: string;
}

/** The reservations of requests in progress are kept on the counter, keyed by request. */
interface StoredCounter extends UsageCounter {
  reservations?: Record<string, { feature: MeteredFeature; expiresAtMs: number }>;
}

interface DocumentReader {
  getAll(...references: DocumentReference[]): Promise<DocumentSnapshot[]>;
}

interface StoredRequest {
  inputHash: string;
  isCounted: boolean;
  expiresAt: Timestamp;
}

/** The `expiresAt` of a per-request document. A TTL policy in firestore.indexes.json deletes it then. */
export function getRequestExpiry(services: CoreServices): Timestamp {
  return Timestamp.fromMillis(services.getNowMs() + REQUEST_LIFETIME_MS);
}

function getRequestKey({ feature, requestId }: UsageRequest): string {
  return `${feature}-${requestId}`;
}

function getRequestReference(
  { firestore }: CoreServices,
  request: UsageRequest,
): DocumentReference {
  return getUserCollection(firestore, request.userId, 'usageRequests').doc(getRequestKey(request));
}

function getCounterReference(
  { firestore }: CoreServices,
  userId: string,
  month: Month,
): DocumentReference {
  return getUserCollection(firestore, userId, 'usageCounters').doc(month);
}

/** Reads the counter in force, through `reader`, which is a transaction or the database. */
export async function readCurrentCounter(
  services: CoreServices,
  reader: DocumentReader,
  user: User,
): Promise<StoredCounter> {
  const localMonth = getMonth(getUserDay(user, services.getNowMs()));
  const references = [localMonth, addMonths(localMonth, 1)].map((month) =>
    getCounterReference(services, user.id, month),
  );
  const snapshots = await reader.getAll(...references);
  const counters = snapshots.map((snapshot) => [
    snapshot.id,
    readDocument<StoredCounter>(snapshot),
  ]);
  return getCurrentCounter(Object.fromEntries(counters), localMonth);
}

/** Reserves one unit and returns its month, or `undefined` when the request is already counted. */
export function reserveUsage(
  services: CoreServices,
  request: UsageRequest,
): Promise<Month | undefined> {
  const { userId, feature, inputHash } = request;
  const requestKey = getRequestKey(request);
  const requestReference = getRequestReference(services, request);

  return services.firestore.runTransaction(async (transaction) => {
    const user = await lockActiveUser(transaction, services.firestore, userId);
    const storedRequest = readDocument<StoredRequest>(await transaction.get(requestReference));
    if (storedRequest && storedRequest.inputHash !== inputHash)
      throw new AppError('common/invalid-input', { field: 'requestId' });
    if (storedRequest?.isCounted) return undefined;

    const nowMs = services.getNowMs();
    const counter = await readCurrentCounter(services, transaction, user);
    const others = Object.entries(counter.reservations ?? {}).filter(
      ([key, { expiresAtMs }]) => key !== requestKey && expiresAtMs > nowMs,
    );
    const reservedCount = others.filter(
      ([, reservation]) => reservation.feature === feature,
    ).length;
    if (getUsage(counter, user.plan, feature).remainingCount <= reservedCount) {
      throw new AppError('common/plan-limit', { limit: feature });
    }

    const reservation = { feature, expiresAtMs: nowMs + RESERVATION_LIFETIME_MS };
    const reservations = { ...Object.fromEntries(others), [requestKey]: reservation };
    transaction.set(
      getCounterReference(services, userId, counter.id),
      withUpdatedAt({ ...counter, reservations }),
    );
    transaction.set(requestReference, {
      inputHash,
      isCounted: false,
      expiresAt: getRequestExpiry(services),
    } satisfies StoredRequest);
    return counter.id;
  }, TRANSACTION_OPTIONS);
}

/** Ends a reservation, counting its unit or releasing it, and runs `addWrites` atomically with that. */
export function settleUsage(
  services: CoreServices,
  request: UsageRequest,
  {
    month,
    isCounted,
    addWrites,
  }: {
    month: Month | undefined;
    isCounted: boolean;
    addWrites?: (transaction: Transaction) => void;
  },
): Promise<void> {
  const requestReference = getRequestReference(services, request);

  return services.firestore.runTransaction(async (transaction) => {
    await lockActiveUser(transaction, services.firestore, request.userId);
    const storedRequest = readDocument<StoredRequest>(await transaction.get(requestReference));
    addWrites?.(transaction);
    if (!month) return;

    const shouldCount = isCounted && !storedRequest?.isCounted;
    transaction.update(
      getCounterReference(services, request.userId, month),
      new FieldPath('reservations', getRequestKey(request)),
      FieldValue.delete(),
      `${request.feature}Used`,
      FieldValue.increment(shouldCount ? 1 : 0),
      'updatedAt',
      FieldValue.serverTimestamp(),
    );
    if (shouldCount)
      transaction.set(requestReference, {
        inputHash: request.inputHash,
        isCounted: true,
        expiresAt: getRequestExpiry(services),
      } satisfies StoredRequest);
    else if (!storedRequest?.isCounted) transaction.delete(requestReference);
  }, TRANSACTION_OPTIONS);
}
