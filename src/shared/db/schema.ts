import { index, integer, primaryKey, real, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { ApiSchemas, Destination, Spot, SpotCategory, User } from "@/shared/api/types";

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

export const packingItems = sqliteTable(
  "packing_items",
  {
    id: text().primaryKey(),
    tripId: text().notNull(),
    name: text().notNull(),
    category: text().$type<ApiSchemas["PackingCategory"]>().notNull(),
    quantity: integer().notNull(),
    packed: integer({ mode: "boolean" }).notNull(),
    order: integer().notNull(),
    updatedAt: text().notNull(),
  },
  (table) => [index("packing_items_trip_index").on(table.tripId)],
);

/** Amounts and rates are decimal strings, so that SQLite never converts them to floats. */
export const expenses = sqliteTable(
  "expenses",
  {
    id: text().primaryKey(),
    tripId: text().notNull(),
    amount: text().notNull(),
    currency: text().notNull(),
    rate: text().notNull(),
    tripCurrency: text().notNull(),
    amountInTripCurrency: text().notNull(),
    category: text().$type<ApiSchemas["ExpenseCategory"]>().notNull(),
    date: text().notNull(),
    note: text(),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
  },
  (table) => [
    index("expenses_trip_index").on(table.tripId),
    index("expenses_rate_index").on(
      table.tripCurrency,
      table.currency,
      table.createdAt,
      table.rate,
    ),
  ],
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

/** The spots last received from the server, for offline use. This table is not synced. */
export const cachedSpots = sqliteTable("cached_spots", {
  id: text().primaryKey(),
  category: text().$type<SpotCategory>().notNull(),
  lat: real().notNull(),
  lon: real().notNull(),
  spot: text({ mode: "json" }).$type<Spot>().notNull(),
  cachedAtMs: integer().notNull(),
});

/** Has one row while a user is signed in, and none otherwise. */
export const account = sqliteTable("account", {
  user: text({ mode: "json" }).$type<User>().notNull(),
  syncCursor: integer().notNull().default(0),
  syncEpoch: text(),
  serverClockOffsetMs: integer().notNull().default(0),
  hasCompletedPull: integer({ mode: "boolean" }).notNull().default(false),
});
