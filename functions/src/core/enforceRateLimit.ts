import { FieldValue } from 'firebase-admin/firestore';

import { MS_PER_MINUTE } from '../../../src/domain/dates/day';
import { AppError } from '../../../src/domain/errors/AppError';
import type { CoreServices } from './serverServices';
import { getUserCollection } from './userDocuments';

const MAX_REQUESTS_PER_MINUTE = 60;

/**
 * Counts one request in the current minute. An increment followed by a read needs no transaction,
 * so parallel requests neither contend for a lock nor slip past the limit.
 */
export async function enforceRateLimit(
  { firestore, getNowMs }: CoreServices,
  userId: string,
): Promise<void> {
  const reference = getUserCollection(firestore, userId, 'serverState').doc('rateLimit');
  const minute = Math.floor(getNowMs() / MS_PER_MINUTE);
  await reference.set({ [minute]: FieldValue.increment(1) }, { merge: true });

  const countsByMinute = (await reference.get()).data() ?? {};
  const pastMinutes = Object.keys(countsByMinute).filter((key) => Number(key) < minute - 1);
  if (pastMinutes.length > 0) {
    await reference.update(
      Object.fromEntries(pastMinutes.map((key) => [key, FieldValue.delete()])),
    );
  }
  if (countsByMinute[minute] > MAX_REQUESTS_PER_MINUTE) {
    throw new AppError('common/rate-limited', { limit: MAX_REQUESTS_PER_MINUTE });
  }
}
