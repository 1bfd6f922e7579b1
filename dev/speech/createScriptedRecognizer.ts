import type { SpeechRecognizer } from '../../functions/src/voice/speechRecognizer';
import { splitScriptHeader } from './speechScript';

/** Answers as the dev panel says, or passes the audio to `realRecognizer` when there is one. */
export function createScriptedRecognizer(realRecognizer?: SpeechRecognizer): SpeechRecognizer {
  return {
    async recognize(request) {
      const { script, audioBytes } = splitScriptHeader(request.bytes);
      if (realRecognizer) return realRecognizer.recognize({ ...request, bytes: audioBytes });
      if (audioBytes.length === 0) throw new Error('The recording has no audio bytes');
      if (script.outcome === 'failure') throw new Error('The speech script has outcome "failure"');
      return script.outcome === 'silence' ? '' : script.transcript;
    },
  };
}
