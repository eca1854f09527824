import type { ConversationChanges } from '../conversations/conversation';
import type { Segment } from './segment';

export interface SegmentStore {
  /** In order of start time. */
  listSegments(conversationId: string): Promise<Segment[]>;
  getSegment(id: string): Promise<Segment | null>;
  /** Returns the start of the first segment that starts at or after `positionMs`. */
  findNextStartMs(conversationId: string, positionMs: number): Promise<number | null>;
  /** Saves a chunk's segments, under their speakers' names, and the progress in one transaction. */
  appendSegments(
    conversationId: string,
    segments: Segment[],
    progress: ConversationChanges,
  ): Promise<void>;
  /**
   * Saves a chunk of a second transcription as a hidden draft. With the last chunk, the draft
   * replaces the transcript, and whatever refers to an old segment refers to the same moment.
   */
  appendDraftSegments(
    conversationId: string,
    segments: Segment[],
    progress: ConversationChanges,
  ): Promise<void>;
  /** Deletes the draft and saves `changes` in one transaction. */
  deleteDraftSegments(conversationId: string, changes: ConversationChanges): Promise<void>;
  updateSegmentText(id: string, text: string): Promise<void>;
  updateSegmentSpeaker(id: string, speaker: string): Promise<void>;
  /** Renames the speaker in the conversation's segments, notes, insights and tasks. */
  renameSpeaker(conversationId: string, oldName: string, newName: string): Promise<void>;
}
