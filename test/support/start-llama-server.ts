import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { generateTestModel } from './generate-test-model';
import { findFreePort, startServerProcess } from './model-server-process';

const LLAMA_SERVER_CONTEXT_TOKENS = 8192;
const API_KEY = 'test-server-key';

/** Starts llama.cpp's OpenAI-compatible server on loopback with a generated test model. */
export async function startLlamaServer(kind: 'language' | 'embedding') {
  const directory = await mkdtemp(join(tmpdir(), 'saidso-llama-'));
  const modelPath = join(directory, 'model.gguf');
  await writeFile(modelPath, generateTestModel(kind));

  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const model = `test-${kind}`;
  const args = Object.entries({
    '--model': modelPath,
    '--alias': model,
    '--host': '127.0.0.1',
    '--port': String(port),
    '--api-key': API_KEY,
    '--ctx-size': String(LLAMA_SERVER_CONTEXT_TOKENS),
    '--parallel': '1',
    '--threads': '1',
    '--seed': '1',
  }).flat();
  const stopProcess = await startServerProcess({
    program: 'llama-server',
    args: kind === 'embedding' ? [...args, '--embeddings'] : args,
    environment: { HOME: directory },
    readinessUrl: `${url}/health`,
  });

  const prefix = kind.toUpperCase();
  return {
    url,
    environment: {
      [`${prefix}_MODEL`]: model,
      [`${prefix}_SERVER_URL`]: `${url}/v1`,
      [`${prefix}_SERVER_KEY`]: API_KEY,
    },
    async close() {
      await stopProcess();
      await rm(directory, { recursive: true });
    },
  };
}
