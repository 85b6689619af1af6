import type { QueryClient, QueryKey } from "@tanstack/react-query";

import type { Database } from "@/shared/db/openDatabase";
import type { Clock } from "@/shared/device/DeviceServices";
import { groupBy } from "@/shared/utils/collections";

import { type Entity, getTripId, type SyncedRecord } from "./entities";
import { applyChangesToList, type RecordChange } from "./recordChanges";
import { storeChanges } from "./storeChanges";

const LOCAL_QUERY_KEY = ["local"] as const;
/** The prefix of every query that aggregates records. These are read again after each write. */
export const DERIVED_QUERY_KEY = [...LOCAL_QUERY_KEY, "derived"] as const;

/** `tripId` is null for the list of trips. */
export function getRecordListKey(entity: Entity, tripId: string | null): QueryKey {
  return [...LOCAL_QUERY_KEY, "records", entity, tripId];
}

/** Keeps the query cache, which screens render, consistent with SQLite. */
export type LocalStore = {
  /**
   * Shows `changes` at once, stores and queues them in one transaction, and resolves with the
   * changes that undo them. If storing fails, it restores the cache and rejects.
   */
  commitChanges: (changes: readonly RecordChange[]) => Promise<RecordChange[]>;
  /** Runs a query whose result includes every change committed before it resolves. */
  runQuery: Database["runQuery"];
  reloadQueries: () => Promise<void>;
};

type LocalStoreOptions = {
  database: Database;
  queryClient: QueryClient;
  clock: Clock;
  onChangesStored: (changeCount: number) => void;
};

export function createLocalStore({
  database,
  queryClient,
  clock,
  onChangesStored,
}: LocalStoreOptions): LocalStore {
  let commitCount = 0;

  function applyChangesToCache(changes: readonly RecordChange[]): void {
    for (const [entity, entityChanges] of groupBy(changes, (change) => change.entity)) {
      for (const [tripId, listChanges] of groupBy(entityChanges, ({ record }) =>
        getTripId(record),
      )) {
        queryClient.setQueryData<SyncedRecord[]>(
          getRecordListKey(entity, tripId),
          (records) => records && applyChangesToList(records, listChanges),
        );
      }
    }
  }

  function reloadQueries(): Promise<void> {
    // An unobserved list is removed, because `setQueryData` would clear its invalidated flag.
    queryClient.removeQueries({ queryKey: LOCAL_QUERY_KEY, type: "inactive" });
    return queryClient.invalidateQueries({ queryKey: LOCAL_QUERY_KEY });
  }

  return {
    reloadQueries,

    async commitChanges(changes) {
      commitCount += 1;
      applyChangesToCache(changes);
      try {
        const inverseChanges = await database.runTransaction((transaction) =>
          storeChanges(transaction, changes, clock.getTime()),
        );
        void queryClient.invalidateQueries({ queryKey: DERIVED_QUERY_KEY, refetchType: "all" });
        onChangesStored(inverseChanges.length);
        return inverseChanges;
      } catch (error) {
        await reloadQueries();
        throw error;
      }
    },

    async runQuery(task) {
      for (;;) {
        const initialCommitCount = commitCount;
        const result = await database.runQuery(task);
        if (commitCount === initialCommitCount) return result;
      }
    },
  };
}
