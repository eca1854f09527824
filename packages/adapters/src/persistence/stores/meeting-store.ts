import type { MeetingStore } from '@saidso/core/meetings/meeting-store';
import { and, eq, gt, lt, ne } from 'drizzle-orm';

import type { Database } from '../database';
import { insertRows } from '../insert-rows';
import { conversations } from '../schema/conversations';
import { meetingBots, speakerTurns } from '../schema/meetings';
import { segments } from '../schema/segments';

export function createMeetingStore(database: Database): MeetingStore {
  const { reader } = database;
  return {
    listBots: async () => reader.select().from(meetingBots).orderBy(meetingBots.joinAt),

    async insertBot(bot) {
      await database.runTransaction(['meetings'], (transaction) =>
        transaction.insert(meetingBots).values(bot),
      );
    },

    async updateBot(id, changes) {
      await database.runTransaction(['meetings'], (transaction) =>
        transaction.update(meetingBots).set(changes).where(eq(meetingBots.id, id)),
      );
    },

    async deleteBot(id) {
      await database.runTransaction(['meetings'], (transaction) =>
        transaction.delete(meetingBots).where(eq(meetingBots.id, id)),
      );
    },

    completeBot: (id, result) =>
      database.runTransaction(['meetings', 'conversations', 'segments'], async (transaction) => {
        const conversationId = result.conversation.id;
        const turns = result.speakerTurns.map((turn) => ({ ...turn, conversationId }));
        await transaction.insert(conversations).values(result.conversation);
        await insertRows(transaction, speakerTurns, turns);
        await insertRows(transaction, segments, result.segments);
        const updatedRows = await transaction
          .update(meetingBots)
          .set({ state: 'done', conversationId })
          .where(and(eq(meetingBots.id, id), ne(meetingBots.state, 'done')))
          .returning({ id: meetingBots.id });
        if (updatedRows.length === 0) throw new Error(`Bot ${id} is already done or was deleted`);
      }),

    async listSpeakerTurns(conversationId, startMs, endMs) {
      return reader
        .select()
        .from(speakerTurns)
        .where(
          and(
            eq(speakerTurns.conversationId, conversationId),
            lt(speakerTurns.startMs, endMs),
            gt(speakerTurns.endMs, startMs),
          ),
        );
    },
  };
}
