CREATE TABLE `account` (
	`user` text NOT NULL,
	`sync_cursor` integer DEFAULT 0 NOT NULL,
	`sync_epoch` text,
	`server_clock_offset_ms` integer DEFAULT 0 NOT NULL,
	`has_completed_pull` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE `itinerary_items` (
	`id` text PRIMARY KEY NOT NULL,
	`trip_id` text NOT NULL,
	`date` text,
	`time` text,
	`title` text NOT NULL,
	`place_name` text,
	`lat` real,
	`lon` real,
	`note` text,
	`spot_id` text,
	`order` integer NOT NULL,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `itinerary_items_trip_index` ON `itinerary_items` (`trip_id`);--> statement-breakpoint
CREATE TABLE `pending_changes` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`entity` text NOT NULL,
	`record_id` text NOT NULL,
	`op` text NOT NULL,
	`payload` text NOT NULL,
	`attempts` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE `rejected_changes` (
	`record_id` text PRIMARY KEY NOT NULL,
	`entity` text NOT NULL,
	`payload` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `tombstones` (
	`entity` text NOT NULL,
	`id` text NOT NULL,
	`trip_id` text,
	`updated_at` text NOT NULL,
	PRIMARY KEY(`entity`, `id`)
);
--> statement-breakpoint
CREATE TABLE `trips` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`start_date` text NOT NULL,
	`end_date` text NOT NULL,
	`currency` text NOT NULL,
	`budget` text,
	`destinations` text NOT NULL,
	`updated_at` text NOT NULL
);
