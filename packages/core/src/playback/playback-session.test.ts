import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { MUX_ARGUMENTS } from '@saidso/relay/speech/audio/convert-audio';
import * as fc from 'fast-check';
import { expect, test, vi } from 'vitest';

import { createSilentWav } from '../../../../dev/samples/silent-wav';
import {
  DECODED_SAMPLES_PER_MS,
  decodeSamples,
  encodeSignal,
} from '../../../../test/support/audio-fixtures';
import { createFakePickedFile } from '../../../../test/support/device/fake-file-picker';
import { startTestServices } from '../../../../test/support/test-services';
import { findTones } from '../../../../test/support/tone-speech';
import { importAudioFile } from '../import/import-audio-file';
import { PlaybackSession } from './playback-session';

const SILENT_FILE = await createSilentWav(100);

async function createSession(fileName = 'Call.wav', content = SILENT_FILE) {
  const services = await startTestServices();
  const { audioPlayback, network, rootDirectory } = services.device;
  network.setOnline(false);
  const id = await importAudioFile(services, createFakePickedFile(fileName, content));
  const onError = vi.fn();
  return {
    session: new PlaybackSession(services, id, onError),
    audioPlayback,
    onError,
    decodeClip: () => decodeSamples(readFileSync(audioPlayback.clip.uri)),
    listPlaintextFiles: () => readdirSync(join(rootDirectory, 'temporary')),
  };
}

test.each([
  ['vbr.mp3', ['-q:a', '2', '-write_xing', '0', '-ar', '44100']],
  ['index-at-end.m4a', []],
  ['converted.m4a', MUX_ARGUMENTS],
  ['lossless.flac', []],
])('%s plays the audio of the requested position', async (fileName, encoding) => {
  const toneAt70Seconds = encodeSignal(
    'sine=d=1:r=16000,volume=5,adelay=70000',
    fileName,
    encoding,
  );
  const { session, audioPlayback, decodeClip } = await createSession(fileName, toneAt70Seconds);

  await session.playFrom(69_000);

  const [tone] = findTones(decodeClip());
  expect(audioPlayback.clip.startMs + tone.startMs).toBeCloseTo(70_000, -2);
});

test('the next clip starts where the previous one ends, at the same rate', async () => {
  const { session, audioPlayback, decodeClip } = await createSession();
  await session.playFrom(0);
  session.setRate(1.5);
  const endMs = decodeClip().length / DECODED_SAMPLES_PER_MS;

  audioPlayback.listener.onEnd();

  await vi.waitFor(() => expect(audioPlayback.clip.startMs).toBeCloseTo(endMs), 20_000);
  expect(audioPlayback).toMatchObject({ rate: 1.5, status: { isPlaying: true } });
});

test('playback stops and rewinds after the last clip', async () => {
  const { session, audioPlayback } = await createSession();
  await session.playFrom(95_000);

  audioPlayback.listener.onEnd();

  await vi.waitFor(
    () => expect(session.state.getState()).toMatchObject({ isPlaying: false, positionMs: 0 }),
    20_000,
  );
});

test('a player error stops playback and is reported', async () => {
  const { session, audioPlayback, onError } = await createSession();
  await session.playFrom(0);

  audioPlayback.listener.onError('decoder failed');

  expect(session.state.getState().isPlaying).toBe(false);
  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'playback_failed' }));
});

test('a player that cannot be created leaves no plaintext', async () => {
  const { session, audioPlayback, listPlaintextFiles } = await createSession();
  vi.spyOn(audioPlayback, 'createPlayer').mockRejectedValue(new Error('No audio session'));

  await session.playFrom(0);

  expect(listPlaintextFiles()).toEqual([]);
});

test('after any overlapping commands, the last one holds and a pause leaves no plaintext', async () => {
  const { session, audioPlayback, onError, listPlaintextFiles } = await createSession();
  const command = fc.record({
    name: fc.constantFrom('playFrom', 'seekTo', 'pause', 'releaseAudio'),
    positionMs: fc.nat(100_000),
    microtaskCount: fc.nat(2000),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(command, { maxLength: 6 }), async (commands) => {
      for (const { name, positionMs, microtaskCount } of commands) {
        void session[name](positionMs);
        for (let index = 0; index < microtaskCount; index++) await Promise.resolve();
      }

      await session.playFrom(1234);
      expect(audioPlayback.status).toEqual({ isPlaying: true, positionMs: 1234 });
      await session.pause();
      expect(listPlaintextFiles()).toEqual([]);
      expect(onError).not.toHaveBeenCalled();
    }),
    { seed: 14, numRuns: 40 },
  );
});
