import type { Conversation, ConversationChanges } from '@saidso/core/conversations/conversation';
import type { Segment } from '@saidso/core/transcripts/segment';
import { eq } from 'drizzle-orm';

import type { Reader, Transaction } from '../../database';
import { conversations } from '../../schema/conversations';
import type { draftSegments, segments } from '../../schema/segments';

export async function selectSegments(
  reader: Reader,
  table: typeof segments | typeof draftSegments,
  conversationId: string,
): Promise<Segment[]> {
  // `conversationId` would cross the native boundary once for each of thousands of rows.
  const { id, startMs, endMs, speaker, text } = table;
  const rows = await reader
    .select({ id, startMs, endMs, speaker, text })
    .from(table)
    .where(eq(table.conversationId, conversationId))
    .orderBy(startMs);
  return rows.map((row) => Object.assign(row, { conversationId }));
}

export async function selectConversation(reader: Reader, id: string): Promise<Conversation | null> {
  const [conversation] = await reader.select().from(conversations).where(eq(conversations.id, id));
  return conversation ?? null;
}

export async function updateConversation(
  transaction: Transaction,
  id: string,
  changes: ConversationChanges,
): Promise<void> {
  await transaction.update(conversations).set(changes).where(eq(conversations.id, id));
}
