import { AudioModule } from 'expo-audio';
import { activateKeepAwakeAsync } from 'expo-keep-awake';
import { Platform } from 'react-native';

import { enterPlaybackMode, exitRecordingMode } from './audio-mode';
import { microphone } from './microphone';

const mockRecorder = {
  uri: 'file:///sandbox/Documents/Any/recording-1.ext',
  isRecording: true,
  currentTime: 1.5,
  prepareToRecordAsync: jest.fn(async () => {}),
  record: jest.fn(),
  stop: jest.fn(async () => {}),
  release: jest.fn(),
  getStatus: () => ({ metering: -30 }),
  addListener: jest.fn((_name: string, _listener: (status: object) => void) => ({ remove() {} })),
};

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

jest.mock('expo-audio', () => {
  const nativeModule = {
    AudioRecorder: jest.fn(() => mockRecorder),
    setAudioModeAsync: jest.fn(),
    requestNotificationPermissionsAsync: async () => ({ granted: false }),
  };
  return {
    ...nativeModule,
    AudioModule: nativeModule,
    AudioQuality: { MAX: 127 },
    IOSOutputFormat: { LINEARPCM: 'lpcm' },
  };
});

const isIos = Platform.OS === 'ios';

function startRecorder(allowsBackground = true) {
  return microphone.startRecorder({ allowsBackground, onStateChange() {} });
}

function emitStatus(status: { hasError: boolean }) {
  mockRecorder.addListener.mock.lastCall?.[1]({ isFinished: true, ...status });
}

beforeEach(async () => {
  await exitRecordingMode();
  jest.clearAllMocks();
  mockRecorder.isRecording = true;
});

test('records a crash-safe format into the document directory', async () => {
  const { path } = await startRecorder();

  expect(path).toBe(isIos ? 'ExpoAudio/recording-1.ext' : 'Audio/recording-1.ext');
  expect(AudioModule.AudioRecorder).toHaveBeenCalledWith(
    expect.objectContaining({ directory: 'document', outputFormat: isIos ? 'lpcm' : 'aac_adts' }),
  );
});

test('reports the duration and the level', async () => {
  const recorder = await startRecorder();

  expect(recorder.getStatus()).toEqual({ state: 'recording', durationMs: 1_500, decibels: -30 });
});

test('playback does not replace the audio mode of a background recording', async () => {
  await startRecorder();

  await enterPlaybackMode();

  expect(AudioModule.setAudioModeAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ allowsRecording: true, allowsBackgroundRecording: true }),
  );
});

test.each([
  [32, true],
  [33, isIos],
])('without notifications, background recording at API level %i is %s', async (level, expected) => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(level);

  expect(await microphone.requestBackgroundPermission()).toBe(expected);
});

test('keeps the screen awake if it cannot record in the background', async () => {
  await startRecorder(false);

  expect(activateKeepAwakeAsync).toHaveBeenCalled();
});

test('a recorder that halts without an event is interrupted on iOS only', async () => {
  const recorder = await startRecorder();

  mockRecorder.isRecording = false;

  expect(recorder.getStatus().state).toBe(isIos ? 'interrupted' : 'recording');
});

test('a native error is an interruption', async () => {
  const recorder = await startRecorder();

  emitStatus({ hasError: true });

  expect(recorder.getStatus().state).toBe('interrupted');
});

test("a native stop without an error is the user's on Android only", async () => {
  const recorder = await startRecorder();

  emitStatus({ hasError: false });

  expect(recorder.getStatus().state).toBe(isIos ? 'interrupted' : 'stopped');
});

test('a second recorder is refused, and leaves the first running', async () => {
  await startRecorder();

  await expect(startRecorder()).rejects.toThrow('Another recorder');
  expect(mockRecorder.stop).not.toHaveBeenCalled();
});

test('a recorder that does not start is released', async () => {
  mockRecorder.isRecording = false;

  await expect(startRecorder()).rejects.toThrow('did not start');
  expect(mockRecorder.release).toHaveBeenCalled();
});

test('a recorder that fails to stop is released', async () => {
  const recorder = await startRecorder();
  mockRecorder.stop.mockRejectedValueOnce(new Error('Permission was revoked'));

  await recorder.stop();

  expect(mockRecorder.release).toHaveBeenCalled();
});
