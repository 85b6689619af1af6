import { and, eq, inArray } from "drizzle-orm";

import type { QueryExecutor } from "@/shared/db/openDatabase";
import { tombstones } from "@/shared/db/schema";
import { splitIntoBatches } from "@/shared/db/splitIntoBatches";

import {
  ENTITIES,
  type Entity,
  ENTITY_DEFINITIONS,
  getTripId,
  type RecordTypes,
  type SyncedRecord,
  type TripChildEntity,
  TRIP_CHILD_ENTITIES,
} from "./entities";

/** A stored record, or its tombstone when `record` is null. */
export type RecordState = {
  entity: Entity;
  id: string;
  tripId: string | null;
  updatedAt: string;
  record: SyncedRecord | null;
};

export function toRecordState(
  entity: Entity,
  row: SyncedRecord & { updatedAt: string },
): RecordState {
  return { entity, id: row.id, tripId: getTripId(row), updatedAt: row.updatedAt, record: row };
}

export async function readTripRecords<Kind extends TripChildEntity>(
  executor: QueryExecutor,
  entity: Kind,
  tripId: string,
): Promise<RecordTypes[Kind][]> {
  const { table } = ENTITY_DEFINITIONS[entity as TripChildEntity];
  const records: unknown[] = await executor.select().from(table).where(eq(table.tripId, tripId));
  return records as RecordTypes[Kind][];
}

/** Returns the stored states of `keys` by id. An id that was never stored has no entry. */
export async function readRecordStates(
  executor: QueryExecutor,
  keys: readonly { entity: Entity; id: string }[],
): Promise<Map<string, RecordState>> {
  const statesById = new Map<string, RecordState>();
  for (const entity of ENTITIES) {
    const ids = keys.filter((key) => key.entity === entity).map((key) => key.id);
    for (const batch of splitIntoBatches(ids)) {
      for (const state of await readEntityStates(executor, entity, batch)) {
        statesById.set(state.id, state);
      }
    }
  }
  return statesById;
}

/** Returns the records and tombstones of `entity`: those in `ids`, or all when it is omitted. */
export async function readEntityStates(
  executor: QueryExecutor,
  entity: Entity,
  ids?: string[],
): Promise<RecordState[]> {
  const { table } = ENTITY_DEFINITIONS[entity];
  const rows = await executor
    .select()
    .from(table)
    .where(ids && inArray(table.id, ids));
  const tombstoneRows = await executor
    .select()
    .from(tombstones)
    .where(and(eq(tombstones.entity, entity), ids && inArray(tombstones.id, ids)));
  return [
    ...rows.map((row) => toRecordState(entity, row)),
    ...tombstoneRows.map((row) => ({ ...row, record: null })),
  ];
}

/** Stores `states`, whose ids are distinct. A trip's tombstone removes everything under the trip. */
export async function writeRecordStates(
  executor: QueryExecutor,
  states: readonly RecordState[],
): Promise<void> {
  for (const entity of ENTITIES) {
    for (const batch of splitIntoBatches(states.filter((state) => state.entity === entity))) {
      await replaceStates(executor, entity, batch);
    }
  }
  const deletedTrips = states.filter((state) => state.entity === "trip" && state.record === null);
  for (const tripIds of splitIntoBatches(deletedTrips.map((state) => state.id))) {
    await deleteTripChildren(executor, tripIds);
  }
}

export async function deleteAllRecordStates(executor: QueryExecutor): Promise<void> {
  for (const entity of ENTITIES) await executor.delete(ENTITY_DEFINITIONS[entity].table);
  await executor.delete(tombstones);
}

async function replaceStates(
  executor: QueryExecutor,
  entity: Entity,
  states: RecordState[],
): Promise<void> {
  const { table } = ENTITY_DEFINITIONS[entity];
  const ids = states.map((state) => state.id);
  await executor.delete(table).where(inArray(table.id, ids));
  await executor
    .delete(tombstones)
    .where(and(eq(tombstones.entity, entity), inArray(tombstones.id, ids)));

  const rows = states.flatMap(({ record, updatedAt }) =>
    record ? [{ ...record, updatedAt }] : [],
  );
  const tombstoneRows = states.filter((state) => state.record === null);
  if (rows.length > 0) await executor.insert(table).values(rows);
  if (tombstoneRows.length > 0) await executor.insert(tombstones).values(tombstoneRows);
}

async function deleteTripChildren(executor: QueryExecutor, tripIds: string[]): Promise<void> {
  for (const entity of TRIP_CHILD_ENTITIES) {
    const { table } = ENTITY_DEFINITIONS[entity];
    await executor.delete(table).where(inArray(table.tripId, tripIds));
  }
  await executor.delete(tombstones).where(inArray(tombstones.tripId, tripIds));
}
