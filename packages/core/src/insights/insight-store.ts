import type { InsightKind } from '@saidso/contracts/analyse';

import type { Conversation } from '../conversations/conversation';
import type { Insight, InsightChanges, InsightListItem } from './insight';

export interface Analysis extends Pick<
  Conversation,
  | 'title'
  | 'summary'
  | 'keyPoints'
  | 'styledNotes'
  | 'notesInputKey'
  | 'notesEngine'
  | 'analysisEngine'
> {
  insights: Insight[];
}

export interface UntrackedFollowUp extends Pick<Insight, 'id' | 'text' | 'owner' | 'deadline'> {
  conversationTitle: string;
}

export interface InsightStore {
  /** In the order in which they were said. Includes dismissed insights. */
  listInsights(conversationId: string): Promise<InsightListItem[]>;
  /** The newest conversation's first, each one's in the order in which they were said. */
  listConfirmedInsights(conversationIds: string[], kind: InsightKind): Promise<InsightListItem[]>;
  /** The confirmed follow-ups that have no task, the newest conversation's first. */
  listUntrackedFollowUps(
    scope: { conversationId: string } | { createdSince: Date },
  ): Promise<UntrackedFollowUp[]>;
  getInsight(id: string): Promise<Insight | null>;
  insertInsight(insight: Insight): Promise<void>;
  updateInsight(id: string, changes: InsightChanges): Promise<void>;
  /**
   * Saves the analysis and the `ready` status in one transaction. A custom title is kept, and
   * existing insights are replaced as `reconcileInsights` specifies.
   */
  saveAnalysis(conversationId: string, analysis: Analysis): Promise<void>;
}
