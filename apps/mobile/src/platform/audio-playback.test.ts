import type { AudioPlayer } from '@saidso/core/ports/audio-playback';
import { Platform } from 'react-native';

import { fakeAudioModule } from '../../../../test/support/native-modules/fake-audio-module';
import { enterRecordingMode, exitRecordingMode } from './audio-mode';
import { audioPlayback } from './audio-playback';

jest.mock(
  'expo-audio/build/AudioModule',
  () => require('../../../../test/support/native-modules/fake-audio-module').fakeAudioModule,
);

const { players, setAudioModeAsync } = fakeAudioModule;
const listener = { onStatusChange: jest.fn(), onEnd: jest.fn(), onError: jest.fn() };

const unreleasedPlayers = new Set<AudioPlayer>();

async function createPlayer(uri = 'file:///clip.m4a') {
  const player = await audioPlayback.createPlayer({ uri, startMs: 60_000 }, listener);
  unreleasedPlayers.add(player);
  return player;
}

async function startPlayer(uri?: string) {
  const player = await createPlayer(uri);
  await player.playFrom(60_000);
  return player;
}

function releasePlayer(player: AudioPlayer) {
  unreleasedPlayers.delete(player);
  player.release();
}

function emitStatus(status: object) {
  players[0].emit('playbackStatusUpdate', status);
}

beforeEach(() => {
  jest.clearAllMocks();
  players.length = 0;
});

afterEach(() => unreleasedPlayers.forEach(releasePlayer));

test.each(['playsInSilentMode', 'shouldPlayInBackground'])('plays with %s', async (option) => {
  await startPlayer();

  expect(setAudioModeAsync).toHaveBeenCalledWith(expect.objectContaining({ [option]: true }));
});

test('seeks exactly, relative to the clip', async () => {
  await (await createPlayer()).playFrom(60_250);

  expect(players[0].seekTo).toHaveBeenCalledWith(0.25, 0, 0);
});

test('reports conversation positions once playback has started', async () => {
  await startPlayer();

  emitStatus({ playing: false, currentTime: 0 });
  emitStatus({ playing: true, currentTime: 2 });

  expect(listener.onStatusChange.mock.calls).toEqual([[{ isPlaying: true, positionMs: 62_000 }]]);
});

test('reports the end once', async () => {
  await startPlayer();

  emitStatus({ didJustFinish: true });
  emitStatus({ didJustFinish: true });

  expect(listener.onEnd).toHaveBeenCalledTimes(1);
});

test('reports a native error', async () => {
  await startPlayer();

  emitStatus({ error: 'Source error' });

  expect(listener.onError).toHaveBeenCalledWith('Source error');
});

test('a player released during its seek does not start', async () => {
  const player = await createPlayer();

  const startPromise = player.playFrom(60_000);
  releasePlayer(player);
  await startPromise;

  expect(players[0].playing).toBe(false);
});

test('only Android plays Ogg', () => {
  expect(audioPlayback.canPlayFormat('ogg')).toBe(Platform.OS === 'android');
});

test('the next clip continues on the player that has the lock-screen controls', async () => {
  const firstPlayer = await startPlayer();
  emitStatus({ didJustFinish: true });

  await startPlayer('file:///next.m4a');
  releasePlayer(firstPlayer);

  expect(players).toMatchObject([{ playing: true, isReleased: false }]);
  expect(players[0].replace).toHaveBeenLastCalledWith({ uri: 'file:///next.m4a' });
  expect(players[0].setActiveForLockScreen).toHaveBeenCalledTimes(1);
});

test('preloading a clip leaves the current one playing', async () => {
  await startPlayer();

  await createPlayer('file:///next.m4a');

  expect(players[0].replace.mock.calls).toEqual([[{ uri: 'file:///clip.m4a' }]]);
});

test('a late end event of the previous clip does not skip the next', async () => {
  const player = await createPlayer();

  const startPromise = player.playFrom(60_000);
  emitStatus({ didJustFinish: true });
  await startPromise;

  expect(listener.onEnd).not.toHaveBeenCalled();
});

test('a clip that another one interrupts reports itself paused', async () => {
  await startPlayer();
  players[0].currentTime = 2;

  await startPlayer('file:///other.m4a');

  expect(listener.onStatusChange.mock.calls).toEqual([[{ isPlaying: false, positionMs: 62_000 }]]);
});

test('a rate set before the start applies to the clip', async () => {
  const player = await createPlayer();

  player.setRate(1.5);
  await player.playFrom(60_000);

  expect(players[0].setPlaybackRate).toHaveBeenLastCalledWith(1.5, 'high');
});

test('releasing the last clip frees the native player', async () => {
  releasePlayer(await startPlayer());

  expect(players[0].isReleased).toBe(true);
});

test('playback during a recording has no lock-screen controls', async () => {
  await enterRecordingMode(true);

  await startPlayer();
  await exitRecordingMode();

  expect(players[0].setActiveForLockScreen).not.toHaveBeenCalled();
});
