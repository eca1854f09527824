import type { RelayConfig } from '../config';
import type { EmbeddingModel } from './embedding-model';
import { GloveEmbeddingModel } from './glove/glove-embedding-model';
import type { LanguageModel } from './language-model';
import type { ModelServerClient } from './model-server/model-server-client';
import { ServerEmbeddingModel } from './model-server/server-embedding-model';
import { ServerLanguageModel } from './model-server/server-language-model';
import { OllamaClient } from './ollama/ollama-client';
import { OpenAiCompatibleClient } from './openai/openai-compatible-client';

const OLLAMA_CAPABILITIES = { LANGUAGE: 'completion', EMBEDDING: 'embedding' } as const;

function createClient(
  config: RelayConfig,
  prefix: 'LANGUAGE' | 'EMBEDDING',
): ModelServerClient | undefined {
  const model = config[`${prefix}_MODEL`];
  if (model === undefined) return undefined;
  const urlVariable = `${prefix}_SERVER_URL` as const;
  const url = config[urlVariable];
  if (url !== undefined) {
    const key = config[`${prefix}_SERVER_KEY`];
    return new OpenAiCompatibleClient({ model, url, key, urlVariable });
  }
  const target = { model, url: config.OLLAMA_URL, urlVariable: 'OLLAMA_URL' };
  return new OllamaClient(target, OLLAMA_CAPABILITIES[prefix]);
}

export function createEmbeddingModel(config: RelayConfig): EmbeddingModel {
  const client = createClient(config, 'EMBEDDING');
  return client ? new ServerEmbeddingModel(client) : new GloveEmbeddingModel();
}

/** Returns `undefined` if `LANGUAGE_MODEL` is unset. */
export function createLanguageModel(config: RelayConfig): LanguageModel | undefined {
  const client = createClient(config, 'LANGUAGE');
  if (!client) return undefined;
  return new ServerLanguageModel(client, {
    contextTokens: config.LANGUAGE_CONTEXT_TOKENS,
    maxConcurrentRequests: config.MAX_CONCURRENT_JOBS,
  });
}
