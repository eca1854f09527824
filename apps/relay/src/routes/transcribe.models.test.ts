import { afterAll, describe, expect, test } from 'vitest';

import { splitWords } from '../../../../bench/speech/word-error-rate';
import { listProcessTree } from '../../../../bench/support/process-memory';
import { startRelayProcess } from '../../../../bench/support/relay-process';
import {
  joinTexts,
  transcribeFile,
  transcribeInChunks,
  transcribeLive,
} from '../../../../bench/support/transcribe-client';
import {
  concatenateFilters,
  createSpeechFilter,
  generateAudio,
} from '../../../../test/support/speech-audio';
import { decodeAudio } from '../speech/audio/decode-audio';

const SENTENCES = [
  'We decided to move the launch to the end of the month.',
  'The customer asked for a better price on the new contract.',
  'I will send the report to the whole team in the morning.',
  'That sounds like a good plan and we should start next week.',
];
const SPEECH = createSpeechFilter(SENTENCES[0]);
const SILENCE = 'aevalsrc=0:s=16000:d=20';
const MUSIC = "aevalsrc='0.4*sin(2*PI*131*(2+mod(floor(t),3))*t)*exp(-4*mod(t,1))':s=16000:d=20";
/** An English voice reading Spanish and German. */
const OTHER_LANGUAGE = createSpeechFilter(
  'Manyana por la tarday vamos ah revisar el presupuesto con todos los companyeros, unt danach besprechen veer dee nexten shritta mit unzerem kunden.',
);

const speechFile = await generateAudio(SPEECH);
const dialogueFile = await generateAudio(
  concatenateFilters(
    SENTENCES.map(
      (text, index) => `${createSpeechFilter(text, index % 2 ? 'rms' : 'slt')},apad=pad_dur=0.5`,
    ),
  ),
);
const dialogueSamples = await decodeAudio(dialogueFile, new AbortController().signal);
const relay = await startRelayProcess({ SPEECH_WORKER_COUNT: '2' });

afterAll(() => relay.stop());

async function transcribeWords(file, options) {
  return splitWords(joinTexts((await transcribeFile(relay, file, options)).segments));
}

describe.each([
  ['one file', () => transcribeInChunks(relay, dialogueSamples)],
  ['file chunks that end inside sentences', () => transcribeInChunks(relay, dialogueSamples, 10)],
  ['live chunks', () => transcribeLive(relay, dialogueSamples, 1000)],
])('a dialogue sent as %s', (_mode, transcribeDialogue) => {
  test('has each word once', async () => {
    expect(splitWords(joinTexts(await transcribeDialogue()))).toEqual(
      splitWords(SENTENCES.join(' ')),
    );
  });

  test('has two alternating speakers', async () => {
    const speakers = (await transcribeDialogue()).map(({ speaker }) => speaker);

    expect(speakers).toEqual(['Speaker 1', 'Speaker 2', 'Speaker 1', 'Speaker 2']);
  });
});

test('one voice that repeats a sentence stays one speaker', async () => {
  const file = await generateAudio(concatenateFilters(Array(8).fill(`${SPEECH},apad=pad_dur=1.5`)));

  const { segments } = await transcribeFile(relay, file);

  expect(segments.map(({ speaker }) => speaker)).toEqual(Array(8).fill('Speaker 1'));
});

test.each([
  ['silence', SILENCE],
  ['noise', 'anoisesrc=c=pink:a=0.2:r=16000:d=20:seed=1'],
  ['music', MUSIC],
])('%s gives no segments', async (_description, filterGraph) => {
  expect((await transcribeFile(relay, await generateAudio(filterGraph))).segments).toEqual([]);
});

test.each([
  ['music', [SPEECH, MUSIC, SPEECH]],
  ['a drop of 35 dB', [SPEECH, SILENCE, `${SPEECH},volume=-35dB`]],
])('speech after %s is complete', async (_description, filterChains) => {
  const file = await generateAudio(concatenateFilters(filterChains));

  expect(await transcribeWords(file)).toEqual(splitWords(SENTENCES[0].repeat(2)));
});

test('times do not drift across chunks', async () => {
  const minute = `${SPEECH},apad=whole_dur=60`;
  const file = await generateAudio(concatenateFilters(Array(5).fill(minute)));

  const segments = await transcribeInChunks(
    relay,
    await decodeAudio(file, new AbortController().signal),
    61,
  );

  const offsetsMs = segments.map(({ startMs }, index) => startMs - index * 60_000);
  expect(offsetsMs).toHaveLength(5);
  expect(Math.max(...offsetsMs) - Math.min(...offsetsMs)).toBeLessThan(100);
});

test('a live ADTS chunk that ends inside a sentence gives partial text only', async () => {
  const file = await generateAudio(SPEECH, 'audio.aac', ['-t', '2']);

  expect(await transcribeFile(relay, file, { query: 'live=1' })).toMatchObject({
    segments: [],
    partial: expect.stringContaining('We decided to move'),
  });
});

test('the vocabulary corrects a name', async () => {
  const file = await generateAudio(
    createSpeechFilter('Please send the contract to Kathryn Meyer today.'),
  );

  expect(await transcribeWords(file)).not.toContain('kathryn');
  expect(await transcribeWords(file, { vocabulary: ['Kathryn Meyer'] })).toContain('kathryn');
});

test.each([
  ['a file', '', 422],
  ['a file with language=en', 'language=en', 200],
  ['a live chunk', 'live=1', 200],
])(
  'another language in %s gives the expected status',
  async (_description, query, expectedStatus) => {
    const response = await relay.post(`/transcribe?${query}`, await generateAudio(OTHER_LANGUAGE));

    expect(response.status).toBe(expectedStatus);
  },
);

test.each([
  ['de', 'unsupported_language'],
  ['en-US', 'invalid_request'],
])('language=%s gives %s', async (language, expectedCode) => {
  const response = await relay.post(`/transcribe?language=${language}`, speechFile);

  expect((await response.json()).error.code).toBe(expectedCode);
});

test('transcription recovers after every worker process is killed', async () => {
  const workers = (await listProcessTree(relay.pid)).filter(
    ({ parentPid }) => parentPid === relay.pid,
  );
  for (const { pid } of workers) process.kill(pid, 'SIGKILL');

  const words = await transcribeWords(speechFile);

  expect(words).toEqual(splitWords(SENTENCES[0]));
});
