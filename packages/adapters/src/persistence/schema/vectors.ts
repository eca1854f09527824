import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { bytes } from './columns';
import { segments } from './segments';

export const segmentVectors = sqliteTable('segment_vectors', {
  segmentId: text()
    .primaryKey()
    .references(() => segments.id, { onDelete: 'cascade' }),
  model: text().notNull(),
  vector: bytes().notNull(),
});
