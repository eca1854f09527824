import type { Segment } from '../transcripts/segment';

export interface SegmentVector {
  segmentId: string;
  vector: Float32Array;
}

export interface VectorStore {
  listUnindexedSegments(
    conversationId: string,
    limit: number,
  ): Promise<Pick<Segment, 'id' | 'text'>[]>;
  saveVectors(model: string, vectors: SegmentVector[]): Promise<void>;
}
