import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { afterAll, beforeAll, expect, test, vi } from 'vitest';

import { countWordErrors, splitWords } from '../../../../bench/speech/word-error-rate';
import { withRecordingApp } from '../../../../bench/support/recording-app';
import { type RelayProcess, startRelayProcess } from '../../../../bench/support/relay-process';
import { joinTexts } from '../../../../bench/support/transcribe-client';
import { createCaptureSignal } from '../../../../test/support/device/capture-signals';
import { synthesizeSpeech } from '../../../../test/support/speech-audio';
import { createScopedTestDevice } from '../../../../test/support/test-services';

/** Has no pause and is longer than a live window, so the relay must place a boundary inside it. */
const SENTENCE =
  'we decided to move the launch to next month because the team needs more time to test the new payment system and to make sure that every customer can still find the old reports';

let relay: RelayProcess;

beforeAll(async () => {
  relay = await startRelayProcess({ SPEECH_WORKER_COUNT: '1' });
});

afterAll(() => relay.stop());

test.each(['wav', 'aac'] as const)(
  '%s: no word is lost or repeated at a boundary',
  async (format) => {
    const path = join(createScopedTestDevice().rootDirectory, 'speech.raw');
    await synthesizeSpeech(SENTENCE, path, {
      leadingSilenceSeconds: 3,
      trailingSilenceSeconds: 8,
      outputArguments: ['-f', 's16le'],
    });
    const signal = createCaptureSignal(format, await readFile(path));

    const { segments } = await withRecordingApp({ relay, signal }, async ({ services, device }) => {
      const transcribeAudio = vi.spyOn(services.agent, 'transcribeAudio');
      const { liveTranscriber } = await services.recorder.startRecording('New recording');
      liveTranscriber.startUpdates();
      for (let requestCount = 1; requestCount <= 16; requestCount += 1) {
        device.microphone.captureAudio(1_000);
        await vi.waitFor(() => expect(transcribeAudio).toHaveResolvedTimes(requestCount), 60_000);
      }
      return liveTranscriber.state.getState();
    });

    expect(segments.length).toBeGreaterThan(1);
    const hypothesis = joinTexts(segments);
    expect(splitWords(hypothesis)).toHaveLength(splitWords(SENTENCE).length);
    // The model mishears a few words of a synthetic voice.
    expect(countWordErrors({ reference: SENTENCE, hypothesis })).toBeLessThanOrEqual(3);
  },
);
