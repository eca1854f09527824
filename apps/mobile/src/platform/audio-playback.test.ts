import { setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';

import { audioPlayback } from './audio-playback';

const mockListeners = new Set<(status: object) => void>();
const mockPlayer = {
  seekTo: jest.fn(async () => {}),
  play: jest.fn(),
  pause: jest.fn(),
  remove: jest.fn(),
  release: jest.fn(),
  addListener(_name: string, listener: (status: object) => void) {
    mockListeners.add(listener);
    return { remove: () => mockListeners.delete(listener) };
  },
};

jest.mock('expo-audio', () => ({
  createAudioPlayer: () => mockPlayer,
  setAudioModeAsync: jest.fn(),
}));

const listener = { onStatusChange: jest.fn(), onEnd: jest.fn(), onError: jest.fn() };

function createPlayer() {
  return audioPlayback.createPlayer({ uri: 'file:///clip.m4a', startMs: 60_000 }, listener);
}

function emitStatus(status: object) {
  for (const nativeListener of mockListeners) nativeListener(status);
}

beforeEach(() => {
  jest.clearAllMocks();
  mockListeners.clear();
});

test('plays with the silent switch on', async () => {
  await (await createPlayer()).playFrom(60_000);

  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ playsInSilentMode: true }),
  );
});

test('seeks exactly, relative to the clip', async () => {
  await (await createPlayer()).playFrom(60_250);

  expect(mockPlayer.seekTo).toHaveBeenCalledWith(0.25, 0, 0);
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

test('a player released during its seek does not start', async () => {
  const player = await createPlayer();

  const startPromise = player.playFrom(60_000);
  player.release();
  await startPromise;

  expect(mockPlayer.play).not.toHaveBeenCalled();
});

test('only Android plays Ogg', () => {
  expect(audioPlayback.canPlayFormat('ogg')).toBe(Platform.OS === 'android');
});
