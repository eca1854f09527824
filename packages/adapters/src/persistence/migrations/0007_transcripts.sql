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
ALTER TABLE `conversations` ADD `seek_points` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `conversations` ADD `conversion` text;--> statement-breakpoint
ALTER TABLE `conversations` ADD `expected_duration_ms` integer;--> statement-breakpoint
ALTER TABLE `conversations` ADD `is_retranscribing` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `conversations` ADD `speaker_names` text DEFAULT '{}' NOT NULL;