import type { Day } from '../../../../src/domain/dates/day';
import { getLocalDay } from '../../../../src/domain/dates/timeZone';
import type { CoreServices } from '../../core/serverServices';
import { getUserCollection, lockActiveUser } from '../../core/userDocuments';

/** A discarded reply uses no allowance, so without this cap the model's cost would have no limit. */
export const MAX_DAILY_MODEL_REQUESTS = 30;

interface DailyModelRequests {
  /** In UTC, so that changing the time zone does not reset the count. */
  day?: Day;
  requestCount?: number;
}

/** Counts one request to the language model. Returns false when today's cap is reached. */
export function reserveModelRequest(
  { firestore, getNowMs }: CoreServices,
  userId: string,
): Promise<boolean> {
  const reference = getUserCollection(firestore, userId, 'serverState').doc('modelRequests');
  const day = getLocalDay(getNowMs(), 'UTC');

  return firestore.runTransaction(async (transaction) => {
    await lockActiveUser(transaction, firestore, userId);
    const stored: DailyModelRequests = (await transaction.get(reference)).data() ?? {};
    const requestCount = stored.day === day ? (stored.requestCount ?? 0) : 0;
    if (requestCount >= MAX_DAILY_MODEL_REQUESTS) return false;
    transaction.set(reference, {
      day,
      requestCount: requestCount + 1,
    } satisfies DailyModelRequests);
    return true;
  });
}
