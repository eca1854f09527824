import type { InsightKind } from '@saidso/contracts/analyse';

import type { CalendarDate } from '../time/calendar-date';

export interface Insight {
  id: string;
  conversationId: string;
  kind: InsightKind;
  text: string;
  segmentId: string | null;
  /** The words of the segment that support the insight. */
  evidence: string | null;
  owner: string | null;
  deadline: CalendarDate | null;
  /** The engine's confidence was low. */
  suggested: boolean;
  dismissed: boolean;
  /** The user wrote or changed it. */
  edited: boolean;
}

export type InsightChanges = Partial<Omit<Insight, 'id' | 'conversationId'>>;
