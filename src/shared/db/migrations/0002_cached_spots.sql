CREATE TABLE `cached_spots` (
	`id` text PRIMARY KEY NOT NULL,
	`category` text NOT NULL,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	`spot` text NOT NULL,
	`cached_at_ms` integer NOT NULL
);
