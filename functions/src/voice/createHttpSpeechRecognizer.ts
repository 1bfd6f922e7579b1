import { z } from 'zod';

import { fetchJson } from '../core/fetchJson';
import { retryTransientFailure } from '../core/retryTransientFailure';
import type { SpeechRecognizer, SpeechRequest } from './speechRecognizer';

export interface HttpSpeechSettings {
  /** The complete URL, such as `https://host/v1/audio/transcriptions`. */
  url: string;
  model: string;
  apiKey?: string;
  timeoutMs?: number;
  retryDelayMs?: number;
}

/** Two attempts and the delay between them stay within the callable's 60 seconds. */
const DEFAULT_TIMEOUT_MS = 25_000;
const DEFAULT_RETRY_DELAY_MS = 1_000;
const FILE_NAMES = { 'audio/mp4': 'recording.m4a', 'audio/webm': 'recording.webm' };
/** Whisper servers write this in place of silence. */
const BLANK_AUDIO_MARKER = '[BLANK_AUDIO]';

const responseSchema = z.object({ text: z.string() });

function createForm({ bytes, mimeType, language }: SpeechRequest, model: string): FormData {
  const form = new FormData();
  form.append('file', new File([new Uint8Array(bytes)], FILE_NAMES[mimeType], { type: mimeType }));
  form.append('model', model);
  form.append('language', language);
  form.append('response_format', 'json');
  return form;
}

export function createHttpSpeechRecognizer(settings: HttpSpeechSettings): SpeechRecognizer {
  const { url, model, apiKey } = settings;
  const { timeoutMs = DEFAULT_TIMEOUT_MS, retryDelayMs = DEFAULT_RETRY_DELAY_MS } = settings;
  const headers = apiKey ? { authorization: `Bearer ${apiKey}` } : undefined;

  function postRecording(request: SpeechRequest): Promise<unknown> {
    return fetchJson({ url, method: 'POST', headers, body: createForm(request, model), timeoutMs });
  }

  return {
    async recognize(request) {
      const body = await retryTransientFailure(() => postRecording(request), retryDelayMs);
      return responseSchema.parse(body).text.replaceAll(BLANK_AUDIO_MARKER, '').trim();
    },
  };
}

/** Returns the recognizer that the environment configures, or undefined without `SPEECH_URL`. */
export function loadSpeechRecognizer(environment: NodeJS.ProcessEnv): SpeechRecognizer | undefined {
  const { SPEECH_URL: url, SPEECH_MODEL: model, SPEECH_API_KEY: apiKey } = environment;
  return url ? createHttpSpeechRecognizer({ url, model: model || 'whisper-1', apiKey }) : undefined;
}
