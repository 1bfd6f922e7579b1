import type { Language } from '../../../src/domain/users/user';
import type { RecordedAudio } from '../../../src/domain/voice/voiceCallables';

export interface SpeechRequest {
  bytes: Buffer;
  mimeType: RecordedAudio['mimeType'];
  language: Language;
}

export interface SpeechRecognizer {
  /** Resolves with the text, which is empty for silence. Rejects when recognition fails. */
  recognize(request: SpeechRequest): Promise<string>;
}

export interface VoiceServices {
  /** Absent when the operator has configured none. Typed captures still work. */
  speechRecognizer?: SpeechRecognizer;
}
