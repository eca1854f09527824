import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { z } from 'zod';

import { TEST_MODEL_DIMENSIONS } from '../../../../../test/support/generate-test-model';
import { shouldSkipWithoutProgram } from '../../../../../test/support/model-server-process';
import { startLlamaServer } from '../../../../../test/support/start-llama-server';
import { startOllama } from '../../../../../test/support/start-ollama';
import { parseConfig } from '../../config';
import { createEmbeddingModel, createLanguageModel } from '../create-text-models';

const SCHEMA = z.object({
  title: z.string().min(1).max(40),
  items: z
    .array(z.object({ kind: z.enum(['decision', 'question']), index: z.int().min(0).max(9) }))
    .min(1)
    .max(3),
  owner: z.string().max(20).nullable(),
});

function createRequest(overrides = {}) {
  return {
    instructions: 'Summarise the conversation.',
    input: 'We moved the launch.',
    schema: SCHEMA,
    maxOutputTokens: 1000,
    signal: new AbortController().signal,
    ...overrides,
  };
}

function createEngine(createModel, environment) {
  const engine = createModel(parseConfig({ RELAY_KEY: 'key', ...environment }));
  onTestFinished(() => engine.close());
  return engine;
}

async function startLlamaServers() {
  const language = await startLlamaServer('language');
  const embedding = await startLlamaServer('embedding');
  return {
    languageEnvironment: language.environment,
    embeddingEnvironment: embedding.environment,
    close: () => Promise.all([language.close(), embedding.close()]),
  };
}

for (const [program, startServers] of [
  ['ollama', startOllama],
  ['llama-server', startLlamaServers],
] as const) {
  describe.skipIf(shouldSkipWithoutProgram(program))(program, () => {
    let servers;
    beforeAll(async () => {
      servers = await startServers();
    });
    afterAll(() => servers.close());

    function createLanguageEngine(environment = {}) {
      return createEngine(createLanguageModel, {
        ...servers.languageEnvironment,
        LANGUAGE_CONTEXT_TOKENS: '9216',
        ...environment,
      });
    }

    function embedTexts(texts) {
      const model = createEngine(createEmbeddingModel, servers.embeddingEnvironment);
      return model.embedTexts(texts, new AbortController().signal);
    }

    test('constrains random weights to the schema', async () => {
      const output = await createLanguageEngine().generateObject(createRequest());

      expect(['decision', 'question']).toContain(output.items[0].kind);
    });

    test('accepts an input that fills the budget', async () => {
      const model = createLanguageEngine();
      const input = 'a'.repeat(await model.getInputTokenBudget(createRequest()));

      await expect(model.generateObject(createRequest({ input }))).resolves.toHaveProperty('title');
    });

    test('rejects an input over the context instead of truncating it', async () => {
      const request = createRequest({ input: 'a'.repeat(10_000) });

      await expect(createLanguageEngine().generateObject(request)).rejects.toThrow(
        'the input exceeds its context length',
      );
    });

    test('reports output that reaches maxOutputTokens', async () => {
      const request = createRequest({ maxOutputTokens: 5 });

      await expect(createLanguageEngine().generateObject(request)).rejects.toMatchObject({
        code: 'model_output_truncated',
      });
    });

    test('compiles a schema with a pattern and a large bound', async () => {
      const schema = z.object({ date: z.iso.date().catch('invalid'), text: z.string().max(5000) });

      const output = await createLanguageEngine().generateObject(createRequest({ schema }));

      expect(output.date).toBe('invalid');
    });

    test('reports a missing model', async () => {
      const model = createLanguageEngine({ LANGUAGE_MODEL: 'absent' });

      await expect(model.generateObject(createRequest())).rejects.toMatchObject({
        code: 'model_not_found',
      });
    });

    test('embeds empty, non-Latin and over-long texts', async () => {
      const vectors = await embedTexts(['', '项目预算', 'budget '.repeat(3000)]);

      expect(vectors.map((vector) => vector.length)).toEqual(Array(3).fill(TEST_MODEL_DIMENSIONS));
    });

    test('keeps the order of texts across batches', async () => {
      const [expected] = await embedTexts(['zzzz']);

      const vectors = await embedTexts([...Array(40).fill('aaaa'), 'zzzz', 'aaaa']);

      expect([...vectors[40]]).toEqual([...expected].map((value) => expect.closeTo(value)));
    });
  });
}
