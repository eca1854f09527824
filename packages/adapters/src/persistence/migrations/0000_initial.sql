CREATE TABLE `attachments` (
	`id` text PRIMARY KEY NOT NULL,
	`owner_type` text NOT NULL,
	`owner_id` text NOT NULL,
	`name` text NOT NULL,
	`mime` text NOT NULL,
	`file` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `attachments_owner` ON `attachments` (`owner_id`);--> statement-breakpoint
CREATE TABLE `brief_conversations` (
	`brief_id` text NOT NULL,
	`conversation_id` text NOT NULL,
	PRIMARY KEY(`brief_id`, `conversation_id`),
	FOREIGN KEY (`brief_id`) REFERENCES `briefs`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`conversation_id`) REFERENCES `conversations`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `brief_conversations_conversation` ON `brief_conversations` (`conversation_id`);--> statement-breakpoint
CREATE TABLE `brief_document_texts` (
	`attachment_id` text PRIMARY KEY NOT NULL,
	`brief_id` text NOT NULL,
	`text` text NOT NULL,
	FOREIGN KEY (`brief_id`) REFERENCES `briefs`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `brief_document_texts_brief` ON `brief_document_texts` (`brief_id`);--> statement-breakpoint
CREATE TABLE `brief_points` (
	`version_id` text NOT NULL,
	`position` integer NOT NULL,
	`text` text NOT NULL,
	`source` text NOT NULL,
	`conversation_id` text,
	`heading` text NOT NULL,
	PRIMARY KEY(`version_id`, `position`),
	FOREIGN KEY (`version_id`) REFERENCES `brief_versions`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`conversation_id`) REFERENCES `conversations`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `brief_points_conversation` ON `brief_points` (`conversation_id`);--> statement-breakpoint
CREATE TABLE `brief_questions` (
	`id` text PRIMARY KEY NOT NULL,
	`version_id` text NOT NULL,
	`position` integer NOT NULL,
	`text` text NOT NULL,
	`source` text NOT NULL,
	`conversation_id` text,
	`expected_points` text NOT NULL,
	FOREIGN KEY (`version_id`) REFERENCES `brief_versions`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`conversation_id`) REFERENCES `conversations`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `brief_questions_version` ON `brief_questions` (`version_id`);--> statement-breakpoint
CREATE INDEX `brief_questions_conversation` ON `brief_questions` (`conversation_id`);--> statement-breakpoint
CREATE TABLE `brief_versions` (
	`id` text PRIMARY KEY NOT NULL,
	`brief_id` text NOT NULL,
	`version_number` integer NOT NULL,
	`revision` integer NOT NULL,
	`instructions` text NOT NULL,
	`engine` text NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`brief_id`) REFERENCES `briefs`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `brief_versions_number` ON `brief_versions` (`brief_id`,`version_number`);--> statement-breakpoint
CREATE TABLE `briefs` (
	`id` text PRIMARY KEY NOT NULL,
	`meeting_title` text NOT NULL,
	`meeting_at` integer,
	`goal` text NOT NULL,
	`attendees_note` text NOT NULL,
	`revision` integer NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `chat_messages` (
	`id` text PRIMARY KEY NOT NULL,
	`role` text NOT NULL,
	`text` text NOT NULL,
	`cited_conversation_ids` text DEFAULT '[]' NOT NULL,
	`cited_segment_ids` text DEFAULT '[]' NOT NULL,
	`created_at` integer NOT NULL,
	`conversation_id` text,
	`question_id` text,
	`engine` text,
	`error_code` text,
	FOREIGN KEY (`conversation_id`) REFERENCES `conversations`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`question_id`) REFERENCES `chat_messages`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `chat_messages_conversation` ON `chat_messages` (`conversation_id`,`created_at`);--> statement-breakpoint
CREATE INDEX `chat_messages_question` ON `chat_messages` (`question_id`);--> statement-breakpoint
CREATE TABLE `conversations` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`has_custom_title` integer DEFAULT false NOT NULL,
	`created_at` integer NOT NULL,
	`duration_sec` integer DEFAULT 0 NOT NULL,
	`source` text NOT NULL,
	`audio_file` text,
	`format` text NOT NULL,
	`seek_points` text DEFAULT '[]' NOT NULL,
	`conversion` text,
	`expected_duration_ms` integer,
	`is_audio_truncated` integer DEFAULT false NOT NULL,
	`status` text NOT NULL,
	`error_code` text,
	`error_msg` text,
	`transcribed_ms` integer DEFAULT 0 NOT NULL,
	`is_transcribed` integer DEFAULT false NOT NULL,
	`is_retranscribing` integer DEFAULT false NOT NULL,
	`requested_language` text,
	`language` text,
	`speaker_state` text,
	`speaker_names` text DEFAULT '{}' NOT NULL,
	`speech_model` text,
	`summary` text,
	`key_points` text DEFAULT '[]' NOT NULL,
	`note_style` text NOT NULL,
	`styled_notes` text,
	`notes_input_key` text,
	`notes_engine` text,
	`edited_notes_by_style` text DEFAULT '{}' NOT NULL,
	`analysis_engine` text
);
--> statement-breakpoint
CREATE INDEX `conversations_created_at` ON `conversations` (`created_at`);--> statement-breakpoint
CREATE INDEX `conversations_status` ON `conversations` (`status`);--> statement-breakpoint
CREATE TABLE `insights` (
	`id` text PRIMARY KEY NOT NULL,
	`conversation_id` text NOT NULL,
	`kind` text NOT NULL,
	`text` text NOT NULL,
	`original_text` text,
	`segment_id` text,
	`evidence` text,
	`owner` text,
	`deadline` text,
	`suggested` integer NOT NULL,
	`dismissed` integer NOT NULL,
	`edited` integer NOT NULL,
	FOREIGN KEY (`conversation_id`) REFERENCES `conversations`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`segment_id`) REFERENCES `segments`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `insights_conversation` ON `insights` (`conversation_id`);--> statement-breakpoint
CREATE INDEX `insights_segment` ON `insights` (`segment_id`);--> statement-breakpoint
CREATE TABLE `meeting_bots` (
	`id` text PRIMARY KEY NOT NULL,
	`platform` text NOT NULL,
	`meeting_url` text NOT NULL,
	`join_at` integer NOT NULL,
	`state` text NOT NULL,
	`end_reason` text,
	`conversation_id` text,
	`relay_copy` text NOT NULL,
	`secret` text NOT NULL,
	`private_key` text NOT NULL,
	FOREIGN KEY (`conversation_id`) REFERENCES `conversations`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `speaker_turns` (
	`conversation_id` text NOT NULL,
	`name` text NOT NULL,
	`start_ms` integer NOT NULL,
	`end_ms` integer NOT NULL,
	FOREIGN KEY (`conversation_id`) REFERENCES `conversations`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `speaker_turns_conversation` ON `speaker_turns` (`conversation_id`,`start_ms`);--> statement-breakpoint
CREATE TABLE `marks` (
	`id` text PRIMARY KEY NOT NULL,
	`conversation_id` text NOT NULL,
	`kind` text NOT NULL,
	`offset_ms` integer NOT NULL,
	FOREIGN KEY (`conversation_id`) REFERENCES `conversations`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `marks_conversation_offset` ON `marks` (`conversation_id`,`offset_ms`);--> statement-breakpoint
CREATE TABLE `recording_parts` (
	`id` integer PRIMARY KEY NOT NULL,
	`conversation_id` text NOT NULL,
	`path` text NOT NULL,
	FOREIGN KEY (`conversation_id`) REFERENCES `conversations`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `rehearsal_answers` (
	`run_id` text NOT NULL,
	`question_id` text NOT NULL,
	`brief_id` text NOT NULL,
	`transcript` text NOT NULL,
	`score` integer NOT NULL,
	`strengths` text NOT NULL,
	`suggestion` text NOT NULL,
	`filler_count` integer,
	`created_at` integer NOT NULL,
	PRIMARY KEY(`run_id`, `question_id`),
	FOREIGN KEY (`question_id`) REFERENCES `brief_questions`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`brief_id`) REFERENCES `briefs`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `rehearsal_answers_brief` ON `rehearsal_answers` (`brief_id`);--> statement-breakpoint
CREATE INDEX `rehearsal_answers_question` ON `rehearsal_answers` (`question_id`);--> statement-breakpoint
CREATE TABLE `request_log` (
	`hour_index` integer NOT NULL,
	`host` text NOT NULL,
	`endpoint` text NOT NULL,
	`first_sent_at` integer NOT NULL,
	`last_sent_at` integer NOT NULL,
	`request_count` integer NOT NULL,
	`size_bytes` integer NOT NULL,
	PRIMARY KEY(`hour_index`, `host`, `endpoint`)
);
--> statement-breakpoint
CREATE TABLE `indexed_conversations` (
	`key` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`conversation_id` text NOT NULL,
	`model` text,
	FOREIGN KEY (`conversation_id`) REFERENCES `conversations`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `indexed_conversations_conversationId_unique` ON `indexed_conversations` (`conversation_id`);--> statement-breakpoint
CREATE TABLE `indexed_segments` (
	`key` integer PRIMARY KEY NOT NULL,
	`segment_id` text NOT NULL,
	`start_ms` integer NOT NULL,
	FOREIGN KEY (`segment_id`) REFERENCES `segments`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `indexed_segments_segmentId_unique` ON `indexed_segments` (`segment_id`);--> statement-breakpoint
CREATE TABLE `indexed_speakers` (
	`conversation_key` integer NOT NULL,
	`name` text NOT NULL,
	`segment_count` integer NOT NULL,
	PRIMARY KEY(`conversation_key`, `name`),
	FOREIGN KEY (`conversation_key`) REFERENCES `indexed_conversations`(`key`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `segment_vectors` (
	`key` integer PRIMARY KEY NOT NULL,
	`model` text NOT NULL,
	`vector` blob NOT NULL,
	FOREIGN KEY (`key`) REFERENCES `indexed_segments`(`key`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `signature_blocks` (
	`conversation_key` integer PRIMARY KEY NOT NULL,
	`model` text NOT NULL,
	`ordinals` blob NOT NULL,
	`codes` blob NOT NULL,
	FOREIGN KEY (`conversation_key`) REFERENCES `indexed_conversations`(`key`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `draft_segments` (
	`id` text PRIMARY KEY NOT NULL,
	`conversation_id` text NOT NULL,
	`start_ms` integer NOT NULL,
	`end_ms` integer NOT NULL,
	`speaker` text,
	`text` text NOT NULL,
	FOREIGN KEY (`conversation_id`) REFERENCES `conversations`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `draft_segments_conversation` ON `draft_segments` (`conversation_id`);--> statement-breakpoint
CREATE TABLE `segments` (
	`id` text PRIMARY KEY NOT NULL,
	`conversation_id` text NOT NULL,
	`start_ms` integer NOT NULL,
	`end_ms` integer NOT NULL,
	`speaker` text,
	`text` text NOT NULL,
	FOREIGN KEY (`conversation_id`) REFERENCES `conversations`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `segments_conversation_start` ON `segments` (`conversation_id`,`start_ms`);--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`notes_email` text,
	`speech_language` text,
	`vocabulary` text DEFAULT '[]' NOT NULL
);
--> statement-breakpoint
CREATE TABLE `tasks` (
	`id` text PRIMARY KEY NOT NULL,
	`conversation_id` text,
	`insight_id` text,
	`segment_id` text,
	`title` text NOT NULL,
	`owner` text,
	`owner_key` text,
	`deadline` text,
	`priority` text NOT NULL,
	`status` text NOT NULL,
	`created_at` integer NOT NULL,
	`completed_at` integer,
	FOREIGN KEY (`conversation_id`) REFERENCES `conversations`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`insight_id`) REFERENCES `insights`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`segment_id`) REFERENCES `segments`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `tasks_conversation` ON `tasks` (`conversation_id`);--> statement-breakpoint
CREATE INDEX `tasks_insight` ON `tasks` (`insight_id`);--> statement-breakpoint
CREATE INDEX `tasks_owner` ON `tasks` (`owner_key`,`created_at`);--> statement-breakpoint
CREATE INDEX `tasks_segment` ON `tasks` (`segment_id`);