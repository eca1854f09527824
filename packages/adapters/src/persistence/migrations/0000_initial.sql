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
CREATE TABLE `brief_versions` (
	`brief_id` text NOT NULL,
	`version_number` integer NOT NULL,
	`instruction` text,
	`body` text NOT NULL,
	`questions` text NOT NULL,
	`created_at` integer NOT NULL,
	PRIMARY KEY(`brief_id`, `version_number`),
	FOREIGN KEY (`brief_id`) REFERENCES `briefs`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `briefs` (
	`id` text PRIMARY KEY NOT NULL,
	`meeting_title` text NOT NULL,
	`meeting_at` integer,
	`goal` text NOT NULL,
	`attendees_note` text,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `chat_messages` (
	`id` text PRIMARY KEY NOT NULL,
	`role` text NOT NULL,
	`text` text NOT NULL,
	`cited_conversation_ids` text NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `conversations` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`has_custom_title` integer DEFAULT false NOT NULL,
	`created_at` integer NOT NULL,
	`duration_sec` integer DEFAULT 0 NOT NULL,
	`source` text NOT NULL,
	`audio_file` text,
	`format` text NOT NULL,
	`status` text NOT NULL,
	`error_code` text,
	`error_msg` text,
	`transcribed_ms` integer DEFAULT 0 NOT NULL,
	`is_transcribed` integer DEFAULT false NOT NULL,
	`requested_language` text,
	`language` text,
	`speaker_state` text,
	`speech_model` text,
	`summary` text,
	`key_points` text DEFAULT '[]' NOT NULL,
	`note_style` text NOT NULL,
	`styled_notes` text,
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
	`conversation_id` text,
	FOREIGN KEY (`conversation_id`) REFERENCES `conversations`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE TABLE `rehearsal_answers` (
	`id` text PRIMARY KEY NOT NULL,
	`brief_id` text NOT NULL,
	`run_id` text NOT NULL,
	`question` text NOT NULL,
	`transcript` text NOT NULL,
	`score` integer NOT NULL,
	`strengths` text NOT NULL,
	`suggestion` text NOT NULL,
	`filler_count` integer NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`brief_id`) REFERENCES `briefs`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `rehearsal_answers_brief` ON `rehearsal_answers` (`brief_id`);--> statement-breakpoint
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
	`relay_url` text,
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
CREATE INDEX `tasks_segment` ON `tasks` (`segment_id`);--> statement-breakpoint
CREATE TABLE `segment_vectors` (
	`segment_id` text PRIMARY KEY NOT NULL,
	`model` text NOT NULL,
	`vector` blob NOT NULL,
	FOREIGN KEY (`segment_id`) REFERENCES `segments`(`id`) ON UPDATE no action ON DELETE cascade
);
