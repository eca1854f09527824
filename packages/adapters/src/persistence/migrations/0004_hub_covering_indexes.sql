DROP INDEX `conversations_created_at`;--> statement-breakpoint
CREATE INDEX `conversations_list` ON `conversations` (`created_at`,`title`,`id`,`duration_sec`,`source`,`status`,`error_code`);--> statement-breakpoint
DROP INDEX `insights_conversation`;--> statement-breakpoint
CREATE INDEX `insights_conversation` ON `insights` (`conversation_id`,`kind`,`dismissed`,`suggested`);--> statement-breakpoint
DROP INDEX conversations_titles;
