CREATE TABLE `expenses` (
	`id` text PRIMARY KEY NOT NULL,
	`trip_id` text NOT NULL,
	`amount` text NOT NULL,
	`currency` text NOT NULL,
	`rate` text NOT NULL,
	`trip_currency` text NOT NULL,
	`amount_in_trip_currency` text NOT NULL,
	`category` text NOT NULL,
	`date` text NOT NULL,
	`note` text,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `expenses_trip_index` ON `expenses` (`trip_id`);--> statement-breakpoint
CREATE INDEX `expenses_rate_index` ON `expenses` (`trip_currency`,`currency`,`created_at`,`rate`);--> statement-breakpoint
CREATE TABLE `packing_items` (
	`id` text PRIMARY KEY NOT NULL,
	`trip_id` text NOT NULL,
	`name` text NOT NULL,
	`category` text NOT NULL,
	`quantity` integer NOT NULL,
	`packed` integer NOT NULL,
	`order` integer NOT NULL,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `packing_items_trip_index` ON `packing_items` (`trip_id`);