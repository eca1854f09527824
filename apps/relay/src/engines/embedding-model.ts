import type { Engine } from './engine';

export interface EmbeddingModel extends Engine {
  /** The app re-indexes its library when this changes, so it must identify the vector space. */
  readonly name: string;
  /** Returns one vector for each text, in order. */
  embedTexts(texts: readonly string[], signal: AbortSignal): Promise<Float32Array[]>;
}
