import { analyseResponseSchema, NOTE_STYLES } from '@saidso/contracts/analyse';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { createAnalyseRequest } from '../../../../../test/support/analyse-request';
import { shouldSkipWithoutProgram } from '../../../../../test/support/model-server-process';
import { startOllama } from '../../../../../test/support/start-ollama';
import { startTestRelay } from '../../../../../test/support/start-relay';

const LINE = 'Ana: We decided to move the launch, and the budget will follow on Friday.';

// The test model has random weights: it shows that Ollama accepts each schema, and nothing about quality.
describe.skipIf(shouldSkipWithoutProgram('ollama'))('/analyse on a real Ollama', () => {
  let ollama: Awaited<ReturnType<typeof startOllama>>;
  let relay: Awaited<ReturnType<typeof startTestRelay>>;

  beforeAll(async () => {
    ollama = await startOllama();
    relay = await startTestRelay({ environment: ollama.languageEnvironment });
  });

  afterAll(async () => {
    await relay.close();
    await ollama.close();
  });

  async function analyseLines(lines: string[], overrides = {}) {
    const body = await (
      await relay.postJson('/analyse', createAnalyseRequest(lines, overrides))
    ).json();
    expect(body.error).toBeUndefined();
    return analyseResponseSchema.parse(body);
  }

  test.each(NOTE_STYLES)('writes %s notes', async (noteStyle) => {
    const { engine } = await analyseLines([LINE], { noteStyle });
    expect(engine).toEqual({ kind: 'generative', model: 'test-language' });
  });

  test('writes the headings of another language', async () => {
    const { styledNotes } = await analyseLines(['Decidimos aplazar el lanzamiento.'], {
      language: 'es',
    });
    expect(styledNotes).toMatch(/^## (?!Summary)/);
  });

  test('drops every invented insight from a transcript of several parts', async () => {
    const { insights } = await analyseLines(Array.from({ length: 170 }, () => LINE));
    expect(insights).toEqual([]);
  });
});
