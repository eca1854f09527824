import { embedRequestSchema, type EmbedResponse } from '@saidso/contracts/embed';
import type { Handler } from 'hono';

import type { EmbeddingModel } from '../engines/embedding-model';
import { readJsonBody } from '../http/read-request';
import type { RelayEnv } from '../http/relay-env';
import { respondWithJob } from '../http/respond-with-job';

/** Five decimal places halve the response, and change a cosine similarity by under 0.0001. */
const ROUNDING_SCALE = 1e5;

function serializeVector(vector: Float32Array): number[] {
  return Array.from(vector, (value) => Math.round(value * ROUNDING_SCALE) / ROUNDING_SCALE);
}

export function createEmbedHandler(embeddingModel: EmbeddingModel): Handler<RelayEnv> {
  return async (context) => {
    const { texts } = await readJsonBody(context, embedRequestSchema);
    return respondWithJob(context, async ({ signal }): Promise<EmbedResponse> => {
      const vectors = await embeddingModel.embedTexts(texts, signal);
      return { model: embeddingModel.name, vectors: vectors.map(serializeVector) };
    });
  };
}
