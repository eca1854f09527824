import { computeCosine } from './quantized-vector';
import { type ScoredKey, type SearchScope, selectTopScores } from './search-key';
import { scanSignatures } from './vector-signatures';
import type { VectorStore } from './vector-store';

/** The number of vectors that are read and compared exactly. */
const CANDIDATE_COUNT = 1_200;

export interface VectorQuery {
  model: string;
  vector: number[];
  scope: SearchScope;
  limit: number;
}

/** Returns the segments of `model` with the highest positive cosine similarity, highest first. */
export async function searchVectors(
  store: VectorStore,
  { model, vector, scope, limit }: VectorQuery,
): Promise<ScoredKey[]> {
  const norm = Math.hypot(...vector);
  if (norm === 0) return [];
  const unitQuery = vector.map((component) => component / norm);
  const blocks = await store.listSignatureBlocks(model, scope);
  const candidateKeys = scanSignatures(blocks, unitQuery, CANDIDATE_COUNT);
  const candidates = await store.listVectors(model, candidateKeys);
  const matches = candidates
    .map((candidate) => ({ key: candidate.key, score: computeCosine(unitQuery, candidate.vector) }))
    .filter(({ score }) => score > 0);
  return selectTopScores(matches, limit);
}
