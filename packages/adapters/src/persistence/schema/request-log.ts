import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const requestLog = sqliteTable(
  'request_log',
  {
    /** Hours since the Unix epoch. */
    hourIndex: integer().notNull(),
    host: text().notNull(),
    endpoint: text().notNull(),
    firstSentAt: integer({ mode: 'timestamp_ms' }).notNull(),
    lastSentAt: integer({ mode: 'timestamp_ms' }).notNull(),
    requestCount: integer().notNull(),
    sizeBytes: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.hourIndex, table.host, table.endpoint] })],
);
