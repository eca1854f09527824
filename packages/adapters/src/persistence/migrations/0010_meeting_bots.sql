CREATE TABLE `speaker_turns` (
	`conversation_id` text NOT NULL,
	`name` text NOT NULL,
	`start_ms` integer NOT NULL,
	`end_ms` integer NOT NULL,
	FOREIGN KEY (`conversation_id`) REFERENCES `conversations`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `speaker_turns_conversation` ON `speaker_turns` (`conversation_id`,`start_ms`);--> statement-breakpoint
DROP TABLE `meeting_bots`;--> statement-breakpoint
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
