import { z } from 'zod';

import { defineCallable } from '../callables/defineCallable';
import { localDateTimeSchema } from '../dates/timeZone';
import { languageSchema } from '../users/user';
import { currencySchema } from '../validation/fields';
import type { VoiceParseResult } from './voiceDraft';

export const MAX_RECORDING_MS = 60_000;
export const MAX_RECORDING_MEGABYTES = 5;
export const MAX_TRANSCRIPT_LENGTH = 1_000;

/** Base64 takes 4 characters for 3 bytes. */
export const MAX_AUDIO_BASE64_LENGTH = Math.ceil((MAX_RECORDING_MEGABYTES * 2 ** 20) / 3) * 4;

const recordedAudioSchema = z.object({
  base64: z.string().min(1),
  mimeType: z.enum(['audio/mp4', 'audio/webm']),
});
export type RecordedAudio = z.infer<typeof recordedAudioSchema>;

/** Shared by the calls of one capture, so that it is counted once. */
const captureIdSchema = z.uuid();

const transcribeInputSchema = z.object({
  captureId: captureIdSchema,
  language: languageSchema,
  audio: recordedAudioSchema,
});
export type TranscribeInput = z.infer<typeof transcribeInputSchema>;

const parseVoiceInputSchema = z.object({
  captureId: captureIdSchema,
  transcript: z.string().trim().min(1).max(MAX_TRANSCRIPT_LENGTH),
  language: languageSchema,
  defaultCurrency: currencySchema,
  /** The device's local time, from which "tomorrow" is counted. */
  now: localDateTimeSchema.pipe(z.iso.datetime({ local: true })),
});
export type ParseVoiceInput = z.infer<typeof parseVoiceInputSchema>;

export const transcribeCallable = defineCallable<{ transcript: string }>()({
  name: 'transcribe',
  inputSchema: transcribeInputSchema,
});

export const parseVoiceCallable = defineCallable<VoiceParseResult>()({
  name: 'parseVoice',
  inputSchema: parseVoiceInputSchema,
});
