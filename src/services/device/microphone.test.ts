import { getRecordingPermissionsAsync, setAudioModeAsync } from 'expo-audio';
import { File } from 'expo-file-system';

import { phoneMicrophone } from './microphone';

jest.mock('expo-audio', () => ({
  RecordingPresets: { HIGH_QUALITY: {} },
  getRecordingPermissionsAsync: jest.fn(),
  setAudioModeAsync: jest.fn(),
}));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));

let file;
let abandonedFile;
beforeEach(() => {
  jest.clearAllMocks();
  abandonedFile = { name: 'abandoned.m4a', delete: jest.fn() };
  file = {
    name: 'recording.m4a',
    parentDirectory: { list: () => [file, abandonedFile] },
    exists: true,
    base64: jest.fn(async () => 'YXVkaW8='),
    delete: jest.fn(),
  };
  File.mockImplementation(() => file);
});

function createRecorder(status = {}) {
  return {
    uri: 'file:///cache/recording.m4a',
    prepareToRecordAsync: jest.fn(),
    record: jest.fn(),
    stop: jest.fn(),
    getStatus: () => ({ isRecording: true, durationMillis: 1500, metering: -30, ...status }),
  };
}

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('the system response %j is %s', async (response, expected) => {
  getRecordingPermissionsAsync.mockResolvedValue(response);

  await expect(phoneMicrophone.getPermission()).resolves.toBe(expected);
});

test('reports the level as a ratio', async () => {
  const recording = await phoneMicrophone.startRecording(createRecorder());

  expect(recording.getStatus()).toEqual({ level: 0.5, durationMs: 1500, isActive: true });
});

test.each([{ isRecording: false }, { mediaServicesDidReset: true }])(
  '%j is an interruption',
  async (status) => {
    const recording = await phoneMicrophone.startRecording(createRecorder(status));

    expect(recording.getStatus().isActive).toBe(false);
  },
);

test('stopping returns the audio and deletes its file', async () => {
  const recording = await phoneMicrophone.startRecording(createRecorder());

  await expect(recording.stop()).resolves.toEqual({ base64: 'YXVkaW8=', mimeType: 'audio/mp4' });
  expect(file.delete).toHaveBeenCalledTimes(1);
});

test('stopping leaves the recording audio mode', async () => {
  const recording = await phoneMicrophone.startRecording(createRecorder());

  await recording.stop();

  expect(setAudioModeAsync).toHaveBeenLastCalledWith({ allowsRecording: false });
});

test('a file that cannot be read is still deleted', async () => {
  file.base64.mockRejectedValue(new Error('unreadable'));
  const recording = await phoneMicrophone.startRecording(createRecorder());

  await expect(recording.stop()).rejects.toThrow('unreadable');
  expect(file.delete).toHaveBeenCalledTimes(1);
});

test('discarding deletes the file of a recorder that is already released', async () => {
  const recorder = createRecorder();
  recorder.stop.mockRejectedValue(new Error('released'));
  const recording = await phoneMicrophone.startRecording(recorder);

  await recording.discard();

  expect(file.delete).toHaveBeenCalledTimes(1);
});

test('starting deletes the recording that a killed app left behind', async () => {
  await phoneMicrophone.startRecording(createRecorder());

  expect(abandonedFile.delete).toHaveBeenCalledTimes(1);
  expect(file.delete).not.toHaveBeenCalled();
});

test('a recorder that fails to start is stopped and its file deleted', async () => {
  const recorder = createRecorder();
  recorder.record.mockImplementation(() => {
    throw new Error('microphone in use');
  });

  await expect(phoneMicrophone.startRecording(recorder)).rejects.toThrow('microphone in use');
  expect(recorder.stop).toHaveBeenCalledTimes(1);
  expect(file.delete).toHaveBeenCalledTimes(1);
});
