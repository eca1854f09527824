import { briefResponseSchema } from '@saidso/contracts/brief';
import { coachResponseSchema } from '@saidso/contracts/coach';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { shouldSkipWithoutProgram } from '../../../../test/support/model-server-process';
import {
  createBriefRequest,
  createCoachRequest,
} from '../../../../test/support/prep/renewal-scenario';
import { startOllama } from '../../../../test/support/start-ollama';
import { startTestRelay } from '../../../../test/support/start-relay';

const EXPECTED_ENGINE = { kind: 'generative', model: 'test-language' };

// The test model has random weights: it shows that Ollama accepts each schema, and nothing about quality.
describe.skipIf(shouldSkipWithoutProgram('ollama'))('meeting prep on a real Ollama', () => {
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

  async function postJson(path: string, request: object) {
    const body = await (await relay.postJson(path, request)).json();
    expect(body.error).toBeUndefined();
    return body;
  }

  test('/brief writes and refines a brief', async () => {
    const previousVersion = await postJson('/brief', createBriefRequest());
    const refinement = { instruction: 'make it friendlier', previousVersion };

    const version = await postJson('/brief', createBriefRequest({ refinement }));

    expect(briefResponseSchema.parse(version).engine).toEqual(EXPECTED_ENGINE);
  });

  test('/coach reviews an answer', async () => {
    const coaching = await postJson('/coach', createCoachRequest());

    expect(coachResponseSchema.parse(coaching).engine).toEqual(EXPECTED_ENGINE);
  });
});
