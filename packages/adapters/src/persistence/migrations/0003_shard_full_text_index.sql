CREATE TABLE `unpurged_shards` (
	`shard_index` integer PRIMARY KEY NOT NULL
);
--> statement-breakpoint
DROP TABLE search_text;
--> statement-breakpoint
-- A conversation's shard is its key modulo 8.
CREATE VIRTUAL TABLE search_text_0 USING fts5(text, content = '', columnsize = 0, tokenize = 'unicode61 remove_diacritics 2');
--> statement-breakpoint
CREATE VIRTUAL TABLE search_text_1 USING fts5(text, content = '', columnsize = 0, tokenize = 'unicode61 remove_diacritics 2');
--> statement-breakpoint
CREATE VIRTUAL TABLE search_text_2 USING fts5(text, content = '', columnsize = 0, tokenize = 'unicode61 remove_diacritics 2');
--> statement-breakpoint
CREATE VIRTUAL TABLE search_text_3 USING fts5(text, content = '', columnsize = 0, tokenize = 'unicode61 remove_diacritics 2');
--> statement-breakpoint
CREATE VIRTUAL TABLE search_text_4 USING fts5(text, content = '', columnsize = 0, tokenize = 'unicode61 remove_diacritics 2');
--> statement-breakpoint
CREATE VIRTUAL TABLE search_text_5 USING fts5(text, content = '', columnsize = 0, tokenize = 'unicode61 remove_diacritics 2');
--> statement-breakpoint
CREATE VIRTUAL TABLE search_text_6 USING fts5(text, content = '', columnsize = 0, tokenize = 'unicode61 remove_diacritics 2');
--> statement-breakpoint
CREATE VIRTUAL TABLE search_text_7 USING fts5(text, content = '', columnsize = 0, tokenize = 'unicode61 remove_diacritics 2');
--> statement-breakpoint
-- Write-only. It has the columns of an FTS5 table, where `search_text` holds a command such as 'delete'.
CREATE VIEW search_text (search_text, rowid, text) AS SELECT NULL, NULL, NULL WHERE FALSE;
--> statement-breakpoint
CREATE TRIGGER route_search_text INSTEAD OF INSERT ON search_text WHEN new.text IS NOT NULL BEGIN
  INSERT INTO search_text_0 (search_text_0, rowid, text) SELECT new.search_text, new.rowid, new.text WHERE new.rowid / 1000000 % 8 = 0;
  INSERT INTO search_text_1 (search_text_1, rowid, text) SELECT new.search_text, new.rowid, new.text WHERE new.rowid / 1000000 % 8 = 1;
  INSERT INTO search_text_2 (search_text_2, rowid, text) SELECT new.search_text, new.rowid, new.text WHERE new.rowid / 1000000 % 8 = 2;
  INSERT INTO search_text_3 (search_text_3, rowid, text) SELECT new.search_text, new.rowid, new.text WHERE new.rowid / 1000000 % 8 = 3;
  INSERT INTO search_text_4 (search_text_4, rowid, text) SELECT new.search_text, new.rowid, new.text WHERE new.rowid / 1000000 % 8 = 4;
  INSERT INTO search_text_5 (search_text_5, rowid, text) SELECT new.search_text, new.rowid, new.text WHERE new.rowid / 1000000 % 8 = 5;
  INSERT INTO search_text_6 (search_text_6, rowid, text) SELECT new.search_text, new.rowid, new.text WHERE new.rowid / 1000000 % 8 = 6;
  INSERT INTO search_text_7 (search_text_7, rowid, text) SELECT new.search_text, new.rowid, new.text WHERE new.rowid / 1000000 % 8 = 7;
  INSERT INTO unpurged_shards SELECT new.rowid / 1000000 % 8 WHERE new.search_text = 'delete' ON CONFLICT DO NOTHING;
END;
--> statement-breakpoint
INSERT INTO search_text (rowid, text)
  SELECT key * 1000000, summary FROM indexed_conversations JOIN conversations ON conversations.id = conversation_id ORDER BY key;
--> statement-breakpoint
INSERT INTO search_text (rowid, text)
  SELECT key, text FROM indexed_segments JOIN segments ON segments.id = segment_id ORDER BY key;
