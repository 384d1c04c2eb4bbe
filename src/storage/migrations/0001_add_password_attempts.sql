CREATE TABLE `password_attempts` (
	`serial` text PRIMARY KEY NOT NULL,
	`failure_count` integer NOT NULL,
	`locked_until` integer
);
