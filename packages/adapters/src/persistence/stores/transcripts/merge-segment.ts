import { eq, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import type { Transaction } from '../../database';
import { briefPoints, briefQuestions } from '../../schema/briefs';
import { chatMessages } from '../../schema/chat';
import { conversations } from '../../schema/conversations';
import { insights } from '../../schema/insights';
import { segments } from '../../schema/segments';
import { tasks } from '../../schema/tasks';

/** Makes everything that cites the segment `oldId` cite `newId`, and deletes the old segment. */
export async function mergeSegment(
  transaction: Transaction,
  conversationId: string,
  oldId: string,
  newId: string,
): Promise<void> {
  const replaceId = (jsonColumn: SQLWrapper): SQL =>
    sql`replace(${jsonColumn}, ${oldId}, ${newId})`;
  for (const table of [insights, tasks]) {
    await transaction.update(table).set({ segmentId: newId }).where(eq(table.segmentId, oldId));
  }
  await transaction
    .update(conversations)
    .set({ keyPoints: replaceId(conversations.keyPoints) })
    .where(eq(conversations.id, conversationId));
  await transaction
    .update(briefPoints)
    .set({ source: replaceId(briefPoints.source) })
    .where(eq(briefPoints.conversationId, conversationId));
  await transaction
    .update(briefQuestions)
    .set({
      source: replaceId(briefQuestions.source),
      expectedPoints: replaceId(briefQuestions.expectedPoints),
    })
    .where(eq(briefQuestions.conversationId, conversationId));
  await transaction
    .update(chatMessages)
    .set({ citedSegmentIds: replaceId(chatMessages.citedSegmentIds) })
    .where(sql`instr(${chatMessages.citedSegmentIds}, ${oldId})`);
  await transaction.delete(segments).where(eq(segments.id, oldId));
}
