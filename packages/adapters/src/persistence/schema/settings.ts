import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Holds at most one row. */
export const settings = sqliteTable('settings', {
  id: integer().primaryKey(),
  notesEmail: text(),
  speechLanguage: text(),
  vocabulary: text({ mode: 'json' }).$type<string[]>().notNull().default([]),
});
