import { FieldValue, type DocumentReference, type Transaction } from 'firebase-admin/firestore';

import type { Day } from '../../../src/domain/dates/day';
import { getLocalDay } from '../../../src/domain/dates/timeZone';
import { AppError } from '../../../src/domain/errors/AppError';
import type { CoreServices } from '../core/serverServices';
import { getUserCollection, lockActiveUser } from '../core/userDocuments';

/** Only a draft uses the monthly allowance, so without this cap `transcribe` would be free. */
export const MAX_DAILY_TRANSCRIPTIONS_WITHOUT_DRAFT = 30;

export interface CaptureKey {
  userId: string;
  captureId: string;
}

interface DailyTranscriptions {
  /** In UTC, so that changing the time zone does not reset the counts. */
  day?: Day;
  countsByCapture?: Record<string, number>;
}

function getReference({ firestore }: CoreServices, userId: string): DocumentReference {
  return getUserCollection(firestore, userId, 'serverState').doc('transcriptions');
}

/** Counts one transcription, or throws `voice/daily-limit`. */
export function reserveTranscription(
  services: CoreServices,
  { userId, captureId }: CaptureKey,
): Promise<void> {
  const reference = getReference(services, userId);
  const day = getLocalDay(services.getNowMs(), 'UTC');

  return services.firestore.runTransaction(async (transaction) => {
    await lockActiveUser(transaction, services.firestore, userId);
    const stored: DailyTranscriptions = (await transaction.get(reference)).data() ?? {};
    const storedCounts = stored.day === day ? (stored.countsByCapture ?? {}) : {};
    const counts = Object.fromEntries(
      Object.entries(storedCounts).filter(([, count]) => count > 0),
    );
    const totalCount = Object.values(counts).reduce((sum, count) => sum + count, 0);
    if (totalCount >= MAX_DAILY_TRANSCRIPTIONS_WITHOUT_DRAFT) {
      throw new AppError('voice/daily-limit', { limit: MAX_DAILY_TRANSCRIPTIONS_WITHOUT_DRAFT });
    }
    const countsByCapture = { ...counts, [captureId]: (counts[captureId] ?? 0) + 1 };
    transaction.set(reference, { day, countsByCapture } satisfies DailyTranscriptions);
  });
}

/** Whether the capture has a transcription in the daily count. A typed one has none. */
export async function hasTranscription(
  services: CoreServices,
  { userId, captureId }: CaptureKey,
): Promise<boolean> {
  const stored: DailyTranscriptions = (await getReference(services, userId).get()).data() ?? {};
  return (stored.countsByCapture?.[captureId] ?? 0) > 0;
}

/** Takes one of the capture's transcriptions out of the daily count. */
export function releaseTranscription(
  services: CoreServices,
  transaction: Transaction,
  { userId, captureId }: CaptureKey,
): void {
  const countsByCapture = { [captureId]: FieldValue.increment(-1) };
  transaction.set(getReference(services, userId), { countsByCapture }, { merge: true });
}
