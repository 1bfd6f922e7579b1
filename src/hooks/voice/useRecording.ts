import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';

import { MAX_RECORDING_MS, type RecordedAudio } from '../../domain/voice/voiceCallables';
import { useSpeechRecorder, type Recording } from '../../services/device/microphone';
import { useDeviceStore } from '../../state/deviceStore';
import { getServices } from '../../state/serviceRegistry';

export interface FinishedRecording {
  audio: Promise<RecordedAudio>;
  isInterrupted: boolean;
}

export interface RecordingControls {
  /** The latest levels, oldest first. */
  levels: number[];
  durationMs: number;
  start(): Promise<void>;
  stop(): void;
  discard(): void;
}

const LEVEL_COUNT = 24;
export const POLL_INTERVAL_MS = 100;
const NO_PROGRESS = { levels: Array<number>(LEVEL_COUNT).fill(0), durationMs: 0 };

/** Calls `onFinish` when the user stops, at the time limit, and on an interruption. */
export function useRecording(onFinish: (finished: FinishedRecording) => void): RecordingControls {
  const recorder = useSpeechRecorder();
  // The ref hands a recording to one caller only; the state starts and stops the polling.
  const recordingRef = useRef<Recording | null>(null);
  const isMountedRef = useRef(false);
  const [isPolling, setIsPolling] = useState(false);
  const [progress, setProgress] = useState(NO_PROGRESS);

  function takeRecording(): Recording | null {
    const recording = recordingRef.current;
    recordingRef.current = null;
    setIsPolling(false);
    return recording;
  }

  function finishRecording(isInterrupted: boolean): void {
    const recording = takeRecording();
    if (recording) onFinish({ audio: recording.stop(), isInterrupted });
  }

  const pollRecording = useEffectEvent(() => {
    if (!recordingRef.current) return;
    const { level, durationMs, isActive } = recordingRef.current.getStatus();
    setProgress(({ levels }) => ({ levels: [...levels.slice(1), level], durationMs }));
    if (durationMs >= MAX_RECORDING_MS) finishRecording(false);
    else if (!isActive || !useDeviceStore.getState().isForeground) finishRecording(true);
  });

  useEffect(() => {
    if (!isPolling) return undefined;
    const timer = setInterval(pollRecording, POLL_INTERVAL_MS);
    // Timers do not run in the background, so leaving the app is observed directly.
    const unsubscribe = useDeviceStore.subscribe(() => pollRecording());
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [isPolling]);

  // A layout effect is cleaned up before expo-audio releases the recorder.
  useLayoutEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
      void recordingRef.current?.discard();
      recordingRef.current = null;
    };
  }, []);

  return {
    ...progress,
    async start() {
      const recording = await getServices().microphone.startRecording(recorder);
      if (!isMountedRef.current) return recording.discard();
      recordingRef.current = recording;
      setProgress(NO_PROGRESS);
      setIsPolling(true);
    },
    stop: () => finishRecording(false),
    discard: () => void takeRecording()?.discard(),
  };
}
