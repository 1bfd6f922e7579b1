import type { Microphone } from '../../src/services/device/microphone';
import { useDevStore } from '../app/devStore';
import { encodeScriptHeader } from './speechScript';

/** Records as `microphone` does, and attaches the dev panel's speech script to the audio. */
export function addSpeechScript(microphone: Microphone): Microphone {
  return {
    ...microphone,
    async startRecording(recorder) {
      const recording = await microphone.startRecording(recorder);
      return {
        ...recording,
        async stop() {
          const audio = await recording.stop();
          const header = encodeScriptHeader(useDevStore.getState().speechScript);
          return { ...audio, base64: header + audio.base64 };
        },
      };
    },
  };
}
