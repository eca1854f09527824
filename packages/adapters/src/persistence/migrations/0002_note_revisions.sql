ALTER TABLE `conversations` ADD `notes_input_key` text;--> statement-breakpoint
ALTER TABLE `conversations` ADD `notes_engine` text;--> statement-breakpoint
ALTER TABLE `conversations` ADD `edited_notes_by_style` text DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE `insights` ADD `original_text` text;