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
ALTER TABLE `settings` DROP COLUMN `relay_url`;