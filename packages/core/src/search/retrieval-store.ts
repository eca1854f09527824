import type { InsightKind } from '@saidso/contracts/analyse';

import type { Conversation } from '../conversations/conversation';
import type { Task } from '../tasks/task';
import type { Segment } from '../transcripts/segment';
import type { SearchScope } from './search-key';

export interface IndexedConversation extends Pick<Conversation, 'id' | 'title' | 'createdAt'> {
  key: number;
}

export interface IndexedSpeaker {
  name: string;
  conversationKeys: number[];
}

export interface RetrievedSegment extends Omit<Segment, 'endMs'> {
  key: number;
  title: string;
  recordedAt: Date;
  /** The kinds of the insights that cite the segment, except dismissed and suggested ones. */
  insightKinds: InsightKind[];
}

export type RetrievedTask = Omit<Task, 'id' | 'insightId' | 'createdAt'>;

/** Reads the search index, which the database's triggers keep current. */
export interface RetrievalStore {
  /** Newest first. */
  listConversations(): Promise<IndexedConversation[]>;
  listSpeakers(): Promise<IndexedSpeaker[]>;
  /** By deadline, with undated tasks last. */
  listTasks(): Promise<RetrievedTask[]>;
  /** Returns the newest segments that contain an inflection of `word`. */
  listKeysWithWord(word: string, scope: SearchScope, limit: number): Promise<number[]>;
  /** Returns those of `keys` that a decision cites, the latest first. */
  listDecisionKeys(keys: number[], limit: number): Promise<number[]>;
  /** In order of start time. */
  listSegmentKeys(conversationKey: number): Promise<number[]>;
  /** In the order of `keys`. */
  listSegmentsByKey(keys: number[]): Promise<RetrievedSegment[]>;
  /** In the order of `ids`. */
  listSegmentsById(ids: string[]): Promise<RetrievedSegment[]>;
}
