import { expect, test, vi } from 'vitest';

import { createWavSignal } from '../../../../test/support/device/capture-signals';
import { encodeWords, transcribeEncodedWords } from '../../../../test/support/encoded-words';
import { recordAudio } from '../../../../test/support/recording';
import { startTestServices, waitForProcessing } from '../../../../test/support/test-services';
import { AppError } from '../errors/app-error';
import { MIN_BATCH_MS } from './transcribe-batch';

/** Nearly continuous, so that every batch ends inside a word. */
const WORDS = Array.from({ length: 90 }, () => ({ durationMs: 2_950, pauseMs: 50 }));
const EXPECTED_TEXTS = WORDS.map((_, index) => `word${index + 1}`);

async function startRecording() {
  const transcribeAudio = vi.fn(transcribeEncodedWords);
  const services = await startTestServices({ agent: { transcribeAudio } });
  services.device.microphone.signal = createWavSignal(encodeWords(WORDS));
  const session = await services.recorder.startRecording('New recording');
  await recordAudio(services.device, 0);
  const id = session.conversationId;
  const listStoredTexts = async () =>
    (await services.stores.segments.listSegments(id)).map(({ text }) => text);
  return { ...services, services, session, id, transcribeAudio, listStoredTexts };
}

test('a batch is transcribed and embedded while the recording runs', async () => {
  const { agent, device, stores, id, listStoredTexts } = await startRecording();
  const embedTexts = vi.spyOn(agent, 'embedTexts');

  await recordAudio(device, MIN_BATCH_MS);

  expect(await listStoredTexts()).toEqual(EXPECTED_TEXTS.slice(0, 39));
  expect(embedTexts.mock.calls.flatMap(([{ texts }]) => texts)).toContain('word39');
  expect((await stores.conversations.getConversation(id))?.status).toBe('recording');
});

test('the queue continues after the last batch, with no word lost or repeated', async () => {
  const { services, device, recorder, id, listStoredTexts } = await startRecording();
  await recordAudio(device, MIN_BATCH_MS);
  await recordAudio(device, MIN_BATCH_MS);
  await recordAudio(device, 40_000);

  await recorder.stopRecording();
  await waitForProcessing(services, id);

  expect(await listStoredTexts()).toEqual(EXPECTED_TEXTS);
});

test('a failed batch is transcribed after Stop', async () => {
  const { services, device, recorder, id, transcribeAudio, listStoredTexts } =
    await startRecording();
  transcribeAudio.mockRejectedValueOnce(new AppError('internal_error', 'HTTP 500'));
  await recordAudio(device, 280_000);

  await recorder.stopRecording();
  await waitForProcessing(services, id);

  expect(await listStoredTexts()).toEqual(EXPECTED_TEXTS);
});

test('live text that was hidden continues from the stored transcript', async () => {
  const { device, session } = await startRecording();
  await recordAudio(device, 250_000);

  await recordAudio(device, 21_000);
  session.liveTranscriber.startUpdates();
  await recordAudio(device, 0);

  const { segments } = session.liveTranscriber.state.getState();
  expect(segments.map(({ text }) => text)).toEqual(EXPECTED_TEXTS);
});

test('an unsupported language is reported while the recording continues', async () => {
  const { device, session, transcribeAudio } = await startRecording();
  transcribeAudio.mockRejectedValueOnce(new AppError('unsupported_language', 'Not English'));

  await recordAudio(device, MIN_BATCH_MS);

  expect(session.state.getState().isLanguageUnsupported).toBe(true);
  expect(device.microphone.isRecording).toBe(true);
});

test('live chunks use the language that the first batch detected', async () => {
  const { device, session, transcribeAudio } = await startRecording();
  transcribeAudio.mockImplementationOnce(async (request) => ({
    ...(await transcribeEncodedWords(request)),
    language: 'de',
  }));
  await recordAudio(device, MIN_BATCH_MS);

  session.liveTranscriber.startUpdates();
  await recordAudio(device, 1_000);

  expect(transcribeAudio.mock.lastCall?.[0]).toMatchObject({ live: true, language: 'de' });
});
