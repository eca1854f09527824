import { AppError, assertNotAborted } from '../errors/app-error';
import type { ProcessingServices } from '../services';
import { quantizeVector } from './quantized-vector';

const BATCH_SIZE = 256;

export type SearchServices = Pick<ProcessingServices, 'agent' | 'stores'>;

/** Returns the name of the relay's embedding model, and schedules re-indexing if it changed. */
export async function syncEmbeddingModel(
  { agent, stores }: SearchServices,
  signal?: AbortSignal,
): Promise<string> {
  const { model } = await agent.embedTexts({ texts: [] }, { signal });
  assertNotAborted(signal);
  await stores.vectors.invalidateOtherModels(model);
  return model;
}

/** Embeds the conversation's segments that have no vector from `model`. */
export async function embedConversation(
  { agent, stores }: SearchServices,
  conversationId: string,
  model: string,
  signal?: AbortSignal,
): Promise<void> {
  const segments = await stores.vectors.listUnindexedSegments(conversationId, model);
  for (let start = 0; start < segments.length; start += BATCH_SIZE) {
    const batch = segments.slice(start, start + BATCH_SIZE);
    const response = await agent.embedTexts({ texts: batch.map(({ text }) => text) }, { signal });
    assertNotAborted(signal);
    if (response.vectors.length !== batch.length) {
      throw new AppError(
        'invalid_response',
        `/embed returned ${response.vectors.length} vectors for ${batch.length} texts`,
      );
    }
    await stores.vectors.saveVectors(
      response.model,
      batch.map((segment, index) => ({
        ...segment,
        vector: quantizeVector(response.vectors[index] ?? []),
      })),
    );
  }
  await stores.vectors.rebuildSignatures(conversationId, model);
}

export async function indexConversation(
  services: SearchServices,
  conversationId: string,
  signal?: AbortSignal,
): Promise<void> {
  const model = await syncEmbeddingModel(services, signal);
  await embedConversation(services, conversationId, model, signal);
}
