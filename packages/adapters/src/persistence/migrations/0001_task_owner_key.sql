ALTER TABLE `tasks` ADD `owner_key` text;--> statement-breakpoint
CREATE INDEX `tasks_owner` ON `tasks` (`owner_key`,`created_at`);