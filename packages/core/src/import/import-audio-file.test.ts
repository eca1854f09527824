import { MAX_AUDIO_FILE_BYTES } from '@saidso/contracts/limits';
import * as fc from 'fast-check';
import { expect, test, vi } from 'vitest';

import { transcribeScripted } from '../../../../dev/scripted/scripted-transcription';
import {
  encodeNoise,
  encodeSignal,
  repeatFile,
  truncateToHalf,
  zeroMiddle,
} from '../../../../test/support/audio-fixtures';
import { createFakePickedFile } from '../../../../test/support/device/fake-file-picker';
import { startTestServices, waitForProcessing } from '../../../../test/support/test-services';
import { AUDIO_FORMATS } from '../audio/audio-format';
import { importAudioFile } from './import-audio-file';

const FILE_BY_FORMAT = Object.fromEntries(
  AUDIO_FORMATS.map((format) => [format, encodeNoise(`noise.${format}`, 10)]),
);

async function startOfflineServices() {
  const services = await startTestServices();
  services.device.network.setOnline(false);
  return services;
}

async function importFile(services, name, content) {
  return waitForProcessing(
    services,
    await importAudioFile(services, createFakePickedFile(name, content)),
  );
}

async function listSavedItems({ stores, device }) {
  return [
    ...(await stores.conversations.listConversations(9)),
    ...(await device.fileSystem.listFiles('encrypted')),
  ];
}

test.each(AUDIO_FORMATS)('%s is split on the device and transcribed', async (format) => {
  const conversation = await importFile(
    await startTestServices(),
    `Call.${format}`,
    FILE_BY_FORMAT[format],
  );

  expect(conversation).toMatchObject({
    format,
    status: 'ready',
    durationSec: 10,
    conversion: null,
    expectedDurationMs: null,
    isAudioTruncated: false,
  });
});

test('the content decides the format', async () => {
  const conversation = await importFile(
    await startOfflineServices(),
    'Call.mp3',
    FILE_BY_FORMAT.m4a,
  );

  expect(conversation.format).toBe('m4a');
});

test('raw AAC is uploaded as M4A', async () => {
  const transcribeAudio = vi.fn(transcribeScripted);

  await importFile(
    await startTestServices({ agent: { transcribeAudio } }),
    'Call.aac',
    FILE_BY_FORMAT.aac,
  );

  const { bytes, mimeType } = transcribeAudio.mock.calls[0][0].audio;
  expect([mimeType, Buffer.from(bytes).toString('ascii', 4, 8)]).toEqual(['audio/mp4', 'ftyp']);
});

test('the title keeps the characters of the file name', async () => {
  const name = '会議 Überprüfung #1 50%.WAV'.normalize('NFD');

  const { title } = await importFile(await startOfflineServices(), name, FILE_BY_FORMAT.wav);

  expect(title).toBe('会議 Überprüfung #1 50%');
});

test('a variable bit rate MP3 without a header has its true duration', async () => {
  const file = encodeSignal('anoisesrc=d=10,adelay=10000', 'vbr.mp3', [
    '-q:a',
    '2',
    '-write_xing',
    '0',
  ]);

  const conversation = await importFile(await startOfflineServices(), 'Call.mp3', file);

  expect(conversation).toMatchObject({ durationSec: 20, expectedDurationMs: null });
});

test.each([
  ['unsupported_audio', 'Notes.mp3', Buffer.from('These are notes, not audio.')],
  ['unsupported_extension', 'Call.txt', FILE_BY_FORMAT.wav],
  ['empty_file', 'Call.wav', new Uint8Array()],
  ['empty_audio', 'Call.wav', encodeNoise('header.wav', 1, ['-t', '0'])],
  ['damaged_audio', 'Call.m4a', truncateToHalf(FILE_BY_FORMAT.m4a)],
  ['file_too_large', 'Call.wav', { sizeBytes: MAX_AUDIO_FILE_BYTES + 1, readRange: vi.fn() }],
])('a file rejected with %s leaves nothing behind', async (code, name, content) => {
  const services = await startOfflineServices();
  const file = createFakePickedFile(name, content);

  await expect(importAudioFile(services, file)).rejects.toMatchObject({ code });

  expect(await listSavedItems(services)).toEqual([]);
  expect(file.isCopyDeleted).toBe(true);
});

test('a file larger than the free space is rejected', async () => {
  const services = await startOfflineServices();
  services.device.fileSystem.getFreeBytes = async () => 1000;

  await expect(importFile(services, 'Call.wav', FILE_BY_FORMAT.wav)).rejects.toMatchObject({
    code: 'no_space_for_import',
  });
});

test.each([
  ['wav', FILE_BY_FORMAT.wav],
  ['mp3', FILE_BY_FORMAT.mp3],
  ['flac', FILE_BY_FORMAT.flac],
  ['m4a', encodeNoise('index-first.m4a', 10, ['-movflags', '+faststart'])],
])('a truncated %s file records how much was read', async (format, file) => {
  const conversation = await importFile(
    await startOfflineServices(),
    `Call.${format}`,
    truncateToHalf(file),
  );

  expect(conversation).toMatchObject({
    durationSec: 5,
    expectedDurationMs: expect.closeTo(10_000, -3),
  });
});

const HEADERLESS_MP3 = encodeNoise('headerless.mp3', 10, ['-write_xing', '0']);
const LAST_OGG_PAGE_OFFSET = Buffer.from(FILE_BY_FORMAT.ogg).lastIndexOf('OggS');

test.each([
  ['incomplete frame.mp3', HEADERLESS_MP3.slice(0, -20)],
  ['incomplete frame.aac', FILE_BY_FORMAT.aac.slice(0, -2)],
  ['incomplete page.ogg', FILE_BY_FORMAT.ogg.slice(0, -2)],
  ['incomplete page header.ogg', FILE_BY_FORMAT.ogg.slice(0, LAST_OGG_PAGE_OFFSET + 2)],
  ['no last page.ogg', FILE_BY_FORMAT.ogg.slice(0, LAST_OGG_PAGE_OFFSET)],
])('"%s" is transcribed and marked as truncated', async (name, file) => {
  const conversation = await importFile(await startTestServices(), name, file);

  expect(conversation).toMatchObject({ status: 'ready', isAudioTruncated: true });
});

test('a trailing ID3v1 tag is not an incomplete frame', async () => {
  const file = Buffer.concat([HEADERLESS_MP3, Buffer.from('TAG'.padEnd(128))]);

  const conversation = await importFile(await startOfflineServices(), 'Call.mp3', file);

  expect(conversation.isAudioTruncated).toBe(false);
});

test.each([
  ['ALAC.m4a', encodeNoise('alac.m4a', 1, ['-c:a', 'alac'])],
  ['ADPCM.wav', encodeNoise('adpcm.wav', 1, ['-c:a', 'adpcm_ima_wav'])],
  ['FLAC.ogg', encodeNoise('flac.ogg', 1, ['-c:a', 'flac'])],
  ['chained.ogg', repeatFile(FILE_BY_FORMAT.ogg)],
  ...['mp3', 'aac', 'flac', 'ogg'].map((format) => [
    `damaged.${format}`,
    zeroMiddle(FILE_BY_FORMAT[format]),
  ]),
])('%s requires conversion', async (name, file) => {
  expect((await importFile(await startOfflineServices(), name, file)).conversion).toBe('required');
});

test('a format that the device cannot play is replaced by its conversion', async () => {
  const services = await startTestServices();
  services.device.audioPlayback.unplayableFormats = ['ogg'];

  const conversation = await importFile(services, 'Call.ogg', FILE_BY_FORMAT.ogg);

  expect(conversation).toMatchObject({ status: 'ready', format: 'ogg', conversion: 'done' });
  expect(await services.device.fileSystem.listFiles('encrypted')).toMatchObject([
    { path: conversation.audioFile.path },
  ]);
});

test('a file with any corrupted header is imported or rejected with its cause', async () => {
  const services = await startOfflineServices();
  vi.spyOn(console, 'warn').mockImplementation(() => {});
  const corruptions = fc.array(fc.tuple(fc.nat(120), fc.nat(255)), { maxLength: 6 });

  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...AUDIO_FORMATS),
      corruptions,
      fc.integer({ min: 1, max: 20_000 }),
      async (format, changes, length) => {
        const content = FILE_BY_FORMAT[format].slice(0, length);
        for (const [offset, byte] of changes) content[offset] = byte;

        const outcome = await importFile(services, `Call.${format}`, content).then(
          () => 'imported',
          (error) => error.code ?? error,
        );

        expect(['imported', 'unsupported_audio', 'damaged_audio', 'empty_audio']).toContain(
          outcome,
        );
      },
    ),
    { seed: 13, numRuns: 200 },
  );
});

test.each([
  ['New Recording 14.wav', false],
  ['WhatsApp Audio 2027-01-08 at 14.31.05.wav', false],
  ['GMT20270108-143100_Recording.wav', false],
  ['Recording with Dana.wav', true],
  ['Budget 2027.wav', true],
  ['017.wav', true],
])('%s is imported with hasCustomTitle %s', async (name, expectedValue) => {
  const conversation = await importFile(await startOfflineServices(), name, FILE_BY_FORMAT.wav);

  expect(conversation.hasCustomTitle).toBe(expectedValue);
});

test.each([
  ['m4a', 'creation_time=2030-02-11T14:30:00Z', '2030-02-11T14:30Z'],
  ['mp3', 'date=2030-02-11', '2030-02-11T12:00'],
  ['wav', 'date=2030-02-11', '2030-02-11T12:00'],
  ['ogg', 'date=2030-02-11', '2030-02-11T12:00'],
  ['flac', 'date=2030-02-11T14:30:00+01:00', '2030-02-11T13:30Z'],
])('%s with %s is dated %s', async (format, tag, expected) => {
  const content = encodeNoise(`noise.${format}`, 1, ['-metadata', tag]);

  const conversation = await importFile(await startOfflineServices(), `Call.${format}`, content);

  expect(conversation.createdAt).toEqual(new Date(expected));
});

test('a file whose tag holds only a year is dated when imported', async () => {
  const services = await startOfflineServices();
  const content = encodeNoise('noise.mp3', 1, ['-metadata', 'date=2029']);

  const conversation = await importFile(services, 'Call.mp3', content);

  expect(conversation.createdAt).toEqual(services.device.clock.getCurrentTime());
});

test('deadlines are resolved from the day of the recording', async () => {
  const services = await startTestServices();
  const analyseTranscript = vi.spyOn(services.agent, 'analyseTranscript');

  await importFile(services, '20300211_143005.mp3', FILE_BY_FORMAT.mp3);

  expect(analyseTranscript.mock.calls[0][0].recordingDate).toBe('2030-02-11');
});
