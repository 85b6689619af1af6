import { dequal } from "dequal";

import type { QueryExecutor } from "@/shared/db/openDatabase";
import { account } from "@/shared/db/schema";

import { checkCountLimits } from "./checkCountLimits";
import { getTripId } from "./entities";
import { enqueueStates } from "./pendingChangeQueue";
import { applyChange, invertChange, type RecordChange } from "./recordChanges";
import { readRecordStates, type RecordState, writeRecordStates } from "./recordStates";

/**
 * Writes `changes` and their `PendingChange` rows, and returns the changes that undo them.
 * `transaction` must be an open transaction. A change without an effect is not queued.
 */
export async function storeChanges(
  transaction: QueryExecutor,
  changes: readonly RecordChange[],
  deviceTimeMs: number,
): Promise<RecordChange[]> {
  const signedInAccount = await transaction.select().from(account).get();
  if (!signedInAccount) throw new Error("storeChanges requires a row in the account table");
  const serverTimeMs = deviceTimeMs + signedInAccount.serverClockOffsetMs;

  const keys = changes.map(({ entity, record }) => ({ entity, id: record.id }));
  const storedStates = await readRecordStates(transaction, keys);
  const nextStates = new Map<string, RecordState>();
  const createdIds = new Set<string>();
  const inverseChanges: RecordChange[] = [];

  for (const change of changes) {
    const { id } = change.record;
    const previous = nextStates.get(id) ?? storedStates.get(id);
    const previousRecord = previous?.record ?? null;
    const record = applyChange(previousRecord, change);
    if (dequal(record, previousRecord)) continue;

    const updatedAt = calculateUpdatedAt(change, previous, serverTimeMs);
    nextStates.set(id, {
      entity: change.entity,
      id,
      tripId: getTripId(change.record),
      updatedAt,
      record,
    });
    if (previousRecord === null) createdIds.add(id);
    inverseChanges.push(invertChange(change, previousRecord));
  }

  const states = [...nextStates.values()];
  await writeRecordStates(transaction, states);
  await checkCountLimits(
    transaction,
    states.filter(({ id }) => createdIds.has(id)),
  );
  await enqueueStates(transaction, states, createdIds);
  return inverseChanges.reverse();
}

function calculateUpdatedAt(
  change: RecordChange,
  previous: RecordState | undefined,
  serverTimeMs: number,
): string {
  const minimumMs = previous ? Date.parse(previous.updatedAt) + 1 : 0;
  const timeMs = change.op === "renumber" ? minimumMs : Math.max(serverTimeMs, minimumMs);
  return new Date(timeMs).toISOString();
}
