import type { EmbeddingModel } from '../../engines/embedding-model';
import { computeDotProduct, normalizeVector } from '../../engines/vector-math';

/**
 * Returns each text's cosine similarity to `query`, rescaled so that the mean is 0 and an identical
 * text is 1. Raw values are not comparable: some models give unrelated texts 0.6, and others 0.
 */
export async function measureSimilarities(
  embedding: EmbeddingModel,
  query: string,
  texts: string[],
  signal: AbortSignal,
): Promise<number[]> {
  if (texts.length === 0) return [];
  const vectors = await embedding.embedTexts([query, ...texts], signal);
  const [queryVector = new Float32Array(), ...textVectors] = vectors.map(normalizeVector);
  const cosines = textVectors.map((vector) => computeDotProduct(queryVector, vector));
  const mean = cosines.reduce((sum, cosine) => sum + cosine, 0) / cosines.length;
  return cosines.map((cosine) => (cosine > mean ? (cosine - mean) / (1 - mean) : 0));
}
