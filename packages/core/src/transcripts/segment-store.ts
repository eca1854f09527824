import type { ConversationChanges } from '../conversations/conversation';
import type { Segment } from './segment';

export interface SegmentStore {
  /** In order of start time. */
  listSegments(conversationId: string): Promise<Segment[]>;
  getSegment(id: string): Promise<Segment | null>;
  /** Saves a chunk's segments and the new progress in one transaction. */
  appendSegments(
    conversationId: string,
    segments: Segment[],
    progress: ConversationChanges,
  ): Promise<void>;
}
