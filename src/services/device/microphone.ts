import {
  getRecordingPermissionsAsync,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder,
  type AudioRecorder,
} from 'expo-audio';
import { File } from 'expo-file-system';

import type { RecordedAudio } from '../../domain/voice/voiceCallables';

/** `undetermined` means that the system would still ask. */
export type MicrophonePermission = 'granted' | 'denied' | 'undetermined';

export interface RecordingStatus {
  /** 0 for silence to 1 for full scale. */
  level: number;
  durationMs: number;
  /** False once a call or another app has taken the microphone. */
  isActive: boolean;
}

export interface Recording {
  getStatus(): RecordingStatus;
  /** Resolves with the audio, after its file is deleted. */
  stop(): Promise<RecordedAudio>;
  /** Stops and deletes the file without reading it. */
  discard(): Promise<void>;
}

export interface Microphone {
  getPermission(): Promise<MicrophonePermission>;
  /** Resolves with whether the user granted it. */
  requestPermission(): Promise<boolean>;
  /** `recorder` comes from `useSpeechRecorder`. */
  startRecording(recorder: AudioRecorder): Promise<Recording>;
}

export interface RecordingFiles {
  read(uri: string): Promise<RecordedAudio>;
  delete(uri: string): void;
  /** Deletes the other recordings beside `uri`, which remain when the app is killed while recording. */
  deleteAbandoned(uri: string): void;
}

/** Mono AAC, about 0.5 MB a minute. The low-quality preset is AMR on Android, which few servers read. */
const SPEECH_OPTIONS = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};
const SILENCE_DECIBELS = -60;

/** expo-audio creates a recorder only through a hook, and releases it on unmount. */
export function useSpeechRecorder(): AudioRecorder {
  return useAudioRecorder(SPEECH_OPTIONS);
}

function readStatus(recorder: AudioRecorder): RecordingStatus {
  const { metering = SILENCE_DECIBELS, ...status } = recorder.getStatus();
  return {
    level: Math.min(1, Math.max(0, 1 - metering / SILENCE_DECIBELS)),
    durationMs: status.durationMillis,
    isActive: status.isRecording && !status.mediaServicesDidReset,
  };
}

function createRecording(recorder: AudioRecorder, files: RecordingFiles): Recording {
  // Read now, because a released recorder throws on every access.
  let { uri } = recorder;

  async function finishRecording<Result>(readResult: () => Promise<Result>): Promise<Result> {
    try {
      await recorder.stop();
      uri = recorder.uri;
      return await readResult();
    } finally {
      if (uri) files.delete(uri);
      await setAudioModeAsync({ allowsRecording: false });
    }
  }

  return {
    getStatus: () => readStatus(recorder),
    stop: () =>
      finishRecording(() => {
        if (!uri) throw new Error('recorder.uri is empty after stop()');
        return files.read(uri);
      }),
    // `stop` rejects when the recorder is already released, which has stopped it too.
    discard: () => finishRecording(async () => undefined).catch(() => undefined),
  };
}

export function createMicrophone(files: RecordingFiles): Microphone {
  return {
    async getPermission() {
      const { granted, canAskAgain } = await getRecordingPermissionsAsync();
      if (granted) return 'granted';
      return canAskAgain ? 'undetermined' : 'denied';
    },
    requestPermission: async () => (await requestRecordingPermissionsAsync()).granted,
    async startRecording(recorder) {
      await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
      await recorder.prepareToRecordAsync();
      const recording = createRecording(recorder, files);
      try {
        if (recorder.uri) files.deleteAbandoned(recorder.uri);
        recorder.record();
      } catch (error) {
        // Android refuses to prepare a recorder again until it is stopped.
        await recording.discard();
        throw error;
      }
      return recording;
    },
  };
}

export const phoneMicrophone = createMicrophone({
  read: async (uri) => ({ base64: await new File(uri).base64(), mimeType: 'audio/mp4' }),
  delete(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },
  deleteAbandoned(uri) {
    // expo-audio keeps its recordings, and nothing else, in one directory of the cache.
    const { name, parentDirectory } = new File(uri);
    parentDirectory
      .list()
      .filter((entry) => entry.name !== name)
      .forEach((entry) => entry.delete());
  },
});
