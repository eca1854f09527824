import { router, useLocalSearchParams } from 'expo-router';
import { z } from 'zod';

export const CONVERSATION_TABS = ['summary', 'insights', 'transcript', 'tasks'] as const;

export type ConversationTab = (typeof CONVERSATION_TABS)[number];

const routeParamsSchema = z.object({
  id: z.string(),
  tab: z.enum(CONVERSATION_TABS).catch('summary'),
  /** The segment to scroll to and highlight. */
  segmentId: z.string().optional().catch(undefined),
  /** The text with which the transcript's search opens. */
  find: z.string().optional().catch(undefined),
});

export function useConversationParams(): z.infer<typeof routeParamsSchema> {
  return routeParamsSchema.parse(useLocalSearchParams());
}

export function openConversation(id: string): void {
  router.navigate({ pathname: '/conversations/[id]', params: { id } });
}

/** Opens the transcript at `segment`, or the summary if there is none. */
export function openMoment(
  conversationId: string,
  segment?: { id: string } | null,
  find?: string,
): void {
  const position = segment && { tab: 'transcript', segmentId: segment.id, find };
  router.navigate({ pathname: '/conversations/[id]', params: { id: conversationId, ...position } });
}
