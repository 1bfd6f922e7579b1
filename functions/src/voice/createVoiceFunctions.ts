import { parseVoiceCallable, transcribeCallable } from '../../../src/domain/voice/voiceCallables';
import { createCallable, type Callable } from '../core/createCallable';
import type { CoreServices } from '../core/serverServices';
import { createVoiceDraft } from './createVoiceDraft';
import type { VoiceServices } from './speechRecognizer';
import { transcribeAudio } from './transcribeAudio';

export function createVoiceFunctions(
  services: CoreServices & VoiceServices,
): Record<'transcribe' | 'parseVoice', Callable> {
  return {
    transcribe: createCallable(transcribeCallable, services, async ({ input, user }) => ({
      transcript: await transcribeAudio(services, user, input),
    })),
    parseVoice: createCallable(parseVoiceCallable, services, ({ input, user }) =>
      createVoiceDraft(services, user, input),
    ),
  };
}
