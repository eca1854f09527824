import { Platform } from 'react-native';

import { fakeAudioModule } from '../../../../test/support/native-modules/fake-audio-module';
import { audioPlayback } from './audio-playback';

jest.mock(
  'expo-audio/build/AudioModule',
  () => require('../../../../test/support/native-modules/fake-audio-module').fakeAudioModule,
);

const { players, setAudioModeAsync } = fakeAudioModule;
const listener = { onStatusChange: jest.fn(), onEnd: jest.fn(), onError: jest.fn() };

function createPlayer() {
  return audioPlayback.createPlayer({ uri: 'file:///clip.m4a', startMs: 60_000 }, listener);
}

function emitStatus(status: object) {
  players[0].emit('playbackStatusUpdate', status);
}

beforeEach(() => {
  jest.clearAllMocks();
  players.length = 0;
});

test('plays with the silent switch on', async () => {
  await (await createPlayer()).playFrom(60_000);

  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ playsInSilentMode: true }),
  );
});

test('seeks exactly, relative to the clip', async () => {
  await (await createPlayer()).playFrom(60_250);

  expect(players[0].seekTo).toHaveBeenCalledWith(0.25, 0, 0);
});

test('reports conversation positions once playback has started', async () => {
  await createPlayer();

  emitStatus({ playing: false, currentTime: 0 });
  emitStatus({ playing: true, currentTime: 2 });

  expect(listener.onStatusChange.mock.calls).toEqual([[{ isPlaying: true, positionMs: 62_000 }]]);
});

test('reports the end once', async () => {
  await createPlayer();

  emitStatus({ didJustFinish: true });
  emitStatus({ didJustFinish: true });

  expect(listener.onEnd).toHaveBeenCalledTimes(1);
});

test('reports a native error', async () => {
  await createPlayer();

  emitStatus({ error: 'Source error' });

  expect(listener.onError).toHaveBeenCalledWith('Source error');
});

test('a player released during its seek does not start', async () => {
  const player = await createPlayer();

  const startPromise = player.playFrom(60_000);
  player.release();
  await startPromise;

  expect(players[0].playing).toBe(false);
});

test('only Android plays Ogg', () => {
  expect(audioPlayback.canPlayFormat('ogg')).toBe(Platform.OS === 'android');
});
