import type { ApiSchemas } from "@/shared/api/types";
import {
  type ChangePayload,
  expenses,
  itineraryItems,
  packingItems,
  trips,
} from "@/shared/db/schema";
import { listKeys } from "@/shared/utils/collections";

// Features never read or set `updatedAt`; `storeChanges` assigns it.
export type Trip = Omit<ApiSchemas["Trip"], "createdAt" | "updatedAt">;
export type ItineraryItem = Omit<ApiSchemas["ItineraryItem"], "updatedAt">;
export type PackingItem = Omit<ApiSchemas["PackingItem"], "updatedAt">;
export type Expense = Omit<ApiSchemas["Expense"], "updatedAt">;

export type RecordTypes = {
  trip: Trip;
  itineraryItem: ItineraryItem;
  packingItem: PackingItem;
  expense: Expense;
};
export type Entity = keyof RecordTypes;
export type TripChildEntity = Exclude<Entity, "trip">;
export type SyncedRecord = RecordTypes[Entity];

type EntityDefinition = {
  table: typeof trips | typeof itineraryItems | typeof packingItems | typeof expenses;
  syncPageField: keyof ApiSchemas["SyncChanges"];
  /** The server's limit: per account for trips, and per trip for every other entity. */
  maxCount: number;
  /** What the traveller calls one record. */
  displayName: string;
  getUrl: (payload: ChangePayload) => string;
};

export const ENTITY_DEFINITIONS = {
  trip: {
    table: trips,
    syncPageField: "trips",
    maxCount: 500,
    displayName: "trip",
    getUrl: ({ id }) => `/trips/${id}`,
  },
  itineraryItem: {
    table: itineraryItems,
    syncPageField: "itineraryItems",
    maxCount: 10_000,
    displayName: "plan",
    getUrl: ({ id, tripId }) => `/trips/${tripId}/days/items/${id}`,
  },
  packingItem: {
    table: packingItems,
    syncPageField: "packingItems",
    maxCount: 1000,
    displayName: "packing item",
    getUrl: ({ id, tripId }) => `/trips/${tripId}/packing/${id}`,
  },
  expense: {
    table: expenses,
    syncPageField: "expenses",
    maxCount: 20_000,
    displayName: "expense",
    getUrl: ({ id, tripId }) => `/trips/${tripId}/expenses/${id}`,
  },
} as const satisfies Record<Entity, EntityDefinition>;

/** Starts with "trip", because the server must receive a trip before the records under it. */
export const ENTITIES = listKeys(ENTITY_DEFINITIONS);
export const TRIP_CHILD_ENTITIES = ENTITIES.filter((entity) => entity !== "trip");

export function getTripId(record: { id: string; tripId?: string | null }): string | null {
  return record.tripId ?? null;
}
