import { act, renderHook } from '@testing-library/react-native';

import { AppError } from '../../domain/errors/AppError';
import { useDeviceStore } from '../../state/deviceStore';
import { registerServices } from '../../state/serviceRegistry';
import { requestDraft, transcribeRecording } from '../../state/voice/voiceActions';
import { POLL_INTERVAL_MS } from './useRecording';
import { useVoiceCapture } from './useVoiceCapture';

jest.mock('../../services/device/microphone', () => ({ useSpeechRecorder: () => ({}) }));
jest.mock('../../state/voice/voiceActions', () => ({
  requestDraft: jest.fn(),
  transcribeRecording: jest.fn(),
}));

const AUDIO = { base64: 'YXVkaW8=', mimeType: 'audio/mp4' };
const DRAFT = { type: 'transaction', amountMinor: -1200 };

beforeEach(() => {
  jest.useFakeTimers();
  transcribeRecording.mockReset().mockResolvedValue('spent 12');
  requestDraft.mockReset().mockResolvedValue(DRAFT);
  useDeviceStore.setState({ isOnline: true, isForeground: true, today: '2027-01-11' });
});
afterEach(() => jest.useRealTimers());

async function openCapture({ permission = 'granted', status, startError } = {}) {
  const recording = {
    getStatus: () => ({ level: 0.5, durationMs: 1000, isActive: true, ...status }),
    stop: jest.fn(async () => AUDIO),
    discard: jest.fn(),
  };
  const microphone = {
    getPermission: async () => permission,
    requestPermission: jest.fn(async () => false),
    startRecording: () => (startError ? Promise.reject(startError) : Promise.resolve(recording)),
  };
  registerServices({ microphone, haptics: { play: jest.fn() }, createId: () => 'capture' });
  const hook = renderHook(useVoiceCapture);
  await act(async () => undefined);
  return { ...hook, recording, microphone };
}

function pollOnce() {
  return act(() => jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS));
}

test('explains the audio before the system asks for the microphone', async () => {
  const { result, microphone } = await openCapture({ permission: 'undetermined' });

  expect(result.current.step.name).toBe('intro');
  expect(microphone.requestPermission).not.toHaveBeenCalled();
});

test('a refused permission leads to the typed field', async () => {
  const { result } = await openCapture({ permission: 'undetermined' });

  await act(() => result.current.requestPermission());

  expect(result.current.step).toMatchObject({
    name: 'typing',
    error: { code: 'voice/permission-denied' },
  });
});

test('a microphone that does not start leads to the typed field', async () => {
  const { result } = await openCapture({ startError: new Error('busy') });

  expect(result.current.step).toMatchObject({
    name: 'typing',
    error: { code: 'voice/recording-failed' },
  });
});

test('the recording stops by itself at 60 seconds', async () => {
  const { result } = await openCapture({ status: { durationMs: 60_000 } });

  await pollOnce();

  expect(result.current.step).toEqual({ name: 'draft', draft: DRAFT });
});

test('an interruption keeps what was said and uses no capture', async () => {
  const { result } = await openCapture({ status: { isActive: false } });

  await pollOnce();

  expect(result.current).toMatchObject({
    transcript: 'spent 12',
    step: { error: { code: 'voice/interrupted' } },
  });
  expect(requestDraft).not.toHaveBeenCalled();
});

test('leaving the app interrupts the recording', async () => {
  const { result } = await openCapture();

  await act(async () => useDeviceStore.setState({ isForeground: false }));

  expect(result.current.step).toMatchObject({ error: { code: 'voice/interrupted' } });
});

test('a failed transcription keeps the audio for another attempt', async () => {
  transcribeRecording.mockRejectedValueOnce(new AppError('voice/transcription-failed'));
  const { result } = await openCapture();
  await act(async () => result.current.recording.stop());

  await act(() => result.current.retryTranscription(result.current.step.audio));

  expect(transcribeRecording).toHaveBeenLastCalledWith('capture', AUDIO);
  expect(result.current.step.name).toBe('draft');
});

test('a failed parse keeps the transcript', async () => {
  requestDraft.mockRejectedValue(new AppError('common/offline'));
  const { result } = await openCapture();

  await act(async () => result.current.recording.stop());

  expect(result.current).toMatchObject({ transcript: 'spent 12', step: { name: 'typing' } });
});

test('closing the sheet discards the recording', async () => {
  const { unmount, recording } = await openCapture();

  unmount();

  expect(recording.discard).toHaveBeenCalledTimes(1);
  expect(transcribeRecording).not.toHaveBeenCalled();
});
