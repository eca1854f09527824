import * as fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';

import { createWavSignal } from '../../../../test/support/device/capture-signals';
import { encodeWords, transcribeEncodedWords } from '../../../../test/support/encoded-words';
import { recordAudio } from '../../../../test/support/recording';
import { startTestServices } from '../../../../test/support/test-services';
import { AppError } from '../errors/app-error';
import { AudioCapture } from './capture/audio-capture';
import { LIVE_RETRY_DELAY_MS, LiveTranscriber } from './live-transcriber';

const WORD_EVERY_TWO_SECONDS = Array.from({ length: 40 }, () => ({
  durationMs: 1_200,
  pauseMs: 800,
}));

async function startTranscriber(words = WORD_EVERY_TWO_SECONDS) {
  const transcribeAudio = vi.fn(transcribeEncodedWords);
  const services = await startTestServices({ agent: { transcribeAudio } });
  services.device.microphone.signal = createWavSignal(encodeWords(words));
  const capture = new AudioCapture(services.device, { allowsBackground: true });
  await capture.startCapture();
  const transcriber = new LiveTranscriber(services, capture.audio);
  transcriber.startUpdates();
  onTestFinished(() => transcriber.stopUpdates());
  await recordAudio(services.device, 0);
  const listFinalTexts = () => transcriber.state.getState().segments.map(({ text }) => text);
  return { ...services, capture, transcriber, transcribeAudio, listFinalTexts };
}

test('an unfinished word is partial, and the words before it are final', async () => {
  const { device, transcriber } = await startTranscriber();

  await recordAudio(device, 2_500);

  expect(transcriber.state.getState()).toMatchObject({
    segments: [{ text: 'word1' }],
    partial: 'word2',
  });
});

test('segment times are offsets in the whole capture', async () => {
  const { device, transcriber } = await startTranscriber();

  await recordAudio(device, 2_500);
  await recordAudio(device, 1_000);

  expect(transcriber.state.getState().segments[1]).toMatchObject({ startMs: 2_000, endMs: 3_200 });
});

test('no word is lost or repeated across chunk boundaries, pauses and failed requests', async () => {
  const word = fc.record({
    durationMs: fc.integer({ min: 50, max: 3_000 }),
    pauseMs: fc.nat(800),
  });
  const step = fc.record({
    durationMs: fc.nat(3_000),
    event: fc.constantFrom('none', 'pause', 'failure', 'restart'),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(word, { minLength: 4, maxLength: 7 }),
      fc.array(step, { minLength: 8 }),
      async (words, steps) => {
        const { capture, device, transcriber, transcribeAudio, listFinalTexts } =
          await startTranscriber(words);

        for (const { durationMs, event } of steps) {
          if (event === 'pause')
            await Promise.all([capture.pauseCapture(), capture.startCapture()]);
          if (event === 'failure') transcribeAudio.mockRejectedValueOnce(new Error('reset'));
          if (event === 'restart') transcriber.stopUpdates();
          transcriber.startUpdates();
          await recordAudio(device, durationMs);
        }
        transcribeAudio.mockReset();
        await recordAudio(device, 28_000);

        expect(listFinalTexts()).toEqual(words.map((_, index) => `word${index + 1}`));
      },
    ),
    { seed: 1, numRuns: 20 },
  );
});

test('the text catches up after timers were suspended for a minute', async () => {
  const { device, listFinalTexts } = await startTranscriber();

  await recordAudio(device, 60_000);
  await recordAudio(device, 0);

  expect(listFinalTexts()).toHaveLength(30);
});

test('nothing is sent while offline', async () => {
  const { device, transcriber, transcribeAudio } = await startTranscriber();

  device.network.setOnline(false);
  await recordAudio(device, 4_000);

  expect(transcriber.state.getState().errorCode).toBe('offline');
  expect(transcribeAudio).not.toHaveBeenCalled();
});

test('the error clears when the relay answers again', async () => {
  const { device, transcriber, transcribeAudio } = await startTranscriber();
  transcribeAudio.mockRejectedValueOnce(new AppError('relay_unreachable', 'ECONNREFUSED'));
  await recordAudio(device, 2_000);
  expect(transcriber.state.getState().errorCode).toBe('relay_unreachable');

  await recordAudio(device, LIVE_RETRY_DELAY_MS);

  expect(transcriber.state.getState().errorCode).toBeNull();
});

test('unchanged audio is not sent again while paused', async () => {
  const { capture, device, transcribeAudio } = await startTranscriber();
  await recordAudio(device, 1_000);

  await capture.pauseCapture();
  await recordAudio(device, 5_000);

  expect(transcribeAudio).toHaveBeenCalledOnce();
});

test("requests carry the user's speech language and vocabulary", async () => {
  const { device, stores, transcribeAudio } = await startTranscriber();
  await stores.settings.updateSettings({ speechLanguage: 'de', vocabulary: ['Saidso'] });

  await recordAudio(device, 1_000);

  expect(transcribeAudio.mock.lastCall?.[0]).toMatchObject({
    live: true,
    language: 'de',
    vocabulary: ['Saidso'],
  });
});
