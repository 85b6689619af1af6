import { isDeepStrictEqual } from "node:util";

import type { SyncedRecord } from "@/shared/sync/entities";
import type { RecordChange } from "@/shared/sync/recordChanges";

/**
 * A model of what every device must converge on: the last write to each record, in the order that
 * the writes happened. It uses no timestamp and none of the app's sync code.
 */
export function createExpectedState() {
  const latestRecords = new Map<string, SyncedRecord | undefined>();
  const deletedTripIds = new Set<string>();
  const renumberedIds = new Set<string>();

  return {
    /** `shown` is the writing device's copy of the record before `change`. */
    recordWrite(change: RecordChange, shown: SyncedRecord | undefined) {
      const { id } = change.record;
      if (change.op === "renumber") {
        renumberedIds.add(id);
        return;
      }
      let written: SyncedRecord | undefined;
      if (change.op === "create") written = change.record;
      if (change.op === "update") {
        written = { ...(shown ?? change.record), ...change.fields } as SyncedRecord;
      }
      if (isDeepStrictEqual(written, shown)) return;
      latestRecords.set(id, written);
      if (change.entity === "trip" && change.op === "delete") deletedTripIds.add(id);
    },

    listRecords() {
      return [...latestRecords.values()]
        .filter((record) => record !== undefined)
        .filter((record) => !deletedTripIds.has("tripId" in record ? record.tripId : record.id));
    },

    /** Removes the fields that the model does not predict. */
    toComparableRecord(record: SyncedRecord) {
      return {
        ...record,
        updatedAt: undefined,
        ...(renumberedIds.has(record.id) && { order: undefined }),
      };
    },
  };
}
