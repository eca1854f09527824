import { Platform } from 'react-native';

import { fakeAudioModule } from '../../../../test/support/native-modules/fake-audio-module';
import { enterPlaybackMode, exitRecordingMode } from './audio-mode';
import { microphone } from './microphone';

const mockKeepAwake = jest.fn();

jest.mock(
  'expo-audio/build/AudioModule',
  () => require('../../../../test/support/native-modules/fake-audio-module').fakeAudioModule,
);
jest.mock('../../../../node_modules/expo-keep-awake/src/ExpoKeepAwake', () => ({
  activate: (tag) => mockKeepAwake(tag),
}));

const { recorders, setAudioModeAsync } = fakeAudioModule;
const isIos = Platform.OS === 'ios';

function startRecorder(allowsBackground = true) {
  return microphone.startRecorder({ allowsBackground, onStateChange() {} });
}

function emitStatus(status: { hasError: boolean }) {
  recorders[0].emit('recordingStatusUpdate', { isFinished: true, ...status });
}

beforeEach(async () => {
  await exitRecordingMode();
  jest.clearAllMocks();
  recorders.length = 0;
  fakeAudioModule.isInputAvailable = true;
});

test('records a crash-safe format into the document directory', async () => {
  await startRecorder();

  expect(recorders[0].options).toMatchObject({
    directory: 'document',
    outputFormat: isIos ? 'lpcm' : 'aac_adts',
  });
});

test('the path is relative to the document directory', async () => {
  const { path } = await startRecorder();

  expect(path).toBe(isIos ? 'ExpoAudio/recording-1.ext' : 'Audio/recording-1.ext');
});

test('reports the duration and the level', async () => {
  const recorder = await startRecorder();

  expect(recorder.getStatus()).toEqual({ state: 'recording', durationMs: 1_500, decibels: -30 });
});

test('playback does not replace the audio mode of a background recording', async () => {
  await startRecorder();

  await enterPlaybackMode();

  expect(setAudioModeAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ allowsBackgroundRecording: true }),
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

  expect(mockKeepAwake).toHaveBeenCalled();
});

test('a recorder that halts without an event is interrupted on iOS only', async () => {
  const recorder = await startRecorder();

  recorders[0].isRecording = false;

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
  expect(recorders[0].isRecording).toBe(true);
});

test('a recorder that does not start is released', async () => {
  fakeAudioModule.isInputAvailable = false;

  await expect(startRecorder()).rejects.toThrow('did not start');
  expect(recorders[0].isReleased).toBe(true);
});

test('a recorder that fails to stop is released', async () => {
  const recorder = await startRecorder();
  jest.spyOn(recorders[0], 'stop').mockRejectedValueOnce(new Error('Permission was revoked'));

  await recorder.stop();

  expect(recorders[0].isReleased).toBe(true);
});
