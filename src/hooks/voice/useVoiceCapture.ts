import { useEffect, useEffectEvent, useState } from 'react';

import { AppError, toAppError } from '../../domain/errors/AppError';
import type { ErrorCode } from '../../domain/errors/errorCodes';
import type { RecordedAudio } from '../../domain/voice/voiceCallables';
import type { VoiceDraft } from '../../domain/voice/voiceDraft';
import { useDeviceStore } from '../../state/deviceStore';
import { getServices } from '../../state/serviceRegistry';
import { requestDraft, transcribeRecording } from '../../state/voice/voiceActions';
import { useUsage } from '../useUsage';
import { useRecording, type FinishedRecording, type RecordingControls } from './useRecording';

export type CaptureStep =
  | { name: 'starting' | 'offline' | 'intro' | 'recording' | 'transcribing' }
  /** `audio` is a recording that could not be transcribed, kept in memory for another attempt. */
  | { name: 'typing'; error?: AppError; audio?: RecordedAudio }
  | { name: 'draft'; draft: VoiceDraft };

export interface VoiceCapture {
  step: CaptureStep;
  transcript: string;
  /** Whether the transcript came from a recording. */
  isSpoken: boolean;
  recording: RecordingControls;
  setTranscript(transcript: string): void;
  /** Explains the microphone first when the system has not asked for it yet. */
  startCapture(): Promise<void>;
  requestPermission(): Promise<void>;
  startTyping(): void;
  retryTranscription(audio: RecordedAudio): Promise<void>;
  submitTranscript(): Promise<void>;
}

const RETRYABLE_CODES: ErrorCode[] = [
  'common/offline',
  'common/rate-limited',
  'common/server-error',
  'voice/transcription-failed',
];

/** Every failure ends in the typed field, with the transcript so far. */
export function useVoiceCapture(): VoiceCapture {
  const { microphone, haptics, createId } = getServices();
  const { remainingCount } = useUsage('voice');
  const [captureId] = useState(createId);
  const [step, setStep] = useState<CaptureStep>({
    name: useDeviceStore.getState().isOnline ? 'starting' : 'offline',
  });
  const [transcript, setTranscript] = useState('');
  const [isSpoken, setIsSpoken] = useState(false);

  function showFailure(code: ErrorCode, cause?: unknown): void {
    setStep({ name: 'typing', error: new AppError(code, {}, cause) });
  }

  async function parseText(text: string): Promise<void> {
    try {
      setStep({ name: 'draft', draft: await requestDraft(captureId, text) });
    } catch (cause) {
      setStep({ name: 'typing', error: toAppError(cause) });
    }
  }

  async function transcribeAudio(audio: RecordedAudio, isInterrupted = false): Promise<void> {
    setStep({ name: 'transcribing' });
    try {
      const text = await transcribeRecording(captureId, audio);
      setTranscript(text);
      setIsSpoken(true);
      // An interrupted sentence may lack its amount or date, so the user completes it first.
      if (isInterrupted) showFailure('voice/interrupted');
      else await parseText(text);
    } catch (cause) {
      const error = toAppError(cause);
      setStep({
        name: 'typing',
        error,
        audio: RETRYABLE_CODES.includes(error.code) ? audio : undefined,
      });
    }
  }

  const recording = useRecording(({ audio, isInterrupted }: FinishedRecording) => {
    haptics.play('impact');
    setStep({ name: 'transcribing' });
    audio.then(
      (recordedAudio) => transcribeAudio(recordedAudio, isInterrupted),
      (cause: unknown) => showFailure('voice/recording-failed', cause),
    );
  });

  async function startRecording(): Promise<void> {
    await recording.start();
    haptics.play('impact');
    setStep({ name: 'recording' });
  }

  async function startIfPermitted(): Promise<void> {
    const permission = await microphone.getPermission();
    if (permission === 'granted') await startRecording();
    else if (permission === 'denied') showFailure('voice/permission-denied');
    else setStep({ name: 'intro' });
  }

  async function startAfterAsking(): Promise<void> {
    if (await microphone.requestPermission()) await startRecording();
    else showFailure('voice/permission-denied');
  }

  function runStart(start: () => Promise<void>): Promise<void> {
    return start().catch((cause: unknown) => showFailure('voice/recording-failed', cause));
  }

  const startWhenRequested = useEffectEvent(() => {
    if (step.name === 'starting') void runStart(startIfPermitted);
  });
  useEffect(() => startWhenRequested(), [step.name]);

  return {
    step,
    transcript,
    isSpoken,
    recording,
    setTranscript,
    async startCapture() {
      if (remainingCount === 0) throw new AppError('common/plan-limit', { limit: 'voice' });
      if (!useDeviceStore.getState().isOnline) throw new AppError('common/offline');
      setStep({ name: 'starting' });
    },
    requestPermission: () => runStart(startAfterAsking),
    startTyping() {
      recording.discard();
      setStep({ name: 'typing' });
    },
    retryTranscription: transcribeAudio,
    submitTranscript: () => parseText(transcript),
  };
}
