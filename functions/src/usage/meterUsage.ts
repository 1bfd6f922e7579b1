import type { Transaction } from 'firebase-admin/firestore';

import { AppError } from '../../../src/domain/errors/AppError';
import { getUsage, type MeteredFeature } from '../../../src/domain/usage/usageCounter';
import type { User } from '../../../src/domain/users/user';
import { getSha256Hex } from '../core/getSha256Hex';
import { logError } from '../core/logError';
import type { CoreServices } from '../core/serverServices';
import { readCurrentCounter, reserveUsage, settleUsage } from './usageReservations';

export interface MeteredRequest {
  userId: string;
  feature: MeteredFeature;
  /** A retry sends the same id. Once counted, the id is refused with any other `input`. */
  requestId: string;
  /** Only its hash is stored. */
  input: string;
}

export interface MeteredOutcome<Result> {
  result: Result;
  /** False releases the unit, as for a refusal or a failed parse. */
  isCounted: boolean;
  /** Writes that commit together with the count, or not at all. It must not read. */
  addWrites?: (transaction: Transaction) => void;
}

/** Throws `common/plan-limit` when `feature` has no unit left. It counts nothing. */
export async function checkUsage(
  services: CoreServices,
  user: User,
  feature: MeteredFeature,
): Promise<void> {
  const counter = await readCurrentCounter(services, services.firestore, user);
  if (getUsage(counter, user.plan, feature).remainingCount === 0)
    throw new AppError('common/plan-limit', { limit: feature });
}

/**
 * Reserves one unit, runs `doWork`, then counts or releases the unit. Throws `common/plan-limit`
 * before any work when none is left. A retry of a counted request runs again and is not counted.
 */
export async function meterUsage<Result>(
  services: CoreServices,
  { input, ...identity }: MeteredRequest,
  doWork: () => Promise<MeteredOutcome<Result>>,
): Promise<Result> {
  const request = { ...identity, inputHash: getSha256Hex(input) };
  const month = await reserveUsage(services, request);
  try {
    const { result, isCounted, addWrites } = await doWork();
    await settleUsage(services, request, { month, isCounted, addWrites });
    return result;
  } catch (error) {
    // A reservation that cannot be released now expires by itself.
    await settleUsage(services, request, { month, isCounted: false }).catch((releaseError) =>
      logError('releaseUsage', releaseError),
    );
    throw error;
  }
}
