import type { InsightKind } from '@saidso/contracts/analyse';

import type { CalendarDate } from '../time/calendar-date';

export interface Insight {
  id: string;
  conversationId: string;
  kind: InsightKind;
  text: string;
  /** The text before the user's first edit, which the summary and key points may repeat. */
  originalText?: string | null;
  segmentId: string | null;
  /** The words of the segment that support the insight. */
  evidence: string | null;
  owner: string | null;
  deadline: CalendarDate | null;
  /** The engine's confidence was low. */
  suggested: boolean;
  dismissed: boolean;
  /** The user wrote, changed or accepted it. */
  edited: boolean;
}

export interface InsightListItem extends Insight {
  startMs: number | null;
  speaker: string | null;
  /** The newest task that was made from the insight. */
  taskId: string | null;
}

export type InsightChanges = Partial<Omit<Insight, 'id' | 'conversationId'>>;

export function isConfirmedInsight({ dismissed, suggested }: Insight): boolean {
  return !dismissed && !suggested;
}
