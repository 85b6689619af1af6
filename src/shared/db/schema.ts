import { index, integer, primaryKey, real, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { ApiSchemas, Destination, User } from "@/shared/api/types";

type Entity = ApiSchemas["Entity"];

/** The whole record, or only these fields for a deletion. `tripId` is absent or null for a trip. */
export type ChangePayload = { id: string; tripId?: string | null; updatedAt: string };

export const trips = sqliteTable("trips", {
  id: text().primaryKey(),
  name: text().notNull(),
  startDate: text().notNull(),
  endDate: text().notNull(),
  currency: text().notNull(),
  budget: text(),
  destinations: text({ mode: "json" }).$type<Destination[]>().notNull(),
  updatedAt: text().notNull(),
});

export const itineraryItems = sqliteTable(
  "itinerary_items",
  {
    id: text().primaryKey(),
    tripId: text().notNull(),
    date: text(),
    time: text(),
    title: text().notNull(),
    placeName: text(),
    lat: real(),
    lon: real(),
    note: text(),
    spotId: text(),
    order: integer().notNull(),
    updatedAt: text().notNull(),
  },
  (table) => [index("itinerary_items_trip_index").on(table.tripId)],
);

export const tombstones = sqliteTable(
  "tombstones",
  {
    entity: text().$type<Entity>().notNull(),
    id: text().notNull(),
    tripId: text(),
    updatedAt: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.entity, table.id] })],
);

export const pendingChanges = sqliteTable("pending_changes", {
  id: integer().primaryKey({ autoIncrement: true }),
  entity: text().$type<Entity>().notNull(),
  recordId: text().notNull(),
  op: text({ enum: ["create", "update", "delete"] }).notNull(),
  payload: text({ mode: "json" }).$type<ChangePayload>().notNull(),
  attempts: integer().notNull().default(0),
});

/** Changes that the server refused, kept until the traveller has been told. */
export const rejectedChanges = sqliteTable("rejected_changes", {
  recordId: text().primaryKey(),
  entity: text().$type<Entity>().notNull(),
  payload: text({ mode: "json" }).$type<ChangePayload>().notNull(),
});

/** Has one row while a user is signed in, and none otherwise. */
export const account = sqliteTable("account", {
  user: text({ mode: "json" }).$type<User>().notNull(),
  syncCursor: integer().notNull().default(0),
  syncEpoch: text(),
  serverClockOffsetMs: integer().notNull().default(0),
  hasCompletedPull: integer({ mode: "boolean" }).notNull().default(false),
});
