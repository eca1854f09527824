import type { EncryptedFile } from '@saidso/core/files/file-store';
import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const attachments = sqliteTable(
  'attachments',
  {
    id: text().primaryKey(),
    ownerType: text({ enum: ['task', 'brief'] }).notNull(),
    ownerId: text().notNull(),
    name: text().notNull(),
    mime: text().notNull(),
    file: text({ mode: 'json' }).$type<EncryptedFile>().notNull(),
  },
  (table) => [index('attachments_owner').on(table.ownerId)],
);
