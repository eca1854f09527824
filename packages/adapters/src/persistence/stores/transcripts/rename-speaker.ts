import { getOwnerKey } from '@saidso/core/tasks/task-owner';
import { SpeakerRenaming } from '@saidso/core/transcripts/speaker-renaming';
import { and, eq } from 'drizzle-orm';

import type { Transaction } from '../../database';
import { insights } from '../../schema/insights';
import { segments } from '../../schema/segments';
import { tasks } from '../../schema/tasks';
import { selectInsights } from '../insight-store';
import { selectConversation, selectSegments, updateConversation } from './statements';

export async function renameSpeaker(
  transaction: Transaction,
  conversationId: string,
  oldName: string,
  newName: string,
): Promise<void> {
  const conversation = await selectConversation(transaction, conversationId);
  if (!conversation) return;
  const transcript = await selectSegments(transaction, segments, conversationId);
  const renaming = new SpeakerRenaming(oldName, newName, transcript);
  await transaction
    .update(segments)
    .set({ speaker: newName })
    .where(and(eq(segments.conversationId, conversationId), eq(segments.speaker, oldName)));

  const insightRows = await selectInsights(transaction, conversationId);
  for (const insight of insightRows) {
    await transaction
      .update(insights)
      .set(renaming.getInsightChanges(insight))
      .where(eq(insights.id, insight.id));
  }
  const taskRows = await transaction
    .select()
    .from(tasks)
    .where(eq(tasks.conversationId, conversationId));
  for (const task of taskRows) {
    const owner = renaming.replaceOwner(task.owner);
    await transaction
      .update(tasks)
      .set({
        title: renaming.replaceInText(task.title),
        owner,
        ownerKey: owner && getOwnerKey(owner),
      })
      .where(eq(tasks.id, task.id));
  }
  await updateConversation(
    transaction,
    conversationId,
    renaming.getConversationChanges(conversation, insightRows),
  );
}
