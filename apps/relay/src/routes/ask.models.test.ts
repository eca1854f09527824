import { createRelayAgentService } from '@saidso/adapters/relay/relay-agent-service';
import { createRelayClient } from '@saidso/adapters/relay/relay-client';
import { NOT_FOUND_ANSWER } from '@saidso/contracts/ask';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';

import { addTranscript, askQuestion } from '../../../../test/support/ask-library';
import { shouldSkipWithoutProgram } from '../../../../test/support/model-server-process';
import { startOllama } from '../../../../test/support/start-ollama';
import { startTestRelay, TEST_RELAY_KEY } from '../../../../test/support/start-relay';
import { createScopedTestDevice, startTestServices } from '../../../../test/support/test-services';

async function askThroughRelay(environment) {
  const relay = await startTestRelay({ environment });
  onTestFinished(() => relay.close());
  const device = createScopedTestDevice();
  const client = createRelayClient(device, async () => ({ url: relay.url, key: TEST_RELAY_KEY }));
  const services = await startTestServices({ device, agent: createRelayAgentService(client) });
  await addTranscript(services, ['The launch is on March 14.']);
  return { stores: services.stores, turn: await askQuestion(services, 'When is the launch?') };
}

describe.skipIf(shouldSkipWithoutProgram('ollama'))('ollama', () => {
  let ollama;
  beforeAll(async () => {
    ollama = await startOllama();
  });
  afterAll(() => ollama.close());

  test('the library is indexed and searched with EMBEDDING_MODEL', async () => {
    const { stores, turn } = await askThroughRelay(ollama.embeddingEnvironment);

    const model = ollama.embeddingEnvironment.EMBEDDING_MODEL;
    expect(await stores.vectors.listSignatureBlocks(model, null)).toHaveLength(1);
    expect(turn.answer.text).toContain('March 14');
  });

  test('the text of a model with random weights never becomes an answer', async () => {
    const { turn } = await askThroughRelay(ollama.languageEnvironment);

    expect([NOT_FOUND_ANSWER, 'model_output_truncated', 'invalid_model_output']).toContain(
      turn.answer?.text ?? turn.errorCode,
    );
  });
});
