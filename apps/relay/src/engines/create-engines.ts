import type { Logger } from 'pino';

import type { RelayConfig } from '../config';
import type { EmbeddingModel } from './embedding-model';
import { GloveEmbeddingModel } from './glove/glove-embedding-model';

export type Engines = {
  embedding: EmbeddingModel;
};

export function createEngines(_config: RelayConfig, _logger: Logger): Engines {
  return {
    embedding: new GloveEmbeddingModel(),
  };
}

export async function closeEngines(engines: Engines): Promise<void> {
  await Promise.all(Object.values(engines).map((engine) => engine.close()));
}
