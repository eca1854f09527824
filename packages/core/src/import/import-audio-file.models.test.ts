import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, expect, test } from 'vitest';

import { repeatFile, zeroMiddle } from '../../../../test/support/audio-fixtures';
import { importPath, startRelayServices } from '../../../../test/support/relay-services';
import { synthesizeSpeech } from '../../../../test/support/speech-audio';
import { startTestRelay, TEST_RELAY_KEY } from '../../../../test/support/start-relay';
import { waitForProcessing } from '../../../../test/support/test-services';

const SENTENCE = 'we will send the report to the customer in the morning';

const directory = mkdtempSync(join(tmpdir(), 'saidso-import-'));
const relay = await startTestRelay({ withSpeechModels: true });
const services = await startRelayServices({ url: relay.url, key: TEST_RELAY_KEY });

afterAll(async () => {
  await services.close();
  await relay.close();
  rmSync(directory, { recursive: true });
});

async function importSpeech(fileName, options, changeFile = (file) => file) {
  const path = join(directory, fileName);
  await synthesizeSpeech(SENTENCE, path, { voice: 'rms', ...options });
  writeFileSync(path, changeFile(new Uint8Array(readFileSync(path))));
  const conversation = await waitForProcessing(services, await importPath(services, path));
  const segments = await services.stores.segments.listSegments(conversation.id);
  const words = segments.flatMap(({ text }) => text.toLowerCase().match(/\w+/g)).join(' ');
  return { ...conversation, segments, words };
}

function clearWavSizes(file) {
  const dataOffset = Buffer.from(file).indexOf('data');
  new DataView(file.buffer).setUint32(4, dataOffset, true);
  return file.fill(0, dataOffset + 4, dataOffset + 8);
}

test.each([
  ['vbr-no-header.mp3', ['-q:a', '2', '-write_xing', '0']],
  ['index-at-end.m4a', []],
  ['really-m4a.mp3', ['-c:a', 'aac', '-f', 'mp4']],
  ['raw.aac', []],
  ['opus.ogg', ['-c:a', 'libopus']],
  ['six-channels.flac', ['-ac', '6']],
  ['float.wav', ['-c:a', 'pcm_f32le']],
  ['rf64.wav', ['-c:a', 'pcm_s24le', '-rf64', 'always']],
  ['phone-call.wav', ['-c:a', 'pcm_mulaw', '-ar', '8000']],
  ['right-only.wav', ['-af', 'pan=stereo|c1=c0', '-ac', '2']],
  ['opposite-phase.wav', ['-af', 'pan=stereo|c0=c0|c1=-1*c0', '-ac', '2']],
  ['alac.m4a', ['-c:a', 'alac']],
  ['adpcm.wav', ['-c:a', 'adpcm_ima_wav']],
])('%s is transcribed', async (fileName, outputArguments) => {
  expect(await importSpeech(fileName, { outputArguments })).toMatchObject({
    status: 'ready',
    words: SENTENCE,
    expectedDurationMs: null,
  });
});

test('speech across the ten-minute chunk boundary is transcribed once, at its time', async () => {
  const { words, segments } = await importSpeech('boundary.flac', { leadingSilenceSeconds: 598 });

  expect(words).toBe(SENTENCE);
  expect(segments[0].startMs).toBeCloseTo(598_000, -3);
});

test('a file of several upload parts is converted whole', async () => {
  const options = {
    leadingSilenceSeconds: 12,
    sampleRate: 48_000,
    channelCount: 2,
    outputArguments: ['-c:a', 'pcm_f64le'],
  };

  expect(await importSpeech('large.wav', options)).toMatchObject({
    conversion: 'done',
    words: SENTENCE,
  });
});

test('both streams of a chained Ogg file are transcribed', async () => {
  const conversation = await importSpeech('chained.ogg', { trailingSilenceSeconds: 4 }, repeatFile);

  expect(conversation).toMatchObject({
    words: `${SENTENCE} ${SENTENCE}`,
    expectedDurationMs: null,
  });
});

test('a WAV file whose header was never finalized is recovered', async () => {
  expect((await importSpeech('crashed.wav', {}, clearWavSizes)).words).toBe(SENTENCE);
});

test.each(['mp3', 'aac', 'm4a', 'flac', 'ogg'])(
  'a damaged %s file is read past the damage, and the loss is recorded',
  async (format) => {
    const outputArguments = ['-af', 'aloop=loop=-1:size=160000', '-t', '20'];

    const { durationSec, expectedDurationMs, segments } = await importSpeech(
      `damaged.${format}`,
      { outputArguments },
      zeroMiddle,
    );

    expect(expectedDurationMs).toBeGreaterThan(19_000);
    expect(durationSec).toBeLessThan(18);
    expect(segments.at(-1).endMs).toBeGreaterThan(13_000);
  },
);

test('a part of an unknown upload is refused', async () => {
  const response = await relay.postBody(`/convert/parts?uploadId=${crypto.randomUUID()}`, 'part');

  expect(response.status).toBe(410);
});
