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
CREATE INDEX `rehearsal_answers_question` ON `rehearsal_answers` (`question_id`);