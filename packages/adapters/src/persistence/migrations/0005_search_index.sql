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
