import type { NoteStyle } from '@saidso/contracts/analyse';
import type { EngineInfo } from '@saidso/contracts/engine-info';
import type { AudioFormat } from '@saidso/core/audio/audio-format';
import type {
  Conversation,
  ConversationSource,
  ConversationStatus,
  KeyPoint,
} from '@saidso/core/conversations/conversation';
import type { EncryptedFile } from '@saidso/core/files/file-store';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const conversations = sqliteTable(
  'conversations',
  {
    id: text().primaryKey(),
    title: text().notNull(),
    hasCustomTitle: integer({ mode: 'boolean' }).notNull().default(false),
    createdAt: integer({ mode: 'timestamp_ms' }).notNull(),
    durationSec: integer().notNull().default(0),
    source: text().$type<ConversationSource>().notNull(),
    audioFile: text({ mode: 'json' }).$type<EncryptedFile>(),
    format: text().$type<AudioFormat>().notNull(),
    seekPoints: text({ mode: 'json' }).$type<Conversation['seekPoints']>().notNull().default([]),
    conversion: text().$type<Conversation['conversion']>(),
    expectedDurationMs: integer(),
    isAudioTruncated: integer({ mode: 'boolean' }).notNull().default(false),
    status: text().$type<ConversationStatus>().notNull(),
    errorCode: text(),
    errorMsg: text(),
    playbackPositionMs: integer().notNull().default(0),
    transcribedMs: integer().notNull().default(0),
    isTranscribed: integer({ mode: 'boolean' }).notNull().default(false),
    isRetranscribing: integer({ mode: 'boolean' }).notNull().default(false),
    previousTranscription: text({ mode: 'json' }).$type<Conversation['previousTranscription']>(),
    requestedLanguage: text(),
    language: text(),
    speakerState: text(),
    speakerNames: text({ mode: 'json' })
      .$type<Conversation['speakerNames']>()
      .notNull()
      .default({}),
    speechModel: text(),
    summary: text(),
    keyPoints: text({ mode: 'json' }).$type<KeyPoint[]>().notNull().default([]),
    noteStyle: text().$type<NoteStyle>().notNull(),
    styledNotes: text(),
    notesInputKey: text(),
    notesEngine: text({ mode: 'json' }).$type<EngineInfo>(),
    editedNotesByStyle: text({ mode: 'json' })
      .$type<Conversation['editedNotesByStyle']>()
      .notNull()
      .default({}),
    analysisEngine: text({ mode: 'json' }).$type<EngineInfo>(),
  },
  (table) => [
    // Covers the Hub's list and the list of titles, which would otherwise read the notes too.
    index('conversations_list').on(
      table.createdAt,
      table.title,
      table.id,
      table.durationSec,
      table.source,
      table.status,
      table.errorCode,
    ),
    index('conversations_status').on(table.status),
  ],
);
