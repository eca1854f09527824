import { createHash } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { generateTestModel } from './generate-test-model';
import { findFreePort, startServerProcess } from './model-server-process';

const CHAT_TEMPLATE = '{{ range .Messages }}{{ .Role }}: {{ .Content }}\n{{ end }}assistant: ';

/** Several threads wait for each other on a loaded machine, which is many times slower. */
const MODEL_PARAMETERS = { num_thread: 1, seed: 1 };

async function postBody(url: string, body: BodyInit): Promise<void> {
  const response = await fetch(url, { method: 'POST', body });
  if (!response.ok) throw new Error(`POST ${url}: ${response.status} ${await response.text()}`);
}

async function importTestModel(url: string, kind: 'language' | 'embedding'): Promise<string> {
  const model = `test-${kind}`;
  const file = new Uint8Array(generateTestModel(kind));
  const digest = `sha256:${createHash('sha256').update(file).digest('hex')}`;
  await postBody(`${url}/api/blobs/${digest}`, file);
  const files = { 'model.gguf': digest };
  await postBody(
    `${url}/api/create`,
    JSON.stringify({
      model,
      files,
      template: CHAT_TEMPLATE,
      parameters: MODEL_PARAMETERS,
      stream: false,
    }),
  );
  return model;
}

/**
 * Starts a real Ollama on loopback with the generated test models. Guard its tests with
 * `describe.skipIf(shouldSkipWithoutProgram('ollama'))`, and pass an environment to
 * `startTestRelay`. conda-forge's Ollama needs its own prefix: beside llama.cpp, it loads that
 * package's ggml library and crashes on every model.
 */
export async function startOllama() {
  const homeDirectory = await mkdtemp(join(tmpdir(), 'saidso-ollama-'));
  const url = `http://127.0.0.1:${await findFreePort()}`;
  const stopProcess = await startServerProcess({
    program: 'ollama',
    args: ['serve'],
    environment: { HOME: homeDirectory, OLLAMA_HOST: url, OLLAMA_NO_CLOUD: '1' },
    readinessUrl: url,
  });
  return {
    url,
    languageEnvironment: {
      LANGUAGE_MODEL: await importTestModel(url, 'language'),
      OLLAMA_URL: url,
    },
    embeddingEnvironment: {
      EMBEDDING_MODEL: await importTestModel(url, 'embedding'),
      OLLAMA_URL: url,
    },
    async close() {
      await stopProcess();
      await rm(homeDirectory, { recursive: true });
    },
  };
}
