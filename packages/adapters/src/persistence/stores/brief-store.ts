import type { Brief } from '@saidso/core/briefs/brief';
import type { BriefStore } from '@saidso/core/briefs/brief-store';
import { and, desc, eq, inArray, notInArray, sql } from 'drizzle-orm';

import type { Database, Transaction } from '../database';
import { insertRows } from '../insert-rows';
import { attachments } from '../schema/attachments';
import { briefConversations, briefDocumentTexts, briefs, briefVersions } from '../schema/briefs';
import { conversations } from '../schema/conversations';
import { rehearsalAnswers } from '../schema/rehearsals';
import { createAttachmentStore, replaceAttachments } from './attachment-store';
import { AVERAGE_SCORE, NEWEST_RUN_FIRST } from './rehearsal-store';

/** A conversation can be deleted while a form or a request that refers to it is open. */
export async function filterExistingConversationIds(
  transaction: Transaction,
  ids: string[],
): Promise<string[]> {
  const rows = await transaction
    .select({ id: conversations.id })
    .from(conversations)
    .where(inArray(conversations.id, ids));
  return rows.map(({ id }) => id);
}

async function replaceLinks(
  transaction: Transaction,
  briefId: string,
  conversationIds: string[],
): Promise<void> {
  const existingIds = await filterExistingConversationIds(transaction, conversationIds);
  await transaction.delete(briefConversations).where(eq(briefConversations.briefId, briefId));
  await insertRows(
    transaction,
    briefConversations,
    existingIds.map((conversationId) => ({ briefId, conversationId })),
  );
}

async function replaceDocumentTexts(
  transaction: Transaction,
  briefId: string,
  documents: Brief['documents'],
): Promise<void> {
  const retainedIds = documents.map(({ id }) => id);
  await transaction
    .delete(briefDocumentTexts)
    .where(
      and(
        eq(briefDocumentTexts.briefId, briefId),
        notInArray(briefDocumentTexts.attachmentId, retainedIds),
      ),
    );
  for (const { id: attachmentId, text } of documents) {
    if (text === undefined) continue;
    await transaction
      .insert(briefDocumentTexts)
      .values({ attachmentId, briefId, text })
      .onConflictDoNothing();
  }
}

export function createBriefStore(database: Database): BriefStore {
  const { reader } = database;
  const attachmentStore = createAttachmentStore(database);
  return {
    async listBriefs(upcomingStart) {
      const { id, meetingTitle, meetingAt, goal, createdAt } = briefs;
      const latestScore = reader
        .select({ score: AVERAGE_SCORE })
        .from(rehearsalAnswers)
        .where(eq(rehearsalAnswers.briefId, id))
        .groupBy(rehearsalAnswers.runId)
        .orderBy(NEWEST_RUN_FIRST)
        .limit(1);
      return reader
        .select({
          id,
          meetingTitle,
          meetingAt,
          goal,
          versionCount: reader.$count(briefVersions, eq(briefVersions.briefId, id)),
          latestScore: sql<number | null>`${latestScore}`,
        })
        .from(briefs)
        .orderBy(
          sql`CASE WHEN ${meetingAt} >= ${upcomingStart.getTime()} THEN ${meetingAt} END NULLS LAST`,
          desc(createdAt),
        );
    },

    async getBrief(id) {
      const [row] = await reader.select().from(briefs).where(eq(briefs.id, id));
      if (!row) return null;
      const links = await reader
        .select()
        .from(briefConversations)
        .where(eq(briefConversations.briefId, id));
      return {
        ...row,
        linkedConversationIds: links.map((link) => link.conversationId),
        documents: await attachmentStore.listAttachments(id),
      };
    },

    saveBrief({ linkedConversationIds, documents, ...row }) {
      return database.runTransaction(['briefs', 'attachments'], async (transaction) => {
        await transaction
          .insert(briefs)
          .values(row)
          .onConflictDoUpdate({ target: briefs.id, set: row });
        await replaceLinks(transaction, row.id, linkedConversationIds);
        await replaceDocumentTexts(transaction, row.id, documents);
        return replaceAttachments(transaction, { ownerType: 'brief', ownerId: row.id }, documents);
      });
    },

    deleteBrief(id) {
      return database.runDeletion(['briefs', 'attachments', 'rehearsals'], async (transaction) => {
        await transaction.delete(briefs).where(eq(briefs.id, id));
        return replaceAttachments(transaction, { ownerType: 'brief', ownerId: id }, []);
      });
    },

    async getDocumentText(attachmentId) {
      const [row] = await reader
        .select()
        .from(briefDocumentTexts)
        .where(eq(briefDocumentTexts.attachmentId, attachmentId));
      return row?.text ?? null;
    },

    saveDocumentText(attachmentId, text) {
      return database.runTransaction([], async (transaction) => {
        const [attachment] = await transaction
          .select()
          .from(attachments)
          .where(eq(attachments.id, attachmentId));
        if (!attachment) return;
        await transaction
          .insert(briefDocumentTexts)
          .values({ attachmentId, briefId: attachment.ownerId, text })
          .onConflictDoNothing();
      });
    },
  };
}
