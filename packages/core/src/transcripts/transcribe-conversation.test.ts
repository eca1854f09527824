import { MUX_ARGUMENTS } from '@saidso/relay/speech/audio/convert-audio';
import * as fc from 'fast-check';
import { expect, test, vi } from 'vitest';

import { createScriptedAgentService } from '../../../../dev/scripted/scripted-agent-service';
import { createFakePickedFile } from '../../../../test/support/device/fake-file-picker';
import {
  importSilentWav,
  startTestServices,
  waitForProcessing,
} from '../../../../test/support/test-services';
import {
  encodeTones,
  TONE_DURATION_MS,
  TONE_PERIOD_MS,
  transcribeTones,
} from '../../../../test/support/tone-speech';
import { importAudioFile } from '../import/import-audio-file';
import { retranscribeConversation } from './retranscribe-conversation';
import { AppError } from '../errors/app-error';

/** Longer than the interval between seek points. */
const FILE_SECONDS = 80;
const MAX_TIME_ERROR_MS = 45;

const scriptedAgent = createScriptedAgentService();
const health = await scriptedAgent.getHealth();

async function startWithShortChunks(languages, transcribeAudio) {
  const getHealth = async () => ({
    ...health,
    engines: { ...health.engines, speech: { ...health.engines.speech, languages } },
    limits: { ...health.limits, maxChunkSeconds: 30 },
  });
  return startTestServices({ agent: { getHealth, transcribeAudio } });
}

async function listRequests(languages, settings = {}) {
  const transcribeAudio = vi.fn(scriptedAgent.transcribeAudio);
  const services = await startWithShortChunks(languages, transcribeAudio);
  await services.stores.settings.updateSettings({ vocabulary: [], ...settings });
  await waitForProcessing(services, await importSilentWav(services, 65));
  return transcribeAudio.mock.calls.map(([request]) => request);
}

test.each([
  ['pcm.wav', []],
  ['lossless.flac', ['-frame_size', '4096']],
  ['cbr.mp3', []],
  ['vbr.mp3', ['-q:a', '4', '-write_xing', '0', '-ar', '44100']],
  ['aac.m4a', []],
  ['converted.m4a', MUX_ARGUMENTS],
  ['adts.aac', ['-ar', '44100', '-aac_coder', 'fast']],
  ['vorbis.ogg', []],
  ['opus.ogg', ['-c:a', 'libopus', '-compression_level', '0']],
])('%s split at any limits gives every word once, at its time', async (fileName, encoding) => {
  const file = encodeTones(fileName, FILE_SECONDS, encoding);
  const anyLimits = fc.record({
    maxChunkSeconds: fc.integer({ min: 17, max: 40 }),
    maxChunkBytes: fc.integer({
      min: 50_000 + Math.round(file.length / 4),
      max: 50_000 + file.length,
    }),
  });

  await fc.assert(
    fc.asyncProperty(anyLimits, async (limits) => {
      const transcribeAudio = async (request) => {
        const response = await transcribeTones(request);
        expect(request.audio.bytes.length).toBeLessThanOrEqual(limits.maxChunkBytes);
        expect(response.durationMs).toBeLessThanOrEqual(limits.maxChunkSeconds * 1000);
        return response;
      };
      const services = await startTestServices({
        agent: { getHealth: async () => ({ ...health, limits }), transcribeAudio },
      });
      const id = await importAudioFile(services, createFakePickedFile(fileName, file));

      expect((await waitForProcessing(services, id)).errorMsg).toBeNull();
      const segments = await services.stores.segments.listSegments(id);
      const errorsMs = segments.flatMap(({ startMs, endMs }, index) => [
        Math.abs(startMs - index * TONE_PERIOD_MS),
        Math.abs(endMs - index * TONE_PERIOD_MS - TONE_DURATION_MS),
      ]);
      expect(segments).toHaveLength((FILE_SECONDS * 1000) / TONE_PERIOD_MS);
      expect(Math.max(...errorsMs)).toBeLessThanOrEqual(MAX_TIME_ERROR_MS);
    }),
    { seed: 14, numRuns: 2, endOnFailure: true },
  );
});

test('a multilingual model detects the language once', async () => {
  const requests = await listRequests(['en', 'de']);

  expect(requests.map((request) => request.language)).toEqual([undefined, 'en', 'en']);
});

test('a monolingual model checks the language of every chunk but a short one', async () => {
  const requests = await listRequests(['en']);

  expect(requests.map((request) => request.language)).toEqual([undefined, undefined, 'en']);
});

test('every chunk is sent with the language and vocabulary of the settings', async () => {
  const requests = await listRequests(['*'], { speechLanguage: 'de', vocabulary: ['Saidso'] });

  const expectedRequest = { language: 'de', vocabulary: ['Saidso'] };
  expect(requests).toMatchObject([expectedRequest, expectedRequest, expectedRequest]);
});

test('a last chunk without speech keeps the detected language', async () => {
  const services = await startWithShortChunks(['en'], async (request) => ({
    ...(await scriptedAgent.transcribeAudio(request)),
    language: request.continues ? 'en' : 'und',
  }));

  expect((await waitForProcessing(services, await importSilentWav(services, 57))).language).toBe(
    'en',
  );
});

test('choosing English overrides a wrong detection', async () => {
  const services = await startWithShortChunks(['en'], async (request) => {
    if (request.language !== 'en') throw new AppError('unsupported_language', 'not English');
    return scriptedAgent.transcribeAudio(request);
  });
  const { id } = await waitForProcessing(services, await importSilentWav(services));

  await retranscribeConversation(services, id, 'en');

  expect((await waitForProcessing(services, id)).status).toBe('ready');
});
