import { AppError } from '../../../src/domain/errors/AppError';
import type { User } from '../../../src/domain/users/user';
import {
  MAX_AUDIO_BASE64_LENGTH,
  MAX_RECORDING_MEGABYTES,
  MAX_TRANSCRIPT_LENGTH,
  type TranscribeInput,
} from '../../../src/domain/voice/voiceCallables';
import { logError } from '../core/logError';
import type { CoreServices } from '../core/serverServices';
import { lockActiveUser } from '../core/userDocuments';
import { checkUsage } from '../usage/meterUsage';
import type { VoiceServices } from './speechRecognizer';
import { releaseTranscription, reserveTranscription } from './transcriptionCap';

/** Returns the text of a recording. The audio stays in memory: it is never stored or logged. */
export async function transcribeAudio(
  services: CoreServices & VoiceServices,
  user: User,
  { captureId, language, audio }: TranscribeInput,
): Promise<string> {
  const { firestore, speechRecognizer } = services;
  if (!speechRecognizer) throw new AppError('voice/not-configured');
  if (audio.base64.length > MAX_AUDIO_BASE64_LENGTH) {
    throw new AppError('voice/recording-too-large', { limit: MAX_RECORDING_MEGABYTES });
  }
  await checkUsage(services, user, 'voice');
  const captureKey = { userId: user.id, captureId };
  await reserveTranscription(services, captureKey);

  const request = {
    bytes: Buffer.from(audio.base64, 'base64'),
    mimeType: audio.mimeType,
    language,
  };
  const transcript = await speechRecognizer.recognize(request).catch(async (error: unknown) => {
    logError('recognizeSpeech', error);
    await firestore.runTransaction(async (transaction) => {
      await lockActiveUser(transaction, firestore, user.id);
      releaseTranscription(services, transaction, captureKey);
    });
    throw new AppError('voice/transcription-failed');
  });
  if (transcript === '') throw new AppError('voice/silence');
  return transcript.slice(0, MAX_TRANSCRIPT_LENGTH);
}
