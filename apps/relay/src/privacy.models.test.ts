import { randomUUID } from 'node:crypto';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, beforeAll, expect, test } from 'vitest';

import { startRelayProcess } from '../../../bench/support/relay-process';
import { startFakeOllama } from '../../../test/support/fake-ollama';
import {
  createBriefRequest,
  createCoachRequest,
} from '../../../test/support/prep/renewal-scenario';
import { synthesizeSpeech } from '../../../test/support/speech-audio';
import { parseConfig } from './config';

const MARKER = 'elephant';
const SENTENCE = `We decided to buy the purple ${MARKER} on Friday.`;
const ANALYSE_BODY = JSON.stringify({
  segments: [{ id: randomUUID(), startMs: 0, endMs: 3000, speaker: MARKER, text: SENTENCE }],
  noteStyle: 'general',
  recordingDate: '2027-01-04',
});

const { MODELS_DIRECTORY } = parseConfig({ ...process.env, RELAY_KEY: randomUUID() });
const relayDirectory = await mkdtemp(join(tmpdir(), 'saidso-privacy-'));
const logLines = [];
const secrets = [MARKER];
let recording;

async function createRecording() {
  const path = join(relayDirectory, 'recording.m4a');
  await synthesizeSpeech(SENTENCE, path, { voice: 'rms' });
  const content = await readFile(path);
  await rm(path);
  return content;
}

/** Runs the production relay with its own home and temporary directory, and collects its output. */
async function runRelay(environment, sendRequests) {
  const directories = { HOME: relayDirectory, TMPDIR: relayDirectory, MODELS_DIRECTORY };
  const relay = await startRelayProcess({
    ...directories,
    ...environment,
    LOG_LEVEL: 'debug',
    SPEECH_WORKER_COUNT: '1',
    // Compiled sources, which include word lists, would match the marker.
    TSX_DISABLE_CACHE: '1',
  });
  const postRequest = async (...request) => (await relay.post(...request)).text();
  await sendRequests(postRequest).finally(() => relay.stop());
  logLines.push(...relay.logLines);
  secrets.push(relay.relayKey);
}

async function sendBuiltInRequests(postRequest) {
  const headers = { 'X-Vocabulary': MARKER, 'X-Platform-Token': MARKER };
  const transcript = await postRequest('/transcribe', recording, { headers });
  if (!transcript.includes(MARKER)) throw new Error(`The marker is not in ${transcript}`);
  await postRequest('/transcribe?live=1', recording);
  await postRequest('/convert', recording);
  await postRequest('/analyse', ANALYSE_BODY);
  await postRequest('/embed', JSON.stringify({ texts: [SENTENCE] }));
  await postRequest('/extract', SENTENCE, { headers: { 'Content-Type': 'application/pdf' } });
  await postRequest('/brief', JSON.stringify(createBriefRequest({ goal: SENTENCE })));
  await postRequest('/coach', JSON.stringify(createCoachRequest({ transcript: SENTENCE })));
  for (const path of ['/transcribe', '/convert', '/analyse', '/notes', `/${MARKER}?${MARKER}`]) {
    await postRequest(path, SENTENCE);
  }
}

beforeAll(async () => {
  // Downloads the models while the real home directory, with pip's configuration, is in effect.
  await (await startRelayProcess({ SPEECH_WORKER_COUNT: '1' })).stop();
  recording = await createRecording();
  await runRelay({}, sendBuiltInRequests);

  const failures = [
    Response.json({ error: SENTENCE }, { status: 500 }),
    new Response(`{"message":"${SENTENCE}`),
  ];
  const ollama = await startFakeOllama({ createReply: (_, index) => failures[index] ?? SENTENCE });
  await runRelay(ollama.environment, async (postRequest) => {
    for (let index = 0; index <= failures.length; index++) {
      await postRequest('/analyse', ANALYSE_BODY);
    }
  }).finally(() => ollama.close());
});

afterAll(() => rm(relayDirectory, { recursive: true }));

async function findFilesContaining(directory, needles) {
  const matchingPaths = [];
  for (const entry of await readdir(directory, { recursive: true, withFileTypes: true })) {
    if (!entry.isFile()) continue;
    const path = join(entry.parentPath, entry.name);
    const content = await readFile(path);
    if (needles.some((needle) => content.includes(needle))) matchingPaths.push(path);
  }
  return matchingPaths;
}

test('logs each request by its route', () => {
  expect(logLines).toContainEqual(expect.stringContaining('"route":"/transcribe"'));
});

test('logs no content, key or token', () => {
  expect(logLines.filter((line) => secrets.some((secret) => line.includes(secret)))).toEqual([]);
});

test('leaves no text or audio in its home and temporary directory', async () => {
  const audioExcerpt = recording.subarray(4096, 4160);

  expect(await findFilesContaining(relayDirectory, [...secrets, audioExcerpt])).toEqual([]);
});

test('leaves no text in MODELS_DIRECTORY', async () => {
  expect(await findFilesContaining(MODELS_DIRECTORY, [`purple ${MARKER}`])).toEqual([]);
});
