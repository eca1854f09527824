import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { conversations } from './conversations';

export const meetingBots = sqliteTable('meeting_bots', {
  id: text().primaryKey(),
  platform: text({ enum: ['zoom', 'meet'] }).notNull(),
  meetingUrl: text().notNull(),
  joinAt: integer({ mode: 'timestamp_ms' }).notNull(),
  state: text({
    enum: ['scheduled', 'joining', 'in_call', 'processing', 'done', 'failed'],
  }).notNull(),
  conversationId: text().references(() => conversations.id, { onDelete: 'set null' }),
});
