import type { Logger } from 'pino';

import type { Analyser } from '../analysis/analyser';
import { createGenerativeAnalyser } from '../analysis/generative/generative-analyser';
import type { RelayConfig } from '../config';
import { ClassifierEngine } from './classifier/classifier-engine';
import { createEmbeddingModel, createLanguageModel } from './create-text-models';
import type { EmbeddingModel } from './embedding-model';
import type { LanguageModel } from './language-model';
import { createServerSpeechEngine } from './openai/server-speech-engine';
import { createSpeechEngines } from './speech/create-speech-engines';
import type { SpeechEngine, SpeechEngines, VoiceEngine } from './speech/speech-engine';

export type Engines = {
  speech: SpeechEngine;
  voice: VoiceEngine;
  embedding: EmbeddingModel;
  analysis: Analyser;
  /** Present if `LANGUAGE_MODEL` is set. */
  language?: LanguageModel;
};

/** A speech server only recognises words: voice activity and speakers stay on the relay. */
function selectSpeechEngines(config: RelayConfig, logger: Logger): SpeechEngines {
  const speech = createServerSpeechEngine(config);
  if (!speech) return createSpeechEngines(config, logger);
  const { voice } = createSpeechEngines({ ...config, SPEECH_MODEL: undefined }, logger);
  return { speech, voice };
}

export function createEngines(
  config: RelayConfig,
  logger: Logger,
  speechEngines: SpeechEngines = selectSpeechEngines(config, logger),
): Engines {
  const language = createLanguageModel(config);
  return {
    ...speechEngines,
    embedding: createEmbeddingModel(config),
    analysis: language ? createGenerativeAnalyser(language) : new ClassifierEngine(),
    ...(language && { language }),
  };
}

export async function closeEngines(engines: Engines): Promise<void> {
  await Promise.all(Object.values(engines).map((engine) => engine.close()));
}
