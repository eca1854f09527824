import { AppError, assertNotAborted } from '../errors/app-error';
import type { ProcessingServices } from '../services';

const BATCH_SIZE = 256;

/** Embeds the conversation's segments that have no vector yet. */
export async function indexConversation(
  { agent, stores }: ProcessingServices,
  conversationId: string,
  signal?: AbortSignal,
): Promise<void> {
  for (;;) {
    const segments = await stores.vectors.listUnindexedSegments(conversationId, BATCH_SIZE);
    if (segments.length === 0) return;
    const { model, vectors } = await agent.embedTexts(
      { texts: segments.map((segment) => segment.text) },
      { signal },
    );
    assertNotAborted(signal);
    if (vectors.length !== segments.length) {
      throw new AppError(
        'invalid_response',
        `/embed returned ${vectors.length} vectors for ${segments.length} texts`,
      );
    }
    await stores.vectors.saveVectors(
      model,
      segments.map((segment, index) => ({
        segmentId: segment.id,
        vector: Float32Array.from(vectors[index] ?? []),
      })),
    );
  }
}
