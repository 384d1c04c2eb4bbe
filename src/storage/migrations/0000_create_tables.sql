CREATE TABLE `known_devices` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`type` text NOT NULL,
	`serial` text NOT NULL,
	`firmware` text NOT NULL,
	`last_connected_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `saved_files` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`folded_name` text NOT NULL,
	`kind` text NOT NULL,
	`device_name` text,
	`device_serial` text,
	`is_trip` integer NOT NULL,
	`created_at` integer NOT NULL,
	`path` text NOT NULL,
	`companion_path` text,
	`size_bytes` integer NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `saved_files_folded_name_unique` ON `saved_files` (`folded_name`);