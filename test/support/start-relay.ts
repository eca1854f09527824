import { setTimeout as delay } from 'node:timers/promises';

import { healthResponseSchema } from '@saidso/contracts/health';
import { parseConfig } from '@saidso/relay/config';
import { createEngines } from '@saidso/relay/engines/create-engines';
import type { Engine } from '@saidso/relay/engines/engine';
import type { SpeechEngines } from '@saidso/relay/engines/speech/speech-engine';
import { startRelay } from '@saidso/relay/start-relay';
import { pino } from 'pino';

export const TEST_RELAY_KEY = 'test-relay-key';
const POLL_INTERVAL_MS = 25;

interface TestRelayOptions {
  /** Configuration variables, as in `docs/relay.md`. */
  environment?: Record<string, string>;
  /** Downloads and loads the speech models, so only `*.models.test.ts` files may set it. */
  withSpeechModels?: boolean;
}

const STUB_ENGINE: Engine = {
  getStatus: () => ({ model: 'stub', languages: ['en'], state: 'ready' }),
  close: async () => {},
};

/** These report a status only, so `/transcribe` fails after it has decoded the audio. */
const STUB_SPEECH_ENGINES = { speech: STUB_ENGINE, voice: STUB_ENGINE } as SpeechEngines;

/** Resolves to the health response once every engine is ready or has failed. */
async function waitForEngines(relayUrl: string) {
  while (true) {
    const health = healthResponseSchema.parse(await (await fetch(`${relayUrl}/health`)).json());
    const states = Object.values(health.engines).map((engine) => engine.state);
    if (states.every((state) => state === 'ready' || state === 'failed')) return health;
    await delay(POLL_INTERVAL_MS);
  }
}

interface PostOptions {
  headers?: Record<string, string>;
  signal?: AbortSignal;
}

export function createTestRelayClient(url: string) {
  const postBody = (path: string, body: BodyInit, { headers, signal }: PostOptions = {}) =>
    fetch(`${url}${path}`, {
      method: 'POST',
      headers: { Authorization: `Bearer ${TEST_RELAY_KEY}`, ...headers },
      body,
      signal,
    });
  const postJson = (path: string, body: unknown, options?: PostOptions) =>
    postBody(path, JSON.stringify(body), options);
  return { url, postBody, postJson };
}

/** Starts the real relay in this process on an ephemeral port, and waits for its engines. */
export async function startTestRelay({ environment, withSpeechModels }: TestRelayOptions = {}) {
  const config = parseConfig({
    RELAY_KEY: TEST_RELAY_KEY,
    PORT: '0',
    MODELS_DIRECTORY: process.env.MODELS_DIRECTORY,
    ...environment,
  });
  const logLines: string[] = [];
  const logger = pino({ level: 'debug' }, { write: (line) => logLines.push(line) });
  const relay = await startRelay({
    config,
    logger,
    engines: createEngines(config, logger, withSpeechModels ? undefined : STUB_SPEECH_ENGINES),
  });
  const url = `http://127.0.0.1:${relay.port}`;
  return { ...relay, ...createTestRelayClient(url), logLines, health: await waitForEngines(url) };
}
