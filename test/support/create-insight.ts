import type { InsightListItem } from '@saidso/core/insights/insight';

export function createInsight(overrides: Partial<InsightListItem> = {}): InsightListItem {
  return {
    id: 'insight-1',
    conversationId: 'conversation-1',
    kind: 'followup',
    text: 'Send the deck',
    segmentId: 'segment-1',
    evidence: 'I will send the deck and book the room.',
    owner: null,
    deadline: null,
    suggested: false,
    dismissed: false,
    edited: false,
    startMs: 0,
    speaker: null,
    taskId: null,
    ...overrides,
  };
}
