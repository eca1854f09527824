-- A rowid is a search key: conversation key * 1000000 + ordinal, where ordinal 0 is the summary.
CREATE VIRTUAL TABLE search_text USING fts5(text, content = '', tokenize = 'unicode61 remove_diacritics 2');
--> statement-breakpoint
INSERT INTO search_text (search_text, rank) VALUES ('secure-delete', 1);
--> statement-breakpoint
-- Covers the list of titles, which would otherwise read every conversation's notes.
CREATE INDEX conversations_titles ON conversations (created_at, title, id);
--> statement-breakpoint
-- FTS5 does not index symbols or split unspaced scripts, so those are scanned for in these segments.
CREATE INDEX segments_with_symbols ON segments (conversation_id, start_ms)
  WHERE text GLOB '*[^a-zA-Z0-9 .,?!:;()''"À-ÖØ-öø-ɏΆ-ώЀ-џ‐-…-]*';
--> statement-breakpoint
CREATE TRIGGER index_inserted_conversation AFTER INSERT ON conversations BEGIN
  INSERT INTO indexed_conversations (conversation_id) VALUES (new.id);
  INSERT INTO search_text (rowid, text)
    SELECT key * 1000000, new.summary FROM indexed_conversations WHERE conversation_id = new.id;
END;
--> statement-breakpoint
CREATE TRIGGER index_updated_summary AFTER UPDATE OF summary ON conversations
WHEN old.summary IS NOT new.summary BEGIN
  INSERT INTO search_text (search_text, rowid, text)
    SELECT 'delete', key * 1000000, old.summary FROM indexed_conversations WHERE conversation_id = old.id;
  INSERT INTO search_text (rowid, text)
    SELECT key * 1000000, new.summary FROM indexed_conversations WHERE conversation_id = new.id;
END;
--> statement-breakpoint
CREATE TRIGGER unindex_deleted_conversation BEFORE DELETE ON conversations BEGIN
  INSERT INTO search_text (search_text, rowid, text)
    SELECT 'delete', key * 1000000, old.summary FROM indexed_conversations WHERE conversation_id = old.id;
END;
--> statement-breakpoint
CREATE TRIGGER delete_citing_chat_turns BEFORE DELETE ON conversations BEGIN
  DELETE FROM chat_messages WHERE id IN (
    SELECT coalesce(question_id, id) FROM chat_messages
    WHERE instr(cited_conversation_ids, json_quote(old.id))
  );
END;
--> statement-breakpoint
CREATE TRIGGER index_inserted_segment AFTER INSERT ON segments BEGIN
  INSERT INTO indexed_segments (key, segment_id, start_ms)
    SELECT 1 + coalesce(
      (SELECT max(key) FROM indexed_segments WHERE key BETWEEN parent.key * 1000000 AND parent.key * 1000000 + 999999),
      parent.key * 1000000
    ), new.id, new.start_ms
    FROM indexed_conversations AS parent WHERE conversation_id = new.conversation_id;
  INSERT INTO search_text (rowid, text) SELECT key, new.text FROM indexed_segments WHERE segment_id = new.id;
  INSERT INTO indexed_speakers (conversation_key, name, segment_count)
    SELECT key, new.speaker, 1 FROM indexed_conversations
    WHERE conversation_id = new.conversation_id AND new.speaker IS NOT NULL
    ON CONFLICT DO UPDATE SET segment_count = segment_count + 1;
  UPDATE indexed_conversations SET model = NULL WHERE conversation_id = new.conversation_id;
END;
--> statement-breakpoint
CREATE TRIGGER index_updated_segment_text AFTER UPDATE OF text ON segments
WHEN old.text IS NOT new.text BEGIN
  INSERT INTO search_text (search_text, rowid, text)
    SELECT 'delete', key, old.text FROM indexed_segments WHERE segment_id = old.id;
  INSERT INTO search_text (rowid, text) SELECT key, new.text FROM indexed_segments WHERE segment_id = new.id;
  DELETE FROM segment_vectors WHERE key = (SELECT key FROM indexed_segments WHERE segment_id = old.id);
  UPDATE indexed_conversations SET model = NULL WHERE conversation_id = new.conversation_id;
END;
--> statement-breakpoint
CREATE TRIGGER index_updated_segment_start AFTER UPDATE OF start_ms ON segments BEGIN
  UPDATE indexed_segments SET start_ms = new.start_ms WHERE segment_id = new.id;
END;
--> statement-breakpoint
CREATE TRIGGER index_updated_segment_speaker AFTER UPDATE OF speaker ON segments BEGIN
  INSERT INTO indexed_speakers (conversation_key, name, segment_count)
    SELECT key, new.speaker, 1 FROM indexed_conversations
    WHERE conversation_id = new.conversation_id AND new.speaker IS NOT NULL
    ON CONFLICT DO UPDATE SET segment_count = segment_count + 1;
  UPDATE indexed_speakers SET segment_count = segment_count - 1
    WHERE name = old.speaker
    AND conversation_key = (SELECT key FROM indexed_conversations WHERE conversation_id = old.conversation_id);
END;
--> statement-breakpoint
CREATE TRIGGER unindex_deleted_segment BEFORE DELETE ON segments BEGIN
  INSERT INTO search_text (search_text, rowid, text)
    SELECT 'delete', key, old.text FROM indexed_segments WHERE segment_id = old.id;
  UPDATE indexed_speakers SET segment_count = segment_count - 1
    WHERE name = old.speaker
    AND conversation_key = (SELECT key FROM indexed_conversations WHERE conversation_id = old.conversation_id);
  UPDATE indexed_conversations SET model = NULL WHERE conversation_id = old.conversation_id;
END;
--> statement-breakpoint
CREATE TRIGGER delete_unused_speaker AFTER UPDATE OF segment_count ON indexed_speakers
WHEN new.segment_count = 0 BEGIN
  DELETE FROM indexed_speakers WHERE conversation_key = new.conversation_key AND name = new.name;
END;
