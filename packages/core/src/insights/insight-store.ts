import type { Conversation } from '../conversations/conversation';
import type { Insight, InsightChanges } from './insight';

export interface Analysis extends Pick<
  Conversation,
  'title' | 'summary' | 'keyPoints' | 'styledNotes' | 'analysisEngine'
> {
  insights: Insight[];
}

export interface InsightStore {
  /** In the order in which they were said. Includes dismissed insights. */
  listInsights(conversationId: string): Promise<Insight[]>;
  getInsight(id: string): Promise<Insight | null>;
  insertInsight(insight: Insight): Promise<void>;
  updateInsight(id: string, changes: InsightChanges): Promise<void>;
  /** Saves the analysis and the `ready` status in one transaction. A custom title is kept. */
  saveAnalysis(conversationId: string, analysis: Analysis): Promise<void>;
}
