DROP TABLE `segment_vectors`;--> statement-breakpoint
DROP TABLE `chat_messages`;--> statement-breakpoint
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
CREATE INDEX `chat_messages_question` ON `chat_messages` (`question_id`);