import type { ChatStore, Citation } from '@saidso/core/chat/chat-store';
import { and, desc, eq, inArray, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import type { Database } from '../database';
import { chatMessages } from '../schema/chat';
import { conversations } from '../schema/conversations';

const answers = alias(chatMessages, 'answers');

/** One citation for each cited segment, or for its conversation if no cited segment remains. */
const CITATIONS_COLUMN = sql`(
  SELECT json_group_array(json_object(
    'conversationId', conversations.id,
    'title', conversations.title,
    'segment', iif(segments.id IS NULL, NULL, json_object('id', segments.id, 'startMs', start_ms))
  ) ORDER BY cited.key, instr(answers.cited_segment_ids, segments.id))
  FROM json_each(answers.cited_conversation_ids) AS cited
  JOIN conversations ON conversations.id = cited.value
  LEFT JOIN segments ON +segments.conversation_id = conversations.id
    AND segments.id IN (SELECT value FROM json_each(answers.cited_segment_ids))
)`.mapWith((json: string): Citation[] => JSON.parse(json));

function isQuestionOf(conversationId: string | null): SQL | undefined {
  return and(
    eq(chatMessages.role, 'user'),
    sql`${chatMessages.conversationId} IS ${conversationId}`,
  );
}

export function createChatStore(database: Database): ChatStore {
  return {
    async listTurns(conversationId, limit) {
      const rows = await database.reader
        .select({
          question: {
            id: chatMessages.id,
            text: chatMessages.text,
            conversationId: chatMessages.conversationId,
            createdAt: chatMessages.createdAt,
          },
          errorCode: chatMessages.errorCode,
          text: answers.text,
          engine: answers.engine,
          citations: CITATIONS_COLUMN,
        })
        .from(chatMessages)
        .leftJoin(answers, eq(answers.questionId, chatMessages.id))
        .where(isQuestionOf(conversationId))
        .orderBy(desc(chatMessages.createdAt), desc(sql`chat_messages.rowid`))
        .limit(limit);
      return rows.reverse().map(({ question, errorCode, text, engine, citations }) => ({
        question,
        errorCode,
        answer: text === null ? null : { text, engine, citations },
      }));
    },

    async insertQuestion(question) {
      await database.runTransaction(['chat'], (transaction) =>
        transaction.insert(chatMessages).values({ ...question, role: 'user' }),
      );
    },

    async saveAnswer(question, { answer, ...columns }) {
      await database.runTransaction(['chat'], async (transaction) => {
        const updatedQuestions = await transaction
          .update(chatMessages)
          .set({ errorCode: null })
          .where(eq(chatMessages.id, question.id))
          .returning({ id: chatMessages.id });
        const citedIds = columns.citedConversationIds;
        const citedCount = await transaction.$count(
          conversations,
          inArray(conversations.id, citedIds),
        );
        if (updatedQuestions.length === 0 || citedCount < citedIds.length) return;
        await transaction.delete(chatMessages).where(eq(chatMessages.questionId, question.id));
        await transaction
          .insert(chatMessages)
          .values({ ...columns, role: 'agent', text: answer, questionId: question.id });
      });
    },

    async saveError(questionId, errorCode) {
      await database.runTransaction(['chat'], (transaction) =>
        transaction.update(chatMessages).set({ errorCode }).where(eq(chatMessages.id, questionId)),
      );
    },

    async deleteTurns(conversationId) {
      await database.runDeletion(['chat'], (transaction) =>
        transaction.delete(chatMessages).where(isQuestionOf(conversationId)),
      );
    },
  };
}
