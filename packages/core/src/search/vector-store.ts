import type { SearchScope } from './search-key';
import type { KeyedVector, SignatureBlock } from './vector-signatures';

interface KeyedText {
  key: number;
  text: string;
}

/** Any write to a segment's text deletes its vector and makes its conversation stale. */
export interface VectorStore {
  /** Newest first. Excludes the conversations that the queue is about to index. */
  listStaleConversationIds(): Promise<string[]>;
  /** Makes the conversations that were indexed with any other model stale. */
  invalidateOtherModels(model: string): Promise<void>;
  /** Returns the segments that have no vector from `model`. */
  listUnindexedSegments(conversationId: string, model: string): Promise<KeyedText[]>;
  /** Skips the segments that no longer have the `text` that was embedded. */
  saveVectors(model: string, vectors: (KeyedText & KeyedVector)[]): Promise<void>;
  /** Makes the vectors searchable. The conversation stays stale if any segment lacks one. */
  rebuildSignatures(conversationId: string, model: string): Promise<void>;
  listSignatureBlocks(model: string, scope: SearchScope): Promise<SignatureBlock[]>;
  listVectors(model: string, keys: number[]): Promise<KeyedVector[]>;
}
