import type { BriefSource } from '@saidso/contracts/brief';

import type { Stores } from '../stores';
import type { Segment } from '../transcripts/segment';

export interface Moment {
  conversationId: string;
  conversationTitle: string;
  /** Null if the point cites no existing segment. */
  segment: Segment | null;
}

/** Returns null unless `source` is an existing conversation. */
export async function resolveMoment(stores: Stores, source: BriefSource): Promise<Moment | null> {
  if (source.kind !== 'conversation') return null;
  const { conversationId, segmentId } = source;
  const conversation = await stores.conversations.getConversation(conversationId);
  const segment = segmentId === null ? null : await stores.segments.getSegment(segmentId);
  return conversation && { conversationId, conversationTitle: conversation.title, segment };
}
