import type { Logger } from 'pino';

import type { RelayConfig } from '../config';
import type { EmbeddingModel } from './embedding-model';
import { GloveEmbeddingModel } from './glove/glove-embedding-model';
import { createSpeechEngines } from './speech/create-speech-engines';
import type { SpeechEngine, VoiceEngine } from './speech/speech-engine';

export type Engines = {
  speech: SpeechEngine;
  voice: VoiceEngine;
  embedding: EmbeddingModel;
};

export function createEngines(config: RelayConfig, logger: Logger): Engines {
  return {
    ...createSpeechEngines(config, logger),
    embedding: new GloveEmbeddingModel(),
  };
}

export async function closeEngines(engines: Engines): Promise<void> {
  await Promise.all(Object.values(engines).map((engine) => engine.close()));
}
