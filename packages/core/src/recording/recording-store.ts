import type { ConversationChanges } from '../conversations/conversation';

/** Tracks the plaintext part files of recordings that are not encrypted yet. */
export interface RecordingStore {
  /** The conversations whose status is `recording`. */
  listUnfinishedIds(): Promise<string[]>;
  /** In recording order. Without `conversationId`, lists the parts of every conversation. */
  listPartPaths(conversationId?: string): Promise<string[]>;
  insertPart(conversationId: string, path: string): Promise<void>;
  /**
   * Applies `changes` and deletes the part rows in one transaction. Resolves with false if the
   * conversation was deleted.
   */
  completeRecording(conversationId: string, changes: ConversationChanges): Promise<boolean>;
}
