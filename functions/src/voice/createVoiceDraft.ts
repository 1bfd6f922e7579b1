import { FieldValue } from 'firebase-admin/firestore';

import type { User } from '../../../src/domain/users/user';
import type { ParseVoiceInput } from '../../../src/domain/voice/voiceCallables';
import type { VoiceParseResult } from '../../../src/domain/voice/voiceDraft';
import type { CoreServices } from '../core/serverServices';
import { getUserCollection } from '../core/userDocuments';
import { meterUsage } from '../usage/meterUsage';
import { getRequestExpiry } from '../usage/usageReservations';
import { parseTranscript } from './parseTranscript';
import { hasTranscription, releaseTranscription } from './transcriptionCap';

/** Correcting a transcript is part of its capture. The bound keeps one id from parsing for ever. */
export const DRAFTS_PER_CAPTURE = 5;

/** Parses the transcript, and counts the capture when it first yields a draft. */
export async function createVoiceDraft(
  services: CoreServices,
  user: User,
  { captureId, ...input }: ParseVoiceInput,
): Promise<VoiceParseResult> {
  const userId = user.id;
  const captureReference = getUserCollection(services.firestore, userId, 'serverState').doc(
    `voiceCapture-${captureId}`,
  );
  const draftCount: number = (await captureReference.get()).get('draftCount') ?? 0;
  const captureKey = { userId, captureId };
  const releasesTranscription = draftCount === 0 && (await hasTranscription(services, captureKey));
  const requestId = `${captureId}-${Math.floor(draftCount / DRAFTS_PER_CAPTURE)}`;

  return meterUsage<VoiceParseResult>(
    services,
    { userId, feature: 'voice', requestId, input: captureId },
    async () => {
      const result = parseTranscript({ ...input, country: user.homeCountry });
      if (result.type === 'unrecognized') return { result, isCounted: false };
      return {
        result,
        isCounted: true,
        addWrites(transaction) {
          transaction.set(
            captureReference,
            { draftCount: FieldValue.increment(1), expiresAt: getRequestExpiry(services) },
            { merge: true },
          );
          if (releasesTranscription) releaseTranscription(services, transaction, captureKey);
        },
      };
    },
  );
}
