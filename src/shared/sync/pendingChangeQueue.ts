import type { QueryExecutor } from "@/shared/db/openDatabase";
import { pendingChanges } from "@/shared/db/schema";
import { splitIntoBatches } from "@/shared/db/splitIntoBatches";

import type { RecordState } from "./recordStates";

export type PendingChange = typeof pendingChanges.$inferSelect;

/** Queues one change per state. `createdIds` names the records that did not exist before. */
export async function enqueueStates(
  executor: QueryExecutor,
  states: readonly RecordState[],
  createdIds: ReadonlySet<string> = new Set(),
): Promise<void> {
  const rows = states.map(
    ({ entity, id, tripId, updatedAt, record }): typeof pendingChanges.$inferInsert => {
      if (record === null) {
        return { entity, recordId: id, op: "delete", payload: { id, tripId, updatedAt } };
      }
      const op = createdIds.has(id) ? "create" : "update";
      return { entity, recordId: id, op, payload: { ...record, updatedAt } };
    },
  );
  for (const batch of splitIntoBatches(rows)) await executor.insert(pendingChanges).values(batch);
}

export async function countPendingChanges(executor: QueryExecutor): Promise<number> {
  return executor.$count(pendingChanges);
}

export async function readOldestPendingChanges(
  executor: QueryExecutor,
  maxCount: number,
): Promise<PendingChange[]> {
  return executor.select().from(pendingChanges).orderBy(pendingChanges.id).limit(maxCount);
}
