import type { EmbeddingModel } from '../engines/embedding-model';
import type { LanguageModel } from '../engines/language-model';
import type { TextWorkerClient } from './text-worker-client';

export interface PrepEngines {
  embedding: EmbeddingModel;
  language?: LanguageModel;
  textWorker: TextWorkerClient;
}
