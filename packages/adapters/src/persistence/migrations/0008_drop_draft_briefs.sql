DROP TABLE `brief_conversations`;--> statement-breakpoint
DROP TABLE `brief_versions`;--> statement-breakpoint
DROP TABLE `briefs`;--> statement-breakpoint
DROP TABLE `rehearsal_answers`;